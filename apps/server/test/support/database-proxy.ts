import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

import { EVENT_CHANNEL } from '../../src/platform/events/publish';
import { overrideConnection } from './database';

/** A TCP proxy on loopback in front of the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let listenSocket;
  let blockedTraffic = 'none';

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (blockedTraffic === 'all') return socket.destroy();

    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
    socket.on('data', (chunk) => {
      if (!chunk.includes(`listen ${EVENT_CHANNEL}`)) return;
      listenSocket = socket;
      if (blockedTraffic === 'listen') socket.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cutAllConnections() {
    blockedTraffic = 'all';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: overrideConnection(databaseUrl, { host: '127.0.0.1', port: proxy.address().port }),
    cutAllConnections,
    cutListenConnection() {
      blockedTraffic = 'listen';
      listenSocket.destroy();
    },
    /** Stops forwarding without closing, as a firewall that drops packets does. */
    stallListenConnection: () => void listenSocket.unpipe(),
    restoreConnections: () => void (blockedTraffic = 'none'),
    async close() {
      cutAllConnections();
      await once(proxy.close(), 'close');
    },
  };
}
