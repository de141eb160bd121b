import { DEFAULT_MAX_BODY_BYTES, ENDPOINTS } from '@coldchain/contract';
import { HOUR } from '@coldchain/domain';
import set from 'lodash/set';
import sortBy from 'lodash/sortBy';
import { expect } from 'vitest';

import { queryRows } from './support/database';
import { sharedStackTest } from './support/fixtures';
import { buildInjection, JSON_TYPE } from './support/injection';
import { listFields, listMutations, MALFORMED_BODIES } from './support/input-mutations';
import { createRequestSamples, getInputSchema } from './support/request-samples';

/** The endpoints share their data, so those that change or remove it come last. */
const ENDPOINT_NAMES = sortBy(Object.keys(ENDPOINTS), [
  (name) => ['setConfigOverride', 'signOut'].indexOf(name),
  (name) => ['GET', 'PATCH', 'PUT', 'POST', 'DELETE'].indexOf(ENDPOINTS[name].method),
]);
const listInputParts = (name) => Object.keys(getInputSchema(ENDPOINTS[name]).properties);
const NAMES_WITH_FIELDS = ENDPOINT_NAMES.filter((name) => listInputParts(name).length > 0);
const NAMES_WITH_BODY = ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].method !== 'GET');

const test = sharedStackTest.extend({
  samples: [async ({ stack }, use) => use(await createRequestSamples(stack)), { scope: 'file' }],
  /** Sends the valid request of endpoint `name`, with `overrides`. */
  sendRequest: ({ stack, samples }, use) =>
    use((name, { token = samples.tokens[ENDPOINTS[name].access], ...overrides }) => {
      const input = { ...samples.buildValidInput(name), ...overrides };
      return stack.server.http.inject(buildInjection(ENDPOINTS[name], token, input));
    }),
});

test('every kind of access has a sample token', ({ samples }) => {
  const accessKinds = Object.values(ENDPOINTS).map(({ access }) => access);

  expect(new Set(['guest', ...Object.keys(samples.tokens)])).toEqual(new Set(accessKinds));
});

test.for(NAMES_WITH_FIELDS)('%s has a valid sample request', (name, { samples }) => {
  const input = samples.buildValidInput(name);

  const errors = listInputParts(name).flatMap(
    (part) => ENDPOINTS[name][part].validate(input[part]).error?.message ?? [],
  );

  expect(errors).toEqual([]);
});

test.for(NAMES_WITH_FIELDS)('%s accepts 10,000 characters in no field', (name, { samples }) => {
  const unboundedFields = listFields(getInputSchema(ENDPOINTS[name])).filter(({ path }) => {
    const [part] = path;
    const input = set(samples.buildValidInput(name), path, 'x'.repeat(10_000));
    return !ENDPOINTS[name][part].validate(input[part]).error;
  });

  expect(unboundedFields).toEqual([]);
});

test.for(ENDPOINT_NAMES.filter((name) => ENDPOINTS[name].access !== 'guest'))(
  '%s refuses malformed tokens',
  async (name, { sendRequest }) => {
    for (const token of ['', '..', 'e30.e30.', '%00ÿ', 'x'.repeat(8000)]) {
      expect((await sendRequest(name, { token })).statusCode).toBe(401);
    }
  },
);

test.for(NAMES_WITH_FIELDS)(
  '%s survives mutated fields',
  async (name, { samples, sendRequest }) => {
    const mutations = listMutations(getInputSchema(ENDPOINTS[name]), samples.buildValidInput(name));

    for (const { path, value } of mutations) {
      const { statusCode } = await sendRequest(
        name,
        set(samples.buildValidInput(name), path, value),
      );
      expect.soft(statusCode, `${path.join('.')} = ${JSON.stringify(value)}`).toBeLessThan(500);
    }
  },
);

test.for(NAMES_WITH_BODY)('%s refuses a body over its limit', async (name, { sendRequest }) => {
  const payload = Buffer.alloc((ENDPOINTS[name].maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES) + 1);

  const response = await sendRequest(name, { payload });

  expect(response.json().error.code).toBe('payload_too_large');
});

test.for(NAMES_WITH_BODY)('%s survives malformed bodies', async (name, { sendRequest }) => {
  for (const contentType of [JSON_TYPE, 'text/plain', ';', ...(ENDPOINTS[name].consumes ?? [])]) {
    for (const [index, payload] of MALFORMED_BODIES.entries()) {
      const { statusCode } = await sendRequest(name, { payload, contentType });
      expect.soft(statusCode, `MALFORMED_BODIES[${index}] as ${contentType}`).toBeLessThan(500);
    }
  }
});

test('no input that was accepted makes a job fail', async ({ stack }) => {
  await stack.advanceTime(3 * HOUR);

  expect(await queryRows(stack, 'select kind from jobs where failure_count > 0')).toEqual([]);
});
