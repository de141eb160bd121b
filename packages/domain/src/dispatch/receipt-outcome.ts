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

/** What people write in a form's notes box when nothing is wrong. */
const NO_EXCEPTION_PATTERN = /^(无|无异常|正常|正常签收|完好|货物完好|none|n\/a|ok|-|\/)[。.]?$/i;

export function hasExceptionNotes({ notes }: ReceiptFindings): boolean {
  return notes !== null && !NO_EXCEPTION_PATTERN.test(notes);
}

export function findDeliveryException(findings: ReceiptFindings): DeliveryException | null {
  const { outcome } = findings;
  if (outcome && outcome !== 'intact') return outcome;
  return hasExceptionNotes(findings) ? 'noted' : null;
}

export function findWorstException(
  exceptions: (DeliveryException | null)[],
): DeliveryException | null {
  return findLast(DELIVERY_EXCEPTIONS, (exception) => exceptions.includes(exception)) ?? null;
}
