import { hasPermission, listSmsRoutes, type Instant, type SmsRoute } from '@coldchain/domain';
import { sql } from 'kysely';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { loadRecipients } from './recipients';

/** Which orders one phone number gets SMS about. */
export interface SmsRouting {
  /** The accounts that have the number as a member or as the second contact. */
  accountIds: string[];
  findRoute: (order: { accountId: string; bookedBy: string }) => SmsRoute | undefined;
}

/** Call this when the SMS is composed, so that a queued job follows a removal or a new role. */
export async function loadSmsRouting(context: Context, phone: string): Promise<SmsRouting> {
  const recipientsByAccountId = await loadRecipients(
    context,
    sql`members.account_id = any(array(
      select account_id from members join users on users.id = user_id
      where phone = ${phone} and deleted_at is null
      union
      select account_id from second_contacts where phone = ${phone}
    ))`,
  );

  return {
    accountIds: Object.keys(recipientsByAccountId),
    findRoute({ accountId, bookedBy }) {
      const recipients = recipientsByAccountId[accountId];
      return (
        recipients && listSmsRoutes(recipients, bookedBy).find((route) => route.phone === phone)
      );
    },
  };
}

/** Schedules a job of `kind` for every number that can get SMS of `accountIds`. `runAt` defaults to now. */
export async function scheduleRecipientJobs(
  transaction: Context,
  kind: string,
  accountIds: string[],
  runAt?: Instant,
): Promise<void> {
  if (accountIds.length === 0) return;

  const recipients = await loadRecipients(transaction, isAnyOf('members.accountId', accountIds));
  const phones = Object.values(recipients).flatMap(({ members, secondContactPhone }) => [
    ...members.map(({ role, phone }) => hasPermission(role, 'dispatch') && phone),
    secondContactPhone,
  ]);
  await scheduleJobs(transaction, kind, uniq(compact(phones)), runAt);
}
