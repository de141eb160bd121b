import { addMs, HOUR, SECOND } from '@coldchain/domain';
import map from 'lodash/map';
import { expect } from 'vitest';

import { test } from '../../../apps/server/test/support/fixtures';
import { listOffers } from '../../../apps/server/test/support/offers';
import { bookOrder, createCarrier, registerVehicle, signInShipper } from '../src';
import { SimulatedFleet } from '../src/fleet/simulated-fleet';
import { createMemoryStore } from '../src/state-store';

test.for([
  ['declines a second load for another time', 28, ['matched']],
  ['accepts a second load that shares its trip', 1, ['matched', 'matched']],
])('a simulated vehicle %s', async ([, secondHours, statuses], { stack }) => {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  const shipper = await signInShipper(stack);
  const load = { serviceType: 'consolidated', weightKg: 1000, volumeM3: 5 };
  for (const hours of [1, secondHours]) {
    const windowStart = addMs(stack.clock.now(), hours * HOUR);
    await bookOrder(stack, shipper, { ...load, windowStart, windowEnd: addMs(windowStart, HOUR) });
  }
  await stack.advanceTime(5 * SECOND);
  const fleet = new SimulatedFleet(carrier.api, stack.clock, createMemoryStore());

  await fleet.runTick();

  expect(map(fleet.getState().trips, 'status')).toEqual(statuses);
  expect(await listOffers(carrier)).toEqual([]);
});

test('a simulated vehicle unloads a line order without waiting for its departure', async ({
  stack,
}) => {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  const shipper = await signInShipper(stack);
  const { id: orderId } = await bookOrder(stack, shipper, { serviceType: 'consolidated' });
  await stack.advanceTime(5 * SECOND);
  const fleet = new SimulatedFleet(carrier.api, stack.clock, createMemoryStore());

  do await fleet.runTick();
  while (fleet.getState().trips.length > 0);

  expect((await shipper.api.getOrder({ params: { orderId } })).status).toBe('unloaded');
});
