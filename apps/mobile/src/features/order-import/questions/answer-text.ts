import type { ImportDefaults } from '@coldchain/contract';
import { parseChinaDate } from '@coldchain/domain';
import compact from 'lodash/compact';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { useTerms } from '../../../i18n/terms';
import { useOrderText } from '../../orders/order-text';
import type { Sheet } from '../import-state';

const useStrings = defineStrings({
  pickup: { en: 'From {{address}}', zh: '装货地 {{address}}' },
  kgPerM3: { en: '{{kgPerM3}} kg per m³', zh: '每方 {{kgPerM3}} 公斤' },
  kgPerPiece: { en: '{{kgPerPiece}} kg per piece', zh: '每件 {{kgPerPiece}} 公斤' },
});

export function formatPickupHours({
  startTime,
  endTime,
}: NonNullable<ImportDefaults['pickupHours']>): string {
  return `${startTime}–${endTime === '00:00' ? '24:00' : endTime}`;
}

/** Describes each value that the rows of `sheet` got from the user's answers. */
export function useAnswerTexts({ absentFields, defaults, pickupDate }: Sheet): string[] {
  const t = useStrings();
  const terms = useTerms();
  const { formatDay, formatRegion } = useFormat();
  const { formatBand } = useOrderText();
  const { pickup, pickupHours, serviceType, tempBand, goodsCategory, kgPerM3, kgPerPiece } =
    defaults;

  const address =
    pickup &&
    [formatRegion(pickup), pickup.text, pickup.contactName, pickup.contactPhone].join(' ');
  const texts = {
    pickup: address && t('pickup', { address }),
    pickupDate: pickupDate && formatDay(parseChinaDate(pickupDate)),
    pickupHours: pickupHours && formatPickupHours(pickupHours),
    serviceType: serviceType && terms(serviceType),
    tempBand: tempBand && formatBand(tempBand),
    goodsCategory: goodsCategory && terms(goodsCategory),
    volumeM3: kgPerM3 && t('kgPerM3', { kgPerM3 }),
    pieces: kgPerPiece && t('kgPerPiece', { kgPerPiece }),
  };
  return compact(absentFields.map((field) => texts[field]));
}
