import type { CityPair, TempBand } from '@coldchain/domain';
import { atom } from 'jotai';
import uniq from 'lodash/uniq';

import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';

const MAX_RECENT_CITIES = 6;

interface QuickPriceInputs extends Partial<CityPair> {
  tempBand: TempBand;
  /** What the user typed, valid or not. */
  weightKg: string;
  /** The latest first. */
  recentCityCodes: string[];
}

export const quickPriceInputsAtom = createStoredAtom<QuickPriceInputs>(
  deviceStorage,
  'quick-price-v1',
  {
    tempBand: 'frozen',
    weightKg: '',
    recentCityCodes: [],
  },
);

export const updateInputsAtom = atom(null, (_get, set, changes: Partial<QuickPriceInputs>) =>
  set(quickPriceInputsAtom, (inputs) => ({ ...inputs, ...changes })),
);

export const selectCityAtom = atom(null, (get, set, end: keyof CityPair, cityCode: string) => {
  const cityCodes = uniq([cityCode, ...get(quickPriceInputsAtom).recentCityCodes]);
  set(updateInputsAtom, {
    [end]: cityCode,
    recentCityCodes: cityCodes.slice(0, MAX_RECENT_CITIES),
  });
});
