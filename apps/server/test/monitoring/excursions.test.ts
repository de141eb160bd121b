import {
  buildReadings,
  createMatchedShipment,
  createShipmentInTransit,
  payShipment,
  reportReadings,
  unloadShipment,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { processDetectionQueue } from '../../src/modules/monitoring/detection/detect-excursions';
import { acknowledgeAllAlerts, listAlerts } from '../support/alerts';
import { holdLocks, waitForBlockedQueries } from '../support/database';
import { test } from '../support/fixtures';
import { getReleasedShipment, upgradeTest } from '../support/released-database';
import {
  createShipmentWithReadings,
  getHistory,
  getTimeAtMinute,
  listAlertKinds,
  listExcursions,
} from '../support/temperature';

const buildRun = (startMinute, endMinute, celsius, sensorId) =>
  [startMinute, endMinute].map((minute) => [minute, celsius, sensorId]);

describe('an excursion', () => {
  test('of eleven minutes flags the order and sends a message', async ({ stack }) => {
    const { shipper, params } = await createShipmentWithReadings(stack, [[0, -12]], [[11, -12]]);

    expect((await shipper.api.getOrder({ params })).hasException).toBe(true);
    expect(await shipper.api.listMessagesAfter({ query: { afterSeq: 1 } })).toMatchObject([
      { type: 'temperature_alert', ...params, details: { alert: { celsius: -12, late: false } } },
    ]);
  });

  test('is not raised by exactly ten minutes', async ({ stack }) => {
    expect(await listAlerts(await createShipmentWithReadings(stack, buildRun(0, 10, -12)))).toEqual(
      [],
    );
  });

  test('alerts once when its batch is uploaded twice', async ({ stack }) => {
    const batch = [...buildRun(0, 11, -12), [12, -20]];

    expect(await listAlertKinds(await createShipmentWithReadings(stack, batch, batch))).toEqual([
      'excursion',
    ]);
  });

  test('on nine probes at once shares one alert', async ({ stack }) => {
    const batches = times(9, (index) => buildRun(index, index + 11, -12, `probe ${index}`));
    const shipment = await createShipmentWithReadings(stack, ...batches);

    expect(await listExcursions(shipment)).toHaveLength(9);
    expect(await listAlertKinds(shipment)).toEqual(['excursion']);
  });

  test('alerts again each time it gets 3 °C worse', async ({ stack }) => {
    const laterBatches = [-14.1, -14, -12, -11].map((celsius, index) => [[12 + index, celsius]]);
    const shipment = await createShipmentWithReadings(stack, buildRun(0, 11, -17), ...laterBatches);

    expect((await listAlerts(shipment)).map(({ celsius }) => celsius)).toEqual([-17, -14, -11]);
  });

  test('that is 3 °C worse than the acknowledged alert it shares alerts again', async ({
    stack,
  }) => {
    const shipment = await createShipmentWithReadings(stack, buildRun(0, 11, -17, 'door'));
    await acknowledgeAllAlerts(shipment);

    await reportReadings(stack, shipment, buildRun(5, 16, -5, 'front'));

    expect(await listAlertKinds(shipment)).toEqual(['excursion', 'worsening']);
  });

  test('split by a late reading keeps its alert', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, buildRun(0, 11, -12), [[5, -20]]);

    expect(await listExcursions(shipment)).toEqual([]);
    expect(await listAlertKinds(shipment)).toEqual(['excursion']);
  });

  test('uploaded after settlement alerts and is marked late', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[50, -20]]);
    await payShipment(stack, await unloadShipment(shipment));

    await reportReadings(stack, shipment, buildRun(0, 11, -12));

    expect(await listAlerts(shipment)).toMatchObject([{ kind: 'excursion', late: true }]);
  });

  test('starts at a reading that is detected while the pickup commits', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    const { carrier, params } = shipment;
    const releaseLocks = await holdLocks(stack, 'lock table orders in share mode');
    const pickup = carrier.api.recordPickup({ params });
    await waitForBlockedQueries(stack, 1);
    await carrier.api.ingestReadings({ body: { readings: buildReadings(shipment, [[0, -12]]) } });
    await processDetectionQueue(stack.server.context);
    await Promise.all([releaseLocks(), pickup]);

    await reportReadings(stack, shipment, [[11, -12]]);

    expect(await listAlertKinds(shipment)).toEqual(['excursion']);
  });

  test('ignores readings measured before pickup or after unloading', async ({ stack }) => {
    const shipment = await unloadShipment(await createShipmentWithReadings(stack, [[10, -12]]));

    await reportReadings(stack, shipment, buildRun(-30, 40, -12));

    expect(await listExcursions(shipment)).toEqual([]);
  });
});

