import type { Order } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { usePosition } from '../orders/conditions';
import { RouteMap } from './route-map';

export function OrderMap({ order }: { order: Order }): ReactNode {
  const position = usePosition(order.id);
  const stops = order.stops.map(({ address }) => address);

  return <RouteMap pickup={order.pickup} stops={stops} vehicle={position} />;
}
