import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';
import pino from 'pino';

import { createPorts } from './create-ports';
import {
  EnvironmentError,
  listSecrets,
  parseEnvironment,
  type Environment,
} from './environment/environment';
import { createLoggerOptions } from './logging/logger-options';
import { startServer } from './start-server';

/** Below the 30 seconds after which Kubernetes sends SIGKILL by default. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
/** EX_CONFIG in sysexits.h. A supervisor can tell from it that a restart will not help. */
const INVALID_ENVIRONMENT_EXIT_CODE = 78;

function readEnvironmentOrExit(): Environment {
  try {
    return parseEnvironment(process.env);
  } catch (error) {
    if (!(error instanceof EnvironmentError)) throw error;
    console.error(error.message);
    process.exit(INVALID_ENVIRONMENT_EXIT_CODE);
  }
}

const environment = readEnvironmentOrExit();
const loggerOptions = createLoggerOptions(environment.LOG_LEVEL, listSecrets(environment));
const log = pino(loggerOptions);

if (!environment.TRUSTED_PROXIES) {
  log.warn('TRUSTED_PROXIES is not set: clients behind a reverse proxy share one rate limit');
}

const server = await startServer(environment, {
  ports: createPorts(environment),
  logger: loggerOptions,
  // The build copies the web app next to the compiled file.
  webDirectory: fileURLToPath(new URL('web', import.meta.url)),
}).catch((error: unknown) => {
  log.fatal({ err: error }, 'Startup failed');
  process.exit(1);
});

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: log }, async ({ err, signal }) => {
  if (err) log.fatal({ err }, 'Uncaught error');
  log.info({ signal }, 'Shutdown started');
  await server.close();
  log.info('Shutdown completed');
});

const { url, metricsUrl, gatewayAddress } = server;
log.info({ url, metricsUrl, gatewayAddress }, 'Startup completed');
