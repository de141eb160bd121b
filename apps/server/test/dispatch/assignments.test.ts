import { createMatchedShipment, createShipmentInTransit } from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import find from 'lodash/find';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { START_TIME, test } from '../support/fixtures';
import { upgradeTest } from '../support/released-database';
import { getTimeAtMinute } from '../support/temperature';

const listAssignments = (stack, { id }) =>
  queryRows(stack, `select * from assignments where order_id = '${id}'`);
const listAcceptedOrders = (stack) =>
  queryRows(stack, 'select * from orders where vehicle_id is not null');
const findStatusTime = ({ timeline }, status) => find(timeline, { status })?.at ?? null;

test('an acceptance starts an assignment', async ({ stack }) => {
  const { order, carrier } = await createMatchedShipment(stack);

  expect(await listAssignments(stack, order)).toMatchObject([
    { carrierId: carrier.id, plate: order.plate, startedAt: START_TIME, endedAt: null },
  ]);
});

test('an assignment ends when the last unloading occurred', async ({ stack }) => {
  const { order, carrier, params } = await createShipmentInTransit(stack);
  const at = getTimeAtMinute(20);
  await stack.advanceTime(HOUR);

  await carrier.api.recordUnloading({ params: { ...params, seq: 1 }, body: { at } });

  expect(await listAssignments(stack, order)).toMatchObject([
    { endedAt: at, endReason: 'unloaded' },
  ]);
});

test('an assignment ends with a cancellation', async ({ stack }) => {
  const { order, shipper, params } = await createMatchedShipment(stack);

  await shipper.api.cancelOrder({ params });
  await stack.advanceTime(HOUR);

  expect(await listAssignments(stack, order)).toMatchObject([
    { endedAt: START_TIME, endReason: 'cancelled' },
  ]);
});

upgradeTest('the migration gives each accepted order its assignment', async ({ stack }) => {
  expect.hasAssertions();

  for (const order of await listAcceptedOrders(stack)) {
    expect(await listAssignments(stack, order)).toMatchObject([
      {
        vehicleId: order.vehicleId,
        startedAt: findStatusTime(order, 'matched'),
        endedAt: order.unloadedAt ?? findStatusTime(order, 'cancelled'),
      },
    ]);
  }
});

upgradeTest('the migration gives each stored step its handling event', async ({ stack }) => {
  expect.hasAssertions();

  for (const order of await listAcceptedOrders(stack)) {
    const steps = [
      { kind: 'pickup', occurredAt: order.pickedUpAt },
      { kind: 'departure', occurredAt: findStatusTime(order, 'in_transit') },
      ...order.stops.flatMap(({ seq, arrivedAt, unloadedAt }) => [
        { kind: 'arrival', stopSeq: seq, occurredAt: arrivedAt },
        { kind: 'unloading', stopSeq: seq, occurredAt: unloadedAt },
      ]),
    ];

    const events = await queryRows(
      stack,
      `select * from handling_events where order_id = '${order.id}' order by id`,
    );
    expect(events).toMatchObject(steps.filter(({ occurredAt }) => occurredAt));
  }
});
