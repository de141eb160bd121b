import { expect } from '@playwright/test';

import { getButton, getCard, getField } from './support/app';
import { enableBaiduMap, getMapElement } from './support/baidu';
import { test } from './support/fixtures';

async function openPicker(page) {
  await page.goto('/book/route/pickup');
  await getButton(page, 'Pick on map').click();
}

test('a tap on the Baidu map fills in the address at that point', async ({ page }) => {
  await enableBaiduMap(page);
  await openPicker(page);

  await getMapElement(page).click();
  await expect(page.getByRole('dialog')).toContainText('Suzhou');
  await getButton(page, 'Use this place').click();

  await expect(getField(page, 'Street address')).toHaveValue(/31\.3000°N 120\.6000°E/);
});

test("a failed lookup does not leave the previous tap's place to confirm", async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  await openPicker(page);
  const map = getCard(page, 'Map to pick a place on');
  await map.click();
  await expect(getButton(page, 'Use this place')).toBeEnabled();
  await page.route(/\/v1\/places\/reverse/, (route) => route.abort());

  await map.click({ position: { x: 40, y: 40 } });

  await expect(page.getByRole('dialog')).toContainText('Cannot reach the server');
  await expect(getButton(page, 'Use this place')).toBeDisabled();
});
