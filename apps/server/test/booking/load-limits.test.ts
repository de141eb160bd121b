import { pricingFields } from '@coldchain/contract';
import {
  buildAddress,
  buildOrderRequest,
  createOperationsClient,
  signInShipper,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG, getMarketPlace, SERVICE_TYPES } from '@coldchain/domain';
import pick from 'lodash/pick';
import set from 'lodash/set';
import { expect } from 'vitest';

import { test } from '../support/fixtures';

const [PICKUP, STOP] = DEFAULT_CONFIG.markets.map((market) =>
  buildAddress(market.cityCode, getMarketPlace(market)),
);

/** Both functions send a valid request with `overrides`. */
async function prepareRequests(stack, serviceType = 'consolidated') {
  const shipper = await signInShipper(stack);
  const shipment = { serviceType, pickup: PICKUP, stops: [STOP], vehicleLengthM: 15 };
  const request = await buildOrderRequest(stack, shipper, shipment);
  const quoteRequest = pick(request, 'pickup', 'stops', ...Object.keys(pricingFields));

  return {
    createQuote: (overrides) =>
      shipper.api.createQuote({ body: { ...quoteRequest, ...overrides } }),
    bookOrder: (overrides) => shipper.api.bookOrder({ body: { ...request, ...overrides } }),
  };
}

test.for(SERVICE_TYPES)(
  '%s refuses a volume that no class holds',
  async (serviceType, { stack }) => {
    const { createQuote, bookOrder } = await prepareRequests(stack, serviceType);
    const error = { code: 'volume_too_large', details: { maxVolumeM3: 90 } };

    await expect(createQuote({ volumeM3: 90.1 })).rejects.toMatchObject(error);
    await expect(bookOrder({ volumeM3: 90.1 })).rejects.toMatchObject(error);
  },
);

test("the volume limit follows the config's largest class", async ({ stack }) => {
  const { createQuote } = await prepareRequests(stack);
  const rates = set(structuredClone(DEFAULT_CONFIG.rates), 'vehicles[5].volumeM3', 120);
  await createOperationsClient(stack).setConfigOverride({ body: { rates } });

  expect((await createQuote({ volumeM3: 120 })).ratedWeight.weightKg).toBe(39_960);
});

test.for([
  [30_000, null],
  [30_001, { loadCount: 2, payloadKg: 30_000, volumeM3: 90 }],
])('a quote for %i kg has splitAdvice %j', async ([weightKg, splitAdvice], { stack }) => {
  const { createQuote } = await prepareRequests(stack);

  expect((await createQuote({ weightKg })).splitAdvice).toEqual(splitAdvice);
});

test('a booking of a weight that no class carries has splitAdvice', async ({ stack }) => {
  const { bookOrder } = await prepareRequests(stack, 'dedicated');

  expect((await bookOrder({ weightKg: 40_000 })).splitAdvice.loadCount).toBe(2);
});
