import { createPublicKey, KeyObject } from 'node:crypto';

import Joi from 'joi';

import {
  parseAddressRanges,
  parseDatabaseUrl,
  parseOrigin,
  parsePrivateKey,
  parsePublicKey,
  parseSecret,
} from './parsers';

/** A job holds its connection while it waits for Alipay, and requests need the rest. */
const MIN_POOL_SIZE = 12;

/** docs/configuration.md describes each variable. */
export interface Environment {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE?: number;
  PUBLIC_URL: string;
  SESSION_SECRET: string;
  OPERATIONS_KEY: string;

  HOST: string;
  PORT: number;
  TRUSTED_PROXIES: string[];
  LOG_LEVEL: string;
  METRICS_HOST: string;
  METRICS_PORT?: number;

  SMS_CODES_PER_DAY?: number;
  SMS_CODES_PER_ADDRESS_HOUR?: number;

  ALIYUN_ACCESS_KEY_ID: string;
  ALIYUN_ACCESS_KEY_SECRET: string;
  ALIYUN_SMS_CODE_SIGNATURE: string;
  ALIYUN_SMS_CODE_TEMPLATE: string;
  ALIYUN_SMS_ALERT_SIGNATURE: string;
  ALIYUN_SMS_ALERT_TEMPLATE: string;
  ALIYUN_SMS_INCIDENT_TEMPLATE?: string;
  ALIYUN_SMS_URL: string;

  ALIPAY_APP_ID: string;
  ALIPAY_SELLER_ID: string;
  ALIPAY_APP_PRIVATE_KEY: KeyObject;
  ALIPAY_PUBLIC_KEY: KeyObject;
  ALIPAY_URL: string;

  BAIDU_MAPS_ACCESS_KEY: string;
  BAIDU_MAPS_SECRET_KEY?: string;
  BAIDU_MAPS_URL: string;
  BAIDU_MAPS_REQUESTS_PER_SECOND?: number;
  BAIDU_MAPS_ROUTES_PER_DAY: number;
  BAIDU_MAPS_SEARCHES_PER_DAY: number;
}

export class EnvironmentError extends Error {
  override readonly name = 'EnvironmentError';
}

/** Alipay's console shows both public keys side by side, and the wrong one verifies no payment. */
function parseAlipayPublicKey(text: string, { state }: Joi.CustomHelpers): KeyObject {
  const publicKey = parsePublicKey(text);
  const [{ ALIPAY_APP_PRIVATE_KEY: privateKey }] = state.ancestors as [Record<string, unknown>];
  if (privateKey instanceof KeyObject && createPublicKey(privateKey).equals(publicKey)) {
    throw new Error("must be Alipay's public key, not the public half of ALIPAY_APP_PRIVATE_KEY");
  }
  return publicKey;
}

const optionalText = Joi.string().trim().empty('');
const requiredText = optionalText.required();
const optionalPort = Joi.number().port().empty('');
const optionalCount = Joi.number().integer().min(1).empty('');
const alipayId = requiredText.pattern(/^\d{16}$/, '16 digits');
const smsTemplate = requiredText.pattern(/^SMS_\w+$/, 'a template code that starts with SMS_');
const secret = requiredText.pattern(/^[!-~]+$/, 'ASCII without spaces').custom(parseSecret);

function requireDifferentFrom(name: keyof Environment, schema: Joi.Schema): Joi.Schema {
  return schema
    .invalid(Joi.ref(name))
    .messages({ 'any.invalid': `{#label} must differ from ${name}` });
}

export const environmentSchema = Joi.object<Environment>({
  DATABASE_URL: requiredText.custom(parseDatabaseUrl),
  DATABASE_POOL_SIZE: Joi.number().integer().min(MIN_POOL_SIZE).empty(''),
  PUBLIC_URL: requiredText.custom(parseOrigin),
  SESSION_SECRET: secret,
  OPERATIONS_KEY: requireDifferentFrom('SESSION_SECRET', secret),

  HOST: optionalText.hostname().default('127.0.0.1'),
  PORT: optionalPort.default(8080),
  TRUSTED_PROXIES: optionalText.custom(parseAddressRanges).default(['127.0.0.1', '::1']),
  LOG_LEVEL: optionalText.valid('debug', 'info', 'warn', 'error').default('info'),
  METRICS_HOST: optionalText.hostname().default('127.0.0.1'),
  METRICS_PORT: optionalPort,

  SMS_CODES_PER_DAY: optionalCount.max(10_000_000),
  SMS_CODES_PER_ADDRESS_HOUR: optionalCount.max(10_000),

  ALIYUN_ACCESS_KEY_ID: requiredText,
  ALIYUN_ACCESS_KEY_SECRET: requiredText,
  ALIYUN_SMS_CODE_SIGNATURE: requiredText,
  ALIYUN_SMS_CODE_TEMPLATE: smsTemplate,
  ALIYUN_SMS_ALERT_SIGNATURE: optionalText.default(Joi.ref('ALIYUN_SMS_CODE_SIGNATURE')),
  ALIYUN_SMS_ALERT_TEMPLATE: requireDifferentFrom('ALIYUN_SMS_CODE_TEMPLATE', smsTemplate),
  ALIYUN_SMS_INCIDENT_TEMPLATE: requireDifferentFrom(
    'ALIYUN_SMS_ALERT_TEMPLATE',
    smsTemplate.optional(),
  ),
  ALIYUN_SMS_URL: optionalText.custom(parseOrigin).default('https://dysmsapi.aliyuncs.com'),

  ALIPAY_APP_ID: alipayId,
  ALIPAY_SELLER_ID: alipayId,
  ALIPAY_APP_PRIVATE_KEY: requiredText.custom(parsePrivateKey),
  ALIPAY_PUBLIC_KEY: requiredText.custom(parseAlipayPublicKey),
  ALIPAY_URL: optionalText.custom(parseOrigin).default('https://openapi.alipay.com'),

  BAIDU_MAPS_ACCESS_KEY: requiredText,
  BAIDU_MAPS_SECRET_KEY: optionalText,
  BAIDU_MAPS_URL: optionalText.custom(parseOrigin).default('https://api.map.baidu.com'),
  BAIDU_MAPS_REQUESTS_PER_SECOND: optionalCount,
  // The quotas of Baidu's smallest plan.
  BAIDU_MAPS_ROUTES_PER_DAY: optionalCount.default(5000),
  BAIDU_MAPS_SEARCHES_PER_DAY: optionalCount.default(100),
});

/** Throws an `EnvironmentError` that names every missing or invalid variable, but no value. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.validate(
    { ...variables },
    {
      abortEarly: false,
      stripUnknown: true,
      errors: { wrap: { label: false } },
      messages: {
        'any.custom': '{#label} {#error.message}',
        // joi's own message quotes the value.
        'string.pattern.name': '{#label} must be {#name}',
      },
    },
  );
  if (!result.error) return result.value;

  const problems = result.error.details.map(({ message }) => `  ${message}`);
  throw new EnvironmentError(
    ['Invalid environment variables (see docs/configuration.md):', ...problems].join('\n'),
  );
}

export function listSecrets(environment: Environment): string[] {
  return [
    environment.SESSION_SECRET,
    environment.OPERATIONS_KEY,
    environment.ALIYUN_ACCESS_KEY_ID,
    environment.ALIYUN_ACCESS_KEY_SECRET,
    environment.BAIDU_MAPS_ACCESS_KEY,
    environment.BAIDU_MAPS_SECRET_KEY,
  ].filter((value) => value !== undefined);
}
