/** A server process whose ports are those of the parent process. */
import { createServer } from '@coldchain/server';
import { createBirpc } from 'birpc';

const MAX_POOL_SIZE = 5;

const [settingsJson, startTime] = process.argv.slice(2);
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

function createRemoteGateway(provider) {
  const methodNames = ['createPayment', 'buildAppPayUrl', 'confirm', 'close', 'refund'];
  return {
    ...createRemotePort(`paymentGateways.${provider}`, methodNames),
    verifyCallback: ({ body }) => new URLSearchParams(body).get('providerRef'),
  };
}

const server = await createServer({
  settings: JSON.parse(settingsJson),
  maxPoolSize: MAX_POOL_SIZE,
  ports: {
    clock: { now: () => currentTime },
    smsSender: createRemotePort('smsSender', ['send', 'getDeliveryStatus']),
    voiceCaller: createRemotePort('voiceCaller', ['placeCall', 'getCallStatus']),
    geocoder: createRemotePort('geocoder', ['searchPlaces', 'reverseGeocode']),
    distanceProvider: createRemotePort('distanceProvider', ['measureLeg']),
    paymentGateways: {
      alipay: createRemoteGateway('alipay'),
      wechat_pay: createRemoteGateway('wechat_pay'),
    },
  },
});
await parent.reportListening(await server.http.listen({ host: '127.0.0.1', port: 0 }));
