import { randomUUID } from 'node:crypto';

import type { Session } from '@coldchain/contract';
import type { Language } from '@coldchain/domain';

import { runInTransaction, type Context } from '../../platform/context';
import { createOwnAccount, getOwnAccountId } from './accounts';
import { lockUserByPhone } from './deleted-accounts';
import { getProfile } from './profile';
import { createSession } from './sessions';
import { consumeSmsCode, sendSmsCode } from './sms-codes';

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
    await lockUserByPhone(transaction, phone);
    const signInFields = { privacyConsentAt: now };

    const { id: userId } = await transaction.db
      .insertInto('users')
      .values({ id: newUserId, phone, language, createdAt: now, ...signInFields })
      .onConflict((conflict) =>
        conflict.column('phone').where('deletedAt', 'is', null).doUpdateSet(signInFields),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    const isNewUser = userId === newUserId;
    if (isNewUser) await createOwnAccount(transaction, { userId, phone });

    const accountId = await getOwnAccountId(transaction, userId);
    const user = await getProfile({ db: transaction.db, userId, accountId });
    const { token, expiresAt } = await createSession(transaction, { userId, accountId });
    return { token, expiresAt, user, accountId, isNewUser };
  });
}
