import { randomUUID } from 'node:crypto';

import type { ApiClient, Claim, ClaimSummary } from '@coldchain/contract';
import { ACTIVE_CLAIM_STATES, formatYuan, isClaimOpen, multiplyToFen } from '@coldchain/domain';

import { buildClaimTransfer } from '../../scenarios';
import type { Panel, PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const QUESTION = '请补充进货单或发票的照片。Please add a photo of the purchase invoice.';
const REJECTION_REASON = '现有材料无法证明运输途中受损。Nothing shows damage in transit.';
const APPROVAL_REASON = '材料属实，予以赔付。The evidence confirms the loss.';
const FREIGHT_REDUCTION_SHARE = 0.5;

interface ClaimParams {
  claimId: string;
}

function buildClaimRow(claim: ClaimSummary): PanelRow {
  const { id: claimId, number, orderNumber, kind, amountFen, state, payee } = claim;
  const text = `${number} · ${orderNumber} · ${kind} · ${formatYuan(amountFen)} · ${state}`;
  const body = { claimId };

  if (isClaimOpen(claim)) {
    const buttons = [
      { label: 'Ask for more', action: 'request-claim-information', body },
      { label: 'Reject claim', action: 'reject-claim', body },
      { label: 'Approve claim', action: 'approve-claim', body },
    ];
    return { text, buttons };
  }
  if (!payee) return { text: `${text} · no bank account yet` };
  return { text, buttons: [{ label: 'Pay compensation', action: 'record-claim-transfer', body }] };
}

async function approveClaim(api: ApiClient, params: ClaimParams): Promise<Claim> {
  const { amountFen, chargedFen } = await api.getClaimForOperations({ params });
  const freightReductionFen = multiplyToFen(chargedFen, FREIGHT_REDUCTION_SHARE);

  return api.approveClaim({
    params,
    body: { freightReductionFen, compensationFen: amountFen, reason: APPROVAL_REASON },
  });
}

export function createClaimsPanel({ stack, operationsApi: api }: Simulation): Panel {
  return {
    title: 'Claims',
    hint: 'File one from an unloaded order. An approval halves the freight and grants the claimed amount.',
    async listRows() {
      const pages = await Promise.all(
        ACTIVE_CLAIM_STATES.map((state) => api.listClaimsForOperations({ query: { state } })),
      );
      return pages.flatMap(({ items }) => items.map(buildClaimRow));
    },
    actions: {
      'request-claim-information': (params: ClaimParams) =>
        api.requestClaimInformation({
          params,
          body: { requestId: randomUUID(), reason: QUESTION },
        }),
      'reject-claim': (params: ClaimParams) =>
        api.rejectClaim({ params, body: { reason: REJECTION_REASON } }),
      'approve-claim': (params: ClaimParams) => approveClaim(api, params),
      async 'record-claim-transfer'(params: ClaimParams) {
        const { payee } = await api.getClaimForOperations({ params });
        const body = buildClaimTransfer(stack.clock.now(), payee ?? undefined);
        return api.recordClaimTransfer({ params, body });
      },
    },
  };
}
