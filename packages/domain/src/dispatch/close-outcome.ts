/** What became of the goods of a trip that operations closed. */
export const CLOSE_OUTCOMES = ['delivered', 'lost'] as const;
export type CloseOutcome = (typeof CLOSE_OUTCOMES)[number];
