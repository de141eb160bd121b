/** Parsers for single variables. An error message follows the variable's name and omits its value. */
import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';

import Joi from 'joi';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTERS = 10;
const PLACEHOLDER_PATTERN = /secret|password|change.?me|example|development|0123456789|abcdefghij/i;
const REPETITION_PATTERN = /^(.+)\1+$/;
const MIN_RSA_KEY_BITS = 2048;
export const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const addressRangeSchema = Joi.string().ip({ version: ['ipv4', 'ipv6'], cidr: 'optional' });

export function parseSecret(text: string): string {
  const isWeak =
    text.length < MIN_SECRET_LENGTH ||
    new Set(text).size < MIN_DISTINCT_CHARACTERS ||
    PLACEHOLDER_PATTERN.test(text) ||
    REPETITION_PATTERN.test(text);
  if (isWeak) {
    throw new Error(`must be ${MIN_SECRET_LENGTH} or more random characters: openssl rand -hex 32`);
  }
  return text;
}

export function parseDatabaseUrl(text: string): string {
  if (!/^postgres(?:ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new Error('must be a postgresql:// URL with special characters percent-encoded');
  }
  return text;
}

export function parseOrigin(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (!url || url.href !== `${url.origin}/`) {
    throw new Error('must be a URL without a path, such as https://host.example');
  }

  const isLoopbackHttp = url.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url.protocol !== 'https:' && !isLoopbackHttp) {
    throw new Error('must use https unless the host is loopback');
  }
  return url.origin;
}

/** A /0 range would let any client choose the address that rate limits count. */
export function parseAddressRanges(text: string): string[] {
  if (text === 'none') return [];

  const ranges = text.split(',').map((range) => range.trim());
  if (ranges.some((range) => addressRangeSchema.validate(range).error || /\/0+$/.test(range))) {
    throw new Error('must be none, or comma-separated IP addresses or CIDR ranges other than /0');
  }
  return ranges;
}

/** Accepts PEM, PEM with `\n` escapes, and the bare base64 that Alipay's console shows. */
function decodeKey(text: string): Buffer {
  return Buffer.from(text.replace(/-----[A-Z ]+-----|\\n|\s/g, ''), 'base64');
}

function isStrongRsaKey(key: KeyObject | Error): key is KeyObject {
  if (isError(key) || key.asymmetricKeyType !== 'rsa') return false;
  return (key.asymmetricKeyDetails?.modulusLength ?? 0) >= MIN_RSA_KEY_BITS;
}

export function parsePrivateKey(text: string): KeyObject {
  const key = (['pkcs8', 'pkcs1'] as const)
    .map((type) => attempt(() => createPrivateKey({ key: decodeKey(text), format: 'der', type })))
    .find(isStrongRsaKey);
  if (!key) throw new Error(`must be an RSA private key of ${MIN_RSA_KEY_BITS} bits or more`);
  return key;
}

export function parsePublicKey(text: string): KeyObject {
  const key = attempt(() => createPublicKey({ key: decodeKey(text), format: 'der', type: 'spki' }));
  if (!isStrongRsaKey(key)) {
    throw new Error(`must be an RSA public key of ${MIN_RSA_KEY_BITS} bits or more`);
  }
  return key;
}
