import { getElapsedMs, MINUTE, type Instant } from '../common/time';

export const HANDLING_KINDS = ['pickup', 'departure', 'arrival', 'unloading', 'transfer'] as const;
export type HandlingKind = (typeof HANDLING_KINDS)[number];

export interface HandlingStep {
  kind: HandlingKind;
  /** Null except for an arrival or an unloading. */
  stopSeq: number | null;
}

export interface HandlingEvent extends HandlingStep {
  /** According to the carrier. */
  occurredAt: Instant;
  /** When the server received the report. */
  recordedAt: Instant;
}

/** Covers network latency, and an `occurredAt` that is truncated to the minute. */
const MAX_REPORTING_DELAY = MINUTE;

export function isReportedLate({ occurredAt, recordedAt }: HandlingEvent): boolean {
  return getElapsedMs(occurredAt, recordedAt) > MAX_REPORTING_DELAY;
}
