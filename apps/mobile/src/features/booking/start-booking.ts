import type { ServiceType } from '@coldchain/domain';

import { useAppNavigation } from '../../navigation/routes';
import { useUpdateDraft } from './draft';

/** Returns a function that opens New Order with a service preset, keeping the rest of the draft. */
export function useStartBooking(): (serviceType: ServiceType) => void {
  const navigation = useAppNavigation();
  const updateDraft = useUpdateDraft();

  return (serviceType) => {
    updateDraft({ serviceType });
    navigation.navigate('NewOrder', { step: 'service' });
  };
}
