import { ENDPOINTS, LIVE_CLOSE_CODES } from '@coldchain/contract';
import { createCarrier, signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import difference from 'lodash/difference';
import { expect } from 'vitest';

import { listAllRows } from './support/database';
import { sharedStackTest } from './support/fixtures';
import { buildInjection } from './support/injection';
import { connectLiveClient } from './support/live-client';
import { createRequestSamples } from './support/request-samples';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const CALLERS = ['guest', 'shipper', 'carrier', 'tracking', 'operations'];

const listEndpointNames = (predicate) =>
  Object.keys(ENDPOINTS).filter((name) => predicate(ENDPOINTS[name]));
const hasOwner = ({ access }) => access === 'shipper' || access === 'carrier';
const hasIdInPath = ({ path }) => /:\w+Id/.test(path);

/** Returns the token of a new shipper or carrier, who owns none of the samples. */
async function createOutsiderToken(stack, access) {
  if (access === 'carrier') return (await createCarrier(stack)).key;

  // Stays below the limit on codes per client address.
  await stack.advanceTime(2 * MINUTE);
  return (await signInShipper(stack)).token;
}

const test = sharedStackTest.extend({
  samples: [async ({ stack }, use) => use(await createRequestSamples(stack)), { scope: 'file' }],
  /** Sends the request that is valid for the owner of the samples, but with `token`. */
  sendRequest: ({ stack, samples }, use) =>
    use((name, token) =>
      stack.server.http.inject(
        buildInjection(ENDPOINTS[name], token, samples.buildValidInput(name)),
      ),
    ),
});

test('only these endpoints are open to guests', () => {
  expect(listEndpointNames(({ access }) => access === 'guest').sort()).toEqual([
    'createQuote',
    'getBatchReturnPage',
    'getCityDistance',
    'getConfig',
    'getPaymentReturnPage',
    'getWechatPayPage',
    'listDepartures',
    'parseAddress',
    'receivePaymentCallback',
    'receiveWechatPayCallback',
    'reverseGeocode',
    'revokeSession',
    'searchPlaces',
    'sendSignInCode',
    'signIn',
  ]);
});

test.for(listEndpointNames(({ access }) => access !== 'guest'))(
  '%s refuses a guest and every other kind of credential',
  async (name, { samples, sendRequest }) => {
    for (const caller of difference(CALLERS, [ENDPOINTS[name].access])) {
      expect((await sendRequest(name, samples.tokens[caller])).statusCode, caller).toBe(401);
    }
  },
);

test.for(listEndpointNames((endpoint) => hasOwner(endpoint) && hasIdInPath(endpoint)))(
  '%s answers not_found to another shipper or carrier',
  async (name, { stack, sendRequest }) => {
    const response = await sendRequest(
      name,
      await createOutsiderToken(stack, ENDPOINTS[name].access),
    );

    expect(response.json().error.code).toBe('not_found');
  },
);

test('every id in a sample path refers to a stored row', async ({ stack, samples }) => {
  const storedText = (await listAllRows(stack)).join();
  const hasUnknownId = (name) =>
    Object.values(samples.buildValidInput(name).params).some((id) => !storedText.includes(id));

  expect(listEndpointNames(hasIdInPath).filter(hasUnknownId)).toEqual([]);
});

test.for(listEndpointNames(hasOwner))(
  "%s neither reveals nor changes another owner's rows",
  async (name, { stack, samples, sendRequest }) => {
    const token = await createOutsiderToken(stack, ENDPOINTS[name].access);
    const listOwnerRows = async () =>
      (await listAllRows(stack)).filter((row) => samples.ownerIds.some((id) => row.includes(id)));
    const ownerRows = await listOwnerRows();

    const { statusCode, body } = await sendRequest(name, token);

    const returnedIds = (statusCode < 400 && body.match(UUID_PATTERN)) || [];
    expect(returnedIds.filter((id) => ownerRows.some((row) => row.includes(id)))).toEqual([]);
    expect(await listOwnerRows()).toEqual(ownerRows);
  },
);

test.for(difference(CALLERS, ['shipper']))(
  'the socket refuses a %s token',
  async (caller, { stack, samples }) => {
    const { closeCode } = await connectLiveClient(stack, samples.tokens[caller] ?? 'none');

    expect(await closeCode).toBe(LIVE_CLOSE_CODES.unauthorized);
  },
);
