/// <reference types="bmapgl" />

/**
 * Runs inside the map page, not in the app, so it can import only types. Hermes bytecode keeps no
 * function source, so `npm run generate:map-page` compiles this file into the text in `page.json`.
 */
import type { Point } from '@coldchain/domain';

import type { MapMarker } from '../map-view';
import type { PageEvent, PageState } from './protocol';

declare const window: Window & {
  ReactNativeWebView?: { postMessage: (message: string) => void };
  handleApiLoad?: () => void;
};

const API_URL = 'https://api.map.baidu.com/api?type=webgl&v=1.0&callback=handleApiLoad';
const SINGLE_POINT_ZOOM = 13;
const VIEWPORT_MARGINS = [44, 56, 32, 32];

const markersById = new Map<string, BMapGL.Marker>();
let mapPromise: Promise<BMapGL.Map> | undefined;
let polyline: BMapGL.Polyline | undefined;
let hasUserInteracted = false;

function postEvent(event: PageEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  // The server's `frame-ancestors` policy limits who the parent can be.
  else if (window.parent !== window) window.parent.postMessage(message, '*');
}

function postError(): void {
  postEvent({ type: 'error' });
}

function toBaiduPoint({ lat, lng }: Point): BMapGL.Point {
  return new BMapGL.Point(lng, lat);
}

function fitViewport(map: BMapGL.Map, focus: Point[]): void {
  const points = focus.map(toBaiduPoint);
  const [firstPoint] = points;

  if (firstPoint && points.length === 1) map.centerAndZoom(firstPoint, SINGLE_POINT_ZOOM);
  else map.setViewport(points, { margins: VIEWPORT_MARGINS, enableAnimation: false });
}

function drawPath(map: BMapGL.Map, path: Point[], strokeColor: string): void {
  const points = path.map(toBaiduPoint);

  if (polyline) {
    polyline.setPath(points);
  } else if (points.length > 1) {
    // The line is dashed because it joins the stops directly and does not follow roads.
    polyline = new BMapGL.Polyline(points, { strokeColor, strokeWeight: 3, strokeStyle: 'dashed' });
    map.addOverlay(polyline);
  }
}

function addMarker(map: BMapGL.Map, { id, point, icon }: MapMarker): BMapGL.Marker {
  const imageUrl = `data:image/svg+xml,${encodeURIComponent(icon.svg)}`;
  const anchor = new BMapGL.Size(icon.size / 2, icon.size / 2);
  const marker = new BMapGL.Marker(toBaiduPoint(point), {
    icon: new BMapGL.Icon(imageUrl, new BMapGL.Size(icon.size, icon.size), { anchor }),
    enableClicking: false,
  });

  markersById.set(id, marker);
  map.addOverlay(marker);
  return marker;
}

function drawMarkers(map: BMapGL.Map, sceneMarkers: MapMarker[]): void {
  for (const [id, marker] of markersById) {
    if (sceneMarkers.some((sceneMarker) => sceneMarker.id === id)) continue;
    map.removeOverlay(marker);
    markersById.delete(id);
  }

  for (const [index, sceneMarker] of sceneMarkers.entries()) {
    const marker = markersById.get(sceneMarker.id) ?? addMarker(map, sceneMarker);
    marker.setPosition(toBaiduPoint(sceneMarker.point));
    marker.setZIndex(index);
  }
}

function createMap(center: Point): BMapGL.Map {
  const map = new BMapGL.Map('map', { enableMapClick: false });
  // The API requires `centerAndZoom` before any other call.
  map.centerAndZoom(toBaiduPoint(center), SINGLE_POINT_ZOOM);
  map.addControl(new BMapGL.ZoomControl());

  map.addEventListener('tilesloaded', () => postEvent({ type: 'loaded' }));
  // The event's `point` can be in Mercator meters. Its `latlng` is in degrees.
  map.addEventListener('click', ({ latlng }: { latlng: BMapGL.Point }) =>
    postEvent({ type: 'press', point: { lat: latlng.lat, lng: latlng.lng } }),
  );
  return map;
}

function loadApi(apiKey: string): Promise<void> {
  return new Promise((resolve, reject) => {
    window.handleApiLoad = resolve;

    const script = document.createElement('script');
    script.src = `${API_URL}&ak=${encodeURIComponent(apiKey)}`;
    script.onerror = reject;
    document.head.append(script);
  });
}

async function renderState({ apiKey, pathColor, scene }: PageState): Promise<void> {
  const [center] = scene.focus;
  if (!center) throw new Error('scene.focus must not be empty');

  mapPromise ??= loadApi(apiKey).then(() => createMap(center));
  const map = await mapPromise;

  if (!hasUserInteracted) fitViewport(map, scene.focus);
  drawPath(map, scene.path, pathColor);
  drawMarkers(map, scene.markers);
}

function handleMessage({ source, data }: MessageEvent<string>): void {
  const appSource = window.ReactNativeWebView ? null : window.parent;
  if (source === appSource) renderState(JSON.parse(data) as PageState).catch(postError);
}

// The API reports a rejected key with `alert`.
window.alert = postError;

// The listeners capture, because Android's WebView dispatches messages on `document` without
// bubbling, and because the map can stop the propagation of input events.
window.addEventListener('message', handleMessage, { capture: true });
window.addEventListener('pointerdown', () => (hasUserInteracted = true), { capture: true });

postEvent({ type: 'ready' });
