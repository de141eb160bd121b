import type { IngestResult } from '@coldchain/contract';
import type { ValidateFunction } from 'ajv/dist/2020';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Context } from '../../../platform/context';
import { isCheckViolation } from '../../../platform/database/errors';
import {
  admitRows,
  rejectRow,
  type AdmittedRow,
  type IngestRequest,
  type OwnedRow,
  type TelemetryInput,
} from './admit-rows';
import { createGroupCommit } from './group-commit';
import type { OrderLookup } from './ingest-cache';
import type { TelemetryPublisher } from './live-telemetry';
import { partitionByWritableMonth, type TelemetryTable } from './partitions';

/** Dispatched in this process for each rejected row. The payload is its `RejectionCode`. */
export const REJECTED_ROW_TOPIC = 'rejected-row';

export interface IngestContext extends Context {
  findOrders: OrderLookup;
  publisher: TelemetryPublisher;
}

export interface TelemetryStore<Input> {
  table: TelemetryTable;
  isWellFormed: ValidateFunction<Input>;
  /** Must be safe to repeat. */
  storeRows(
    context: IngestContext,
    rows: AdmittedRow<Input>[],
    rejectedRows: OwnedRow[],
  ): Promise<void>;
}

/** Returns a function that resolves once a request's rows are durably stored or rejected. */
export function createIngestPipeline<Input extends TelemetryInput>(
  context: IngestContext,
  store: TelemetryStore<Input>,
): (carrierId: string, rows: unknown[]) => Promise<IngestResult> {
  const partitions = { table: store.table, writableDays: new Set<number>() };

  async function storeWritableRows(
    rows: AdmittedRow<Input>[],
    rejectedRows: OwnedRow[],
  ): Promise<void> {
    const [writableRows, archivedRows] = await partitionByWritableMonth(context, partitions, rows);
    for (const row of archivedRows) rejectRow(row, 'stale_time');
    await store.storeRows(context, writableRows, [...rejectedRows, ...archivedRows]);
  }

  const commitRequest = createGroupCommit<IngestRequest>(async (requests) => {
    const { admittedRows, rejectedRows } = await admitRows(requests, {
      isWellFormed: store.isWellFormed,
      findOrders: context.findOrders,
      nowMs: Date.parse(context.clock.now()),
    });

    await storeWritableRows(admittedRows, rejectedRows).catch((error: unknown) => {
      if (!isCheckViolation(error)) throw error;

      // A partition has been detached or dropped since its day was cached.
      partitions.writableDays.clear();
      return storeWritableRows(admittedRows, rejectedRows);
    });
  });

  return async (carrierId, rows) => {
    const request: IngestRequest = { carrierId, rows, rejected: [] };
    await commitRequest(request);

    const rejected = sortBy(uniqBy(request.rejected, 'index'), 'index');
    for (const { code } of rejected)
      context.bus.dispatch({ topic: REJECTED_ROW_TOPIC, payload: code });
    return { acceptedCount: rows.length - rejected.length, rejected };
  };
}
