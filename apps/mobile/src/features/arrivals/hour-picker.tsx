import {
  addMs,
  DAY,
  forecastArrivals,
  getElapsedMs,
  HOUR,
  toInstant,
  type Instant,
  type TripPlan,
} from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import range from 'lodash/range';
import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ChipGrid } from '../../ui/chip-grid';
import { ChipGroup } from '../../ui/chip-group';
import { getDayStart, useDayLabel } from '../orders/window-text';
import { useArrivalStrings } from './strings';

const MAX_TIME_AFTER_FORECAST = 3 * DAY;
/** At a font scale of 1. Both three and four columns divide the 24 hours into full rows. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 250;

const listInstants = (from: Instant, until: Instant, stepMs: number): Instant[] =>
  range(Date.parse(from), Date.parse(until), stepMs).map(toInstant);

/** The days around the trip, and the first full hour by which `plan` reaches its last stop. */
export function getArrivalChoices(plan: TripPlan): { days: Instant[]; suggestedAt: Instant } {
  const forecastEnd = forecastArrivals(plan).at(-1)?.to ?? plan.windowEnd;

  return {
    days: listInstants(
      getDayStart(plan.windowStart),
      addMs(forecastEnd, MAX_TIME_AFTER_FORECAST),
      DAY,
    ),
    suggestedAt: toInstant(Math.ceil(Date.parse(forecastEnd) / HOUR) * HOUR),
  };
}

interface HourPickerProps {
  /** The start of each day to offer, besides that of `value`. */
  days: Instant[];
  value: Instant;
  onChange: (value: Instant) => void;
}

export function HourPicker({ days, value, onChange }: HourPickerProps): ReactNode {
  const t = useArrivalStrings();
  const formatDayLabel = useDayLabel();
  const { width, fontScale } = useWindowDimensions();
  const selectedDay = getDayStart(value);
  const hours = listInstants(selectedDay, addMs(selectedDay, DAY), HOUR);

  return (
    <>
      <ChipGroup
        scrollable
        label={t('arrivalDay')}
        options={union(days, [selectedDay])
          .sort()
          .map((day) => ({ value: day, label: formatDayLabel(day) }))}
        value={selectedDay}
        onChange={(day) => onChange(addMs(day, getElapsedMs(selectedDay, value)))}
      />
      <ChipGrid
        minChipWidth={width / fontScale < MIN_WIDTH_FOR_FOUR_COLUMNS ? '30%' : '22%'}
        label={t('arrivalHour')}
        options={hours.map((hour) => ({ value: hour, label: formatClockTime(hour) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
