import { addMs, DAY, SLOT_DURATION, type Instant, type PickupWindow } from '@coldchain/domain';
import times from 'lodash/times';
import { useState, type ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { ChipGrid } from '../../ui/chip-grid';
import { ChipGroup } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { formatSlot, getDayStart, useDayLabel } from './window-text';

const DAY_COUNT = 30;

const useStrings = defineStrings({
  day: { en: 'Day', zh: '日期' },
  slot: { en: 'Time (China Standard Time)', zh: '时段（北京时间）' },
});

function listFutureSlotStarts(dayStart: Instant, now: Instant): Instant[] {
  const slotStarts = times(DAY / SLOT_DURATION, (index) => addMs(dayStart, index * SLOT_DURATION));
  return slotStarts.filter((start) => start > now);
}

const toWindow = (windowStart: Instant): PickupWindow => ({
  windowStart,
  windowEnd: addMs(windowStart, SLOT_DURATION),
});

interface WindowPickerProps {
  value: PickupWindow | null;
  /** Called with null when the day changes, until a slot is chosen. */
  onChange: (window: PickupWindow | null) => void;
}

export function WindowPicker({ value, onChange }: WindowPickerProps): ReactNode {
  const t = useStrings();
  const formatDayLabel = useDayLabel();
  const now = useServerTime();
  const [chosenDay, setChosenDay] = useState<Instant>();

  const days = times(DAY_COUNT, (index) => {
    const dayStart = addMs(getDayStart(now), index * DAY);
    return { value: dayStart, label: formatDayLabel(dayStart) };
  }).filter((day) => listFutureSlotStarts(day.value, now).length > 0);
  const preferredDay = value ? getDayStart(value.windowStart) : chosenDay;
  const selectedDay = (days.find((day) => day.value === preferredDay) ?? days[0])?.value ?? now;

  function selectDay(dayStart: Instant): void {
    setChosenDay(dayStart);
    if (dayStart !== selectedDay) onChange(null);
  }

  return (
    <Column gap="sm">
      <Caption bold>{t('day')}</Caption>
      <ChipGroup
        scrollable
        label={t('day')}
        options={days}
        value={selectedDay}
        onChange={selectDay}
      />
      <Caption bold>{t('slot')}</Caption>
      <ChipGrid
        minChipWidth="40%"
        label={t('slot')}
        options={listFutureSlotStarts(selectedDay, now).map((start) => ({
          value: start,
          label: formatSlot(toWindow(start)),
        }))}
        value={value?.windowStart}
        onChange={(start) => onChange(toWindow(start))}
      />
    </Column>
  );
}
