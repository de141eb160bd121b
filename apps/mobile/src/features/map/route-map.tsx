import type { Position } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { LastPosition } from './last-position';
import { MapFrame } from './map-frame';
import { buildRouteScene, type RoutePoints } from './scenes';
import { useMapStrings } from './strings';

const MAP_HEIGHT = 220;

interface RouteMapProps extends RoutePoints {
  vehicle: Position | null;
}

/** Draws a route and its vehicle. It runs no query, so it also works without a session. */
export function RouteMap(props: RouteMapProps): ReactNode {
  const t = useMapStrings();
  const { colors } = useTheme();

  return (
    <Column gap="sm">
      <MapFrame
        label={t('routeMap')}
        height={MAP_HEIGHT}
        fallbackText={t('unavailable')}
        scene={buildRouteScene(props, colors)}
      />
      {props.vehicle && <LastPosition position={props.vehicle} />}
    </Column>
  );
}
