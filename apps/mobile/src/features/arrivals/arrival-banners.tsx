import type { ChangeQuote, Order } from '@coldchain/contract';
import { addMs, findStopForecast, SECOND, type Instant } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { useMessageStrings } from '../notifications/strings';
import { CallDriverButton } from '../orders/call-driver-button';
import { useArrivalEstimates } from './arrival-text';
import { useRiskText } from './risk-text';
import { useArrivalStrings } from './strings';

export function ArrivalRiskBanner({ order }: { order: Order }): ReactNode {
  const t = useMessageStrings();
  const describeRisk = useRiskText();
  const { arrivalRisk: risk, latestArrivalAt, matchNotice } = order;
  if (!risk || !latestArrivalAt) return null;

  return (
    <Banner
      tone="warning"
      title={t('arrival_at_risk')}
      detail={describeRisk({ risk, latestArrivalAt })}
    >
      {/* The banner of a `matchNotice` has the actions. */}
      {!matchNotice && <CallDriverButton variant="tinted" order={order} />}
    </Banner>
  );
}

function useLastStopArrival(order: Order): Instant | undefined {
  const estimate = useArrivalEstimates(order).at(-1);
  const now = useServerTime();
  const lastStop = order.stops.at(-1);
  return estimate?.arrivalAt ?? (lastStop && findStopForecast(order, lastStop, now)?.from);
}

/** Renders nothing unless the address of `quote` makes `order` miss its latest arrival. */
export function LateAddressBanner({
  order,
  quote,
}: {
  order: Order;
  quote: ChangeQuote;
}): ReactNode {
  const t = useArrivalStrings();
  const { formatDateTime } = useFormat();
  const currentArrivalAt = useLastStopArrival(order);
  const { previous, proposed } = quote;
  const addedMs = (proposed.durationSec - previous.durationSec) * SECOND;
  const arrivalAt =
    (proposed.departure ?? order.departure)?.arrivesAt ??
    (currentArrivalAt && addMs(currentArrivalAt, addedMs));
  if (!order.latestArrivalAt || !arrivalAt || arrivalAt <= order.latestArrivalAt) return null;

  const times = { time: formatDateTime(arrivalAt), latest: formatDateTime(order.latestArrivalAt) };
  return <Banner tone="warning" title={t('lateAddress', times)} />;
}
