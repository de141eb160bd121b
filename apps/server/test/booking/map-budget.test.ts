import {
  bookOrder,
  buildAddress,
  buildOrderRequest,
  createShipmentInTransit,
  reportPosition,
  signInShipper,
} from '@coldchain/dev-server';
import { getCenterPlace, HOUR, MINUTE, sumPriceLines } from '@coldchain/domain';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import uniqueId from 'lodash/uniqueId';
import { expect, vi } from 'vitest';

import { ProviderBusyError } from '../../src';
import { expectErrorCode, test as baseTest } from '../support/fixtures';

/** One guest may spend 20 calls of each service, all guests 30, and one order's estimates 5. */
const DAILY_QUOTA = 100;
const GUEST_ADDRESSES = range(1, 33).map((number) => `192.0.2.${number}`);
const [GUEST_ADDRESS] = GUEST_ADDRESSES;
const WAREHOUSE = { ...getCenterPlace('310100'), approximate: false };

const test = baseTest.extend({
  async stack({ stack }, use) {
    const leg = { distanceKm: 180, durationSec: 9000, estimated: false };
    vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue(leg);
    stack.distanceProvider.dailyQuota = DAILY_QUOTA;
    stack.geocoder.dailyQuota = DAILY_QUOTA;
    await use(stack);
  },
});

const getUniqueLatitude = () => 31 + uniqueId() / 100_000;

/** Each builds a request that is not in the cache. */
const REQUEST_BUILDERS = {
  quote: () => ({
    method: 'POST',
    url: '/v1/quotes',
    body: {
      serviceType: 'dedicated',
      pickup: WAREHOUSE,
      stops: [{ ...WAREHOUSE, lat: getUniqueLatitude() }],
      tempBand: 'frozen',
      weightKg: 4000,
      volumeM3: 15,
      vehicleLengthM: 6.8,
      declaredValueFen: null,
      receiptReturn: false,
      warehouseDelivery: null,
    },
  }),
  search: () => ({ url: '/v1/places', query: { text: uniqueId('冷库') } }),
  reverse: () => ({
    url: '/v1/places/reverse',
    query: { lat: getUniqueLatitude(), lng: 121, datum: 'bd09' },
  }),
};
const REQUEST_KINDS = Object.keys(REQUEST_BUILDERS);

function sendAsGuest(stack, request, remoteAddress = GUEST_ADDRESS) {
  return stack.server.http.inject({ ...request, remoteAddress });
}

/** Sends one request from each of `addresses`, and counts the responses by status. */
async function sendFromEach(stack, addresses, buildRequest) {
  const responses = addresses.map((address) => sendAsGuest(stack, buildRequest(), address));
  return countBy(await Promise.all(responses), 'statusCode');
}

const sendRepeatedly = (stack, count, buildRequest) =>
  sendFromEach(stack, Array(count).fill(GUEST_ADDRESS), buildRequest);

test.for(REQUEST_KINDS)(
  'one guest is refused past a share of the %s quota',
  async (kind, { stack }) => {
    expect(await sendRepeatedly(stack, 22, REQUEST_BUILDERS[kind])).toEqual({ 200: 20, 429: 2 });
  },
);

test.for(REQUEST_KINDS)('a cached %s spends no quota', async (kind, { stack }) => {
  const request = REQUEST_BUILDERS[kind]();
  await sendAsGuest(stack, request);

  expect(await sendRepeatedly(stack, 5, () => request)).toEqual({ 200: 5 });
});

test('all guests together get 30% of the searches', async ({ stack }) => {
  expect(await sendFromEach(stack, GUEST_ADDRESSES, REQUEST_BUILDERS.search)).toEqual({
    200: 30,
    503: 2,
  });
});

test("past the guests' share of routes, a guest's quote is an estimate", async ({ stack }) => {
  await sendFromEach(stack, GUEST_ADDRESSES, REQUEST_BUILDERS.quote);

  const response = await sendAsGuest(stack, REQUEST_BUILDERS.quote());

  expect(response.json().distanceEstimated).toBe(true);
});

test("past the guests' share of routes, a guest's estimate cannot be booked", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  await sendFromEach(stack, GUEST_ADDRESSES, REQUEST_BUILDERS.quote);
  const route = { pickup: buildAddress('310100'), stops: [buildAddress('320500')] };
  const estimate = await stack.createClient().createQuote({
    body: { ...REQUEST_BUILDERS.quote().body, ...route },
  });
  const expectedTotalFen = sumPriceLines(estimate.priceLines);

  await expectErrorCode(bookOrder(stack, shipper, { ...route, expectedTotalFen }), 'price_changed');
});

test("past the guests' share of routes, a shipper's quote is measured", async ({ stack }) => {
  const { api } = await signInShipper(stack);
  await sendFromEach(stack, GUEST_ADDRESSES, REQUEST_BUILDERS.quote);

  expect((await api.createQuote(REQUEST_BUILDERS.quote())).distanceKm).toBe(180);
});

test("past the guests' share of searches, a shipper can search", async ({ stack }) => {
  const { api } = await signInShipper(stack);
  await sendFromEach(stack, GUEST_ADDRESSES, REQUEST_BUILDERS.search);

  expect(await api.searchPlaces({ query: { text: '拉萨' } })).toMatchObject([{ name: '拉萨市' }]);
});

test('a request with an invalid token counts as a guest', async ({ stack }) => {
  const headers = { authorization: 'Bearer invalid' };

  const statusCounts = await sendRepeatedly(stack, 21, () => ({
    ...REQUEST_BUILDERS.search(),
    headers,
  }));

  expect(statusCounts).toEqual({ 200: 20, 429: 1 });
});

test("a guest's share renews at midnight in China", async ({ stack }) => {
  await sendRepeatedly(stack, 21, REQUEST_BUILDERS.search);

  await stack.advanceTime(14 * HOUR);

  expect((await sendAsGuest(stack, REQUEST_BUILDERS.search())).statusCode).toBe(200);
});

test('arrival estimates continue without the provider past their share', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const estimates = [];
  stack.distanceProvider.measureLeg.mockClear();

  for (const step of range(1, 7)) {
    await stack.advanceTime(11 * MINUTE);
    await reportPosition(stack, shipment, { lat: WAREHOUSE.lat - step / 20, lng: WAREHOUSE.lng });
    estimates.push(...(await shipment.shipper.api.listArrivalEstimates(shipment)));
  }

  expect(estimates).toHaveLength(6);
  expect(stack.distanceProvider.measureLeg).toHaveBeenCalledTimes(5);
});

test('a busy provider refuses the quote instead of estimating it', async ({ stack }) => {
  stack.distanceProvider.measureLeg.mockRejectedValue(new ProviderBusyError());

  await expectErrorCode(buildOrderRequest(stack, await signInShipper(stack)), 'unavailable');
});

test('concurrent quotes and their orders measure a leg once', async ({ stack }) => {
  const shipper = await signInShipper(stack);

  await Promise.all(range(3).map(() => bookOrder(stack, shipper)));

  expect(stack.distanceProvider.measureLeg).toHaveBeenCalledOnce();
});
