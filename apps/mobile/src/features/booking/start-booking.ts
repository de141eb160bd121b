import type { ServiceType } from '@coldchain/domain';
import { useStore } from 'jotai';

import { useAppNavigation } from '../../navigation/routes';
import { clearDraftAtom, draftAtom, hasUserInput, useUpdateDraft } from './draft';

/** Returns a function that opens New Order, optionally with a service preset. User input is kept. */
export function useStartBooking(): (serviceType?: ServiceType) => void {
  const navigation = useAppNavigation();
  const store = useStore();
  const updateDraft = useUpdateDraft();

  return (serviceType) => {
    if (!hasUserInput(store.get(draftAtom))) store.set(clearDraftAtom);
    if (serviceType) updateDraft({ serviceType });
    navigation.navigate('NewOrder', { step: 'service' });
  };
}
