import {
  fenField,
  parseValue,
  referenceField,
  volumeField,
  warehouseFields,
  weightField,
  type OrderRequest,
  type QuoteRequest,
} from '@coldchain/contract';
import {
  findRouteProblem,
  findShortestBookableLength,
  findWindowProblem,
  getLane,
  getMaxCapacity,
  getVehicleClass,
  isAppointmentBeforePickup,
  isBookable,
  parseTypedNumber,
  parseTypedYuan,
  planPickup,
  type Instant,
  type Lane,
  type PickupPlan,
  type PlatformConfig,
  type RouteProblem,
  type VehicleLengthM,
} from '@coldchain/domain';

import { useServerTime } from '../../api/server-clock';
import { resolvePickupChoice } from '../orders/pickup-choice';
import { useAccountConfig } from '../standing/queries';
import { useDraft, type Draft } from './draft';
import { parseTempTarget } from './draft-temp-target';
import { parseDriverDetails, parsePieces, type DriverDetails } from './driver-details';
import { isStepBefore, STEP_NAMES, type StepName } from './step-names';

export type OrderValues = Omit<QuoteRequest, 'stops'> &
  Pick<
    OrderRequest,
    'pickup' | 'stops' | 'goodsCategory' | 'pieces' | 'reference' | 'mailingAddress'
  > & {
    window: PickupPlan;
    latestArrivalAt: Instant | null;
  };

type ParsedDraft = OrderValues & DriverDetails;

/** A field is undefined while its input is missing or invalid. */
export type DraftValues = { [Field in keyof ParsedDraft]: ParsedDraft[Field] | undefined };

const FIELDS_BY_STEP = {
  service: ['serviceType'],
  route: ['pickup', 'stops'],
  goods: [
    'goodsCategory',
    'tempBand',
    'weightKg',
    'volumeM3',
    'pieces',
    'stopPieces',
    'goodsName',
    'driverNote',
    'reference',
  ],
  vehicle: ['vehicleLengthM'],
  window: ['window'],
  extras: ['receiptReturn', 'declaredValueFen', 'warehouseDelivery'],
  coupon: [],
  summary: [],
} satisfies Record<StepName, (keyof ParsedDraft)[]>;

export function listSteps({ serviceType }: DraftValues): StepName[] {
  return STEP_NAMES.filter((step) => step !== 'vehicle' || serviceType === 'dedicated');
}

export function isStepComplete(step: StepName, values: DraftValues): boolean {
  return FIELDS_BY_STEP[step].every((field) => values[field] !== undefined);
}

/** `furthestStep`, or an earlier step that is incomplete. */
export function findResumeStep(values: DraftValues, furthestStep: StepName = 'summary'): StepName {
  const isPassed = (step: StepName): boolean =>
    isStepBefore(step, furthestStep) && isStepComplete(step, values);
  return listSteps(values).find((step) => !isPassed(step)) ?? 'summary';
}

export function findDraftRouteProblem(
  { serviceType, pickup, stops }: Draft,
  config: PlatformConfig,
): RouteProblem | null {
  return pickup && findRouteProblem({ serviceType, pickup, stops }, config);
}

/** Null for a dedicated vehicle, and while the route is incomplete. */
export function getDraftLane({
  serviceType,
  pickup,
  stops,
}: Pick<DraftValues, 'serviceType' | 'pickup' | 'stops'>): Lane | null {
  if (!serviceType || !pickup || !stops) return null;
  return getLane(
    serviceType,
    [pickup, ...stops].map(({ cityCode }) => cityCode),
  );
}

/** A chosen length that the load has outgrown is replaced by the shortest that fits. */
function selectVehicleLength(
  { serviceType, vehicleLengthM }: Draft,
  { weightKg, volumeM3 }: Pick<DraftValues, 'weightKg' | 'volumeM3'>,
  { rates }: PlatformConfig,
): VehicleLengthM | null | undefined {
  if (serviceType !== 'dedicated') return null;
  if (!weightKg || !volumeM3) return undefined;

  const load = { weightKg, volumeM3 };
  const isChoiceBookable =
    vehicleLengthM && isBookable(getVehicleClass(rates.vehicles, vehicleLengthM), load);
  return isChoiceBookable ? vehicleLengthM : findShortestBookableLength(rates.vehicles, load);
}

