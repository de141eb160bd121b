import {
  createShipmentInTransit,
  payShipment,
  reportPosition,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { DAY, HOUR } from '@coldchain/domain';
import fc from 'fast-check';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { readReportText } from '../support/files';
import { isolatedTest, START_TIME, test } from '../support/fixtures';
import { getCsvText, listCsvValues, sendReports } from '../support/reports';
import {
  getConditions,
  getHistory,
  getRecord,
  getTimeAtMinute,
  ingestReadings,
  listAlertKinds,
  listExcursions,
} from '../support/temperature';

const listUnpackedRows = (stack) =>
  queryRows(
    stack,
    'select at from readings union all select at from positions union all select at from reports',
  );

async function packTelemetry(stack) {
  await stack.advanceTime(12 * HOUR + 1);
  expect(await listUnpackedRows(stack)).toEqual([]);
}

/** Each uploads `[minute, celsius]` tuples of the sensor `front`, and resolves with the rejected rows. */
const UPLOADS = [
  ['readings', reportReadings],
  [
    'reports',
    async (stack, shipment, tuples) => {
      const reports = tuples.map(([minute, front]) => [minute, { front }]);
      return (await sendReports(stack, shipment, reports)).rejected;
    },
  ],
];

/** A trip that was unloaded at the time of its last reading, and then packed. */
async function createPackedShipment(stack, upload, tuples) {
  const shipment = await createShipmentInTransit(stack);
  await upload(stack, shipment, tuples);
  await unloadShipment(shipment);
  await packTelemetry(stack);
  return shipment;
}

/** An excursion, a probe fault, a suspect plateau and noise. */
function getSampleCelsius(minute) {
  if (minute > 30 && minute < 50) return -11.5;
  if (minute > 70 && minute < 75) return -127;
  if (minute > 200 && minute < 340) return -25;
  return -20 - ((minute * 40) % 7) / 10;
}

isolatedTest('packing changes no chart, CSV, report or condition', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const minutes = range(0, 700, 0.25).filter((minute) => minute < 100 || minute > 130);
  for (const batch of chunk(minutes, 1000)) {
    await reportReadings(
      stack,
      shipment,
      batch.map((minute) => [minute, getSampleCelsius(minute)]),
    );
    await sendReports(
      stack,
      shipment,
      batch.map((minute) => [minute, { T1: getSampleCelsius(minute) }, shipment.order.pickup]),
    );
    await reportPosition(stack, shipment, shipment.order.pickup);
  }
  await unloadShipment(shipment);
  await stack.server.worker.drain();
  await stack.clock.setTime(getTimeAtMinute(3000));
  const readViews = () =>
    Promise.all([
      ...[getRecord, getCsvText, getConditions, getHistory].map((read) => read(shipment)),
      getRecord(shipment, { from: getTimeAtMinute(110), to: getTimeAtMinute(600) }),
      readReportText(shipment, 'en'),
    ]);
  const views = await readViews();

  await stack.server.worker.drain();

  expect(await listUnpackedRows(stack)).toEqual([]);
  expect(await readViews()).toEqual(views);
});

test.for(UPLOADS)(
  'late %s complete an excursion with packed ones',
  async ([, upload], { stack }) => {
    const shipment = await createPackedShipment(stack, upload, [
      [1, -12],
      [20, -20],
    ]);

    await upload(stack, shipment, [[12, -12]]);

    expect(await listAlertKinds(shipment)).toEqual(['excursion']);
  },
);

test.for(UPLOADS)('late %s split a packed excursion', async ([, upload], { stack }) => {
  const shipment = await createPackedShipment(
    stack,
    upload,
    [1, 5, 20].map((minute) => [minute, -12]),
  );

  await upload(stack, shipment, [[2, -20]]);

  expect(await listExcursions(shipment)).toMatchObject([{ startedAt: getTimeAtMinute(5) }]);
});

test.for(UPLOADS)(
  'packed %s accept a repeat and reject another value',
  async ([, upload], { stack }) => {
    const shipment = await createPackedShipment(stack, upload, [
      [1, -20],
      [2, -21],
    ]);

    const rejected = await upload(stack, shipment, [
      [1, -20],
      [2, -5],
    ]);

    expect(rejected).toEqual([{ index: 1, code: 'conflict' }]);
    expect(await listCsvValues(shipment)).toEqual(['front -20', 'front -21']);
  },
);

