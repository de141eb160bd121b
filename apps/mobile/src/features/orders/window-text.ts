import {
  DAY,
  formatChinaDate,
  getElapsedMs,
  parseChinaDate,
  type Instant,
  type PickupWindow,
} from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';

import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';

const useStrings = defineStrings({
  today: { en: 'Today', zh: '今天' },
  tomorrow: { en: 'Tomorrow', zh: '明天' },
});

export function getDayStart(instant: Instant): Instant {
  return parseChinaDate(formatChinaDate(instant));
}

/** A window that runs until midnight ends at 24:00. */
export function formatWindowEnd({ windowStart, windowEnd }: PickupWindow): string {
  const endsAtMidnight = windowEnd > windowStart && windowEnd === getDayStart(windowEnd);
  return endsAtMidnight ? '24:00' : formatClockTime(windowEnd);
}

export function formatSlot(window: PickupWindow): string {
  return `${formatClockTime(window.windowStart)}–${formatWindowEnd(window)}`;
}

/** Returns a function that names the day of an instant: `Today`, `Tomorrow` or its date. */
export function useDayLabel(): (instant: Instant) => string {
  const t = useStrings();
  const { formatDay } = useFormat();
  const todayStart = getDayStart(useServerTime());

  return (instant) => {
    const dayOffset = getElapsedMs(todayStart, getDayStart(instant)) / DAY;
    return [t('today'), t('tomorrow')][dayOffset] ?? formatDay(instant);
  };
}
