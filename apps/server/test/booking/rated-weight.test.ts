import {
  bookOrder,
  createOperationsClient,
  proposeAddress,
  signInShipper,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import omit from 'lodash/omit';
import { expect } from 'vitest';

import { test } from '../support/fixtures';
import {
  changeWeight,
  createChangeableShipment,
  NANJING,
  setLegDistances,
  SHARED_LOAD,
  SUZHOU,
} from '../support/order-changes';
import { getOrder } from '../support/orders';
import { upgradeTest } from '../support/released-database';

/** Over 200 km it costs ¥2,297.70 by volume, and ¥69.00 at the minimum weight. */
const BULKY_LOAD = { serviceType: 'consolidated', weightKg: 80, volumeM3: 30 };
const RELEASED_RATES = omit(DEFAULT_CONFIG.rates, 'volumetricKgPerM3', 'minFreightFen');

const setRates = (stack, rates) =>
  createOperationsClient(stack).setConfigOverride({ body: { rates } });

async function bookBulkyLoad(stack) {
  setLegDistances(stack);
  return bookOrder(stack, await signInShipper(stack), BULKY_LOAD);
}

test('a bulky load is booked at its volumetric weight', async ({ stack }) => {
  expect(await bookBulkyLoad(stack)).toMatchObject({
    weightKg: 80,
    ratedWeight: { weightKg: 9990, reason: 'volume', volumetricKgPerM3: 333 },
    isMinFreight: false,
    quoteFen: 229_770,
  });
});

test('rates that are sent without volumetricKgPerM3 ignore the volume', async ({ stack }) => {
  await setRates(stack, RELEASED_RATES);

  expect((await bookBulkyLoad(stack)).quoteFen).toBe(6900);
});

upgradeTest(
  'a stored override keeps its prices until it gets volumetricKgPerM3',
  async ({ stack }) => {
    expect((await bookBulkyLoad(stack)).quoteFen).toBe(6900);

    const { rates } = await stack.createClient().getConfig();
    await setRates(stack, { ...rates, volumetricKgPerM3: 250 });

    expect((await bookBulkyLoad(stack)).quoteFen).toBe(172_500);
  },
);

test.for([
  [500, { weightKg: 666, reason: 'volume' }, 15_318],
  [1200, { weightKg: 1200, reason: 'actual' }, 27_600],
])('a change to %i kg is rated as %j', async ([weightKg, ratedWeight, quoteFen], { stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);

  expect(await changeWeight(shipment, weightKg)).toMatchObject({ ratedWeight, quoteFen });
});

test('an order whose rates lack the new fields is repriced without them', async ({ stack }) => {
  await setRates(stack, RELEASED_RATES);
  const shipment = await createChangeableShipment(stack, BULKY_LOAD);
  await setRates(stack, { ...DEFAULT_CONFIG.rates, minFreightFen: { consolidated: 50_000 } });

  expect(await changeWeight(shipment, 400)).toMatchObject({
    ratedWeight: { weightKg: 400, reason: 'actual', volumetricKgPerM3: null },
    quoteFen: 9200,
  });
});

test.for([
  ['shorter', SUZHOU, { quoteFen: 25_000, isMinFreight: true }],
  ['longer', NANJING, { quoteFen: 34_500, isMinFreight: false }],
])(
  'a %s route is repriced with the minimum freight of the booking',
  async ([, address, expected], { stack }) => {
    await setRates(stack, { ...DEFAULT_CONFIG.rates, minFreightFen: { consolidated: 25_000 } });
    const shipment = await createChangeableShipment(stack, SHARED_LOAD);
    await setRates(stack, null);

    await shipment.carrier.api.acceptAddressChange(await proposeAddress(shipment, address));

    expect(await getOrder(shipment)).toMatchObject(expected);
  },
);
