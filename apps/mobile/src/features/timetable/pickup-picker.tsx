import type { Lane } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import type { PickupChoice } from '../orders/pickup-choice';
import { PickupNowChoice } from '../orders/pickup-now-choice';
import { WindowPicker } from '../orders/window-picker';
import { DeparturePicker } from './departure-picker';
import type { RouteDuration } from './departure-text';

interface PickupPickerProps extends RouteDuration {
  lane: Lane | null;
  value: PickupChoice;
  onChange: (choice: PickupChoice) => void;
}

/** A departure and its slots for a line, and now or any slot for a dedicated vehicle. */
export function PickupPicker({
  lane,
  legDurationsSec,
  value,
  onChange,
}: PickupPickerProps): ReactNode {
  const window = value === 'now' ? null : value;
  if (lane) {
    return (
      <DeparturePicker
        lane={lane}
        legDurationsSec={legDurationsSec}
        value={window}
        onChange={onChange}
      />
    );
  }

  return (
    <Column gap="md">
      <PickupNowChoice isSelected={value === 'now'} onPress={() => onChange('now')} />
      <WindowPicker value={window} onChange={onChange} />
    </Column>
  );
}
