import { bookOrder, signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';
import map from 'lodash/map';

import {
  buildDeliveryRows,
  buildDeliveryWorkbook,
} from '../apps/server/test/support/delivery-sheets';
import {
  getButton,
  getCard,
  getChoice,
  getField,
  getText,
  openOrder,
  openSignedIn,
  submitSignIn,
} from './support/app';
import { test as baseTest } from './support/fixtures';
import { FAILED_REQUEST_PATTERN } from './support/network';
import { importWorkbook } from './support/order-import';

const test = baseTest.extend({
  /** She is on Home, and has one order from which the app suggests answers. */
  shipper: [
    async ({ page, stack }, provide) => {
      const shipper = await signInShipper(stack);
      await bookOrder(stack, shipper);
      await openSignedIn(page, shipper);
      await provide(shipper);
    },
    { auto: true },
  ],
});

async function listImportedOrders({ api }) {
  const { items } = await api.listOrders({ query: { limit: 100 } });
  return items.filter(({ reference }) => reference);
}

async function getImportedOrder(shipper) {
  const [{ id: orderId }] = await listImportedOrders(shipper);
  return shipper.api.getOrder({ params: { orderId } });
}

async function openPreview(page, orderCount, overrides) {
  await importWorkbook(page, await buildDeliveryWorkbook(orderCount, overrides));
  await getButton(page, 'See prices').click();
}

async function bookOnlyRow(page) {
  await getButton(page, 'Book 1 order').click();
  await expect(getText(page, '1 order booked')).toBeVisible();
}

test('a row shows its own pickup street, although its contact is the default', async ({ page }) => {
  await openPreview(page, 1, { 2: { 发货地址: '苏州市吴中区东吴南路5号' } });

  await expect(getCard(page, 'Row 2')).toContainText('Pickup address 东吴南路5号');
});

test('a row is mended in place, and keeps its changes through a restart', async ({
  page,
  shipper,
}) => {
  await openPreview(page, 1, { 2: { 收货电话: '1390000', 重量: '60吨', 温度: '2~8℃' } });

  await getButton(page, 'Fix').click();
  await getField(page, 'Contact phone').fill('13900000002');
  await getButton(page, /^Save$/).click();
  await getButton(page, 'Fix').click();
  await getField(page, 'Weight').fill('6000');
  await getField(page, 'Volume').fill('15');
  await getChoice(page, /^Frozen ≤/).click();
  await getButton(page, 'Done').click();
  await page.goto('/');
  await getButton(page, 'Continue your import').click();
  await bookOnlyRow(page);

  expect(await getImportedOrder(shipper)).toMatchObject({
    weightKg: 6000,
    tempBand: 'frozen',
    tempRange: null,
    stops: [{ address: { contactName: '仓库值班', contactPhone: '13900000002' } }],
  });
});

test('an import keeps its edits through a session expiry', async ({
  page,
  stack,
  shipper,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 401/);
  await openPreview(page, 2);
  await getButton(getCard(page, 'Row 2'), 'Leave out').click();
  await stack.advanceTime(MINUTE);

  await shipper.api.signOut();
  await getButton(page, 'Sign in again').click();
  await submitSignIn(page, stack, shipper.user.phone);

  await expect(getButton(page, 'Book 1 order')).toBeVisible();
});

test('after lost replies and a restart, only the rest is booked', async ({
  page,
  shipper,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await openPreview(page, 30);
  await page.route('**/v1/order-batches', (route) => route.fetch().then(() => route.abort()));
  await getButton(page, 'Book 30 orders').click();
  await expect(getText(page, 'No answer from the server')).toBeVisible();
  await page.unroute('**/v1/order-batches');

  await page.reload();
  await expect(getText(page, '10 orders booked')).toBeVisible();
  await getButton(page, 'Book 20 orders').click();

  await expect(getText(page, '30 orders booked')).toBeVisible();
  expect(await listImportedOrders(shipper)).toHaveLength(30);
});

test('a reference that is booked after the preview is held back', async ({
  page,
  stack,
  shipper,
}) => {
  await openPreview(page, 2);
  await expect(getButton(page, 'Book 2 orders')).toBeVisible();
  const { number } = await bookOrder(stack, shipper, { reference: 'PO-1002' });

  await getButton(page, 'Book 2 orders').click();

  await expect(getCard(page, 'Row 3')).toContainText(new RegExp(`reference was booked.+${number}`));
  expect(map(await listImportedOrders(shipper), 'reference')).toEqual(['PO-1001', 'PO-1002']);
});

test('a reference that pasted rows repeat is booked only on request', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const lines = buildDeliveryRows(2, { 3: { 订单号: 'po-1001' } }).map((cells) => cells.join('\t'));
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\n'));
  await getButton(page, 'Import orders').click();
  await getButton(page, 'Paste copied rows').click();
  await getButton(page, 'See prices').click();
  await expect(getButton(page, 'Book 1 order')).toBeVisible();

  await getButton(getCard(page, 'Row 3'), 'Book anyway').click();
  await getButton(page, 'Book 2 orders').click();

  await expect(getText(page, '2 orders booked')).toBeVisible();
});

test('a file without references is noticed the second time', async ({ page }) => {
  await openPreview(page, 1, { 2: { 订单号: '' } });
  await bookOnlyRow(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Continue your import')).toBeHidden();

  await openPreview(page, 1, { 2: { 订单号: '' } });

  await expect(getCard(page, 'Row 2')).toContainText('Same address, weight and pickup day');
  await expect(getButton(page, 'No row is ready to book')).toBeDisabled();
});

test('a .csv file gets a message that says what to do', async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);

  await importWorkbook(page, Buffer.from(buildDeliveryRows(2).join('\n')));

  await expect(page.getByRole('alert')).toContainText('.xlsx');
});

test('Book again flags the reference that it copies', async ({ page, stack, shipper }) => {
  const order = await bookOrder(stack, shipper, { reference: 'PO-7' });
  await openOrder(page, { shipper, order });

  await getButton(page, 'Book again').click();

  await expect(getText(page, 'Reference PO-7 is already booked')).toBeVisible();
});
