import type { Point } from '@coldchain/domain';
import { createContext, type ComponentType } from 'react';

/** A square image whose center marks the position. */
export interface MarkerIcon {
  svg: string;
  size: number;
}

/** A marker keeps its icon for as long as its `id` stays in the scene. */
export interface MapMarker {
  id: string;
  point: Point;
  icon: MarkerIcon;
}

/** What a map draws. Coordinates are BD-09. */
export interface MapScene {
  /** The viewport fits these points until the user pans or zooms. Not empty. */
  focus: Point[];
  path: Point[];
  /** Later markers are drawn on top. */
  markers: MapMarker[];
}

/** The props of the map that an entry point passes to `createApp`. */
export interface MapViewProps {
  scene: MapScene;
  onPress?: (point: Point) => void;
  /** Called if the map cannot load. */
  onError: () => void;
}

export const MapViewContext = createContext<{ MapView: ComponentType<MapViewProps> | null }>({
  MapView: null,
});

/** Drops every other field, so that an address's contact never reaches the map provider's page. */
export function toPoint({ lat, lng }: Point): Point {
  return { lat, lng };
}
