import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { SECOND } from '@coldchain/domain';
import throttle from 'lodash/throttle';

import type { Context } from '../../../../platform/context';
import { getClientAddress } from '../../../../platform/http/client-address';
import { CARRIER_KEY_REVOCATION_TOPIC } from '../../../dispatch';
import type { ReportIngest } from '../../telemetry/feature';
import { ENROLLMENT_TOPIC } from '../enrollments';
import { SplitMessageBuffer } from '../protocol/split-messages';
import { TERMINAL_PROBLEM_TOPIC, type TerminalProblem } from './problems';
import { Session, type SessionContext } from './session';
import { AUTHENTICATION_TOPIC, createTerminalStore } from './terminal-store';
import { UnauthenticatedConnections } from './unauthenticated-connections';

const MAX_CONNECTIONS = 50_000;
const MAX_UNAUTHENTICATED_CONNECTIONS = 5000;
/** Node's default of 511 would drop most of a fleet that reconnects at once. Linux caps it at `somaxconn`. */
const LISTEN_BACKLOG = 16_384;
const ERROR_LOG_INTERVAL = SECOND;

export interface GatewayAddress {
  host: string;
  port: number;
}

/** The JT/T 808 server. */
export interface TerminalGateway {
  listen(address: GatewayAddress): Promise<void>;
  /** Undefined unless the gateway is listening. */
  getAddress(): GatewayAddress | undefined;
  countConnections(): { authenticated: number; unauthenticated: number };
  /** Stops listening, answers the messages in progress, and closes every connection. */
  close(): Promise<void>;
}

export function createTerminalGateway(
  context: Context,
  ingestReports: ReportIngest,
): TerminalGateway {
  const { bus, log } = context;
  const sessions = new Set<Session>();
  const sessionsByVehicleId = new Map<string, Session>();
  const unauthenticated = new UnauthenticatedConnections<Session>(MAX_UNAUTHENTICATED_CONNECTIONS);
  // During a database outage, every message of every terminal fails.
  const logError = throttle(
    (error: unknown) => log.error({ err: error }, 'Terminal gateway operation failed'),
    ERROR_LOG_INTERVAL,
    { trailing: false },
  );

  function reportProblem(problem: TerminalProblem): void {
    bus.dispatch({ topic: TERMINAL_PROBLEM_TOPIC, payload: problem });
  }

  function reportError(error: unknown): void {
    reportProblem('server_error');
    logError(error);
  }

  function replaceVehicleSession(session: Session, vehicleId: string): void {
    const previousSession = sessionsByVehicleId.get(vehicleId);
    if (previousSession !== session) previousSession?.connection.abort('replaced');
    sessionsByVehicleId.set(vehicleId, session);
    unauthenticated.removeConnection(session);
  }

  const sessionContext: SessionContext = {
    ...context,
    store: createTerminalStore(context),
    splitMessages: new SplitMessageBuffer(),
    ingestReports,
    onAuthenticated: replaceVehicleSession,
    reportProblem,
    reportError,
  };

  function removeSession(session: Session): void {
    const { vehicleId = '' } = session.enrollment ?? {};
    if (sessionsByVehicleId.get(vehicleId) === session) sessionsByVehicleId.delete(vehicleId);
    sessions.delete(session);
    unauthenticated.removeConnection(session);
    sessionContext.splitMessages.discardSender(session);
  }

  function acceptSocket(socket: Socket): void {
    const session = new Session(sessionContext, socket);
    sessions.add(session);
    socket.on('close', () => removeSession(session));

    const address = getClientAddress({ ip: socket.remoteAddress ?? '' });
    unauthenticated.addConnection(session, address)?.connection.abort('too_many_unauthenticated');
  }

  bus.subscribe(AUTHENTICATION_TOPIC, (vehicleId) =>
    sessionsByVehicleId.get(vehicleId)?.connection.abort('replaced'),
  );
  bus.subscribe(ENROLLMENT_TOPIC, (vehicleId) =>
    sessionsByVehicleId.get(vehicleId)?.invalidateEnrollment(),
  );
  bus.subscribe(CARRIER_KEY_REVOCATION_TOPIC, (carrierId) => {
    for (const session of sessions) {
      if (session.enrollment?.carrierId === carrierId) session.invalidateEnrollment();
    }
  });
  bus.onDisconnect(() => sessions.forEach((session) => session.invalidateEnrollment()));

  const server = createServer({ noDelay: true }, acceptSocket);
  server.maxConnections = MAX_CONNECTIONS;
  server.on('drop', () => reportProblem('too_many_connections'));

  return {
    async listen(address) {
      await once(server.listen({ ...address, backlog: LISTEN_BACKLOG }), 'listening');
      server.on('error', reportError);
    },
    getAddress() {
      const address = server.address() as AddressInfo | null;
      return address ? { host: address.address, port: address.port } : undefined;
    },
    countConnections: () => ({
      authenticated: sessionsByVehicleId.size,
      unauthenticated: sessions.size - sessionsByVehicleId.size,
    }),
    async close() {
      if (!server.listening) return;

      const closed = once(server.close(), 'close');
      for (const { connection } of sessions) connection.close();
      await closed;
    },
  };
}
