import type { ScreenDefinitions } from '../../navigation/routes';
import { PrivacyScreen, UserAgreementScreen } from './document-screens';

declare module '../../navigation/routes' {
  interface Routes {
    Privacy: undefined;
    UserAgreement: undefined;
  }
}

export const PRIVACY_SCREENS: ScreenDefinitions = {
  Privacy: { component: PrivacyScreen, linking: 'privacy' },
  UserAgreement: { component: UserAgreementScreen, linking: 'user-agreement' },
};
