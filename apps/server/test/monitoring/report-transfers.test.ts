import { createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { findRuns, getTempLimits, isExcursion, MINUTE } from '@coldchain/domain';
import fc from 'fast-check';
import range from 'lodash/range';
import { expect } from 'vitest';

import { acknowledgeAllAlerts, listAlerts } from '../support/alerts';
import { queryRows } from '../support/database';
import { readReportText } from '../support/files';
import { START_TIME, test } from '../support/fixtures';
import { listCsvValues, sendReports, toTuples } from '../support/reports';
import {
  getHistory,
  getTimeAtMinute,
  getVerdict,
  listAlertKinds,
  listExcursions,
} from '../support/temperature';
import { getVehicleId, registerSpareVehicle, transferShipment } from '../support/transfers';

const NEW_DRIVER_PHONE = '10000000002';

/** Both vehicles report at minutes 1, 10 and 21, and then the carrier dates a transfer at minute 5. */
async function createLateTransfer(stack, oldTemperatures, newTemperatures) {
  const shipment = await createShipmentInTransit(stack);
  const vehicle = await registerSpareVehicle(shipment, { driverPhone: NEW_DRIVER_PHONE });
  await sendReports(stack, shipment, [[1, { T1: -20 }], ...toTuples([10, 21], oldTemperatures)]);
  await sendReports(stack, shipment, toTuples([1, 10, 21], newTemperatures), vehicle.plate);

  await transferShipment(shipment, vehicle.id, 5);
  await stack.server.worker.drain();
  return shipment;
}

test('a transfer that is reported late gives one unbroken record of both vehicles', async ({
  stack,
}) => {
  const shipment = await createLateTransfer(stack, { T1: -21, T3: -21 }, { T2: -22 });

  expect(await listCsvValues(shipment)).toEqual(['T1 -20', 'T2 -22', 'T2 -22']);
  expect(await getVerdict(shipment)).toBe('in_band');
});

test("a transfer that is reported late alerts for the new vehicle's excursion", async ({
  stack,
}) => {
  const shipment = await createLateTransfer(stack, { T1: -20 }, { T1: -12 });

  expect(await listAlertKinds(shipment)).toEqual(['excursion']);
});

test("a transfer that is reported late revises the empty vehicle's excursion", async ({
  stack,
}) => {
  const shipment = await createLateTransfer(stack, { T1: -12 }, { T1: -20 });

  expect(await listExcursions(shipment)).toEqual([]);
  expect((await getHistory(shipment)).entries).toMatchObject([
    { revisedAt: getTimeAtMinute(21), revisionCause: 'transfer' },
  ]);
  expect(await readReportText(shipment, 'zh')).toContain('原车辆的读数不计入');
});

test("the new driver gets no text about the empty vehicle's excursion", async ({ stack }) => {
  await createLateTransfer(stack, { T1: -12 }, { T1: -20 });

  expect(
    await queryRows(stack, 'select from alert_sms where phone = $1', [NEW_DRIVER_PHONE]),
  ).toEqual([]);
});

test('an excursion that ended with a late transfer is no longer ongoing', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const vehicle = await registerSpareVehicle(shipment);
  await sendReports(stack, shipment, toTuples([1, 12, 30], { T1: -12 }));
  await transferShipment(shipment, vehicle.id, 15);

  await sendReports(stack, shipment, [[16, { T1: -12 }]], vehicle.plate);
  const recordsBeforeRecovery = await queryRows(stack, 'select ongoing from alerted_excursions');
  await sendReports(stack, shipment, [[20, { T1: -20 }]], vehicle.plate);

  expect(recordsBeforeRecovery).toEqual([{ ongoing: true }]);
  expect(await queryRows(stack, 'select ongoing from alerted_excursions')).toEqual([
    { ongoing: false },
  ]);
});

test.for([
  ['before', 1],
  ['after', 10],
])(
  "the new vehicle's excursion alerts, though it overlaps one that the old began %s the transfer",
  async ([, startMinute], { stack }) => {
    const shipment = await createShipmentInTransit(stack);
    const vehicle = await registerSpareVehicle(shipment);
    await sendReports(stack, shipment, toTuples([startMinute, 30, 40], { T1: 5 }));
    await sendReports(
      stack,
      shipment,
      [
        [6, { T1: -20 }],
        [38, { T1: -12 }],
      ],
      vehicle.plate,
    );
    await acknowledgeAllAlerts(shipment);
    await transferShipment(shipment, vehicle.id, 5);

    await sendReports(stack, shipment, [[49, { T1: -12 }]], vehicle.plate);

    expect(await listAlertKinds(shipment)).toEqual(['excursion', 'excursion']);
    expect((await getHistory(shipment)).entries).toMatchObject([
      { peakCelsius: 5, acknowledgedAt: getTimeAtMinute(40) },
      { peakCelsius: -12, acknowledgedAt: null },
    ]);
  },
);

