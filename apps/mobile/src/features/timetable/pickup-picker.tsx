import type { Lane } from '@coldchain/domain';
import type { ComponentProps, ReactNode } from 'react';

import { WindowPicker } from '../orders/window-picker';
import { DeparturePicker } from './departure-picker';

/** A departure and its slots for a line, and any slot for a dedicated vehicle. */
export function PickupPicker({
  lane,
  ...props
}: ComponentProps<typeof WindowPicker> & { lane: Lane | null }): ReactNode {
  return lane ? <DeparturePicker lane={lane} {...props} /> : <WindowPicker {...props} />;
}
