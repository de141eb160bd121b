import { ApiError } from '@coldchain/contract';
import { findWindowProblem, type PickupWindow, type WindowProblem } from '@coldchain/domain';

import type { Context } from '../../../platform/context';

const MESSAGES: Record<WindowProblem, string> = {
  window_in_past: 'windowStart must be in the future',
  window_reversed: 'windowEnd must be after windowStart',
  window_too_far: 'windowEnd must be within 90 days',
};

export function assertValidWindow({ clock }: Context, window: PickupWindow): void {
  const problem = findWindowProblem(window, clock.now());
  if (problem) throw new ApiError(problem, MESSAGES[problem]);
}
