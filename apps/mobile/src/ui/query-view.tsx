import type { Instant } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import compact from 'lodash/compact';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { isLivePausedAtom, useHasNetwork, useIsOnline } from '../api/connectivity';
import { clockOffsetMsAtom, toServerTime } from '../api/server-clock';
import { useCommonStrings } from '../i18n/common-strings';
import { useErrorText } from '../i18n/error-text';
import { useFormat } from '../i18n/format';
import { Banner } from './banner';
import { Card } from './card';
import { useConnectionStrings } from './connection-strings';
import { EmptyState } from './empty-state';
import { Column } from './layout';
import { useTheme } from './theme';

const SKELETON_CARDS = [0, 1, 2];
const SKELETON_LINE_WIDTHS = ['55%', '90%', '70%'] as const;

/** True inside a `QueryView` that shows cached data because its last fetch failed. */
export const HasFetchFailedContext = createContext(false);

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  /** For `data` from several requests: the server's time at the earliest. */
  fetchedAt?: Instant;
  refetch: () => Promise<unknown>;
}

function Skeleton(): ReactNode {
  const t = useCommonStrings();
  const backgroundColor = useTheme().tints.neutral;

  return (
    <Column role="progressbar" aria-label={t('loading')} gap="md">
      {SKELETON_CARDS.map((index) => (
        <Card key={index}>
          {SKELETON_LINE_WIDTHS.map((width) => (
            <View key={width} style={{ width, height: 16, borderRadius: 8, backgroundColor }} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

/** What a query without data shows: offline, an error with Retry, or a skeleton. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  const t = useCommonStrings();
  const describeError = useErrorText();
  const hasNetwork = useHasNetwork();

  if (!hasNetwork)
    return <EmptyState icon={WifiOff} title={t('offline')} detail={t('offlineHint')} />;
  if (!query.error) return <Skeleton />;

  return (
    <EmptyState
      icon={CloudOff}
      title={t('loadFailed')}
      detail={describeError(query.error)}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}

/** Why the data of a query with `error` may be out of date, or undefined if it is current. */
function useStaleReason(error: Error | null): string | undefined {
  const t = useCommonStrings();
  const connectionStrings = useConnectionStrings();
  const hasNetwork = useHasNetwork();
  const isOnline = useIsOnline();
  const isLivePaused = useAtomValue(isLivePausedAtom);

  if (!hasNetwork) return t('offline');
  if (isLivePaused) return t('livePaused');
  if (!isOnline) return connectionStrings('unreachable');
  return error ? t('loadFailed') : undefined;
}

interface StaleDataBannerProps {
  query: QueryState<unknown>;
  /** Says what is missing from the data while offline. */
  offlineNote?: string;
}

/** Says when cached data was loaded, whenever it may be out of date. */
export function StaleDataBanner({ query, offlineNote }: StaleDataBannerProps): ReactNode {
  const t = useCommonStrings();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const clockOffsetMs = useAtomValue(clockOffsetMsAtom);
  const reason = useStaleReason(query.error);
  if (query.data === undefined || reason === undefined) return null;

  const time = formatDateTime(query.fetchedAt ?? toServerTime(query.dataUpdatedAt, clockOffsetMs));
  return (
    <Banner
      tone="warning"
      icon={isOnline ? CloudOff : WifiOff}
      title={reason}
      detail={compact([t('lastUpdated', { time }), !isOnline && offlineNote]).join('\n')}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data. Cached data stays visible through errors and while offline. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} />;

  return (
    <HasFetchFailedContext value={query.error !== null}>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </HasFetchFailedContext>
  );
}
