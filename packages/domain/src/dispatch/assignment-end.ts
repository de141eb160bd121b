/** These return an order to matching before its pickup. */
export const UNASSIGNMENT_REASONS = ['released', 'no_show', 'rematched'] as const;
export type UnassignmentReason = (typeof UNASSIGNMENT_REASONS)[number];

export const ASSIGNMENT_END_REASONS = [
  'unloaded',
  'cancelled',
  ...UNASSIGNMENT_REASONS,
  'transferred',
  'closed',
] as const;
export type AssignmentEndReason = (typeof ASSIGNMENT_END_REASONS)[number];
