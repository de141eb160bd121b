import { getChinaMonth } from '@coldchain/domain';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { PlaceholderScreen } from '../../../ui/placeholder-screen';
import { useInvoice, useInvoiceOrders } from '../queries';
import { useInvoiceStrings } from '../strings';
import { InvoiceForm } from './invoice-form';

/** A new request that starts with the title, kind, email and orders of an earlier one. */
export function RepeatInvoiceScreen({ route }: ScreenProps<'RepeatInvoice'>): ReactNode {
  const t = useInvoiceStrings();
  const invoiceQuery = useInvoice(route.params.invoiceId);
  const ordersQuery = useInvoiceOrders(route.params.invoiceId);

  if (!invoiceQuery.data || !ordersQuery.data) {
    return (
      <PlaceholderScreen
        title={t('request')}
        query={invoiceQuery.data ? ordersQuery : invoiceQuery}
      />
    );
  }

  const monthsByOrderId = new Map(
    ordersQuery.data.map(({ id, settledAt }) => [id, getChinaMonth(settledAt)]),
  );
  const [newestMonth] = monthsByOrderId.values();
  return (
    <InvoiceForm
      repeatedInvoice={invoiceQuery.data}
      month={newestMonth}
      monthsByOrderId={monthsByOrderId}
    />
  );
}
