import { formatYuan } from '@coldchain/domain';
import compact from 'lodash/compact';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useCoupons, useGift } from '../coupons/queries';
import { useOrderText } from '../orders/order-text';
import { useOrderStrings } from '../orders/strings';
import { usePaperReceiptStrings } from '../paper-receipt/strings';
import { useDepartureText } from '../timetable/departure-text';
import { useDraft } from './draft';
import { useDraftPrice } from './draft-price';
import type { DraftValues } from './draft-validation';
import type { StepName } from './step-names';
import { useBookingStrings } from './strings';

const useStrings = defineStrings({
  declaredValue: { en: 'Declared value {{amount}}', zh: '声明价值 {{amount}}' },
  driverNote: { en: 'Note: {{note}}', zh: '备注：{{note}}' },
  couponsFailed: { en: 'Could not load your coupons', zh: '优惠券加载失败' },
  giftUnclaimed: { en: 'Your welcome gift is waiting', zh: '新人礼包尚未领取' },
});

function useCouponSummary(): string | undefined {
  const t = useStrings();
  const bookingStrings = useBookingStrings();
  const { data: price } = useDraftPrice();
  const { isLoadingError } = useCoupons();
  const { data: gift = [] } = useGift();

  if (price?.coupon) return formatYuan(price.coupon.valueFen);
  if (isLoadingError) return t('couponsFailed');
  if (gift.length > 0) return t('giftUnclaimed');
  return price && bookingStrings('none');
}

function useMailingSummary({ mailingAddress: address }: DraftValues): string {
  const t = usePaperReceiptStrings();
  const { formatRegion } = useFormat();
  if (!address) return t('toPickup');

  const parts = [formatRegion(address), address.text, address.contactName, address.contactPhone];
  return t('toAddress', { address: parts.join(' ') });
}

function useWindowSummary({ window }: DraftValues): string | undefined {
  const { formatWindow } = useOrderText();
  const describeDeparture = useDepartureText(useDraftPrice().data);
  const orderStrings = useOrderStrings();
  const isPickupNow = useDraft().window === 'now';
  if (!window) return undefined;
  if (isPickupNow) return `${orderStrings('pickupNow')} · ${formatWindow(window)}`;
  if (!window.departure) return formatWindow(window);

  const { headline, times } = describeDeparture(window.departure);
  return [formatWindow(window), headline, times].join('\n');
}

/** The summary text of each step except the route. A step without valid input has none. */
export function useStepSummaries(values: DraftValues): Partial<Record<StepName, string>> {
  const t = useStrings();
  const bookingStrings = useBookingStrings();
  const terms = useTerms();
  const orderStrings = useOrderStrings();
  const { formatTarget, formatLoad } = useOrderText();
  const windowSummary = useWindowSummary(values);
  const { formatDateTime, formatStop } = useFormat();
  const couponSummary = useCouponSummary();
  const mailingSummary = useMailingSummary(values);
  const { hasWarehouseDelivery, warehouseName, appointmentNo, appointmentAt } = useDraft();
  const {
    goodsCategory,
    tempBand,
    tempRange = null,
    weightKg,
    volumeM3,
    pieces,
    vehicleLengthM,
  } = values;

  const categoryAndBand = compact([
    goodsCategory && terms(goodsCategory),
    tempBand && formatTarget({ tempBand, tempRange }),
  ]);
  const goodsLines = compact([
    values.goodsName,
    categoryAndBand.join(' · '),
    weightKg && volumeM3 && pieces && formatLoad({ weightKg, volumeM3, pieces }),
    ...(values.stopPieces ?? []).map(
      (count, index, { length }) =>
        `${formatStop(index + 1, length)} · ${orderStrings('pieces', { count })}`,
    ),
    values.driverNote && t('driverNote', { note: values.driverNote }),
    values.reference,
  ]);
  const extras = compact([
    values.receiptReturn && `${terms('receipt_return')} · ${mailingSummary}`,
    values.declaredValueFen && t('declaredValue', { amount: formatYuan(values.declaredValueFen) }),
    hasWarehouseDelivery &&
      compact([
        terms('warehouse_delivery'),
        warehouseName,
        appointmentNo,
        appointmentAt && formatDateTime(appointmentAt),
      ]).join(' · '),
  ]);

  return {
    service: values.serviceType && terms(values.serviceType),
    goods: goodsLines.join('\n'),
    vehicle: vehicleLengthM
      ? orderStrings('vehicleLength', { lengthM: vehicleLengthM })
      : undefined,
    window: windowSummary,
    extras: extras.join('\n') || bookingStrings('none'),
    coupon: couponSummary,
  };
}
