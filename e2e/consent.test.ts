import {
  createOperationsClient,
  createShipmentInTransit,
  SAMPLE_OPERATOR,
  signInShipper,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect } from '@playwright/test';
import omit from 'lodash/omit';

import {
  expectHeading,
  getButton,
  getCard,
  getField,
  getText,
  openSignedIn,
  seedStorage,
} from './support/app';
import { test } from './support/fixtures';
import { blockApiRequests, ENDED_SESSION_PATTERN, FAILED_REQUEST_PATTERN } from './support/network';

const getPrompt = (page) => page.getByRole('dialog', { name: 'Your privacy' });
const setOperator = (stack) =>
  createOperationsClient(stack).setConfigOverride({ body: { operator: SAMPLE_OPERATOR } });

async function pressAndConfirm(page, name) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
  await expect(getText(page, 'Sign in to continue')).toBeVisible();
}

test.beforeEach(({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(ENDED_SESSION_PATTERN);
  return seedStorage(page, { 'privacy-consent-v1': null });
});

test('a guest who declines browses coverage, and the app requests only the config', async ({
  page,
  baseURL,
}) => {
  const urls = new Set();
  page.on('request', (request) => urls.add(request.url()));
  page.on('websocket', (socket) => urls.add(socket.url()));
  await page.goto('/');

  await getButton(getPrompt(page), 'Decline and browse').click();
  await getButton(page, /coverage/i).click();

  await expect(page).toHaveURL('/coverage');
  const dataUrls = [...urls].filter((url) => url.includes('/v1/') || !url.startsWith(baseURL));
  expect(dataUrls).toEqual([`${baseURL}/v1/config`]);
});

for (const answer of ['Agree and continue', 'Decline and browse']) {
  test(`the prompt does not return after "${answer}"`, async ({ page }) => {
    await page.goto('/');
    await getButton(getPrompt(page), answer).click();

    await page.reload();

    await expect(getButton(page, /^Dedicated vehicle/)).toBeVisible();
    await expect(getPrompt(page)).toBeHidden();
  });
}

test('a tap on the backdrop or Escape does not answer the prompt', async ({ page }) => {
  await page.goto('/');
  await getButton(getPrompt(page), 'Decline and browse').click({ trial: true });

  await page.mouse.click(100, 20);
  await page.keyboard.press('Escape');
  await page.reload();

  await expect(getPrompt(page)).toBeVisible();
});

test('the prompt returns after the user has read a document', async ({ page }) => {
  await page.goto('/');
  await getButton(getPrompt(page), 'User agreement').click();
  await expectHeading(page, 'User agreement');

  await getButton(page, 'Back').click();

  await expect(getPrompt(page)).toBeVisible();
});

for (const [path, field] of [
  ['/sign-in', 'Phone number'],
  ['/book/route/pickup', 'Contact phone'],
]) {
  test(`${path} shows its form only after consent`, async ({ page }) => {
    await page.goto(path);
    await expectHeading(page, 'Your privacy');
    await expect(getField(page, field)).toBeHidden();

    await getButton(page, 'Agree and continue').click();

    await expect(getField(page, field)).toBeVisible();
  });
}

test('a session without a stored answer counts as consent, also after sign-out', async ({
  page,
  stack,
}) => {
  await openSignedIn(page, await signInShipper(stack), '/me');

  await pressAndConfirm(page, 'Sign out');
  await page.goto('/sign-in');

  await expect(getField(page, 'Phone number')).toBeVisible();
});

test('withdrawing consent signs out, and sign-in asks for it again', async ({ page, stack }) => {
  await openSignedIn(page, await signInShipper(stack), '/me');

  await pressAndConfirm(page, 'Withdraw consent');
  await page.goto('/sign-in');

  await expectHeading(page, 'Your privacy');
});

test('a tracking page has no prompt, and loads the map only on request', async ({
  page,
  stack,
}) => {
  const { shipper, params } = await createShipmentInTransit(stack);
  const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq: 1 } });
  await page.goto(`/track/${token}`);
  await expect(getButton(page, 'Show map')).toBeVisible();
  await expect(getPrompt(page)).toBeHidden();
  await expect(getCard(page, 'Route map')).toBeHidden();

  await getButton(page, 'Show map').click();

  await expect(getCard(page, 'Route map')).toBeVisible();
});

for (const path of ['/privacy', '/user-agreement']) {
  test(`${path} names the operator and its contact`, async ({ page, stack }) => {
    await setOperator(stack);

    await page.goto(path);

    for (const value of Object.values(SAMPLE_OPERATOR))
      await expect(getText(page, value)).toBeVisible();
  });
}

test('the policy says so while the operator is unset', async ({ page }) => {
  await page.goto('/privacy');

  await expect(getText(page, 'The operator has not published')).toBeVisible();
});

test("the ICP filing number in a guest's Me opens the ministry's lookup", async ({
  page,
  stack,
}) => {
  await setOperator(stack);
  await page.addInitScript(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await page.goto('/me');
  await getButton(page, 'Decline and browse').click();

  await page.getByRole('link', { name: SAMPLE_OPERATOR.icpFilingNumber }).click();

  expect(await page.evaluate(() => window.openedUrl)).toBe('https://beian.miit.gov.cn/');
});

test('the policy opens offline with a cached config that lacks operator', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const state = { data: omit(DEFAULT_CONFIG, 'operator'), dataUpdatedAt: 1, status: 'success' };
  const queries = [{ queryKey: ['config'], queryHash: '["config"]', state }];
  await seedStorage(page, { 'query-cache-v1': { queries } });
  await blockApiRequests(page);

  await page.goto('/privacy');

  await expect(getText(page, 'The operator has not published')).toBeVisible();
});

test('"Not now" in the location purpose dialog leaves the search, with no error', async ({
  page,
}) => {
  await page.goto('/book/route/pickup');
  await getButton(page, 'Agree and continue').click();
  await getButton(page, 'Use my location').click();

  await getButton(page.getByRole('dialog', { name: 'Location permission' }), 'Not now').click();

  await expect(getButton(page, 'Use my location')).toBeEnabled();
  await expect(getText(page, 'Search for the city instead')).toBeHidden();
});
