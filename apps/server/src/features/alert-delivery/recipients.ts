import type { Instant } from '@coldchain/domain';
import type { AliasedExpression } from 'kysely';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/rows';
import { scheduleJobs } from '../../platform/jobs/jobs';

/** The subject is a phone number, so each recipient succeeds, fails and is retried separately. */
export const SEND_ALERT_SMS_JOB = 'send-alert-sms';

/** A subquery with one row for each number that gets the alerts of `userId` by SMS. */
export function selectRecipients({
  db,
}: Context): AliasedExpression<{ userId: string; phone: string }, 'recipients'> {
  const shippers = db
    .selectFrom('users')
    .leftJoin('alertSettings', 'alertSettings.userId', 'users.id')
    .select(['users.id as userId', 'users.phone'])
    .where('users.deletedAt', 'is', null)
    .where('smsEnabled', 'is not', false);
  const secondContacts = db
    .selectFrom('alertSettings')
    .select((eb) => ['userId', eb.ref('secondContactPhone').$notNull().as('phone')])
    .where('secondContactPhone', 'is not', null)
    .where('smsEnabled', 'is', true);

  return shippers.unionAll(secondContacts).as('recipients');
}

/** Schedules the job for every recipient of `userIds`. `runAt` defaults to now. */
export async function scheduleAlertSms(
  transaction: Context,
  userIds: string[],
  runAt?: Instant,
): Promise<void> {
  const recipients = await transaction.db
    .selectFrom(selectRecipients(transaction))
    .select('phone')
    .distinct()
    .where(isAnyOf('userId', userIds))
    .execute();

  await scheduleJobs(
    transaction,
    SEND_ALERT_SMS_JOB,
    recipients.map(({ phone }) => phone),
    runAt,
  );
}
