import { createApp, createBaiduMapView } from '@coldchain/mobile';
import { registerRootComponent } from 'expo';

const mapKey = process.env.EXPO_PUBLIC_BAIDU_MAP_KEY;

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    MapView: mapKey ? createBaiduMapView(mapKey) : null,
  }),
);
