import sumBy from 'lodash/sumBy';

import { isOnBoard, type OrderStatus } from '../booking/orders/order-status';
import type { Fen } from '../common/money';
import type { Instant } from '../common/time';
import {
  findDeliveryException,
  findWorstException,
  type ReceiptFindings,
} from '../dispatch/receipt-outcome';
import type { ClaimKind } from './claim-state';

interface TripOutcome {
  status: OrderStatus;
  stops: { unloadedAt: Instant | null }[];
  closeOutcome?: string | null;
}

/** Null if the evidence shows nothing wrong. */
export function suggestClaimKind(
  { status, stops, closeOutcome }: TripOutcome,
  { excursionCount, receipts }: { excursionCount: number; receipts: ReceiptFindings[] },
): ClaimKind | null {
  if (closeOutcome === 'lost') return 'loss';

  const exception = findWorstException(receipts.map(findDeliveryException));
  if (exception === 'short') return 'shortage';
  if (excursionCount > 0) return 'temperature';
  if (exception) return 'damage';

  const isUndelivered = receipts.length === 0 && stops.every(({ unloadedAt }) => !unloadedAt);
  return isOnBoard(status) && isUndelivered ? 'delay' : null;
}

/** The share of the declared value that the receipts' missing, damaged or refused pieces have. */
export function estimatePieceLoss(
  order: { declaredValueFen: Fen | null; pieces: number },
  receipts: ReceiptFindings[],
): { pieces: number; amountFen: Fen } | null {
  const lostPieces = sumBy(receipts, ({ outcome, pieces }) =>
    outcome === 'intact' ? 0 : (pieces ?? 0),
  );
  const pieces = Math.min(lostPieces, order.pieces);
  const amountFen = Math.round((order.declaredValueFen ?? 0) * (pieces / order.pieces));
  return amountFen > 0 ? { pieces, amountFen } : null;
}
