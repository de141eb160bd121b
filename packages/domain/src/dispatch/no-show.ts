import type { PickupWindow } from '../booking/orders/shipment';
import { addMs, HOUR, MINUTE, toInstant, type Instant } from '../common/time';

const NO_SHOW_GRACE_PERIOD = 30 * MINUTE;
const EARLIEST_WINDOW_STEP = 15 * MINUTE;
const EARLIEST_WINDOW_DURATION = 3 * HOUR;

/** When a matched order without a pickup gets the notice `no_show`. */
export function computeNoShowDeadline({ windowEnd }: PickupWindow): Instant {
  return addMs(windowEnd, NO_SHOW_GRACE_PERIOD);
}

/** For goods that are already waiting. Starts on a quarter hour, 15 to 30 minutes after `now`. */
export function suggestEarliestWindow(now: Instant): PickupWindow {
  const stepCount = Math.ceil(Date.parse(now) / EARLIEST_WINDOW_STEP) + 1;
  const windowStart = toInstant(stepCount * EARLIEST_WINDOW_STEP);
  return { windowStart, windowEnd: addMs(windowStart, EARLIEST_WINDOW_DURATION) };
}
