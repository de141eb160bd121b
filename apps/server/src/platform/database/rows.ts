import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@coldchain/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import pick from 'lodash/pick';

/** Keeps a multi-row insert below PostgreSQL's limit of 65,535 parameters. */
export const MAX_ROWS_PER_INSERT = 2000;

/** Copies the keys of a reply schema's `fields` from `row`, so that no other column is exposed. */
export function pickFields<Row extends object, Key extends keyof Row>(
  row: Row,
  fields: Record<Key, unknown>,
): Pick<Row, Key> {
  return pick(row, Object.keys(fields) as Key[]);
}

/** Executes `query` with keyset pagination on the `seq` column of `table`. */
export async function fetchPage<Schema, Name extends keyof Schema, Row extends { seq: number }>(
  query: SelectQueryBuilder<Schema, Name, Row>,
  { table, direction }: { table: Name & string; direction: 'asc' | 'desc' },
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Row>> {
  const seq = sql.ref<number>(`${table}.seq`);
  const remaining =
    cursor === undefined
      ? query
      : query.where(seq, direction === 'asc' ? '>' : '<', sql.val(cursor));
  const rows = await remaining
    .orderBy(seq, direction)
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit) as Row[];
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.seq ?? null) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** `column = any(values)`. Unlike `in`, the SQL is the same for any number of values. */
export function isAnyOf(column: string, values: readonly unknown[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

/**
 * Encodes an array parameter without the driver's per-element escaping, which dominates the cost of
 * a large insert. String `values` must be UUIDs.
 */
export function toArrayLiteral(values: readonly (number | boolean | string)[]): string {
  return `{${values.join()}}`;
}
