import { findSplitAdvice } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useConfig } from '../../../api/config';
import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/banner';

const useStrings = defineStrings({
  title: {
    en: 'Consider splitting this into {{loadCount}} orders',
    zh: '建议拆成 {{loadCount}} 单发运',
  },
  detail: {
    en: 'The largest truck usually carries {{payload}}. You can book more, but may not get a truck.',
    zh: '最大车型一般载重 {{payload}}。超出仍可下单，但可能无车接单。',
  },
});

/** Renders nothing if a truck carries `weightKg`. */
export function SplitAdviceBanner({ weightKg = 0 }: { weightKg?: number }): ReactNode {
  const t = useStrings();
  const { formatWeight } = useFormat();
  const advice = findSplitAdvice(useConfig().rates.vehicles, { weightKg, volumeM3: 0 });
  if (!advice) return null;

  return (
    <Banner
      tone="warning"
      title={t('title', { loadCount: advice.loadCount })}
      detail={t('detail', { payload: formatWeight(advice.payloadKg) })}
    />
  );
}
