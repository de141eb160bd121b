import { toInstant, type Instant } from '@coldchain/domain';
import type { Clock } from '@coldchain/server';

import type { StateStore } from '../state-store';

export interface AdjustableClock extends Clock {
  setTime(time: Instant): Promise<void>;
}

/** Runs at a stored offset from `getBaseTimeMs`. A constant base gives a clock that stands still. */
export function createAdjustableClock(
  store: StateStore,
  getBaseTimeMs: () => number,
): AdjustableClock {
  return {
    now: () => toInstant(getBaseTimeMs() + (store.get<number>('clockOffsetMs') ?? 0)),
    setTime: (time) => store.set('clockOffsetMs', Date.parse(time) - getBaseTimeMs()),
  };
}
