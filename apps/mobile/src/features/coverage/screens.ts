import type { ScreenDefinitions } from '../../navigation/routes';
import { CoverageScreen } from './coverage-screen';

declare module '../../navigation/routes' {
  interface Routes {
    Coverage: undefined;
  }
}

export const COVERAGE_SCREENS: ScreenDefinitions = {
  Coverage: { component: CoverageScreen, linking: 'coverage' },
};
