import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { TemperatureScreen } from './temperature-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Temperature: { orderId: string };
  }
}

export const TEMPERATURE_SCREENS: ScreenDefinitions = {
  Temperature: {
    component: requireSignIn(TemperatureScreen),
    linking: 'orders/:orderId/temperature',
  },
};
