/** The only SQL that reads telemetry. It reads rows and blocks in one snapshot, so packing hides nothing. */
import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { Context } from '../../../platform/context';
import { encodeBigints, encodeTimestamps } from '../../../platform/database/binary-arrays';
import { toInterval } from '../../../platform/database/rows';
import { decodeBlock } from './block-format';
import {
  aggregateColumns,
  KEY_COLUMNS,
  MAX_BLOCK_DURATION,
  mergeSeries,
  TELEMETRY_TABLES,
  toStoredRows,
  type MsRange,
  type RowColumns,
  type Segment,
  type StoredRow,
  type TelemetryTable,
} from './stored-rows';

const MAX_SEGMENTS_PER_STATEMENT = 1000;

export interface PageOptions {
  direction: 'asc' | 'desc';
  /** The most unpacked rows in a page. It also holds the rows of at most one block. */
  limit: number;
}

/** All rows of the first part of a segment, in the order of `direction`. */
interface Page {
  /** The segment's index in the list that was asked for. */
  index: number;
  rows: StoredRow[];
  /** The part of the segment that is left, if any. */
  rest?: Segment;
}

interface PageRow {
  columns: RowColumns;
  /** Where the limit or the end of the block cuts the page short, if either does. */
  endAt: Instant | null;
  hasBlock: boolean;
  /** Null if the previous row has the same block. */
  data: Buffer | null;
}

async function queryPages(
  { db }: Context,
  table: TelemetryTable,
  segments: Segment[],
  { direction, limit }: PageOptions,
): Promise<PageRow[]> {
  const { lastRowAt, blockRange, endAt } = {
    asc: {
      lastRowAt: sql`max(at)`,
      blockRange: sql`last_at >= from_at and first_at <= (select coalesce(cut_at, to_at))`,
      endAt: sql`least(cut_at, last_at)`,
    },
    desc: {
      lastRowAt: sql`min(at)`,
      blockRange: sql`last_at >= (select coalesce(cut_at, from_at)) and first_at <= to_at`,
      endAt: sql`greatest(cut_at, first_at)`,
    },
  }[direction];

  // Under row-level security, a computed bound is an index condition only as a subquery.
  const { rows } = await sql<PageRow>`
    select columns, ${endAt} as end_at, first_at is not null as has_block,
      case when (key, first_at) is distinct from (lag(key) over pages, lag(first_at) over pages)
        then data end as data
    from unnest(
      ${encodeBigints(segments, ({ key }) => key)}::bigint[],
      ${encodeTimestamps(segments, ({ fromMs }) => fromMs)}::timestamptz[],
      ${encodeTimestamps(segments, ({ toMs }) => toMs)}::timestamptz[]
    ) with ordinality as segment (key, from_at, to_at, segment_index)
    cross join lateral (
      select ${aggregateColumns(table)} as columns,
        case when count(*) = ${limit} then ${lastRowAt} end as cut_at
      from (
        select * from ${sql.table(table)}
        where ${KEY_COLUMNS[table]} = key and at between from_at and to_at
        order by at ${sql.raw(direction)}
        limit ${limit}
      ) as unpacked_rows
    ) as unpacked
    left join lateral (
      select first_at, last_at, data from telemetry_blocks
      where series_key = key and table_name = ${sql.lit(table)} and ${blockRange}
        and first_at >= (select from_at - ${toInterval(MAX_BLOCK_DURATION)})
      order by first_at ${sql.raw(direction)}
      limit 1
    ) as block on true
    window pages as (order by segment_index)
    order by segment_index
  `.execute(db);
  return rows;
}

/** `rows` are oldest first. */
function sliceRows(rows: StoredRow[], { fromMs, toMs }: MsRange): StoredRow[] {
  return rows.slice(
    sortedIndexBy(rows, { timeMs: fromMs }, ({ timeMs }) => timeMs),
    sortedLastIndexBy(rows, { timeMs: toMs }, ({ timeMs }) => timeMs),
  );
}

/** Divides `segment` into the part that is read up to `endAt`, and the rest. */
function splitSegment(
  segment: Segment,
  endAt: Instant | null,
  direction: PageOptions['direction'],
): [part: Segment, rest?: Segment] {
  if (endAt === null) return [segment];

  const endMs = Date.parse(endAt);
  if (direction === 'asc' && endMs < segment.toMs) {
    return [
      { ...segment, toMs: endMs },
      { ...segment, fromMs: endMs + 1 },
    ];
  }
  if (direction === 'desc' && endMs > segment.fromMs) {
    return [
      { ...segment, fromMs: endMs },
      { ...segment, toMs: endMs - 1 },
    ];
  }
  return [segment];
}

/** Yields one page for each of `segments`. Only one block at a time is held decoded. */
export async function* loadPages(
  context: Context,
  segments: Segment[],
  options: PageOptions,
): AsyncGenerator<Page> {
  const { direction } = options;

  for (const table of TELEMETRY_TABLES) {
    const entries = [...segments.entries()].filter(([, segment]) => segment.table === table);

    for (const batch of chunk(entries, MAX_SEGMENTS_PER_STATEMENT)) {
      const pageRows = await queryPages(
        context,
        table,
        batch.map(([, segment]) => segment),
        options,
      );
      let blockRows: StoredRow[] = [];

      for (const [position, [index, segment]] of batch.entries()) {
        const { columns, endAt, hasBlock, data } = pageRows[position] as PageRow;
        if (data) blockRows = await decodeBlock(data);

        const [part, rest] = splitSegment(segment, endAt, direction);
        const packedRows = hasBlock ? sliceRows(blockRows, part) : [];
        const rows = sliceRows(mergeSeries(packedRows, toStoredRows(columns)), part);
        yield { index, rows: direction === 'asc' ? rows : rows.reverse(), rest };
      }
    }
  }
}
