import {
  omitReplacedSensors,
  type Instant,
  type SensorConditions,
  type TempTarget,
} from '@coldchain/domain';
import { formatCelsius } from '@coldchain/presentation';
import filter from 'lodash/filter';
import map from 'lodash/map';
import union from 'lodash/union';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTemperatureStatus } from '../orders/temperature-status';
import { useTemperatureStrings } from './strings';

export interface MonitoredTrip extends TempTarget {
  pickedUpAt: Instant;
}

interface CurrentTemperatureProps {
  conditions: SensorConditions;
  trip: MonitoredTrip;
}

function SensorRow({
  sensorId,
  conditions,
  trip,
}: CurrentTemperatureProps & { sensorId: string }): ReactNode {
  const t = useTemperatureStrings();
  const latestReadings = filter(conditions.latestReadings, { sensorId });
  const sensorProblems = filter(conditions.sensorProblems, { sensorId });
  const { reading, label, tone } = useTemperatureStatus({ latestReadings, sensorProblems }, trip);

  return (
    <Row spread>
      <Caption>{sensorId}</Caption>
      <Caption color={reading ? tone : 'warning'}>
        {reading ? `${formatCelsius(reading.celsius)} · ${label}` : t('noValidReading')}
      </Caption>
    </Row>
  );
}

/** Presentational: it fetches nothing and needs no session. */
export function CurrentTemperature({ conditions, trip }: CurrentTemperatureProps): ReactNode {
  const t = useTemperatureStrings();
  const { formatDateTime } = useFormat();
  const { reading, ...badge } = useTemperatureStatus(conditions, trip);
  const { latestReadings, sensorProblems } = omitReplacedSensors(conditions, useServerTime());
  const sensorIds = union(map(latestReadings, 'sensorId'), map(sensorProblems, 'sensorId'));

  return (
    <Column gap="xs">
      <Row spread wrap>
        {reading && (
          <Text size="display" color={badge.tone}>
            {formatCelsius(reading.celsius)}
          </Text>
        )}
        <Badge {...badge} />
      </Row>
      {reading && <Caption>{t('measuredAt', { time: formatDateTime(reading.at) })}</Caption>}
      {sensorIds.length > 1 &&
        sensorIds.map((sensorId) => (
          <SensorRow key={sensorId} sensorId={sensorId} conditions={conditions} trip={trip} />
        ))}
    </Column>
  );
}
