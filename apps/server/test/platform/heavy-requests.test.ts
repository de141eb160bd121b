import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

import { buildPath, ENDPOINTS, MAX_RECEIPT_IMAGE_BYTES } from '@coldchain/contract';
import {
  createShipmentInTransit,
  createUnloadedShipment,
  reportReadings,
  uploadReceipt,
} from '@coldchain/dev-server';
import { addMs, DAY } from '@coldchain/domain';
import noop from 'lodash/noop';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import {
  MAX_DOWNLOAD_BYTES,
  MAX_UPLOAD_BYTES_PER_CALLER,
  STALL_TIMEOUT_MS,
} from '../../src/platform/http/transfer-limits';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { countOutcomes, getOutcome, test as stackTest, waitUntil } from '../support/fixtures';
import { createImage, uploadImage } from '../support/paperwork';
import {
  createShipmentWithReadings,
  ELEVEN_WARM_MINUTES,
  listExcursions,
} from '../support/temperature';

const test = stackTest.extend({
  /** Sends a request's headers, and neither sends its body nor reads its response. */
  async openRequest({ stack }, use) {
    const requests = [];

    await use(async (endpoint, token, { headers, ...input }) => {
      const request = sendHttpRequest(stack.getUrl() + buildPath(endpoint, input), {
        agent: false,
        method: endpoint.method,
        headers: { ...headers, authorization: `Bearer ${token}` },
      });
      requests.push(request);
      request.on('error', noop).on('response', noop).flushHeaders();

      const [serverRequest, serverResponse] = await once(stack.server.http.server, 'request');
      return { request, serverRequest, serverResponse, serverSocket: serverRequest.socket };
    });

    for (const request of requests) request.destroy();
  },
});

function waitForTransferStart({ serverSocket }) {
  return waitUntil(() => expect(serverSocket.timeout).toBe(STALL_TIMEOUT_MS));
}

async function expireStallTimeout(transfer) {
  await waitForTransferStart(transfer);
  transfer.serverSocket.emit('timeout');
}

