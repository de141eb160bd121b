import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import {
  bookOrder,
  createCarrier,
  createSettledShipment,
  DEV_SETTINGS,
  requestInvoice,
  signInShipper,
} from '@coldchain/dev-server';
import { expect, onTestFinished } from 'vitest';

import { test } from './support/fixtures';
import { createImage, createPdf } from './support/paperwork';

const EXAMPLE_TIMEOUT_MS = 30_000;

async function readExample(pageName) {
  const page = await readFile(new URL(`../../../docs/${pageName}`, import.meta.url), 'utf8');
  const source = Array.from(page.matchAll(/^```js\n(.*?)^```$/gms), ([, code]) => code).join('\n');
  const expectedLines = Array.from(source.matchAll(/^\/\/ Output: (.*)$/gm), ([, line]) => line);
  return { source, expectedLines };
}

/** Runs `source` with Node in a temporary directory that holds `files`. Returns its output lines. */
async function runExample(source, { env, files }) {
  const cwd = await mkdtemp(join(tmpdir(), 'coldchain-docs-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const [name, content] of Object.entries({ ...files, 'example.mjs': source })) {
    await writeFile(join(cwd, name), content);
  }

  const options = { cwd, env, timeout: EXAMPLE_TIMEOUT_MS };
  const { stdout } = await promisify(execFile)(process.execPath, ['example.mjs'], options);
  return stdout.trim().split('\n');
}

test("the carrier page's example drives an order from offer to receipt", async ({ stack }) => {
  // The example dates its readings by the system clock.
  await stack.clock.setTime(new Date().toISOString());
  const carrier = await createCarrier(stack);
  const shipper = await signInShipper(stack);
  const { source, expectedLines } = await readExample('carrier-api.md');

  async function bookAfterVehicleRegistration() {
    const listVehicles = async () => (await carrier.api.listVehicles({ query: {} })).items;
    await expect.poll(listVehicles, { timeout: EXAMPLE_TIMEOUT_MS }).toHaveLength(1);
    return bookOrder(stack, shipper);
  }

  const [outputLines, order] = await Promise.all([
    runExample(source, {
      env: { API_URL: stack.getUrl(), CARRIER_KEY: carrier.key },
      files: { 'receipt.jpg': await createImage().jpeg().toBuffer() },
    }),
    bookAfterVehicleRegistration(),
  ]);

  expect(outputLines).toEqual(expectedLines);
  expect(await shipper.api.getOrder({ params: { orderId: order.id } })).toMatchObject({
    status: 'unloaded',
    receiptCount: 1,
  });
});

test("the operations page's example has the effects that the page describes", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  for (const reference of ['first', 'second']) {
    const { order } = await createSettledShipment(stack, { shipper, reference });
    await requestInvoice(shipper, [order.id]);
  }
  const { source, expectedLines } = await readExample('operations-api.md');

  const [carrierKey, ...outputLines] = await runExample(source, {
    env: { API_URL: stack.getUrl(), OPERATIONS_KEY: DEV_SETTINGS.operationsKey },
    files: { 'invoice.pdf': await createPdf() },
  });

  const { items: invoices } = await shipper.api.listInvoices({ query: {} });
  expect(outputLines).toEqual(['second: settled, 0 fen due', ...expectedLines]);
  expect(await shipper.api.listCoupons()).toMatchObject([{ valueFen: 5000 }]);
  expect(invoices).toMatchObject([{ state: 'rejected' }, { state: 'issued' }]);
  expect((await shipper.api.getConfig()).rates.receiptReturnFen).toBe(2500);
  expect((await stack.createClient(carrierKey).listTrips({ query: {} })).items).toEqual([]);
});
