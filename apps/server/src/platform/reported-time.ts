import { ApiError } from '@coldchain/contract';
import { addMs, MAX_CLOCK_SKEW, type Instant } from '@coldchain/domain';

import type { Context } from './context';

/** `at` is a caller's time for a past event. Its clock may be ahead by `MAX_CLOCK_SKEW`. */
export function assertReportedTime(
  { clock }: Context,
  fieldName: string,
  at: Instant,
  earliest: Instant,
): void {
  const latest = addMs(clock.now(), MAX_CLOCK_SKEW);
  if (at < earliest || at > latest) {
    throw new ApiError('invalid_request', `${fieldName} must be between ${earliest} and ${latest}`);
  }
}
