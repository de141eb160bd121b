import { SECOND, suggestEarliestWindow } from '@coldchain/domain';
import { expect } from 'vitest';

import { test as serverTest } from '../../../apps/server/test/support/fixtures';
import {
  createMatchedShipment,
  createMemoryStore,
  createOperationsClient,
  registerVehicle,
} from '../src';
import { createPickupsPanel } from '../src/control/panels/pickups';
import { SimulatedFleet } from '../src/fleet/simulated-fleet';

const TICKS_UNTIL_PICKUP = 10;

const test = serverTest.extend({
  shipment: async ({ stack }, use) =>
    use(await createMatchedShipment(stack, suggestEarliestWindow(stack.clock.now()))),

  async simulation({ stack, shipment }, use) {
    const store = createMemoryStore();
    const carrierApi = shipment.carrier.api;
    const fleet = new SimulatedFleet(carrierApi, stack.clock, store);
    const operationsApi = createOperationsClient(stack);
    const panel = createPickupsPanel({ stack, store, fleet, carrierApi, operationsApi });

    async function runUntilPickup() {
      for (let tick = 0; tick < TICKS_UNTIL_PICKUP; tick += 1) {
        await stack.advanceTime(5 * SECOND);
        await fleet.runTick();
        await panel.runTick();
      }
      return shipment.shipper.api.getOrder({ params: shipment.params });
    }
    await use({ actions: panel.actions, runUntilPickup });
  },
});

test('with Wait before pickup, a simulated vehicle does not load', async ({ simulation }) => {
  await simulation.actions['hold-pickups']({ isHolding: true });

  expect(await simulation.runUntilPickup()).toMatchObject({ status: 'matched' });
});

test.for([
  ['miss-pickup', { matchNotice: 'no_show' }],
  ['release-order', { statusNote: { cause: 'released' } }],
  ['rematch-order', { statusNote: { cause: 'rematched' } }],
  ['cancel-order', { statusNote: { cause: 'cancelled' } }],
])('%s reaches the order', async ([action, fields], { shipment, simulation }) => {
  await simulation.actions[action](shipment.params);

  expect(await simulation.runUntilPickup()).toMatchObject(fields);
});

test('the vehicle that replaces a no-show picks up', async ({ stack, shipment, simulation }) => {
  const { shipper, carrier, params } = shipment;
  await registerVehicle(carrier);
  await simulation.actions['miss-pickup'](params);
  await stack.server.worker.drain();

  await shipper.api.replaceVehicle({ params, body: suggestEarliestWindow(stack.clock.now()) });

  expect(await simulation.runUntilPickup()).toMatchObject({ status: 'picked_up' });
});
