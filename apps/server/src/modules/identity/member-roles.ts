import { idField, parseValue } from '@coldchain/contract';
import type { Role } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { cacheCredentials, hashToken, publishRevocation } from '../../platform/credentials';
import { publishUserEvent } from '../../platform/events/publish';
import { scheduleJobs } from '../../platform/jobs/jobs';

/** The subject is the account id. */
export const REROUTE_SMS_JOB = 'reroute-sms';

export interface MemberKey {
  accountId: string;
  userId: string;
}

function formatMemberKey({ accountId, userId }: MemberKey): string {
  return `member ${accountId} ${userId}`;
}

/** The payload of the revocation that a removal or a new role publishes. */
export function hashMemberKey(key: MemberKey): string {
  return hashToken(formatMemberKey(key));
}

/** Returns a cached lookup, which resolves with undefined unless the user is a member. */
export function createRoleLookup({
  db,
  bus,
}: Context): (key: MemberKey) => Promise<Role | undefined> {
  const findCachedRole = cacheCredentials(bus, async (_hash, formattedKey) => {
    const [, accountId, userId] = formattedKey.split(' ');
    const member = await db
      .selectFrom('members')
      .select('role')
      .where((eb) => eb.and({ accountId, userId }))
      .executeTakeFirst();
    return member?.role;
  });

  return async (key) =>
    parseValue(idField, key.accountId) ? findCachedRole(formatMemberKey(key)) : undefined;
}

export function publishUserAccountsChange({ db }: Context, userId: string): Promise<void> {
  return publishUserEvent(db, userId, { type: 'change', resource: 'userAccounts' });
}

/** Call with each change that can give the SMS of `accountId` to other numbers. */
export function scheduleSmsRerouting(transaction: Context, accountId: string): Promise<void> {
  return scheduleJobs(transaction, REROUTE_SMS_JOB, [accountId]);
}

/** Evicts the cached role and closes the member's sockets in every process, and reroutes her SMS. */
export async function revokeRole(transaction: Context, key: MemberKey): Promise<void> {
  await scheduleSmsRerouting(transaction, key.accountId);
  await publishUserAccountsChange(transaction, key.userId);
  await publishRevocation(transaction, hashMemberKey(key));
}
