/** What operations can do with a claim. Each step notifies the shipper. */
import {
  ApiError,
  type Claim,
  type ClaimApproval,
  type ClaimQuestion,
  type ClaimTransfer,
} from '@coldchain/contract';
import pick from 'lodash/pick';

import type { Context } from '../../../platform/context';
import { assertReportedTime } from '../../../platform/reported-time';
import type { OrderRow } from '../../booking';
import { sendMessage } from '../../notifications';
import { adjustCharge } from '../charges/adjust-charge';
import { transitionClaim } from './claim-events';
import { getClaimRow, type ClaimRow } from './read-claims';

function notifyShipper(transaction: Context, claim: ClaimRow, order: OrderRow): Promise<void> {
  return sendMessage(transaction, order, 'claim_updated', {
    claim: pick(claim, 'id', 'state', 'freightReductionFen', 'compensationFen'),
  });
}

export function requestClaimInformation(
  context: Context,
  claimId: string,
  { requestId, reason }: ClaimQuestion,
): Promise<Claim> {
  return transitionClaim(context, claimId, {
    event: { type: 'information_requested', requestId, text: reason },
    state: 'information_requested',
    applyEffects: notifyShipper,
  });
}

export function rejectClaim(context: Context, claimId: string, reason: string): Promise<Claim> {
  return transitionClaim(context, claimId, {
    event: { type: 'rejected', text: reason },
    state: 'rejected',
    applyEffects: notifyShipper,
  });
}

export async function approveClaim(
  context: Context,
  claimId: string,
  { freightReductionFen, compensationFen, reason }: ClaimApproval,
): Promise<Claim> {
  const { orderId, amountFen } = await getClaimRow(context, claimId);
  if (freightReductionFen + compensationFen === 0) {
    throw new ApiError('invalid_request', 'freightReductionFen or compensationFen must be above 0');
  }
  if (compensationFen > amountFen) {
    const message = `compensationFen ${compensationFen} exceeds the claimed ${amountFen}`;
    throw new ApiError('claim_too_large', message);
  }

  return transitionClaim(context, claimId, {
    event: { type: 'approved', text: reason },
    state: compensationFen > 0 ? 'approved' : 'completed',
    changes: { freightReductionFen, compensationFen },
    async applyEffects(transaction, claim, order) {
      if (freightReductionFen > 0) {
        const adjustment = { id: claimId, orderId, amountFen: -freightReductionFen, reason };
        await adjustCharge(transaction, adjustment);
      }
      await notifyShipper(transaction, claim, order);
    },
  });
}

export async function recordClaimTransfer(
  context: Context,
  claimId: string,
  { reason, ...transfer }: ClaimTransfer,
): Promise<Claim> {
  const { createdAt } = await getClaimRow(context, claimId);
  assertReportedTime(context, 'transferredAt', transfer.transferredAt, createdAt);

  return transitionClaim(context, claimId, {
    event: { type: 'transferred', text: reason },
    state: 'completed',
    changes: transfer,
    applyEffects: notifyShipper,
  });
}
