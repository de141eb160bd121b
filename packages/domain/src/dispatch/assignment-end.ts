export const ASSIGNMENT_END_REASONS = [
  'unloaded',
  'cancelled',
  'released',
  'no_show',
  'rematched',
  'transferred',
  'closed',
] as const;
export type AssignmentEndReason = (typeof ASSIGNMENT_END_REASONS)[number];
