import {
  parseValue,
  toJsonSchema,
  type IngestResult,
  type RejectionCode,
  type Schema,
} from '@coldchain/contract';
import { DAY, MAX_CLOCK_SKEW, parseTimestamp } from '@coldchain/domain';
import { Ajv2020, type ValidateFunction } from 'ajv/dist/2020';
import get from 'lodash/get';

import type { BatchLookup } from '../../../platform/events/evicting-cache';

/** Bounds the partitions that a device with a reset clock can create. */
const MAX_AGE_BEFORE_TARGET = 7 * DAY;

const ajv = new Ajv2020({ allowUnionTypes: true });

export interface IngestRequest {
  carrierId: string;
  rows: unknown[];
  /** Filled in while the request is processed. */
  rejected: IngestResult['rejected'];
}

/** The order or the vehicle that a row names. */
export interface RowTarget {
  carrierId: string | null;
  createdAtMs: number;
}

/** A row whose target is the carrier's. */
export interface OwnedRow<Target, Input = unknown> {
  input: Input;
  target: Target;
}

export interface TimedRow {
  timeMs: number;
  request: IngestRequest;
  /** The row's index in `request.rows`. */
  index: number;
}

/** A well-formed row with a plausible timestamp. */
export type AdmittedRow<Target, Input> = OwnedRow<Target, Input> & TimedRow;

export interface AdmissionRules<Target, Input> {
  isWellFormed: ValidateFunction<Input>;
  /** The field that names the target. */
  targetField: { name: keyof Input; schema: Schema<string> };
  findTargets: BatchLookup<string, Target>;
  unknownTargetCode: RejectionCode;
  findProblem?: (row: AdmittedRow<Target, Input>) => RejectionCode | undefined;
}

export function compileRowSchema<Input>(schema: Schema<Input>): ValidateFunction<Input> {
  return ajv.compile<Input>(toJsonSchema(schema));
}

export function rejectRow({ request, index }: TimedRow, code: RejectionCode): void {
  request.rejected.push({ index, code });
}

function findTimeProblem(
  timeMs: number,
  target: RowTarget,
  nowMs: number,
): RejectionCode | undefined {
  if (Number.isNaN(timeMs)) return 'invalid_time';
  if (timeMs > nowMs + MAX_CLOCK_SKEW) return 'future_time';
  return timeMs < target.createdAtMs - MAX_AGE_BEFORE_TARGET ? 'stale_time' : undefined;
}

/** Adds each row that cannot be stored to `rejected` of its request. */
export async function admitRows<Target extends RowTarget, Input extends { at: string }>(
  requests: IngestRequest[],
  rules: AdmissionRules<Target, Input>,
  nowMs: number,
): Promise<{ admittedRows: AdmittedRow<Target, Input>[]; rejectedRows: OwnedRow<Target>[] }> {
  const { isWellFormed, targetField } = rules;
  const rows = requests.flatMap((request) =>
    request.rows.map((value, index) => {
      if (isWellFormed(value)) {
        return { request, index, input: value, targetKey: value[targetField.name] as string };
      }

      const message = ajv.errorsText(isWellFormed.errors, { dataVar: 'row' });
      request.rejected.push({ index, code: 'invalid_row', message });
      const targetKey = parseValue(targetField.schema, get(value, targetField.name));
      return { request, index, input: null, targetKey };
    }),
  );
  const targets = await rules.findTargets(rows.map(({ targetKey }) => targetKey));
  const admittedRows: AdmittedRow<Target, Input>[] = [];
  const rejectedRows: OwnedRow<Target>[] = [];

  rows.forEach(({ request, index, input }, rowIndex) => {
    const target = targets[rowIndex];
    if (target?.carrierId !== request.carrierId) {
      if (input) request.rejected.push({ index, code: rules.unknownTargetCode });
      return;
    }

    const row = input && { input, target, timeMs: parseTimestamp(input.at), request, index };
    const code = row && (findTimeProblem(row.timeMs, target, nowMs) ?? rules.findProblem?.(row));
    if (code) request.rejected.push({ index, code });

    if (row && !code) admittedRows.push(row);
    else rejectedRows.push({ input: request.rows[index], target });
  });
  return { admittedRows, rejectedRows };
}
