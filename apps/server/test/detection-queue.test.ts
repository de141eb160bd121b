import { buildReadings, createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { describe, expect, vi } from 'vitest';

import { listAlerts } from './support/alerts';
import { queryRows } from './support/database';
import { test } from './support/fixtures';
import {
  createShipmentWithReadings,
  ELEVEN_WARM_MINUTES,
  getTimeAtMinute,
  listExcursions,
} from './support/temperature';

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
