import type { PickupWindow } from '../booking/orders/shipment';
import { addMs, MINUTE, type Instant } from '../common/time';

const NO_SHOW_GRACE_PERIOD = 30 * MINUTE;

/** When a matched order without a pickup gets the notice `no_show`. */
export function computeNoShowDeadline({ windowEnd }: PickupWindow): Instant {
  return addMs(windowEnd, NO_SHOW_GRACE_PERIOD);
}
