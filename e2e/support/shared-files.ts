import { readFile } from 'node:fs/promises';

import { getButton } from './app';

/** Presses a button that shares a file, which a browser downloads. */
export async function downloadSharedFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
