import type { ScreenDefinitions } from '../../navigation/routes';
import { requireMember } from '../colleagues/permission-guards';
import { requireSignIn } from '../sign-in/require-sign-in';
import { CouponsScreen } from './coupons-screen';
import { WelcomeGiftScreen } from './welcome-gift-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Coupons: undefined;
    WelcomeGift: Routes['SignIn'];
  }
}

export const COUPON_SCREENS: ScreenDefinitions = {
  Coupons: { component: requireSignIn(CouponsScreen), linking: 'coupons' },
  WelcomeGift: { component: requireMember('manage', WelcomeGiftScreen), linking: 'gift' },
};
