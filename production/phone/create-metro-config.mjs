import { getDefaultConfig } from 'expo/metro-config.js';

export function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);

  // With inline requires, a module is evaluated on first use instead of at startup.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}
