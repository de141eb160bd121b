import type { ProfileChanges, User } from '@coldchain/contract';

import { runInTransaction, type ShipperContext } from '../../platform/context';
import { assertPermission, createNotAMemberError } from '../../platform/permissions';

/** A profile shows a user together with the account in which she acts. */
export function getProfile({
  db,
  userId,
  accountId,
}: Pick<ShipperContext, 'db' | 'userId' | 'accountId'>): Promise<User> {
  return db
    .selectFrom(['users', 'accounts'])
    .select([
      'users.id',
      'phone',
      'companyName',
      'language',
      'isLanguageChosen',
      'giftClaimed',
      'suspension',
      'users.createdAt',
    ])
    .where('users.id', '=', userId)
    .where('accounts.id', '=', accountId)
    .executeTakeFirstOrThrow(createNotAMemberError);
}

export function updateProfile(
  context: ShipperContext,
  { companyName, ...userChanges }: ProfileChanges,
): Promise<User> {
  return runInTransaction(context, async (transaction) => {
    const { db, userId, accountId } = transaction;
    if (companyName !== undefined) {
      assertPermission(transaction, 'manage');
      await db.updateTable('accounts').set({ companyName }).where('id', '=', accountId).execute();
    }
    if (Object.keys(userChanges).length > 0) {
      await db
        .updateTable('users')
        .set(userChanges.language ? { isLanguageChosen: true, ...userChanges } : userChanges)
        .where('id', '=', userId)
        .execute();
    }
    return getProfile(transaction);
  });
}