describe('after an acknowledgement', () => {
  async function acknowledgeFirstExcursion(stack, delayMinutes = 0) {
    const shipment = await createShipmentWithReadings(stack, buildRun(1, 12, -12));
    await stack.advanceTime(delayMinutes * MINUTE);
    await acknowledgeAllAlerts(shipment);
    return shipment;
  }

  test.for(['front', 'rear'])(
    'an excursion that starts later on the %s sensor alerts',
    async (sensorId, { stack }) => {
      const shipment = await acknowledgeFirstExcursion(stack);

      await reportReadings(stack, shipment, [[13, -19], ...buildRun(16, 196, -12, sensorId)]);

      expect((await getHistory(shipment)).entries).toMatchObject([
        { acknowledgedAt: getTimeAtMinute(12) },
        { acknowledgedAt: null },
      ]);
      expect(await listAlerts(shipment)).toContainEqual(
        expect.objectContaining({ kind: 'excursion', since: getTimeAtMinute(16) }),
      );
    },
  );

  test("a sensor's next excursion alerts although it had just begun", async ({ stack }) => {
    const shipment = await acknowledgeFirstExcursion(stack, 5);

    await reportReadings(stack, shipment, [[13, -19], ...buildRun(16, 27, -12)]);

    expect(await listAlertKinds(shipment)).toEqual(['excursion', 'excursion']);
  });

  test('a part that late readings split off alerts if it starts later', async ({ stack }) => {
    const shipment = await acknowledgeFirstExcursion(stack);
    await reportReadings(stack, shipment, buildRun(16, 27, -12));

    await reportReadings(stack, shipment, [[13, -19]]);
    await reportReadings(stack, shipment, [[28, -12]]);

    expect(await listAlertKinds(shipment)).toEqual(['excursion', 'excursion']);
    expect((await getHistory(shipment)).entries.at(-1)).toMatchObject({
      startedAt: getTimeAtMinute(16),
      acknowledgedAt: null,
    });
  });
});

describe('a chilled load that was too warm', () => {
  async function reportChilled(stack, ...laterBatches) {
    const shipment = await createShipmentInTransit(stack, { tempBand: 'chilled' });
    for (const batch of [buildRun(0, 30, 10), ...laterBatches])
      await reportReadings(stack, shipment, batch);
    return shipment;
  }

  const listAlertTemperatures = async (shipment) => map(await listAlerts(shipment), 'celsius');

  test('alerts once more when it becomes too cold', async ({ stack }) => {
    const shipment = await reportChilled(stack, [[31, -4]], [[32, -4]]);

    expect(await listAlertTemperatures(shipment)).toEqual([10, -4]);
  });

  test('shows both extremes', async ({ stack }) => {
    const shipment = await reportChilled(stack, [[31, -4]]);

    expect((await getHistory(shipment)).entries).toMatchObject([
      { peakCelsius: 10, oppositePeakCelsius: -4 },
    ]);
  });

  test('alerts when the cold side gets 3 °C worse', async ({ stack }) => {
    const shipment = await reportChilled(stack, [[31, -1]], [[32, -4]]);

    expect(await listAlertTemperatures(shipment)).toEqual([10, -1, -4]);
  });

  test('alerts when it crosses back', async ({ stack }) => {
    const shipment = await reportChilled(stack, [[31, -4]], [[60, 8]], [[61, 10]]);

    expect(await listAlertTemperatures(shipment)).toEqual([10, -4, 8]);
  });

  test('alerts for another sensor that is too cold at the same time', async ({ stack }) => {
    const shipment = await reportChilled(stack, buildRun(5, 30, -4, 'rear'));

    expect(await listAlertKinds(shipment)).toEqual(['excursion', 'excursion']);
  });
});

test('a revised excursion shows its real peak', async ({ stack }) => {
  const shipment = await createShipmentWithReadings(
    stack,
    buildRun(0, 11, -12),
    [[14, -9.5]],
    [[6, -19]],
  );

  expect((await getHistory(shipment)).entries).toMatchObject([{ peakCelsius: -9.5 }]);
});

describe('in a database of the release', () => {
  upgradeTest('a revised excursion shows its real peak', async ({ stack }) => {
    const { entries } = await getHistory(await getReleasedShipment(stack, 'revised'));

    expect(entries).toMatchObject([{ peakCelsius: -9.5, acknowledgementNote: '已联系司机' }]);
  });

  upgradeTest('an excursion that crossed the band shows both extremes', async ({ stack }) => {
    const excursions = await listExcursions(await getReleasedShipment(stack, 'crossed'));

    expect(excursions).toMatchObject([{ peakCelsius: 10, oppositePeakCelsius: -4 }]);
  });

  upgradeTest(
    'an excursion that crossed the band alerts at its next reading',
    async ({ stack }) => {
      const shipment = await getReleasedShipment(stack, 'crossed');

      await reportReadings(stack, shipment, [[21, -4]]);

      expect(map(await listAlerts(shipment), 'celsius')).toEqual([10, -4]);
    },
  );

  upgradeTest('a queued reading ends its excursion without another alert', async ({ stack }) => {
    const shipment = await getReleasedShipment(stack, 'underWay');

    await stack.server.worker.drain();

    expect(await listExcursions(shipment)).toMatchObject([{ recoveredAt: stack.clock.now() }]);
    expect(await listAlertKinds(shipment)).toEqual(['excursion', 'worsening']);
  });
});
