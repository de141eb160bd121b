import { $OpenApiUtil } from '@alicloud/openapi-core';
import { PermanentError, UnknownOutcomeError } from '@coldchain/server';

const CONNECT_TIMEOUT_MS = 3000;
const READ_TIMEOUT_MS = 4000;

/** Any other refusal, such as a throttle or an empty balance, can end while the server waits. */
const PERMANENT_REFUSAL_CODES = [
  'isp.RAM_PERMISSION_DENY',
  'isv.BLACK_KEY_CONTROL_LIMIT',
  'isv.DISPLAY_NUMBER_ILLEGAL',
  'isv.INVALID_JSON_PARAM',
  'isv.INVALID_PARAMETERS',
  'isv.MOBILE_NUMBER_ILLEGAL',
  'isv.PARAM_LENGTH_LIMIT',
  'isv.SMS_SIGNATURE_ILLEGAL',
  'isv.SMS_TEMPLATE_ILLEGAL',
  'isv.TEMPLATE_MISSING_PARAMETERS',
  'isv.TEMPLATE_PARAMS_ILLEGAL',
  'isv.TTS_TEMPLATE_ILLEGAL',
];

export interface AliyunOptions {
  baseUrl: string;
  accessKeyId: string;
  accessKeySecret: string;
}

export function buildClientConfig(options: AliyunOptions): $OpenApiUtil.Config {
  const { host, protocol } = new URL(options.baseUrl);

  return new $OpenApiUtil.Config({
    accessKeyId: options.accessKeyId,
    accessKeySecret: options.accessKeySecret,
    endpoint: host,
    protocol: protocol.replace(':', ''),
    connectTimeout: CONNECT_TIMEOUT_MS,
    readTimeout: READ_TIMEOUT_MS,
  });
}

/** A refusal arrives with HTTP 200, so the SDK does not throw. */
export function assertAccepted(
  serviceName: string,
  requestName: string,
  { code = '', message }: { code?: string; message?: string } = {},
): void {
  if (code === 'OK') return;

  const text = `${serviceName} refused ${requestName} with ${code}: ${message}`;
  throw PERMANENT_REFUSAL_CODES.includes(code) ? new PermanentError(text) : new Error(text);
}

/** For a request that is not idempotent. Aliyun can have received one whose connection was reset. */
export function rethrowRequestError(error: NodeJS.ErrnoException): never {
  if (error.name !== 'RequestTimeoutError' && error.code !== 'ECONNRESET') throw error;
  throw new UnknownOutcomeError('Aliyun did not answer the request', { cause: error });
}
