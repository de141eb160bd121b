import type { Point } from '@coldchain/domain';

const PADDING = 44;
const MIN_SPAN_DEGREES = 0.8;
/** The length of a degree of longitude at 32°N, relative to a degree of latitude. */
const LNG_RATIO = 0.85;

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Viewport extends Size {
  center: Point;
  pixelsPerDegree: number;
}

function measureRange(values: number[]): { middle: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}

export function fitViewport(points: Point[], { width, height }: Size): Viewport {
  const lat = measureRange(points.map((point) => point.lat));
  const lng = measureRange(points.map((point) => point.lng));
  const pixelsPerDegree = Math.min(
    (width - 2 * PADDING) / (lng.span * LNG_RATIO),
    (height - 2 * PADDING) / lat.span,
  );
  return { width, height, pixelsPerDegree, center: { lat: lat.middle, lng: lng.middle } };
}

export function projectPoint(viewport: Viewport, { lat, lng }: Point): Pixel {
  const { width, height, center, pixelsPerDegree } = viewport;
  return {
    x: width / 2 + (lng - center.lng) * pixelsPerDegree * LNG_RATIO,
    y: height / 2 - (lat - center.lat) * pixelsPerDegree,
  };
}

export function unprojectPixel(viewport: Viewport, { x, y }: Pixel): Point {
  const { width, height, center, pixelsPerDegree } = viewport;
  return {
    lat: center.lat - (y - height / 2) / pixelsPerDegree,
    lng: center.lng + (x - width / 2) / (pixelsPerDegree * LNG_RATIO),
  };
}

/** Moves the map's content by `offset`. */
export function panViewport(viewport: Viewport, offset: Pixel): Viewport {
  const centerPixel = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  return { ...viewport, center: unprojectPixel(viewport, centerPixel) };
}

export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  return { ...viewport, pixelsPerDegree: viewport.pixelsPerDegree * factor };
}

export function measureDistance(from: Pixel, to: Pixel): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
