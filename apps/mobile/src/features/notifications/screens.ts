import type { ScreenDefinitions } from '../../navigation/routes';
import { requireSignIn } from '../sign-in/require-sign-in';
import { InboxScreen } from './inbox-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Inbox: undefined;
  }
}

export const NOTIFICATION_SCREENS: ScreenDefinitions = {
  Inbox: { component: requireSignIn(InboxScreen), linking: 'inbox' },
};
