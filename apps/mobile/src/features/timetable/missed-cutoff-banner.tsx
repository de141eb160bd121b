import {
  getEarliestBookableCutoff,
  listScheduledDepartures,
  type Departure,
  type Lane,
} from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { useDepartureText } from './departure-text';
import { useTimetableStrings } from './strings';

interface MissedCutoffBannerProps {
  lane: Lane;
  departure: Departure;
  /** Actions. */
  children?: ReactNode;
}

/** Names the next departure. Renders nothing while a new pickup still fits `departure`. */
export function MissedCutoffBanner({
  lane,
  departure,
  children,
}: MissedCutoffBannerProps): ReactNode {
  const t = useTimetableStrings();
  const describeDeparture = useDepartureText();
  const { formatDateTime } = useFormat();
  const { timetable } = useConfig();
  const earliestCutoffAt = getEarliestBookableCutoff(useServerTime());
  if (departure.cutoffAt >= earliestCutoffAt) return null;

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
