import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { bundleReleaseServer } from '../../scripts/bundle-server';
import { packageWebApp } from '../../scripts/web-app';

export const INDEX_HTML = '<!doctype html><title>Cold Chain Freight</title>';
export const SCRIPT_PATH = '/_expo/static/js/web/index-0cc175b9c0f1b6a831c399e269772661.js';
export const SCRIPT_TEXT = 'console.log("app");';

/** The directory is inside the repository, so that node_modules resolves, and its name has a space. */
export async function createOutputDirectory() {
  const parentDirectory = join(import.meta.dirname, '../dist');
  await mkdir(parentDirectory, { recursive: true });
  return mkdtemp(join(parentDirectory, 'release '));
}

/** Writes the layout of an Expo web export, which takes too long to produce in a test. */
export async function writeWebExport(directory, sources = ['/apps/mobile/src/index.ts']) {
  await mkdir(dirname(join(directory, SCRIPT_PATH)), { recursive: true });
  await writeFile(join(directory, 'index.html'), INDEX_HTML);
  await writeFile(join(directory, SCRIPT_PATH), SCRIPT_TEXT);
  await writeFile(join(directory, `${SCRIPT_PATH}.map`), JSON.stringify({ sources }));
  return directory;
}

/** Returns the path of the compiled server. */
export async function buildRelease(outputDirectory) {
  const exportDirectory = await writeWebExport(join(outputDirectory, 'export'));
  await packageWebApp(exportDirectory, join(outputDirectory, 'web'));
  await bundleReleaseServer(outputDirectory);
  return join(outputDirectory, 'main.js');
}
