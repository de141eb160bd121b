import { getChinaMonth } from '@coldchain/domain';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { QueryPlaceholder } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { useInvoiceOrders } from '../queries';
import { useInvoiceStrings } from '../strings';
import { InvoiceForm } from './invoice-form';

/** A new request that starts with the orders of a rejected one. */
export function RepeatInvoiceScreen({ route }: ScreenProps<'RepeatInvoice'>): ReactNode {
  const t = useInvoiceStrings();
  const query = useInvoiceOrders(route.params.invoiceId);

  if (!query.data) {
    return (
      <Screen title={t('request')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const monthsByOrderId = new Map(
    query.data.map(({ id, settledAt }) => [id, getChinaMonth(settledAt)]),
  );
  const [newestMonth] = monthsByOrderId.values();
  return <InvoiceForm month={newestMonth} monthsByOrderId={monthsByOrderId} />;
}
