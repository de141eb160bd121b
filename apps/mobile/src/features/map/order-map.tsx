import type { Order } from '@coldchain/contract';
import { use, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { Banner } from '../../ui/banner';
import { RADII } from '../../ui/theme';
import { usePosition } from '../orders/conditions';
import { MapViewContext } from './map-view';

const useStrings = defineStrings({
  map: { en: 'Route map', zh: '路线地图' },
  unavailable: {
    en: 'The map is unavailable. The addresses are below.',
    zh: '地图暂不可用，请查看下方文字地址。',
  },
});

export function OrderMap({ order }: { order: Order }): ReactNode {
  const t = useStrings();
  const { MapView } = use(MapViewContext);
  const position = usePosition(order.id);
  const [hasFailed, setHasFailed] = useState(false);
  const route = useMemo(
    () => [order.pickup, ...order.stops.map(({ address }) => address)],
    [order.pickup, order.stops],
  );

  if (!MapView || hasFailed) return <Banner tone="neutral" title={t('unavailable')} />;

  return (
    <View role="group" aria-label={t('map')} style={styles.frame}>
      <MapView route={route} vehicle={position} onError={() => setHasFailed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 200, borderRadius: RADII.card, overflow: 'hidden' },
});
