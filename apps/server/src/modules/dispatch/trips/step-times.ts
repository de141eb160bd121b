/** The limits on `at`, the time at which a caller says that something occurred. */
import { ApiError } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { AssignmentRow } from './tables';

export function assertNotInFuture(at: Instant | undefined, now: Instant): void {
  if (at && at > now) {
    throw new ApiError('invalid_request', `at (${at}) is after the server's time (${now})`);
  }
}

export function assertNotBefore(
  at: Instant | undefined,
  earliestAt: Instant | undefined,
  stepName: string,
): void {
  if (at && earliestAt && at < earliestAt) {
    throw new ApiError('invalid_request', `at (${at}) is before the ${stepName} (${earliestAt})`);
  }
}

/** An assignment ends no earlier than it started, and no earlier than its order's last step. */
export async function assertAssignmentCanEndAt(
  { db, clock }: Context,
  { orderId, vehicleId, startedAt }: AssignmentRow,
  at: Instant | undefined,
): Promise<void> {
  const lastEvent = await db
    .selectFrom('handlingEvents')
    .select(['kind', 'occurredAt'])
    .where('orderId', '=', orderId)
    .orderBy('id', 'desc')
    .executeTakeFirst();

  assertNotInFuture(at, clock.now());
  if (lastEvent) assertNotBefore(at, lastEvent.occurredAt, lastEvent.kind);
  assertNotBefore(at, startedAt, `assignment to vehicle ${vehicleId}`);
}
