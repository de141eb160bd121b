import type { Instant } from '../common/time';

interface Suspension {
  since: Instant;
  reason: string;
}

/** A null `reason` ends the suspension. A new one replaces the reason and keeps the start. */
export function reviseSuspension(
  current: Suspension | null,
  reason: string | null,
  now: Instant,
): Suspension | null {
  return reason === null ? null : { since: current?.since ?? now, reason };
}
