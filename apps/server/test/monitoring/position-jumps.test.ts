import { createShipmentInTransit } from '@coldchain/dev-server';
import map from 'lodash/map';
import { expect } from 'vitest';

import { test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import { getConditions, getTimeAtMinute } from '../support/temperature';

const IN_SHANGHAI = [1, 31.22, 121.46];
const JUMP_TO_HANGZHOU = [12, 30.27, 120.19];
const LEAVING_SHANGHAI = [13, 31.15, 121.35];

async function reportPositions(stack, { carrier, params }, ...tuples) {
  const positions = tuples.map(([minute, lat, lng]) => ({
    ...params,
    at: getTimeAtMinute(minute),
    lat,
    lng,
    datum: 'wgs84',
  }));
  await stack.clock.setTime(positions.at(-1).at);
  return carrier.api.ingestPositions({ body: { positions } });
}

test('a jump is not the latest position', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await reportPositions(stack, shipment, IN_SHANGHAI, JUMP_TO_HANGZHOU);

  expect((await getConditions(shipment)).position.at).toBe(getTimeAtMinute(1));
});

test('a jump does not change the arrival estimate', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const listEstimates = () =>
    shipment.shipper.api.listArrivalEstimates({ params: shipment.params });
  await reportPositions(stack, shipment, IN_SHANGHAI);
  const [expectedEstimate] = await listEstimates();

  await reportPositions(stack, shipment, JUMP_TO_HANGZHOU);

  expect(await listEstimates()).toEqual([expectedEstimate]);
});

test('a jump is not pushed', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportPositions(stack, shipment, IN_SHANGHAI);
  const client = await connectLiveClient(stack, shipment.shipper.token);
  await client.subscribeToOrder(shipment.order.id);

  await reportPositions(stack, shipment, JUMP_TO_HANGZHOU, LEAVING_SHANGHAI);

  expect((await client.waitForEvent({ type: 'position' })).at).toBe(getTimeAtMinute(13));
});

test('a jump is pushed once older positions confirm it', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportPositions(stack, shipment, IN_SHANGHAI);
  const client = await connectLiveClient(stack, shipment.shipper.token);
  await client.subscribeToOrder(shipment.order.id);

  const newestFirst = [16, 15, 14, 13, 12].map((minute) => [minute, 30.27, 120.19]);
  await reportPositions(stack, shipment, ...newestFirst);

  expect((await client.waitForEvent({ type: 'position' })).at).toBe(getTimeAtMinute(16));
});

test('coordinates that do not exist or are far outside China are rejected alone', async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);

  const result = await reportPositions(
    stack,
    shipment,
    IN_SHANGHAI,
    [2, 31.21, -238.55],
    [3, 31.2, 0],
  );

  expect(result.acceptedCount).toBe(1);
  expect(map(result.rejected, 'code')).toEqual(['invalid_row', 'no_fix']);
});
