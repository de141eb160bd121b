import type { Departure, Instant } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';

import { useFormat } from '../../i18n/format';
import { useTimetableStrings } from './strings';

/** Returns a function that describes a departure: by weekdays in `headline`, and by dates in `times`. */
export function useDepartureText(): (departure: Departure) => Record<'headline' | 'times', string> {
  const t = useTimetableStrings();
  const { formatDateTime, formatWeekday } = useFormat();
  const formatNonBreaking = (instant: Instant): string =>
    formatDateTime(instant).replaceAll(' ', '\u00a0');

  return ({ cutoffAt, departsAt, arrivesAt }) => ({
    headline: t('headline', {
      cutoff: `${formatWeekday(cutoffAt)} ${formatClockTime(cutoffAt)}`,
      arrivalDay: formatWeekday(arrivesAt),
    }),
    times: t('times', {
      departs: formatNonBreaking(departsAt),
      arrives: formatNonBreaking(arrivesAt),
    }),
  });
}
