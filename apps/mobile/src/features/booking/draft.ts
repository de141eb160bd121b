import type {
  Address,
  CityPair,
  GoodsCategory,
  Instant,
  ServiceType,
  TempBand,
  TempRange,
  VehicleLengthM,
} from '@coldchain/domain';
import { useIsFocused } from '@react-navigation/native';
import { atom, useSetAtom, useStore, type WritableAtom } from 'jotai';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import omit from 'lodash/omit';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import { createAccountAtomFamily, selectCurrentAtom } from '../../api/account-storage';
import type { PickupChoice } from '../orders/pickup-choice';
import { isStepBefore, type StepName } from './step-names';

export interface DraftStop extends Address {
  key: string;
}

export type TypedTempRange = Record<keyof TempRange, string>;

/** An order being entered. Text fields hold what the user typed, valid or not. */
export interface Draft {
  /** Reused from the first submission until it is refused or its order is found, so that there is one. */
  requestId: string | null;
  /** True from "Book again" or a quick price until the first edit. Discarding such a draft loses no input. */
  isUneditedCopy: boolean;
  /** Set from a submission until the next edit. `revised` reuses `requestId` for other content. */
  submissionKind?: 'original' | 'revised';
  /** The last step that Next has opened. Going back does not change it. */
  furthestStep?: StepName;
  serviceType: ServiceType;
  /** The cities of a quick price, in which the address forms start. */
  quotedCities?: CityPair;
  pickup: Address | null;
  stops: DraftStop[];
  goodsCategory: GoodsCategory | null;
  tempBand: TempBand | null;
  /** Takes the place of `tempBand`. */
  tempRange?: TypedTempRange;
  weightKg: string;
  volumeM3: string;
  pieces: string;
  piecesByStopKey?: Record<string, string>;
  goodsName?: string;
  driverNote?: string;
  reference: string;
  /** Null selects the shortest vehicle that fits. */
  vehicleLengthM: VehicleLengthM | null;
  window: PickupChoice;
  latestArrivalAt?: Instant | null;
  receiptReturn: boolean;
  /** Without it, the paper receipt goes to `pickup`. */
  mailingAddress?: Address;
  declaredValueYuan: string;
  hasWarehouseDelivery: boolean;
  warehouseName: string;
  appointmentNo: string;
  appointmentAt?: Instant;
  /** A null `couponId` declines all coupons. No choice selects the best usable one. */
  couponChoice: { couponId: string | null } | null;
}

export const EMPTY_DRAFT: Draft = {
  requestId: null,
  isUneditedCopy: false,
  serviceType: 'dedicated',
  pickup: null,
  stops: [],
  goodsCategory: null,
  tempBand: null,
  weightKg: '',
  volumeM3: '',
  pieces: '',
  reference: '',
  vehicleLengthM: null,
  window: null,
  receiptReturn: false,
  declaredValueYuan: '',
  hasWarehouseDelivery: false,
  warehouseName: '',
  appointmentNo: '',
  couponChoice: null,
};

export const getDraftAtom = createAccountAtomFamily('draft-v1', EMPTY_DRAFT);
export const draftAtom = selectCurrentAtom(getDraftAtom);

export const requestIdAtom = atom((get) => get(draftAtom).requestId);

export const releaseRequestIdAtom = atom(null, (get, set, requestId: string) => {
  if (get(requestIdAtom) === requestId) set(draftAtom, { ...get(draftAtom), requestId: null });
});

export type EditableDraftAtom = WritableAtom<Draft, [changes: Partial<Draft>], void>;

const editableDraftAtom: EditableDraftAtom = atom(
  (get) => get(draftAtom),
  (get, set, changes) =>
    set(draftAtom, {
      ...get(draftAtom),
      ...changes,
      isUneditedCopy: false,
      submissionKind: undefined,
    }),
);

/** The draft that the steps show and edit. An imported row provides its own. */
export const DraftAtomContext = createContext(editableDraftAtom);

/** Keeps `requestId`, because its submission may still turn out to have created an order. */
export const replaceDraftAtom = atom(null, (get, set, draft: Draft) =>
  set(draftAtom, { ...draft, requestId: get(requestIdAtom) }),
);

export const clearDraftAtom = atom(null, (_get, set) => set(replaceDraftAtom, EMPTY_DRAFT));

export const recordStepAtom = atom(null, (get, set, step: StepName) => {
  const draft = get(draftAtom);
  if (isStepBefore(draft.furthestStep ?? 'service', step)) {
    set(draftAtom, { ...draft, furthestStep: step });
  }
});

const EMPTY_INPUTS = omit(EMPTY_DRAFT, 'requestId', 'isUneditedCopy', 'serviceType');

/** Whether `draft` has no input besides the service type. */
export function isDraftEmpty(draft: Draft): boolean {
  return isEqual(draft, { ...draft, ...EMPTY_INPUTS });
}

export function hasUserInput(draft: Draft): boolean {
  return !draft.isUneditedCopy && !isDraftEmpty(draft);
}

/** Subscribes only while the screen is focused, so typing does not render the steps below it. */
export function useDraft(): Draft {
  const store = useStore();
  const currentAtom = use(DraftAtomContext);
  const isFocused = useIsFocused();
  const subscribeToDraft = useCallback(
    (onChange: () => void) => (isFocused ? store.sub(currentAtom, onChange) : noop),
    [store, currentAtom, isFocused],
  );

  return useSyncExternalStore(subscribeToDraft, () => store.get(currentAtom));
}

export function useUpdateDraft(): (changes: Partial<Draft>) => void {
  return useSetAtom(use(DraftAtomContext));
}
