import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name });
export const getField = (scope, name) => scope.getByRole('textbox', { name });
export const getChoice = (scope, name) => scope.getByRole('radio', { name });
export const getCard = (scope, name) => scope.getByRole('group', { name, exact: true });

/** Screens lower in the stack stay in the DOM, so text lookups are limited to what is visible. */
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Waits until a screen is shown and has no skeleton or spinner. */
export async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Writes to the app's device storage before the app starts. */
export async function seedStorage(page, valuesByKey) {
  await page.goto('/health');
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(valuesByKey));
}

/** Opens the account `accountId`, which is the company's for the result of `addColleague`. */
export async function openSignedIn(
  page,
  { token, expiresAt, user, accountId = user.id, api },
  path = '/',
) {
  const userId = user.id;
  const accounts = accountId !== userId && {
    'accounts-v1': { ...(await api.listUserAccounts()), userId, selectedAccountId: accountId },
  };
  await seedStorage(page, { 'session-v1': { token, expiresAt, userId }, ...accounts });
  await page.goto(path);
}

export function openOrder(page, { shipper, order }) {
  return openSignedIn(page, shipper, `/orders/${order.id}`);
}

/** Completes the sign-in screen, which must be open. */
export async function submitSignIn(page, stack, phone) {
  await getField(page, 'Phone number').fill(phone);
  await page.getByRole('checkbox', { name: 'I have read and agree' }).check();
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Code sent')).toBeVisible();
  await getField(page, 'SMS code').fill(stack.smsSender.getLatestCode(phone));
  await getButton(page, 'Sign in').click();
}

/** Goes from the Payment screen to the stand-in checkout page, and presses `buttonName` there. */
export async function completeCheckout(page, buttonName) {
  const checkoutPage = page.waitForEvent('popup');
  await getButton(page, 'Continue to payment').click();
  await expect(getText(await checkoutPage, '¥')).toBeVisible();
  await getButton(await checkoutPage, buttonName).click({ noWaitAfter: true });
}
