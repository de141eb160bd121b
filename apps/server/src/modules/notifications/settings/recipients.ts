import { sql, type Expression, type SqlBool } from 'kysely';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { TOGGLE_NAMES } from './alert-settings';

export type Recipient = Row<'alertSettings'> & Pick<Row<'members'>, 'role'> & { phone: string };

interface AccountRecipients {
  members: Recipient[];
  secondContactPhone: string | null;
}

/** By account id. `accountPredicate` is a condition on `members.accountId`. */
export async function loadRecipients(
  { db }: Context,
  accountPredicate: Expression<SqlBool>,
): Promise<Record<string, AccountRecipients>> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .leftJoin('secondContacts', 'secondContacts.accountId', 'members.accountId')
    .leftJoin('alertSettings', (join) =>
      join
        .onRef('alertSettings.accountId', '=', 'members.accountId')
        .onRef('alertSettings.userId', '=', 'members.userId'),
    )
    .select(['members.accountId', 'members.userId', 'members.role', 'users.phone'])
    .select('secondContacts.phone as secondContactPhone')
    .select(TOGGLE_NAMES.map((name) => sql<boolean>`${sql.ref(name)} is not false`.as(name)))
    .where(accountPredicate)
    .where('users.deletedAt', 'is', null)
    .execute();

  return mapValues(groupBy(rows, 'accountId'), (members) => ({
    members,
    secondContactPhone: members[0]?.secondContactPhone ?? null,
  }));
}
