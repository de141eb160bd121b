import { createShipmentInTransit, reportReadings, unloadShipment } from '@coldchain/dev-server';
import { addMs, DAY } from '@coldchain/domain';
import { expect } from 'vitest';

import { test } from '../support/cluster';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { waitUntil } from '../support/fixtures';
import { listCsvValues } from '../support/reports';

test('SIGKILL between the removal of rows and the insert of their block loses nothing', async ({
  cluster,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [
    [1, -20],
    [2, -21],
  ]);
  await unloadShipment(shipment);
  await stack.clock.setTime(addMs(stack.clock.now(), DAY));
  const server = await cluster.startServer();
  const releaseLocks = await holdLocks(stack, 'lock table telemetry_blocks in share mode');
  await server.startWorker();
  await waitForBlockedQueries(stack, 1);

  await server.kill();
  await releaseLocks();
  // PostgreSQL ends the killed process's transaction a moment later.
  await waitUntil(async () => {
    await stack.advanceTime(DAY);
    expect(await queryRows(stack, 'select at from readings')).toEqual([]);
  });

  expect(await listCsvValues(shipment)).toEqual(['front -20', 'front -21']);
});
