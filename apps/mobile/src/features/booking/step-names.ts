/** In the stepper's order. */
export const STEP_NAMES = [
  'service',
  'route',
  'goods',
  'vehicle',
  'window',
  'extras',
  'coupon',
  'summary',
] as const;

export type StepName = (typeof STEP_NAMES)[number];

export function isStepBefore(step: StepName, otherStep: StepName): boolean {
  return STEP_NAMES.indexOf(step) < STEP_NAMES.indexOf(otherStep);
}
