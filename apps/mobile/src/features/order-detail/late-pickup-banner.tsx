import type { Order } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { CallDriverButton } from '../orders/call-driver-button';
import { useOrderDetailStrings } from './strings';

/** Renders nothing unless the pickup window of a matched order has ended. */
export function LatePickupBanner({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const { formatDateTime } = useFormat();
  const now = useServerTime();
  if (order.status !== 'matched' || now < order.windowEnd) return null;

  return (
    <Banner
      tone="warning"
      title={t('latePickup')}
      detail={t('latePickupDetail', { time: formatDateTime(order.windowEnd) })}
    >
      <CallDriverButton order={order} />
    </Banner>
  );
}
