import { listPickupSlots, type Departure, type PickupWindow } from '@coldchain/domain';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { Fragment, type ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { ChipGrid } from '../../ui/chip-grid';
import { Caption } from '../../ui/text';
import { formatSlot, useDayLabel } from '../orders/window-text';
import { useTimetableStrings } from './strings';

interface PickupSlotsProps {
  departure: Departure;
  value: PickupWindow | null;
  onChange: (window: PickupWindow) => void;
}

export function PickupSlots({ departure, value, onChange }: PickupSlotsProps): ReactNode {
  const t = useTimetableStrings();
  const formatDayLabel = useDayLabel();
  const offeredSlots = listPickupSlots(departure, useServerTime());
  // `value` is none of `offeredSlots` if it was chosen a while ago, or for another service.
  const slots = sortBy(unionBy(value ? [value] : [], offeredSlots, 'windowEnd'), 'windowEnd');
  const slotsByDay = groupBy(slots, ({ windowStart }) => formatDayLabel(windowStart));

  return (
    <>
      <Caption bold>{t('slots')}</Caption>
      {Object.entries(slotsByDay).map(([day, daySlots]) => (
        <Fragment key={day}>
          <Caption color="text">{day}</Caption>
          <ChipGrid
            minChipWidth="40%"
            label={day}
            options={daySlots.map((slot) => ({ value: slot, label: formatSlot(slot) }))}
            value={value ?? undefined}
            onChange={onChange}
          />
        </Fragment>
      ))}
    </>
  );
}
