import {
  idField,
  parseValue,
  toJsonSchema,
  type IngestResult,
  type RejectionCode,
  type Schema,
} from '@coldchain/contract';
import { DAY, HOUR, MAX_CLOCK_SKEW, parseTimestamp } from '@coldchain/domain';
import { Ajv2020, type ValidateFunction } from 'ajv/dist/2020';
import get from 'lodash/get';

import type { CachedOrder, OrderLookup } from './ingest-cache';
import { isOutsideVehiclePeriods } from './vehicle-periods';

/** Bounds the partitions that a device with a reset clock can create. */
const MAX_AGE_BEFORE_ORDER = 7 * DAY;
/** A logger keeps running for a while after unloading. Later rows are not about this shipment. */
const MAX_AGE_AFTER_TRIP = 6 * HOUR;

const ajv = new Ajv2020();

export interface TelemetryInput {
  orderId: string;
  vehicleId?: string;
  at: string;
}

export interface IngestRequest {
  carrierId: string;
  rows: unknown[];
  /** Filled in while the request is processed. */
  rejected: IngestResult['rejected'];
}

/** A row that names one of the carrier's orders. */
export interface OwnedRow<Input = unknown> {
  input: Input;
  order: CachedOrder;
}

/** A well-formed row with a plausible timestamp. */
export interface AdmittedRow<Input> extends OwnedRow<Input> {
  timeMs: number;
  request: IngestRequest;
  /** The row's index in `request.rows`. */
  index: number;
}

export function compileRowSchema<Input>(schema: Schema<Input>): ValidateFunction<Input> {
  return ajv.compile<Input>(toJsonSchema(schema));
}

export function rejectRow({ request, index }: AdmittedRow<unknown>, code: RejectionCode): void {
  request.rejected.push({ index, code });
}

function findTimeProblem(
  timeMs: number,
  vehicleId: string | undefined,
  order: CachedOrder,
  nowMs: number,
): RejectionCode | null {
  if (Number.isNaN(timeMs)) return 'invalid_time';
  if (timeMs > nowMs + MAX_CLOCK_SKEW) return 'future_time';
  if (timeMs > order.endedAtMs + MAX_AGE_AFTER_TRIP) return 'trip_ended';
  if (vehicleId && isOutsideVehiclePeriods(order.vehiclePeriods ?? [], vehicleId, timeMs)) {
    return 'other_vehicle';
  }
  return timeMs < order.createdAtMs - MAX_AGE_BEFORE_ORDER ? 'stale_time' : null;
}

interface AdmissionRules<Input> {
  isWellFormed: ValidateFunction<Input>;
  findOrders: OrderLookup;
  nowMs: number;
}

/** Adds each row that cannot be stored to `rejected` of its request. */
export async function admitRows<Input extends TelemetryInput>(
  requests: IngestRequest[],
  { isWellFormed, findOrders, nowMs }: AdmissionRules<Input>,
): Promise<{ admittedRows: AdmittedRow<Input>[]; rejectedRows: OwnedRow[] }> {
  const rows = requests.flatMap((request) =>
    request.rows.map((value, index) => {
      if (isWellFormed(value)) return { request, index, input: value, orderId: value.orderId };

      const message = ajv.errorsText(isWellFormed.errors, { dataVar: 'row' });
      request.rejected.push({ index, code: 'invalid_row', message });
      return { request, index, input: null, orderId: parseValue(idField, get(value, 'orderId')) };
    }),
  );
  const orders = await findOrders(rows.map(({ orderId }) => orderId));
  const admittedRows: AdmittedRow<Input>[] = [];
  const rejectedRows: OwnedRow[] = [];

  rows.forEach(({ request, index, input }, rowIndex) => {
    const order = orders[rowIndex];
    if (order?.carrierId !== request.carrierId) {
      if (input) request.rejected.push({ index, code: 'unknown_order' });
      return;
    }

    const timeMs = input ? parseTimestamp(input.at) : Number.NaN;
    const code = findTimeProblem(timeMs, input?.vehicleId, order, nowMs);
    if (input && code) request.rejected.push({ index, code });

    if (input && !code) admittedRows.push({ input, order, timeMs, request, index });
    else rejectedRows.push({ input: request.rows[index], order });
  });
  return { admittedRows, rejectedRows };
}
