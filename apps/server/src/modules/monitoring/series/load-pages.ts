/** The only SQL that reads telemetry. It reads rows and blocks in one snapshot, so packing hides nothing. */
import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import flatten from 'lodash/flatten';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { Context } from '../../../platform/context';
import { encodeBigints, encodeTimestamps } from '../../../platform/database/binary-arrays';
import { toInterval } from '../../../platform/database/rows';
import { unzipBlock, type Block } from './block-format';
import type { Projection } from './projections';
import {
  KEY_COLUMNS,
  MAX_BLOCK_DURATION,
  MAX_BLOCK_ROWS,
  mergeSeries,
  TELEMETRY_TABLES,
  type MsRange,
  type Segment,
  type StoredRow,
  type TelemetryTable,
} from './stored-rows';

const MAX_SEGMENTS_PER_STATEMENT = 1000;

export type Direction = 'asc' | 'desc';

export interface PageOptions<Row extends StoredRow> {
  projection: Projection<Row>;
  direction: Direction;
  /** The most unpacked rows in a page. It also holds the fewest blocks that can have as many. */
  limit: number;
}

/** All rows of the first part of a segment, in the order of `direction`. */
interface Page<Row> {
  /** The segment's index in the list that was asked for. */
  index: number;
  rows: Row[];
  /** The part of the segment that is left, if any. */
  rest?: Segment;
}

interface PageRow {
  /** Of the unpacked rows. */
  aggregate: Buffer | null;
  /** Where the limit or the end of the blocks cuts the page short, if either does. */
  endAt: Instant | null;
  hasBlocks: boolean;
  /** In base64, oldest first. Null if the previous row has the same blocks. */
  blocks: string[] | null;
}

/** Under row-level security, a computed bound is an index condition only as a subquery. */
const SQL_BY_DIRECTION = {
  asc: {
    isInPage: sql`at between from_at and (select least(to_at, last_at))`,
    lastRowAt: sql`max(at)`,
    blockEndAt: sql`last_at`,
  },
  desc: {
    isInPage: sql`at between (select greatest(from_at, first_at)) and to_at`,
    lastRowAt: sql`min(at)`,
    blockEndAt: sql`first_at`,
  },
};

async function queryPages(
  { db }: Context,
  table: TelemetryTable,
  segments: Segment[],
  { projection, direction, limit }: PageOptions<StoredRow>,
): Promise<PageRow[]> {
  const { isInPage, lastRowAt, blockEndAt } = SQL_BY_DIRECTION[direction];
  const isInSeries = sql`series_key = key and table_name = ${sql.lit(table)}`;

  const { rows } = await sql<PageRow>`
    select aggregate, coalesce(cut_at, ${blockEndAt}) as end_at, blocks_id is not null as has_blocks,
      case when blocks_id <> coalesce(lag(blocks_id) over (order by segment_index), '') then (
        select json_agg(encode(data, 'base64') order by first_at) from telemetry_blocks
        where ${isInSeries} and first_at between packed.first_at and packed.last_at
      ) end as blocks
    from unnest(
      ${encodeBigints(segments, ({ key }) => key)}::bigint[],
      ${segments.map(({ probeId }) => probeId ?? null)}::text[],
      ${encodeTimestamps(segments, ({ fromMs }) => fromMs)}::timestamptz[],
      ${encodeTimestamps(segments, ({ toMs }) => toMs)}::timestamptz[]
    ) with ordinality as segment (key, probe_id, from_at, to_at, segment_index)
    cross join lateral (
      select min(first_at) as first_at, max(last_at) as last_at
      from (
        select first_at, last_at from telemetry_blocks
        where ${isInSeries} and last_at >= from_at
          and first_at between (select from_at - ${toInterval(MAX_BLOCK_DURATION)}) and to_at
        order by first_at ${sql.raw(direction)}
        limit ${Math.ceil(limit / MAX_BLOCK_ROWS)}
      ) as page_blocks
    ) as packed
    cross join lateral (
      select ${projection.aggregateRows(table)} as aggregate,
        case when count(*) = ${limit} then ${lastRowAt} end as cut_at
      from (
        select * from ${sql.table(table)}
        where ${KEY_COLUMNS[table]} = key and ${isInPage}
        order by at ${sql.raw(direction)}
        limit ${limit}
      ) as unpacked_rows
    ) as unpacked
    -- The limit can end the page before it reaches the blocks.
    cross join lateral (
      select case when coalesce(cut_at, first_at) between first_at and last_at
        then concat_ws(' ', key, first_at, last_at) end
    ) as page (blocks_id)
    order by segment_index
  `.execute(db);
  return rows;
}

/** `rows` are oldest first. */
function sliceRows<Row extends StoredRow>(rows: Row[], { fromMs, toMs }: MsRange): Row[] {
  return rows.slice(
    sortedIndexBy<StoredRow>(rows, { timeMs: fromMs }, ({ timeMs }) => timeMs),
    sortedLastIndexBy<StoredRow>(rows, { timeMs: toMs }, ({ timeMs }) => timeMs),
  );
}

/** Divides `segment` into the part that is read up to `endAt`, and the rest. */
function splitSegment(
  segment: Segment,
  endAt: Instant | null,
  direction: Direction,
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

/** Returns a function that decodes the blocks of each `PageRow` in turn, and holds only the last. */
function createBlockReader<Row extends StoredRow>({
  decodeBlock,
}: Projection<Row>): (pageRow: PageRow, probeId?: string) => Promise<Row[]> {
  const rowsByProbeId = new Map<string | undefined, Row[]>();
  let lastBlocks: Block[] = [];

  return async ({ blocks }, probeId) => {
    if (blocks) {
      lastBlocks = await Promise.all(blocks.map((data) => unzipBlock(Buffer.from(data, 'base64'))));
      rowsByProbeId.clear();
    }
    const rows =
      rowsByProbeId.get(probeId) ?? flatten(lastBlocks.map((block) => decodeBlock(block, probeId)));
    rowsByProbeId.set(probeId, rows);
    return rows;
  };
}

/** Yields one page for each of `segments`. */
export async function* loadPages<Row extends StoredRow>(
  context: Context,
  segments: Segment[],
  options: PageOptions<Row>,
): AsyncGenerator<Page<Row>> {
  const { projection, direction } = options;
  const readBlocks = createBlockReader(projection);

  for (const table of TELEMETRY_TABLES) {
    const entries = [...segments.entries()].filter(([, segment]) => segment.table === table);

    for (const batch of chunk(entries, MAX_SEGMENTS_PER_STATEMENT)) {
      const batchSegments = batch.map(([, segment]) => segment);
      const pageRows = await queryPages(context, table, batchSegments, options);

      for (const [position, [index, segment]] of batch.entries()) {
        const pageRow = pageRows[position] as PageRow;
        const [part, rest] = splitSegment(segment, pageRow.endAt, direction);
        const blockRows = pageRow.hasBlocks ? await readBlocks(pageRow, segment.probeId) : [];
        const unpackedRows = pageRow.aggregate ? projection.parseRows(pageRow.aggregate) : [];

        const rows = mergeSeries(sliceRows(blockRows, part), unpackedRows);
        yield { index, rows: direction === 'asc' ? rows : rows.reverse(), rest };
      }
    }
  }
}
