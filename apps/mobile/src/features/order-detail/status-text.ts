import type { Order, Stop } from '@coldchain/contract';
import { isClaimOpen } from '@coldchain/domain';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useOrderText } from '../orders/order-text';
import { useOpenOfferCount } from './queries';

const useStrings = defineStrings({
  pending_match: { en: 'Waiting for a carrier.', zh: '等待司机接单。' },
  offers: {
    en: 'Offered to {{count}} trucks. Waiting for an answer.',
    zh: '已向 {{count}} 辆车派单，等待司机答复。',
  },
  offers_one: {
    en: 'Offered to 1 truck. Waiting for an answer.',
    zh: '已向 1 辆车派单，等待司机答复。',
  },
  noOffers: {
    en: 'No offer is out right now. We keep searching.',
    zh: '当前暂未派单，仍在为您找车。',
  },
  searchStopped: { en: 'The search has stopped.', zh: '已暂停找车。' },
  matched: { en: 'Pickup is booked for {{window}}.', zh: '约定 {{window}} 提货' },
  no_show: { en: 'Pickup was booked for {{window}}.', zh: '原定 {{window}} 提货' },
  picked_up: { en: 'Loaded and waiting to depart.', zh: '货物已装车，等待发车。' },
  in_transit: { en: 'On the way to {{place}}', zh: '下一站：{{place}}' },
  atStop: { en: 'At {{place}} since {{time}}', zh: '已到{{place}}\n{{time}} 到达' },
  unloaded: { en: 'The freight is due.', zh: '运费待支付。' },
  delivered: {
    en: 'Delivered and signed for. The freight is due.',
    zh: '货物已签收，请支付运费。',
  },
  awaitsReceipt: {
    en: 'The freight is due. The carrier has yet to upload a receipt.',
    zh: '运费待支付，回单待承运方上传。',
  },
  awaitsTransfer: {
    en: 'A bank transfer for the freight is awaiting confirmation.',
    zh: '对公转账待确认到账。',
  },
  claimOpen: {
    en: 'The freight can wait until your claim is decided.',
    zh: '运费可等理赔有结果后再支付。',
  },
  checkReceipt: {
    en: 'The freight is unpaid. Check the receipt first.',
    zh: '运费尚未支付，请先核对回单。',
  },
  settled: { en: 'The freight is settled.', zh: '运费已结清。' },
  lostUnpaid: { en: 'The trip is closed. A charge is due.', zh: '运输已结束，尚有费用待支付。' },
  lostSettled: { en: 'The trip is closed. Nothing is due.', zh: '运输已结束，没有待付费用。' },
  unknownStatus: { en: 'Update the app to see the details.', zh: '请更新应用后查看详情。' },
  cancelled: { en: 'Nothing was charged.', zh: '未产生任何费用。' },
});

/** The sentence below the status. `currentStop` is the first stop that is not unloaded. */
export function useStatusText(order: Order, currentStop: Stop | undefined): string {
  const t = useStrings();
  const { formatDateTime, formatRegion, formatStop } = useFormat();
  const { formatWindow } = useOrderText();
  const offerCount = useOpenOfferCount(order);
  const { status, stops, matchNotice } = order;

  function describeSearch(): string {
    if (matchNotice === 'window_passed') return t('searchStopped');
    if (offerCount === undefined) return t('pending_match');
    return offerCount === 0 ? t('noOffers') : t('offers', { count: offerCount });
  }

  function describeStop({ seq, address, arrivedAt }: Stop): string {
    const region = formatRegion(address);
    const place = stops.length > 1 ? `${formatStop(seq, stops.length)} · ${region}` : region;
    return arrivedAt
      ? t('atStop', { place, time: formatDateTime(arrivedAt) })
      : t('in_transit', { place });
  }

  function describeUnpaidDelivery(): string {
    if (order.claimState) return t('unloaded');
    if (order.deliveryException) return t('checkReceipt');
    if (order.receiptCount < stops.length) return t('awaitsReceipt');
    // An order that an earlier release cached has no `deliveryException`.
    return t(order.deliveryException === null ? 'delivered' : 'unloaded');
  }

  if (order.bankTransferStartedAt) return t('awaitsTransfer');
  if (status === 'unloaded' && isClaimOpen({ state: order.claimState })) return t('claimOpen');
  if (order.closeOutcome === 'lost') return t(status === 'settled' ? 'lostSettled' : 'lostUnpaid');
  if (status === 'unloaded') return describeUnpaidDelivery();
  if (status === 'pending_match') return describeSearch();
  if (status === 'matched') {
    return t(matchNotice === 'no_show' ? 'no_show' : 'matched', { window: formatWindow(order) });
  }
  return status === 'in_transit' && currentStop
    ? describeStop(currentStop)
    : t([status, 'unknownStatus']);
}
