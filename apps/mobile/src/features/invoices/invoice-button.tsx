import type { Order } from '@coldchain/contract';
import { getChinaMonth, hasReleasedOrders, listOrderActions } from '@coldchain/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { OpenPdfButton } from './invoice-files';
import { useInvoice } from './queries';
import { useInvoiceStrings } from './strings';

function RequestInvoiceLink({ order }: { order: Order }): ReactNode {
  const t = useInvoiceStrings();
  const navigation = useAppNavigation();
  const settlement = order.timeline.find(({ status }) => status === 'settled');
  const params = { orderId: order.id, month: settlement && getChinaMonth(settlement.at) };

  return (
    <Card>
      <LinkRow
        icon={ReceiptText}
        label={t('request')}
        onPress={() => navigation.navigate('NewInvoice', params)}
      />
    </Card>
  );
}

function InvoiceLink({ order, invoiceId }: { order: Order; invoiceId: string }): ReactNode {
  const t = useInvoiceStrings();
  const navigation = useAppNavigation();
  const { data: invoice } = useInvoice(invoiceId);
  // A cached order can still refer to a request that has just released it.
  if (invoice && hasReleasedOrders(invoice)) return <RequestInvoiceLink order={order} />;

  return (
    <Card>
      <LinkRow
        icon={ReceiptText}
        label={t('viewInvoice')}
        detail={invoice && t([invoice.state, 'unknownStatus'])}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
      />
      {invoice?.state === 'issued' && <OpenPdfButton variant="tinted" invoice={invoice} />}
    </Card>
  );
}

/** Renders nothing for an order that cannot be invoiced. */
export function InvoiceButton({ order }: { order: Order }): ReactNode {
  if (order.invoiceId) return <InvoiceLink order={order} invoiceId={order.invoiceId} />;
  return listOrderActions(order).includes('requestInvoice') && <RequestInvoiceLink order={order} />;
}
