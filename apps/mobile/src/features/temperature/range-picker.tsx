import type { ReactNode } from 'react';

import { ChipGroup } from '../../ui/chip-group';
import { WHOLE_TRIP, type RangeSelection } from './range-selection';
import { useTemperatureStrings } from './strings';

const RECENT_RANGES = [1, 6, 24].map((hours) => ({ kind: 'recent', hours }) as const);

interface RangePickerProps {
  selection: RangeSelection;
  onChange: (selection: RangeSelection) => void;
}

export function RangePicker({ selection, onChange }: RangePickerProps): ReactNode {
  const t = useTemperatureStrings();
  const options = [
    { value: WHOLE_TRIP, label: t('wholeTrip') },
    ...(selection.kind === 'excursion' ? [{ value: selection, label: t('excursion') }] : []),
    ...RECENT_RANGES.map((value) => ({ value, label: t('lastHours', { hours: value.hours }) })),
  ];

  return (
    <ChipGroup
      scrollable
      label={t('timeRange')}
      options={options}
      value={selection}
      onChange={onChange}
    />
  );
}
