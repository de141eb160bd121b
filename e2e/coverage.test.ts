import { DEFAULT_CONFIG, getCity } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getCard, getField } from './support/app';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/coverage'));

test('a guest sees the 25 pickup cities, and the delivery cities by province', async ({ page }) => {
  await expect(getCard(page, 'Pickup cities').getByRole('listitem')).toHaveCount(25);
  await expect(getCard(getCard(page, 'Delivery cities'), 'Jiangsu')).toContainText('Suzhou');
});

test('a search shows what the consolidated line offers in a city', async ({ page }) => {
  await getField(page, 'Search cities').fill('苏州');

  await expect(getCard(page, 'Suzhou')).toContainText(/Pickup.*Delivery/);
});

test('a city outside the list is served by a dedicated vehicle', async ({ page }) => {
  await getField(page, 'Search cities').fill('lasa');

  await expect(getCard(page, 'Lhasa')).toContainText('A dedicated vehicle serves Lhasa.');
});

test('a search for a county names the county', async ({ page }) => {
  await getField(page, 'Search cities').fill('昆山');

  await expect(getCard(page, 'Suzhou · Kunshan')).toContainText(/Pickup.*Delivery/);
});

test('a delivery city without pickup says so, and offers a dedicated vehicle', async ({ page }) => {
  const { pickupCities, deliveryCities } = DEFAULT_CONFIG.coverage;
  const city = getCity(deliveryCities.find((cityCode) => !pickupCities.includes(cityCode)));

  await getField(page, 'Search cities').fill(city.name);

  await expect(getCard(page, city.english)).toContainText(/No pickup.*Book a dedicated vehicle/);
});
