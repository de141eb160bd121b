import { signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';

const PHONE = '13800000000';

async function requestCode(stack) {
  await stack.createClient().sendSignInCode({ body: { phone: PHONE } });
  return stack.smsSender.getLatestCode(PHONE);
}

function submitCode(stack, code, phone = PHONE) {
  return stack.createClient().signIn({ body: { phone, code, privacyConsent: true } });
}

test('only the first sign-in of a number creates an account', async ({ stack }) => {
  const first = await signInShipper(stack, PHONE);
  await stack.advanceTime(MINUTE);
  const second = await signInShipper(stack, PHONE);

  expect(first.isNewUser).toBe(true);
  expect(second).toMatchObject({ isNewUser: false, user: { id: first.user.id } });
});

test('a formatted phone number signs in to the same account', async ({ stack }) => {
  const session = await submitCode(stack, await requestCode(stack), '+86 138-0000-0000');

  expect(session.user.phone).toBe(PHONE);
});

test.for([false, undefined])(
  'sign-in is refused when privacyConsent is %s',
  async (privacyConsent, { stack }) => {
    const body = { phone: PHONE, code: await requestCode(stack), privacyConsent };

    await expectErrorCode(stack.createClient().signIn({ body }), 'invalid_request');
  },
);

test('a code works only once', async ({ stack }) => {
  const code = await requestCode(stack);
  await submitCode(stack, code);

  await expectErrorCode(submitCode(stack, code), 'code_expired');
});

test('a code expires after five minutes', async ({ stack }) => {
  const code = await requestCode(stack);
  await stack.advanceTime(5 * MINUTE);

  await expectErrorCode(submitCode(stack, code), 'code_expired');
});

test('five incorrect attempts invalidate a code', async ({ stack }) => {
  const code = await requestCode(stack);
  const incorrectCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expectErrorCode(submitCode(stack, incorrectCode), 'code_incorrect');
  }

  await expectErrorCode(submitCode(stack, code), 'code_expired');
});

test('sign-out revokes the token', async ({ stack }) => {
  const { api } = await signInShipper(stack);
  await api.signOut();

  await expectErrorCode(api.getProfile(), 'unauthorized');
});

test("signing in again keeps the account's language", async ({ stack }) => {
  const { api } = await signInShipper(stack, PHONE);
  await api.updateProfile({ body: { language: 'en' } });
  await stack.advanceTime(MINUTE);

  const { user } = await signInShipper(stack, PHONE);

  expect(user).toMatchObject({ language: 'en', isLanguageChosen: true });
});
