import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { bundleReleaseServer } from './bundle-server';
import { REPOSITORY_ROOT } from './paths';
import { exportWebApp, packageWebApp } from './web-app';

const outputDirectory = join(REPOSITORY_ROOT, 'production/server/dist');

await rm(outputDirectory, { recursive: true, force: true });
await packageWebApp(exportWebApp(), join(outputDirectory, 'web'));
// main.js is written last, so a failed build leaves nothing that can be started.
await bundleReleaseServer(outputDirectory);

console.log(`Built ${outputDirectory}. Run it with npm start.`);
