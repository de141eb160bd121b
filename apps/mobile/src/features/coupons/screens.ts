import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { WelcomeGiftScreen } from './welcome-gift-screen';

declare module '../../navigation/routes' {
  interface Routes {
    WelcomeGift: Routes['SignIn'];
  }
}

export const COUPON_SCREENS: ScreenDefinitions = {
  WelcomeGift: { component: requireSignIn(WelcomeGiftScreen), linking: 'gift' },
};
