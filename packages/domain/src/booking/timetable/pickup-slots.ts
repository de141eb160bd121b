import times from 'lodash/times';

import {
  addMs,
  DAY,
  formatChinaDate,
  getElapsedMs,
  HOUR,
  parseChinaDate,
  type Instant,
} from '../../common/time';
import { suggestEarliestWindow, type PickupWindow } from '../orders/shipment';
import type { Departure } from './departures';

export const SLOT_DURATION = 3 * HOUR;

const SLOTS_PER_DAY = DAY / SLOT_DURATION;
const MIN_SLOT_REMAINDER = HOUR;

/** The slots of the 24 hours before the cut-off. The last ends at it, and a running one starts soon. */
export function listPickupSlots({ cutoffAt }: Departure, now: Instant): PickupWindow[] {
  const earliestStart = suggestEarliestWindow(now).windowStart;
  const previousDayStart = addMs(parseChinaDate(formatChinaDate(cutoffAt)), -DAY);

  function toWindow(slotStart: Instant): PickupWindow {
    const slotEnd = addMs(slotStart, SLOT_DURATION);
    return {
      windowStart: slotStart > earliestStart ? slotStart : earliestStart,
      windowEnd: slotEnd < cutoffAt ? slotEnd : cutoffAt,
    };
  }

  function isLongEnough({ windowStart, windowEnd }: PickupWindow): boolean {
    const durationMs = getElapsedMs(windowStart, windowEnd);
    return windowEnd === cutoffAt ? durationMs > 0 : durationMs >= MIN_SLOT_REMAINDER;
  }

  return times(2 * SLOTS_PER_DAY, (index) => addMs(previousDayStart, index * SLOT_DURATION))
    .filter((slotStart) => slotStart < cutoffAt)
    .slice(-SLOTS_PER_DAY)
    .map(toWindow)
    .filter(isLongEnough);
}
