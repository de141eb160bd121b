import { hasKnownLocation, type RouteProblem } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useErrorStrings } from '../../../i18n/error-text';
import { useFormat } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useDraft, useUpdateDraft, type Draft } from '../draft';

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
  switchService: { en: 'Switch to a dedicated vehicle', zh: '改用冷链专车' },
  editAddress: { en: 'Edit the address', zh: '修改地址' },
});

/** The address to edit, if `problem` is one that a dedicated vehicle has too. */
function findSlotToEdit(problem: RouteProblem, { stops }: Draft): string | undefined {
  if (problem.code === 'same_place') return stops[0]?.key;
  if (problem.code !== 'location_required') return undefined;
  return problem.end === 'pickup' ? 'pickup' : stops.find((stop) => !hasKnownLocation(stop))?.key;
}

export function RouteProblemBanner({ problem }: { problem: RouteProblem }): ReactNode {
  const t = useStrings();
  const errorStrings = useErrorStrings();
  const { formatCity } = useFormat();
  const navigation = useAppNavigation();
  const updateDraft = useUpdateDraft();
  const slot = findSlotToEdit(problem, useDraft());

  const detail =
    'end' in problem
      ? t(`${problem.code}_${problem.end}`, { city: formatCity(problem.cityCode) })
      : t(problem.code);

  return (
    <Banner tone="danger" title={errorStrings(problem.code)} detail={detail}>
      {slot ? (
        <Button
          label={t('editAddress')}
          onPress={() => navigation.navigate('DraftAddress', { slot })}
        />
      ) : (
        <Button
          label={t('switchService')}
          onPress={() => updateDraft({ serviceType: 'dedicated' })}
        />
      )}
    </Banner>
  );
}
