import type { Trip } from '@coldchain/contract';
import { formatChinaTime, hasTripEnded } from '@coldchain/domain';

import type { Panel, PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const MINUTES_PER_SKIP = 60;

function canBecomeLate({ status, stops, latestArrivalAt, arrivalRisk }: Trip): boolean {
  return (
    Boolean(latestArrivalAt) && !arrivalRisk && !hasTripEnded(status) && !stops.at(-1)?.arrivedAt
  );
}

function buildTripRows(trip: Trip): PanelRow[] {
  const { id: orderId, number, latestArrivalAt, arrivalRisk } = trip;
  if (!latestArrivalAt) return [];

  const text = `${number} · by ${formatChinaTime(latestArrivalAt)} · ${arrivalRisk ?? 'on time'}`;
  const button = { label: 'Stand until late', action: 'delay-trip', body: { orderId } };
  return [{ text, buttons: canBecomeLate(trip) ? [button] : [] }];
}

export function createArrivalsPanel({ stack, fleet, carrierApi }: Simulation): Panel {
  async function delayTrip({ orderId }: { orderId: string }): Promise<void> {
    await fleet.updateControls(orderId, { isHeld: true });

    while (canBecomeLate(await carrierApi.getTrip({ params: { orderId } }))) {
      await fleet.skipTime(MINUTES_PER_SKIP);
      await stack.server.worker.drain();
    }
    stack.server.broadcastTime();
  }

  return {
    title: 'Latest arrivals',
    hint: 'Book with a latest arrival. Stand until late holds the truck and skips time until the warning.',
    listRows: () => fleet.getState().trips.flatMap(buildTripRows),
    actions: { 'delay-trip': delayTrip },
  };
}
