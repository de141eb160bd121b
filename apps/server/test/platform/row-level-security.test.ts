import { randomUUID } from 'node:crypto';

import {
  createScratchDatabase,
  createShipmentInTransit,
  createStack,
  payShipment,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { sql } from 'kysely';
import map from 'lodash/map';
import pg from 'pg';
import { describe, expect, onTestFinished } from 'vitest';

import { createDatabaseHandles, createPool } from '../../src/platform/database/connect';
import { overrideConnection, queryRows } from '../support/database';
import { getBaseTimeMs, sharedStackTest, startStack } from '../support/fixtures';

const INSUFFICIENT_PRIVILEGE = { code: '42501' };

/** Includes views and partitions, which would bypass the policies of the tables behind them. */
function listReachableTables(stack) {
  return queryRows(
    stack,
    `select relname as name, privileges, relrowsecurity and coalesce((
      select bool_and(concat(qual, with_check) ~ 'get_(account|shipper)_id')
      from pg_policies where tablename = relname and permissive = 'PERMISSIVE'
    ), false) as is_isolated
    from pg_class, lateral (
      select array_agg(privilege) as privileges
      from unnest(array['select', 'insert', 'update', 'delete', 'truncate']) as privilege
      where case when privilege in ('delete', 'truncate')
        then has_table_privilege('coldchain_shipper', oid, privilege)
        else has_any_column_privilege('coldchain_shipper', oid, privilege) end
    ) as granted
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p', 'v', 'm')
      and privileges is not null
    order by name`,
  );
}

async function listTablesWithVisibleRows(stack, accountId) {
  const db = stack.server.context.getShipperDb(accountId);
  const names = [];
  for (const { name, privileges } of await listReachableTables(stack)) {
    if (!privileges.includes('select')) continue;
    const { rows } = await sql`select 1 from ${sql.table(name)}`.execute(db);
    if (rows.length > 0) names.push(name);
  }
  return names;
}

/** Starts a stack that connects as a new role, which owns its database and has no other right. */
async function startOwnerStack(adminStack) {
  const user = `coldchain_owner_${randomUUID().replaceAll('-', '')}`;
  const password = randomUUID();
  const scratchDatabase = await createScratchDatabase();
  const { database, host } = new pg.Client(scratchDatabase.url);
  await queryRows(
    adminStack,
    `create role ${user} login password '${password}' in role coldchain_shipper role current_user`,
  );
  await queryRows(adminStack, `alter database ${database} owner to ${user}`);

  // A Unix socket usually authenticates by operating system user instead of by password.
  const tcpHost = host.startsWith('/') ? '127.0.0.1' : host;
  const databaseUrl = overrideConnection(scratchDatabase.url, { host: tcpHost, user, password });
  const stack = await createStack({ databaseUrl, getBaseTimeMs });
  await stack.listen();

  async function close() {
    await stack.server.close();
    await scratchDatabase.drop();
    await queryRows(adminStack, `drop role ${user}`);
  }
  return { ...stack, close };
}

async function createPaidShipmentWithAlert(stack) {
  const shipment = await createShipmentInTransit(stack);
  await shipment.shipper.api.claimGift();
  await reportReadings(
    stack,
    shipment,
    [0, 11].map((minute) => [minute, -12]),
  );
  return payShipment(stack, await unloadShipment(shipment));
}

sharedStackTest(
  'every table that shippers reach is isolated, except two shared ones',
  async ({ stack }) => {
    const tables = await listReachableTables(stack);

    expect(map(tables, 'name')).toContain('orders');
    expect(tables.filter(({ isIsolated }) => !isIsolated)).toMatchObject([
      { name: 'config_versions', privileges: ['select'] },
      { name: 'jobs', privileges: ['insert'] },
    ]);
  },
);

/** `startRoleStack` receives the file's shared stack, which connects as the role that runs the tests. */
function defineRoleTest(startRoleStack) {
  return sharedStackTest.extend({
    roleStack: [
      async ({ stack }, use) => {
        const roleStack = await startRoleStack(stack);
        await use(roleStack);
        await roleStack.close();
      },
      { scope: 'file' },
    ],
    shipperId: [
      async ({ roleStack }, use) =>
        use((await createPaidShipmentWithAlert(roleStack)).shipper.user.id),
      { scope: 'file' },
    ],
    otherShipperId: async ({ roleStack }, use) => use((await signInShipper(roleStack)).user.id),
  });
}

describe.for([
  ['the test role, a superuser in CI', defineRoleTest(() => startStack())],
  ['an ordinary owner', defineRoleTest(startOwnerStack)],
])('connected as %s', ([, test]) => {
  test('a shipper sees its own rows', async ({ roleStack, shipperId }) => {
    expect(await listTablesWithVisibleRows(roleStack, shipperId)).toEqual(
      expect.arrayContaining(['alerts', 'coupons', 'messages', 'orders', 'payments', 'readings']),
    );
  });

  test.for([
    ['an unknown', randomUUID()],
    ['an empty', ''],
  ])("%s sub sees no shipper's rows", async ([, sub], { roleStack, shipperId }) => {
    expect(await listTablesWithVisibleRows(roleStack, shipperId)).toContain('orders');
    expect(await listTablesWithVisibleRows(roleStack, sub)).toEqual([]);
  });

  test("a shipper cannot update another shipper's rows", async ({
    roleStack,
    shipperId,
    otherShipperId,
  }) => {
    const db = roleStack.server.context.getShipperDb(otherShipperId);

    const result = await db
      .updateTable('orders')
      .set({ quoteFen: 0 })
      .where('accountId', '=', shipperId)
      .executeTakeFirst();

    expect(result.numUpdatedRows).toBe(0n);
  });

  test('a shipper cannot give a row to another shipper', async ({
    roleStack,
    shipperId,
    otherShipperId,
  }) => {
    const db = roleStack.server.context.getShipperDb(shipperId);

    await expect(
      db.updateTable('coupons').set({ accountId: otherShipperId }).execute(),
    ).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
  });

  test.for([
    ['the owner', (handles) => handles.getOwnerDb({ kind: 'system' })],
    ['a shipper', (handles, shipperId) => handles.getShipperDb(shipperId)],
  ])(
    'a connection without a scope sees no order after %s used it',
    async ([, getDb], { roleStack, shipperId }) => {
      const { settings, log, clock } = roleStack.server.context;
      const pool = createPool(settings.databaseUrl, log, 1);
      onTestFinished(() => pool.end());
      const db = getDb(createDatabaseHandles(pool, clock), shipperId);

      const simpleQuery = db.selectFrom('orders').select('id');
      const parameterizedQuery = simpleQuery.limit(2);

      for (const query of [simpleQuery, parameterizedQuery]) {
        expect(await query.execute()).toHaveLength(1);
        expect((await pool.query('select id from orders')).rows).toEqual([]);
      }
    },
  );

  test("a shipper's scope ends with its transaction, also after an error", async ({
    roleStack,
    shipperId,
  }) => {
    const db = roleStack.server.context.getShipperDb(shipperId);
    await expect(db.selectFrom('carrierKeys').selectAll().execute()).rejects.toMatchObject(
      INSUFFICIENT_PRIVILEGE,
    );

    const rows = await queryRows(
      roleStack,
      'select current_user = session_user as is_reset, get_shipper_id() as sub',
    );

    expect(rows).toEqual([{ isReset: true, sub: null }]);
  });
});
