import {
  findFirstDeparture,
  getEarliestBookableCutoff,
  listScheduledDepartures,
  type Departure,
  type Instant,
  type Lane,
  type PickupWindow,
} from '@coldchain/domain';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useErrorStrings } from '../../i18n/error-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceCard } from '../../ui/choice-card';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { ClosedDates } from './closed-dates';
import { DepartureLines } from './departure-lines';
import type { RouteDuration } from './departure-text';
import { PickupSlots } from './pickup-slots';
import { useTimetableStrings } from './strings';

const COLLAPSED_COUNT = 3;
const EXPANDED_COUNT = 30;

interface DeparturePickerProps extends RouteDuration {
  lane: Lane;
  /** The window decides the departure: the first that it fits. */
  value: PickupWindow | null;
  /** Called with null when the departure changes, until a slot is chosen. */
  onChange: (window: PickupWindow | null) => void;
}

export function DeparturePicker({
  lane,
  legDurationsSec,
  value,
  onChange,
}: DeparturePickerProps): ReactNode {
  const t = useTimetableStrings();
  const errorStrings = useErrorStrings();
  const { timetable } = useConfig();
  const earliestCutoffAt = getEarliestBookableCutoff(useServerTime());
  const [chosenDepartsAt, setChosenDepartsAt] = useState<Instant>();
  const [isExpanded, setIsExpanded] = useState(false);

  const departures = listScheduledDepartures(timetable, lane, earliestCutoffAt, EXPANDED_COUNT);
  const preferred = value
    ? findFirstDeparture(timetable, lane, value)
    : departures.find(({ departsAt }) => departsAt === chosenDepartsAt);
  const selected = preferred ?? departures[0];
  if (!selected) return <Banner tone="warning" title={errorStrings('no_departure')} />;

  const listed = isExpanded ? departures : departures.slice(0, COLLAPSED_COUNT);
  const options = sortBy(unionBy([selected], listed, 'departsAt'), 'departsAt');

  function selectDeparture(departure: Departure): void {
    setChosenDepartsAt(departure.departsAt);
    setIsExpanded(false);
    if (departure !== selected) onChange(null);
  }

  return (
    <Column gap="sm">
      <Caption bold>{t('departure')}</Caption>
      <Column role="radiogroup" aria-label={t('departure')} gap="sm">
        {options.map((departure) => (
          <ChoiceCard
            key={departure.departsAt}
            isNested
            isSelected={departure === selected}
            onPress={() => selectDeparture(departure)}
          >
            <DepartureLines departure={departure} legDurationsSec={legDurationsSec} />
          </ChoiceCard>
        ))}
      </Column>
      <ClosedDates departures={options} />
      {listed.length < departures.length && (
        <Button variant="plain" label={t('later')} onPress={() => setIsExpanded(true)} />
      )}
      <PickupSlots departure={selected} value={value} onChange={onChange} />
    </Column>
  );
}
