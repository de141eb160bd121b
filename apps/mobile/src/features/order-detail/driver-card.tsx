import type { Order } from '@coldchain/contract';
import Phone from 'lucide-react-native/icons/phone';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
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
        <IconButton
          label={t('callDriver')}
          icon={Phone}
          color="primary"
          onPress={() => void Linking.openURL(`tel:${order.driverPhone}`)}
        />
      </Row>
    </Card>
  );
}
