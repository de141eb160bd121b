import { SECOND } from '@coldchain/domain';
import { expect } from 'vitest';

import { test } from '../../../apps/server/test/support/fixtures';
import {
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  createMemoryStore,
  proposeAddress,
} from '../src';
import { createChangesPanel } from '../src/control/panels/changes';
import { SimulatedFleet } from '../src/fleet/simulated-fleet';
import { pressButton } from './support/panels';

async function createPanel(stack, { carrier }) {
  const store = createMemoryStore();
  const fleet = new SimulatedFleet(carrier.api, stack.clock, store);
  await fleet.runTick();
  return createChangesPanel({ stack, store, fleet, carrierApi: carrier.api });
}

test.for([
  ['accepted', []],
  ['declined', ['Decline new addresses']],
])('a new address is %s after the buttons %j', async ([state, labels], { stack }) => {
  const shipment = await createMatchedShipment(stack);
  await proposeAddress(shipment, buildAddress(CITY_CODES.nanjing));
  const panel = await createPanel(stack, shipment);
  for (const label of labels) await pressButton(panel, label);

  await stack.advanceTime(5 * SECOND);
  await panel.runTick();

  expect(await shipment.shipper.api.listOrderChanges(shipment)).toMatchObject([{ state }]);
});

test('a button proposes another weight', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);

  await pressButton(await createPanel(stack, shipment), 'Weigh 20% less');

  expect(await shipment.shipper.api.listOrderChanges(shipment)).toMatchObject([
    { state: 'proposed', proposed: { weightKg: 3200 } },
  ]);
});
