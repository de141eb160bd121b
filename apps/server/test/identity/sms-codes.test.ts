import { generatePhone, signInShipper } from '@coldchain/dev-server';
import { HOUR, MINUTE, SECOND } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect, vi } from 'vitest';

import { countOutcomes, expectErrorCode, getOutcome, test } from '../support/fixtures';

const PHONE = '13800000000';

const changeSettings = (stack, changes) => Object.assign(stack.server.context.settings, changes);

function requestCode(stack, phone = generatePhone()) {
  return stack.createClient().sendSignInCode({ body: { phone } });
}

function submitCode(stack, code) {
  return stack.createClient().signIn({ body: { phone: PHONE, code, privacyConsent: true } });
}

/** Calls `sendRequest` `count` times while the provider fails. Resolves with the last unsent code. */
async function failRequests(stack, count, sendRequest = () => requestCode(stack, PHONE)) {
  const send = vi.spyOn(stack.smsSender, 'send').mockRejectedValue(new Error('Service down'));
  for (let index = 0; index < count; index += 1)
    await expectErrorCode(sendRequest(), 'unavailable');

  const [, { params }] = send.mock.lastCall;
  send.mockRestore();
  return params.code;
}

describe('a code that failed to send', () => {
  test.for([
    ["the number's limit", {}],
    ["the client address's limit", { smsCodesPerAddressHour: 1 }],
    ['the daily budget', { smsCodesPerDay: 1 }],
  ])('does not count toward %s', async ([, settings], { stack }) => {
    changeSettings(stack, settings);

    await failRequests(stack, 6);

    expect(await getOutcome(requestCode(stack, PHONE))).toBe('ok');
  });

  test('leaves the count of the codes that were sent', async ({ stack }) => {
    changeSettings(stack, { smsCodesPerAddressHour: 2 });
    await requestCode(stack);

    await failRequests(stack, 1);
    await requestCode(stack);

    await expectErrorCode(requestCode(stack), 'rate_limited');
  });

  test('does not sign in', async ({ stack }) => {
    const code = await failRequests(stack, 1);

    await expectErrorCode(submitCode(stack, code), 'code_expired');
  });

  test('leaves the earlier code valid', async ({ stack }) => {
    await requestCode(stack, PHONE);
    await stack.advanceTime(MINUTE);

    await failRequests(stack, 1);

    expect(await getOutcome(submitCode(stack, stack.smsSender.getLatestCode(PHONE)))).toBe('ok');
  });
});

describe('a client address', () => {
  test('gets smsCodesPerAddressHour codes an hour', async ({ stack }) => {
    changeSettings(stack, { smsCodesPerAddressHour: 3 });

    const requests = times(5, () => requestCode(stack));

    expect(await countOutcomes(requests)).toEqual({ ok: 3, rate_limited: 2 });
  });

  test('gets five times its hourly limit in a day', async ({ stack }) => {
    changeSettings(stack, { smsCodesPerAddressHour: 1 });
    for (let count = 0; count < 5; count += 1) {
      await requestCode(stack);
      await stack.advanceTime(HOUR);
    }

    await expectErrorCode(requestCode(stack), 'rate_limited');
  });

  test('causes at most ten times its hourly limit in failed calls', async ({ stack }) => {
    changeSettings(stack, { smsCodesPerAddressHour: 1 });

    await failRequests(stack, 10);

    await expectErrorCode(requestCode(stack), 'rate_limited');
  });
});

describe("a shipper's limit on second-contact codes", () => {
  const requestContactCode = ({ api }) => api.sendSecondContactCode({ body: { phone: PHONE } });

  test('does not count a code that failed to send', async ({ stack }) => {
    const shipper = await signInShipper(stack);

    await failRequests(stack, 6, () => requestContactCode(shipper));

    expect(await getOutcome(requestContactCode(shipper))).toBe('ok');
  });

  test('does not count a refused request', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    await countOutcomes(times(6, () => requestContactCode(shipper)));

    await stack.advanceTime(MINUTE);

    expect(await getOutcome(requestContactCode(shipper))).toBe('ok');
  });
});

test('concurrent requests do not exceed the daily budget', async ({ stack }) => {
  changeSettings(stack, { smsCodesPerDay: 5 });

  const requests = times(20, () => requestCode(stack));

  expect(await countOutcomes(requests)).toEqual({ ok: 5, rate_limited: 15 });
});

describe('once the daily budget is spent', () => {
  async function spendBudget(stack) {
    changeSettings(stack, { smsCodesPerDay: 1 });
    await signInShipper(stack, PHONE);
    await stack.advanceTime(HOUR);
  }

  test('a new number is told to wait until midnight in China', async ({ stack }) => {
    await spendBudget(stack);

    await expect(requestCode(stack)).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: (13 * HOUR) / SECOND },
    });
  });

  test('a new number that was refused just before midnight gets a code at midnight', async ({
    stack,
  }) => {
    const phone = generatePhone();
    await spendBudget(stack);
    await stack.advanceTime(13 * HOUR - SECOND);
    await expectErrorCode(requestCode(stack, phone), 'rate_limited');

    await stack.advanceTime(SECOND);

    expect(await getOutcome(requestCode(stack, phone))).toBe('ok');
  });

  test('a shipper with an account still signs in', async ({ stack }) => {
    await spendBudget(stack);

    expect(await signInShipper(stack, PHONE)).toMatchObject({ isNewUser: false });
  });

  test('the log says so once', async ({ stack }) => {
    const warn = vi.spyOn(stack.server.context.log, 'warn');

    await spendBudget(stack);
    await countOutcomes([requestCode(stack), requestCode(stack, PHONE)]);

    expect(warn.mock.calls).toEqual([[{ smsCodesPerDay: 1 }, 'Daily SMS code budget spent']]);
  });
});
