import {
  getLane,
  LINE_SERVICE_TYPES,
  listBookableDepartures,
  type Departure,
  type ServiceType,
} from '@coldchain/domain';
import map from 'lodash/map';
import union from 'lodash/union';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { ClosedDates } from '../timetable/closed-dates';
import { DepartureLines } from '../timetable/departure-lines';
import { useCoverageStrings } from './strings';

const DEPARTURES_PER_LINE = 3;

interface CityChipsProps {
  label: string;
  cityCodes: string[];
  value: string;
  onChange: (cityCode: string) => void;
}

function CityChips({ cityCodes, ...props }: CityChipsProps): ReactNode {
  const { formatCity } = useFormat();
  const options = cityCodes.map((value) => ({ value, label: formatCity(value) }));

  return (
    <Column gap="sm">
      <Caption bold>{props.label}</Caption>
      <ChipGroup scrollable options={options} {...props} />
    </Column>
  );
}

interface LineDeparturesProps {
  serviceType: ServiceType;
  route: string;
  departures: Departure[];
}

function LineDepartures({ serviceType, route, departures }: LineDeparturesProps): ReactNode {
  const lineName = useTerms()(serviceType);

  return (
    <Column role="group" aria-label={lineName} gap="sm">
      <Divider />
      <Caption bold color="primary">{`${lineName} · ${route}`}</Caption>
      {departures.map((departure) => (
        <Row key={departure.departsAt}>
          <DepartureLines departure={departure} />
        </Row>
      ))}
    </Column>
  );
}

/** Without `destination`, the user chooses it. Renders nothing for one that no line serves. */
export function DeparturesCard({ destination }: { destination?: string }): ReactNode {
  const t = useCoverageStrings();
  const { formatRoute } = useFormat();
  const config = useConfig();
  const now = useServerTime();
  const [chosenFrom, setChosenFrom] = useState<string>();
  const [chosenTo, setChosenTo] = useState<string>();

  const { pickupCities, deliveryCities } = config.coverage;
  const marketCities = map(config.markets, 'cityCode');
  const origins = union(pickupCities, marketCities);
  const from = chosenFrom ?? origins.find((cityCode) => cityCode !== destination);
  const to = destination ?? chosenTo ?? origins.find((cityCode) => cityCode !== from);
  if (!from || !to) return null;
  if (destination && !union(deliveryCities, marketCities).includes(destination)) return null;

  const route = formatRoute([from, to]);
  const lines = LINE_SERVICE_TYPES.map((serviceType) => {
    const lane = getLane(serviceType, [from, to]);
    const departures = lane ? listBookableDepartures(config, lane, now) : [];
    return { serviceType, departures: departures.slice(0, DEPARTURES_PER_LINE) };
  }).filter(({ departures }) => departures.length > 0);

  return (
    <Card title={t('nextDepartures')}>
      <CityChips label={t('from')} cityCodes={origins} value={from} onChange={setChosenFrom} />
      {!destination && (
        <CityChips label={t('to')} cityCodes={origins} value={to} onChange={setChosenTo} />
      )}
      {lines.map((line) => (
        <LineDepartures key={line.serviceType} route={route} {...line} />
      ))}
      {lines.length === 0 && <Text color="neutral">{t('noDepartures', { route })}</Text>}
      <ClosedDates departures={lines.flatMap(({ departures }) => departures)} />
    </Card>
  );
}
