import { findArrivalAdvice, type Instant, type TripPlan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { useArrivalStrings } from './strings';

interface FeasibilityBannerProps {
  plan: TripPlan;
  latestArrivalAt: Instant;
  /** Actions, shown if `plan` cannot meet `latestArrivalAt`. */
  children: ReactNode;
}

/** Renders nothing if every pickup within the window of `plan` meets `latestArrivalAt`. */
export function FeasibilityBanner({
  plan,
  latestArrivalAt,
  children,
}: FeasibilityBannerProps): ReactNode {
  const t = useArrivalStrings();
  const { formatDateTime } = useFormat();
  const advice = findArrivalAdvice(plan, latestArrivalAt, useServerTime());
  if (!advice) return null;

  const text = t(advice.remedy, {
    loadBy: formatDateTime(advice.latestLoadingAt),
    earliest: formatDateTime(advice.earliestArrivalAt),
  });
  if (advice.remedy === 'earlyLoading') return <Banner tone="warning" title={text} />;

  return (
    <Banner
      tone="danger"
      title={t('tooEarly', { latest: formatDateTime(latestArrivalAt) })}
      detail={text}
    >
      {children}
    </Banner>
  );
}
