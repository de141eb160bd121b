import type { IngestResult, RejectionCode } from '@coldchain/contract';
import { DAY, MAX_CLOCK_SKEW, parseTimestamp } from '@coldchain/domain';
import sortBy from 'lodash/sortBy';

import { createGroupCommit } from './group-commit';
import { ensurePartitions, loadOrders, type CachedOrder, type IngestContext } from './ingest-cache';

/** Bounds the partitions that a device with a reset clock can create. */
const MAX_AGE_BEFORE_ORDER = 7 * DAY;

interface TelemetryInput {
  orderId: string;
  at: string;
}

interface IngestRequest<Input> {
  carrierId: string;
  rows: Input[];
}

type PendingRequest<Input> = IngestRequest<Input> & Pick<IngestResult, 'rejected'>;

/** A row that belongs to one of the carrier's orders and has a plausible timestamp. */
export interface AdmittedRow<Input> {
  input: Input;
  order: CachedOrder;
  timeMs: number;
  request: PendingRequest<Input>;
  /** The row's index in `request.rows`. */
  index: number;
}

export function rejectRow({ request, index }: AdmittedRow<unknown>, code: RejectionCode): void {
  request.rejected.push({ index, code });
}

function findTimeProblem(timeMs: number, order: CachedOrder, nowMs: number): RejectionCode | null {
  if (Number.isNaN(timeMs)) return 'invalid_time';
  if (timeMs > nowMs + MAX_CLOCK_SKEW) return 'future_time';
  return timeMs < order.createdAtMs - MAX_AGE_BEFORE_ORDER ? 'stale_time' : null;
}

/** The order of each row of each request, or undefined if no carrier has accepted it. */
async function findOrders(
  context: IngestContext,
  requests: IngestRequest<TelemetryInput>[],
): Promise<(CachedOrder | undefined)[][]> {
  const { orders } = context.cache;
  const uncachedIds = new Set<string>();

  const cachedOrders = requests.map(({ rows }) =>
    rows.map(({ orderId }) => {
      const order = orders.get(orderId);
      if (!order) uncachedIds.add(orderId);
      return order;
    }),
  );
  if (uncachedIds.size === 0) return cachedOrders;

  await loadOrders(context, [...uncachedIds]);
  return requests.map(({ rows }, requestIndex) =>
    rows.map(({ orderId }, index) => cachedOrders[requestIndex]?.[index] ?? orders.get(orderId)),
  );
}

async function admitRows<Input extends TelemetryInput>(
  context: IngestContext,
  requests: PendingRequest<Input>[],
): Promise<AdmittedRow<Input>[]> {
  const orders = await findOrders(context, requests);
  const nowMs = Date.parse(context.clock.now());
  const admittedRows: AdmittedRow<Input>[] = [];

  for (const [requestIndex, request] of requests.entries()) {
    for (const [index, input] of request.rows.entries()) {
      const order = orders[requestIndex]?.[index];
      if (order?.carrierId !== request.carrierId) {
        request.rejected.push({ index, code: 'unknown_order' });
        continue;
      }

      const row = { input, order, timeMs: parseTimestamp(input.at), request, index };
      const problem = findTimeProblem(row.timeMs, order, nowMs);
      if (problem) rejectRow(row, problem);
      else admittedRows.push(row);
    }
  }
  return admittedRows;
}

/** Returns a function that resolves once a request's rows are durably stored or rejected. */
export function createIngestPipeline<Input extends TelemetryInput>(
  context: IngestContext,
  storeRows: (context: IngestContext, rows: AdmittedRow<Input>[]) => Promise<void>,
): (request: IngestRequest<Input>) => Promise<IngestResult> {
  const commitRequest = createGroupCommit<PendingRequest<Input>>(async (requests) => {
    const rows = await admitRows(context, requests);
    await ensurePartitions(context, rows);
    if (rows.length > 0) await storeRows(context, rows);
  });

  return async ({ carrierId, rows }) => {
    const rejected: IngestResult['rejected'] = [];
    await commitRequest({ carrierId, rows, rejected });
    return { acceptedCount: rows.length - rejected.length, rejected: sortBy(rejected, 'index') };
  };
}
