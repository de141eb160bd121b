import { randomInt } from 'node:crypto';

import { ApiError, SMS_CODE_LENGTH } from '@coldchain/contract';
import { addMs, DAY, HOUR, MINUTE, SECOND } from '@coldchain/domain';

import { runInTransaction, type Context } from '../../platform/context';
import { hashWithSecret } from '../../platform/credentials';
import { callExternalService } from '../../platform/external-call';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';

const CODE_LIFETIME = 5 * MINUTE;
const MAX_ATTEMPTS = 5;
const RESEND_INTERVAL = MINUTE;

const LIMITS_PER_PHONE: RateLimit[] = [
  { maxCount: 1, windowMs: RESEND_INTERVAL },
  { maxCount: 5, windowMs: HOUR },
  { maxCount: 10, windowMs: DAY },
];
const LIMITS_PER_CLIENT_ADDRESS: RateLimit[] = [
  { maxCount: 60, windowMs: HOUR },
  { maxCount: 300, windowMs: DAY },
];

/** A code is valid only for the `purpose` that it was sent for. */
interface CodeRecipient {
  phone: string;
  purpose: string;
}

function hashCode(context: Context, { phone, purpose }: CodeRecipient, code: string): string {
  return hashWithSecret(context, `sms-code ${purpose} ${phone} ${code}`);
}

/** Replaces any earlier code for `recipient`. */
export async function sendSmsCode(
  context: Context,
  recipient: CodeRecipient,
  clientAddress: string,
): Promise<{ resendAfterSeconds: number }> {
  const code = String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, '0');
  const codeFields = {
    codeHash: hashCode(context, recipient, code),
    attemptCount: 0,
    expiresAt: addMs(context.clock.now(), CODE_LIFETIME),
  };

  await runInTransaction(context, async (transaction) => {
    await consumeRateLimit(
      transaction,
      `sms-code address ${clientAddress}`,
      LIMITS_PER_CLIENT_ADDRESS,
    );
    await consumeRateLimit(transaction, `sms-code phone ${recipient.phone}`, LIMITS_PER_PHONE);
    await transaction.db
      .insertInto('smsCodes')
      .values({ ...recipient, ...codeFields })
      .onConflict((conflict) => conflict.columns(['phone', 'purpose']).doUpdateSet(codeFields))
      .execute();
  });

  await callExternalService(context, 'The SMS provider', () =>
    context.smsSender.send(recipient.phone, { template: 'verification_code', params: { code } }),
  );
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
