import type { Ledger, Order } from '@coldchain/contract';
import { formatYuan, getOrderPriceFen, listOrderActions } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Divider } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption } from '../../ui/text';
import { PriceBreakdown, type PriceAdjustment } from '../orders/price-breakdown';
import { useLedger } from './queries';
import { RefundRows } from './refund-rows';
import { usePaymentStrings } from './strings';

/** While `ledger` is missing or out of date, one line has the total, so that the price is `order`'s. */
function listAdjustments(order: Order, ledger: Ledger | undefined): PriceAdjustment[] {
  const amountFen = getOrderPriceFen(order) - order.quoteFen;
  const adjustments = ledger?.adjustments ?? [];
  return sumBy(adjustments, 'amountFen') === amountFen ? adjustments : [{ amountFen }];
}

export function OrderPrice({ order }: { order: Order }): ReactNode {
  const adjustments = listAdjustments(order, useLedger(order));
  return <PriceBreakdown lines={order.priceLines} basis={order} adjustments={adjustments} />;
}

/** What has been paid and refunded, and what is due. */
export function OrderBalance({ order }: { order: Order }): ReactNode {
  const t = usePaymentStrings();
  const ledger = useLedger(order);

  return (
    <>
      {ledger && ledger.paidFen > 0 && (
        <>
          <Divider />
          <ValueRow label={t('paid')} value={formatYuan(ledger.paidFen)} />
          <RefundRows payments={ledger.payments} />
        </>
      )}
      {ledger && ledger.invoicedFen > ledger.chargedFen && (
        <Caption>{t('invoicedEarlier', { amount: formatYuan(ledger.invoicedFen) })}</Caption>
      )}
      {listOrderActions(order).includes('pay') && (
        <ValueRow label={t('amountDue')} value={formatYuan(getOrderPriceFen(order))} />
      )}
    </>
  );
}
