import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test as baseTest } from 'vitest';

import { bundleReleaseServer } from '../scripts/bundle-server';
import { packageWebApp } from '../scripts/web-app';
import { createOutputDirectory, writeWebExport } from './support/release';

const test = baseTest.extend({
  async outputDirectory({}, use) {
    const outputDirectory = await createOutputDirectory();
    await use(outputDirectory);
    await rm(outputDirectory, { recursive: true });
  },
});

test.for([
  ['./dev/server/src/stack.ts', 'dev/server/src/stand-ins/payment-gateway.ts'],
  ['./production/server/test/support/variables.ts', 'production/server/test/fakes/alipay.ts'],
])(
  'writes no bundle for %s, which imports %s',
  async ([entryPoint, standIn], { outputDirectory }) => {
    await expect(bundleReleaseServer(outputDirectory, entryPoint)).rejects.toThrow(standIn);

    expect(await readdir(outputDirectory)).not.toContain('main.js');
  },
);

test('refuses a web export that includes a stand-in', async ({ outputDirectory }) => {
  const sources = ['/dev/phone/schematic-map.tsx'];
  const exportDirectory = await writeWebExport(join(outputDirectory, 'export'), sources);

  await expect(packageWebApp(exportDirectory, join(outputDirectory, 'web'))).rejects.toThrow(
    sources[0],
  );
});
