import { addMs, HOUR } from '@coldchain/domain';
import { expect } from 'vitest';

import { START_TIME, test } from '../../../apps/server/test/support/fixtures';
import { getOrder } from '../../../apps/server/test/support/orders';
import { createMemoryStore, createShipmentInTransit } from '../src';
import { createArrivalsPanel } from '../src/control/panels/arrivals';
import { SimulatedFleet } from '../src/fleet/simulated-fleet';

test('Stand until late puts the latest arrival in doubt', async ({ stack }) => {
  const latestArrivalAt = addMs(START_TIME, 6 * HOUR);
  const shipment = await createShipmentInTransit(stack, { latestArrivalAt });
  const carrierApi = shipment.carrier.api;
  const fleet = new SimulatedFleet(carrierApi, stack.clock, createMemoryStore());
  await fleet.runTick();

  await createArrivalsPanel({ stack, fleet, carrierApi }).actions['delay-trip'](shipment.params);

  expect((await getOrder(shipment)).arrivalRisk).toBe('delay');
});
