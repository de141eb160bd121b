import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import mapPage from '@coldchain/mobile/map-page.json';

import { assertNoDevelopmentSources } from './check-sources';
import { REPOSITORY_ROOT } from './paths';

const COMPRESSIBLE_FILE_PATTERN = /\.(?:css|html|ico|js|json|svg|ttf)$/;
const SOURCE_MAP_PATTERN = /\.map$/;

async function listFiles(directory: string, namePattern: RegExp): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && namePattern.test(entry.name))
    .map(({ parentPath, name }) => join(parentPath, name));
}

async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
  await writeFile(`${path}.br`, brotliCompressSync(content));
}

/** Returns the export's directory. Its source maps list the modules that the bundles include. */
export function exportWebApp(): string {
  // Without --clear, Metro can reuse modules compiled with earlier EXPO_PUBLIC_ values.
  execFileSync(
    'npm',
    ['run', 'export:web', '--workspace', 'production/phone', '--', '--source-maps', '--clear'],
    { cwd: REPOSITORY_ROOT, stdio: 'inherit' },
  );
  return join(REPOSITORY_ROOT, 'production/phone/dist/web');
}

/** Copies an export without its source maps, and adds the map page and a .gz and .br of each text file. */
export async function packageWebApp(
  exportDirectory: string,
  outputDirectory: string,
): Promise<void> {
  for (const path of await listFiles(exportDirectory, SOURCE_MAP_PATTERN)) {
    const { sources } = JSON.parse(await readFile(path, 'utf8')) as { sources: string[] };
    assertNoDevelopmentSources('web', sources);
  }

  await cp(exportDirectory, outputDirectory, {
    recursive: true,
    filter: (path) => !SOURCE_MAP_PATTERN.test(path),
  });
  await writeFile(join(outputDirectory, mapPage.path), mapPage.html);

  const compressibleFiles = await listFiles(outputDirectory, COMPRESSIBLE_FILE_PATTERN);
  await Promise.all(compressibleFiles.map(precompressFile));
}
