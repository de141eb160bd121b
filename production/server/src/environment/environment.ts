import { createPublicKey, KeyObject } from 'node:crypto';

import { emailField } from '@coldchain/contract';
import { payeeFields } from '@coldchain/contract';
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

interface WechatPayVariables {
  WECHAT_PAY_APP_ID: string;
  WECHAT_PAY_MERCHANT_ID: string;
  WECHAT_PAY_CERTIFICATE_SERIAL: string;
  WECHAT_PAY_MERCHANT_PRIVATE_KEY: KeyObject;
  WECHAT_PAY_PUBLIC_KEY_ID: string;
  WECHAT_PAY_PUBLIC_KEY: KeyObject;
  WECHAT_PAY_API_KEY: string;
}

/** docs/configuration.md describes each variable. */
export interface Environment extends Partial<WechatPayVariables> {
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
  JT808_HOST?: string;
  JT808_PORT?: number;

  SMS_CODES_PER_DAY?: number;
  SMS_CODES_PER_ADDRESS_HOUR?: number;

  ALIYUN_ACCESS_KEY_ID: string;
  ALIYUN_ACCESS_KEY_SECRET: string;
  ALIYUN_SMS_CODE_SIGNATURE: string;
  ALIYUN_SMS_CODE_TEMPLATE: string;
  ALIYUN_SMS_ALERT_SIGNATURE: string;
  ALIYUN_SMS_ALERT_TEMPLATE: string;
  ALIYUN_SMS_INCIDENT_TEMPLATE?: string;
  ALIYUN_SMS_DRIVER_TEMPLATE?: string;
  ALIYUN_SMS_URL: string;
  ALIYUN_VOICE_ALERT_TEMPLATE?: string;
  ALIYUN_VOICE_CALLER_NUMBER?: string;
  ALIYUN_VOICE_URL: string;

  ALIPAY_APP_ID: string;
  ALIPAY_SELLER_ID: string;
  ALIPAY_APP_PRIVATE_KEY: KeyObject;
  ALIPAY_PUBLIC_KEY: KeyObject;
  ALIPAY_URL: string;

  WECHAT_PAY_URL: string;

  BANK_ACCOUNT_NAME?: string;
  BANK_ACCOUNT_NUMBER?: string;
  BANK_NAME?: string;

  SMTP_HOST?: string;
  SMTP_PORT?: number;
  SMTP_USER?: string;
  SMTP_PASSWORD?: string;
  SMTP_FROM?: string;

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

/** A merchant holds two public keys, its own and the gateway's. The wrong one verifies no payment. */
function createGatewayKeyParser(
  privateKeyName: keyof Environment,
): Joi.CustomValidator<string, KeyObject> {
  return (text, { state }) => {
    const publicKey = parsePublicKey(text);
    const [{ [privateKeyName]: privateKey }] = state.ancestors as [Record<string, unknown>];
    if (privateKey instanceof KeyObject && createPublicKey(privateKey).equals(publicKey)) {
      throw new Error(`must be the gateway's public key, not the public half of ${privateKeyName}`);
    }
    return publicKey;
  };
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

const wechatPaySchemas: Record<keyof WechatPayVariables, Joi.Schema> = {
  WECHAT_PAY_APP_ID: optionalText.pattern(/^w\w{17}$/, '18 characters, such as wx…'),
  WECHAT_PAY_MERCHANT_ID: optionalText.pattern(/^\d{8,32}$/, '8 or more digits'),
  WECHAT_PAY_CERTIFICATE_SERIAL: optionalText.uppercase().hex(),
  WECHAT_PAY_MERCHANT_PRIVATE_KEY: optionalText.custom(parsePrivateKey),
  WECHAT_PAY_PUBLIC_KEY_ID: optionalText.pattern(
    /^PUB_KEY_ID_\w+$/,
    'an ID that starts with PUB_KEY_ID_',
  ),
  WECHAT_PAY_PUBLIC_KEY: optionalText.custom(
    createGatewayKeyParser('WECHAT_PAY_MERCHANT_PRIVATE_KEY'),
  ),
  WECHAT_PAY_API_KEY: optionalText.pattern(/^[!-~]{32}$/, '32 ASCII characters'),
};

const bankAccountSchemas = {
  BANK_ACCOUNT_NAME: payeeFields.accountName.concat(optionalText.optional()),
  BANK_ACCOUNT_NUMBER: payeeFields.accountNumber.concat(optionalText.optional()),
  BANK_NAME: payeeFields.bankName.concat(optionalText.optional()),
};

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
  JT808_HOST: optionalText.hostname(),
  JT808_PORT: optionalPort,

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
  ALIYUN_SMS_DRIVER_TEMPLATE: requireDifferentFrom(
    'ALIYUN_SMS_ALERT_TEMPLATE',
    smsTemplate.optional(),
  ),
  ALIYUN_SMS_URL: optionalText.custom(parseOrigin).default('https://dysmsapi.aliyuncs.com'),
  ALIYUN_VOICE_ALERT_TEMPLATE: optionalText.pattern(
    /^TTS_\w+$/,
    'a template code that starts with TTS_',
  ),
  ALIYUN_VOICE_CALLER_NUMBER: optionalText.pattern(/^\d+$/, 'digits'),
  ALIYUN_VOICE_URL: optionalText.custom(parseOrigin).default('https://dyvmsapi.aliyuncs.com'),

  ALIPAY_APP_ID: alipayId,
  ALIPAY_SELLER_ID: alipayId,
  ALIPAY_APP_PRIVATE_KEY: requiredText.custom(parsePrivateKey),
  ALIPAY_PUBLIC_KEY: requiredText.custom(createGatewayKeyParser('ALIPAY_APP_PRIVATE_KEY')),
  ALIPAY_URL: optionalText.custom(parseOrigin).default('https://openapi.alipay.com'),

  ...wechatPaySchemas,
  WECHAT_PAY_URL: optionalText.custom(parseOrigin).default('https://api.mch.weixin.qq.com'),

  SMTP_HOST: optionalText.hostname(),
  SMTP_PORT: optionalPort,
  SMTP_USER: optionalText,
  SMTP_PASSWORD: optionalText,
  SMTP_FROM: emailField.empty('').optional(),
  ...bankAccountSchemas,

  BAIDU_MAPS_ACCESS_KEY: requiredText,
  BAIDU_MAPS_SECRET_KEY: optionalText,
  BAIDU_MAPS_URL: optionalText.custom(parseOrigin).default('https://api.map.baidu.com'),
  BAIDU_MAPS_REQUESTS_PER_SECOND: optionalCount,
  // The quotas of Baidu's smallest plan.
  BAIDU_MAPS_ROUTES_PER_DAY: optionalCount.default(5000),
  BAIDU_MAPS_SEARCHES_PER_DAY: optionalCount.default(100),
})
  .and(...Object.keys(wechatPaySchemas))
  .and(...Object.keys(bankAccountSchemas))
  .and('SMTP_HOST', 'SMTP_USER', 'SMTP_PASSWORD', 'SMTP_FROM');

/** `environmentSchema` accepts all of the variables or none. */
export function hasWechatPay(
  environment: Environment,
): environment is Environment & WechatPayVariables {
  return environment.WECHAT_PAY_APP_ID !== undefined;
}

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
        'object.and': '{#missing} must be set together with {#present}',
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
    environment.WECHAT_PAY_API_KEY,
    environment.SMTP_PASSWORD,
    environment.BAIDU_MAPS_ACCESS_KEY,
    environment.BAIDU_MAPS_SECRET_KEY,
  ].filter((value) => value !== undefined);
}
