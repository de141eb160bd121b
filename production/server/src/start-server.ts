import type { Payee } from '@coldchain/contract';
import {
  createServer,
  getConfig,
  type GatewayAddress,
  type ServerOptions,
} from '@coldchain/server';

import type { Environment } from './environment/environment';
import { registerReadinessRoute } from './http/readiness';
import { registerCacheHeaders, registerSecurityHeaders } from './http/response-headers';
import { registerRequestLog } from './logging/request-log';
import { createMetricsServer } from './metrics';

export interface RunningServer {
  url: string;
  metricsUrl?: string;
  gatewayAddress?: GatewayAddress;
  /** Stops accepting connections, and resolves when the requests and jobs in progress are done. */
  close(): Promise<void>;
}

function getBankAccount({
  BANK_ACCOUNT_NAME: accountName,
  BANK_ACCOUNT_NUMBER: accountNumber,
  BANK_NAME: bankName,
}: Environment): Payee | undefined {
  return accountName && accountNumber && bankName
    ? { accountName, accountNumber, bankName }
    : undefined;
}

/** Migrates the database, then serves requests and runs background jobs. */
export async function startServer(
  environment: Environment,
  options: Pick<ServerOptions, 'ports' | 'logger' | 'webDirectory'>,
): Promise<RunningServer> {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT, TRUSTED_PROXIES } = environment;
  const { JT808_HOST = HOST, JT808_PORT } = environment;

  const server = await createServer({
    ...options,
    trustProxy: TRUSTED_PROXIES,
    maxPoolSize: environment.DATABASE_POOL_SIZE,
    settings: {
      databaseUrl: environment.DATABASE_URL,
      secret: environment.SESSION_SECRET,
      operationsKey: environment.OPERATIONS_KEY,
      smsCodesPerDay: environment.SMS_CODES_PER_DAY,
      smsCodesPerAddressHour: environment.SMS_CODES_PER_ADDRESS_HOUR,
      bankAccount: getBankAccount(environment),
    },
  });
  registerSecurityHeaders(server.http, environment.PUBLIC_URL);
  registerCacheHeaders(server.http);
  registerRequestLog(server.http);
  registerReadinessRoute(server);
  const metricsServer = createMetricsServer(server);

  if (!(await getConfig(server.context)).operator) {
    server.context.log.warn(
      'Config section operator is not set: the app shows no operator, contact or ICP filing number',
    );
  }

  const metricsUrl =
    METRICS_PORT === undefined
      ? undefined
      : await metricsServer.listen({ host: METRICS_HOST, port: METRICS_PORT });
  if (JT808_PORT !== undefined) {
    await server.terminalGateway.listen({ host: JT808_HOST, port: JT808_PORT });
  }
  const url = await server.http.listen({ host: HOST, port: PORT });
  server.worker.start();

  async function close(): Promise<void> {
    await Promise.all([metricsServer.close(), server.close()]);
  }

  return { url, metricsUrl, gatewayAddress: server.terminalGateway.getAddress(), close };
}
