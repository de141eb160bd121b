import type { Order } from '@coldchain/contract';
import { isOnBoard, listOrderActions } from '@coldchain/domain';
import { useQueryClient } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';

import { getOrderKey, refreshQueries } from '../../api/query-cache';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { AlertNotificationsCard } from '../alerts/notifications-card';
import { AcknowledgedAlerts, OpenAlerts } from '../alerts/order-alerts';
import { ArrivalRiskBanner } from '../arrivals/arrival-banners';
import { ClosureBanner, TransferBanner } from '../assignments/trip-banners';
import { BookAgainButton } from '../booking/book-again-button';
import { NewClaimLink, OrderClaimCards, OverdueDeliveryBanner } from '../claims/order-claims';
import { IfPermitted } from '../colleagues/permission-guards';
import { OrderHelpButton } from '../help/help-links';
import { InvoiceButton } from '../invoices/invoice-button';
import { OrderMap } from '../map/order-map';
import { ChangeBanner } from '../order-changes/change-banner';
import { ChangesCard } from '../order-changes/changes-card';
import { useLiveConditions } from '../orders/conditions';
import { useOrder } from '../orders/queries';
import { PaperReceiptCard } from '../paper-receipt/paper-receipt-card';
import { OrderBalance, OrderPrice } from '../payments/order-price';
import { ReceiptButton } from '../receipts/receipt-button';
import { CancelOrderButton } from './cancel-order-button';
import { DeliveryExceptionBanners } from './delivery-exception-banners';
import { DriverCard } from './driver-card';
import { useOrderActions } from './order-actions';
import { PickupBanners } from './pickup-banners';
import { RouteCard } from './route-card';
import { ShipmentDetailsCard } from './shipment-details-card';
import { StatusCard } from './status-card';
import { useOrderDetailStrings } from './strings';
import { TemperatureCard } from './temperature-card';
import { TimelineCard } from './timeline-card';

/** What went wrong with the delivery, and the claims for it. */
function DeliveryProblems({ order }: { order: Order }): ReactNode {
  return (
    <>
      <DeliveryExceptionBanners order={order} />
      <ClosureBanner order={order} />
      <OverdueDeliveryBanner order={order} />
      <OrderClaimCards order={order} />
    </>
  );
}

const OrderSections = memo(function OrderSections({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const actions = listOrderActions(order);
  const isMonitored = actions.includes('viewTemperature');
  // An alert precedes a delivery problem only while there are goods left to save.
  const hasGoodsOnBoard = isOnBoard(order.status);

  return (
    <>
      {!hasGoodsOnBoard && <DeliveryProblems order={order} />}
      {isMonitored && <OpenAlerts order={order} />}
      {hasGoodsOnBoard && <DeliveryProblems order={order} />}
      <PickupBanners order={order} />
      <ArrivalRiskBanner order={order} />
      <ChangeBanner order={order} />
      <TransferBanner order={order} />
      <StatusCard order={order} />
      {isMonitored && <AcknowledgedAlerts order={order} collapsedCount={1} />}
      {order.status !== 'cancelled' && <OrderMap order={order} />}
      {isMonitored && <TemperatureCard order={order} />}
      {isMonitored && <AlertNotificationsCard orderId={order.id} />}
      {order.plate !== null && order.status !== 'cancelled' && <DriverCard order={order} />}
      {actions.includes('viewReceipt') && <ReceiptButton order={order} />}
      {order.status === 'settled' && (
        <IfPermitted permission="billing">
          <InvoiceButton order={order} />
        </IfPermitted>
      )}
      <IfPermitted permission="dispatch">
        <NewClaimLink order={order} />
      </IfPermitted>
      <PaperReceiptCard order={order} />
      <RouteCard order={order} />
      <TimelineCard order={order} />
      <Card title={t('price')}>
        <OrderPrice order={order} />
        <OrderBalance order={order} />
      </Card>
      <ChangesCard order={order} />
      <ShipmentDetailsCard order={order} />
      {actions.includes('cancel') && !order.matchNotice && (
        <IfPermitted permission="dispatch">
          <CancelOrderButton order={order} />
        </IfPermitted>
      )}
    </>
  );
});

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { orderId } = route.params;
  const t = useOrderDetailStrings();
  const queryClient = useQueryClient();
  const query = useOrder(orderId);
  const order = query.data;
  const actions = useOrderActions(order);
  useLiveConditions(orderId);

  return (
    <Screen
      title={t('title')}
      headerAction={
        <>
          {order && (
            <IfPermitted permission="dispatch">
              <BookAgainButton order={order} />
            </IfPermitted>
          )}
          <OrderHelpButton orderId={orderId} />
        </>
      }
      subheader={
        order && (
          <Caption bold selectable>
            {t('number', { number: order.number })}
          </Caption>
        )
      }
      onRefresh={() => refreshQueries(queryClient, getOrderKey(orderId))}
      footer={actions}
    >
      <QueryView query={query}>{(loadedOrder) => <OrderSections order={loadedOrder} />}</QueryView>
    </Screen>
  );
}
