import { randomUUID } from 'node:crypto';

import { ApiError } from '@coldchain/contract';

import type { Context, ShipperContext } from '../../platform/context';
import type { Row } from '../../platform/database/tables';
import { createNotAMemberError } from '../../platform/permissions';
import { getInheritedFields } from './inherited-fields';
import type { MemberKey } from './member-roles';

async function insertOwnAccount(
  { db, clock }: Context,
  userId: string,
  account: Pick<Row<'accounts'>, 'id' | 'giftClaimed' | 'suspension'>,
): Promise<void> {
  const now = clock.now();
  await db
    .insertInto('accounts')
    .values({ ...account, createdAt: now })
    .execute();
  await db
    .insertInto('members')
    .values({ accountId: account.id, userId, role: 'owner', isOwn: true, joinedAt: now })
    .execute();
}

/** Creates a new user's account, which has the id `userId`. */
export async function createOwnAccount(
  transaction: Context,
  { userId, phone }: { userId: string; phone: string },
): Promise<void> {
  const inheritedFields = await getInheritedFields(transaction, phone);
  await insertOwnAccount(transaction, userId, { id: userId, ...inheritedFields });
}

/**
 * Gives an empty account to a user who stops being an owner of her own, which must be locked. An
 * unclaimed gift moves to the new account, and a suspension applies to both.
 */
export async function replaceOwnAccount(
  transaction: Context,
  { accountId, userId }: MemberKey,
): Promise<void> {
  const { db } = transaction;
  const inheritedFields = await db
    .selectFrom('accounts')
    .select(['giftClaimed', 'suspension'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();

  await db.updateTable('accounts').set({ giftClaimed: true }).where('id', '=', accountId).execute();
  await db
    .updateTable('members')
    .set({ isOwn: false })
    .where((eb) => eb.and({ accountId, userId }))
    .execute();
  await insertOwnAccount(transaction, userId, { id: randomUUID(), ...inheritedFields });
}

export async function getOwnAccountId({ db }: Context, userId: string): Promise<string> {
  const { accountId } = await db
    .selectFrom('members')
    .select('accountId')
    .where('userId', '=', userId)
    .where('isOwn', 'is', true)
    .executeTakeFirstOrThrow();
  return accountId;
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
  const { deletedAt } = await db
    .selectFrom('accounts')
    .select('deletedAt')
    .where('id', '=', accountId)
    .forShare()
    .executeTakeFirstOrThrow(createNotAMemberError);
  if (deletedAt) throw new ApiError('unauthorized', 'The account is deleted');
}
