/** Cold starts, offline, on the device storage that 027778d wrote. See releases/README.md. */
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import countBy from 'lodash/countBy';

import { expectHeading, getChoice } from './support/app';
import { test } from './support/fixtures';
import { blockApiRequests, FAILED_REQUEST_PATTERN } from './support/network';

function readFixture(name) {
  return JSON.parse(readFileSync(new URL(`releases/027778d/${name}`, import.meta.url), 'utf8'));
}

const { capturedAt, entries } = readFixture('storage.json');
const STORED_TEXT = Object.values(entries).join();
const NUMBER_PATTERN = /[−¥]?\d+(?:[.,:]\d+)*/g;

/** Values that the app formats differently, as `[released, current]`. */
const FORMAT_CHANGES = [
  ['2027-02-08', '2月8日'],
  ['2027-03-10', '3月10日'],
  ['4,000 公斤', '4 吨'],
  ['卸货地 1\n杭州', '卸货地\n杭州'],
];

function applyFormatChanges(releasedText) {
  return FORMAT_CHANGES.reduce(
    (text, [released, current]) => text.replaceAll(released, current),
    releasedText,
  );
}

const countNumbers = (text) => countBy(text.match(NUMBER_PATTERN));

/** The numbers and stored strings of `releasedLines` that `text` lacks. Wording is free to change. */
function listMissingValues(releasedLines, text) {
  const counts = countNumbers(text);
  const releasedCounts = countNumbers(applyFormatChanges(releasedLines.join('\n')));
  const missingNumbers = Object.entries(releasedCounts)
    .filter(([number, releasedCount]) => (counts[number] ?? 0) < releasedCount)
    .map(([number]) => number);
  const missingStrings = releasedLines.filter(
    (line) => STORED_TEXT.includes(JSON.stringify(line)) && !text.includes(line),
  );
  return [...missingNumbers, ...missingStrings];
}

test.beforeEach(async ({ page, browserClock, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await page.goto('/health');
  await page.evaluate((releasedEntries) => {
    localStorage.clear();
    Object.assign(localStorage, releasedEntries);
  }, entries);

  await browserClock.setSystemTime(capturedAt);
  // `context.setOffline` would also block the bundle, which a phone has installed.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.routeWebSocket('**/v1/live', (socket) => socket.close());
  await blockApiRequests(page);
});

for (const { name, path, lines, fieldValues } of readFixture('screens.json')) {
  test(`the ${name} screen shows the values that the release showed`, async ({ page }) => {
    await page.goto(path);

    const body = page.locator('body');
    await expect.poll(async () => listMissingValues(lines, await body.innerText())).toEqual([]);
    const fields = await page.getByRole('textbox').all();
    expect(await Promise.all(fields.map((field) => field.inputValue()))).toEqual(
      expect.arrayContaining(fieldValues.filter(Boolean)),
    );
  });
}

test('the draft keeps its choices', async ({ page }) => {
  await page.goto('/book/goods');

  await expect(getChoice(page, '水产海鲜')).toBeChecked();
  await expect(getChoice(page, /^冷冻/)).toBeChecked();
});

test("the chosen language overrides the device's", async ({ page }) => {
  await page.goto('/me');

  await expectHeading(page, '我的');
  await expect(getChoice(page, '简体中文')).toBeChecked();
});

test('the session and the message cursor stay stored', async ({ page }) => {
  await page.goto('/me');
  await expectHeading(page, '我的');

  expect(await page.evaluate(() => ({ ...localStorage }))).toMatchObject({
    'session-v1': entries['session-v1'],
    'last-message-seq-v1': '9',
  });
});
