import {
  suggestEarliestWindow,
  type Instant,
  type Lane,
  type PickupWindow,
} from '@coldchain/domain';

/** `now` is kept in place of a window, which would pass while the user does other things. */
export type PickupChoice = PickupWindow | 'now' | null;

/** Only a dedicated vehicle, which has no `lane`, picks up now. */
export function resolvePickupChoice(
  choice: PickupChoice,
  lane: Lane | null,
  now: Instant,
): PickupWindow | null {
  if (choice !== 'now') return choice;
  return lane ? null : suggestEarliestWindow(now);
}
