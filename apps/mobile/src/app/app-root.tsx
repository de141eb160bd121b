import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSignedIn } from '../api/session';
import { MessageNotifier } from '../features/notifications/message-notifier';
import { MAX_CONTENT_WIDTH, useTheme } from '../ui/theme';
import { useLiveUpdates } from './live-updates';
import { LINKING, RootNavigator } from './root-navigator';

export function AppRoot(): ReactNode {
  const { colors, isDark } = useTheme();
  const isSignedIn = useIsSignedIn();
  useLiveUpdates();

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
        <NavigationContainer linking={LINKING} theme={navigationTheme}>
          <RootNavigator />
          {isSignedIn && <MessageNotifier />}
        </NavigationContainer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
