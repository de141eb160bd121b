import { getDefaultConfig } from 'expo/metro-config.js';

const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_BAIDU_MAP_KEY } = process.env;

export default {
  ...getDefaultConfig(import.meta.dirname),
  // Metro caches modules with these values inlined, and would otherwise reuse a previous build's.
  cacheVersion: JSON.stringify({ EXPO_PUBLIC_API_URL, EXPO_PUBLIC_BAIDU_MAP_KEY }),
};
