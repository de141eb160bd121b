import { createApp, createBaiduMapView } from '@coldchain/mobile';
import { registerRootComponent } from 'expo';

import { SchematicMap } from './schematic-map/schematic-map';

/** Browser tests set `baiduMapKey` before the app starts, so that one export serves both maps. */
declare const window: { baiduMapKey?: string };

const mapKey = window.baiduMapKey ?? process.env.EXPO_PUBLIC_BAIDU_MAP_KEY;

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    MapView: mapKey ? createBaiduMapView(mapKey) : SchematicMap,
  }),
);
