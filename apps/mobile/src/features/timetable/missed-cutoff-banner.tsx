import {
  getEarliestBookableCutoff,
  listScheduledDepartures,
  type Departure,
  type Instant,
  type Lane,
} from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { useDepartureText, type RouteDuration } from './departure-text';
import { useTimetableStrings } from './strings';

export function isCutoffMissed({ cutoffAt }: Departure, now: Instant): boolean {
  return cutoffAt < getEarliestBookableCutoff(now);
}

interface MissedCutoffBannerProps extends RouteDuration {
  lane: Lane;
  departure: Departure;
  /** Actions. */
  children?: ReactNode;
}

/** Names the next departure. Renders nothing while a new pickup still fits `departure`. */
export function MissedCutoffBanner({
  lane,
  departure,
  legDurationsSec,
  children,
}: MissedCutoffBannerProps): ReactNode {
  const t = useTimetableStrings();
  const describeDeparture = useDepartureText({ legDurationsSec });
  const { formatDateTime } = useFormat();
  const { timetable } = useConfig();
  const now = useServerTime();
  if (!isCutoffMissed(departure, now)) return null;

  const earliestCutoffAt = getEarliestBookableCutoff(now);
  const [nextDeparture] = listScheduledDepartures(timetable, lane, earliestCutoffAt, 1);
  return (
    <Banner
      tone="warning"
      title={t('missed', { cutoff: formatDateTime(departure.cutoffAt) })}
      detail={nextDeparture && t('next', describeDeparture(nextDeparture))}
    >
      {children}
    </Banner>
  );
}
