import { bookOrder, buildAddress, signInShipper } from '@coldchain/dev-server';
import { computeHaversineKm, DEFAULT_CONFIG, formatYuan, getMarketPlace } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import { expect } from '@playwright/test';

import { getButton, getCard, getChoice, getText } from './support/app';
import { buildStops, openDraft, setLegDistance, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { FAILED_REQUEST_PATTERN } from './support/network';

const DETOUR_STOPS = buildStops('beijing', 'suzhou', 'nanjing');

const listStopCities = ({ stops }) => stops.map(({ address }) => address.city);

test('the best usable coupon is preselected', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await shipper.api.claimGift();
  setLegDistance(stack, 200);
  await openDraft(page, { shipper });

  await expect(getCard(page, 'Price')).toContainText('−¥100.00');

  expect(await submitOrder(page, shipper)).toMatchObject({ quoteFen: 109_600 });
});

test('a coupon that does not apply is disabled and says why', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const coupons = await shipper.api.claimGift();
  setLegDistance(stack, 200);
  await bookOrder(stack, shipper, {
    couponId: coupons.find(({ valueFen }) => valueFen === 10_000).id,
  });

  await openDraft(page, { shipper, path: '/book/coupon' });

  await expect(getChoice(page, /^¥300.00.*¥6,804.00 below the minimum/)).toBeDisabled();
  await expect(getChoice(page, /^¥100.00.*Used on another order/)).toBeDisabled();
  await expect(getChoice(page, /^¥20.00/)).toBeChecked();
});

test('the coupon step shows a failed request as an error', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.route('**/v1/coupons', (route) => route.abort());

  await openDraft(page, { shipper: await signInShipper(stack), path: '/book/coupon' });

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getText(page, 'No coupons')).toBeHidden();
});

test('the coupon step offers the unclaimed gift', async ({ page, stack }) => {
  setLegDistance(stack, 200);
  await openDraft(page, { shipper: await signInShipper(stack), path: '/book/coupon' });

  await getButton(page, 'Welcome gift').click();
  await getButton(page, 'Claim').click();

  await expect(getChoice(page, /^¥100.00/)).toBeChecked();
});

test('the summary shows markets, streets, contacts, declared value and warehouse', async ({
  page,
}) => {
  const [market] = DEFAULT_CONFIG.markets;
  const pickup = buildAddress(market.cityCode, { ...getMarketPlace(market), text: '东区3-105' });
  const warehouse = {
    hasWarehouseDelivery: true,
    warehouseName: 'North depot',
    appointmentNo: 'A-1',
  };

  await openDraft(page, { pickup, declaredValueYuan: '20万', ...warehouse });

  await expect(getButton(page, /^Pickup and drop-off/)).toContainText(
    new RegExp(`${market.english}.*东区3-105.*仓库值班 10000000000.*Hangzhou.*冷链物流园`),
  );
  await expect(getButton(page, /^Extra services/)).toContainText(/¥200,000.00.*North depot · A-1/s);
});

test('one tap switches to the consolidated line at the price shown', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  setLegDistance(stack, 200);
  await openDraft(page, { shipper });

  await expect(getButton(page, 'Switch to')).toHaveText([
    /Consolidated line.*¥1,148.85.*¥47.15 less/,
  ]);
  await getButton(page, 'Switch to').click();

  expect(await submitOrder(page, shipper)).toMatchObject({
    serviceType: 'consolidated',
    quoteFen: 114_885,
  });
});

test('a load between two markets is booked on the market line', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const [pickup, stop] = DEFAULT_CONFIG.markets.map((market) =>
    buildAddress(market.cityCode, getMarketPlace(market)),
  );
  setLegDistance(stack, 200);
  await openDraft(page, { shipper, pickup, stops: [{ ...stop, key: 'market' }] });

  await getButton(page, 'Switch to Market line').click();

  expect(await submitOrder(page, shipper)).toMatchObject({
    serviceType: 'market',
    quoteFen: 63_187,
  });
});

test('a consolidated order to an unserved city switches to dedicated', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper, serviceType: 'consolidated', stops: buildStops('lhasa') });
  await expect(page.getByRole('alert')).toContainText('does not deliver to Lhasa');

  await getButton(page, 'Switch to a dedicated vehicle').click();

  expect(await submitOrder(page, shipper)).toMatchObject({ serviceType: 'dedicated' });
});

test('the shorter stop order saves exactly what it offered', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  stack.distanceProvider.measureLeg = async (from, to) => ({
    distanceKm: 2 * computeHaversineKm(from, to),
    durationSec: 3600,
    estimated: false,
  });
  const detourOrder = await bookOrder(stack, shipper, { stops: DETOUR_STOPS });
  await openDraft(page, { shipper, stops: DETOUR_STOPS });
  const offerText = await getText(page, 'Another stop order saves').textContent();

  await getButton(page, 'Reorder the stops').click();
  const order = await submitOrder(page, shipper);

  const savedKm = formatNumber(detourOrder.distanceKm - order.distanceKm);
  expect(offerText).toContain(
    `${savedKm} km and ${formatYuan(detourOrder.quoteFen - order.quoteFen)}`,
  );
  expect(listStopCities(order)).toEqual(['苏州市', '南京市', '北京市']);
});

test('stops keep their order unless the offer is accepted', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper, stops: DETOUR_STOPS });
  await expect(getButton(page, 'Reorder the stops')).toBeVisible();

  expect(listStopCities(await submitOrder(page, shipper))).toEqual(['北京市', '苏州市', '南京市']);
});
