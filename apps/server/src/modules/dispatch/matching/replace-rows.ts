import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';
import type { Row, Tables } from '../../../platform/database/tables';

/**
 * Replaces the rows of `table` that match `predicate` with `rows`, and writes no unchanged row. The
 * primary key must be deferrable, because the deletion and the insertion have no defined order.
 * Resolves with true if it inserted a row.
 */
export async function replaceRows<Table extends keyof Tables>(
  { db }: Context,
  table: Table,
  predicate: RawBuilder<boolean>,
  rows: readonly Row<Table>[],
): Promise<boolean> {
  const target = sql.table(table);

  const { numAffectedRows } = await sql`
    with new_rows as (select * from ${toRecordSet(table, rows)}),
    deleted as (
      delete from ${target} as old_row
      where ${predicate} and row(old_row.*) not in (select * from new_rows)
    )
    insert into ${target} select * from new_rows except select * from ${target} where ${predicate}
  `.execute(db);
  return Number(numAffectedRows) > 0;
}
