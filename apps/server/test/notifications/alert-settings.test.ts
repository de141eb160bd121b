import { generatePhone, signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';

async function requestContactCode(stack, shipper, phone = generatePhone()) {
  await shipper.api.sendSecondContactCode({ body: { phone } });
  return { phone, code: stack.smsSender.getLatestCode(phone) };
}

test('concurrent changes to different toggles are all kept', async ({ stack }) => {
  const { api } = await signInShipper(stack);

  await Promise.all([
    api.updateAlertSettings({ body: { matchingEnabled: false } }),
    api.updateAlertSettings({ body: { invoicesEnabled: false } }),
  ]);

  expect(await api.getAlertSettings()).toEqual({
    temperatureEnabled: true,
    matchingEnabled: false,
    unloadingEnabled: true,
    invoicesEnabled: false,
    smsEnabled: true,
    secondContactPhone: null,
    hasVoiceCalls: true,
  });
});

describe('a second contact', () => {
  test('is not stored with an incorrect code', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const { phone, code } = await requestContactCode(stack, shipper);
    const body = { phone, code: code === '000000' ? '000001' : '000000' };

    await expectErrorCode(shipper.api.confirmSecondContact({ body }), 'code_incorrect');

    expect(await shipper.api.getAlertSettings()).toMatchObject({ secondContactPhone: null });
  });

  test("cannot be the shipper's own number", async ({ stack }) => {
    const shipper = await signInShipper(stack);

    await expectErrorCode(
      requestContactCode(stack, shipper, `+86 ${shipper.user.phone}`),
      'invalid_request',
    );
  });
});

describe("a second contact's code", () => {
  test('does not sign in as the contact', async ({ stack }) => {
    const body = await requestContactCode(stack, await signInShipper(stack));

    await expectErrorCode(
      stack.createClient().signIn({ body: { ...body, privacyConsent: true } }),
      'code_expired',
    );
  });

  test('is valid only for the shipper who requested it', async ({ stack }) => {
    const body = await requestContactCode(stack, await signInShipper(stack));
    const otherShipper = await signInShipper(stack);

    await expectErrorCode(otherShipper.api.confirmSecondContact({ body }), 'code_expired');
  });

  test("is rate-limited before the contact's sign-in codes run out", async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const phone = generatePhone();
    for (let count = 0; count < 4; count += 1) {
      await requestContactCode(stack, shipper, phone);
      await stack.advanceTime(MINUTE);
    }

    await expectErrorCode(requestContactCode(stack, shipper, phone), 'rate_limited');
    await expect(signInShipper(stack, phone)).resolves.toHaveProperty('token');
  });
});
