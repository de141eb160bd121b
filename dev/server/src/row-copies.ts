/** Bulk data for tests and benchmarks. Creating each row through the API would take minutes. */
import { updateVacancies } from '@coldchain/server';
import chunk from 'lodash/chunk';
import map from 'lodash/map';

import { runStatement } from './databases';
import type { Stack } from './stack';

interface SourceRows {
  table: string;
  /** An SQL condition that selects the rows to copy. */
  predicate: string;
  copyCount: number;
}

/** `overrides` maps a column to an SQL expression, in which `n` counts a row's copies from 0. */
export async function copyRows(
  { server }: Stack,
  { table, predicate, copyCount }: SourceRows,
  overrides: Record<string, string>,
): Promise<void> {
  const { databaseUrl } = server.context.settings;
  const { rows } = await runStatement(
    databaseUrl,
    `select column_name as name from information_schema.columns
     where table_name = '${table}' and is_generated = 'NEVER' and is_identity = 'NO'`,
  );
  const columns = rows.map(({ name }: { name: string }) => name);

  // The audit, event and ledger triggers would take most of the time.
  await runStatement(
    databaseUrl,
    `alter table ${table} disable trigger user;
     insert into ${table} (${columns.join()})
     select ${columns.map((column) => overrides[column] ?? column).join()}
     from ${table}, generate_series(0, ${copyCount - 1}) as n
     where ${predicate};
     alter table ${table} enable trigger user`,
  );
}

/** The SQL for the id of the copy of `orderId` that `indexSql` counts from 0. */
export function getCopyId(orderId: string, indexSql = 'n'): string {
  return `md5('${orderId}' || ${indexSql})::uuid`;
}

/** Adds `copyCount` copies of an order that is unloaded and not adjusted, with its charge. */
export async function cloneUnloadedOrder(
  stack: Stack,
  orderId: string,
  copyCount: number,
): Promise<void> {
  const id = getCopyId(orderId);

  await copyRows(
    stack,
    { table: 'orders', predicate: `id = '${orderId}'`, copyCount },
    { id, request_id: id },
  );
  await copyRows(
    stack,
    { table: 'charges', predicate: `order_id = '${orderId}'`, copyCount },
    { id, order_id: id },
  );
}

/** Adds `copyCount` copies of an order that one payment settled, with its ledger rows. */
export async function cloneSettledOrder(
  stack: Stack,
  orderId: string,
  copyCount: number,
): Promise<void> {
  const id = getCopyId(orderId);

  await cloneUnloadedOrder(stack, orderId, copyCount);
  await copyRows(
    stack,
    { table: 'payments', predicate: `order_id = '${orderId}'`, copyCount },
    {
      id,
      order_id: id,
      provider_ref: id,
      order_number: `(select number from orders where id = ${id})`,
    },
  );
  for (const table of ['payment_items', 'allocations']) {
    await copyRows(
      stack,
      { table, predicate: `order_id = '${orderId}'`, copyCount },
      { id, order_id: id, payment_id: id },
    );
  }
}

/** An accepted order that was inserted in SQL can record a step only after this call. */
export async function addMissingAssignments({ server }: Stack): Promise<void> {
  await runStatement(
    server.context.settings.databaseUrl,
    `insert into assignments (account_id, order_id, carrier_id, vehicle_id, plate, started_at)
     select account_id, id, carrier_id, vehicle_id, plate, created_at from orders
     where status in ('matched', 'picked_up', 'in_transit')
     on conflict do nothing;
     analyze assignments`,
  );
}

/** Matching sees a vehicle or an accepted order that was inserted in SQL only after this call. */
export async function rebuildVacancies(stack: Stack): Promise<void> {
  const { context } = stack.server;
  await addMissingAssignments(stack);
  const vehicles = await context.db.selectFrom('vehicles').select('id').execute();

  for (const vehicleIds of chunk(map(vehicles, 'id'), 1000)) {
    await context.db.transaction().execute((db) => updateVacancies({ ...context, db }, vehicleIds));
  }
}
