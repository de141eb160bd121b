import { SECOND } from '@coldchain/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { replaceCachedData } from '../api/query-cache';
import { useCommonStrings } from '../i18n/common-strings';
import { defineStrings } from '../i18n/define-strings';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { SPACING, useTheme } from '../ui/theme';

const REMOUNT_DELAY_MS = 5 * SECOND;

const useStrings = defineStrings({
  title: { en: 'Could not show this page', zh: '页面无法显示' },
  detail: {
    en: 'Your orders are not affected. If this keeps happening, update the app.',
    zh: '您的运单不受影响。如反复出现，请更新应用。',
  },
});

function RenderErrorState({ subjectId }: { subjectId?: string }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { resetBoundary } = useErrorBoundary();

  const retry = useMutation({
    async mutationFn() {
      // Cached data can be the cause, but offline nothing could replace it.
      if (isOnline) await replaceCachedData(queryClient, subjectId);
    },
    onSettled: () => resetBoundary(),
  });

  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('title')}
      detail={t('detail')}
      action={{ label: common('retry'), isLoading: retry.isPending, onPress: () => retry.mutate() }}
    />
  );
}

interface ScreenBoundaryProps {
  /** A tab, which has no back button. */
  isRoot: boolean;
  subjectId?: string;
  children: ReactNode;
}

/** Replaces a screen that fails to render with Retry and Back. */
export function ScreenBoundary({ isRoot, subjectId, children }: ScreenBoundaryProps): ReactNode {
  const t = useCommonStrings();
  const fallback = (
    <Screen title={t('appName')} isRoot={isRoot}>
      <RenderErrorState subjectId={subjectId} />
    </Screen>
  );
  return <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>;
}

/** For an ancestor of the screens. Its fallback needs no navigator. */
export function AppBoundary({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useTheme().colors.background;
  const fallback = (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.centered}>
      <RenderErrorState />
    </ScrollView>
  );
  return <ErrorBoundary fallback={fallback}>{children}</ErrorBoundary>;
}

function RemountTimer({ resetErrorBoundary }: FallbackProps): ReactNode {
  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, REMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);
  return null;
}

/** For a watcher or an overlay beside the screens: it shows no error, and remounts by itself. */
export function SilentBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={RemountTimer}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xl },
});
