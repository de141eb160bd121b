import { HOUR, type Instant } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import type { Feature } from '../../../platform/feature';
import {
  KEY_COLUMNS,
  MIN_PACKED_AGE,
  TELEMETRY_TABLES,
  type TelemetryTable,
} from '../series/stored-rows';
import { dropEmptyPartitions } from './drop-partitions';
import { packOldestRows, type Series } from './pack-series';

/** The cutoff advances in steps of this length, so that a pass finds enough rows for a block. */
const PASS_INTERVAL = 6 * HOUR;
const CLOCK_POLL_INTERVAL_MS = 1000;
const PACKING_DUTY_CYCLE = 0.25;
const SERIES_PER_BATCH = 500;

/** The next series after `afterKey` that have unpacked rows, with one index lookup for each. */
async function listSeries(
  { db }: Context,
  table: TelemetryTable,
  afterKey: number,
): Promise<(Series & { oldestAt: Instant })[]> {
  const { rows } = await sql<{ key: number; accountId: string | null; oldestAt: Instant }>`
    with recursive series (key, account_id, oldest_at) as (
      select ${afterKey}::bigint, null::uuid, null::timestamptz
      union all
      select next.* from series cross join lateral (
        select ${KEY_COLUMNS[table]}, ${table === 'reports' ? sql`null::uuid` : sql`account_id`}, at
        from ${sql.table(table)}
        where ${KEY_COLUMNS[table]} > series.key
        order by ${KEY_COLUMNS[table]}, at
        limit 1
      ) as next
    )
    select * from series offset 1 limit ${SERIES_PER_BATCH}
  `.execute(db);
  return rows.map((row) => ({ ...row, table }));
}

/** A series that fails keeps its rows until the next pass, and does not stop the others. */
function tryPackOldestRows(context: Context, series: Series, cutoffMs: number): Promise<boolean> {
  return packOldestRows(context, series, cutoffMs).catch((error: unknown) => {
    context.log.error({ err: error, table: series.table, key: series.key }, 'Packing failed');
    return false;
  });
}

/** Packs every row before `cutoffMs`, and yields after each bounded step. */
async function* runPass(context: Context, cutoffMs: number): AsyncGenerator<void> {
  for (const table of TELEMETRY_TABLES) {
    let afterKey: number | undefined = 0;

    while (afterKey !== undefined) {
      const batch = await listSeries(context, table, afterKey);
      for (const series of batch.filter(({ oldestAt }) => Date.parse(oldestAt) < cutoffMs)) {
        while (await tryPackOldestRows(context, series, cutoffMs)) yield;
      }
      afterKey = batch[SERIES_PER_BATCH - 1]?.key;
      yield;
    }
    await dropEmptyPartitions(context, table, cutoffMs);
  }
}

function getCutoffMs(now: Instant): number {
  return Math.floor((Date.parse(now) - MIN_PACKED_AGE) / PASS_INTERVAL) * PASS_INTERVAL;
}

/** The rows themselves are the queue, so a process makes a pass when it starts, and for each cutoff. */
export function createArchiveFeature(): Feature {
  let pass: { cutoffMs: number; steps: AsyncGenerator<void> } | undefined;

  async function runNext(context: Context): Promise<boolean> {
    const step = await pass?.steps.next().catch((error: unknown) => {
      pass = undefined;
      throw error;
    });
    if (step && !step.done) return true;

    const cutoffMs = getCutoffMs(context.clock.now());
    if (cutoffMs === pass?.cutoffMs) return false;

    pass = { cutoffMs, steps: runPass(context, cutoffMs) };
    return true;
  }

  return {
    tasks: [
      {
        name: 'pack-telemetry',
        intervalMs: CLOCK_POLL_INTERVAL_MS,
        maxDutyCycle: PACKING_DUTY_CYCLE,
        runNext,
      },
    ],
  };
}
