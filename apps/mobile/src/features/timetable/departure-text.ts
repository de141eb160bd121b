import { computeArrivalTime, type Departure, type Instant, type TripPlan } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import sum from 'lodash/sum';

import { useFormat } from '../../i18n/format';
import { useTimetableStrings } from './strings';

/** Without `legDurationsSec`, a departure shows its scheduled arrival. */
export type RouteDuration = Pick<TripPlan, 'legDurationsSec'>;

/** Returns a function that describes a departure: by weekdays in `headline`, and by dates in `times`. */
export function useDepartureText({ legDurationsSec }: RouteDuration = {}): (
  departure: Departure,
) => Record<'headline' | 'times', string> {
  const t = useTimetableStrings();
  const { formatDateTime, formatWeekday } = useFormat();
  const formatNonBreaking = (instant: Instant): string =>
    formatDateTime(instant).replaceAll(' ', '\u00a0');

  return (departure) => {
    const { cutoffAt, departsAt } = departure;
    const arrivesAt = computeArrivalTime(departsAt, sum(legDurationsSec), departure);

    return {
      headline: t('headline', {
        cutoff: `${formatWeekday(cutoffAt)} ${formatClockTime(cutoffAt)}`,
        arrivalDay: formatWeekday(arrivesAt),
      }),
      times: t('times', {
        departs: formatNonBreaking(departsAt),
        arrives: formatNonBreaking(arrivesAt),
      }),
    };
  };
}
