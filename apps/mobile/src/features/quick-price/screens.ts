import type { CityPair } from '@coldchain/domain';

import type { ScreenDefinitions } from '../../navigation/routes';
import { requireConsent } from '../privacy/consent-prompt';
import { CityPickerScreen } from './city-picker-screen';
import { QuickPriceScreen } from './quick-price-screen';

declare module '../../navigation/routes' {
  interface Routes {
    QuickPrice: undefined;
    CityPicker: { end: keyof CityPair };
  }
}

export const QUICK_PRICE_SCREENS: ScreenDefinitions = {
  QuickPrice: { component: requireConsent(QuickPriceScreen), linking: 'quick-price' },
  CityPicker: { component: CityPickerScreen, linking: 'quick-price/:end(from|to)' },
};
