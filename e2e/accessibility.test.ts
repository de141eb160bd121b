import { createRequire } from 'node:module';

import {
  addColleague,
  CITY_CODES,
  createMatchedShipment,
  createNoShowShipment,
  createUnloadedShipment,
  proposeWeight,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { buildDeliveryWorkbook } from '../apps/server/test/support/delivery-sheets';
import { getButton, seedStorage, waitUntilLoaded } from './support/app';
import { openDraft } from './support/booking';
import { test } from './support/fixtures';
import { markMessagesShown } from './support/notifications';
import { importWorkbook } from './support/order-import';
import { createSampleAccount } from './support/sample-account';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

async function listSeriousViolations(page) {
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function switchColorScheme(page, colorScheme) {
  const heading = page.getByRole('heading').first();
  const previousColor = await heading.evaluate((element) => getComputedStyle(element).color);

  // react-native-web can miss a switch that coincides with a render, so the switch is repeated.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(heading).not.toHaveCSS('color', previousColor, { timeout: 3000 });
  }).toPass({ timeout: 20_000 });
}

async function expectAccessibleScreen(page, name) {
  await waitUntilLoaded(page);
  expect.soft(await listSeriousViolations(page), `${name}, light`).toEqual([]);

  await switchColorScheme(page, 'dark');
  expect.soft(await listSeriousViolations(page), `${name}, dark`).toEqual([]);
  await switchColorScheme(page, 'light');
}

async function expectAccessibleScreens(page, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await expectAccessibleScreen(page, name);
  }
}

test.beforeEach(({ page }) => page.addInitScript({ path: AXE_PATH }));

test('no screen has a serious accessibility violation, light or dark', async ({ page, stack }) => {
  test.slow();
  const { shipper, paths } = await createSampleAccount(stack);
  await openDraft(page, { shipper });

  await expectAccessibleScreens(page, paths);
});

test('no state that the sample account lacks has a serious violation', async ({ page, stack }) => {
  test.slow();
  const shipper = await signInShipper(stack);
  await addColleague(stack, shipper, 'dispatcher');
  const { params } = await createUnloadedShipment(stack, { shipper });
  const transfer = await shipper.api.startPayment({ params, body: { provider: 'bank_transfer' } });
  const reweighed = await createMatchedShipment(stack, { shipper });
  await proposeWeight(reweighed, 3000);
  const noShow = await createNoShowShipment(stack, { shipper });
  const cities = { from: CITY_CODES.shanghai, to: CITY_CODES.suzhou, recentCityCodes: [] };
  await seedStorage(page, { 'quick-price-v1': { ...cities, tempBand: 'frozen', weightKg: '800' } });
  await markMessagesShown(page, shipper);
  await openDraft(page, { shipper, serviceType: 'consolidated' });

  await expectAccessibleScreens(page, {
    departures: '/book/window',
    prices: '/quick-price',
    members: '/colleagues',
    'bank-transfer': `/payments/${transfer.id}`,
    'weight-change': `/orders/${reweighed.order.id}`,
    'no-show': `/orders/${noShow.order.id}`,
    home: '/',
  });

  await importWorkbook(page, await buildDeliveryWorkbook(2, { 2: { 收货电话: '139' } }));
  await expect(getButton(page, 'See prices')).toBeEnabled();
  await expectAccessibleScreen(page, 'import-questions');
  await getButton(page, 'See prices').click();
  await expect(getButton(page, 'Book 1 order')).toBeEnabled();
  await expectAccessibleScreen(page, 'import-preview');
});
