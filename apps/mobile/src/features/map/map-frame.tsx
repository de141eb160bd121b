import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RADII, useTheme } from '../../ui/theme';
import { useHasConsent } from '../privacy/consent';
import { MapViewContext, type MapViewProps } from './map-view';
import { useMapStrings } from './strings';

interface MapFrameProps extends Omit<MapViewProps, 'onError'> {
  label: string;
  height: number;
  /** Shown if the app has no map or the map fails to load. */
  fallbackText: string;
  /** Shown below the map, and not with the fallback. */
  children?: ReactNode;
}

export function MapFrame({
  label,
  height,
  fallbackText,
  children,
  ...mapProps
}: MapFrameProps): ReactNode {
  const t = useMapStrings();
  const backgroundColor = useTheme().tints.neutral;
  const { MapView } = use(MapViewContext);
  const [hasFailed, setHasFailed] = useState(false);
  const hasConsent = useHasConsent();
  const [isRequested, setIsRequested] = useState(false);

  if (!MapView || hasFailed) {
    return (
      <Banner tone="neutral" title={fallbackText}>
        {hasFailed && (
          <Button variant="plain" label={t('reload')} onPress={() => setHasFailed(false)} />
        )}
      </Banner>
    );
  }

  // The map runs a third party's script, and a consignee has not seen the privacy prompt.
  if (!hasConsent && !isRequested) {
    return (
      <Banner tone="neutral" title={t('providerTitle')} detail={t('providerDetail')}>
        <Button variant="plain" label={t('showMap')} onPress={() => setIsRequested(true)} />
      </Banner>
    );
  }

  return (
    <>
      <View role="group" aria-label={label} style={[styles.frame, { height, backgroundColor }]}>
        <MapView {...mapProps} onError={() => setHasFailed(true)} />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.card, overflow: 'hidden' } });
