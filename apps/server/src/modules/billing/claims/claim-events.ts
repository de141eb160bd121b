import { ApiError, type Claim } from '@coldchain/contract';
import { canApplyClaimEvent, summarizeClaimStates, type ClaimEventType } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockOrder, updateOrder, type OrderRow } from '../../booking';
import { schedulePaymentReminder } from '../overdue/send-reminder';
import { attachPhotos } from './claim-photos';
import { getClaim, getClaimRow, listOrderClaims, type ClaimRow } from './read-claims';

interface NewClaimEvent {
  type: ClaimEventType;
  requestId?: string;
  text?: string;
  photoIds?: string[];
}

interface ClaimTransition {
  event: NewClaimEvent;
  state: ClaimRow['state'];
  changes?: Partial<ClaimRow>;
  /** Runs in the transaction, after the claim is saved. It does not run for a repeat. */
  applyEffects?: (transaction: Context, claim: ClaimRow, order: OrderRow) => Promise<void>;
}

/** An order's row lock guards its claims too. */
export async function lockClaim(
  transaction: Context,
  claimId: string,
): Promise<{ claim: ClaimRow; order: OrderRow }> {
  const { orderId } = await getClaimRow(transaction, claimId);
  const order = await lockOrder(transaction, orderId);
  return { order, claim: await getClaimRow(transaction, claimId) };
}

/** `order` must be locked in `transaction`. */
export async function recordClaimEvent(
  transaction: Context,
  order: OrderRow,
  { id: claimId, accountId, orderId }: ClaimRow,
  event: NewClaimEvent,
): Promise<void> {
  const at = transaction.clock.now();
  if (event.photoIds) await attachPhotos(transaction, orderId, event.photoIds);
  await transaction.db
    .insertInto('claimEvents')
    .values({ ...event, accountId, claimId, at })
    .execute();
  // An open claim suspends the order's reminders.
  await schedulePaymentReminder(transaction, accountId);

  const claimState = summarizeClaimStates(await listOrderClaims(transaction, orderId));
  const isDecision = event.type === 'approved' || event.type === 'rejected';
  await updateOrder(transaction, order, {
    claimState,
    claimDecidedAt: isDecision ? at : undefined,
  });
}

/** An event without a `requestId` occurs once per claim, so its values identify it. */
async function isRepeatedTransition(
  { db }: Context,
  claim: ClaimRow,
  { event: { type, requestId, text }, changes = {} }: ClaimTransition,
): Promise<boolean> {
  const earlierEvent = await db
    .selectFrom('claimEvents')
    .select('seq')
    .where('claimId', '=', claim.id)
    .where((eb) => eb.and(requestId ? { requestId } : { type, text }))
    .executeTakeFirst();
  return earlierEvent !== undefined && isMatch(claim, changes);
}

/** The only writer of a filed claim's state. A repeat of `transition` changes nothing. */
export function transitionClaim(
  context: Context,
  claimId: string,
  transition: ClaimTransition,
): Promise<Claim> {
  const { event, state, changes, applyEffects } = transition;

  return runInTransaction(context, async (transaction) => {
    const { claim, order } = await lockClaim(transaction, claimId);
    if (await isRepeatedTransition(transaction, claim, transition)) {
      return getClaim(transaction, claimId);
    }
    if (!canApplyClaimEvent(claim, event.type)) {
      throw new ApiError('conflict', `Event ${event.type} is not allowed in state ${claim.state}`);
    }

    const savedClaim = await transaction.db
      .updateTable('claims')
      .set({ ...changes, state })
      .where('id', '=', claimId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordClaimEvent(transaction, order, savedClaim, event);
    await applyEffects?.(transaction, savedClaim, order);
    return getClaim(transaction, claimId);
  });
}
