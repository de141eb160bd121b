import { randomUUID } from 'node:crypto';

import type { Claim, ClaimRequest, ClaimTransfer, Payee } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import sharp from 'sharp';

import type { Shipment } from './shipments';

export const DEFAULT_PAYEE: Payee = {
  accountName: '示例冷链食品有限公司',
  bankName: '示例银行上海分行',
  accountNumber: '1000000000001234',
};

function buildClaimRequest(overrides: Partial<ClaimRequest> = {}): ClaimRequest {
  return {
    requestId: randomUUID(),
    kind: 'temperature',
    amountFen: 100_000,
    text: '到货时已化冻',
    photoIds: [],
    ...overrides,
  };
}

export function fileClaim(
  { shipper, params }: Shipment,
  overrides?: Partial<ClaimRequest>,
): Promise<Claim> {
  return shipper.api.fileClaim({ params, body: buildClaimRequest(overrides) });
}

export function drawBlankPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

/** Returns the photo's id. */
export async function uploadClaimPhoto({ shipper, params }: Shipment): Promise<string> {
  const body = new Uint8Array(await drawBlankPhoto());
  return (await shipper.api.uploadClaimPhoto({ params, body, contentType: 'image/jpeg' })).id;
}

export function buildClaimTransfer(transferredAt: Instant, payee = DEFAULT_PAYEE): ClaimTransfer {
  return {
    payee,
    transferReference: `ZZ${Date.parse(transferredAt)}`,
    transferredAt,
    reason: '赔款已汇出。Compensation sent.',
  };
}
