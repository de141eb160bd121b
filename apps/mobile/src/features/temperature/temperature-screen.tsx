import { listOrderActions } from '@coldchain/domain';
import { useLayoutEffect, type ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useOrder } from '../orders/queries';
import { useLiveTemperature } from './queries';
import { RecordView } from './record-view';
import { ShareActions } from './share-actions';
import { useTemperatureStrings } from './strings';

export function TemperatureScreen({ navigation, route }: ScreenProps<'Temperature'>): ReactNode {
  const { orderId } = route.params;
  const t = useTemperatureStrings();
  const query = useOrder(orderId);
  const order = query.data;
  useLiveTemperature(orderId);

  // From iOS 26 a swipe anywhere navigates back by default, which conflicts with dragging on the chart.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <Screen
      title={t('title')}
      scrollable={!order}
      footer={
        order &&
        listOrderActions(order).includes('viewTemperature') && <ShareActions order={order} />
      }
    >
      {order ? <RecordView key={order.id} order={order} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
