import { createApp, createBaiduMapView } from '@coldchain/mobile';
import { registerRootComponent } from 'expo';

import { SchematicMap } from './schematic-map/schematic-map';

const mapKey = process.env.EXPO_PUBLIC_BAIDU_MAP_KEY;

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    MapView: mapKey ? createBaiduMapView(mapKey) : SchematicMap,
  }),
);
