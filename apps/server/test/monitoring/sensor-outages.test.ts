import { createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { describe, expect } from 'vitest';

import { acknowledgeAllAlerts } from '../support/alerts';
import { test } from '../support/fixtures';
import {
  createShipmentWithReadings,
  ELEVEN_WARM_MINUTES,
  ingestReadings,
  listAlertKinds,
  listExcursions,
} from '../support/temperature';

const countAlerts = async (shipment, kind) =>
  (await listAlertKinds(shipment)).filter((other) => other === kind).length;

describe('a backfill that arrives oldest first', () => {
  async function backfillOutage(stack, celsius) {
    const shipment = await createShipmentWithReadings(stack, [[0, celsius]]);
    await stack.advanceTime(4 * HOUR);
    for (const minute of range(30, 241, 30)) {
      await reportReadings(stack, shipment, [[minute, celsius]]);
    }
    return shipment;
  }

  test('does not repeat the silence alert', async ({ stack }) => {
    expect(await listAlertKinds(await backfillOutage(stack, -20))).toEqual(['silence']);
  });

  test('does not repeat the offline alert', async ({ stack }) => {
    expect(await countAlerts(await backfillOutage(stack, -12), 'offline_out_of_band')).toBe(1);
  });

  test('does not hide the next outage', async ({ stack }) => {
    const shipment = await backfillOutage(stack, -20);
    await stack.advanceTime(HOUR);

    expect(await listAlertKinds(shipment)).toEqual(['silence', 'silence']);
  });
});

describe('a backfill of several detection steps inside one run', () => {
  async function backfillRun(stack, isWarm) {
    const shipment = await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES);
    await acknowledgeAllAlerts(shipment);
    await reportReadings(stack, shipment, [[600, -12]]);

    const readings = range(12, 600, 0.25).map((minute) => [minute, isWarm(minute) ? -12 : -20]);
    for (const batch of chunk(readings, 500)) await ingestReadings(shipment, batch);
    await reportReadings(stack, shipment, [[600, -12]]);
    return shipment;
  }

  test('raises no alert for a single warm reading', async ({ stack }) => {
    const shipment = await backfillRun(stack, (minute) => minute === 550);

    expect(await countAlerts(shipment, 'excursion')).toBe(1);
  });

  test('finds an excursion that spans two steps', async ({ stack }) => {
    const shipment = await backfillRun(stack, (minute) => minute >= 500);

    expect(await listExcursions(shipment)).toMatchObject([{ seconds: 660 }, { seconds: 6000 }]);
  });
});

describe('a suspect probe alerts', () => {
  test.for([
    ['before its step', range(360, 500, 10)],
    ['inside its plateau', [10, 20, 30, 420, 430]],
  ])('with a gap of six hours %s', async ([, minutes], { stack }) => {
    const shipment = await createShipmentInTransit(stack, { tempBand: 'chilled' });
    await reportReadings(stack, shipment, [[0, 3.1]]);
    for (const minute of range(10, 500, 10)) {
      await stack.advanceTime(HOUR / 6);
      if (minutes.includes(minute)) await reportReadings(stack, shipment, [[minute, 0]]);
    }

    expect(await countAlerts(shipment, 'suspect_probe')).toBe(1);
  });
});
