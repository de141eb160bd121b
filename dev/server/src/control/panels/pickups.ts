import type { Trip } from '@coldchain/contract';
import { computeNoShowDeadline, getElapsedMs, MINUTE } from '@coldchain/domain';

import type { TripControls } from '../../fleet/measurements';
import { buildToggle, type Panel, type PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const RELEASE_REASON = '制冷机故障，无法按时提货。The refrigeration unit failed.';
const REMATCH_REASON = '司机联系不上。The driver cannot be reached.';
const CANCELLATION_REASON = '高速因暴雪封闭。The highway is closed by snow.';

const LABELS_BY_ACTION = {
  'miss-pickup': 'Miss the pickup',
  'release-order': 'Carrier releases',
  'rematch-order': 'Operations rematch',
  'cancel-order': 'Operations cancel',
};

interface TripBody {
  orderId: string;
  vehicleId?: string;
}

function buildTripRow({ id: orderId, number, pickup, vehicleId }: Trip): PanelRow {
  const body = { orderId, vehicleId };
  return {
    text: `${number} · ${pickup.city}`,
    buttons: Object.entries(LABELS_BY_ACTION).map(([action, label]) => ({ label, action, body })),
  };
}

export function createPickupsPanel(simulation: Simulation): Panel {
  const { stack, store, fleet, carrierApi, operationsApi } = simulation;
  const isHoldingPickups = (): boolean => store.get('isHoldingPickups') ?? false;
  const listMatchedTrips = (): (Trip & { controls: TripControls })[] =>
    fleet.getState().trips.filter(({ status }) => status === 'matched');

  async function missPickup({ orderId }: TripBody): Promise<void> {
    const deadline = computeNoShowDeadline(await carrierApi.getTrip({ params: { orderId } }));
    const remainingMs = Math.max(getElapsedMs(stack.clock.now(), deadline), 0);

    await fleet.updateControls(orderId, { isHeld: true });
    await fleet.skipTime(Math.ceil(remainingMs / MINUTE));
    stack.server.broadcastTime();
  }

  /** The next vehicle, or the same one at its new time, comes to the pickup. */
  async function resumeChangedTrips(): Promise<void> {
    const query = { cursor: store.get<number>('pickupsCursor'), limit: 100 };
    const { items: events, nextCursor } = await carrierApi.listCarrierEvents({ query });

    for (const { type, orderId } of events) {
      if (type === 'order_unassigned' || type === 'pickup_rescheduled') {
        await fleet.updateControls(orderId, { isHeld: false });
      }
    }
    if (events.length > 0) await store.set('pickupsCursor', nextCursor);
  }

  async function holdNewTrips(): Promise<void> {
    for (const { id, controls } of listMatchedTrips()) {
      if (controls.isHeld === undefined) await fleet.updateControls(id, { isHeld: true });
    }
  }

  return {
    title: 'Before pickup',
    hint: 'Turn on Wait before pickup, and book. Miss the pickup skips to 30 minutes after the window.',
    listRows() {
      const toggle = buildToggle(
        'Wait before pickup',
        'hold-pickups',
        'isHolding',
        isHoldingPickups(),
      );
      return [{ buttons: [toggle] }, ...listMatchedTrips().map(buildTripRow)];
    },
    actions: {
      'hold-pickups': ({ isHolding }: { isHolding: boolean }) =>
        store.set('isHoldingPickups', isHolding),
      'miss-pickup': missPickup,
      'release-order': ({ orderId, vehicleId }: TripBody) =>
        carrierApi.releaseOrder({
          params: { orderId },
          body: { vehicleId, reason: RELEASE_REASON },
        }),
      'rematch-order': ({ orderId, vehicleId }: TripBody) =>
        operationsApi.rematchOrder({
          params: { orderId },
          body: { vehicleId, reason: REMATCH_REASON },
        }),
      'cancel-order': ({ orderId }: TripBody) =>
        operationsApi.cancelOrderForOperations({
          params: { orderId },
          body: { reason: CANCELLATION_REASON },
        }),
    },
    async runTick() {
      await resumeChangedTrips();
      if (isHoldingPickups()) await holdNewTrips();
    },
  };
}
