export const CLAIM_KINDS = ['temperature', 'damage', 'shortage', 'delay', 'loss', 'other'] as const;
export type ClaimKind = (typeof CLAIM_KINDS)[number];

/** An open claim awaits a decision. An order has at most one. */
export const OPEN_CLAIM_STATES = ['submitted', 'information_requested'] as const;

/** An `approved` claim awaits the transfer of its compensation. Without any, it is `completed`. */
export const CLAIM_STATES = [
  ...OPEN_CLAIM_STATES,
  'approved',
  'completed',
  'rejected',
  'withdrawn',
] as const;
export type ClaimState = (typeof CLAIM_STATES)[number];

export const SHIPPER_CLAIM_EVENTS = ['filed', 'answered', 'withdrawn'] as const;
export const OPERATIONS_CLAIM_EVENTS = [
  'information_requested',
  'rejected',
  'approved',
  'transferred',
] as const;
export const CLAIM_EVENT_TYPES = [...SHIPPER_CLAIM_EVENTS, ...OPERATIONS_CLAIM_EVENTS] as const;
export type ClaimEventType = (typeof CLAIM_EVENT_TYPES)[number];

export function isClaimOpen({ state }: { state: ClaimState }): boolean {
  return OPEN_CLAIM_STATES.some((openState) => openState === state);
}
