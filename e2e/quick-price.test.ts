import { CITY_CODES } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getCard,
  getChoice,
  getField,
  getText,
  seedStorage,
} from './support/app';
import { goToNextStep, openDraft, setLegDistance } from './support/booking';
import { test } from './support/fixtures';

const getService = (page, name) => getButton(page, new RegExp(`^${name}`));

/** Stores the inputs for 2 t frozen from Beijing to Shanghai. */
function seedInputs(page, overrides = {}) {
  const cities = { from: CITY_CODES.beijing, to: CITY_CODES.shanghai, recentCityCodes: [] };
  return seedStorage(page, {
    'quick-price-v1': { ...cities, tempBand: 'frozen', weightKg: '2000', ...overrides },
  });
}

async function openQuickPrice(page, overrides) {
  await seedInputs(page, overrides);
  await page.goto('/quick-price');
}

async function addAddressWithoutCity(page, buttonName) {
  await getButton(page, buttonName).click();
  await getField(page, 'Street address').fill('1 Cold Store Road');
  await getField(page, 'Contact name').fill('Dock office');
  await getField(page, 'Contact phone').fill('10000000000');
  await getButton(page, /^Save$/).click();
}

test.beforeEach(({ stack }) => setLegDistance(stack, 1200));

test('a guest compares three services, which follow her typing without another request', async ({
  page,
}) => {
  const distanceUrls = [];
  page.on(
    'request',
    (request) => request.url().includes('city-distance') && distanceUrls.push(request.url()),
  );
  await page.goto('/');

  await getButton(page, 'Quick price').click();
  await getButton(page, /^From/).click();
  await getButton(page, 'Beijing').click();
  await expectHeading(page, 'Drop-off city');
  await getField(page, 'Search for a city').fill('sh');
  await page.keyboard.press('Enter');
  await getField(page, 'Weight').fill('2000');

  await expect(getService(page, 'Dedicated vehicle')).toContainText(/¥7,176\.00.*arrival.*6\.8 m/);
  await expect(getService(page, 'Consolidated line')).toContainText(/¥2,760\.00.*arrival.*Cut-off/);
  await expect(getService(page, 'Market line')).toContainText(/¥1,518\.00.*Cheapest/);

  await getField(page, 'Weight').fill('1000');
  await getChoice(page, /^Fresh/).click();

  await expect(getService(page, 'Dedicated vehicle')).toContainText(/¥4,200\.00.*4\.2 m/);
  expect(distanceUrls).toHaveLength(1);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the three prices and arrivals are side by side', async ({ page }) => {
    await openQuickPrice(page);
    const arrivalTimes = getText(page, /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d\d:\d\d$/);
    await expect(arrivalTimes).toHaveCount(3);

    const boxes = await Promise.all((await arrivalTimes.all()).map((time) => time.boundingBox()));

    expect(new Set(boxes.map(({ y }) => y)).size).toBe(1);
    await expect(arrivalTimes.last()).toBeInViewport({ ratio: 1 });
  });
});

test('a weight below the minimum is worded as on the summary', async ({ page }) => {
  await openQuickPrice(page, { weightKg: '80' });

  await expect(getService(page, 'Consolidated line')).toContainText(
    /Rated weight\d+ kgThe line's minimum weight/,
  );
});

test("a dedicated vehicle's draft keeps the pickup that its arrival assumed", async ({ page }) => {
  await openQuickPrice(page);

  await getService(page, 'Dedicated vehicle').click();
  await expectHeading(page, 'Pickup and drop-off');
  await page.goto('/book/window');

  await expect(getChoice(page, /^Pickup now/)).toBeChecked();
});

test('swapping the cities shows why a line cannot go', async ({ page }) => {
  await openQuickPrice(page, { to: CITY_CODES.lhasa });

  await getButton(page, 'Swap the cities').click();

  await expect(getCard(page, 'Consolidated line')).toContainText('Does not pick up in Lhasa');
});

test('one tap starts a draft that reaches the same price', async ({ page }) => {
  await openQuickPrice(page, { tempBand: 'chilled' });
  await expect(getService(page, 'Consolidated line')).toContainText('¥2,520.00');

  await getService(page, 'Consolidated line').click();
  await addAddressWithoutCity(page, 'Add pickup address Beijing');
  await addAddressWithoutCity(page, 'Add drop-off stop Shanghai');
  await goToNextStep(page, 'Goods');
  await getField(page, 'Volume').fill('4');

  await expect(getText(page, '¥2,520.00')).toBeVisible();
});

test("the market line's address form lists the markets of the quoted city", async ({ page }) => {
  await openQuickPrice(page);

  await getService(page, 'Market line').click();
  await getButton(page, 'Add drop-off stop').click();

  await expect(getButton(page, '· Shanghai').first()).toBeVisible();
  await expect(getButton(page, '· Beijing')).toHaveCount(0);
});

test('a typed draft is replaced only after a confirmation', async ({ page }) => {
  await seedInputs(page);
  await openDraft(page, { path: '/quick-price', weightKg: '777' });

  await getService(page, 'Dedicated vehicle').click();
  await getButton(page, 'Open draft').click();

  await expect(getButton(page, /^Goods/)).toContainText('777 kg');
});

test('offline, a new pair of cities gets a labelled estimate', async ({ page, context }) => {
  await openQuickPrice(page);
  await expect(getService(page, 'Dedicated vehicle')).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'Swap the cities').click();

  await expect(getText(page, 'rough estimates from the straight line')).toBeVisible();
  await expect(getService(page, 'Dedicated vehicle')).toContainText('¥8,3');
});
