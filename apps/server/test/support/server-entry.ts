/** A server process whose clock, SMS sender and payment gateway are those of the parent process. */
import { DEV_SETTINGS } from '@coldchain/dev-server';
import { createServer } from '@coldchain/server';
import { createBirpc } from 'birpc';

const MAX_POOL_SIZE = 5;

const [databaseUrl, startTime] = process.argv.slice(2);
let currentTime = startTime;

const parent = createBirpc(
  {
    setTime: (time) => void (currentTime = time),
    startWorker: () => server.worker.start(),
    drainWorker: () => server.worker.drain(),
  },
  { post: (message) => process.send(message), on: (listener) => process.on('message', listener) },
);
process.on('disconnect', () => process.exit());

function createRemotePort(portName, methodNames) {
  return Object.fromEntries(
    methodNames.map((name) => [name, (...args) => parent.callPort(portName, name, args)]),
  );
}

const server = await createServer({
  settings: { ...DEV_SETTINGS, databaseUrl },
  maxPoolSize: MAX_POOL_SIZE,
  ports: {
    clock: { now: () => currentTime },
    smsSender: createRemotePort('smsSender', ['send']),
    geocoder: createRemotePort('geocoder', ['searchPlaces', 'reverseGeocode']),
    distanceProvider: createRemotePort('distanceProvider', ['measureLeg']),
    paymentGateway: {
      ...createRemotePort('paymentGateway', ['createPayment', 'confirm', 'refund']),
      verifyCallback: ({ providerRef }) => providerRef ?? null,
    },
  },
});
await parent.reportListening(await server.http.listen({ host: '127.0.0.1', port: 0 }));
