import type { ScreenDefinitions } from '../../navigation/routes';
import { SignInScreen } from './sign-in-screen';

declare module '../../navigation/routes' {
  interface Routes {
    /** With `returnTo: 'previous'`, signing in returns to the screen below instead of Home. */
    SignIn: { returnTo?: 'previous' } | undefined;
  }
}

export const SIGN_IN_SCREENS: ScreenDefinitions = {
  SignIn: { component: SignInScreen, linking: 'sign-in' },
};
