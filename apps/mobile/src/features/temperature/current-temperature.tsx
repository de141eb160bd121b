import { formatCelsius, type Instant, type Reading, type TempBand } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTemperatureStatus } from '../orders/temperature-status';
import { useTemperatureStrings } from './strings';

export interface MonitoredTrip {
  tempBand: TempBand;
  pickedUpAt: Instant;
}

function SensorRow({ reading, trip }: { reading: Reading; trip: MonitoredTrip }): ReactNode {
  const { label, tone } = useTemperatureStatus([reading], trip);

  return (
    <Row spread>
      <Caption>{reading.sensorId}</Caption>
      <Caption color={tone}>{`${formatCelsius(reading.celsius)} · ${label}`}</Caption>
    </Row>
  );
}

interface CurrentTemperatureProps {
  latestReadings: readonly Reading[];
  trip: MonitoredTrip;
}

/** Presentational: it fetches nothing and needs no session. */
export function CurrentTemperature({ latestReadings, trip }: CurrentTemperatureProps): ReactNode {
  const t = useTemperatureStrings();
  const { formatDateTime } = useFormat();
  const { reading, ...badge } = useTemperatureStatus(latestReadings, trip);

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
      {latestReadings.length > 1 &&
        latestReadings.map((sensorReading) => (
          <SensorRow key={sensorReading.sensorId} reading={sensorReading} trip={trip} />
        ))}
    </Column>
  );
}
