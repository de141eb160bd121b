import { randomUUID } from 'node:crypto';

import type { Session } from '@coldchain/contract';
import type { Language } from '@coldchain/domain';

import { runInTransaction, type Context } from '../../platform/context';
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
    const user = await transaction.db
      .insertInto('users')
      .values({ id: newUserId, phone, language, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ language }))
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();

    const { token, expiresAt } = await createSession(transaction, user.id);
    return { token, expiresAt, user, isNewUser: user.id === newUserId };
  });
}
