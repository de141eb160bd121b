import { buildAddress, signInShipper } from '@coldchain/dev-server';
import { DEFAULT_CONFIG, getMarketPlace } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getField, getText } from './support/app';
import { openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';

const PICKUP_PATH = '/book/route/pickup';
const [MARKET] = DEFAULT_CONFIG.markets;

async function pasteMessage(page, message) {
  await getField(page, 'Paste a message').fill(message);
  await getButton(page, 'Fill in the fields').click();
  await expect(getButton(page, 'Fill in the fields')).toBeHidden();
}

test.describe('a message with unplaced text', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(PICKUP_PATH);
    await pasteMessage(page, '陈望舒 13800000021 上海市嘉定区博园路1号 冻鸡 3000，从东门进');
  });

  test('lists that text instead of the success banner', async ({ page }) => {
    await expect(getButton(page, /^Add .* to the street address$/)).toHaveText([
      '冻鸡 3000',
      '从东门进',
    ]);
    await expect(getText(page, 'Check it before you save')).toBeHidden();
  });

  test('adds a piece to the street in one tap', async ({ page }) => {
    await getButton(page, 'Add 从东门进 to the street address').click();

    await expect(getField(page, 'Street address')).toHaveValue('博园路1号 从东门进');
  });
});

test('a pasted extension and landline reach the order', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper, path: PICKUP_PATH });
  await pasteMessage(page, '何小满 18400000031-5276 0571-80001234 上海市嘉定区博园路1号');
  await getButton(page, /^Save$/).click();
  await expect(getText(page, '何小满 18400000031 ext. 5276')).toBeVisible();

  await page.goto('/book/summary');

  expect((await submitOrder(page, shipper)).pickup).toMatchObject({
    contactPhone: '18400000031',
    contactExtension: '5276',
    otherPhones: '0571-80001234',
  });
});

test.describe('a market address on the market line', () => {
  test.beforeEach(async ({ page }) => {
    const pickup = buildAddress(MARKET.cityCode, { ...getMarketPlace(MARKET), text: MARKET.name });
    await openDraft(page, { serviceType: 'market', pickup, path: PICKUP_PATH });
  });

  test('cannot be saved with a shop pasted over it', async ({ page }) => {
    await pasteMessage(page, '崔言蹊 18600000019 北京丰台区菜仓西路21号');

    await getButton(page, /^Save$/).click();

    await expect(getText(page, 'Choose a place from the list')).toBeVisible();
  });

  test('cannot be saved with a shop typed over it', async ({ page }) => {
    await getField(page, 'Street address').fill('菜仓西路21号');

    await getButton(page, /^Save$/).click();

    await expect(getText(page, 'The market line stops only inside a market')).toBeVisible();
  });

  test('takes a typed stall once the shipper says that it is inside', async ({ page }) => {
    await getField(page, 'Street address').fill('东区3-105');

    await getButton(page, 'It is inside the market').click();
    await getButton(page, /^Save$/).click();

    await expectHeading(page, 'Pickup and drop-off');
    await expect(getText(page, `${MARKET.name} 东区3-105`)).toBeVisible();
  });
});
