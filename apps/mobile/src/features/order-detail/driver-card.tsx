import type { Order } from '@coldchain/contract';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { CallDriverButton } from '../orders/call-driver-button';
import { useOrderDetailStrings } from './strings';

export function DriverCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();

  return (
    <Card title={t('driver')}>
      <Row gap="md">
        <IconTile icon={Truck} />
        <Column fill>
          <Text bold>{order.plate}</Text>
          <Caption selectable>{`${order.driverName} · ${order.driverPhone}`}</Caption>
        </Column>
        <CallDriverButton isIconOnly order={order} />
      </Row>
    </Card>
  );
}
