import type { AttentionFilter } from '@coldchain/domain';
import {
  useNavigation,
  type NavigatorScreenParams,
  type PathConfig,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = Record<'Home' | 'Wallet' | 'Me', undefined> & {
  /** With `attention`, the tab lists only the orders of that filter. */
  Orders: { attention?: AttentionFilter } | undefined;
};

/** Each feature's `screens.ts` adds its routes to this interface by module augmentation. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteParams, Name>;

export type ScreenDefinitions = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** The screen's URL. */
    linking: string | PathConfig<object>;
  };
};

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
