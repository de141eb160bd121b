import type { Address } from '@coldchain/domain';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { AddressForm } from '../addresses/address-form';
import { useDraft, useUpdateDraft } from './draft';
import { assignAddress, findQuotedCityCode } from './draft-addresses';
import { useBookingStrings } from './strings';

export function DraftAddressScreen({ navigation, route }: ScreenProps<'DraftAddress'>): ReactNode {
  const { slot } = route.params;
  const t = useBookingStrings();
  const draft = useDraft();
  const updateDraft = useUpdateDraft();
  const isPickup = slot === 'pickup';

  function saveAddress(address: Address): void {
    updateDraft(assignAddress(draft, slot, address));
    navigation.popTo('NewOrder', { step: 'route' }, { merge: true });
  }

  return (
    <AddressForm
      title={t(isPickup ? 'pickupAddress' : 'dropoffAddress')}
      initialAddress={
        isPickup ? draft.pickup : (draft.stops.find(({ key }) => key === slot) ?? null)
      }
      initialCityCode={findQuotedCityCode(draft, slot)}
      usage={isPickup ? 'pickup' : 'dropoff'}
      marketsOnly={draft.serviceType === 'market'}
      onSave={saveAddress}
    />
  );
}
