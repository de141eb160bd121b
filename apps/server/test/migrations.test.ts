import { unloadShipment } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { migrateDatabase } from '../src/platform/database/migrate';
import { queryRows } from './support/database';
import { sharedStackTest as test } from './support/fixtures';
import { createShipmentWithReadings, ELEVEN_WARM_MINUTES } from './support/temperature';

/** Leaves the stored rows in the schema of migration 0013. */
const DOWNGRADE_SQL = `
  alter table runs drop column ended_at;
  alter table orders drop column summary;
  drop function to_summary_json, to_summary_instant;
  drop type order_summary;
  delete from kysely_migration where name >= '0014';
`;

function readMigratedTables(stack) {
  return Promise.all([
    queryRows(stack, 'select * from runs order by sensor_key'),
    queryRows(stack, 'select * from orders order by seq'),
  ]);
}

test('migrating stored orders and runs gives the rows that the server writes', async ({
  stack,
}) => {
  await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES);
  await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES, [[12, -20]]);
  await unloadShipment(await createShipmentWithReadings(stack, ELEVEN_WARM_MINUTES));
  await stack.server.worker.drain();
  const expectedTables = await readMigratedTables(stack);
  await queryRows(stack, DOWNGRADE_SQL);

  await migrateDatabase(stack.server.context.settings.databaseUrl);

  expect(expectedTables.map((rows) => rows.length)).toEqual([3, 3]);
  expect(await readMigratedTables(stack)).toEqual(expectedTables);
});
