import { buildAddress } from '@coldchain/dev-server';
import { DEFAULT_CONFIG, getCenterPlace, getMarketPlace } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getText } from './support/app';
import { buildStops, openDraft } from './support/booking';
import { test } from './support/fixtures';

const toStop = (place) => ({ ...buildAddress(place.cityCode, place), key: 'stop' });
const XINFADI = toStop(getMarketPlace(DEFAULT_CONFIG.markets[0]));

test('the same market at both ends cannot be submitted', async ({ page }) => {
  await openDraft(page, { serviceType: 'market', pickup: XINFADI, stops: [XINFADI] });

  await expect(page.getByRole('alert')).toContainText('Pickup and drop-off are the same place');
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test('a stop without a known location leads to its address', async ({ page }) => {
  const stops = [...buildStops('suzhou'), toStop(getCenterPlace('653100', '653132'))];
  await openDraft(page, { stops });
  await expect(page.getByRole('alert')).toContainText('The price needs an exact location');

  await getButton(page, 'Edit the address').click();

  await expectHeading(page, 'Drop-off address');
  await expect(getText(page, 'Kashgar · Cenling')).toBeVisible();
});

test('a market street that the server refuses leads to a dedicated price', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  const shop = { ...toStop(getMarketPlace(DEFAULT_CONFIG.markets[1])), text: '冷链路8号' };
  stack.geocoder.searchPlaces = async () => [{ ...shop, lat: shop.lat + 0.2 }];
  expectedConsoleErrors.push(/422/);
  await openDraft(page, { serviceType: 'market', pickup: XINFADI, stops: [shop] });
  await expect(page.getByRole('alert')).toContainText('is not a listed market');

  await getButton(page, 'Switch to a dedicated vehicle').click();

  await expect(getButton(page, 'Submit')).toBeEnabled();
});
