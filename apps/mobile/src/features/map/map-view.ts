import type { Point } from '@coldchain/domain';
import { createContext, type ComponentType } from 'react';

/** The map that an entry point passes to `createApp`. Coordinates are BD-09. */
export interface MapViewProps {
  /** The pickup, then each stop. */
  route: Point[];
  vehicle: Point | null;
  /** Called if the map cannot load. */
  onError: () => void;
}

export const MapViewContext = createContext<{ MapView: ComponentType<MapViewProps> | null }>({
  MapView: null,
});