function parseWarehouseDelivery(
  draft: Draft,
  window: PickupPlan | undefined,
): DraftValues['warehouseDelivery'] {
  if (!draft.hasWarehouseDelivery) return null;

  const name = parseValue(warehouseFields.name, draft.warehouseName);
  const appointmentNo = parseValue(warehouseFields.appointmentNo, draft.appointmentNo);
  const { appointmentAt } = draft;
  if (!name || !appointmentNo || (window && isAppointmentBeforePickup(appointmentAt, window))) {
    return undefined;
  }
  return { name, appointmentNo, ...(appointmentAt && { appointmentAt }) };
}

function parsePickupPlan(
  draft: Draft,
  lane: Lane | null,
  { timetable }: PlatformConfig,
  now: Instant,
): PickupPlan | undefined {
  const window = resolvePickupChoice(draft.window, lane, now);
  return window && !findWindowProblem(window, now)
    ? planPickup(timetable, lane, window)
    : undefined;
}

export function parseDraft(draft: Draft, config: PlatformConfig, now: Instant): DraftValues {
  const { serviceType, stops, receiptReturn, reference, declaredValueYuan } = draft;
  const maxVolumeM3 = getMaxCapacity(config.rates.vehicles).volumeM3;
  const tempTarget = parseTempTarget(draft);
  const load = {
    weightKg: parseValue(weightField, parseTypedNumber(draft.weightKg)),
    volumeM3: parseValue(volumeField.max(maxVolumeM3), parseTypedNumber(draft.volumeM3)),
  };
  const route = {
    serviceType,
    pickup: draft.pickup ?? undefined,
    stops: stops.length > 0 && !findDraftRouteProblem(draft, config) ? stops : undefined,
  };
  const window = parsePickupPlan(draft, getDraftLane(route), config, now);

  return {
    ...route,
    goodsCategory: draft.goodsCategory ?? undefined,
    tempBand: tempTarget?.tempBand,
    tempRange: tempTarget?.tempRange,
    ...load,
    pieces: parsePieces(draft.pieces),
    ...parseDriverDetails(draft),
    reference: reference.trim() ? parseValue(referenceField, reference) : null,
    vehicleLengthM: selectVehicleLength(draft, load, config),
    window,
    latestArrivalAt: draft.latestArrivalAt ?? null,
    receiptReturn,
    mailingAddress: receiptReturn ? (draft.mailingAddress ?? null) : null,
    declaredValueFen: declaredValueYuan.trim()
      ? parseValue(
          fenField.max(config.accountTerms.maxDeclaredValueFen),
          parseTypedYuan(declaredValueYuan),
        )
      : null,
    warehouseDelivery: parseWarehouseDelivery(draft, window),
  };
}

export function requireAllFields<Values extends object>(values: {
  [Field in keyof Values]: Values[Field] | undefined;
}): Values | undefined {
  return Object.values(values).includes(undefined) ? undefined : (values as Values);
}

export function toOrderValues(values: DraftValues): OrderValues | undefined {
  const parsedDraft = requireAllFields<ParsedDraft>(values);
  if (!parsedDraft) return undefined;

  const { stops, stopPieces, ...fields } = parsedDraft;
  return {
    ...fields,
    stops: stops.map((stop, index) => ({ ...stop, pieces: stopPieces?.[index] })),
  };
}

/** With `overrides`, the values that the draft would have after those changes. */
export function useDraftValues(overrides?: Partial<Draft>): DraftValues {
  return parseDraft({ ...useDraft(), ...overrides }, useAccountConfig(), useServerTime());
}
