import type { Invoice } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { TouchableCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { QueryPlaceholder, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Heading } from '../../ui/text';
import { OrderAmountLines, OrderAmountList } from '../orders/order-amount-list';
import { InvoiceSections } from './detail/invoice-sections';
import { OpenPdfButton } from './invoice-files';
import { useInvoice, useInvoiceOrders } from './queries';
import { useInvoiceStrings } from './strings';

/** Offers a new request until all of the released orders are in other requests. */
function RequestAgainAction({ invoiceId }: { invoiceId: string }): ReactNode {
  const t = useInvoiceStrings();
  const navigation = useAppNavigation();
  const { data: orders } = useInvoiceOrders(invoiceId);
  const newInvoiceId = orders?.every((order) => order.invoiceId) && orders[0]?.invoiceId;

  if (newInvoiceId && newInvoiceId !== invoiceId) {
    return (
      <>
        <Banner tone="neutral" title={t('requestedAgain')} />
        <Button
          variant="tinted"
          label={t('viewNewRequest')}
          onPress={() => navigation.push('InvoiceDetail', { invoiceId: newInvoiceId })}
        />
      </>
    );
  }

  return (
    <SubmitButton
      label={t('requestAgain')}
      disabled={!orders}
      onPress={() => navigation.replace('RepeatInvoice', { invoiceId })}
    />
  );
}

function ResolvedInvoiceAction({ invoice }: { invoice: Invoice }): ReactNode {
  if (invoice.state === 'issued') return <OpenPdfButton invoice={invoice} />;
  return <RequestAgainAction invoiceId={invoice.id} />;
}

export function InvoiceDetailScreen({
  navigation,
  route,
}: ScreenProps<'InvoiceDetail'>): ReactNode {
  const t = useInvoiceStrings();
  const query = useInvoice(route.params.invoiceId);
  const ordersQuery = useInvoiceOrders(route.params.invoiceId);

  const header = (
    <QueryView query={query}>
      {(invoice) => (
        <>
          <InvoiceSections invoice={invoice} />
          <Heading>{t('orderCount', { count: invoice.orderCount })}</Heading>
          {!ordersQuery.data && <QueryPlaceholder query={ordersQuery} />}
        </>
      )}
    </QueryView>
  );

  return (
    <Screen
      scrollable={false}
      title={t('invoice')}
      footer={query.data?.resolvedAt && <ResolvedInvoiceAction invoice={query.data} />}
    >
      <OrderAmountList
        header={header}
        orders={ordersQuery.data}
        renderOrder={(order) => (
          <TouchableCard onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
            <Row>
              <OrderAmountLines order={order} amountFen={order.amountFen} at={order.settledAt} />
            </Row>
          </TouchableCard>
        )}
      />
    </Screen>
  );
}
