import { toInstant } from '@coldchain/domain';
import { sql } from 'kysely';
import chunk from 'lodash/chunk';

import { runInTransaction, type Context } from '../../../platform/context';
import { tryLockUntilCommit } from '../../../platform/database/locks';
import type { Row } from '../../../platform/database/tables';
import { decodeRows, encodeBlock, unzipBlock } from '../series/block-format';
import { ALL_FIELDS } from '../series/projections';
import {
  KEY_COLUMNS,
  MAX_BLOCK_DURATION,
  MAX_BLOCK_ROWS,
  mergeSeries,
  type Segment,
  type SeriesId,
  type StoredRow,
} from '../series/stored-rows';

type BlockRow = Row<'telemetryBlocks'>;

export interface Series extends SeriesId {
  /** Null for a vehicle's reports. */
  accountId: string | null;
}

/** The time of the oldest unpacked row, or Infinity. */
async function findOldestTimeMs({ db }: Context, { table, key }: SeriesId): Promise<number> {
  const { rows } = await sql<{ at: string }>`
    select at from ${sql.table(table)} where ${KEY_COLUMNS[table]} = ${key} order by at limit 1
  `.execute(db);
  return rows[0] ? Date.parse(rows[0].at) : Infinity;
}

/** The last block that starts at or before `timeMs`, and the start of the next, or Infinity. */
async function findAdjacentBlocks(
  { db }: Context,
  { table, key }: SeriesId,
  timeMs: number,
): Promise<{ previousBlock?: BlockRow; nextStartMs: number }> {
  const at = toInstant(timeMs);
  const blocks = db
    .selectFrom('telemetryBlocks')
    .where((eb) => eb.and({ seriesKey: key, tableName: table }))
    .limit(1);

  const [previousBlock, nextBlock] = await Promise.all([
    blocks.selectAll().where('firstAt', '<=', at).orderBy('firstAt', 'desc').executeTakeFirst(),
    blocks.select('firstAt').where('firstAt', '>', at).orderBy('firstAt').executeTakeFirst(),
  ]);
  return { previousBlock, nextStartMs: nextBlock ? Date.parse(nextBlock.firstAt) : Infinity };
}

/** A late row must join the block that spans its time, and a small block grows to save overhead. */
function shouldJoinBlock({ firstAt, lastAt, rowCount }: BlockRow, timeMs: number): boolean {
  const hasRoom =
    rowCount < MAX_BLOCK_ROWS / 2 && timeMs <= Date.parse(firstAt) + MAX_BLOCK_DURATION;
  return timeMs <= Date.parse(lastAt) || hasRoom;
}

/** Deletes the oldest `MAX_BLOCK_ROWS` rows of `segment`, and returns exactly those. */
async function removeRows(
  { db }: Context,
  { table, key, fromMs, toMs }: Segment,
): Promise<StoredRow[]> {
  const isInSegment = sql`
    ${KEY_COLUMNS[table]} = ${key} and at between ${toInstant(fromMs)} and ${toInstant(toMs)}
  `;
  const { rows } = await sql<{ aggregate: Buffer | null }>`
    with batch as (
      select at from ${sql.table(table)} where ${isInSegment} order by at limit ${MAX_BLOCK_ROWS}
    ),
    removed as (
      delete from ${sql.table(table)} where ${isInSegment} and at <= (select max(at) from batch)
      returning *
    )
    select ${ALL_FIELDS.aggregateRows(table)} as aggregate from removed
  `.execute(db);
  return rows.flatMap(({ aggregate }) => (aggregate ? ALL_FIELDS.parseRows(aggregate) : []));
}

/** Deletes `block`, and returns its rows. */
async function removeBlock({ db }: Context, block: BlockRow): Promise<StoredRow[]> {
  const { seriesKey, tableName, firstAt, data } = block;
  await db
    .deleteFrom('telemetryBlocks')
    .where((eb) => eb.and({ seriesKey, tableName, firstAt }))
    .execute();
  return decodeRows(await unzipBlock(data));
}

async function insertBlocks({ db }: Context, series: Series, rows: StoredRow[]): Promise<void> {
  const blockCount = Math.ceil(rows.length / MAX_BLOCK_ROWS);

  for (const blockRows of chunk(rows, Math.ceil(rows.length / blockCount))) {
    const timesMs = blockRows.map(({ timeMs }) => timeMs);
    await db
      .insertInto('telemetryBlocks')
      .values({
        tableName: series.table,
        seriesKey: series.key,
        accountId: series.accountId,
        firstAt: toInstant(Math.min(...timesMs)),
        lastAt: toInstant(Math.max(...timesMs)),
        rowCount: blockRows.length,
        data: await encodeBlock(blockRows),
      })
      .execute();
  }
}

/**
 * Moves the oldest rows of `series` that precede `cutoffMs` into blocks, in one transaction. Resolves
 * with false if there are none, or if another process is packing the series.
 */
export function packOldestRows(
  context: Context,
  series: Series,
  cutoffMs: number,
): Promise<boolean> {
  return runInTransaction(context, async (transaction) => {
    const lockName = `packing of ${series.table} ${series.key}`;
    if (!(await tryLockUntilCommit(transaction.db, lockName))) return false;

    const fromMs = await findOldestTimeMs(transaction, series);
    if (fromMs >= cutoffMs) return false;

    const { previousBlock, nextStartMs } = await findAdjacentBlocks(transaction, series, fromMs);
    const block =
      previousBlock && shouldJoinBlock(previousBlock, fromMs) ? previousBlock : undefined;
    const startMs = block ? Date.parse(block.firstAt) : fromMs;
    const toMs = Math.min(cutoffMs - 1, nextStartMs - 1, startMs + MAX_BLOCK_DURATION);

    // Erasure also takes rows before blocks, so the two cannot deadlock.
    const unpackedRows = await removeRows(transaction, { ...series, fromMs, toMs });
    if (unpackedRows.length === 0) return false;

    const packedRows = block ? await removeBlock(transaction, block) : [];
    await insertBlocks(transaction, series, mergeSeries(packedRows, unpackedRows));
    return true;
  });
}
