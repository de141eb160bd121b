import {
  createShipmentInTransit,
  createUnloadedShipment,
  registerVehicle,
  transferToSpareVehicle,
  unloadShipment,
} from '@coldchain/dev-server';
import pick from 'lodash/pick';
import { expect } from 'vitest';

import { holdLocks, waitForBlockedQueries } from '../support/database';
import { countOutcomes, test } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { getOrder } from '../support/orders';
import { listAssignments } from '../support/transfers';

const NEW_DRIVER = { driverName: '替班司机', driverPhone: '10000000009' };

const changeDriver = ({ carrier, order }) =>
  registerVehicle(carrier, { plate: order.plate, available: false, ...NEW_DRIVER });

test('a new driver reaches an open order and its assignment', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await changeDriver(shipment);

  expect(await getOrder(shipment)).toMatchObject(NEW_DRIVER);
  expect(await listAssignments(shipment)).toMatchObject([pick(NEW_DRIVER, 'driverName')]);
});

test('the shipper is told once, also after a repeat', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await changeDriver(shipment);
  await changeDriver(shipment);

  expect(await listMessagesOfType(shipment, 'driver_changed')).toHaveLength(1);
});

test('a finished order keeps its driver', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);

  await changeDriver(shipment);

  expect(await getOrder(shipment)).toEqual(shipment.order);
});

test("a transferred order ignores its former vehicle's driver", async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const { driverName } = await transferToSpareVehicle(shipment);

  await changeDriver(shipment);

  expect(await getOrder(shipment)).toMatchObject({ driverName });
});

test('a change does not deadlock with an unloading, which locks the vehicle', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const releaseLocks = await holdLocks(stack, 'select from orders for no key update');

  const unloading = unloadShipment(shipment);
  await waitForBlockedQueries(stack, 1);
  const change = changeDriver(shipment);
  await waitForBlockedQueries(stack, 2);
  await releaseLocks();

  expect(await countOutcomes([unloading, change])).toEqual({ ok: 2 });
});
