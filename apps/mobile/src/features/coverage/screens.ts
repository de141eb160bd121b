import type { ScreenDefinitions } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Coverage: undefined;
  }
}

export const COVERAGE_SCREENS: ScreenDefinitions = {};
