import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase } from '../src';

async function readApiUrl(output) {
  for await (const line of createInterface(output)) {
    if (line.startsWith('API:')) return line.replace('API:', '').trim();
  }
  throw new Error('The development server exited without printing its API URL');
}

test('SIGTERM to npm stops the development server', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const npm = spawn('npm', ['run', 'dev:server'], {
    env: { ...process.env, DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' },
  });
  const apiUrl = await readApiUrl(npm.stdout);

  npm.kill('SIGTERM');
  // `close` fires only after every process that shares npm's output has exited.
  await once(npm, 'close');

  await expect(fetch(apiUrl)).rejects.toThrow('fetch failed');
});
