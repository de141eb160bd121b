import { computeHaversineKm } from '@coldchain/domain';
import { expect } from 'vitest';

import { listStoredReports, test } from '../../../apps/server/test/support/terminals';
import { createShipmentInTransit } from '../src';
import { SimulatedFleet } from '../src/fleet/simulated-fleet';
import { getTripPhase, interpolatePosition } from '../src/fleet/trip-phase';
import { VehicleReporter } from '../src/fleet/vehicle-reporter';
import { createMemoryStore } from '../src/state-store';

async function startTrip(stack, vehicleLengthM, gatewayAddress) {
  const shipment = await createShipmentInTransit(stack, { vehicleLengthM });
  const { api } = shipment.carrier;
  const reporter = new VehicleReporter(api, gatewayAddress);
  const fleet = new SimulatedFleet(api, stack.clock, createMemoryStore(), reporter);
  await fleet.runTick();
  return { ...shipment, fleet };
}

test.for([
  [6.8, true, 'rear'],
  [9.6, false, 'rear'],
  [9.6, true, 'T2'],
])(
  'a warm truck of %d m with hasGateway %s raises an alert for its rear sensor %s',
  async ([lengthM, hasGateway, sensorId], { stack, gateway }) => {
    const gatewayAddress = hasGateway ? gateway.getAddress() : undefined;
    const { fleet, shipper, params } = await startTrip(stack, lengthM, gatewayAddress);

    await fleet.updateControls(params.orderId, { isWarm: true, isFrontSilent: true });
    await fleet.skipTime(12);
    await stack.server.worker.drain();

    expect(await listStoredReports(stack)).not.toEqual([]);
    expect(await shipper.api.listOrderAlerts({ params })).toMatchObject([
      { kind: 'excursion', sensorId },
    ]);
  },
);

test('the shipper sees a truck with a terminal move', async ({ stack, gateway }) => {
  const { fleet, shipper, params } = await startTrip(stack, 9.6, gateway.getAddress());

  for (let tick = 1; tick < 10; tick += 1) await fleet.runTick();
  await fleet.skipTime(1);

  const { position } = await shipper.api.getConditions({ params });
  const expectedPoint = interpolatePosition(getTripPhase(fleet.getState().trips[0]), 5);
  expect(computeHaversineKm(position, expectedPoint)).toBeLessThan(0.01);
});
