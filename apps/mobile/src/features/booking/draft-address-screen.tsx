import type { Address } from '@coldchain/domain';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { AddressForm } from '../addresses/address-form';
import { useDraft, useUpdateDraft, type Draft } from './draft';
import { useBookingStrings } from './strings';

function assignAddress({ stops }: Draft, slot: string, address: Address): Partial<Draft> {
  if (slot === 'pickup') return { pickup: address };
  if (!stops.some(({ key }) => key === slot))
    return { stops: [...stops, { ...address, key: randomUUID() }] };
  return { stops: stops.map((stop) => (stop.key === slot ? { ...address, key: slot } : stop)) };
}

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
      usage={isPickup ? 'pickup' : 'dropoff'}
      marketsOnly={draft.serviceType === 'market'}
      onSave={saveAddress}
    />
  );
}