test.for(['getStatementTotals', 'getStatementWorkbook'])(
  'slow calls of %s leave database connections for detection',
  async (methodName, { stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const input = { params: { month: '2027-01' }, query: { language: 'en' } };
    const releaseLocks = await holdLocks(stack, 'lock table allocations');
    const outcomes = countOutcomes(times(25, () => shipment.shipper.api[methodName](input)));
    await waitForBlockedQueries(stack, 1);

    await reportReadings(stack, shipment, ELEVEN_WARM_MINUTES);
    const excursions = await listExcursions(shipment);
    await releaseLocks();

    expect(excursions).toHaveLength(1);
    expect(await outcomes).toEqual({ ok: 25 });
  },
);

test("a shipper's slow queries do not block another shipper's chart", async ({ stack }) => {
  const { shipper: busyShipper } = await createShipmentInTransit(stack);
  const { shipper, params } = await createShipmentInTransit(stack);
  const releaseLocks = await holdLocks(stack, 'lock table allocations');
  const slowRequests = times(5, () => busyShipper.api.listInvoiceableMonths());
  await waitForBlockedQueries(stack, 1);

  const outcome = await getOutcome(shipper.api.getTemperatureRecord({ params, query: {} }));
  await Promise.all([releaseLocks(), ...slowRequests]);

  expect(outcome).toBe('ok');
});

test('ten reports requested at once all succeed', async ({ stack }) => {
  const { shipper, params } = await createShipmentInTransit(stack);

  const requests = times(10, () => shipper.api.getTemperatureReport({ params, query: {} }));

  expect(await countOutcomes(requests)).toEqual({ ok: 10 });
});

describe('an upload', () => {
  function openUpload(openRequest, { carrier, params }, byteCount = MAX_RECEIPT_IMAGE_BYTES) {
    return openRequest(ENDPOINTS.uploadReceipt, carrier.key, {
      params: { ...params, seq: 1 },
      query: { signer: '门卫' },
      headers: { 'content-type': 'image/jpeg', 'content-length': byteCount },
    });
  }

  async function exhaustUploadCapacity(openRequest, shipment) {
    const uploads = [];
    while (uploads.length < MAX_UPLOAD_BYTES_PER_CALLER / MAX_RECEIPT_IMAGE_BYTES) {
      uploads.push(await openUpload(openRequest, shipment));
    }
    await Promise.all(uploads.map(waitForTransferStart));
    return uploads;
  }

  test('among forty at once succeeds', async ({ stack }) => {
    const shipment = await createUnloadedShipment(stack);
    const photo = Buffer.concat([await createImage().jpeg().toBuffer()], 2 * 1024 * 1024);

    expect(await countOutcomes(times(40, () => uploadImage(shipment, photo)))).toEqual({ ok: 40 });
  });

  test("beyond its carrier's capacity stays unread while other carriers upload", async ({
    stack,
    openRequest,
  }) => {
    const shipment = await createUnloadedShipment(stack);
    await exhaustUploadCapacity(openRequest, shipment);

    const { serverRequest } = await openUpload(openRequest, shipment);
    await uploadReceipt(await createUnloadedShipment(stack));

    expect(serverRequest.readableFlowing).toBeNull();
  });

  test('that stalls releases its capacity', async ({ stack, openRequest }) => {
    const shipment = await createUnloadedShipment(stack);
    const [stalledUpload] = await exhaustUploadCapacity(openRequest, shipment);

    await expireStallTimeout(stalledUpload);

    expect(await getOutcome(uploadReceipt(shipment))).toBe('ok');
  });

  test('is dropped if its client disconnects while it is queued', async ({
    stack,
    openRequest,
  }) => {
    const shipment = await createUnloadedShipment(stack);
    const image = await createImage().jpeg().toBuffer();
    const releaseLocks = await holdLocks(stack, 'lock table receipts');
    await openRequest(ENDPOINTS.getTemperatureReport, shipment.shipper.token, shipment);
    await waitForBlockedQueries(stack, 1);
    const { request, serverRequest, serverResponse } = await openUpload(
      openRequest,
      shipment,
      image.length,
    );
    request.end(image);
    await once(serverRequest, 'end');

    request.destroy();
    await once(serverResponse, 'close');
    await releaseLocks();

    expect(await uploadReceipt(shipment, { signer: '收货员' })).toMatchObject({ signer: '收货员' });
  });
});

describe('an unread CSV', () => {
  /** The file exceeds the buffers of the operating system. */
  async function openLargeCsv(stack, openRequest) {
    const shipment = await createShipmentWithReadings(stack, [[0, -20, '冷'.repeat(30)]]);
    await stack.clock.setTime(addMs(stack.clock.now(), DAY));
    await queryRows(
      stack,
      `insert into readings (sensor_key, at, celsius, received_at, account_id)
       select sensor_key, at + n * interval '1 s', celsius, received_at, account_id
       from readings, generate_series(1, 80000) as n`,
    );

    const download = await openRequest(
      ENDPOINTS.getTemperatureCsv,
      shipment.shipper.token,
      shipment,
    );
    await waitUntil(() => expect(download.serverSocket.writableNeedDrain).toBe(true));
    return { ...shipment, download };
  }

  test("does not block its shipper's next request", async ({ stack, openRequest }) => {
    const { shipper } = await openLargeCsv(stack, openRequest);

    expect(await getOutcome(shipper.api.listInvoiceableMonths())).toBe('ok');
  });

  test('is disconnected when it stalls', async ({ stack, openRequest }) => {
    const { download } = await openLargeCsv(stack, openRequest);

    await expireStallTimeout(download);

    expect(download.serverSocket.destroyed).toBe(true);
  });
});

test('beyond the memory limit, the shipper with the most unread bytes loses her oldest download', async ({
  stack,
  openRequest,
}) => {
  const shipments = [await createUnloadedShipment(stack), await createUnloadedShipment(stack)];
  for (const shipment of shipments) await uploadReceipt(shipment);
  await queryRows(stack, 'update receipts set image = $1', [Buffer.alloc(MAX_DOWNLOAD_BYTES / 3)]);
  const downloads = [];

  for (const { shipper, params } of [shipments[0], ...times(3, () => shipments[1])]) {
    const download = await openRequest(ENDPOINTS.getReceiptImage, shipper.token, {
      params: { ...params, seq: 1 },
    });
    await waitForTransferStart(download);
    downloads.push(download);
  }

  expect(downloads.map(({ serverSocket }) => serverSocket.destroyed)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});
