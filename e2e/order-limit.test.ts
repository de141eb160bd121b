import { bookOrder, copyRows, signInShipper } from '@coldchain/dev-server';
import { MAX_OPEN_ORDERS } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton } from './support/app';
import { openDraft } from './support/booking';
import { test } from './support/fixtures';

let cancelOneOrder;

test.beforeEach(async ({ page, stack, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(/status of 422/);
  const shipper = await signInShipper(stack);
  const { id: orderId } = await bookOrder(stack, shipper);
  await copyRows(
    stack,
    { table: 'orders', predicate: `id = '${orderId}'`, copyCount: MAX_OPEN_ORDERS - 1 },
    { id: 'gen_random_uuid()', request_id: 'gen_random_uuid()' },
  );
  cancelOneOrder = () => shipper.api.cancelOrder({ params: { orderId } });
  await openDraft(page, { shipper });
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
});

test('a booking past the limit states the limit and what to do', async ({ page }) => {
  await expect(page.getByRole('alert')).toContainText(
    'limit of 2,000 active orders. Pay for an unloaded order or cancel one',
  );
});

test('the refused draft is booked after a cancellation', async ({ page }) => {
  await cancelOneOrder();

  await getButton(page, 'Submit').click();

  await expectHeading(page, 'Finding a truck');
});
