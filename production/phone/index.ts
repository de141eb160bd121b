import { createApp, createBaiduMapView } from '@coldchain/mobile';
import { registerRootComponent } from 'expo';

const apiKey = process.env.EXPO_PUBLIC_BAIDU_MAP_KEY;
const pageOrigin = process.env.EXPO_PUBLIC_MAP_ORIGIN;

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    MapView: apiKey ? createBaiduMapView({ apiKey, pageOrigin }) : null,
  }),
);
