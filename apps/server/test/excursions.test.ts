import {
  buildReadings,
  createMatchedShipment,
  payShipment,
  reportReadings,
  unloadShipment,
} from '@coldchain/dev-server';
import { HOUR, MINUTE } from '@coldchain/domain';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { processDetectionQueue } from '../src/features/detection/detect-excursions';
import { acknowledgeAllAlerts, listAlerts } from './support/alerts';
import { holdLocks, waitForBlockedQueries } from './support/database';
import { test } from './support/fixtures';
import { createShipmentWithReadings, listExcursions } from './support/temperature';

const buildRun = (startMinute, endMinute, celsius, sensorId) =>
  [startMinute, endMinute].map((minute) => [minute, celsius, sensorId]);

const listAlertKinds = async (shipment) => (await listAlerts(shipment)).map(({ kind }) => kind);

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

describe('missing readings', () => {
  test('alert after 15 minutes if the last reading was out of band', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[0, -20]], [[1, -12]]);

    await stack.advanceTime(15 * MINUTE);

    expect(await listAlertKinds(shipment)).toEqual(['offline_out_of_band']);
  });

  test('from every sensor alert once after an hour', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[1, -20]]);

    await stack.advanceTime(59 * MINUTE);
    expect(await listAlertKinds(shipment)).toEqual([]);

    await stack.advanceTime(MINUTE);
    await stack.advanceTime(2 * HOUR);
    expect(await listAlertKinds(shipment)).toEqual(['silence']);
  });

  test('alert although the sensor keeps reporting probe faults', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[1, -12]], [[10, 85]], [[16, -127]]);

    expect(await listAlertKinds(shipment)).toEqual(['offline_out_of_band']);
  });

  test('do not alert after unloading', async ({ stack }) => {
    const shipment = await unloadShipment(await createShipmentWithReadings(stack, [[1, -12]]));

    await stack.advanceTime(2 * HOUR);

    expect(await listAlerts(shipment)).toEqual([]);
  });
});
