import type {
  Address,
  GoodsCategory,
  PickupWindow,
  ServiceType,
  TempBand,
  VehicleLengthM,
} from '@coldchain/domain';
import { atom, useAtomValue, useSetAtom } from 'jotai';

import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';

export interface DraftStop extends Address {
  key: string;
}

/** An order being entered. Text fields hold what the user typed, valid or not. */
export interface Draft {
  /** Assigned at the first submission and reused for retries, so that they create one order. */
  requestId: string | null;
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
  set(draftAtom, { ...get(draftAtom), ...changes }),
);

export function useDraft(): Draft {
  return useAtomValue(draftAtom);
}

export function useUpdateDraft(): (changes: Partial<Draft>) => void {
  return useSetAtom(updateDraftAtom);
}