test('after a late transfer, the excursions are those of the readings on board', async ({
  stack,
}) => {
  const series = fc.array(fc.constantFrom(null, -20, -12, -11, -9), {
    minLength: 12,
    maxLength: 12,
  });

  await fc.assert(
    fc.asyncProperty(series, series, fc.nat(66), async (oldValues, newValues, transferMinute) => {
      await stack.clock.setTime(START_TIME);
      const shipment = await createShipmentInTransit(stack);
      const vehicle = await registerSpareVehicle(shipment);
      const toReports = (values) => values.map((T1, index) => [6 * index, { T1 }]);
      await sendReports(stack, shipment, toReports(oldValues));
      await sendReports(stack, shipment, toReports(newValues), vehicle.plate);

      await transferShipment(shipment, vehicle.id, transferMinute);
      await stack.server.worker.drain();

      const readings = range(12).flatMap((index) => {
        const celsius = (6 * index < transferMinute ? oldValues : newValues)[index];
        return celsius === null ? [] : { sensorId: 'T1', at: getTimeAtMinute(6 * index), celsius };
      });
      const excursions = findRuns(readings, getTempLimits(shipment.order)).filter(isExcursion);
      expect(await listExcursions(shipment)).toMatchObject(
        excursions.map(({ startedAt, peakCelsius }) => ({ startedAt, peakCelsius })),
      );
    }),
    { numRuns: 12 },
  );
});

test("a logger that stops at a transfer alerts, though the vehicles' probes measure", async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  const vehicle = await registerSpareVehicle(shipment);
  await sendReports(stack, shipment, [[1, { T1: -20 }]]);
  await reportReadings(stack, shipment, [[2, -20, 'logger']]);
  await stack.advanceTime(MINUTE);
  await transferShipment(shipment, vehicle.id);

  await sendReports(stack, shipment, toTuples(range(5, 75, 10), { T2: -20 }), vehicle.plate);

  expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence', sensorId: 'logger' }]);
});

test("a dead probe of the new vehicle alerts, though it has the id of the old one's", async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  const vehicle = await registerSpareVehicle(shipment);
  await sendReports(stack, shipment, toTuples([1, 5], { T1: -20, T2: -20 }));
  await transferShipment(shipment, vehicle.id);

  await sendReports(
    stack,
    shipment,
    toTuples(range(5, 75, 10), { T1: -20, T2: null }),
    vehicle.plate,
  );

  expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence', sensorId: 'T2' }]);
  expect(await getVerdict(shipment)).toBe('incomplete');
});

/** `T1` is out of band at `warmMinutes`. From minute 20 to 50, the goods are on a vehicle that has only `T2`. */
async function createReturnedShipment(stack, warmMinutes) {
  const shipment = await createShipmentInTransit(stack);
  const firstVehicleId = await getVehicleId(shipment);
  const { id, plate } = await registerSpareVehicle(shipment);
  await sendReports(stack, shipment, toTuples(warmMinutes, { T1: -12 }));
  await stack.clock.setTime(getTimeAtMinute(20));
  await transferShipment(shipment, id);
  await sendReports(stack, shipment, toTuples([20, 30, 40, 50], { T2: -20 }), plate);
  await transferShipment(shipment, firstVehicleId);
  return { ...shipment, sparePlate: plate };
}

test('a run does not continue across the time on a vehicle without its probe', async ({
  stack,
}) => {
  const shipment = await createReturnedShipment(stack, [19]);

  await sendReports(stack, shipment, [[51, { T1: -12 }]]);

  expect(await listAlertKinds(shipment)).toEqual([]);
});

test('an excursion stays with its vehicle, also after the goods return', async ({ stack }) => {
  const shipment = await createReturnedShipment(stack, [1, 19]);

  await sendReports(stack, shipment, [[51, { T1: -20 }]]);

  expect((await getHistory(shipment)).entries).toMatchObject([
    { seconds: 18 * 60, isSensorReplaced: true },
  ]);
});

test("a late report of the middle vehicle's probe joins the runs on both sides", async ({
  stack,
}) => {
  const shipment = await createReturnedShipment(stack, [19]);
  await sendReports(stack, shipment, [[51, { T1: -12 }]]);

  await sendReports(stack, shipment, [[25, { T1: -12 }]], shipment.sparePlate);

  expect(await listExcursions(shipment)).toMatchObject([{ seconds: 32 * 60 }]);
});
