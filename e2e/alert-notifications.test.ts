import { addColleague, createShipmentInTransit, signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  getButton,
  getCard,
  getText,
  openOrder,
  openSignedIn,
  waitUntilLoaded,
} from './support/app';
import { test } from './support/fixtures';
import { reportExcursion } from './support/notifications';

const getRows = (page) => getCard(page, 'Who was told').getByRole('listitem');

test('Order Detail lists each message, SMS and call as it goes out', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await openOrder(page, shipment);
  await waitUntilLoaded(page);

  await reportExcursion(stack, shipment);
  await expect(getRows(page)).toHaveText([
    /^Driver 测试司机SentText message/,
    /^YouSentIn the app/,
  ]);

  await stack.advanceTime(5 * MINUTE);
  await expect(getRows(page).first()).toHaveText(/^YouSentText message/);

  await stack.advanceTime(10 * MINUTE);
  await expect(getRows(page).filter({ hasText: 'Phone call' })).toHaveText(/^YouDialed/);
});

test('a colleague is listed by her name', async ({ page, stack }) => {
  const owner = await signInShipper(stack);
  const dispatcher = await addColleague(stack, owner, 'dispatcher');
  const { name } = (await owner.api.listMemberNames()).find(({ id }) => id === dispatcher.user.id);
  const shipment = await createShipmentInTransit(stack, { shipper: dispatcher });
  await reportExcursion(stack, shipment);
  await stack.advanceTime(5 * MINUTE);

  await openOrder(page, { ...shipment, shipper: owner });

  await expect(getRows(page).first()).toContainText(`${name}SentText message`);
});

test('a list that failed to load offers a retry', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 500/);
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);
  await page.route('**/alerts/notifications', (route) => route.fulfill({ status: 500, json: {} }));
  await openOrder(page, shipment);

  await expect(getButton(getCard(page, 'Who was told'), /Retry|Try again/)).toBeVisible();
});

test('Me says that a call follows the SMS', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/me');

  await expect(getText(page, 'a phone call follows 10 minutes later')).toBeVisible();
});
