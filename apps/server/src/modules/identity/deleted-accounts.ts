/** A deleted account keeps its row, with a keyed hash in place of the phone number. */
import { ApiError } from '@coldchain/contract';

import type { Context, ShipperContext } from '../../platform/context';
import { hashWithKey } from '../../platform/credentials';
import { isAnyOf } from '../../platform/database/rows';
import { revokeAllSessions } from './sessions';

function hashPhone(hashKey: string, phone: string): string {
  return hashWithKey(hashKey, `deleted-account ${phone}`);
}

/** Waits for a deletion in progress, so that later statements in the transaction see its result. */
export async function lockAccountByPhone({ db }: Context, phone: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .execute();
}

export async function hasDeletedAccountClaimedGift(
  context: Context,
  phone: string,
): Promise<boolean> {
  const phoneHashes = context.hashKeys.all.map((hashKey) => hashPhone(hashKey, phone));
  const user = await context.db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('phone', phoneHashes))
    .where('deletedAt', 'is not', null)
    .where('giftClaimed', '=', true)
    .executeTakeFirst();
  return user !== undefined;
}

/** Blocks deletion of the account until `transaction` ends. Throws if it is already deleted. */
export async function lockActiveAccount({ db, userId }: ShipperContext): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'The account is deleted'));
}

export async function isAccountDeleted({ db }: Context, userId: string): Promise<boolean> {
  const { deletedAt } = await db
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return deletedAt !== null;
}

export async function eraseIdentityData({ db }: Context, userId: string): Promise<void> {
  await db.updateTable('users').set({ companyName: null }).where('id', '=', userId).execute();
}

export async function markAccountDeleted(
  transaction: Context,
  userId: string,
  phone: string,
): Promise<void> {
  const { db, clock, hashKeys } = transaction;
  await revokeAllSessions(transaction, userId);
  await db
    .updateTable('users')
    .set({ phone: hashPhone(hashKeys.current, phone), deletedAt: clock.now() })
    .where('id', '=', userId)
    .execute();
}
