import type { Point } from '@coldchain/domain';
import compact from 'lodash/compact';

import { toPoint, type MapMarker, type MapScene, type MarkerIcon } from './map-view';
import {
  createPickupIcon,
  createPinIcon,
  createStopIcon,
  createVehicleIcon,
  type MarkerColors,
} from './marker-icons';

export interface RoutePoints {
  /** Null if the viewer may not see the pickup. */
  pickup: Point | null;
  /** Not empty. */
  stops: Point[];
  vehicle: Point | null;
}

function createMarker(id: string, point: Point, icon: MarkerIcon): MapMarker {
  return { id, point: toPoint(point), icon };
}

export function buildRouteScene(
  { pickup, stops, vehicle }: RoutePoints,
  colors: MarkerColors,
): MapScene {
  const stopMarkers = stops.map((stop, index) => {
    const icon = stops.length > 1 ? createStopIcon(colors, index + 1) : createPinIcon(colors);
    return createMarker(`stop-${index + 1}`, stop, icon);
  });
  const markers = compact([
    pickup && createMarker('pickup', pickup, createPickupIcon(colors)),
    ...stopMarkers,
    vehicle && createMarker('vehicle', vehicle, createVehicleIcon(colors)),
  ]);

  return {
    focus: markers.map(({ point }) => point),
    path: compact([pickup, ...stops]).map(toPoint),
    markers,
  };
}

export function buildPickerScene(center: Point, pin: Point | null, colors: MarkerColors): MapScene {
  return {
    focus: [toPoint(center)],
    path: [],
    markers: pin ? [createMarker('pin', pin, createPinIcon(colors))] : [],
  };
}
