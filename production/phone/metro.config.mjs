import { createMetroConfig } from './create-metro-config.mjs';

const mapOrigin = process.env.EXPO_PUBLIC_MAP_ORIGIN;
if (mapOrigin && !/^https?:\/\/[^/\s]+\/?$/.test(mapOrigin)) {
  throw new Error(`EXPO_PUBLIC_MAP_ORIGIN must have the form https://host, but is "${mapOrigin}"`);
}

const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

export default {
  ...createMetroConfig(import.meta.dirname),
  // Metro caches modules with these values inlined, and would otherwise reuse a previous build's.
  cacheVersion: JSON.stringify(publicVariables.sort()),
};
