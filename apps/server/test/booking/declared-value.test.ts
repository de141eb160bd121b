import {
  bookOrder,
  buildOrderRequest,
  createOperationsClient,
  signInShipper,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect } from 'vitest';

import { expectErrorCode, getOutcome, sharedStackTest } from '../support/fixtures';

const { maxDeclaredValueFen } = DEFAULT_CONFIG.accountTerms;
const OVER_LIMIT = { declaredValueFen: maxDeclaredValueFen + 1 };

const test = sharedStackTest.extend({
  shipper: async ({ stack }, use) => use(await signInShipper(stack)),
});

test('a booking can declare the limit', async ({ stack, shipper }) => {
  const order = await bookOrder(stack, shipper, { declaredValueFen: maxDeclaredValueFen });

  expect(order.declaredValueFen).toBe(100_000_000);
});

test('a booking above the limit is refused with that limit', async ({ stack, shipper }) => {
  const body = { ...(await buildOrderRequest(stack, shipper)), ...OVER_LIMIT };

  await expect(shipper.api.bookOrder({ body })).rejects.toMatchObject({
    code: 'declared_value_too_high',
    details: { maxDeclaredValueFen },
  });
});

test("a guest's quote above the limit is refused", async ({ stack }) => {
  const guest = { api: stack.createClient() };

  await expectErrorCode(buildOrderRequest(stack, guest, OVER_LIMIT), 'declared_value_too_high');
});

test("an exception raises only its account's limit", async ({ stack, shipper }) => {
  await createOperationsClient(stack).setTermExceptions({
    params: { accountId: shipper.user.id },
    body: { exceptions: { maxDeclaredValueFen: 2 * maxDeclaredValueFen }, reason: 'Ships tuna' },
  });

  expect(await getOutcome(bookOrder(stack, shipper, OVER_LIMIT))).toBe('ok');
  await expectErrorCode(
    bookOrder(stack, await signInShipper(stack), OVER_LIMIT),
    'declared_value_too_high',
  );
});
