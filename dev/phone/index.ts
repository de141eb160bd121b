import { createApp, createBaiduMapView } from '@coldchain/mobile';
import { registerRootComponent } from 'expo';

import { SchematicMap } from './schematic-map/schematic-map';

/** Browser tests set `baiduMap` before the app starts, so that one export serves both maps. */
declare const window: { baiduMap?: { apiKey: string; pageOrigin: string } };

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Expo serves the app on another port than the API, so the API's origin can host the map page.
const { apiKey, pageOrigin } = window.baiduMap ?? {
  apiKey: process.env.EXPO_PUBLIC_BAIDU_MAP_KEY,
  pageOrigin: apiUrl,
};

registerRootComponent(
  createApp({
    apiUrl,
    MapView: apiKey ? createBaiduMapView({ apiKey, pageOrigin }) : SchematicMap,
  }),
);
