import {
  ACKNOWLEDGEMENT_TIMEOUT,
  addMs,
  OUT_OF_BAND_ALERT_KINDS,
  type Instant,
} from '@coldchain/domain';
import type { AliasedExpression } from 'kysely';
import difference from 'lodash/difference';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { SEND_ALERT_SMS_JOB, SEND_SENSOR_ALERT_SMS_JOB } from './alert-sms-jobs';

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

/** Schedules a job of `kind` for every recipient of `userIds`. `runAt` defaults to now. */
export async function scheduleRecipientJobs(
  transaction: Context,
  kind: string,
  userIds: string[],
  runAt?: Instant,
): Promise<void> {
  if (userIds.length === 0) return;

  const recipients = await transaction.db
    .selectFrom(selectRecipients(transaction))
    .select('phone')
    .distinct()
    .where(isAnyOf('userId', userIds))
    .execute();

  await scheduleJobs(
    transaction,
    kind,
    recipients.map(({ phone }) => phone),
    runAt,
  );
}

/** Call in the transaction that has raised alerts for `userIds`. */
export async function scheduleAlertSms(
  transaction: Context,
  userIds: string[],
  runAt: Instant,
): Promise<void> {
  const { db, clock } = transaction;
  const outOfBandAlerts = await db
    .selectFrom('alerts')
    .select('userId')
    .distinct()
    .where(isAnyOf('userId', userIds))
    .where(isAnyOf('kind', OUT_OF_BAND_ALERT_KINDS))
    .where('acknowledgedAt', 'is', null)
    .where('raisedAt', '>', addMs(clock.now(), -ACKNOWLEDGEMENT_TIMEOUT))
    .execute();
  const urgentUserIds = outOfBandAlerts.map(({ userId }) => userId);
  const otherUserIds = difference(userIds, urgentUserIds);

  await scheduleRecipientJobs(transaction, SEND_ALERT_SMS_JOB, urgentUserIds, runAt);
  await scheduleRecipientJobs(transaction, SEND_SENSOR_ALERT_SMS_JOB, otherUserIds, runAt);
}
