import type { DraftValues } from '../draft-validation';

export interface StepProps {
  values: DraftValues;
  /** True once the user has tried to leave the step while it was incomplete. */
  showErrors: boolean;
  /** The number of those attempts. */
  failedAttemptCount: number;
}
