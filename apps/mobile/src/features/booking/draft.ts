import type {
  Address,
  GoodsCategory,
  PickupWindow,
  ServiceType,
  TempBand,
  VehicleLengthM,
} from '@coldchain/domain';
import { useIsFocused } from '@react-navigation/native';
import { atom, useSetAtom, useStore } from 'jotai';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';

import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';

export interface DraftStop extends Address {
  key: string;
}

/** An order being entered. Text fields hold what the user typed, valid or not. */
export interface Draft {
  /** Assigned at the first submission and reused for retries, so that they create one order. */
  requestId: string | null;
  /** True from "Book again" until the first edit. Discarding such a draft loses no input. */
  isUneditedCopy: boolean;
  serviceType: ServiceType;
  pickup: Address | null;
  stops: DraftStop[];
  goodsCategory: GoodsCategory | null;
  tempBand: TempBand | null;
  weightKg: string;
  volumeM3: string;
  pieces: string;
  reference: string;
  /** Null selects the shortest vehicle that fits. */
  vehicleLengthM: VehicleLengthM | null;
  window: PickupWindow | null;
  receiptReturn: boolean;
  declaredValueYuan: string;
  hasWarehouseDelivery: boolean;
  warehouseName: string;
  appointmentNo: string;
  /** A null `couponId` declines all coupons. No choice selects the best usable one. */
  couponChoice: { couponId: string | null } | null;
}

const EMPTY_DRAFT: Draft = {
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

export const draftAtom = createStoredAtom(deviceStorage, 'draft-v1', EMPTY_DRAFT);

const updateDraftAtom = atom(null, (get, set, changes: Partial<Draft>) =>
  set(draftAtom, { ...get(draftAtom), ...changes, isUneditedCopy: false }),
);

/** Whether the user has entered anything besides the service type. */
export function hasUserInput(draft: Draft): boolean {
  return (
    !draft.isUneditedCopy && !isEqual(draft, { ...EMPTY_DRAFT, serviceType: draft.serviceType })
  );
}

/** Subscribes only while the screen is focused, so typing does not render the steps below it. */
export function useDraft(): Draft {
  const store = useStore();
  const isFocused = useIsFocused();
  const subscribeToDraft = useCallback(
    (onChange: () => void) => (isFocused ? store.sub(draftAtom, onChange) : noop),
    [store, isFocused],
  );

  return useSyncExternalStore(subscribeToDraft, () => store.get(draftAtom));
}

export function useUpdateDraft(): (changes: Partial<Draft>) => void {
  return useSetAtom(updateDraftAtom);
}
