import type { TempBand } from '../../common/bands';
import { addMs, DAY, getElapsedMs, HOUR, MINUTE, toInstant, type Instant } from '../../common/time';

export const SERVICE_TYPES = ['dedicated', 'consolidated', 'market'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const GOODS_CATEGORIES = [
  'produce',
  'frozen_food',
  'aquatic',
  'meat_poultry',
  'dairy',
  'other',
] as const;
export type GoodsCategory = (typeof GOODS_CATEGORIES)[number];

export const MAX_WEIGHT_KG = 49_000;
export const MAX_STOPS: Record<ServiceType, number> = { dedicated: 5, consolidated: 1, market: 1 };

/** The time assumed for loading at the pickup and for unloading at each stop. */
export const HANDLING_DURATION = 30 * MINUTE;

export interface Load {
  tempBand: TempBand;
  weightKg: number;
  volumeM3: number;
}

export interface PickupWindow {
  windowStart: Instant;
  windowEnd: Instant;
}

export type WindowProblem = 'window_in_past' | 'window_reversed' | 'window_too_far';

const BOOKING_HORIZON = 90 * DAY;
const EARLIEST_WINDOW_STEP = 15 * MINUTE;
const EARLIEST_WINDOW_DURATION = 3 * HOUR;

export function findWindowProblem(window: PickupWindow, now: Instant): WindowProblem | null {
  if (window.windowStart <= now) return 'window_in_past';
  if (window.windowEnd <= window.windowStart) return 'window_reversed';
  if (getElapsedMs(now, window.windowEnd) > BOOKING_HORIZON) return 'window_too_far';
  return null;
}

export function areWindowsOverlapping(first: PickupWindow, second: PickupWindow): boolean {
  return first.windowStart < second.windowEnd && second.windowStart < first.windowEnd;
}

/** For goods that are already waiting. Starts on a quarter hour, 15 to 30 minutes after `now`. */
export function suggestEarliestWindow(now: Instant): PickupWindow {
  const stepCount = Math.ceil(Date.parse(now) / EARLIEST_WINDOW_STEP) + 1;
  const windowStart = toInstant(stepCount * EARLIEST_WINDOW_STEP);
  return { windowStart, windowEnd: addMs(windowStart, EARLIEST_WINDOW_DURATION) };
}
