import { randomInt } from 'node:crypto';

import { normalizeCode } from '@coldchain/domain';

import { bypassRowSecurity, type Context } from '../../../platform/context';

/** For 运费. A bank's remark field can drop punctuation, so only digits follow. */
const PREFIX = 'YF';
/** No wrong digit and no swap of two digits turns one multiple of 97 into another. */
const MODULUS = 97;
const NUMBER_PATTERN = new RegExp(String.raw`(?<=${PREFIX})\d{9}|(?<!\d)\d{9}(?!\d)`, 'g');

/** Resolves with a reference that no account's payment has. Call it outside a transaction. */
export async function generateReference(context: Context): Promise<string> {
  const number = MODULUS * randomInt(Math.ceil(1e8 / MODULUS), Math.ceil(1e9 / MODULUS));
  const reference = `${PREFIX}${number}`;
  const { db } = bypassRowSecurity(context);
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where('providerRef', '=', reference)
    .executeTakeFirst();
  return payment ? generateReference(context) : reference;
}

/** The references in a bank statement's remark, or in what a clerk types. */
export function findReferences(text: string): string[] {
  const code = normalizeCode(text).replaceAll('O', '0').replace(/[IL]/g, '1');
  return Array.from(code.matchAll(NUMBER_PATTERN), ([number]) => PREFIX + number);
}
