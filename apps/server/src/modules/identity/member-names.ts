import type { MemberName } from '@coldchain/contract';
import { sql, type RawBuilder } from 'kysely';
import unionBy from 'lodash/unionBy';

import { bypassRowSecurity, type Context } from '../../platform/context';
import type { MemberKey } from './member-roles';

export function maskPhone(phone: string | RawBuilder<string>): RawBuilder<string> {
  return sql`overlay(${phone}::text placing '****' from 4)`;
}

const DISPLAY_NAME = sql<string>`coalesce(members.name, ${maskPhone(sql.ref('users.phone'))})`;

/** Call before the member's row is deleted, so that her orders and acknowledgements keep a name. */
export async function saveFormerMember(
  { db }: Context,
  { accountId, userId }: MemberKey,
): Promise<void> {
  const { name } = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(DISPLAY_NAME.as('name'))
    .where((eb) => eb.and({ accountId, userId }))
    .executeTakeFirstOrThrow();
  await db
    .insertInto('formerMembers')
    .values({ accountId, userId, name })
    .onConflict((conflict) => conflict.columns(['accountId', 'userId']).doUpdateSet({ name }))
    .execute();
}

/** Includes former members. Empty if the account has only ever had one member. */
export async function listMemberNames(context: Context, accountId: string): Promise<MemberName[]> {
  // The shipper's database role cannot read another user.
  const { db } = bypassRowSecurity(context);
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', DISPLAY_NAME.as('name'), 'role'])
    .where('accountId', '=', accountId)
    .execute();
  const formerMembers = await db
    .selectFrom('formerMembers')
    .select(['userId as id', 'name', sql<null>`null`.as('role')])
    .where('accountId', '=', accountId)
    .execute();

  const memberNames = unionBy<MemberName>(members, formerMembers, 'id');
  return memberNames.length > 1 ? memberNames : [];
}
