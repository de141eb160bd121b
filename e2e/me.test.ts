import { createShipmentInTransit, signInShipper } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getChoice,
  getField,
  getText,
  openSignedIn,
  submitSignIn,
} from './support/app';
import { test } from './support/fixtures';
import { reportExcursion } from './support/notifications';

test('the company name is saved to the profile', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openSignedIn(page, shipper, '/me');

  await getButton(page, 'Edit company name').click();
  await getField(page, 'Company name').fill(' 示例冷冻食品有限公司 ');
  await getButton(page, 'Save').click();

  await expect(getText(page, '示例冷冻食品有限公司')).toBeVisible();
  expect(await shipper.api.getProfile()).toMatchObject({ companyName: '示例冷冻食品有限公司' });
});

test('the language changes in the app and in the profile', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openSignedIn(page, shipper, '/me');

  await getChoice(page, '简体中文').click();

  await expectHeading(page, '我的');
  await expect
    .poll(shipper.api.getProfile)
    .toMatchObject({ language: 'zh', isLanguageChosen: true });
});

test('signing in applies the language chosen on another device', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await shipper.api.updateProfile({ body: { language: 'zh' } });
  await stack.advanceTime(MINUTE);
  await page.goto('/sign-in');

  await submitSignIn(page, stack, shipper.user.phone);

  await expectHeading(page, '冷链货运');
});

test('Follow device replaces the language chosen on another device', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await shipper.api.updateProfile({ body: { language: 'zh' } });
  await openSignedIn(page, shipper, '/me');

  await getChoice(page, '跟随系统').click();

  await expect.poll(shipper.api.getProfile).toMatchObject({ isLanguageChosen: false });
  await expect(getChoice(page, 'Follow device')).toBeChecked();
});

test("correcting the second contact's number withdraws Code sent", async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/me');
  await getButton(page, 'Add a second contact').click();
  await getField(page, 'Phone number').fill('13700000001');
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Code sent to 137 0000 0001')).toBeVisible();

  await getField(page, 'Phone number').fill('13700000002');

  await expect(getText(page, 'Code sent')).toBeHidden();
});

test('a confirmed second contact gets the SMS for an unacknowledged alert', async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await openSignedIn(page, shipment.shipper, '/me');

  await getButton(page, 'Add a second contact').click();
  await getField(page, 'Phone number').fill('+86 137-0000-0001');
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Code sent')).toBeVisible();
  await getField(page, 'SMS code').fill(stack.smsSender.getLatestCode('13700000001'));
  await getButton(page, 'Confirm contact').click();
  await expect(getText(page, /^137 0000 0001$/)).toBeVisible();
  await reportExcursion(stack, shipment);
  await stack.advanceTime(5 * MINUTE);

  const alertSms = stack.smsSender.outbox.filter(
    ({ template }) => template === 'temperature_alert',
  );
  expect(alertSms.map(({ phone }) => phone).sort()).toEqual([
    '13700000001',
    shipment.shipper.user.phone,
  ]);
});

test('a toggle that cannot be saved reverts with an error', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  await openSignedIn(page, await signInShipper(stack), '/me');
  const smsSwitch = page.getByRole('switch', { name: 'Text unanswered alerts' });
  await expect(smsSwitch).toBeChecked();
  await page.route('**/v1/me/alert-settings', (route) =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );

  await smsSwitch.click();

  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await expect(smsSwitch).toBeChecked();
});
