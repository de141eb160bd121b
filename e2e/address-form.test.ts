import { buildAddress, CITY_CODES } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getField, getText, seedStorage } from './support/app';
import { goToNextStep } from './support/booking';
import { test } from './support/fixtures';

const PICKUP_PATH = '/book/route/pickup';

async function openFormWithTypedText(page) {
  await page.goto('/');
  await getButton(page, /^Dedicated vehicle/).click();
  await goToNextStep(page, 'Pickup and drop-off');
  await getButton(page, 'Add pickup address').click();
  await getField(page, 'Street address').fill('8 Harbor Road');
}

test('a message on the clipboard fills every field for a guest', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(PICKUP_PATH);
  await page.evaluate(() =>
    navigator.clipboard.writeText('明早送到 常州市钟楼区菜运路62号 找徐见山 138 0000 0057'),
  );

  await getButton(page, 'Paste from clipboard').click();

  await expect(getText(page, 'Changzhou · Zhonglou')).toBeVisible();
  await expect(getText(page, 'Jiangsu')).toBeVisible();
  await expect(getField(page, 'Street address')).toHaveValue('菜运路62号');
  await expect(getField(page, 'Contact name')).toHaveValue('徐见山');
  await expect(getField(page, 'Contact phone')).toHaveValue('13800000057');
});

test('a message with an ambiguous city leaves the city to the shipper', async ({ page }) => {
  await page.goto(PICKUP_PATH);

  await getField(page, 'Paste a message').fill('朝阳区鲜运路7号 何未定 13500000112');
  await getButton(page, 'Fill in the fields').click();

  await expect(getText(page, 'Not recognized: City')).toBeVisible();
  await expect(getField(page, 'City or market')).toBeVisible();
});

test("a geocoder's suggestion fills the street address", async ({ page }) => {
  await page.goto(PICKUP_PATH);

  await getField(page, 'City or market').fill('苏州星湖街8号');
  await getButton(getCard(page, 'Places'), /^星湖街8号/).click();

  await expect(getField(page, 'Street address')).toHaveValue('星湖街8号');
});

test('a district can be chosen while the geocoder fails', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/503/);
  stack.geocoder.searchPlaces = () => Promise.reject(new Error('Geocoder unavailable'));
  await page.goto(PICKUP_PATH);

  await getField(page, 'City or market').fill('昆山');
  await expect(getText(page, 'Street search is unavailable')).toBeVisible();
  await getButton(page, /^Suzhou · Kunshan/).click();

  await expect(page.getByRole('radio', { name: 'Kunshan' })).toBeChecked();
});

test('editing a non-market address for the market line opens the directory', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^Market line/).click();
  const draft = await page.evaluate(() => JSON.parse(localStorage.getItem('draft-v1')));
  await seedStorage(page, { 'draft-v1': { ...draft, pickup: buildAddress(CITY_CODES.suzhou) } });
  await page.goto(PICKUP_PATH);

  await getField(page, 'City or market').fill('新发地');
  await getButton(getCard(page, 'Market directory'), /^Xinfadi/).click();

  await expect(getText(page, 'Xinfadi Produce Market')).toBeVisible();
  await expect(getText(page, 'Produce market · Beijing · Fengtai')).toBeVisible();
  await expect(getButton(page, 'Change')).toBeVisible();
});

test("the device's location is converted from WGS-84 and fills the pickup", async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 31.2304, longitude: 121.4737 });
  await page.goto(PICKUP_PATH);

  await getButton(page, 'Use my location').click();

  await expect(getField(page, 'Street address')).toHaveValue(/^31\.234\d°N 121\.484\d°E$/);
});

test('a denied location falls back to the search', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto(PICKUP_PATH);

  await getButton(page, 'Use my location').click();

  await expect(getText(page, 'Location access is off')).toBeVisible();
  await expect(getField(page, 'City or market')).toBeEditable();
});

test("a drop-off does not offer the device's location", async ({ page }) => {
  await page.goto('/book/route/new');

  await expect(getField(page, 'City or market')).toBeVisible();
  await expect(getButton(page, 'Use my location')).toBeHidden();
});

test("the browser's Back keeps typed text if the shipper keeps editing", async ({ page }) => {
  await openFormWithTypedText(page);

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Street address')).toHaveValue('8 Harbor Road');
});

test('Back leaves the form once the shipper discards her changes', async ({ page }) => {
  await openFormWithTypedText(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expectHeading(page, 'Pickup and drop-off');
});
