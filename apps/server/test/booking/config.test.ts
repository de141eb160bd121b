import { createOperationsClient, SAMPLE_OPERATOR } from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import set from 'lodash/set';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';
import { upgradeTest } from '../support/released-database';

const RATES = { ...DEFAULT_CONFIG.rates, receiptReturnFen: 2500 };
const CAMPAIGN = { enabled: false, coupons: [] };

const setOverride = (stack, body) => createOperationsClient(stack).setConfigOverride({ body });

async function listVersions(stack) {
  return (await createOperationsClient(stack).listConfigVersions({ query: {} })).items;
}

test.for([
  ['rates.vehicles[0].fenPerKm', 0],
  ['rates.vehicles[0].fenPerKm', 3.5],
  ['rates.vehicles[0].lengthM', 6.8],
  ['rates.bandFactor.frozen', undefined],
  ['campaign.coupons[0].valueFen', -1],
  ['coverage.pickupCities[0]', '999999'],
  ['markets[0].lat', 0],
  ['unknownSection', true],
])('an override with %s = %s is refused and changes nothing', async ([path, value], { stack }) => {
  const body = set(structuredClone(DEFAULT_CONFIG), path, value);

  await expectErrorCode(setOverride(stack, body), 'invalid_request');

  expect(await stack.createClient().getConfig()).toEqual(DEFAULT_CONFIG);
});

test('a section that an override omits stays', async ({ stack }) => {
  await setOverride(stack, { rates: RATES });

  const config = await setOverride(stack, { campaign: CAMPAIGN });

  expect(config).toEqual({ ...DEFAULT_CONFIG, rates: RATES, campaign: CAMPAIGN });
});

test('null reverts one section to its default', async ({ stack }) => {
  await setOverride(stack, { rates: RATES, campaign: CAMPAIGN });

  expect(await setOverride(stack, { campaign: null })).toEqual({ ...DEFAULT_CONFIG, rates: RATES });
});

test('concurrent overrides of different sections both apply', async ({ stack }) => {
  await Promise.all(
    [{ rates: RATES }, { campaign: CAMPAIGN }].map((body) => setOverride(stack, body)),
  );

  expect(await stack.createClient().getConfig()).toMatchObject({
    rates: RATES,
    campaign: CAMPAIGN,
  });
});

test('the sections of an earlier version restore it', async ({ stack }) => {
  const earlierConfig = await setOverride(stack, { rates: RATES });
  await setOverride(stack, { rates: null, campaign: CAMPAIGN });

  const [, earlierVersion] = await listVersions(stack);

  expect(await setOverride(stack, earlierVersion.sections)).toEqual(earlierConfig);
});

test('a repeated override adds no version', async ({ stack }) => {
  await setOverride(stack, { rates: RATES });
  await setOverride(stack, { rates: RATES });

  expect(await listVersions(stack)).toHaveLength(1);
});

upgradeTest('a stored override becomes the first version', async ({ stack }) => {
  expect(await listVersions(stack)).toMatchObject([
    { seq: 1, sections: { rates: { receiptReturnFen: 2500 }, campaign: null } },
  ]);
});

test('a guest reads the operator that operations set', async ({ stack }) => {
  await setOverride(stack, { operator: SAMPLE_OPERATOR });

  expect((await stack.createClient().getConfig()).operator).toEqual(SAMPLE_OPERATOR);
});

test.for(Object.keys(SAMPLE_OPERATOR))(
  'an operator with a blank %s is refused',
  async (field, { stack }) => {
    const operator = { ...SAMPLE_OPERATOR, [field]: ' ' };

    await expectErrorCode(setOverride(stack, { operator }), 'invalid_request');
  },
);

upgradeTest('operator is null under a stored override that lacks it', async ({ stack }) => {
  expect((await stack.createClient().getConfig()).operator).toBeNull();
});
