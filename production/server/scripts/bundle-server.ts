import { rm } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

import { build, type Plugin } from 'esbuild';

import { assertNoDevelopmentSources } from './check-sources';
import { REPOSITORY_ROOT } from './paths';

const FILE_TASKS_ENTRY_POINT = './apps/server/src/file-tasks/file-tasks.ts';
const BARE_SPECIFIER_PATTERN = /^[^./]/;
const NESTED_RESOLUTION = Symbol('nested resolution');

/**
 * Leaves third-party packages in node_modules, where their native addons and data files are, and
 * imports each by its resolved path. With `packages: 'external'` Node would reject extensionless
 * imports such as `lodash/pick`, and would miss a version installed inside another workspace.
 */
function externalizeDependencies(outputDirectory: string): Plugin {
  return {
    name: 'externalize-dependencies',
    setup(pluginBuild) {
      pluginBuild.onResolve({ filter: BARE_SPECIFIER_PATTERN }, async (request) => {
        if (request.pluginData === NESTED_RESOLUTION) return undefined;

        const { path } = await pluginBuild.resolve(request.path, {
          kind: request.kind,
          resolveDir: request.resolveDir,
          pluginData: NESTED_RESOLUTION,
        });
        // A workspace package resolves through its symlink to a path outside node_modules.
        if (!path.split(sep).includes('node_modules')) return undefined;

        return { path: relative(outputDirectory, path).replaceAll(sep, '/'), external: true };
      });
    },
  };
}

/**
 * Compiles `entryPoint` and the workspace packages that it imports into main.js and its chunks, and
 * the server's subprocess into file-tasks.js. Returns the paths of the compiled sources, relative to
 * the repository root.
 */
export async function bundleServer(outputDirectory: string, entryPoint: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: { main: entryPoint, 'file-tasks': FILE_TASKS_ENTRY_POINT },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Resolves as Node does, without the `module` field and condition that only bundlers read.
    mainFields: ['main'],
    conditions: [],
    plugins: [externalizeDependencies(outputDirectory)],
    sourcemap: true,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}

/** Leaves no main.js if the bundle includes development code. */
export async function bundleReleaseServer(
  outputDirectory: string,
  entryPoint = './production/server/src/main.ts',
): Promise<void> {
  try {
    assertNoDevelopmentSources('server', await bundleServer(outputDirectory, entryPoint));
  } catch (error) {
    await rm(join(outputDirectory, 'main.js'), { force: true });
    throw error;
  }
}
