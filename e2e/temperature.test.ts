import { readFile } from 'node:fs/promises';

import { createShipmentInTransit, reportReadings, unloadShipment } from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';
import { formatClockTime } from '@coldchain/presentation';
import { expect } from '@playwright/test';
import range from 'lodash/range';

import { getButton, getCard, getChoice, getText, openOrder, openSignedIn } from './support/app';
import { test } from './support/fixtures';

const RED = '#B9231C';

/** One reading a minute, both ends included. */
const buildSteadyReadings = (fromMinute, toMinute, celsius, sensorId) =>
  range(fromMinute, toMinute + 1).map((minute) => [minute, celsius, sensorId]);

const READINGS_WITH_EXCURSION = [
  ...buildSteadyReadings(0, 59, -22),
  ...buildSteadyReadings(60, 80, -12),
  // Without this reading, the step to −20 would make the probe suspect.
  [81, -19],
  ...buildSteadyReadings(82, 240, -20),
];

const getChart = (page) => page.getByRole('img', { name: 'Temperature over time' });
const getReadout = (page) => page.getByTestId('chart-readout');
const getRedPoints = (page) => page.getByTestId('out-of-band-points');
const countRedPoints = async (page) =>
  (await getRedPoints(page).getAttribute('d')).split('M').length - 1;

async function openChart(page, stack, readings) {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, readings);
  await openSignedIn(page, shipment.shipper, `/orders/${shipment.order.id}/temperature`);
  return shipment;
}

/** Drags a finger from the center of the chart. Playwright's own touchscreen can only tap. */
async function dragOnChart(page, { deltaX = 0, deltaY = 0 }) {
  await expect(page.getByTestId('band')).toBeVisible();
  await expect(page.getByTestId('scrub-detector')).toBeVisible();
  const { x, y, width, height } = await getChart(page).boundingBox();
  const session = await page.context().newCDPSession(page);

  for (const step of range(11)) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + (deltaX * step) / 10, y: y + height / 2 + (deltaY * step) / 10 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

test.use({ hasTouch: true });

test('acceptance 6: −12°C for 11 minutes on a frozen band alerts and shows red points', async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await openOrder(page, shipment);
  await reportReadings(stack, shipment, [[0, -12]]);
  await expect(getCard(page, 'Temperature')).toContainText('−12.0°C');

  await reportReadings(stack, shipment, buildSteadyReadings(1, 11, -12));

  await expect(getText(page, 'Temperature alert').first()).toBeVisible();
  await getButton(page, 'View Temperature').click();
  await expect(getRedPoints(page)).toBeVisible();
  await expect(getRedPoints(page)).toHaveAttribute('fill', RED);
  await expect.poll(() => countRedPoints(page)).toBe(12);
});

test('"No readings yet" is replaced by the chart when a reading arrives', async ({
  page,
  stack,
}) => {
  const shipment = await openChart(page, stack, []);
  await expect(getText(page, 'No readings yet').last()).toBeVisible();

  await reportReadings(stack, shipment, [[0, -15]]);

  await expect(getRedPoints(page)).toBeVisible();
});

test('the chart shows gaps and stops', async ({ page, stack }) => {
  await unloadShipment(
    await openChart(page, stack, [
      [0, -20],
      [40, -20],
    ]),
  );

  await expect(page.getByTestId('gaps')).toBeVisible();
  await expect(getText(page, 'No data · front')).toBeVisible();
  await expect(page.getByTestId('stop-marks')).toHaveAttribute('d', /^M/);
  await expect(getCard(page, 'Statistics')).toContainText(/Time with no data\s*40 min/);
});

test('tapping or dragging on the chart reads a value', async ({ page, stack }) => {
  await openChart(page, stack, READINGS_WITH_EXCURSION);

  await dragOnChart(page, { deltaX: -110 });
  await expect(getReadout(page)).toContainText('−22.0°C');

  await getChart(page).tap();
  await expect(getReadout(page)).toContainText('−20.0°C');
});

test('a vertical drag on the chart scrolls the screen', async ({ page, stack }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await openChart(page, stack, buildSteadyReadings(0, 10, -20));

  await dragOnChart(page, { deltaY: -150 });

  await expect(getChoice(page, 'Whole trip')).not.toBeInViewport();
  await expect(getReadout(page)).not.toContainText('°C');
});

test('hiding a sensor removes its line and statistics', async ({ page, stack }) => {
  await openChart(page, stack, [
    ...buildSteadyReadings(0, 5, -20),
    ...buildSteadyReadings(0, 5, -19, 'rear'),
  ]);
  await expect(page.getByTestId('sensor-line')).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'rear' }).click();

  await expect(page.getByTestId('sensor-line')).toHaveCount(1);
  await expect(getCard(page, 'Statistics')).not.toContainText('rear');
});

test('the statistics follow the selected time range', async ({ page, stack }) => {
  await openChart(page, stack, [[0, -25], ...buildSteadyReadings(1, 120, -20)]);
  await expect(getCard(page, 'Statistics')).toContainText(/Minimum\s*−25.0°C/);

  await getChoice(page, '1 h').click();

  await expect(getCard(page, 'Statistics')).toContainText(/Minimum\s*−20.0°C/);
});

test('selecting an excursion zooms the chart to it', async ({ page, stack }) => {
  const { order } = await openChart(page, stack, READINGS_WITH_EXCURSION);
  const [from, to] = [50, 91].map((minute) =>
    formatClockTime(addMs(order.pickedUpAt, minute * MINUTE)),
  );

  await getButton(page, 'Peak −12.0°C · 20 min').click();

  await expect(getReadout(page)).toContainText(new RegExp(`${from} – .*${to}`));
});

test('the CSV can be shared', async ({ page, stack }) => {
  const { order } = await openChart(page, stack, [[0, -20.5]]);

  const { fileName, content } = await downloadFile(page, 'Share CSV');

  expect(fileName).toBe(`${order.number}-temperature.csv`);
  expect(content).toContain(',front,-20.5,In range');
});

test('the PDF report can be shared', async ({ page, stack }) => {
  const { order } = await openChart(page, stack, [[0, -20.5]]);

  const { fileName, content } = await downloadFile(page, 'Share PDF report');

  expect(fileName).toBe(`${order.number}-temperature.pdf`);
  expect(content).toMatch(/^%PDF-.*\/Lang \(en\)/s);
});

test('a sensor with no valid reading keeps the card from showing in range', async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [[0, -20]]);
  await openOrder(page, shipment);
  const card = getCard(page, 'Temperature');
  await expect(card).toContainText('In range');

  await reportReadings(stack, shipment, [[0, null, 'rear']]);

  await expect(card).toContainText('Not all sensors reporting');
  await expect(card).toContainText('No valid reading');
});

test('a suspect probe is named above the chart', async ({ page, stack }) => {
  await openChart(page, stack, [[0, -19], ...buildSteadyReadings(1, 130, -25)]);

  await expect(
    getText(page, /“front” jumped to −25.0°C and did not change for 2 h 9 min/),
  ).toBeVisible();
});

test('a note on a silence alert stays on the chart screen', async ({ page, stack }) => {
  await openChart(page, stack, [[0, -20]]);
  await stack.advanceTime(61 * MINUTE);

  await getButton(page, 'Acknowledge').click();
  await page.getByRole('textbox').fill('Driver says the logger is unplugged');
  await getButton(page.getByRole('dialog'), 'Acknowledge').click();

  await expect(getCard(page, '1 alert acknowledged')).toContainText(
    'Driver says the logger is unplugged',
  );
});
