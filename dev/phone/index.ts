import { createApp } from '@coldchain/mobile';
import { registerRootComponent } from 'expo';

import { SchematicMap } from './schematic-map';

registerRootComponent(
  createApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL, MapView: SchematicMap }),
);
