/** Shippers' accounts as operations see them. */
import { ApiError, type AccountQuery, type AccountSummary, type Page } from '@coldchain/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import difference from 'lodash/difference';
import map from 'lodash/map';
import omit from 'lodash/omit';

import type { Context } from '../../platform/context';
import { containsText, fetchPage, isAnyOf, mapPage } from '../../platform/database/rows';
import type { Row, Tables } from '../../platform/database/tables';

/** The number of the owner who joined first. A deleted user has a hash in its place. */
export const SHIPPER_PHONE = sql<string | null>`(
  select users.phone from members as owners join users on users.id = owners.user_id
  where owners.account_id = accounts.id and owners.role = 'owner' and users.deleted_at is null
  order by owners.is_own desc, owners.joined_at limit 1
)`;

function selectAccounts({
  db,
}: Context): SelectQueryBuilder<Tables, 'accounts', AccountSummary & { seq: number }> {
  return db
    .selectFrom('accounts')
    .select(['id', 'seq', 'companyName', 'suspension', 'createdAt', SHIPPER_PHONE.as('phone')]);
}

/** Whether `column` is the id of an account that has the user with `phone` as a member. */
export function isAccountOfPhone(column: string, phone: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(array(
    select members.account_id from users join members on members.user_id = users.id
    where users.phone = ${phone} and users.deleted_at is null
  ))`;
}

export async function listAccounts(
  context: Context,
  { phone, name, isSuspended, ...pageQuery }: AccountQuery,
): Promise<Page<AccountSummary>> {
  let query = selectAccounts(context).where('deletedAt', 'is', null);
  if (phone) query = query.where(isAccountOfPhone('accounts.id', phone));
  if (name) query = query.where(containsText('companyName', name));
  if (isSuspended !== undefined) {
    query = query.where('suspension', isSuspended ? 'is not' : 'is', null);
  }

  const page = await fetchPage(query, { table: 'accounts', direction: 'desc' }, pageQuery);
  return mapPage(page, (row) => omit(row, 'seq'));
}

export async function getAccountSummary(
  context: Context,
  accountId: string,
): Promise<AccountSummary> {
  const row = await selectAccounts(context).where('id', '=', accountId).executeTakeFirstOrThrow();
  return omit(row, 'seq');
}

/** Also returns deleted accounts. Throws `not_found` if one of `accountIds` never existed. */
export async function lockAccountsById(
  { db }: Context,
  accountIds: string[],
): Promise<Row<'accounts'>[]> {
  const accounts = await db
    .selectFrom('accounts')
    .selectAll()
    .where(isAnyOf('id', accountIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const unknownIds = difference(accountIds, map(accounts, 'id'));
  if (unknownIds.length === 0) return accounts;
  throw new ApiError('not_found', `Account ${unknownIds.join(', ')} not found`);
}
