import type { Context } from '../../platform/context';
import { hashWithKey } from '../../platform/credentials';
import { isAnyOf } from '../../platform/database/rows';
import type { Row } from '../../platform/database/tables';

export function hashDeletedPhone(hashKey: string, phone: string): string {
  return hashWithKey(hashKey, `deleted-account ${phone}`);
}

/** What a new account takes over from the deleted accounts of `phone`, so that deleting evades neither. */
export async function getInheritedFields(
  { db, hashKeys }: Context,
  phone: string,
): Promise<Pick<Row<'accounts'>, 'giftClaimed' | 'suspension'>> {
  const phoneHashes = hashKeys.all.map((hashKey) => hashDeletedPhone(hashKey, phone));
  const accounts = await db
    .selectFrom('users')
    .innerJoin('members', 'members.userId', 'users.id')
    .innerJoin('accounts', 'accounts.id', 'members.accountId')
    .select(['giftClaimed', 'suspension'])
    .where(isAnyOf('phone', phoneHashes))
    .where('users.deletedAt', 'is not', null)
    .where('isOwn', 'is', true)
    .orderBy('accounts.seq')
    .execute();
  return {
    giftClaimed: accounts.some(({ giftClaimed }) => giftClaimed),
    suspension: accounts.at(-1)?.suspension ?? null,
  };
}
