import type { ArrivalEstimate, Order, Stop } from '@coldchain/contract';
import type { Address } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { CallContactButton } from '../addresses/contact';
import { ArrivalText, useArrivalEstimates } from '../arrivals/arrival-text';
import { StopForecast } from '../arrivals/forecast-text';
import { IfPermitted } from '../colleagues/permission-guards';
import { AddressActions } from '../order-changes/address-actions';
import { AddressLines } from '../orders/address-lines';
import { useOrderText } from '../orders/order-text';
import { useOrderStrings } from '../orders/strings';
import { TrackingLinkButton } from '../tracking/tracking-link-button';
import { Milestone } from './milestone';
import { useOrderDetailStrings } from './strings';

interface StopProgressProps {
  order: Order;
  stop: Stop;
  estimate?: ArrivalEstimate;
}

function StopProgress({ order, stop, estimate }: StopProgressProps): ReactNode {
  const t = useOrderDetailStrings();
  const { formatDateTime } = useFormat();
  const field = stop.unloadedAt ? 'unloadedAt' : 'arrivedAt';
  const time = stop[field];
  if (estimate) return <ArrivalText estimate={estimate} />;
  if (!time) return <StopForecast order={order} stop={stop} />;

  return (
    <Caption bold color="success">
      {t(field, { time: formatDateTime(time) })}
    </Caption>
  );
}

function CallableAddress({ label, address }: { label: string; address: Address }): ReactNode {
  return (
    <Row>
      <Column fill>
        <AddressLines label={label} address={address} />
      </Column>
      <CallContactButton contact={address} />
    </Row>
  );
}

export function RouteCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const orderStrings = useOrderStrings();
  const { formatStop } = useFormat();
  const { formatDistance } = useOrderText();
  const estimates = useArrivalEstimates(order);

  return (
    <Card title={t('route')}>
      <Column role="list">
        <Milestone isReached={order.pickedUpAt !== null} isLast={false}>
          <CallableAddress label={orderStrings('pickup')} address={order.pickup} />
          <IfPermitted permission="dispatch">
            <Row wrap gap="xs">
              <AddressActions order={order} stopSeq={null} />
            </Row>
          </IfPermitted>
        </Milestone>
        {order.stops.map((stop) => (
          <Milestone
            key={stop.seq}
            isReached={stop.arrivedAt !== null}
            isLast={stop.seq === order.stops.length}
          >
            <CallableAddress
              label={formatStop(stop.seq, order.stops.length)}
              address={stop.address}
            />
            {stop.pieces !== undefined && (
              <Caption bold color="text">
                {orderStrings('pieces', { count: stop.pieces })}
              </Caption>
            )}
            <StopProgress
              order={order}
              stop={stop}
              estimate={estimates.find(({ stopSeq }) => stopSeq === stop.seq)}
            />
            <IfPermitted permission="dispatch">
              <Row wrap gap="xs">
                <AddressActions order={order} stopSeq={stop.seq} />
                {order.status !== 'cancelled' && (
                  <TrackingLinkButton orderId={order.id} seq={stop.seq} />
                )}
              </Row>
            </IfPermitted>
          </Milestone>
        ))}
      </Column>
      <Caption>{formatDistance(order)}</Caption>
    </Card>
  );
}
