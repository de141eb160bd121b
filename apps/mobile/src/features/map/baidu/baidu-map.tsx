import { SECOND } from '@coldchain/domain';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useCommonStrings } from '../../../i18n/common-strings';
import { useTheme } from '../../../ui/theme';
import type { MapViewProps } from '../map-view';
import { useMapStrings } from '../strings';
import { canHostPage, PageHost } from './page-host';
import type { PageEvent, PageHandle, PageState } from './protocol';

const LOAD_TIMEOUT_MS = 15 * SECOND;

interface BaiduMapSettings {
  /** A Baidu browser key whose Referer allowlist includes the server's origin and `pageOrigin`. */
  apiKey: string;
  /** A second origin of the server, from which the web app loads the map page. */
  pageOrigin?: string;
}

function useLoadTimeout(isLoaded: boolean, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);
}

function BaiduMap({
  apiKey,
  pageOrigin,
  scene,
  onPress,
  onError,
}: MapViewProps & BaiduMapSettings): ReactNode {
  const t = useMapStrings();
  const common = useCommonStrings();
  const { colors } = useTheme();
  const pageRef = useRef<PageHandle>(null);
  // A count and not a flag, because a page that its host reloads needs the state again.
  const [readyCount, setReadyCount] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const stateJson = JSON.stringify({ apiKey, scene, pathColor: colors.brand } satisfies PageState);

  useLoadTimeout(isLoaded, onError);

  useEffect(() => {
    if (readyCount > 0) pageRef.current?.postMessage(stateJson);
  }, [readyCount, stateJson]);

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as PageEvent;

    switch (event.type) {
      case 'ready':
        return setReadyCount((count) => count + 1);
      case 'loaded':
        return setIsLoaded(true);
      case 'press':
        return onPress?.(event.point);
      case 'error':
        return onError();
    }
  }

  return (
    <>
      <PageHost
        ref={pageRef}
        pageOrigin={pageOrigin}
        title={t('baiduMap')}
        onMessage={handleMessage}
        onError={onError}
      />
      {!isLoaded && (
        <ActivityIndicator
          aria-label={common('loading')}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** Returns null in a browser if `pageOrigin` is missing or is the app's own origin. */
export function createBaiduMapView(settings: BaiduMapSettings): ComponentType<MapViewProps> | null {
  if (!canHostPage(settings.pageOrigin)) return null;

  return function BaiduMapView(props) {
    return <BaiduMap {...props} {...settings} />;
  };
}
