import { ApiError } from '@coldchain/contract';

import type { Context, ShipperContext } from '../../platform/context';
import { getInheritedFields } from './deleted-accounts';

/** Creates the account that has the id `userId`, with that user as its only member. */
export async function createOwnAccount(
  transaction: Context,
  { userId, phone }: { userId: string; phone: string },
): Promise<void> {
  const { db, clock } = transaction;
  const now = clock.now();
  const inheritedFields = await getInheritedFields(transaction, phone);
  await db
    .insertInto('accounts')
    .values({ id: userId, createdAt: now, ...inheritedFields })
    .execute();
  await db.insertInto('members').values({ accountId: userId, userId, joinedAt: now }).execute();
}

/** Serializes the transactions of all members that call this. */
export async function lockAccount({ db, accountId }: ShipperContext): Promise<void> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();
}

/** Blocks deletion of the account until the transaction ends. Throws if it is already deleted. */
export async function lockActiveAccount({ db, accountId }: ShipperContext): Promise<void> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .where('deletedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'The account is deleted'));
}
