import findLast from 'lodash/findLast';

export const RECEIPT_OUTCOMES = ['intact', 'short', 'damaged', 'refused'] as const;
export type ReceiptOutcome = (typeof RECEIPT_OUTCOMES)[number];

/** In ascending severity. `noted` is a receipt with exception notes but none of the other outcomes. */
export const DELIVERY_EXCEPTIONS = ['noted', 'short', 'damaged', 'refused'] as const;
export type DeliveryException = (typeof DELIVERY_EXCEPTIONS)[number];

/** What a receipt says of the goods. A carrier can leave out any of these fields. */
export interface ReceiptFindings {
  outcome?: ReceiptOutcome | null;
  pieces?: number | null;
  notes: string | null;
}

export function findDeliveryException({
  outcome,
  notes,
}: ReceiptFindings): DeliveryException | null {
  if (outcome && outcome !== 'intact') return outcome;
  return notes === null ? null : 'noted';
}

export function findWorstException(
  exceptions: (DeliveryException | null)[],
): DeliveryException | null {
  return findLast(DELIVERY_EXCEPTIONS, (exception) => exceptions.includes(exception)) ?? null;
}
