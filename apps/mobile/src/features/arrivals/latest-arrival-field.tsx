import {
  addMs,
  DAY,
  forecastArrivals,
  getElapsedMs,
  HOUR,
  suggestEarliestWindow,
  toInstant,
  type Instant,
  type PickupPlan,
  type TripPlan,
} from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import range from 'lodash/range';
import union from 'lodash/union';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/button';
import { ChipGrid } from '../../ui/chip-grid';
import { ChipGroup } from '../../ui/chip-group';
import { SwitchRow } from '../../ui/rows';
import { Caption } from '../../ui/text';
import { getDayStart, useDayLabel } from '../orders/window-text';
import { FeasibilityBanner } from './feasibility-banner';
import { useArrivalStrings } from './strings';

const MAX_TIME_AFTER_FORECAST = 3 * DAY;

const listInstants = (from: Instant, until: Instant, stepMs: number): Instant[] =>
  range(Date.parse(from), Date.parse(until), stepMs).map(toInstant);

interface HourPickerProps {
  /** The start of each day to offer, besides that of `value`. */
  days: Instant[];
  value: Instant;
  onChange: (value: Instant) => void;
}

function HourPicker({ days, value, onChange }: HourPickerProps): ReactNode {
  const t = useArrivalStrings();
  const formatDayLabel = useDayLabel();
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
        minChipWidth={48}
        label={t('arrivalHour')}
        options={hours.map((hour) => ({ value: hour, label: formatClockTime(hour) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

interface LatestArrivalFieldProps extends Pick<TripPlan, 'legDurationsSec'> {
  /** Undefined until a pickup time is chosen. */
  pickup: PickupPlan | undefined;
  value: Instant | null;
  onChange: (value: Instant | null) => void;
}

export function LatestArrivalField({
  pickup,
  legDurationsSec = [],
  value,
  onChange,
}: LatestArrivalFieldProps): ReactNode {
  const t = useArrivalStrings();
  const { formatDateTime } = useFormat();
  const now = useServerTime();
  const plan = { ...(pickup ?? suggestEarliestWindow(now)), legDurationsSec };
  const forecastEnd = forecastArrivals(plan).at(-1)?.to ?? plan.windowEnd;
  const suggestedAt = toInstant(Math.ceil(Date.parse(forecastEnd) / HOUR) * HOUR);
  const days = listInstants(
    getDayStart(plan.windowStart),
    addMs(forecastEnd, MAX_TIME_AFTER_FORECAST),
    DAY,
  );
  const valueKey = legDurationsSec.length > 1 ? 'latestArrivalAtLastStop' : 'latestArrivalValue';

  return (
    <>
      <SwitchRow
        label={t('latestArrival')}
        detail={value ? t(valueKey, { time: formatDateTime(value) }) : t('latestArrivalHint')}
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? suggestedAt : null)}
      />
      {value !== null && (
        <>
          <HourPicker days={days} value={value} onChange={onChange} />
          {pickup && (
            <FeasibilityBanner plan={plan} latestArrivalAt={value}>
              <Button
                variant="tinted"
                label={t('acceptLater', { time: formatDateTime(suggestedAt) })}
                onPress={() => onChange(suggestedAt)}
              />
            </FeasibilityBanner>
          )}
          <Caption>{t('latestArrivalUse')}</Caption>
        </>
      )}
    </>
  );
}
