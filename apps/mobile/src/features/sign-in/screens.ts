import type { ScreenDefinitions } from '../../navigation/routes';
import { requireConsent } from '../privacy/consent-prompt';
import { SignInScreen } from './sign-in-screen';

declare module '../../navigation/routes' {
  interface Routes {
    /** With `returnTo: 'previous'`, signing in returns to the screen below instead of Home. */
    SignIn: { returnTo?: 'previous' } | undefined;
  }
}

export const SIGN_IN_SCREENS: ScreenDefinitions = {
  SignIn: { component: requireConsent(SignInScreen), linking: 'sign-in' },
};
