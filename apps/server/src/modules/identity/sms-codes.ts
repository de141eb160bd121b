import { randomInt } from 'node:crypto';

import { ApiError, SMS_CODE_LENGTH } from '@coldchain/contract';
import { addMs, DAY, HOUR, MINUTE, SECOND } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { hashWithSecret } from '../../platform/credentials';
import { callExternalService } from '../../platform/external-call';
import {
  consumeRateLimits,
  refundRateLimit,
  type RateLimit,
  type RateLimitsByKey,
} from '../../platform/rate-limit';
import { consumeCodeBudget, refundCodeBudget } from './sms-code-budget';

const CODE_LIFETIME = 5 * MINUTE;
const MAX_ATTEMPTS = 5;
const RESEND_INTERVAL = MINUTE;

const LIMITS_PER_PHONE: RateLimit[] = [
  { maxCount: 1, windowMs: RESEND_INTERVAL },
  { maxCount: 5, windowMs: HOUR },
  { maxCount: 10, windowMs: DAY },
];

const DEFAULT_CODES_PER_ADDRESS_HOUR = 60;
/** A client address's daily limit, as a multiple of its hourly one. */
const DAILY_LIMIT_FACTOR = 5;
/** Its hourly limit on all requests, which bounds the failed calls that it can cause. */
const REQUEST_LIMIT_FACTOR = 10;

/** A code is valid only for the `purpose` that it was sent for. */
interface CodeRecipient {
  phone: string;
  purpose: string;
}

function hashCode(context: Context, { phone, purpose }: CodeRecipient, code: string): string {
  return hashWithSecret(context, `sms-code ${purpose} ${phone} ${code}`);
}

async function sendWithinBudget(context: Context, phone: string, code: string): Promise<void> {
  const requestedAt = context.clock.now();
  await consumeCodeBudget(context, phone, requestedAt);

  try {
    await callExternalService(context, 'The SMS provider', () =>
      context.smsSender.send(phone, { template: 'verification_code', params: { code } }),
    );
  } catch (error) {
    await refundCodeBudget(context, requestedAt);
    throw error;
  }
}

async function storeCode(context: Context, recipient: CodeRecipient, code: string): Promise<void> {
  const codeFields = {
    codeHash: hashCode(context, recipient, code),
    attemptCount: 0,
    expiresAt: addMs(context.clock.now(), CODE_LIFETIME),
  };

  await context.db
    .insertInto('smsCodes')
    .values({ ...recipient, ...codeFields })
    .onConflict((conflict) => conflict.columns(['phone', 'purpose']).doUpdateSet(codeFields))
    .execute();
}

/** Only a code that is sent counts toward the limits and replaces an earlier one for `recipient`. */
export async function sendSmsCode(
  context: Context,
  recipient: CodeRecipient,
  clientAddress: string,
  extraLimits: RateLimitsByKey = {},
): Promise<{ resendAfterSeconds: number }> {
  const { smsCodesPerAddressHour = DEFAULT_CODES_PER_ADDRESS_HOUR } = context.settings;
  const codeLimits = {
    ...extraLimits,
    [`sms-code phone ${recipient.phone}`]: LIMITS_PER_PHONE,
    [`sms-code address ${clientAddress}`]: [
      { maxCount: smsCodesPerAddressHour, windowMs: HOUR },
      { maxCount: smsCodesPerAddressHour * DAILY_LIMIT_FACTOR, windowMs: DAY },
    ],
  };
  const requestLimits = {
    [`sms-code requests ${clientAddress}`]: [
      { maxCount: smsCodesPerAddressHour * REQUEST_LIMIT_FACTOR, windowMs: HOUR },
    ],
  };
  const code = String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, '0');
  const requestedAt = context.clock.now();

  await consumeRateLimits(context, { ...codeLimits, ...requestLimits }, requestedAt);
  try {
    await sendWithinBudget(context, recipient.phone, code);
  } catch (error) {
    for (const key of Object.keys(codeLimits)) await refundRateLimit(context, key, requestedAt);
    throw error;
  }

  // A code that was stored before a failed call could be guessed at without any limit.
  await storeCode(context, recipient, code);
  return { resendAfterSeconds: RESEND_INTERVAL / SECOND };
}

/** Must not run in a transaction: a rollback would undo the count of a failed attempt. */
export async function consumeSmsCode(
  context: Context,
  recipient: CodeRecipient,
  code: string,
): Promise<void> {
  const { db, clock } = context;

  const { numUpdatedRows } = await db
    .updateTable('smsCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where((eb) => eb.and(recipient))
    .where('expiresAt', '>', clock.now())
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new ApiError('code_expired', 'No active code exists for this phone; request a new one');
  }

  const { numDeletedRows } = await db
    .deleteFrom('smsCodes')
    .where((eb) => eb.and({ ...recipient, codeHash: hashCode(context, recipient, code) }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ApiError('code_incorrect', 'The code is incorrect');
}
