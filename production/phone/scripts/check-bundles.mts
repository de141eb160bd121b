/** Fails if the exported iOS or Android bundle has a module from a development or test directory. */
import { readdirSync, readFileSync } from 'node:fs';

const BUNDLES_URL = new URL('../dist/native/_expo/static/js/', import.meta.url);
const ENTRY_MODULE = '/production/phone/index.ts';
const PRODUCT_MODULE_PATTERN =
  /^\/(production\/phone|apps\/mobile\/(src|assets)|packages\/[^/]+\/src)\/|\/node_modules\//;

/** Returns paths from the repository root. Modules that the bundler generates have no such path. */
function listModulePaths(platform: string): string[] {
  const directoryUrl = new URL(`${platform}/`, BUNDLES_URL);

  return readdirSync(directoryUrl)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(new URL(fileName, directoryUrl), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .filter((path) => path.startsWith('/'));
}

for (const platform of ['ios', 'android']) {
  const modulePaths = listModulePaths(platform);
  if (!modulePaths.includes(ENTRY_MODULE))
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}`);

  const unexpectedPaths = modulePaths.filter((path) => !PRODUCT_MODULE_PATTERN.test(path));
  if (unexpectedPaths.length > 0)
    throw new Error(
      `The ${platform} bundle has non-product modules: ${unexpectedPaths.join(', ')}`,
    );

  console.log(`${platform}: ${modulePaths.length} modules, no stand-in`);
}
