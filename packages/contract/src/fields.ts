import {
  isCityCode,
  normalizeCode,
  normalizePhone,
  parseTimestamp,
  toInstant,
  type Instant,
} from '@coldchain/domain';
import Joi from 'joi';

import { allowMissing, allowNull, defineList, defineObject, type Schema } from './schema';

/** Rejects control characters and lone surrogates, which PostgreSQL cannot store. */
export const SINGLE_LINE_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;

export const MAX_AMOUNT_FEN = 10_000_000_000;

export const stringField = Joi.string().required();
export const numberField = Joi.number().required();
export const booleanField = Joi.boolean().required();
export const countField = numberField.integer().min(0).max(1_000_000_000);
export const fenField = numberField.integer().min(0).max(MAX_AMOUNT_FEN);
export const signedFenField = fenField.min(-MAX_AMOUNT_FEN);
/** A sum over many orders, which can exceed the maximum of one amount. */
export const totalFenField = fenField.max(Number.MAX_SAFE_INTEGER);

export const idField = stringField.pattern(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'UUID');

export const instantField: Schema<Instant> = stringField
  .custom((text: string, helpers) => {
    const epochMs = parseTimestamp(text);
    return Number.isNaN(epochMs)
      ? helpers.message({ custom: '{{#label}} must be an ISO 8601 timestamp with a UTC offset' })
      : toInstant(epochMs);
  })
  .description('ISO 8601 timestamp with a UTC offset');

export const clockTimeField = stringField.pattern(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'HH:mm');

function definePhone(pattern: RegExp): Schema<string> {
  return stringField
    .max(40)
    .custom((text: string, helpers) => {
      const phone = normalizePhone(text);
      return pattern.test(phone)
        ? phone
        : helpers.message({ custom: '{{#label}} must be a phone number of 11 digits' });
    })
    .description('11 digits. Spaces, dashes and +86 are ignored.');
}

export const phoneField = definePhone(/^\d{11}$/);
/** A number that can receive SMS. */
export const mobilePhoneField = definePhone(/^1\d{10}$/);

/** Chinese keyboards produce full-width letters and `。` for the dot. */
export const emailField = stringField
  .normalize('NFKC')
  .trim()
  .replace(/。/g, '.')
  .max(254)
  .email({ tlds: false, allowUnicode: false });

export const cityCodeField = stringField
  .custom((code: string, helpers) =>
    isCityCode(code) ? code : helpers.message({ custom: '{{#label}} must be a known city code' }),
  )
  .description('GB/T 2260 code');

export const pointFields = {
  lat: numberField.min(-90).max(90),
  lng: numberField.min(-180).max(180),
};

export function defineText(maxLength: number): Joi.StringSchema {
  return stringField.trim().max(maxLength).pattern(SINGLE_LINE_PATTERN, 'single-line text');
}

/** Ignores case, spaces and dashes. `requirement` follows "must" in the error message. */
export function defineCode(
  isValid: (code: string) => boolean,
  requirement: string,
): Joi.StringSchema {
  return stringField.max(60).custom((text: string, helpers) => {
    const code = normalizeCode(text);
    return isValid(code) ? code : helpers.message({ custom: `{{#label}} must ${requirement}` });
  });
}

export const MAX_REASON_LENGTH = 200;
export const reasonField = defineText(MAX_REASON_LENGTH);
export const shownReasonField = reasonField.description('Shown to the shipper');

export const DEFAULT_PAGE_SIZE = 20;

export const pageQueryFields = {
  cursor: allowMissing(numberField.integer().min(0).description('`nextCursor` of the last page')),
  limit: allowMissing(countField.min(1).max(100)),
};

export interface PageQuery {
  cursor?: number;
  limit?: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: number | null;
}

export function definePage<Item>(item: Schema<Item>): Schema<Page<Item>> {
  return defineObject({ items: defineList(item), nextCursor: allowNull(numberField) });
}
