import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
import { AddressBookScreen } from './address-book-screen';
import { EditAddressScreen, NewAddressScreen } from './saved-address-screens';

declare module '../../navigation/routes' {
  interface Routes {
    AddressBook: undefined;
    NewAddress: undefined;
    EditAddress: { addressId: string };
  }
}

export const ADDRESS_SCREENS: ScreenDefinitions = {
  AddressBook: { component: requireMember('dispatch', AddressBookScreen), linking: 'addresses' },
  NewAddress: { component: requireMember('dispatch', NewAddressScreen), linking: 'addresses/new' },
  EditAddress: {
    component: requireMember('dispatch', EditAddressScreen),
    linking: 'addresses/:addressId',
  },
};
