/**
 * Usage: check-bundles.mts EXPORT_DIRECTORY
 * Fails if the exported iOS or Android bundle has a module from a development or test directory.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ENTRY_MODULE = '/production/phone/index.ts';
const PRODUCT_MODULE_PATTERN =
  /^\/(production\/phone|apps\/mobile\/(src|assets)|packages\/[^/]+\/src)\/|\/node_modules\//;

/** Returns paths from the repository root. Modules that the bundler generates have no such path. */
function listModulePaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .filter((path) => path.startsWith('/'));
}

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('The EXPORT_DIRECTORY argument is required');

for (const platform of ['ios', 'android']) {
  const modulePaths = listModulePaths(join(exportDirectory, '_expo/static/js', platform));
  if (!modulePaths.includes(ENTRY_MODULE))
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}`);

  const unexpectedPaths = modulePaths.filter((path) => !PRODUCT_MODULE_PATTERN.test(path));
  if (unexpectedPaths.length > 0)
    throw new Error(
      `The ${platform} bundle has non-product modules: ${unexpectedPaths.join(', ')}`,
    );

  console.log(`${platform}: ${modulePaths.length} modules, no stand-in`);
}
