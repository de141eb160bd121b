import { parseArgs } from 'node:util';

import once from 'lodash/once';

import { runCommand, UsageError } from './command';
import { openDevDatabase } from './databases';
import { startDevServer } from './dev-server';
import { startExpo } from './expo-process';
import { seedOperator } from './scenarios';
import type { SentSms } from './stand-ins/sms-sender';
import type { RecordedCall } from './stand-ins/voice-caller';

const INITIAL_PARENT_PID = process.ppid;
const PARENT_POLL_INTERVAL_MS = 500;

function printSms({ phone, template, params }: SentSms): void {
  console.log(`SMS to ${phone}: ${template} ${Object.values(params).join(' ')}`);
}

function printCall({ phone, template, params }: RecordedCall): void {
  console.log(`Call to ${phone}: ${template} ${Object.values(params).join(' ')}`);
}

/** npm forwards SIGTERM only to its shell, and some shells exit without passing it on. */
function watchParentExit(onExit: () => void): void {
  setInterval(() => {
    if (process.ppid !== INITIAL_PARENT_PID) onExit();
  }, PARENT_POLL_INTERVAL_MS).unref();
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { app: { type: 'boolean' } } });
  const address = { host: process.env.HOST ?? '127.0.0.1', port: Number(process.env.PORT ?? 3000) };
  const { JT808_PORT } = process.env;
  const gatewayAddress = JT808_PORT ? { ...address, port: Number(JT808_PORT) } : undefined;

  const options = { databaseUrl: await openDevDatabase(), onSms: printSms, onCall: printCall };
  const devServer = await startDevServer(options, address, gatewayAddress).catch(
    (error: NodeJS.ErrnoException & { port?: number }) => {
      if (error.code !== 'EADDRINUSE') throw error;
      const variable = error.port === address.port ? 'PORT' : 'JT808_PORT';
      throw new UsageError(`Port ${error.port} is in use. Set ${variable} to a free port.`);
    },
  );

  const shutDown = once(() => void devServer.close().finally(() => process.exit()));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, shutDown);
  if (process.env.npm_lifecycle_event) watchParentExit(shutDown);

  if (values.app) await seedOperator(devServer);
  const expo = values.app ? await startExpo(devServer.getUrl(), address.host) : undefined;
  expo?.child.on('exit', shutDown);

  console.log();
  if (expo) console.log(`App:      ${expo.url}`);
  console.log(`Controls: ${devServer.getUrl()}/dev`);
  const gateway = devServer.server.terminalGateway.getAddress();
  if (gateway) console.log(`JT/T 808: ${gateway.host}:${gateway.port}`);
  console.log(`API:      ${devServer.getUrl()}/openapi.json`);
});
