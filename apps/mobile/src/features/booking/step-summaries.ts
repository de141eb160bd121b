import { formatYuan } from '@coldchain/domain';
import compact from 'lodash/compact';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useOrderText } from '../orders/order-text';
import { useOrderStrings } from '../orders/strings';
import { useDraftPrice } from './draft-price';
import type { DraftValues, StepName } from './draft-validation';
import { useBookingStrings } from './strings';

/** The summary text of each step. A step without valid input has none. */
export function useStepSummaries(values: DraftValues): Partial<Record<StepName, string>> {
  const t = useBookingStrings();
  const terms = useTerms();
  const orderStrings = useOrderStrings();
  const { formatRoute } = useFormat();
  const { formatBand, formatLoad, formatWindow } = useOrderText();
  const coupon = useDraftPrice().data?.coupon;
  const { pickup, stops, goodsCategory, tempBand, weightKg, volumeM3, pieces, vehicleLengthM } =
    values;

  const categoryAndBand = compact([
    goodsCategory && terms(goodsCategory),
    tempBand && formatBand(tempBand),
  ]);
  const goodsLines = compact([
    categoryAndBand.join(' · '),
    weightKg && volumeM3 && pieces && formatLoad({ weightKg, volumeM3, pieces }),
    values.reference,
  ]);
  const extras = compact([
    values.receiptReturn && terms('receipt_return'),
    values.declaredValueFen && terms('insurance'),
    values.warehouseDelivery !== null && terms('warehouse_delivery'),
  ]);

  return {
    service: values.serviceType && terms(values.serviceType),
    route: pickup && stops && formatRoute([pickup, ...stops].map(({ cityCode }) => cityCode)),
    goods: goodsLines.join('\n'),
    vehicle: vehicleLengthM
      ? orderStrings('vehicleLength', { lengthM: vehicleLengthM })
      : undefined,
    window: values.window && formatWindow(values.window),
    extras: extras.join(' · ') || t('none'),
    coupon: coupon ? formatYuan(coupon.valueFen) : t('none'),
  };
}
