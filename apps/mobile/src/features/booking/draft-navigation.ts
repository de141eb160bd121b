import { createContext, use } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import type { StepName } from './step-names';

export interface DraftNavigation {
  openStep: (step: StepName) => void;
  /** `slot` is `pickup`, `mailing`, `new` or the key of a stop. */
  openAddressForm: (slot: string) => void;
}

/** Set together with `DraftAtomContext`, so that the steps open screens that edit the same draft. */
export const DraftNavigationContext = createContext<DraftNavigation | null>(null);

export function useDraftNavigation(): DraftNavigation {
  const navigation = useAppNavigation();

  return (
    use(DraftNavigationContext) ?? {
      openStep: (step) => navigation.push('NewOrder', { step, from: 'summary' }),
      openAddressForm(slot) {
        if (slot === 'mailing') navigation.navigate('DraftMailingAddress');
        else navigation.navigate('DraftAddress', { slot });
      },
    }
  );
}
