import { buildReadings, createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { findRuns, getTempLimits, MINUTE } from '@coldchain/domain';
import fc from 'fast-check';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { describe, expect, vi } from 'vitest';

import { processDetectionQueue } from '../../src/modules/monitoring/detection/detect-excursions';
import { listAlerts } from '../support/alerts';
import { holdLocks, queryRows } from '../support/database';
import { test } from '../support/fixtures';
import {
  createShipmentWithReadings,
  ELEVEN_WARM_MINUTES,
  getTimeAtMinute,
  ingestReadings,
  listExcursions,
} from '../support/temperature';

test('an excursion grows with each reading at the same temperature', async ({ stack }) => {
  const shipment = await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES, [[20, -12]]);

  expect(await listExcursions(shipment)).toMatchObject([{ lastAt: getTimeAtMinute(20) }]);
});

test('an excursion that is split after it grew does not alert again', async ({ stack }) => {
  const laterBatches = [14, 26].map((minute) => [[minute, -12]]);
  const shipment = await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES, ...laterBatches);

  await reportReadings(stack, shipment, [[13, -20]]);

  expect(await listExcursions(shipment)).toHaveLength(2);
  const history = await shipment.shipper.api.getExcursionHistory({ params: shipment.params });
  expect(history.revisedCount).toBe(1);
  expect(await listAlerts(shipment)).toHaveLength(1);
});

test.for([
  ['a minute', 1],
  ['half an hour', 30],
])('a late reading splits an excursion that ended %s ago', async ([, minutes], { stack }) => {
  const recovery = [12, 12 + minutes].map((minute) => [minute, -20]);
  const shipment = await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES, recovery);

  await reportReadings(stack, shipment, [[5, -20]]);

  expect(await listExcursions(shipment)).toEqual([]);
});

describe('when the alert of one order in a batch cannot be stored', () => {
  async function detectWithFault(stack) {
    const failing = await createShipmentInTransit(stack);
    const healthy = await createShipmentInTransit(stack);
    await stack.advanceTime(11 * MINUTE);
    await queryRows(
      stack,
      `alter table alerts add constraint fault check (order_id <> '${failing.order.id}')`,
    );
    vi.spyOn(stack.server.context.log, 'error').mockReturnValue();

    for (const shipment of [failing, healthy]) {
      const readings = buildReadings(shipment, ELEVEN_WARM_MINUTES);
      await shipment.carrier.api.ingestReadings({ body: { readings } });
    }
    await stack.server.worker.drain();
    await queryRows(stack, 'alter table alerts drop constraint fault');
    return { failing, healthy };
  }

  test('the other order still alerts', async ({ stack }) => {
    const { healthy } = await detectWithFault(stack);

    expect(await listAlerts(healthy)).toMatchObject([{ kind: 'excursion' }]);
  });

  test('that order alerts once the fault is gone', async ({ stack }) => {
    const { failing } = await detectWithFault(stack);

    await stack.advanceTime(MINUTE);

    expect(await listAlerts(failing)).toMatchObject([{ kind: 'excursion' }]);
  });
});

test('a short run after a split excursion does not hide the next excursion', async ({ stack }) => {
  const splitExcursion = [ELEVEN_WARM_MINUTES, [[26, -12]], [[25, -20]]];
  const splitShortRun = [[[33, -12]], [[31, -20]]];
  const shipment = await createShipmentWithReadings(stack, ...splitExcursion, ...splitShortRun);

  await reportReadings(stack, shipment, [[45, -12]]);

  expect(await listAlerts(shipment)).toMatchObject([
    { kind: 'excursion', since: getTimeAtMinute(0) },
    { kind: 'excursion', since: getTimeAtMinute(33) },
  ]);
});

describe('one batch alerts for an order', () => {
  async function detectBeside(stack, disturbOtherShipment) {
    const other = await createShipmentInTransit(stack);
    const shipment = await createShipmentInTransit(stack);
    await stack.advanceTime(11 * MINUTE);
    const undo = await disturbOtherShipment(other);
    await ingestReadings(shipment, ELEVEN_WARM_MINUTES);

    await processDetectionQueue(stack.server.context);
    await undo?.();
    return { other, shipment };
  }

  test('while another order is locked', async ({ stack }) => {
    const { shipment } = await detectBeside(stack, async (other) => {
      await ingestReadings(other, ELEVEN_WARM_MINUTES);
      return holdLocks(stack, 'select from orders where id = $1 for update', [other.order.id]);
    });

    expect(await listAlerts(shipment)).toHaveLength(1);
  });

  test("before another order's large upload is examined", async ({ stack }) => {
    const { other, shipment } = await detectBeside(stack, async (other) => {
      await ingestReadings(
        other,
        range(1000).map((index) => [index / 91, -12]),
      );
    });

    expect(await listAlerts(shipment)).toHaveLength(1);
    expect(await listAlerts(other)).toHaveLength(0);
  });
});

test('repeated readings queue no work', async ({ stack }) => {
  const shipment = await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES);

  await ingestReadings(shipment, [...ELEVEN_WARM_MINUTES, [12, -12], [12, -12]]);

  expect(await queryRows(stack, 'select reading_count from detection_queue')).toEqual([
    { readingCount: 1 },
  ]);
});

test('a late reading leaves the rows of later runs as they are', async ({ stack }) => {
  const hovering = range(1, 1000).map((minute) => [minute, minute % 2 ? -17.9 : -18]);
  const shipment = await createShipmentWithReadings(stack, hovering);
  const listRowVersions = () =>
    queryRows(stack, 'select xmin from runs order by started_at offset 1');
  const expectedVersions = await listRowVersions();

  await reportReadings(stack, shipment, [[0, -17]]);

  expect(await listRowVersions()).toEqual(expectedVersions);
});

test('uploads larger than a step, in any order, give the runs of one pass', ({ stack }) => {
  const anySegment = fc.record({
    values: fc.array(fc.constantFrom(2, 6, 9, 9, -3, 85), { minLength: 1, maxLength: 3 }),
    count: fc.constantFrom(1, 70, 2500),
    /** The round in which each of `values` is uploaded. */
    rounds: fc.array(fc.nat(2), { minLength: 3, maxLength: 3 }),
  });

  return fc.assert(
    fc.asyncProperty(fc.array(anySegment, { minLength: 8, maxLength: 8 }), async (segments) => {
      const shipment = await createShipmentInTransit(stack, { tempBand: 'chilled' });
      const log = segments
        .flatMap(({ values, count, rounds }) =>
          range(count).map((index) => [values, rounds].map((list) => list[index % values.length])),
        )
        .map(([celsius, round], index) => ({ round, tuple: [index / 6, celsius] }));
      await stack.advanceTime((log.length / 6) * MINUTE);

      for (const rows of Object.values(groupBy(log, 'round'))) {
        for (const batch of chunk(map(rows, 'tuple'), 1000)) await ingestReadings(shipment, batch);
        await stack.server.worker.drain();
      }

      const runs = await queryRows(stack, 'select * from runs where order_id = $1', [
        shipment.order.id,
      ]);
      const expectedRuns = findRuns(
        buildReadings(shipment, map(log, 'tuple')),
        getTempLimits(shipment.order),
      );
      expect(sortBy(runs, 'startedAt')).toMatchObject(
        expectedRuns.map((run) => ({ ...run, confirmedAt: run.confirmedAt && expect.any(String) })),
      );
    }),
    { numRuns: 8, unbiased: true, endOnFailure: true },
  );
});
