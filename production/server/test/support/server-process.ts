import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';

import { createApiClient } from '@coldchain/contract';
import { vi } from 'vitest';

export const POLL_OPTIONS = { timeout: 45_000, interval: 25 };

/** Runs the compiled server with `variables` as its whole environment. */
export function spawnServer(bundlePath, variables) {
  const child = spawn(process.execPath, [bundlePath], { cwd: tmpdir(), env: variables });
  const exitCode = once(child, 'close').then(([code]) => code);

  const logEntries = [];
  let errorOutput = '';
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  child.stderr.setEncoding('utf8').on('data', (chunk) => (errorOutput += chunk));

  const getOutput = () => `${JSON.stringify(logEntries)}\n${errorOutput}`;

  function waitForLogEntry(message) {
    return vi.waitFor(() => {
      const entry = logEntries.find(({ msg }) => msg === message);
      if (!entry) throw new Error(`No log entry has msg "${message}". Output: ${getOutput()}`);
      return entry;
    }, POLL_OPTIONS);
  }

  return {
    logEntries,
    getOutput,
    waitForLogEntry,
    waitForExit: () => exitCode,
    /** Resolves with the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function waitForStartup(serverProcess) {
  const { url, metricsUrl } = await serverProcess.waitForLogEntry('Startup completed');
  const createClient = (token) => createApiClient({ baseUrl: url, getToken: () => token });
  return { ...serverProcess, url, metricsUrl, createClient };
}
