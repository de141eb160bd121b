import { randomUUID } from 'node:crypto';

import type { Session } from '@coldchain/contract';
import type { Language } from '@coldchain/domain';

import { runInTransaction, type Context } from '../../platform/context';
import { hasDeletedAccountClaimedGift, lockAccountByPhone } from './deleted-accounts';
import { createSession } from './sessions';
import { consumeSmsCode, sendSmsCode } from './sms-codes';
import { USER_COLUMNS } from './tables';

const PURPOSE = 'sign_in';

export function sendSignInCode(
  context: Context,
  phone: string,
  clientAddress: string,
): Promise<{ resendAfterSeconds: number }> {
  return sendSmsCode(context, { phone, purpose: PURPOSE }, clientAddress);
}

export async function signIn(
  context: Context,
  { phone, code, language = 'zh' }: { phone: string; code: string; language?: Language },
): Promise<Session> {
  await consumeSmsCode(context, { phone, purpose: PURPOSE }, code);

  return runInTransaction(context, async (transaction) => {
    const newUserId = randomUUID();
    const now = context.clock.now();
    await lockAccountByPhone(transaction, phone);
    const giftClaimed = await hasDeletedAccountClaimedGift(transaction, phone);
    const signInFields = { privacyConsentAt: now };

    const user = await transaction.db
      .insertInto('users')
      .values({ id: newUserId, phone, language, giftClaimed, createdAt: now, ...signInFields })
      .onConflict((conflict) =>
        conflict.column('phone').where('deletedAt', 'is', null).doUpdateSet(signInFields),
      )
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();

    const { token, expiresAt } = await createSession(transaction, user.id);
    return { token, expiresAt, user, isNewUser: user.id === newUserId };
  });
}
