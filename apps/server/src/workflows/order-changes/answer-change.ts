import { ApiError, type ChangeParams } from '@coldchain/contract';

import {
  canApplyChange,
  closeChange,
  getChangedFields,
  lockOrder,
  type ChangeRow,
  type OrderRow,
} from '../../modules/booking';
import { lockVehicleForChange } from '../../modules/dispatch';
import { runInTransaction } from '../../platform/context';
import { getOwnChangeKind, listVisibleChanges, type PartyContext } from './parties';
import { propagateChange } from './propagate-change';

type Answer = 'accepted' | 'declined' | 'withdrawn';

function assertPartyCanAnswer(party: PartyContext, change: ChangeRow, answer: Answer): void {
  const isOwnChange = change.kind === getOwnChangeKind(party);
  if (isOwnChange !== (answer === 'withdrawn')) {
    throw new ApiError('conflict', `Change ${change.id} can be ${answer} only by the other party`);
  }
}

async function assertAcceptable(
  transaction: PartyContext,
  order: OrderRow,
  change: ChangeRow,
): Promise<void> {
  // `REVIEW_CHANGE_JOB` may not have run yet.
  if (!canApplyChange(order, change))
    throw new ApiError('conflict', `Change ${change.id} has lapsed`);
  // A weight was checked against the vehicle when it was proposed.
  if (change.kind === 'address') {
    await lockVehicleForChange(transaction, order, getChangedFields(order, change));
  }
}

/** Idempotent: repeating an answer returns the change. */
export function answerChange(
  party: PartyContext,
  { orderId, changeId }: ChangeParams,
  answer: Answer,
  declineReason?: string,
): Promise<ChangeRow> {
  return runInTransaction(party, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const change = (await listVisibleChanges(transaction, order)).find(({ id }) => id === changeId);
    if (!change) throw new ApiError('not_found', `Change ${changeId} not found`);

    assertPartyCanAnswer(transaction, change, answer);
    if (change.state === answer) return change;
    if (change.state !== 'proposed') {
      throw new ApiError('conflict', `Change ${changeId} is already ${change.state}`);
    }
    if (answer === 'accepted') await assertAcceptable(transaction, order, change);

    const closedChange = await closeChange(transaction, order, change, answer, declineReason);
    await propagateChange(transaction, order, closedChange);
    return closedChange;
  });
}
