import { toInstant } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isLivePausedAtom, useIsOnline } from '../api/connectivity';
import { useCommonStrings } from '../i18n/common-strings';
import { useErrorText } from '../i18n/error-text';
import { useFormat } from '../i18n/format';
import { Banner } from './banner';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { Column } from './layout';
import { useTheme } from './theme';

const SKELETON_CARDS = [0, 1, 2];
const SKELETON_LINE_WIDTHS = ['55%', '90%', '70%'] as const;

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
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
  const isOnline = useIsOnline();

  if (!isOnline)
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

/** Says when cached data was loaded, whenever it may be out of date. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const t = useCommonStrings();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const isLivePaused = useAtomValue(isLivePausedAtom);
  if (query.data === undefined || (isOnline && !isLivePaused && !query.error)) return null;

  const onlineTitle = isLivePaused ? t('livePaused') : t('loadFailed');
  return (
    <Banner
      tone="warning"
      icon={isOnline ? CloudOff : WifiOff}
      title={isOnline ? onlineTitle : t('offline')}
      detail={t('lastUpdated', { time: formatDateTime(toInstant(query.dataUpdatedAt)) })}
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
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
