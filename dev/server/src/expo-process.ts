import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import getPort from 'get-port';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../phone/', import.meta.url));
const DEFAULT_APP_PORT = 8081;

/** Starts Expo's development server, and resolves once it accepts requests. */
export async function startExpo(
  apiUrl: string,
  host: string,
): Promise<{ url: string; child: ChildProcess }> {
  const isLoopback = host === '127.0.0.1';
  const port = await getPort({ port: Number(process.env.APP_PORT ?? DEFAULT_APP_PORT) });
  const cliPath = createRequire(PROJECT_DIRECTORY).resolve('expo/bin/cli');

  const child = spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(port), isLoopback ? '--localhost' : '--lan'],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  process.on('exit', () => child.kill());
  child.stdout.pipe(process.stdout);

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => output.includes('Waiting on') && resolve());
    child.on('exit', (code) => reject(new Error(`expo start exited with code ${code}`)));
  });
  return { url: `http://${isLoopback ? 'localhost' : host}:${port}`, child };
}
