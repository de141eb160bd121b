import { bookOrder, createSettledShipment, signInShipper } from '@coldchain/dev-server';
import { DAY } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { queryRows } from '../support/database';
import { START_TIME, test } from '../support/fixtures';
import { upgradeTest } from '../support/released-database';

const AUDIT_EXEMPT_TABLES = [
  'audit_entries',
  // Queues, counters, caches and secrets.
  'carrier_events',
  'daily_counts',
  'hash_keys',
  'jobs',
  'message_counters',
  'quoted_distances',
  'rate_limits',
  'sms_codes',
  'telemetry_subscriptions',
  'vacancies',
  'vehicle_searches',
  // Telemetry, and what only the system derives from it.
  'alert_calls',
  'alert_deliveries',
  'alert_escalations',
  'alert_notifications',
  'alert_sms',
  'alerted_excursions',
  'detection_backlog',
  'detection_queue',
  'onboard_periods',
  'pending_locations',
  'positions',
  'readings',
  'reports',
  'runs',
  'sensor_checks',
  'sensors',
  'telemetry_blocks',
];

function listEntries(stack, tableName, rowKey) {
  return queryRows(
    stack,
    'select * from audit_entries where table_name = $1 and row_key = $2 order by seq',
    [tableName, rowKey],
  );
}

test('an entry names the updated columns and holds none of their values', async ({ stack }) => {
  const { api, user } = await signInShipper(stack);

  await api.updateProfile({ body: { companyName: '鲜达冷链' } });

  expect((await listEntries(stack, 'accounts', user.id)).at(-1)).toEqual({
    seq: expect.any(Number),
    at: START_TIME,
    actorKind: 'member',
    actorId: user.id,
    accountId: user.id,
    orderId: null,
    action: null,
    reason: null,
    tableName: 'accounts',
    rowKey: user.id,
    operation: 'update',
    updatedColumns: ['company_name'],
  });
});

test("an order's entry names only the columns whose values changed", async ({ stack }) => {
  const { id } = await bookOrder(stack, await signInShipper(stack));

  await queryRows(
    stack,
    "update orders set pieces = pieces + 1, goods_name = '虾仁', weight_kg = weight_kg where id = $1",
    [id],
  );

  expect((await listEntries(stack, 'orders', id)).at(-1)).toMatchObject({
    orderId: id,
    operation: 'update',
    updatedColumns: ['goods_name', 'pieces', 'search_keys'],
  });
});

test('an update that leaves an order unchanged has no entry', async ({ stack }) => {
  const { id } = await bookOrder(stack, await signInShipper(stack));
  const entries = await listEntries(stack, 'orders', id);

  await queryRows(stack, 'update orders set pieces = pieces where id = $1', [id]);

  expect(await listEntries(stack, 'orders', id)).toEqual(entries);
});

test('every migration that adds a column to orders calls audit_order_changes', async ({
  stack,
}) => {
  const unauditedColumns = await queryRows(
    stack,
    `select attname from pg_attribute
    where attrelid = 'orders'::regclass and attnum > 0 and not attisdropped
      and strpos(pg_get_functiondef('record_order_audit_entry'::regproc), quote_literal(attname)) = 0`,
  );

  expect(unauditedColumns).toEqual([]);
});

test("a job's change is attributed to the system", async ({ stack }) => {
  const order = await bookOrder(stack, await signInShipper(stack));

  await stack.advanceTime(DAY);

  expect((await listEntries(stack, 'orders', order.id)).at(-1)).toMatchObject({
    actorKind: 'system',
    actorId: null,
  });
});

test('a change that is rolled back leaves no entry', async ({ stack }) => {
  const transaction = await stack.server.context.db.startTransaction().execute();
  await transaction.insertInto('carriers').values({ name: 'Test carrier' }).execute();
  const pendingEntries = await transaction.selectFrom('auditEntries').select('tableName').execute();

  await transaction.rollback().execute();

  expect(pendingEntries).toEqual([{ tableName: 'carriers' }]);
  expect(await queryRows(stack, 'select from audit_entries')).toEqual([]);
});

test('marking several messages as read is one entry', async ({ stack }) => {
  const { api, user } = (await createSettledShipment(stack)).shipper;
  const messages = await api.listMessagesAfter({ query: { afterSeq: 0 } });

  await api.markMessagesRead({ body: { firstSeq: 1, lastSeq: messages.length } });

  expect(messages.length).toBeGreaterThan(1);
  expect(
    await queryRows(stack, "select * from audit_entries where table_name = 'messages'"),
  ).toMatchObject([{ actorId: user.id, accountId: user.id, updatedColumns: ['read_at'] }]);
});

test('every table is either audited or exempt', async ({ stack }) => {
  const unauditedTables = await queryRows(
    stack,
    `select relname from pg_class
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p')
      and not relispartition and relname !~ '^kysely_'
      and oid not in (select tgrelid from pg_trigger where tgname = 'audit')`,
  );

  expect(new Set(map(unauditedTables, 'relname'))).toEqual(new Set(AUDIT_EXEMPT_TABLES));
});

describe('a partition that is detached during the upgrade', () => {
  const detachedTest = upgradeTest.extend({
    setupSql: `
      alter table public.readings detach partition public.readings_2027_01;
      alter table public.positions detach partition public.positions_2027_01;`,
  });

  detachedTest.for(['readings', 'positions'])(
    'is not audited after it is attached to %s again',
    async (table, { stack }) => {
      await queryRows(
        stack,
        `alter table ${table} attach partition ${table}_2027_01
        for values from ('2027-01-01 00:00Z') to ('2027-02-01 00:00Z')`,
      );

      const deletedRows = await queryRows(stack, `delete from ${table} returning at`);

      expect(deletedRows).not.toEqual([]);
      expect(
        await queryRows(stack, 'select seq from audit_entries where table_name ^@ $1 limit 1', [
          table,
        ]),
      ).toEqual([]);
    },
  );
});
