import { CITY_CODES } from '@coldchain/dev-server';
import { DEFAULT_CONFIG, getCenterPlace, listQuickPrices, sumPriceLines } from '@coldchain/domain';
import find from 'lodash/find';
import { expect, vi } from 'vitest';

import { expectErrorCode, START_TIME, test as baseTest } from '../support/fixtures';

const CITIES = { from: CITY_CODES.beijing, to: CITY_CODES.shanghai };

const test = baseTest.extend({
  async guest({ stack }, use) {
    const leg = { distanceKm: 1213.456, durationSec: 45_000, estimated: false };
    vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue(leg);
    stack.distanceProvider.dailyQuota = 100;
    await use(stack.createClient());
  },
});

test.for(['dedicated', 'consolidated'])(
  'the %s quick price equals the quote between the two centers',
  async (serviceType, { guest }) => {
    const load = { tempBand: 'chilled', weightKg: 2345 };
    const distance = await guest.getCityDistance({ query: CITIES });
    const prices = listQuickPrices({ ...CITIES, ...load, distance }, DEFAULT_CONFIG, START_TIME);
    const { freightFen, vehicleLengthM } = find(prices, { serviceType });

    const quote = await guest.createQuote({
      body: {
        ...load,
        serviceType,
        vehicleLengthM,
        pickup: getCenterPlace(CITIES.from),
        stops: [getCenterPlace(CITIES.to)],
        volumeM3: 1,
        declaredValueFen: null,
        receiptReturn: false,
        warehouseDelivery: null,
      },
    });

    expect(quote).toMatchObject(distance);
    expect(sumPriceLines(quote.priceLines)).toBe(freightFen);
  },
);

test('repeated requests cost one route lookup', async ({ stack, guest }) => {
  await guest.getCityDistance({ query: CITIES });
  await guest.getCityDistance({ query: CITIES });

  expect(stack.distanceProvider.measureLeg).toHaveBeenCalledOnce();
});

test('a city is 20 km from itself, without a route lookup', async ({ stack, guest }) => {
  const { distanceKm } = await guest.getCityDistance({ query: { from: CITIES.to, to: CITIES.to } });

  expect(distanceKm).toBe(20);
  expect(stack.distanceProvider.measureLeg).not.toHaveBeenCalled();
});

test('a provider failure is an error, not an estimate', async ({ stack, guest }) => {
  stack.distanceProvider.measureLeg.mockRejectedValue(new Error('No route'));

  await expectErrorCode(guest.getCityDistance({ query: CITIES }), 'unavailable');
});
