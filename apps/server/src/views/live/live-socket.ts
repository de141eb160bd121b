import { LIVE_CLOSE_CODES, LIVE_HEARTBEAT_INTERVAL_MS, LIVE_PATH } from '@coldchain/contract';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../platform/context';
import type { Authenticators } from '../../platform/http/authentication';
import { getClientAddress } from '../../platform/http/client-address';
import { LiveConnection } from './live-connection';
import { UnauthenticatedLimit } from './unauthenticated-limit';

export function registerLiveSocket(
  http: FastifyInstance,
  context: Context,
  authenticators: Authenticators,
): { broadcastTime: () => void } {
  const connections = new Set<LiveConnection>();
  const unauthenticatedLimit = new UnauthenticatedLimit();

  http.get(LIVE_PATH, { websocket: true }, (socket, request) => {
    const clientAddress = getClientAddress(request);
    if (!unauthenticatedLimit.addSocket(clientAddress, socket)) return socket.terminate();

    const releaseLimit = (): void => unauthenticatedLimit.removeSocket(clientAddress, socket);
    const connection = new LiveConnection(socket, context, authenticators, releaseLimit);
    const heartbeat = setInterval(() => connection.sendHeartbeat(), LIVE_HEARTBEAT_INTERVAL_MS);
    connections.add(connection);

    socket.on('close', () => {
      releaseLimit();
      clearInterval(heartbeat);
      connections.delete(connection);
    });
  });

  // Events are lost while the bus is down. Closing makes each client reconnect and catch up.
  context.bus.onDisconnect(() => {
    for (const connection of connections) connection.close(LIVE_CLOSE_CODES.tryAgainLater);
  });

  return { broadcastTime: () => connections.forEach((connection) => connection.sendTime()) };
}
