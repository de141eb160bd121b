import type { Order } from '@coldchain/contract';
import {
  formatCelsius,
  isOnBoard,
  type Instant,
  type Reading,
  type TempBand,
} from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useLatestReadings } from '../orders/conditions';
import { useOrderText } from '../orders/order-text';
import { useTemperatureStatus } from '../orders/temperature-status';
import { useOrderDetailStrings } from './strings';

interface MonitoredTrip {
  id: string;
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

function CurrentTemperature({ trip }: { trip: MonitoredTrip }): ReactNode {
  const t = useOrderDetailStrings();
  const { formatDateTime } = useFormat();
  const readings = useLatestReadings(trip.id);
  const { reading, ...badge } = useTemperatureStatus(readings ?? [], trip);
  if (!readings) return null;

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
      {readings.length > 1 &&
        readings.map((sensorReading) => (
          <SensorRow key={sensorReading.sensorId} reading={sensorReading} trip={trip} />
        ))}
    </Column>
  );
}

export function TemperatureCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const { formatBand } = useOrderText();
  const { id, tempBand, pickedUpAt } = order;

  return (
    <Card title={t('temperature')}>
      {isOnBoard(order.status) && pickedUpAt !== null && (
        <CurrentTemperature trip={{ id, tempBand, pickedUpAt }} />
      )}
      <Text color="neutral">{t('target', { band: formatBand(tempBand) })}</Text>
      {order.hasException && <Banner tone="danger" title={t('exception')} />}
    </Card>
  );
}
