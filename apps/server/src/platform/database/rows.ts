import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@coldchain/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import mapKeys from 'lodash/mapKeys';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';

import type { Tables } from './tables';

/** lodash's `snakeCase` would turn `volumeM3` into `volume_m_3`. */
const toColumnName = memoize((key: string) => key.replace(/[A-Z]/g, '_$&').toLowerCase());

/** Copies the keys of a reply schema's `fields` from `row`, so that no other column is exposed. */
export function pickFields<Row extends object, Key extends keyof Row>(
  row: Row,
  fields: Record<Key, unknown>,
): Pick<Row, Key> {
  return pick(row, Object.keys(fields) as Key[]);
}

export function toColumnList(keys: string[]): RawBuilder<unknown> {
  return sql.raw(keys.map(toColumnName).join());
}

/**
 * A FROM item that has the columns `keys` of the preceding one, with the names and formats of the API.
 * Its `row_to_json` is faster than `json_build_object`, which converts each key again for every row.
 */
export function toReplyColumns<Row>(
  keys: (keyof Row & string)[],
  { instantKeys }: { instantKeys: (keyof Row)[] },
): RawBuilder<unknown> {
  const fields = keys.map((key) => {
    const column = toColumnName(key);
    return `${instantKeys.includes(key) ? `to_instant(${column})` : column} as "${key}"`;
  });
  return sql.raw(`lateral (select ${fields.join()})`);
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
  return toPage(rows as Row[], limit);
}

/** `rows` must have been fetched with a limit of `limit + 1`. */
export function toPage<Row extends { seq: number }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.seq ?? null) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** `column = any(values)`. Unlike `in`, the SQL is the same for any number of values. */
export function isAnyOf(column: string, values: readonly unknown[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

/** `rows` as a FROM item. One JSON parameter is far cheaper to build than a long VALUES list. */
export function toRecordSet<Table extends keyof Tables>(
  table: Table,
  rows: readonly Partial<Selectable<Tables[Table]>>[],
): RawBuilder<unknown> {
  const records = rows.map((row) => mapKeys(row, (_, key) => toColumnName(key)));
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

export function toInterval(durationMs: number): RawBuilder<unknown> {
  return sql`${`${durationMs} milliseconds`}::interval`;
}

/** Whether `column` contains `text`, ignoring case, width and separators. `text` has no wildcards. */
export function containsText(column: string, text: string): RawBuilder<boolean> {
  return sql`strpos(to_search_key(${sql.ref(column)}), nullif(to_search_key(${text}), '')) > 0`;
}
