import type { AddressInfo } from 'node:net';
import { format } from 'node:url';

import { createApiClient, type ApiClient } from '@coldchain/contract';
import { createServer, type Ports, type Server, type ServerOptions } from '@coldchain/server';

import { createAdjustableClock, type AdjustableClock } from './stand-ins/clock';
import { createRecordingEmailSender, type RecordingEmailSender } from './stand-ins/email-sender';
import { bundledGeocoder, straightLineDistanceProvider } from './stand-ins/maps';
import {
  createManualPaymentGateways,
  type ManualPaymentGateway,
  type ManualPaymentGateways,
} from './stand-ins/payment-gateway';
import {
  createRecordingSmsSender,
  type RecordingSmsSender,
  type SentSms,
} from './stand-ins/sms-sender';
import {
  createRecordingVoiceCaller,
  type RecordedCall,
  type RecordingVoiceCaller,
} from './stand-ins/voice-caller';
import { createMemoryStore, type StateStore } from './state-store';

export const DEV_SETTINGS = {
  secret: 'development-secret-not-for-production-use',
  operationsKey: 'dev-operations-key',
  bankAccount: {
    accountName: '示例运营方',
    accountNumber: '1234567800000000001',
    bankName: '示例银行示例支行',
  },
};

export interface StackOptions extends Omit<ServerOptions, 'ports' | 'settings'> {
  databaseUrl: string;
  /** Overrides `DEV_SETTINGS`. */
  settings?: Partial<ServerOptions['settings']>;
  store?: StateStore;
  /** Defaults to the system time. */
  getBaseTimeMs?: () => number;
  onSms?: (sms: SentSms) => void;
  onCall?: (call: RecordedCall) => void;
  /** Starts the server without a `VoiceCaller`. */
  isVoiceDisabled?: boolean;
  /** Starts the server without an `EmailSender`. */
  isEmailDisabled?: boolean;
}

/** The real server, wired to the stand-ins. */
export interface Stack extends Ports {
  clock: AdjustableClock;
  smsSender: RecordingSmsSender;
  voiceCaller?: RecordingVoiceCaller;
  emailSender?: RecordingEmailSender;
  paymentGateways: ManualPaymentGateways;
  /** That of the default provider, Alipay. */
  paymentGateway: ManualPaymentGateway;
  server: Server;
  /** Defaults to a free port on loopback. */
  listen(address?: { host: string; port: number }): Promise<string>;
  /** Available after `listen`. */
  getUrl(): string;
  createClient(token?: string, accountId?: string): ApiClient;
}

export async function createStack(options: StackOptions): Promise<Stack> {
  const { databaseUrl, store = createMemoryStore(), getBaseTimeMs = Date.now, onSms } = options;

  const clock = createAdjustableClock(store, getBaseTimeMs);
  const ports = {
    clock,
    smsSender: createRecordingSmsSender(onSms),
    voiceCaller: options.isVoiceDisabled ? undefined : createRecordingVoiceCaller(options.onCall),
    emailSender: options.isEmailDisabled ? undefined : createRecordingEmailSender(),
    paymentGateways: createManualPaymentGateways(store, clock, getUrl),
    geocoder: { ...bundledGeocoder },
    distanceProvider: { ...straightLineDistanceProvider },
  };
  const server = await createServer({
    logger: { level: 'error' },
    ...options,
    ports,
    settings: { ...DEV_SETTINGS, ...options.settings, databaseUrl },
  });

  function getUrl(): string {
    const { address, port } = server.http.server.address() as AddressInfo;
    return format({ protocol: 'http', hostname: address, port });
  }

  return {
    ...ports,
    paymentGateway: ports.paymentGateways.alipay,
    server,
    listen: (address = { host: '127.0.0.1', port: 0 }) => server.http.listen(address),
    getUrl,
    createClient: (token, accountId) =>
      createApiClient({ baseUrl: getUrl(), getToken: () => token, getAccountId: () => accountId }),
  };
}
