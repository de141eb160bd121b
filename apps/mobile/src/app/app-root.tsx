import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { userIdAtom } from '../api/session';
import { SubmissionWatcher } from '../features/booking/submission-watcher';
import { useReportDeviceName } from '../features/devices/report-device-name';
import { useRoleChange } from '../features/colleagues/role-change';
import { useSyncUserAccounts } from '../features/colleagues/user-accounts';
import { usePendingRevocations } from '../features/me/sign-out';
import { MessageNotifier } from '../features/notifications/message-notifier';
import { IncomingFileWatcher } from '../features/order-import/incoming-file';
import { SessionExpiryDialog } from '../features/sign-in/session-expiry-dialog';
import { NotificationBanners } from '../platform/notifications/notifications';
import { MAX_CONTENT_WIDTH, useTheme } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { initialNavigationStateAtom } from './account-switch';
import { AppBoundary, SilentBoundary } from './error-boundaries';
import { useLiveUpdates } from './live-updates';
import { LINKING, RootNavigator } from './root-navigator';

export function AppRoot(): ReactNode {
  const { colors, isDark } = useTheme();
  const userId = useAtomValue(userIdAtom);
  const initialState = useAtomValue(initialNavigationStateAtom);
  useLiveUpdates();
  useSyncUserAccounts();
  useRoleChange();
  usePendingRevocations();
  useReportDeviceName();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    };
  }, [colors, isDark]);

  return (
    <View style={[styles.window, { backgroundColor: colors.border }]}>
      <StatusBar style="auto" />
      <View style={styles.column}>
        <SilentBoundary>
          <NotificationBanners />
        </SilentBoundary>
        <NavigationContainer linking={LINKING} initialState={initialState} theme={navigationTheme}>
          <AppBoundary>
            <RootNavigator />
          </AppBoundary>
          <SilentBoundary>
            {userId !== undefined && <MessageNotifier key={userId} />}
          </SilentBoundary>
          <SilentBoundary>
            {userId === undefined ? <SessionExpiryDialog /> : <SubmissionWatcher />}
          </SilentBoundary>
          <IncomingFileWatcher />
        </NavigationContainer>
        <SilentBoundary>
          <ToastHost />
        </SilentBoundary>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
