import type { RouteProblem } from '@coldchain/domain';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';

const useStrings = defineStrings({
  city_not_served_pickup: {
    en: 'The consolidated line does not pick up in {{city}}.',
    zh: '冷链班车暂未在{{city}}开通提货。',
  },
  city_not_served_dropoff: {
    en: 'The consolidated line does not deliver to {{city}}.',
    zh: '冷链班车暂不能送达{{city}}。',
  },
  market_required_pickup: {
    en: 'The pickup address in {{city}} is not a listed market.',
    zh: '{{city}}的装货地址不在市场名录中。',
  },
  market_required_dropoff: {
    en: 'The drop-off address in {{city}} is not a listed market.',
    zh: '{{city}}的卸货地址不在市场名录中。',
  },
  location_required_pickup: {
    en: 'Search for the pickup address in {{city}}, or pick it on the map.',
    zh: '请搜索{{city}}的装货地址，或在地图上选点。',
  },
  location_required_dropoff: {
    en: 'Search for the drop-off address in {{city}}, or pick it on the map.',
    zh: '请搜索{{city}}的卸货地址，或在地图上选点。',
  },
  too_many_stops: {
    en: 'Remove the extra stops, or book a whole truck.',
    zh: '请删除多余的卸货地，或改用整车。',
  },
  same_place: { en: 'Change one of the addresses.', zh: '请修改其中一个地址。' },
});

/** Returns a function that names the end at fault, or says what to do. */
export function useRouteProblemText(): (problem: RouteProblem) => string {
  const t = useStrings();
  const { formatCity } = useFormat();

  return (problem) =>
    'end' in problem
      ? t(`${problem.code}_${problem.end}`, { city: formatCity(problem.cityCode) })
      : t(problem.code);
}
