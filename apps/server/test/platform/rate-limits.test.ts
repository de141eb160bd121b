import { ENDPOINTS } from '@coldchain/contract';
import { generatePhone } from '@coldchain/dev-server';
import { DAY, HOUR, MINUTE, SECOND } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect, test as baseTest } from 'vitest';

import { holdLocks } from '../support/database';
import { sharedStackTest as test, startStack } from '../support/fixtures';

const MAX_CODES_PER_ADDRESS_AND_HOUR = 60;
const PROXY_ADDRESS = '192.0.2.1';

/** Injects a request for a new phone number, without a socket, and returns its status code. */
async function requestCodeFrom(stack, remoteAddress, forwardedFor) {
  const { statusCode } = await stack.server.http.inject({
    method: 'POST',
    url: ENDPOINTS.sendSignInCode.path,
    body: { phone: generatePhone() },
    headers: forwardedFor && { 'x-forwarded-for': forwardedFor },
    remoteAddress,
  });
  return statusCode;
}

async function exhaustHourlyLimit(stack, remoteAddress, forwardedFor) {
  const requests = times(MAX_CODES_PER_ADDRESS_AND_HOUR, () =>
    requestCodeFrom(stack, remoteAddress, forwardedFor),
  );
  expect(new Set(await Promise.all(requests))).toEqual(new Set([200]));
}

test.for([
  { name: 'minute', maxCount: 1, windowMs: MINUTE, intervalMs: SECOND },
  { name: 'hour', maxCount: 5, windowMs: HOUR, intervalMs: MINUTE },
  { name: 'day', maxCount: 10, windowMs: DAY, intervalMs: HOUR },
])(
  'a number gets $maxCount codes per $name',
  async ({ maxCount, windowMs, intervalMs }, { stack }) => {
    const body = { phone: generatePhone() };
    const requestCode = () => stack.createClient().sendSignInCode({ body });
    for (let count = 0; count < maxCount; count += 1) {
      await requestCode();
      await stack.advanceTime(intervalMs);
    }
    const remainingMs = windowMs - maxCount * intervalMs;

    await expect(requestCode()).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: remainingMs / SECOND },
    });
    await stack.advanceTime(remainingMs);
    await expect(requestCode()).resolves.toEqual({ resendAfterSeconds: 60 });
  },
);

describe('without a proxy', () => {
  test.for([
    ['198.51.100.1', '198.51.100.2', 200],
    ['198.51.100.3', '::ffff:198.51.100.3', 429],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:2::1', '2001:db8:0:3::1', 200],
  ])(
    'after 60 codes for %s, a request from %s gets %i',
    async ([firstAddress, secondAddress, expectedStatus], { stack }) => {
      await exhaustHourlyLimit(stack, firstAddress);

      expect(await requestCodeFrom(stack, secondAddress)).toBe(expectedStatus);
    },
  );

  test('X-Forwarded-For is ignored', async ({ stack }) => {
    await exhaustHourlyLimit(stack, '198.51.100.4');

    expect(await requestCodeFrom(stack, '198.51.100.4', '203.0.113.1')).toBe(429);
  });

  test('an excess request is refused without waiting for a lock', async ({ stack }) => {
    await exhaustHourlyLimit(stack, '198.51.100.5');
    await holdLocks(stack, 'select from rate_limits for update');

    expect(await requestCodeFrom(stack, '198.51.100.5')).toBe(429);
  });
});

const proxyTest = baseTest.extend({
  stack: [
    async ({}, use) => {
      const stack = await startStack({ trustProxy: PROXY_ADDRESS });
      await exhaustHourlyLimit(stack, PROXY_ADDRESS, '203.0.113.1');
      await use(stack);
      await stack.close();
    },
    { scope: 'file' },
  ],
});

describe('behind a proxy, after 60 codes for 203.0.113.1', () => {
  proxyTest.for([
    ['that client', 429, PROXY_ADDRESS, '203.0.113.1'],
    ['another client', 200, PROXY_ADDRESS, '203.0.113.2'],
    ['that client with its own X-Forwarded-For', 429, PROXY_ADDRESS, '203.0.113.3, 203.0.113.1'],
    ['that client on a direct connection', 429, '203.0.113.1', '203.0.113.4'],
  ])('%s gets %i', async ([, expectedStatus, remoteAddress, forwardedFor], { stack }) => {
    expect(await requestCodeFrom(stack, remoteAddress, forwardedFor)).toBe(expectedStatus);
  });
});
