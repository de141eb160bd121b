import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { useErrorStrings } from '../../i18n/error-text';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { AddressForm } from './address-form';
import { useSavedAddresses } from './queries';
import { useAddressStrings } from './strings';

export function NewAddressScreen({ navigation }: ScreenProps<'NewAddress'>): ReactNode {
  const t = useAddressStrings();

  return (
    <AddressForm
      title={t('addAddress')}
      usage="address_book"
      initialAddress={null}
      onSave={() => navigation.popTo('AddressBook')}
    />
  );
}

export function EditAddressScreen({ navigation, route }: ScreenProps<'EditAddress'>): ReactNode {
  const t = useAddressStrings();
  const errorStrings = useErrorStrings();
  const query = useSavedAddresses();
  const address = query.data?.find(({ id }) => id === route.params.addressId);
  // If another device deletes the address, the form stays open and saves a new one.
  const [openedAddress, setOpenedAddress] = useState(address);
  if (address && !openedAddress) setOpenedAddress(address);

  if (!openedAddress) {
    return (
      <Screen title={t('editAddress')}>
        <QueryView query={query}>
          {() => <EmptyState icon={SearchX} title={errorStrings('not_found')} />}
        </QueryView>
      </Screen>
    );
  }

  return (
    <AddressForm
      title={t('editAddress')}
      usage="address_book"
      initialAddress={openedAddress}
      savedAddressId={address?.id}
      onSave={() => navigation.popTo('AddressBook')}
    />
  );
}
