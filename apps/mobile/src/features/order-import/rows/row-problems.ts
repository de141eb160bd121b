import { ApiError, type ErrorBody, type ErrorCode, type ImportProblem } from '@coldchain/contract';
import { findWindowProblem, type Instant, type PlatformConfig } from '@coldchain/domain';
import sortBy from 'lodash/sortBy';

import type { Draft } from '../../booking/draft';
import {
  findDraftRouteProblem,
  findResumeStep,
  type DraftValues,
} from '../../booking/draft-validation';
import { STEP_NAMES, type StepName } from '../../booking/step-names';
import type { RowEdit, SheetRow } from '../import-state';
import { getStopSlot } from './row-draft';

/** Without `cell` or `error`, the step is incomplete. */
export interface RowProblem {
  step: StepName;
  /** Set if the problem is mended in an address form. */
  slot?: string;
  cell?: ImportProblem;
  error?: ApiError;
}

/** The step that edits each field, and the draft's field whose change replaces the cell. */
const TARGETS_BY_FIELD: Record<ImportProblem['field'], [StepName, (keyof Draft)?]> = {
  serviceType: ['service', 'serviceType'],
  pickup: ['route', 'pickup'],
  stops: ['route'],
  goodsCategory: ['goods', 'goodsCategory'],
  goodsName: ['goods', 'goodsName'],
  tempBand: ['goods', 'tempBand'],
  tempRange: ['goods', 'tempRange'],
  weightKg: ['goods', 'weightKg'],
  volumeM3: ['goods', 'volumeM3'],
  pieces: ['goods', 'pieces'],
  reference: ['goods', 'reference'],
  driverNote: ['goods', 'driverNote'],
  vehicleLengthM: ['vehicle', 'vehicleLengthM'],
  windowStart: ['window', 'window'],
  windowEnd: ['window', 'window'],
  latestArrivalAt: ['window', 'latestArrivalAt'],
  declaredValueFen: ['extras', 'declaredValueYuan'],
  receiptReturn: ['extras', 'receiptReturn'],
  warehouseDelivery: ['extras', 'hasWarehouseDelivery'],
};

const STEPS_BY_ERROR: Partial<Record<ErrorCode, StepName>> = {
  declared_value_too_high: 'extras',
  departure_unavailable: 'window',
  latest_arrival_too_early: 'window',
  market_required: 'route',
  no_departure: 'service',
  window_in_past: 'window',
};

export function toErrorProblem({ code, message, details }: ErrorBody['error']): RowProblem {
  return { step: STEPS_BY_ERROR[code] ?? 'summary', error: new ApiError(code, message, details) };
}

/** A bad cell holds its row back until the user changes or confirms the field, even an optional one. */
export function listCellProblems(row: SheetRow, edit: RowEdit = {}): RowProblem[] {
  const { changes = {}, reviewedTargets = [] } = edit;

  const problems = row.problems.flatMap((cell) => {
    const [step, draftField] = TARGETS_BY_FIELD[cell.field];
    const addressSlot = cell.field === 'pickup' ? 'pickup' : getStopSlot(cell.stopSeq ?? 1);
    const slot = step === 'route' ? addressSlot : undefined;
    const isChanged = draftField !== undefined && changes[draftField] !== undefined;
    const isReviewed = reviewedTargets.some((target) => target === step || target === slot);
    return isChanged || isReviewed ? [] : [{ step, slot, cell }];
  });
  return sortBy(problems, ({ step }) => STEP_NAMES.indexOf(step));
}

/** Why the stepper would not submit `draft`, whose `values` are incomplete. */
export function getDraftProblem(
  draft: Draft,
  values: DraftValues,
  config: PlatformConfig,
  now: Instant,
): RowProblem {
  const step = findResumeStep(values);
  const routeProblem = findDraftRouteProblem(draft, config);
  if (routeProblem) {
    return {
      step,
      error: new ApiError(routeProblem.code, 'draft has an invalid route', { routeProblem }),
    };
  }
  if (step !== 'window' || !draft.window || draft.window === 'now') return { step };

  const code = findWindowProblem(draft.window, now) ?? 'no_departure';
  return { step, error: new ApiError(code, 'draft.window cannot be booked') };
}
