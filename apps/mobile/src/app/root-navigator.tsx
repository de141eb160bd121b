import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import mapValues from 'lodash/mapValues';
import type { ComponentType, ReactNode } from 'react';

import { BOOKING_SCREENS } from '../features/booking/screens';
import { COUPON_SCREENS } from '../features/coupons/screens';
import { ORDER_DETAIL_SCREENS } from '../features/order-detail/screens';
import { PAYMENT_SCREENS } from '../features/payments/screens';
import { SIGN_IN_SCREENS } from '../features/sign-in/screens';
import type { ScreenDefinitions } from '../navigation/routes';
import { TabNavigator } from './tab-navigator';

const SCREENS: ScreenDefinitions = {
  Tabs: {
    component: TabNavigator,
    linking: { screens: { Home: '', Orders: 'orders', Wallet: 'wallet', Me: 'me' } },
  },
  ...BOOKING_SCREENS,
  ...COUPON_SCREENS,
  ...ORDER_DETAIL_SCREENS,
  ...PAYMENT_SCREENS,
  ...SIGN_IN_SCREENS,
};

export const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: ['coldchain://'],
  config: { initialRouteName: 'Tabs', screens: mapValues(SCREENS, (screen) => screen?.linking) },
};

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
