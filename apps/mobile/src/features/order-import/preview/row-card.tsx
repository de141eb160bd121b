import { formatYuan, sumPriceLines } from '@coldchain/domain';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { useTerms } from '../../../i18n/terms';
import { useAppNavigation } from '../../../navigation/routes';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { SplitAdviceBanner } from '../../booking/steps/split-advice-banner';
import { useEditRows } from '../import-state';
import { useProblemText } from '../rows/problem-text';
import { ProblemsBanner } from '../rows/problems-banner';
import { toErrorProblem } from '../rows/row-problems';
import { useImportStrings } from '../strings';
import type { PreviewRow } from './preview-rows';
import { listShownStops, RowDetails } from './row-details';

const useStrings = defineStrings({
  rowRange: {
    en: 'Rows {{rowNumber}}–{{lastRowNumber}} added up',
    zh: '第 {{rowNumber}}–{{lastRowNumber}} 行合并',
  },
  fix: { en: 'Fix', zh: '去修改' },
  leaveOut: { en: 'Leave out', zh: '不下此单' },
  include: { en: 'Put back', zh: '恢复' },
  leftOut: { en: 'Left out', zh: '不下单' },
  bookAnyway: { en: 'Book anyway', zh: '仍要下单' },
  booked: { en: 'Booked as {{number}}', zh: '已下单 {{number}}' },
  refused: { en: 'Not booked. {{reason}}', zh: '未下单。{{reason}}' },
  reference: {
    en: 'This reference was booked on {{time}}, as {{number}}',
    zh: '该单号已于 {{time}} 下过单（{{number}}）',
  },
  load: {
    en: 'Same address, weight and pickup day as {{number}}, booked on {{time}}',
    zh: '与 {{time}} 下的运单 {{number}} 地址、重量和提货日期相同',
  },
  repeated: {
    en: 'Row {{rowNumber}} has the same reference',
    zh: '与第 {{rowNumber}} 行的单号相同',
  },
});

interface RowCardProps {
  row: PreviewRow;
  isInert: boolean;
}

/** What holds an unbooked row back, or held it back at the last submission. */
function RowNotices({ row }: { row: PreviewRow }): ReactNode {
  const t = useStrings();
  const describeProblem = useProblemText();
  const { formatDateTime } = useFormat();
  const { status, problems, duplicate, repeatedRowNumber: rowNumber, edit, values } = row;
  if (status === 'problem') return <ProblemsBanner problems={problems} />;

  const duplicateText = duplicate
    ? t(duplicate.cause, {
        number: duplicate.order.number,
        time: formatDateTime(duplicate.order.createdAt),
      })
    : rowNumber !== undefined && t('repeated', { rowNumber });
  const refusal = edit?.refusal?.code === 'duplicate_order' ? undefined : edit?.refusal;

  return (
    <>
      {refusal && (
        <Banner
          tone="warning"
          title={t('refused', { reason: describeProblem(toErrorProblem(refusal)) })}
        />
      )}
      {duplicateText !== false && (
        <Banner tone={status === 'ready' ? 'neutral' : 'warning'} title={duplicateText} />
      )}
      <SplitAdviceBanner weightKg={values.weightKg} />
    </>
  );
}

/** Memoized by value, because each reply with prices rebuilds every `row`. */
export const RowCard = memo(function RowCard({ row, isInert }: RowCardProps): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const importStrings = useImportStrings();
  const { formatRoute } = useFormat();
  const navigation = useAppNavigation();
  const editRows = useEditRows();

  const { sheetRow, status, draft, quote, order } = row;
  const { requestId, rowNumber, lastRowNumber } = sheetRow;
  const rowName = lastRowNumber
    ? t('rowRange', { rowNumber, lastRowNumber })
    : importStrings('row', { rowNumber });
  const isLeftOut = status === 'leftOut';
  const isOpen = !isLeftOut && !order;
  const priceFen = order?.quoteFen ?? (quote && sumPriceLines(quote.priceLines));
  const addresses = [draft.pickup ?? sheetRow.draft.pickup, ...listShownStops(row)];

  function openRow(): void {
    const { step = 'summary', slot } = row.problems[0] ?? {};
    if (order) navigation.navigate('OrderDetail', { orderId: order.id });
    else if (slot) navigation.navigate('ImportAddress', { requestId, slot });
    else navigation.navigate('ImportRow', { requestId, step });
  }

  return (
    <Card role="group" aria-label={rowName} style={styles.card}>
      <Row spread style={styles.header}>
        <Caption bold>{compact([rowName, draft.reference]).join(' · ')}</Caption>
        {order?.status === 'cancelled' && <Badge tone="neutral" label={terms('cancelled')} />}
        {order && order.status !== 'cancelled' && (
          <Badge tone="success" icon={CircleCheck} label={t('booked', { number: order.number })} />
        )}
        {!order && (
          <Touchable
            disabled={isInert}
            onPress={() => editRows([sheetRow], { isLeftOut: !isLeftOut })}
          >
            <Caption bold color="primary">
              {t(isLeftOut ? 'include' : 'leaveOut')}
            </Caption>
          </Touchable>
        )}
      </Row>
      {isOpen && <RowNotices row={row} />}
      <Touchable disabled={isInert} onPress={openRow} style={styles.body}>
        <Row spread>
          <Text bold color={isLeftOut ? 'neutral' : 'text'}>
            {formatRoute(compact(addresses.map((address) => address?.cityCode))) || rowName}
          </Text>
          {isLeftOut && <Badge tone="neutral" label={t('leftOut')} />}
          {!isLeftOut && priceFen !== undefined && (
            <Text bold style={styles.price}>
              {formatYuan(priceFen)}
            </Text>
          )}
        </Row>
        {isOpen && <RowDetails row={row} />}
      </Touchable>
      {status === 'problem' && (
        <Button variant="tinted" label={t('fix')} isInert={isInert} onPress={openRow} />
      )}
      {status === 'duplicate' && (
        <Button
          variant="tinted"
          label={t('bookAnyway')}
          isInert={isInert}
          onPress={() => editRows([sheetRow], { allowsDuplicate: true })}
        />
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.md, paddingTop: SPACING.xs },
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACING.sm },
  price: { flexShrink: 0 },
  body: { gap: SPACING.xs },
});
