import { generateKeyPairSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { environmentSchema, listSecrets, parseEnvironment } from '../src/environment/environment';
import { APP_KEYS } from './fakes/alipay';
import { REQUIRED_VARIABLES, WECHAT_PAY_VARIABLES } from './support/variables';

const VARIABLE_NAMES = Object.keys(environmentSchema.describe().keys);
const SHORT_KEY = generateKeyPairSync('rsa', { modulusLength: 1024 }).privateKey;

function listProblems(variables) {
  try {
    parseEnvironment(variables);
    return [];
  } catch (error) {
    return error.message.split('\n  ').slice(1);
  }
}

test('names every missing variable at once', () => {
  const expected = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required`);

  expect(listProblems({}).sort()).toEqual(expected.sort());
});

test('treats a blank value as missing', () => {
  const variables = { ...REQUIRED_VARIABLES, ALIYUN_ACCESS_KEY_SECRET: ' ', PORT: '' };

  expect(listProblems(variables)).toEqual(['ALIYUN_ACCESS_KEY_SECRET is required']);
});

test('defaults to loopback, a proxy on loopback and no metrics port', () => {
  const { HOST, TRUSTED_PROXIES, METRICS_PORT } = parseEnvironment(REQUIRED_VARIABLES);

  expect([HOST, TRUSTED_PROXIES, METRICS_PORT]).toEqual([
    '127.0.0.1',
    ['127.0.0.1', '::1'],
    undefined,
  ]);
});

test.for([
  ['unset', '', REQUIRED_VARIABLES.ALIYUN_SMS_CODE_SIGNATURE],
  [
    'the same',
    REQUIRED_VARIABLES.ALIYUN_SMS_CODE_SIGNATURE,
    REQUIRED_VARIABLES.ALIYUN_SMS_CODE_SIGNATURE,
  ],
  ['a second one', '冷链告警', '冷链告警'],
])('the signature of alerts can be %s', ([, value, expected]) => {
  const environment = parseEnvironment({
    ...REQUIRED_VARIABLES,
    ALIYUN_SMS_ALERT_SIGNATURE: value,
  });

  expect(environment.ALIYUN_SMS_ALERT_SIGNATURE).toBe(expected);
});

test('never quotes a value in an error', () => {
  const variables = Object.fromEntries(VARIABLE_NAMES.map((name) => [name, 'top confidential']));

  const problems = listProblems(variables);

  expect(problems).not.toEqual([]);
  expect(problems.join()).not.toContain('confidential');
});

test.for([
  ['SESSION_SECRET', 'is short', '5f0c9b1e7a3d4862'],
  ['SESSION_SECRET', 'has few distinct characters', `${'a'.repeat(39)}b`],
  ['SESSION_SECRET', 'repeats', '5f0c9b1e7a3d'.repeat(3)],
  ['SESSION_SECRET', 'is a placeholder', 'development-secret-not-for-production-use'],
  ['OPERATIONS_KEY', 'equals the session secret', REQUIRED_VARIABLES.SESSION_SECRET],
  ['OPERATIONS_KEY', 'cannot be a bearer token', 'b83e61d0c4f97a25 e8d3160fbc7a4592'],
  ['DATABASE_URL', 'has another scheme', 'mysql://127.0.0.1/coldchain'],
  ['PUBLIC_URL', 'is not https', 'http://freight.example'],
  ['PUBLIC_URL', 'has a path', 'https://freight.example/app'],
  ['PORT', 'is out of range', '70000'],
  ['TRUSTED_PROXIES', 'is a flag', 'true'],
  ['TRUSTED_PROXIES', 'covers every address', '10.0.0.1, 0.0.0.0/0'],
  ['SMS_CODES_PER_DAY', 'is zero', '0'],
  ['ALIYUN_SMS_ALERT_TEMPLATE', 'is shared', REQUIRED_VARIABLES.ALIYUN_SMS_CODE_TEMPLATE],
  ['ALIPAY_APP_PRIVATE_KEY', 'is not a key', 'AAAA'],
  ['ALIPAY_APP_PRIVATE_KEY', 'is short', SHORT_KEY.export({ type: 'pkcs8', format: 'pem' })],
  ['ALIPAY_PUBLIC_KEY', "is the app's", APP_KEYS.publicKey.export({ type: 'spki', format: 'pem' })],
])('refuses %s that %s', ([name, , value]) => {
  expect(listProblems({ ...REQUIRED_VARIABLES, [name]: value })).toEqual([
    expect.stringMatching(new RegExp(`^${name} must `)),
  ]);
});

test.for([
  ['PKCS #1 PEM', APP_KEYS.privateKey.export({ type: 'pkcs1', format: 'pem' })],
  ['PEM with escaped newlines', REQUIRED_VARIABLES.ALIPAY_APP_PRIVATE_KEY.replaceAll('\n', '\\n')],
  ['bare base64', APP_KEYS.privateKey.export({ type: 'pkcs8', format: 'der' }).toString('base64')],
])('reads a private key from %s', ([, text]) => {
  const environment = parseEnvironment({ ...REQUIRED_VARIABLES, ALIPAY_APP_PRIVATE_KEY: text });

  expect(environment.ALIPAY_APP_PRIVATE_KEY.equals(APP_KEYS.privateKey)).toBe(true);
});

test.for(Object.keys(WECHAT_PAY_VARIABLES))('refuses WeChat Pay without %s', (name) => {
  expect(listProblems({ ...REQUIRED_VARIABLES, ...WECHAT_PAY_VARIABLES, [name]: '' })).toEqual([
    expect.stringContaining(name),
  ]);
});

test("WeChat Pay's API key is redacted in logs", () => {
  const environment = parseEnvironment({ ...REQUIRED_VARIABLES, ...WECHAT_PAY_VARIABLES });

  expect(listSecrets(environment)).toContain(WECHAT_PAY_VARIABLES.WECHAT_PAY_API_KEY);
});

test('refuses part of a bank account', () => {
  expect(
    listProblems({ ...REQUIRED_VARIABLES, BANK_NAME: '示例银行', BANK_ACCOUNT_NUMBER: ' ' }),
  ).toEqual([expect.stringContaining('BANK_ACCOUNT_NAME, BANK_ACCOUNT_NUMBER')]);
});

test('removes the spaces of a bank account number', () => {
  const environment = parseEnvironment({
    ...REQUIRED_VARIABLES,
    BANK_NAME: '示例银行',
    BANK_ACCOUNT_NAME: '示例运营方',
    BANK_ACCOUNT_NUMBER: '0123 4567 8901',
  });

  expect(environment.BANK_ACCOUNT_NUMBER).toBe('012345678901');
});

test('removes the trailing slash of a URL', () => {
  const variables = { ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://freight.example/' };

  expect(parseEnvironment(variables).PUBLIC_URL).toBe('https://freight.example');
});

test.for(['../.env.example', '../../../docs/configuration.md'])(
  '%s lists every variable',
  async (path) => {
    const text = await readFile(new URL(path, import.meta.url), 'utf8');

    expect(text.match(/\b[A-Z\d_]+\b/g)).toEqual(expect.arrayContaining(VARIABLE_NAMES));
  },
);