test('a late probe joins the packed report of its time', async ({ stack }) => {
  const shipment = await createPackedShipment(stack, sendReports, [[1, { front: -20 }]]);

  await sendReports(stack, shipment, [[1, { front: -5, rear: -19 }]]);
  const unpackedValues = await listCsvValues(shipment);
  await packTelemetry(stack);

  expect(unpackedValues).toEqual(['front -20', 'rear -19']);
  expect(await listCsvValues(shipment)).toEqual(unpackedValues);
});

test('any order of uploads and packing keeps the first value of each time', async ({ stack }) => {
  const reading = fc.tuple(
    fc.nat(20).map((day) => day * 24 * 60),
    fc.integer({ min: -25, max: -19 }),
  );
  const batches = fc.array(fc.array(reading, { minLength: 1 }), { minLength: 1, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(batches, async (uploads) => {
      await stack.clock.setTime(START_TIME);
      const shipment = await createShipmentInTransit(stack);
      await stack.clock.setTime(getTimeAtMinute(20 * 24 * 60));
      await unloadShipment(shipment);

      for (const tuples of uploads) {
        await ingestReadings(shipment, tuples);
        await packTelemetry(stack);
      }

      const readings = sortBy(uniqBy(uploads.flat(), 0), 0);
      expect(await listCsvValues(shipment)).toEqual(
        readings.map(([, celsius]) => `front ${celsius}`),
      );
    }),
    { numRuns: 10 },
  );
});

test("another shipper's database role reaches no block", async ({ stack }) => {
  const shipment = await createPackedShipment(stack, sendReports, [[1, { front: -20 }]]);
  const listBlocks = ({ user }) =>
    stack.server.context.getShipperDb(user.id).selectFrom('telemetryBlocks').selectAll().execute();

  expect(await listBlocks(shipment.shipper)).toHaveLength(1);
  expect(await listBlocks(await signInShipper(stack))).toEqual([]);
});

test("a block's reports from after the unloading stay hidden", async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await sendReports(stack, shipment, [[1, { front: -20 }]]);
  await unloadShipment(shipment);
  await sendReports(stack, shipment, [[2, { front: 5 }, shipment.order.pickup]]);

  await packTelemetry(stack);

  expect(await getConditions(shipment)).toMatchObject({
    latestReadings: [{ celsius: -20 }],
    position: null,
  });
});

test("account deletion erases packed positions, and hides the vehicle's", async ({
  stack,
  operations,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await reportPosition(stack, shipment, shipment.order.pickup);
  await sendReports(stack, shipment, [[1, { front: -20 }, shipment.order.pickup]]);
  await payShipment(stack, await unloadShipment(shipment));
  await packTelemetry(stack);

  await shipment.shipper.api.deleteAccount();

  expect(await queryRows(stack, 'select table_name from telemetry_blocks')).toEqual([
    { tableName: 'reports' },
  ]);
  expect(await operations.getOrderForOperations({ params: shipment.params })).toMatchObject({
    conditions: { position: null },
  });
});

test('a damaged block does not stop the packing of other series', async ({ stack }) => {
  const shipment = await createPackedShipment(stack, reportReadings, [
    [1, -20],
    [3, -20],
  ]);
  await queryRows(stack, `update telemetry_blocks set data = ''`);
  await queryRows(
    stack,
    `insert into readings select series_key, first_at + interval '1 minute', -20, now(), account_id from telemetry_blocks`,
  );
  await ingestReadings(shipment, [[2, -20, 'rear']]);

  await stack.advanceTime(DAY);

  expect(await listUnpackedRows(stack)).toHaveLength(1);
});

isolatedTest(
  'an emptied partition is dropped, and a late upload creates it again',
  async ({ stack }) => {
    const shipment = await createPackedShipment(stack, reportReadings, [[2, -20]]);
    // Has the effect that vacuum has on its size, but does not depend on other transactions.
    await queryRows(stack, 'truncate readings');

    await stack.advanceTime(30 * DAY);
    const partitions = await queryRows(stack, `select to_regclass('readings_2027_01') as name`);
    await reportReadings(stack, shipment, [[1, -21]]);

    expect(partitions).toEqual([{ name: null }]);
    expect(await listCsvValues(shipment)).toEqual(['front -21', 'front -20']);
  },
);
