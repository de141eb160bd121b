import {
  bookOrder,
  buildAddress,
  buildOrderRequest,
  CITY_CODES,
  createOperationsClient,
  createShipmentInTransit,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { addMs, DEFAULT_CONFIG, HOUR } from '@coldchain/domain';
import { expect, vi } from 'vitest';

import { expectErrorCode, START_TIME, test } from '../support/fixtures';

const TWO_STOPS = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];

function doubleFrozenRate(stack) {
  const rates = { ...DEFAULT_CONFIG.rates, bandFactor: { frozen: 2.3, chilled: 1.05, fresh: 1 } };
  return createOperationsClient(stack).setConfigOverride({ body: { rates } });
}

test('the price uses the sum of the legs from the distance provider', async ({ stack }) => {
  const leg = { distanceKm: 600, durationSec: 36_000, estimated: false };
  vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue(leg);

  const order = await bookOrder(stack, await signInShipper(stack), { stops: TWO_STOPS });

  expect(order).toMatchObject({ status: 'pending_match', distanceKm: 1200, quoteFen: 717_600 });
});

test('a failing distance provider falls back to an estimate', async ({ stack }) => {
  vi.spyOn(stack.distanceProvider, 'measureLeg').mockRejectedValue(new Error('Provider is down'));

  const order = await bookOrder(stack, await signInShipper(stack));

  expect(order.distanceEstimated).toBe(true);
  expect(order.distanceKm).toBeGreaterThan(200);
});

test.for([
  ['city_not_served', { serviceType: 'consolidated', pickup: buildAddress(CITY_CODES.lhasa) }],
  ['too_many_stops', { serviceType: 'consolidated', stops: TWO_STOPS }],
  ['market_required', { serviceType: 'market' }],
  ['vehicle_too_small', { vehicleLengthM: 4.2 }],
  ['window_in_past', { windowStart: START_TIME }],
  ['window_reversed', { windowEnd: addMs(START_TIME, HOUR) }],
  ['invalid_request', { weightKg: 49_001 }],
])('an order is refused with %s', async ([code, overrides], { stack }) => {
  await expectErrorCode(bookOrder(stack, await signInShipper(stack), overrides), code);
});

test('repeating a request returns the first order, even after its window started', async ({
  stack,
}) => {
  const shipper = await signInShipper(stack);
  const body = await buildOrderRequest(stack, shipper);
  const first = await shipper.api.bookOrder({ body });
  await stack.advanceTime(HOUR);

  expect((await shipper.api.bookOrder({ body })).id).toBe(first.id);
});

test('a rate change between quote and submission reports the new total', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const body = await buildOrderRequest(stack, shipper);
  await doubleFrozenRate(stack);
  const { expectedTotalFen: totalFen } = await buildOrderRequest(stack, shipper);

  await expect(shipper.api.bookOrder({ body })).rejects.toMatchObject({
    code: 'price_changed',
    details: { totalFen },
  });
});

test('a rate change after submission does not affect the final price', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await doubleFrozenRate(stack);

  const { order } = await unloadShipment(shipment);

  expect(order.finalFen).toBe(shipment.order.quoteFen);
});

test('an order cannot be cancelled after pickup', async ({ stack }) => {
  const { shipper, params } = await createShipmentInTransit(stack);

  await expectErrorCode(shipper.api.cancelOrder({ params }), 'conflict');
});

test('stops must be unloaded in sequence', async ({ stack }) => {
  const { carrier, params } = await createShipmentInTransit(stack, { stops: TWO_STOPS });

  await expectErrorCode(carrier.api.recordUnloading({ params: { ...params, seq: 2 } }), 'conflict');
});

test('repeating trip steps adds nothing to the timeline', async ({ stack }) => {
  const shipment = await unloadShipment(await createShipmentInTransit(stack));
  await shipment.carrier.api.recordPickup({ params: shipment.params });

  const { order } = await unloadShipment(shipment);

  expect(order.timeline.map(({ status }) => status)).toEqual([
    'pending_match',
    'matched',
    'picked_up',
    'in_transit',
    'unloaded',
  ]);
});

test('lookUpOrder finds an order by its requestId once it is booked', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const body = await buildOrderRequest(stack, shipper);
  const query = { requestId: body.requestId };
  expect(await shipper.api.lookUpOrder({ query })).toEqual({ order: null });

  const { id } = await shipper.api.bookOrder({ body });

  expect(await shipper.api.lookUpOrder({ query })).toMatchObject({ order: { id } });
});

test("lookUpOrder does not find another shipper's order", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const body = await buildOrderRequest(stack, shipper);
  await shipper.api.bookOrder({ body });

  const { api } = await signInShipper(stack);

  expect(await api.lookUpOrder({ query: { requestId: body.requestId } })).toEqual({ order: null });
});
