import { ENDPOINTS } from '@coldchain/contract';
import { createOperationsClient, createScratchStack } from '@coldchain/dev-server';
import countBy from 'lodash/countBy';
import { expect, test as baseTest, vi } from 'vitest';

import { START_TIME } from './start-time';
import { reusedDatabase } from './worker-database';

export { START_TIME };

/** The clock stands still unless a test moves it. */
export const getBaseTimeMs = () => Date.parse(START_TIME);

/** Collects every JSON reply that does not match its endpoint's schema exactly. */
function watchReplySchemas(http) {
  const violations = [];

  http.addHook('onSend', async ({ method, routeOptions }, reply, payload) => {
    const endpoint = Object.values(ENDPOINTS).find(
      (candidate) => candidate.method === method && candidate.path === routeOptions.url,
    );
    const error =
      reply.statusCode === 200 &&
      endpoint?.reply?.validate(JSON.parse(payload), { convert: false }).error;
    if (error) violations.push(`${method} ${routeOptions.url}: ${error.message}`);
    return payload;
  });
  return violations;
}

/** For tests that share a stack or need their own `options`. The caller closes it. */
export async function startStack(options = {}) {
  const stack = await createScratchStack({ getBaseTimeMs, ...options });
  await stack.listen();
  return stack;
}

async function provideStack(use, options) {
  const stack = await createScratchStack({ getBaseTimeMs, ...options });
  const violations = watchReplySchemas(stack.server.http);
  await stack.listen();

  await use(stack);

  await stack.close();
  expect(violations).toEqual([]);
}

/** Each test gets its own listening server and an empty database. Jobs run only when the test runs them. */
export const test = baseTest.extend({
  reusedDatabase,
  stack: ({ reusedDatabase }, use) => provideStack(use, { reusedDatabase }),
  operations: ({ stack }, use) => use(createOperationsClient(stack)),
});

/**
 * Like `test`, on a new database. For a test that changes the schema or inserts thousands of rows: a
 * reused database has the statistics of emptied tables, which make foreign key checks quadratic.
 */
export const isolatedTest = baseTest.extend({ stack: ({}, use) => provideStack(use) });

/** The tests of one file share a stack, so each must use its own shippers and phone numbers. */
export const sharedStackTest = baseTest.extend({
  stack: [
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.close();
    },
    { scope: 'file' },
  ],
});

export function expectErrorCode(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

/** Resolves with `ok`, or with the code of the API error. */
export function getOutcome(request) {
  return request.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );
}

export async function countOutcomes(requests) {
  return countBy(await Promise.all(requests.map(getOutcome)));
}

/** Repeats `attempt` until it neither throws nor rejects, and resolves with its result. */
export function waitUntil(attempt) {
  return vi.waitFor(attempt, { timeout: 30_000 });
}
