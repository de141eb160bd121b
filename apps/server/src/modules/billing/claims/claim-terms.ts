import type { ClaimPreview } from '@coldchain/contract';
import { computeRemainingLimitFen, findClaimProblem, getClaimDeadline } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';

import type { Context } from '../../../platform/context';
import { getConfig, getOrderRow, type OrderRow } from '../../booking';
import { collectEvidence } from './claim-evidence';
import { listOrderClaims } from './read-claims';

export type ClaimTerms = Omit<ClaimPreview, 'evidence'>;

/** The terms for a claim that is filed now. */
export async function getClaimTerms(context: Context, order: OrderRow): Promise<ClaimTerms> {
  const config = await getConfig(context);
  const claims = await listOrderClaims(context, order.id);

  return {
    problem: findClaimProblem(order, claims, config.claims, context.clock.now()),
    deadline: getClaimDeadline(order, config.claims),
    limitFen: computeRemainingLimitFen(order, claims),
    compensatedFen: sumBy(claims, 'compensationFen'),
    freightMultiple: order.declaredValueFen ? null : order.claimFreightMultiple,
  };
}

export async function getClaimPreview(context: Context, orderId: string): Promise<ClaimPreview> {
  const order = await getOrderRow(context, orderId);
  const terms = await getClaimTerms(context, order);
  return { ...terms, evidence: await collectEvidence(context, order) };
}
