import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { DevicesScreen } from './devices-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Devices: undefined;
  }
}

export const DEVICE_SCREENS: ScreenDefinitions = {
  Devices: { component: requireSignIn(DevicesScreen), linking: 'devices' },
};
