import { useSetAtom } from 'jotai';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../../i18n/define-strings';
import { useAppNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { useIsWithinDoubleTap } from '../../../ui/double-tap';
import { Column } from '../../../ui/layout';
import { PlaceholderScreen } from '../../../ui/placeholder-screen';
import { Screen } from '../../../ui/screen';
import { SPACING } from '../../../ui/theme';
import { VirtualList } from '../../../ui/virtual-list';
import { BookingGuard } from '../../standing/booking-guard';
import { clearImportAtom } from '../import-state';
import type { SheetProps } from '../require-sheet';
import { useBatchOrders, useBatchSubmission } from './batch-submission';
import { DiscardImportButton } from './discard-import-button';
import { useParsedRows } from './parsed-rows';
import { PreviewFooter } from './preview-footer';
import { PreviewHeader } from './preview-header';
import { buildPreviewRows, filterByStatus } from './preview-rows';
import { RowCard } from './row-card';
import { useRowQuotes } from './row-quotes';

const useStrings = defineStrings({
  title: { en: 'Review and book', zh: '核对并下单' },
  viewOrders: { en: 'View orders', zh: '查看运单' },
});

export function PreviewScreen({ sheet }: SheetProps): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const clearImport = useSetAtom(clearImportAtom);
  const parsedRows = useParsedRows(sheet);
  const ordersQuery = useBatchOrders(sheet.batchId);
  const orders = keyBy(ordersQuery.data, 'requestId');
  const openRows = parsedRows.filter(
    ({ sheetRow, edit }) => ordersQuery.data && !orders[sheetRow.requestId] && !edit?.isLeftOut,
  );
  const quotes = useRowQuotes(sheet.batchId, compact(map(openRows, 'quotable')));
  const submission = useBatchSubmission(sheet.batchId, quotes.resetQuotes);

  const rows = buildPreviewRows(parsedRows, quotes.results, orders);
  const hasOrders = Boolean(ordersQuery.data?.length);
  const isFinished = hasOrders && openRows.length === 0;
  // Settling a row moves another row's buttons under the finger.
  const isWithinDoubleTap = useIsWithinDoubleTap(
    `${filterByStatus(rows, 'problem', 'duplicate').length} ${openRows.length}`,
  );

  useEffect(() => {
    if (isFinished) return navigation.addListener('beforeRemove', clearImport);
  }, [isFinished, navigation, clearImport]);

  function discardImport(): void {
    navigation.goBack();
    clearImport();
  }

  if (!ordersQuery.data) {
    return <PlaceholderScreen title={t('title')} query={ordersQuery} />;
  }

  const footer = isFinished ? (
    <Button
      label={t('viewOrders')}
      isInert={isWithinDoubleTap}
      onPress={() => navigation.popTo('Tabs', { screen: 'Orders' })}
    />
  ) : (
    <BookingGuard>
      <PreviewFooter rows={rows} quotes={quotes} submission={submission} />
    </BookingGuard>
  );

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      headerAction={
        !isFinished && (
          <DiscardImportButton disabled={submission.isPending} onDiscard={discardImport} />
        )
      }
      footer={footer}
    >
      <VirtualList
        // A submission returns to the top, where its outcome appears.
        key={String(submission.isPending)}
        data={rows}
        keyExtractor={({ sheetRow }) => sheetRow.requestId}
        renderItem={({ item }) => (
          <RowCard row={item} isInert={submission.isPending || isWithinDoubleTap} />
        )}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap="md">
            <PreviewHeader sheet={sheet} rows={rows} isSubmitting={submission.isPending} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg, paddingTop: SPACING.sm } });
