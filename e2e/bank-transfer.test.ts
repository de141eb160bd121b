import {
  confirmBankTransfer,
  createOperationsClient,
  DEV_SETTINGS,
  rejectBankTransfer,
} from '@coldchain/dev-server';
import { formatYuan, toYuanDecimal } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { createBatch, startBatch } from '../apps/server/test/support/batches';
import { getButton, getCard, getChoice, getText, openSignedIn, openTab } from './support/app';
import { test as baseTest } from './support/fixtures';
import { getMessageBanner, openSynced } from './support/notifications';

const test = baseTest.extend({
  batch: async ({ stack }, provide) => provide(await createBatch(stack)),
  transfer: async ({ batch }, provide) =>
    provide(await startBatch(batch, { provider: 'bank_transfer' })),
});

test('a shipper copies the details of a transfer for her cashier', async ({
  page,
  context,
  batch,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSignedIn(page, batch.shipper, '/unpaid-orders');

  await getChoice(page, 'Bank transfer').click();
  await getButton(page, 'Get the transfer details').click();
  await getButton(page, 'Copy for your cashier').click();

  await expect(getText(page, 'Copied the transfer details')).toBeVisible();
  const { accountName, accountNumber, bankName } = DEV_SETTINGS.bankAccount;
  const { items } = await batch.shipper.api.listPayments({ query: {} });
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    `Account name: ${accountName}`,
    `Account number: ${accountNumber}`,
    `Bank: ${bankName}`,
    `Amount (yuan): ${toYuanDecimal(batch.totalFen)}`,
    `Remark (required): ${items[0].providerRef}`,
  ]);
});

test('orders await confirmation until operations record the money', async ({
  page,
  stack,
  batch,
  transfer,
}) => {
  await openSynced(page, batch.shipper, '/');
  await openTab(page, 'Orders');
  await expect(getText(page, 'Awaiting confirmation').first()).toBeVisible();

  await confirmBankTransfer(createOperationsClient(stack), transfer);

  await expect(getMessageBanner(page)).toContainText(`We received ${formatYuan(batch.totalFen)}`);
  await expect(getText(page, 'Awaiting confirmation')).toHaveCount(0);
});

test('the amount to transfer falls when an order moves to another payment', async ({
  page,
  batch,
  transfer,
}) => {
  await openSynced(page, batch.shipper, `/payments/${transfer.id}`);

  const { order } = batch.shipments[0];
  await startBatch(batch, { orderIds: [order.id] });

  await expect(getText(page, `The amount was ${formatYuan(batch.totalFen)}`)).toBeVisible();
  await expect(getCard(page, 'Transfer details')).toContainText(
    toYuanDecimal(batch.totalFen - order.finalFen),
  );
});

test("an order's Payment screen warns of its pending transfer", async ({
  page,
  batch,
  transfer,
}) => {
  await openSignedIn(page, batch.shipper, `/orders/${transfer.orderId}/pay`);

  await expect(getText(page, 'do not pay again')).toBeVisible();
});

test('the Wallet leads back to a transfer, which she cancels', async ({
  page,
  batch,
  transfer,
}) => {
  await openSignedIn(page, batch.shipper, '/wallet');
  await getButton(page, transfer.providerRef).click();

  await getButton(page, 'Cancel the transfer').click();
  await getButton(page.getByRole('dialog'), 'Cancel the transfer').click();

  await expect(getText(page, 'The transfer was cancelled.')).toBeVisible();
  await expect(getButton(page, 'Pay again')).toBeVisible();
});

test("a rejection's message opens the transfer with its reason", async ({
  page,
  stack,
  batch,
  transfer,
}) => {
  await rejectBankTransfer(createOperationsClient(stack), transfer);
  await openSignedIn(page, batch.shipper, '/inbox');

  await getButton(page, 'Bank transfer not confirmed').click();

  await expect(
    getText(page, /The transfer was not confirmed.*No such transfer arrived/),
  ).toBeVisible();
});
