import { hasErrorCode, type ApiClient, type ReceiptDetails, type Trip } from '@coldchain/contract';
import type { DeliveryException } from '@coldchain/domain';

import { uploadReceipt } from '../scenarios';
import type { StateStore } from '../state-store';

export type NextReceipt = DeliveryException | 'intact';

const AFFECTED_SHARE = 0.2;

export function getNextReceipt(store: StateStore): NextReceipt {
  return store.get('nextReceipt') ?? 'intact';
}

export function setNextReceipt(store: StateStore, nextReceipt: NextReceipt): Promise<void> {
  return store.set('nextReceipt', nextReceipt);
}

function buildFindings(nextReceipt: NextReceipt, stopPieces: number): Partial<ReceiptDetails> {
  const pieces = Math.ceil(stopPieces * AFFECTED_SHARE);
  const findings: Record<NextReceipt, Partial<ReceiptDetails>> = {
    intact: { outcome: 'intact' },
    noted: { notes: '外箱受潮' },
    short: { outcome: 'short', pieces },
    damaged: { outcome: 'damaged', pieces, notes: '外箱破损，部分化冻' },
    refused: { outcome: 'refused', pieces: stopPieces, notes: '全部化冻，拒收' },
  };
  return findings[nextReceipt];
}

/** Uploads the receipt that the control page chose. The one after it is intact again. */
export async function signReceipt(
  api: ApiClient,
  store: StateStore,
  trip: Trip,
  seq: number,
): Promise<void> {
  const findings = buildFindings(getNextReceipt(store), trip.stops[seq - 1]?.pieces ?? trip.pieces);
  try {
    await uploadReceipt({ carrier: { api }, params: { orderId: trip.id } }, { seq, ...findings });
    await setNextReceipt(store, 'intact');
  } catch (error) {
    // An earlier attempt has signed for this stop.
    if (!hasErrorCode(error, 'conflict')) throw error;
  }
}
