import type { Instant } from '@coldchain/domain';
import type { AliasedExpression, Expression } from 'kysely';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { scheduleJobs } from '../../../platform/jobs/jobs';

/** A subquery with one row for each number that gets the alerts of `accountId` by SMS. */
function selectRecipients({
  db,
}: Context): AliasedExpression<{ accountId: string; phone: string }, 'recipients'> {
  const members = db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .leftJoin('alertSettings', 'alertSettings.accountId', 'members.accountId')
    .select(['members.accountId', 'users.phone'])
    .where('users.deletedAt', 'is', null)
    .where('smsEnabled', 'is not', false);
  const secondContacts = db
    .selectFrom('alertSettings')
    .select((eb) => ['accountId', eb.ref('secondContactPhone').$notNull().as('phone')])
    .where('secondContactPhone', 'is not', null)
    .where('smsEnabled', 'is', true);

  return members.unionAll(secondContacts).as('recipients');
}

/** A subquery of the accounts whose SMS go to `phone`. */
export function selectRecipientAccountIds(context: Context, phone: string): Expression<string> {
  return context.db
    .selectFrom(selectRecipients(context))
    .select('accountId')
    .where('phone', '=', phone)
    .$asScalar();
}

/** Schedules a job of `kind` for every recipient of `accountIds`. `runAt` defaults to now. */
export async function scheduleRecipientJobs(
  transaction: Context,
  kind: string,
  accountIds: string[],
  runAt?: Instant,
): Promise<void> {
  if (accountIds.length === 0) return;

  const recipients = await transaction.db
    .selectFrom(selectRecipients(transaction))
    .select('phone')
    .distinct()
    .where(isAnyOf('accountId', accountIds))
    .execute();

  await scheduleJobs(
    transaction,
    kind,
    recipients.map(({ phone }) => phone),
    runAt,
  );
}
