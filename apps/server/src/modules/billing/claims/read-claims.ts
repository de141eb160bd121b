import {
  ApiError,
  claimSummaryFields,
  type Claim,
  type ClaimListQuery,
  type ClaimSummary,
  type Page,
} from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import type { Row } from '../../../platform/database/tables';
import { getChargedFen } from '../charges/sum-charges';

export type ClaimRow = Row<'claims'>;

export function getClaimRow({ db }: Context, claimId: string): Promise<ClaimRow> {
  return db
    .selectFrom('claims')
    .selectAll()
    .where('id', '=', claimId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Claim ${claimId} not found`));
}

/** Newest first. */
export function listOrderClaims({ db }: Context, orderId: string): Promise<ClaimRow[]> {
  return db
    .selectFrom('claims')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('seq', 'desc')
    .execute();
}

export async function getClaim(context: Context, claimId: string): Promise<Claim> {
  const { db } = context;
  const claim = await getClaimRow(context, claimId);
  const events = await db
    .selectFrom('claimEvents')
    .select(['seq', 'type', 'text', 'photoIds', 'at'])
    .where('claimId', '=', claimId)
    .orderBy('seq')
    .execute();
  const { summary: evidence } = await db
    .selectFrom('claimEvidence')
    .select('summary')
    .where('claimId', '=', claimId)
    .executeTakeFirstOrThrow();
  const chargedFen = await getChargedFen(context, claim.orderId);

  return { ...pickFields(claim, claimSummaryFields), chargedFen, events, evidence };
}

/** Lists the claims of `accountId`, or else those of all accounts. */
export async function listClaims(
  { db }: Context,
  { accountId, orderId, state, ...pageQuery }: ClaimListQuery & { accountId?: string },
  direction: 'asc' | 'desc',
): Promise<Page<ClaimSummary>> {
  const query = db
    .selectFrom('claims')
    .selectAll()
    .where((eb) => eb.and({ accountId, orderId, state }));
  const page = await fetchPage(query, { table: 'claims', direction }, pageQuery);
  return mapPage(page, (claim) => pickFields(claim, claimSummaryFields));
}
