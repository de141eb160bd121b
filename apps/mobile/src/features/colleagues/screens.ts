import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { ColleaguesScreen } from './colleagues-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Colleagues: undefined;
  }
}

export const COLLEAGUE_SCREENS: ScreenDefinitions = {
  Colleagues: { component: requireSignIn(ColleaguesScreen), linking: 'colleagues' },
};
