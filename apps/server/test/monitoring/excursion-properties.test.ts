import { buildReadings, createMatchedShipment, unloadShipment } from '@coldchain/dev-server';
import { addMs, getElapsedMs, getTempLimits, MINUTE } from '@coldchain/domain';
import fc from 'fast-check';
import map from 'lodash/map';
import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import { expect } from 'vitest';

import { test } from '../support/cluster';
import { queryRows } from '../support/database';
import { tempTargetArbitrary } from '../support/temp-targets';

const SENSOR_IDS = ['door', 'front', 'rear'];
/** Minutes count from pickup. */
const UNLOADING_MINUTE = 45;
const MAX_SKEW_MINUTES = 5;
/** The rounds: before pickup, during pickup, two in transit, during unloading, after unloading. */
const LAST_ROUND = 5;

const upload = fc.record({ round: fc.nat(LAST_ROUND), serverIndex: fc.nat(1), sortKey: fc.nat() });

/** The limits, warm and cold values of distinct severity, and probe faults. */
function defineCelsius({ min, max }) {
  const lowest = Math.max(min, -40);
  const addOffsets = (celsius, offsets) => offsets.map((offset) => round(celsius + offset, 1));
  const outerValues = [...addOffsets(max, [0.1, 2, 5]), 70, ...addOffsets(lowest, [-0.2, -3])];

  return fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(lowest, (lowest + max) / 2, max) },
    { weight: 7, arbitrary: fc.constantFrom(...outerValues) },
    { weight: 1, arbitrary: fc.constantFrom(85, -127, 3276.7, 4294967294) },
  );
}

const defineReadingLog = (limits) =>
  fc.uniqueArray(
    fc.record({
      sensorId: fc.constantFrom(...SENSOR_IDS),
      minute: fc.integer({ min: -MAX_SKEW_MINUTES, max: UNLOADING_MINUTE + MAX_SKEW_MINUTES }),
      celsius: defineCelsius(limits),
      uploads: fc.array(upload, { minLength: 1, maxLength: 2 }),
    }),
    { selector: ({ sensorId, minute }) => `${sensorId} ${minute}`, maxLength: 90, size: 'max' },
  );

const tripArbitrary = tempTargetArbitrary.chain((target) => {
  const limits = getTempLimits(target);
  return defineReadingLog(limits).map((log) => ({ target, limits, log }));
});

/** The excursion rule, written without the domain package. */
function computeExpectedExcursions(log, { min, max }) {
  const getDeviation = ({ celsius }) => Math.max(celsius - max, min - celsius);
  const excursions = [];

  for (const sensorId of SENSOR_IDS) {
    const readings = sortBy(log, 'minute')
      .filter((reading) => reading.sensorId === sensorId && Math.abs(reading.celsius) <= 70)
      .filter(({ minute }) => minute >= 0 && minute <= UNLOADING_MINUTE);
    let run = [];

    for (const reading of [...readings, { minute: null, celsius: max }]) {
      if (reading.celsius < min || reading.celsius > max) {
        run.push(reading);
        continue;
      }
      if (run.length > 0 && run.at(-1).minute - run[0].minute > 10) {
        const peakCelsius = maxBy(run, getDeviation).celsius;
        const [startedAt, lastAt, recoveredAt] = map([run[0], run.at(-1), reading], 'minute');
        excursions.push({ sensorId, startedAt, lastAt, recoveredAt, peakCelsius });
      }
      run = [];
    }
  }
  return sortBy(excursions, 'startedAt', 'sensorId');
}

function selectBatch(log, round, serverIndex) {
  const rows = log.flatMap(({ uploads, ...reading }) =>
    uploads.map((fields) => ({ ...reading, ...fields })),
  );
  // Until departure, the server would refuse a reading that is too far ahead of its clock.
  const getRound = (row) => (row.minute > MAX_SKEW_MINUTES ? Math.max(row.round, 2) : row.round);

  return sortBy(rows, 'sortKey')
    .filter((row) => getRound(row) === round && row.serverIndex === serverIndex)
    .map(({ minute, celsius, sensorId }) => [minute, celsius, sensorId]);
}

/** Both servers store a batch and run detection, all at the same time. */
async function uploadRound(servers, shipment, log, round) {
  const uploads = servers.map(async (server, serverIndex) => {
    const readings = buildReadings(shipment, selectBatch(log, round, serverIndex));
    if (readings.length === 0) return;

    const { rejected } = await server
      .createClient(shipment.carrier.key)
      .ingestReadings({ body: { readings } });
    expect(rejected).toEqual([]);
  });
  await Promise.all([...uploads, ...servers.map((server) => server.drainWorker())]);
}

async function runShipment(stack, servers, target, log) {
  const shipment = await createMatchedShipment(stack, target);
  const { carrier, params } = shipment;

  await uploadRound(servers, shipment, log, 0);
  await stack.server.worker.drain();
  await Promise.all([carrier.api.recordPickup({ params }), uploadRound(servers, shipment, log, 1)]);
  await carrier.api.recordDeparture({ params });

  await stack.clock.setTime(addMs(stack.clock.now(), UNLOADING_MINUTE * MINUTE));
  await uploadRound(servers, shipment, log, 2);
  await uploadRound(servers, shipment, log, 3);

  const [unloadedShipment] = await Promise.all([
    unloadShipment(shipment),
    uploadRound(servers, shipment, log, 4),
  ]);
  await uploadRound(servers, shipment, log, LAST_ROUND);
  await stack.server.worker.drain();
  return unloadedShipment;
}

function convertToMinutes({ order }, { startedAt, lastAt, recoveredAt, ...fields }) {
  const toMinute = (time) => time && getElapsedMs(order.pickedUpAt, time) / MINUTE;
  return {
    ...fields,
    startedAt: toMinute(startedAt),
    lastAt: toMinute(lastAt),
    recoveredAt: toMinute(recoveredAt),
  };
}

test('any order, batching, repetition and split of uploads gives the same excursions', async ({
  stack,
  servers,
}) => {
  await fc.assert(
    fc.asyncProperty(tripArbitrary, async ({ target, limits, log }) => {
      const shipment = await runShipment(stack, servers, target, log);

      const excursions = await shipment.shipper.api.listExcursions({ params: shipment.params });

      expect(excursions.map((excursion) => convertToMinutes(shipment, excursion))).toMatchObject(
        computeExpectedExcursions(log, limits),
      );
    }),
    { numRuns: 15, unbiased: true, endOnFailure: true },
  );
});

test('every excursion is covered by an alert that the shipper was sent', async ({
  stack,
  servers,
}) => {
  await fc.assert(
    fc.asyncProperty(tripArbitrary, async ({ target, limits, log }) => {
      const shipment = await runShipment(stack, servers, target, log);

      const rows = await queryRows(
        stack,
        `select sensor_id, started_at, last_at from alerted_excursions join messages using (order_id)
        where order_id = $1 and details #>> '{alert,id}' = alert_id::text`,
        [shipment.order.id],
      );

      const alertedSpans = rows.map((row) => convertToMinutes(shipment, row));
      const isAlerted = ({ sensorId, startedAt, lastAt }) =>
        alertedSpans.some(
          (span) =>
            span.sensorId === sensorId && span.startedAt <= startedAt && lastAt <= span.lastAt,
        );
      expect(
        computeExpectedExcursions(log, limits).filter((excursion) => !isAlerted(excursion)),
      ).toEqual([]);
    }),
    { numRuns: 10, unbiased: true, endOnFailure: true },
  );
});
