import { createOperationsClient } from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import set from 'lodash/set';
import { expect } from 'vitest';

import { expectErrorCode, sharedStackTest as test } from './support/fixtures';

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

  await expectErrorCode(
    createOperationsClient(stack).setConfigOverride({ body }),
    'invalid_request',
  );

  expect(await stack.createClient().getConfig()).toEqual(DEFAULT_CONFIG);
});

test('a section that an override omits reverts to its default', async ({ stack }) => {
  const { setConfigOverride } = createOperationsClient(stack);
  await setConfigOverride({ body: { campaign: { enabled: false, coupons: [] } } });

  expect(await setConfigOverride({ body: {} })).toEqual(DEFAULT_CONFIG);
});
