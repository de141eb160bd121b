import type { ScreenDefinitions } from '../../navigation/routes';
import { requirePermission } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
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
  AddressBook: {
    component: requireSignIn(requirePermission('dispatch', AddressBookScreen)),
    linking: 'addresses',
  },
  NewAddress: {
    component: requireSignIn(requirePermission('dispatch', NewAddressScreen)),
    linking: 'addresses/new',
  },
  EditAddress: {
    component: requireSignIn(requirePermission('dispatch', EditAddressScreen)),
    linking: 'addresses/:addressId',
  },
};
