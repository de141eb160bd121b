import { MAX_ORDERS_PER_INVOICE } from '@coldchain/contract';
import { formatMonth, formatYuan } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useLanguage } from '../../../i18n/language';
import { ChipGroup } from '../../../ui/chip-group';
import { ChoiceCard } from '../../../ui/choice-card';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { QueryPlaceholder, QueryView } from '../../../ui/query-view';
import { Caption, Text } from '../../../ui/text';
import { useInvoiceableMonths } from '../queries';
import { useInvoiceStrings } from '../strings';
import type { OrderSelection } from './order-selection';

function SelectAllCard({ selection }: { selection: OrderSelection }): ReactNode {
  const t = useInvoiceStrings();
  const { ordersQuery, isSelected, toggleOrders } = selection;
  if (!ordersQuery) return null;
  if (!ordersQuery.data) return <QueryPlaceholder query={ordersQuery} />;

  const orders = ordersQuery.data;
  const amount = formatYuan(sumBy(orders, 'amountFen'));
  return (
    <ChoiceCard
      role="checkbox"
      isSelected={orders.every(isSelected)}
      onPress={() => toggleOrders(orders)}
    >
      <Column fill gap="xs">
        <Text bold color="primary">
          {t('selectMonth')}
        </Text>
        <Caption>{`${t('orderCount', { count: orders.length })} · ${amount}`}</Caption>
        {orders.length === MAX_ORDERS_PER_INVOICE && (
          <Caption color="warning">{t('orderLimit', { limit: MAX_ORDERS_PER_INVOICE })}</Caption>
        )}
      </Column>
    </ChoiceCard>
  );
}

export function MonthPicker({ selection }: { selection: OrderSelection }): ReactNode {
  const t = useInvoiceStrings();
  const language = useLanguage();

  return (
    <QueryView query={useInvoiceableMonths()}>
      {(months) =>
        months.length === 0 ? (
          <EmptyState
            icon={ReceiptText}
            title={t('nothingToInvoice')}
            detail={t('invoiceableHint')}
          />
        ) : (
          <>
            <ChipGroup
              scrollable
              label={t('month')}
              options={months.map(({ month }) => ({
                value: month,
                label: formatMonth(month, language),
              }))}
              value={selection.month}
              onChange={selection.showMonth}
            />
            <SelectAllCard selection={selection} />
          </>
        )
      }
    </QueryView>
  );
}
