import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createApiClient } from '@coldchain/contract';
import { createBirpc } from 'birpc';
import get from 'lodash/get';
import times from 'lodash/times';
import { inject, test as baseTest } from 'vitest';

import { startStack } from './fixtures';

export const REQUEST_COUNT = 50;

async function forkServer(stack, databaseUrl) {
  const settingsJson = JSON.stringify({ ...stack.server.context.settings, databaseUrl });
  const child = fork(inject('serverEntryPath'), [settingsJson, stack.clock.now()], {
    execArgv: [],
    serialization: 'advanced',
  });
  const exit = once(child, 'exit');
  const remote = createBirpc(
    {
      callPort: (portName, methodName, args) => get(stack, portName)[methodName](...args),
      reportListening: (url) => child.emit('listening', url),
    },
    {
      // The callback discards the error of a reply to a process that was killed meanwhile.
      post: (message) => child.send(message, () => {}),
      on: (listener) => child.on('message', listener),
    },
  );

  const [url] = await Promise.race([
    once(child, 'listening'),
    exit.then(([code]) => Promise.reject(new Error(`The server exited with code ${code}`))),
  ]);

  return {
    getUrl: () => url,
    createClient: (token, accountId) =>
      createApiClient({ baseUrl: url, getToken: () => token, getAccountId: () => accountId }),
    setTime: remote.setTime,
    startWorker: remote.startWorker,
    drainWorker: remote.drainWorker,
    isRunning: () => !child.killed,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/**
 * `stack` runs in the test process, to arrange data and read results. `startServer` forks a process
 * that shares its database and stand-ins. No process runs jobs until the test tells it to.
 */
async function createCluster() {
  const stack = await startStack({ maxPoolSize: 4 });
  const servers = [];
  const listRunningServers = () => servers.filter((server) => server.isRunning());

  const setLocalTime = stack.clock.setTime;
  stack.clock.setTime = async (time) => {
    await setLocalTime(time);
    await Promise.all(listRunningServers().map((server) => server.setTime(time)));
  };

  return {
    stack,
    async startServer(databaseUrl = stack.server.context.settings.databaseUrl) {
      const server = await forkServer(stack, databaseUrl);
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(listRunningServers().map((server) => server.kill()));
      await stack.close();
    },
  };
}

/** The tests of one file share a database and two server processes. */
export const test = baseTest.extend({
  cluster: [
    async ({}, use) => {
      const cluster = await createCluster();
      await use(cluster);
      await cluster.close();
    },
    { scope: 'file' },
  ],
  stack: [({ cluster }, use) => use(cluster.stack), { scope: 'file' }],
  servers: [
    async ({ cluster }, use) =>
      use(await Promise.all([cluster.startServer(), cluster.startServer()])),
    { scope: 'file' },
  ],
  /** Starts `REQUEST_COUNT` requests at once, alternating between the two servers. */
  sendAtOnce: ({ servers }, use) =>
    use((sendRequest) => times(REQUEST_COUNT, (index) => sendRequest(servers[index % 2], index))),
});
