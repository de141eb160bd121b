import type { ScreenDefinitions } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    AddressBook: undefined;
  }
}

export const ADDRESS_SCREENS: ScreenDefinitions = {};
