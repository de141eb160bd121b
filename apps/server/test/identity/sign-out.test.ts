import { removeSignature } from '@coldchain/contract';
import { signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { expectErrorCode, getOutcome, sharedStackTest as test } from '../support/fixtures';

function revokeSession(stack, { token }) {
  return stack.createClient().revokeSession({ body: { unsignedToken: removeSignature(token) } });
}

describe('a token without its signature', () => {
  test('revokes its cached session', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    await shipper.api.getProfile();

    await revokeSession(stack, shipper);

    await expectErrorCode(shipper.api.getProfile(), 'unauthorized');
  });

  test('leaves a later session of the same shipper valid', async ({ stack }) => {
    const firstSession = await signInShipper(stack);
    await stack.advanceTime(MINUTE);
    const secondSession = await signInShipper(stack, firstSession.user.phone);

    await revokeSession(stack, firstSession);

    expect(await getOutcome(secondSession.api.getProfile())).toBe('ok');
  });

  test('can be sent again after a lost reply', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    await revokeSession(stack, shipper);

    expect(await getOutcome(revokeSession(stack, shipper))).toBe('ok');
  });

  test('does not authenticate', async ({ stack }) => {
    const { token } = await signInShipper(stack);

    await expectErrorCode(stack.createClient(removeSignature(token)).getProfile(), 'unauthorized');
  });
});
