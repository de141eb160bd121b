import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createSettledShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';
import pick from 'lodash/pick';

import {
  expectHeading,
  getButton,
  getCard,
  getChoice,
  getField,
  getText,
  openOrder,
  openSignedIn,
} from './support/app';
import { buildStops, openDraft, setLegDistance, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { startTapCounter } from './support/tap-counter';

const pressFrequentRoute = (page) =>
  getButton(getCard(page, 'Frequent routes'), 'Shanghai → Hangzhou').click();
const chooseLastSlot = (page) => getChoice(page, '21:00–24:00').click();

test('a frequent route is booked for tomorrow in four taps from Home', async ({ page, stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  await openSignedIn(page, shipper);
  const getTapCount = await startTapCounter(page);

  await pressFrequentRoute(page);
  await getChoice(page, 'Tomorrow').click();
  await chooseLastSlot(page);
  const repeatOrder = await submitOrder(page, shipper);

  expect(await getTapCount()).toBe(4);
  expect(repeatOrder.id).not.toBe(order.id);
});

test('Book again copies all but the window and appointment, at the current price', async ({
  page,
  stack,
}) => {
  const shipper = await signInShipper(stack);
  const copiedFields = {
    goodsCategory: 'dairy',
    tempBand: 'fresh',
    weightKg: 1250.5,
    volumeM3: 7.5,
    pieces: 31,
    vehicleLengthM: 9.6,
    reference: 'PO-7',
    receiptReturn: true,
    declaredValueFen: 1_000_050,
  };
  const warehouseDelivery = { name: 'North depot', appointmentNo: 'A-1' };
  const stops = buildStops('suzhou', 'nanjing');
  const order = await bookOrder(stack, shipper, { ...copiedFields, warehouseDelivery, stops });
  setLegDistance(stack, 100);
  await openOrder(page, { shipper, order });

  await getButton(page, 'Book again').click();
  await expect(getText(page, 'Still needed: Pickup time · Extra services')).toBeVisible();
  await chooseLastSlot(page);
  await getField(page, 'Appointment number').fill('A-2');

  expect(await submitOrder(page, shipper)).toMatchObject({
    ...copiedFields,
    ...pick(order, 'serviceType', 'pickup', 'stops'),
    warehouseDelivery: { name: 'North depot', appointmentNo: 'A-2' },
    quoteFen: 200 * 700 + 3000 + 2000 + 5000,
  });
});

test.describe('with a typed draft', () => {
  test.beforeEach(async ({ page, stack }) => {
    const shipper = await signInShipper(stack);
    await bookOrder(stack, shipper);
    await openDraft(page, { shipper, path: '/', weightKg: '777' });
    await pressFrequentRoute(page);
  });

  test('declining Book again keeps the draft', async ({ page }) => {
    await getButton(page, 'Open draft').click();

    await expect(getButton(page, /^Goods/)).toContainText('777 kg');
  });

  test('confirming Book again replaces the draft', async ({ page }) => {
    await getButton(page, 'Replace draft').click();

    await expect(getButton(page, /^Goods/)).toContainText('4 t');
  });
});

test('an unedited copy is replaced without a question', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await bookOrder(stack, shipper);
  await openSignedIn(page, shipper);
  await pressFrequentRoute(page);
  await getButton(page, /^Back$/).click();

  await pressFrequentRoute(page);

  await expectHeading(page, 'Book again');
});

test('Submit leads to the missing appointment number', async ({ page, stack }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const shipper = await signInShipper(stack);
  const warehouseDelivery = { name: 'North depot', appointmentNo: 'A-1' };
  await bookOrder(stack, shipper, { warehouseDelivery });
  await openSignedIn(page, shipper);
  await pressFrequentRoute(page);
  await chooseLastSlot(page);

  await getButton(page, 'Submit').click();

  await expect(getText(page, 'Enter the appointment number')).toBeInViewport({ ratio: 1 });
});

test('the last slot ends at 24:00 in the summary', async ({ page }) => {
  await openDraft(page, { path: '/book-again' });

  await chooseLastSlot(page);

  await expect(getButton(page, /^Pickup time/)).toContainText('21:00–24:00');
});

test.describe('after a saved address was corrected', () => {
  const ADDRESS = buildAddress(CITY_CODES.hangzhou);
  const CORRECTION = { text: '鲜运路7号', contactName: '收货处', contactPhone: '10000000007' };
  let shipper;

  test.beforeEach(async ({ stack }) => {
    shipper = await signInShipper(stack);
    const body = { ...ADDRESS, label: '' };
    const { id: addressId } = await shipper.api.createAddress({ body });
    await bookOrder(stack, shipper, { stops: [ADDRESS] });
    await shipper.api.updateAddress({ params: { addressId }, body: { ...body, ...CORRECTION } });
  });

  test('Book again offers the corrected address', async ({ page }) => {
    await openSignedIn(page, shipper);
    await pressFrequentRoute(page);

    await getButton(page, 'Use the corrected address').click();
    await chooseLastSlot(page);

    expect(await submitOrder(page, shipper)).toMatchObject({ stops: [{ address: CORRECTION }] });
  });

  test('a resumed draft keeps its address until the offer is accepted', async ({ page }) => {
    await openDraft(page, { shipper, path: '/' });

    await getButton(page, 'Continue your draft').click();

    await expect(getButton(page, 'Use the corrected address')).toBeVisible();
    expect(await submitOrder(page, shipper)).toMatchObject({ stops: [{ address: ADDRESS }] });
  });
});

test('the confirmation names the draft that Book again replaces', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const order = await bookOrder(stack, shipper);
  const pickup = buildAddress(CITY_CODES.beijing);
  await openDraft(page, { shipper, pickup, path: `/orders/${order.id}` });

  await getButton(page, 'Book again').click();

  await expect(page.getByRole('dialog')).toContainText('Beijing → Hangzhou');
});
