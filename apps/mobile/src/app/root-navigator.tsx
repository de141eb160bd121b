import type { LinkingOptions, ParamListBase, Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import mapValues from 'lodash/mapValues';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { ADDRESS_SCREENS } from '../features/addresses/screens';
import { BOOKING_SCREENS } from '../features/booking/screens';
import { CLAIM_SCREENS } from '../features/claims/screens';
import { COLLEAGUE_SCREENS } from '../features/colleagues/screens';
import { COUPON_SCREENS } from '../features/coupons/screens';
import { COVERAGE_SCREENS } from '../features/coverage/screens';
import { DEVICE_SCREENS } from '../features/devices/screens';
import { HELP_SCREENS } from '../features/help/screens';
import { INVOICE_SCREENS } from '../features/invoices/screens';
import { NOTIFICATION_SCREENS } from '../features/notifications/screens';
import { ORDER_CHANGE_SCREENS } from '../features/order-changes/screens';
import { ORDER_DETAIL_SCREENS } from '../features/order-detail/screens';
import { ORDER_IMPORT_SCREENS } from '../features/order-import/screens';
import { PAPER_RECEIPT_SCREENS } from '../features/paper-receipt/screens';
import { PAYMENT_SCREENS } from '../features/payments/screens';
import { PRIVACY_SCREENS } from '../features/privacy/screens';
import { QUICK_PRICE_SCREENS } from '../features/quick-price/screens';
import { RECEIPT_SCREENS } from '../features/receipts/screens';
import { SIGN_IN_SCREENS } from '../features/sign-in/screens';
import { TEMPERATURE_SCREENS } from '../features/temperature/screens';
import { TRACKING_SCREENS } from '../features/tracking/screens';
import { WALLET_SCREENS } from '../features/wallet/screens';
import type { ScreenDefinitions } from '../navigation/routes';
import { findSubjectId, getLinkAction } from '../navigation/subjects';
import { ScreenBoundary } from './error-boundaries';
import { TabNavigator } from './tab-navigator';

const SCREENS: ScreenDefinitions = {
  Tabs: {
    component: TabNavigator,
    linking: { screens: { Home: '', Orders: 'orders', Wallet: 'wallet', Me: 'me' } },
  },
  ...ADDRESS_SCREENS,
  ...BOOKING_SCREENS,
  ...CLAIM_SCREENS,
  ...COLLEAGUE_SCREENS,
  ...COUPON_SCREENS,
  ...COVERAGE_SCREENS,
  ...DEVICE_SCREENS,
  ...HELP_SCREENS,
  ...INVOICE_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...ORDER_CHANGE_SCREENS,
  ...ORDER_DETAIL_SCREENS,
  ...ORDER_IMPORT_SCREENS,
  ...PAPER_RECEIPT_SCREENS,
  ...PAYMENT_SCREENS,
  ...PRIVACY_SCREENS,
  ...QUICK_PRICE_SCREENS,
  ...RECEIPT_SCREENS,
  ...SIGN_IN_SCREENS,
  ...TEMPERATURE_SCREENS,
  ...TRACKING_SCREENS,
  ...WALLET_SCREENS,
};

export const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: ['coldchain://'],
  config: { initialRouteName: 'Tabs', screens: mapValues(SCREENS, (screen) => screen?.linking) },
  getActionFromState: getLinkAction,
};

const Stack = createNativeStackNavigator();

/** The key remounts a screen whose subject changes, so that no dialog, input or error carries over. */
function renderScreenLayout({
  route,
  children,
}: {
  route: Route<string>;
  children: ReactElement;
}): ReactElement {
  const subjectId = findSubjectId(route.params);

  return (
    <ScreenBoundary key={subjectId} subjectId={subjectId} isRoot={route.name === 'Tabs'}>
      {children}
    </ScreenBoundary>
  );
}

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {Object.entries(SCREENS).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
