import {
  ApiError,
  DEFAULT_REPORT_LANGUAGE,
  type Claim,
  type ClaimRequest,
} from '@coldchain/contract';
import type { Fen, Language } from '@coldchain/domain';

import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import { getOrderRow, lockOrder, type OrderRow } from '../../booking';
import { lockActiveAccount } from '../../identity';
import { recordClaimEvent } from './claim-events';
import { collectEvidence } from './claim-evidence';
import { getClaimTerms, type ClaimTerms } from './claim-terms';
import { getClaim, listOrderClaims } from './read-claims';

/** The report is a view, which a module cannot import. */
export type ReportExporter = (
  context: Context,
  orderId: string,
  language: Language,
) => Promise<{ content: Buffer }>;

function assertClaimable({ problem, limitFen }: ClaimTerms, amountFen: Fen): void {
  if (problem) throw new ApiError('conflict', `The order cannot get a claim: ${problem}`);
  if (amountFen > limitFen) {
    throw new ApiError(
      'claim_too_large',
      `amountFen ${amountFen} exceeds the limit of ${limitFen}`,
    );
  }
}

/** Throws unless `request` is allowed, or repeats the claim `earlierClaimId`. */
async function validateClaimRequest(
  context: Context,
  order: OrderRow,
  { requestId, amountFen }: ClaimRequest,
): Promise<{ limitFen: Fen; earlierClaimId?: string }> {
  const terms = await getClaimTerms(context, order);
  // Read after `terms`, so that a concurrent repeat is not refused because of its own claim.
  const claims = await listOrderClaims(context, order.id);
  const earlierClaim = claims.find((claim) => claim.requestId === requestId);

  if (!earlierClaim) assertClaimable(terms, amountFen);
  return { limitFen: terms.limitFen, earlierClaimId: earlierClaim?.id };
}

/** Idempotent on `request.requestId`, even if the claim window has closed since. */
export async function fileClaim(
  context: ShipperContext,
  exportReport: ReportExporter,
  { orderId, ...request }: ClaimRequest & { orderId: string },
): Promise<Claim> {
  const { requestId, kind, amountFen, text, photoIds } = request;
  const order = await getOrderRow(context, orderId);
  const { earlierClaimId } = await validateClaimRequest(context, order, request);
  if (earlierClaimId) return getClaim(context, earlierClaimId);

  // Rendering is slow, so it runs before the lock.
  const summary = await collectEvidence(context, order);
  const report = await exportReport(context, orderId, request.language ?? DEFAULT_REPORT_LANGUAGE);

  return runInTransaction(context, async (transaction) => {
    const { db, clock, accountId } = transaction;
    await lockActiveAccount(transaction);
    const lockedOrder = await lockOrder(transaction, orderId);
    const validation = await validateClaimRequest(transaction, lockedOrder, request);
    if (validation.earlierClaimId) return getClaim(transaction, validation.earlierClaimId);

    const claim = await db
      .insertInto('claims')
      .values({
        accountId,
        orderId,
        orderNumber: order.number,
        requestId,
        state: 'submitted',
        kind,
        amountFen,
        limitFen: validation.limitFen,
        createdAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .insertInto('claimEvidence')
      .values({ accountId, claimId: claim.id, summary, report: report.content })
      .execute();
    await recordClaimEvent(transaction, lockedOrder, claim, {
      type: 'filed',
      requestId,
      text,
      photoIds,
    });
    return getClaim(transaction, claim.id);
  });
}
