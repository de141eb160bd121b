import type { ReactNode } from 'react';

import { useConfig } from '../../../api/config';
import { defineStrings } from '../../../i18n/define-strings';
import { useErrorStrings } from '../../../i18n/error-text';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { useDraft, useUpdateDraft } from '../draft';
import { findDraftRouteProblem } from '../draft-validation';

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
  too_many_stops: {
    en: 'Remove the extra stops, or book a whole truck.',
    zh: '请删除多余的卸货地，或改用整车。',
  },
  switchService: { en: 'Switch to a dedicated vehicle', zh: '改用冷链专车' },
});

/** Renders nothing unless the draft's service cannot run its route. */
export function RouteProblemBanner(): ReactNode {
  const t = useStrings();
  const errorStrings = useErrorStrings();
  const { formatCity } = useFormat();
  const updateDraft = useUpdateDraft();
  const problem = findDraftRouteProblem(useDraft(), useConfig());
  if (!problem) return null;

  const detail =
    problem.code === 'too_many_stops'
      ? t(problem.code)
      : t(`${problem.code}_${problem.end}`, { city: formatCity(problem.cityCode) });

  return (
    <Banner tone="danger" title={errorStrings(problem.code)} detail={detail}>
      <Button
        label={t('switchService')}
        onPress={() => updateDraft({ serviceType: 'dedicated' })}
      />
    </Banner>
  );
}
