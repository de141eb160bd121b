import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountBar } from '../features/colleagues/account-bar';
import { HomeScreen } from '../features/home/home-screen';
import { MeScreen } from '../features/me/me-screen';
import { useSyncProfileLanguage } from '../features/me/profile-language';
import { OrdersScreen } from '../features/order-list/orders-screen';
import { FirstRunPrompt } from '../features/privacy/consent-prompt';
import { WalletScreen } from '../features/wallet/wallet-screen';
import { defineStrings } from '../i18n/define-strings';
import type { TabParams } from '../navigation/routes';
import { useLabelScale } from '../ui/font-scale';
import { Icon } from '../ui/icon';
import { TEXT_SIZES, useTheme } from '../ui/theme';
import { ScreenBoundary } from './error-boundaries';

const TAB_BAR_HEIGHT_WITHOUT_LABEL = 42;

const TABS = [
  { name: 'Home', component: HomeScreen, icon: House },
  { name: 'Orders', component: OrdersScreen, icon: ClipboardList },
  { name: 'Wallet', component: WalletScreen, icon: Wallet },
  { name: 'Me', component: MeScreen, icon: User },
] as const;

const useStrings = defineStrings({
  Home: { en: 'Home', zh: '首页' },
  Orders: { en: 'Orders', zh: '运单' },
  Wallet: { en: 'Wallet', zh: '钱包' },
  Me: { en: 'Me', zh: '我的' },
});

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <AccountBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  const t = useStrings();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const labelScale = useLabelScale();
  const { fontSize, lineHeight } = TEXT_SIZES.caption;
  useSyncProfileLanguage();

  return (
    <>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={renderTabBar}
        screenLayout={({ children }) => <ScreenBoundary isRoot>{children}</ScreenBoundary>}
        screenOptions={{
          headerShown: false,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.neutral,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            fontSize: fontSize * labelScale,
            lineHeight: lineHeight * labelScale,
          },
          tabBarStyle: { height: TAB_BAR_HEIGHT_WITHOUT_LABEL + lineHeight * labelScale + bottom },
        }}
      >
        {TABS.map(({ name, component, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarLabel: t(name),
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} size={24} color={focused ? 'primary' : 'neutral'} />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
      <FirstRunPrompt />
    </>
  );
}
