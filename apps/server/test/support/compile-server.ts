import { fileURLToPath } from 'node:url';

import { bundleServer } from '../../../../production/server/scripts/bundle-server';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

/** Global setup for Vitest. A compiled server process starts faster than one under tsx. */
export default async function compileServer({ provide }) {
  await bundleServer(resolvePath('../dist'), resolvePath('server-entry.ts'));
  provide('serverEntryPath', resolvePath('../dist/main.js'));
}
