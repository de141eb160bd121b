import { bookOrder, createNoShowShipment, signInShipper } from '@coldchain/dev-server';
import { addMs, DAY, HOUR, MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, getChoice, getField, getText, openOrder } from './support/app';
import { buildStops, openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';

const STOPS = buildStops('suzhou', 'nanjing');
const TEXTS = { goodsName: 'Peeled shrimp', driverNote: 'East gate, call ahead' };
const DETAILS = { ...TEXTS, stops: [{ pieces: 120 }, { pieces: 80 }] };
const WAREHOUSE = {
  hasWarehouseDelivery: true,
  warehouseName: 'North depot',
  appointmentNo: 'A-1',
};

async function bookWithDetails(stack) {
  const shipper = await signInShipper(stack);
  const stops = STOPS.map((stop, index) => ({ ...stop, ...DETAILS.stops[index] }));
  return { shipper, order: await bookOrder(stack, shipper, { ...TEXTS, stops }) };
}

test('the details entered in the stepper reach the order', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openDraft(page, { shipper, stops: STOPS, ...WAREHOUSE });

  await getButton(page, /^Goods/).click();
  await getButton(page, /^Details for the driver/).click();
  await getField(page, 'Name of the goods').fill(TEXTS.goodsName);
  await getField(page, 'Note for the driver').fill(TEXTS.driverNote);
  await getField(page, 'Stop 1').fill('120');
  await getField(page, 'Stop 2').fill('80');
  await getButton(page, 'Done').click();
  await getButton(page, /^Extra services/).click();
  await page.getByRole('switch', { name: 'Appointment time' }).check();
  await getChoice(page, '20:00').click();
  await getChoice(page, ':30').click();
  await getButton(page, 'Done').click();

  expect(await submitOrder(page, shipper)).toMatchObject(DETAILS);
  await expect(getCard(page, 'Shipment')).toContainText(/Peeled shrimp.*20:30.*East gate/);
});

test("a plain booking shows none of the driver's fields", async ({ page }) => {
  await openDraft(page, { path: '/book/goods', stops: STOPS });

  await expect(getButton(page, /^Details for the driver/)).toBeVisible();
  await expect(getField(page, /goods|driver|Stop/)).toHaveCount(0);
});

test('the summary warns of an appointment before the forecast arrival', async ({ page, stack }) => {
  const windowStart = addMs(stack.clock.now(), DAY);

  await openDraft(page, {
    ...WAREHOUSE,
    window: { windowStart, windowEnd: addMs(windowStart, HOUR) },
    appointmentAt: addMs(windowStart, 90 * MINUTE),
  });

  await expect(getCard(page, 'Arrival forecast')).toContainText('after the warehouse appointment');
});

test('pieces per stop that do not add up block the step', async ({ page }) => {
  const piecesByStopKey = { suzhou: '120', nanjing: '70' };
  await openDraft(page, { path: '/book/goods', stops: STOPS, piecesByStopKey });

  await getButton(page, 'Next').click();

  await expect(
    getText(page, 'The stops add up to 190, but the order has 200 pieces'),
  ).toBeVisible();
});

test('a new pickup after a no-show needs a later appointment', async ({ page, stack }) => {
  const appointmentAt = addMs(stack.clock.now(), 10 * MINUTE);
  const warehouseDelivery = { name: 'North depot', appointmentNo: 'A-1', appointmentAt };
  await openOrder(page, await createNoShowShipment(stack, { warehouseDelivery }));
  await getButton(page, /^Find another truck/).click();
  await expect(getButton(page, 'Start the search')).toBeDisabled();

  await page.getByRole('switch', { name: 'Appointment time' }).uncheck();
  await page.getByRole('switch', { name: 'Appointment time' }).check();
  await getChoice(page, ':45').click();
  await getButton(page, 'Start the search').click();

  await expect(getCard(page, 'Shipment')).toContainText(/Appointment.*:45/);
});

test('Book again copies the details', async ({ page, stack }) => {
  const { shipper, order } = await bookWithDetails(stack);
  await openOrder(page, { shipper, order });

  await getButton(page, 'Book again').click();
  await getChoice(page, '21:00–24:00').click();

  expect(await submitOrder(page, shipper)).toMatchObject(DETAILS);
});

test("a consignee sees the goods' name and their stop's pieces", async ({ page, stack }) => {
  const { shipper, order } = await bookWithDetails(stack);
  const { token } = await shipper.api.createTrackingLink({ params: { orderId: order.id, seq: 2 } });

  await page.goto(`/track/${token}`);

  await expect(getText(page, 'Peeled shrimp · 80 pieces')).toBeVisible();
});
