import { unescape } from 'node:querystring';

import { SMS_CODE_LENGTH } from '@coldchain/contract';

const REDACTED = '[redacted]';

const SENSITIVE_FIELD_PATTERN = /authorization|cookie|password|secret|token/i;

const URL_CREDENTIALS_PATTERN = /(?<=:\/\/)[^\s/]+(?=@)/g;
const QUERY_VALUE_PATTERN = /(?<=[?&][\w.-]{1,64}=)[^\s&]+/g;
const JWT_PATTERN = /\beyJ[\w.-]+/g;
/** Mixed case tells a base64 token or key from a long SQL identifier. */
const RANDOM_TOKEN_PATTERN = /(?<![\w-])(?=[\w-]*[A-Z])(?=[\w-]*[a-z])[\w-]{32,}/g;
const PHONE_PATTERN = /(?<!\d)(?:(?:00)?86)?(1\d{2})[ -]?\d{4}[ -]?(\d{4})(?!\d)/g;
const SMS_CODE_PATTERN = new RegExp(String.raw`\b\d{${SMS_CODE_LENGTH}}\b`, 'g');

/** Signature errors quote the signed request, in which values are percent-encoded up to twice. */
function decodePercentEscapes(text: string): string {
  return text.includes('%') ? unescape(unescape(text)) : text;
}

function redactUrls(text: string): string {
  return text.replace(URL_CREDENTIALS_PATTERN, REDACTED).replace(QUERY_VALUE_PATTERN, REDACTED);
}

function redactText(text: string, secrets: readonly string[]): string {
  const textWithoutSecrets = secrets.reduce(
    (result, secret) => result.replaceAll(secret, REDACTED),
    text,
  );

  return decodePercentEscapes(redactUrls(textWithoutSecrets))
    .replace(JWT_PATTERN, REDACTED)
    .replace(RANDOM_TOKEN_PATTERN, REDACTED)
    .replace(PHONE_PATTERN, '$1****$2')
    .replace(SMS_CODE_PATTERN, REDACTED);
}

/** Works on the serialized line, so that no field, message or stack trace bypasses it. */
export function redactLogLine(line: string, secrets: readonly string[]): string {
  const entry: unknown = JSON.parse(line, (field, value: unknown) => {
    if (SENSITIVE_FIELD_PATTERN.test(field)) return REDACTED;
    return typeof value === 'string' ? redactText(value, secrets) : value;
  });
  return `${JSON.stringify(entry)}\n`;
}
