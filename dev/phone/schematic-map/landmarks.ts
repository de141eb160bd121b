import { CITIES, type Language, type Point } from '@coldchain/domain';

import { measureDistance, projectPoint, type Pixel, type Viewport } from './viewport';

const LABEL_SPACING = { x: 56, y: 32 };
/** Landmarks this far outside the viewport are kept, so that links run off its edges. */
const OVERSCAN = 80;
const DOT_MARGIN = 8;
const LINKS_PER_LANDMARK = 3;

const DISTRICTS = CITIES.flatMap(({ districts }) => districts);

export interface Landmark extends Pixel {
  code: string;
  name: string;
  isCity: boolean;
}

function isNearViewport({ x, y }: Pixel, { width, height }: Viewport): boolean {
  return x > -OVERSCAN && x < width + OVERSCAN && y > -OVERSCAN && y < height + OVERSCAN;
}

export function isLabelUnclipped({ x, y }: Pixel, { width, height }: Viewport): boolean {
  const halfWidth = LABEL_SPACING.x / 2;
  return x > halfWidth && x < width - halfWidth && y > DOT_MARGIN && y < height - LABEL_SPACING.y;
}

function hasLabelOverlap(first: Pixel, second: Pixel): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_SPACING.x && Math.abs(first.y - second.y) < LABEL_SPACING.y
  );
}

function sortByDistance(landmarks: Landmark[], origins: Pixel[]): Landmark[] {
  const measureNearest = (landmark: Landmark): number =>
    Math.min(...origins.map((origin) => measureDistance(origin, landmark)));
  return [...landmarks].sort((first, second) => measureNearest(first) - measureNearest(second));
}

/** The cities and districts whose labels fit. The cities nearest to `path` have priority. */
export function listLandmarks(viewport: Viewport, path: Point[], language: Language): Landmark[] {
  const cities = CITIES.map(({ code, short, english, center }) => ({
    ...projectPoint(viewport, center),
    code,
    name: language === 'zh' ? short : english,
    isCity: true,
  })).filter((city) => isNearViewport(city, viewport));

  const districts = DISTRICTS.flatMap(({ code, name, english, center }) => {
    const pixel = center && projectPoint(viewport, center);
    if (!pixel || !isNearViewport(pixel, viewport)) return [];
    return { ...pixel, code, name: language === 'zh' ? name : english, isCity: false };
  });

  const anchors = path.length > 0 ? path : [viewport.center];
  const anchorPixels = anchors.map((point) => projectPoint(viewport, point));
  const landmarks: Landmark[] = [];
  for (const candidate of [...sortByDistance(cities, anchorPixels), ...districts]) {
    if (!landmarks.some((landmark) => hasLabelOverlap(landmark, candidate)))
      landmarks.push(candidate);
  }
  return landmarks;
}

/** An SVG path that links each landmark to its nearest neighbors. The links are not real roads. */
export function buildLinkPath(landmarks: Landmark[]): string {
  return landmarks
    .flatMap((from) =>
      sortByDistance(landmarks, [from])
        .slice(1, 1 + LINKS_PER_LANDMARK)
        .map((to) => `M${from.x} ${from.y}L${to.x} ${to.y}`),
    )
    .join('');
}
