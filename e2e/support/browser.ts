import { fileURLToPath } from 'node:url';

import which from 'which';

/** Written by `npm run build:test-app`. */
export const WEB_DIRECTORY = fileURLToPath(new URL('../../dev/phone/dist', import.meta.url));

/** The headless shell opens a page in about two thirds of the time of the full browser. */
const BROWSER_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const paths = BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const path = process.env.CHROMIUM_PATH ?? paths.find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // Keeps the browser off every host but loopback.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}
