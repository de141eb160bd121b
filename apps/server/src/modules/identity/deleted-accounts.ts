/** A deleted account and its user keep their rows, with a keyed hash in place of the phone number. */
import type { Context } from '../../platform/context';
import { hashWithKey } from '../../platform/credentials';
import { isAnyOf } from '../../platform/database/rows';
import type { Row } from '../../platform/database/tables';
import { revokeAllSessions } from './sessions';

function hashPhone(hashKey: string, phone: string): string {
  return hashWithKey(hashKey, `deleted-account ${phone}`);
}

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

/** What a new account takes over from the deleted accounts of `phone`, so that deleting evades neither. */
export async function getInheritedFields(
  { db, hashKeys }: Context,
  phone: string,
): Promise<Pick<Row<'accounts'>, 'giftClaimed' | 'suspension'>> {
  const phoneHashes = hashKeys.all.map((hashKey) => hashPhone(hashKey, phone));
  const accounts = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .select(['giftClaimed', 'suspension'])
    .where(isAnyOf('phone', phoneHashes))
    .where('users.deletedAt', 'is not', null)
    .orderBy('accounts.seq')
    .execute();
  return {
    giftClaimed: accounts.some(({ giftClaimed }) => giftClaimed),
    suspension: accounts.at(-1)?.suspension ?? null,
  };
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
}

/** Also deletes the user whose own account `accountId` is. `phone` is her number. */
export async function markAccountDeleted(
  transaction: Context,
  accountId: string,
  phone: string,
): Promise<void> {
  const { db, clock, hashKeys } = transaction;
  const deletedAt = clock.now();
  await revokeAllSessions(transaction, accountId);
  await db.updateTable('accounts').set({ deletedAt }).where('id', '=', accountId).execute();
  await db
    .updateTable('users')
    .set({ phone: hashPhone(hashKeys.current, phone), deletedAt })
    .where('id', '=', accountId)
    .execute();
}
