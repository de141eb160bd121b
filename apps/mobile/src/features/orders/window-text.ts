import {
  formatChinaDate,
  parseChinaDate,
  type Instant,
  type PickupWindow,
} from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';

export function getDayStart(instant: Instant): Instant {
  return parseChinaDate(formatChinaDate(instant));
}

/** A window that runs until midnight ends at 24:00. */
export function formatWindowEnd({ windowStart, windowEnd }: PickupWindow): string {
  const endsAtMidnight = windowEnd > windowStart && windowEnd === getDayStart(windowEnd);
  return endsAtMidnight ? '24:00' : formatClockTime(windowEnd);
}
