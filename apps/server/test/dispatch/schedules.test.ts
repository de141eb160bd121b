import {
  bookOrder,
  CITY_CODES,
  createCarrier,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, getCity, HOUR } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { expectErrorCode, test as baseTest } from '../support/fixtures';
import { listOffers, toOfferParams } from '../support/offers';

const NEXT_WEEK_HOURS = 7 * 24;

const test = baseTest.extend({
  /** Has one vehicle, in Shanghai. */
  async carrier({ stack }, use) {
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    await use(carrier);
  },
});

/** From Shanghai to Hangzhou, which occupies a vehicle for almost six hours. */
async function bookOrderIn(stack, hours, overrides = {}) {
  const windowStart = addMs(stack.clock.now(), hours * HOUR);
  return bookOrder(stack, await signInShipper(stack), {
    windowStart,
    windowEnd: addMs(windowStart, HOUR),
    ...overrides,
  });
}

async function acceptOrderIn(stack, carrier, hours, overrides = {}) {
  await bookOrderIn(stack, hours, overrides);
  return carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));
}

async function startTrip(stack, carrier) {
  const params = { orderId: (await acceptOrderIn(stack, carrier, 1)).id };
  await carrier.api.recordPickup({ params });
  await carrier.api.recordDeparture({ params });
  await stack.server.worker.drain();
  return params;
}

test('a vehicle with a load for next week accepts one for today', async ({ stack, carrier }) => {
  await acceptOrderIn(stack, carrier, NEXT_WEEK_HOURS);

  expect(await acceptOrderIn(stack, carrier, 1)).toMatchObject({ status: 'matched' });
});

test('a vehicle gets no offer whose pickup it cannot reach in time', async ({ stack, carrier }) => {
  await acceptOrderIn(stack, carrier, 1);

  await bookOrderIn(stack, 8);

  expect(await listOffers(carrier)).toEqual([]);
});

describe('a vehicle that is registered about six hours from the pickup', () => {
  const distantTest = baseTest.extend({
    async carrier({ stack }, use) {
      const carrier = await createCarrier(stack);
      const location = { ...getCity(CITY_CODES.nanjing).center, datum: 'bd09' };
      await registerVehicle(carrier, { location });
      await use(carrier);
    },
  });

  distantTest.for([
    [0, 2],
    [1, 6],
  ])('gets %i offers for a window in %i hours', async ([offerCount, hours], { stack, carrier }) => {
    await bookOrderIn(stack, hours);

    expect(await listOffers(carrier)).toHaveLength(offerCount);
  });

  distantTest('is offered a shared load from its last pickup', async ({ stack, carrier }) => {
    const load = { serviceType: 'consolidated', weightKg: 1000, volumeM3: 5 };
    const { id: orderId } = await acceptOrderIn(stack, carrier, 24, load);
    await stack.advanceTime(24 * HOUR);
    await carrier.api.recordPickup({ params: { orderId } });
    await stack.server.worker.drain();

    await bookOrderIn(stack, 1, load);

    expect(await listOffers(carrier)).toMatchObject([{ pickupDistanceKm: 0 }]);
  });
});

test('the pickup distance of a later offer is from the last stop', async ({ stack, carrier }) => {
  await startTrip(stack, carrier);

  await bookOrderIn(stack, 24);

  expect((await listOffers(carrier))[0].pickupDistanceKm).toBeGreaterThan(150);
});

test('of overlapping loads accepted concurrently, one succeeds', async ({ stack, carrier }) => {
  for (const hours of [1, 4, 8]) await bookOrderIn(stack, hours);
  const offers = await listOffers(carrier);

  const results = await Promise.allSettled(
    offers.map((offer) => carrier.api.acceptOffer(toOfferParams(offer))),
  );

  expect(map(results, 'reason.code').sort()).toEqual(['offer_closed', 'offer_closed', undefined]);
});

test('an overdue vehicle gets an offer only after it unloads', async ({ stack, carrier }) => {
  const params = await startTrip(stack, carrier);
  await stack.advanceTime(12 * HOUR);
  const order = await bookOrderIn(stack, 4);
  expect(await listOffers(carrier)).toEqual([]);

  await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });
  await stack.server.worker.drain();

  expect(await listOffers(carrier)).toMatchObject([{ orderId: order.id }]);
});

test('a pickup is a conflict until the previous load is unloaded', async ({ stack, carrier }) => {
  const previousParams = await startTrip(stack, carrier);
  const params = { orderId: (await acceptOrderIn(stack, carrier, 24)).id };

  await expectErrorCode(carrier.api.recordPickup({ params }), 'conflict');
  await carrier.api.recordUnloading({ params: { ...previousParams, seq: 1 } });

  expect(await carrier.api.recordPickup({ params })).toMatchObject({ status: 'picked_up' });
});

test('a pickup with at can be reported before the previous unloading', async ({
  stack,
  carrier,
}) => {
  await startTrip(stack, carrier);
  const params = { orderId: (await acceptOrderIn(stack, carrier, 24)).id };

  const trip = await carrier.api.recordPickup({ params, body: { at: stack.clock.now() } });

  expect(trip.status).toBe('picked_up');
});

test.for([
  ['share the vehicle, both succeed', 1, [undefined, undefined]],
  ['cannot share the vehicle, one succeeds', 28, ['conflict', undefined]],
])('of two concurrent pickups that %s', async ([, hours, errorCodes], { stack, carrier }) => {
  const load = { serviceType: 'consolidated', weightKg: 1000, volumeM3: 5 };
  const trips = [
    await acceptOrderIn(stack, carrier, 1, load),
    await acceptOrderIn(stack, carrier, hours, load),
  ];

  const results = await Promise.allSettled(
    trips.map(({ id }) => carrier.api.recordPickup({ params: { orderId: id } })),
  );

  expect(map(results, 'reason.code').sort()).toEqual(errorCodes);
});
