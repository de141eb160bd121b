import type { Order } from '@coldchain/contract';
import { isOnBoard } from '@coldchain/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useSensorConditions } from '../orders/conditions';
import { useOrderText } from '../orders/order-text';
import { CurrentTemperature, type MonitoredTrip } from '../temperature/current-temperature';
import { useOrderDetailStrings } from './strings';

/** A separate component, so that a new reading does not render the rest of the card. */
function LiveTemperature({ orderId, trip }: { orderId: string; trip: MonitoredTrip }): ReactNode {
  const conditions = useSensorConditions(orderId);
  return conditions && <CurrentTemperature conditions={conditions} trip={trip} />;
}

export function TemperatureCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const navigation = useAppNavigation();
  const { formatTarget } = useOrderText();
  const { id: orderId, pickedUpAt } = order;

  return (
    <Card title={t('temperature')}>
      {isOnBoard(order.status) && pickedUpAt !== null && (
        <LiveTemperature orderId={orderId} trip={{ ...order, pickedUpAt }} />
      )}
      <Text color="neutral">{t('target', { band: formatTarget(order) })}</Text>
      {order.hasException && <Banner tone="danger" title={t('exception')} />}
      <Button
        variant="tinted"
        icon={ChartLine}
        label={t('viewTemperature')}
        onPress={() => navigation.navigate('Temperature', { orderId })}
      />
    </Card>
  );
}
