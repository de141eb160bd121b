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

/** A subquery with one row for each number that gets the alerts of `accountId` by SMS. */
export function selectRecipients({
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

/** Call in the transaction that has raised alerts for `accountIds`. */
export async function scheduleAlertSms(
  transaction: Context,
  accountIds: string[],
  runAt: Instant,
): Promise<void> {
  const { db, clock } = transaction;
  const outOfBandAlerts = await db
    .selectFrom('alerts')
    .select('accountId')
    .distinct()
    .where(isAnyOf('accountId', accountIds))
    .where(isAnyOf('kind', OUT_OF_BAND_ALERT_KINDS))
    .where('acknowledgedAt', 'is', null)
    .where('raisedAt', '>', addMs(clock.now(), -ACKNOWLEDGEMENT_TIMEOUT))
    .execute();
  const urgentAccountIds = outOfBandAlerts.map(({ accountId }) => accountId);
  const otherAccountIds = difference(accountIds, urgentAccountIds);

  await scheduleRecipientJobs(transaction, SEND_ALERT_SMS_JOB, urgentAccountIds, runAt);
  await scheduleRecipientJobs(transaction, SEND_SENSOR_ALERT_SMS_JOB, otherAccountIds, runAt);
}
