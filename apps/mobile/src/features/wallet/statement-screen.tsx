import { monthField, parseValue } from '@coldchain/contract';
import { addMonths, formatMonth } from '@coldchain/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ShareFileButton } from '../../ui/share-file-button';
import { Heading } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCurrentMonth, useStatementTotals } from './queries';
import { isStatementEmpty, StatementSummary } from './statement-summary';
import { useWalletStrings } from './strings';
import { UnpaidCard } from './unpaid-card';

export function StatementScreen({ navigation, route }: ScreenProps<'Statement'>): ReactNode {
  const t = useWalletStrings();
  const api = useApi();
  const language = useLanguage();
  const currentMonth = useCurrentMonth();
  const month = parseValue(monthField, route.params?.month) ?? currentMonth;
  const query = useStatementTotals(month);

  const monthSwitcher = (
    <Card style={{ padding: SPACING.xs }}>
      <Row spread>
        <IconButton
          label={t('previousMonth')}
          icon={ChevronLeft}
          color="primary"
          onPress={() => navigation.setParams({ month: addMonths(month, -1) })}
        />
        <Heading>{formatMonth(month, language)}</Heading>
        <IconButton
          label={t('nextMonth')}
          icon={ChevronRight}
          color="primary"
          disabled={month >= currentMonth}
          onPress={() => navigation.setParams({ month: addMonths(month, 1) })}
        />
      </Row>
    </Card>
  );

  const shareButton = (
    <ShareFileButton
      icon={Share2}
      label={t('share')}
      fileName={t('fileName', { month })}
      fetchFile={() => api.getStatementWorkbook({ params: { month }, query: { language } })}
    />
  );

  return (
    <Screen
      title={t('statement')}
      subheader={monthSwitcher}
      footer={query.data && (query.data.unpaid || !isStatementEmpty(query.data)) && shareButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(totals) => (
          <>
            {totals.unpaid && <UnpaidCard unpaid={totals.unpaid} />}
            <StatementSummary month={month} totals={totals} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
