import countBy from 'lodash/countBy';
import includes from 'lodash/includes';

export const CLAIM_KINDS = ['temperature', 'damage', 'shortage', 'delay', 'loss', 'other'] as const;
export type ClaimKind = (typeof CLAIM_KINDS)[number];

/** An open claim awaits a decision. An order has at most one. */
export const OPEN_CLAIM_STATES = ['submitted', 'information_requested'] as const;

/** An `approved` claim awaits the transfer of its compensation. Without any, it is `completed`. */
export const ACTIVE_CLAIM_STATES = [...OPEN_CLAIM_STATES, 'approved'] as const;

export const CLAIM_STATES = [...ACTIVE_CLAIM_STATES, 'completed', 'rejected', 'withdrawn'] as const;
export type ClaimState = (typeof CLAIM_STATES)[number];

/** The states in which each event can occur. */
const STATES_BY_EVENT = {
  filed: [],
  answered: OPEN_CLAIM_STATES,
  withdrawn: OPEN_CLAIM_STATES,
  information_requested: OPEN_CLAIM_STATES,
  rejected: OPEN_CLAIM_STATES,
  approved: OPEN_CLAIM_STATES,
  transferred: ['approved'],
} as const satisfies Record<string, readonly ClaimState[]>;

export type ClaimEventType = keyof typeof STATES_BY_EVENT;
export const CLAIM_EVENT_TYPES = Object.keys(STATES_BY_EVENT) as ClaimEventType[];

const MAX_UNREQUESTED_ANSWERS = 10;

export function isClaimOpen({ state }: { state?: ClaimState | null }): boolean {
  return includes(OPEN_CLAIM_STATES, state);
}

export function isClaimActive({ state }: { state?: ClaimState | null }): boolean {
  return includes(ACTIVE_CLAIM_STATES, state);
}

/** The state that stands for an order's `claims`, given newest first. */
export function summarizeClaimStates(claims: readonly { state: ClaimState }[]): ClaimState | null {
  const claim = claims.find(isClaimActive) ?? claims.find(({ state }) => state !== 'withdrawn');
  return claim?.state ?? null;
}

export function canApplyClaimEvent(
  { state }: { state: ClaimState },
  type: ClaimEventType,
): boolean {
  return includes(STATES_BY_EVENT[type], state);
}

/** Each question from operations allows one more answer. */
export function countRemainingAnswers(events: readonly { type: ClaimEventType }[]): number {
  const { information_requested: questionCount = 0, answered: answerCount = 0 } = countBy(
    events,
    'type',
  );
  return MAX_UNREQUESTED_ANSWERS + questionCount - answerCount;
}
