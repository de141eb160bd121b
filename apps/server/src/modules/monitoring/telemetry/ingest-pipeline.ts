import type { IngestResult } from '@coldchain/contract';
import { HOUR } from '@coldchain/domain';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Context } from '../../../platform/context';
import { isCheckViolation } from '../../../platform/database/errors';
import { createEventLoopThrottle } from '../../../platform/heavy-work/event-loop-throttle';
import { MIN_PACKED_AGE, type TelemetryTable } from '../series/stored-rows';
import {
  admitRows,
  rejectRow,
  type AdmissionRules,
  type AdmittedRow,
  type IngestRequest,
  type OwnedRow,
  type RowTarget,
} from './admit-rows';
import { createGroupCommit } from './group-commit';
import type { TelemetryPublisher } from './live-telemetry';
import type { OrderLookup } from './order-cache';
import { partitionByWritableMonth } from './partitions';

/** Dispatched in this process for each rejected row. The payload is its `RejectionCode`. */
export const REJECTED_ROW_TOPIC = 'rejected-row';

/** An older row may repeat a packed one. The margin covers the clocks of other processes. */
const MIN_LATE_AGE = MIN_PACKED_AGE - HOUR;

export interface IngestContext extends Context {
  findOrders: OrderLookup;
  publisher: TelemetryPublisher;
}

export interface RowGroup<Target, Input> {
  rows: AdmittedRow<Target, Input>[];
  rejectedRows: OwnedRow<Target>[];
  /** Whether `rows` are older than `MIN_LATE_AGE`. */
  isLate: boolean;
}

interface TelemetryStore<Target, Input> {
  table: TelemetryTable;
  admission: AdmissionRules<Target, Input>;
  /** Must be safe to repeat. */
  storeRows: (group: RowGroup<Target, Input>) => Promise<void>;
}

/** Resolves once each of `rows` is durably stored or rejected. */
export type Ingest = (carrierId: string, rows: unknown[]) => Promise<IngestResult>;

export function createIngestPipeline<Target extends RowTarget, Input extends { at: string }>(
  context: Context,
  { table, admission, storeRows }: TelemetryStore<Target, Input>,
): Ingest {
  type Group = RowGroup<Target, Input>;
  type Request = IngestRequest & { lateRows: Group['rows'] };
  const partitions = { table, writableDays: new Set<number>() };

  async function storeWritableRows(group: Group): Promise<void> {
    const [rows, detachedRows] = await partitionByWritableMonth(context, partitions, group.rows);
    for (const row of detachedRows) rejectRow(row, 'stale_time');
    await storeRows({ ...group, rows, rejectedRows: [...group.rejectedRows, ...detachedRows] });
  }

  function storeGroup(group: Group): Promise<void> {
    return storeWritableRows(group).catch((error: unknown) => {
      if (!isCheckViolation(error)) throw error;

      // A partition has been detached or dropped since its day was cached.
      partitions.writableDays.clear();
      return storeWritableRows(group);
    });
  }

  const commitRequest = createGroupCommit<Request>({ concurrency: 2 }, async (requests) => {
    const nowMs = Date.parse(context.clock.now());
    const { admittedRows, rejectedRows } = await admitRows(requests, admission, nowMs);
    const [lateRows, rows] = partition(admittedRows, ({ timeMs }) => timeMs < nowMs - MIN_LATE_AGE);

    for (const row of lateRows) (row.request as Request).lateRows.push(row);
    await storeGroup({ rows, rejectedRows, isLate: false });
  });
  // A backfill is heavy work, so late rows have a throttled queue of their own and delay no current row.
  const throttleWork = createEventLoopThrottle();
  const commitLateRows = createGroupCommit<Pick<Group, 'rows'>>(
    { concurrency: 1 },
    async (items) => {
      await throttleWork();
      await storeGroup({ rows: items.flatMap(({ rows }) => rows), rejectedRows: [], isLate: true });
    },
  );

  return async (carrierId, rows) => {
    const request: Request = { carrierId, rows, rejected: [], lateRows: [] };
    await commitRequest(request);
    if (request.lateRows.length > 0) await commitLateRows({ rows: request.lateRows });

    const rejected = sortBy(uniqBy(request.rejected, 'index'), 'index');
    for (const { code } of rejected)
      context.bus.dispatch({ topic: REJECTED_ROW_TOPIC, payload: code });
    return { acceptedCount: rows.length - rejected.length, rejected };
  };
}
