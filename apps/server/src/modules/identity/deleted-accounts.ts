/** A deleted account and its user keep their rows, with a keyed hash in place of the phone number. */
import type { Context } from '../../platform/context';
import { hashDeletedPhone } from './inherited-fields';
import { revokeAllSessions } from './sessions';

/** Waits for a deletion in progress, so that later statements in the transaction see its result. */
export async function lockUserByPhone({ db }: Context, phone: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .execute();
}

export async function isAccountDeleted({ db }: Context, accountId: string): Promise<boolean> {
  const { deletedAt } = await db
    .selectFrom('accounts')
    .select('deletedAt')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return deletedAt !== null;
}

export async function eraseIdentityData({ db }: Context, accountId: string): Promise<void> {
  await db.updateTable('accounts').set({ companyName: null }).where('id', '=', accountId).execute();
  await db.updateTable('members').set({ name: null }).where('accountId', '=', accountId).execute();
  await db.deleteFrom('formerMembers').where('accountId', '=', accountId).execute();
  await db.deleteFrom('invitations').where('accountId', '=', accountId).execute();
}

export async function markAccountDeleted({ db, clock }: Context, accountId: string): Promise<void> {
  await db
    .updateTable('accounts')
    .set({ deletedAt: clock.now() })
    .where('id', '=', accountId)
    .execute();
}

export async function markUserDeleted(
  transaction: Context,
  userId: string,
  phone: string,
): Promise<void> {
  const { db, clock, hashKeys } = transaction;
  await revokeAllSessions(transaction, userId);
  await db.deleteFrom('invitations').where('phone', '=', phone).execute();
  await db.deleteFrom('formerMembers').where('userId', '=', userId).execute();
  await db
    .updateTable('users')
    .set({ phone: hashDeletedPhone(hashKeys.current, phone), deletedAt: clock.now() })
    .where('id', '=', userId)
    .execute();
}
