import { createApp } from '@coldchain/mobile';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL, MapView: null }));
