import { ApiError } from '@coldchain/contract';
import { addMs, MAX_CLOCK_SKEW, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';

export function assertTransferTime(
  { clock }: Context,
  transferredAt: Instant,
  earliest: Instant,
): void {
  const latest = addMs(clock.now(), MAX_CLOCK_SKEW);
  if (transferredAt < earliest || transferredAt > latest) {
    throw new ApiError(
      'invalid_request',
      `transferredAt must be between ${earliest} and ${latest}`,
    );
  }
}
