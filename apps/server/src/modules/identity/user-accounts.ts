/** A user's side of her memberships. These use cases span accounts, so `db` must reach every row. */
import {
  ApiError,
  MAX_ACCOUNTS_PER_USER,
  type Membership,
  type ReceivedInvitation,
  type UserAccounts,
} from '@coldchain/contract';
import { sql } from 'kysely';

import { runInTransaction, type Context, type ShipperContext } from '../../platform/context';
import type { Row } from '../../platform/database/tables';
import { lockAccountsById, SHIPPER_PHONE } from './account-directory';
import { publishUserAccountsChange, scheduleSmsRerouting } from './member-roles';
import { findMemberRow } from './members';

const MAX_LISTED_INVITATIONS = 10;

const MEMBER_COUNT = sql<number>`(
  select count(*) from members as colleagues where colleagues.account_id = accounts.id
)`;

/** Her own account comes first. */
export function listMemberships({ db }: Context, userId: string): Promise<Membership[]> {
  return db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.accountId')
    .select(['accountId', 'companyName', 'role', 'isOwn'])
    .select([SHIPPER_PHONE.$notNull().as('ownerPhone'), MEMBER_COUNT.as('memberCount')])
    .where('userId', '=', userId)
    .orderBy('isOwn', 'desc')
    .orderBy('accounts.seq')
    .execute();
}

function listReceivedInvitations({
  db,
  clock,
  userId,
}: ShipperContext): Promise<ReceivedInvitation[]> {
  return db
    .selectFrom('users as invitee')
    .innerJoin('invitations', 'invitations.phone', 'invitee.phone')
    .innerJoin('accounts', 'accounts.id', 'invitations.accountId')
    .innerJoin('users as inviter', 'inviter.id', 'invitations.invitedBy')
    .innerJoin('members', (join) =>
      join
        .onRef('members.accountId', '=', 'accounts.id')
        .onRef('members.userId', '=', 'inviter.id'),
    )
    .select(['invitations.accountId', 'invitations.role', 'invitations.expiresAt'])
    .select(['companyName', 'inviter.phone as ownerPhone', 'members.name as ownerName'])
    .where('invitee.id', '=', userId)
    .where('invitations.expiresAt', '>', clock.now())
    .orderBy('invitations.expiresAt', 'desc')
    .limit(MAX_LISTED_INVITATIONS)
    .execute();
}

export async function listUserAccounts(context: ShipperContext): Promise<UserAccounts> {
  return {
    memberships: await listMemberships(context, context.userId),
    invitations: await listReceivedInvitations(context),
  };
}

/** Deletes and returns the open invitation of `accountId` to the user's number. */
async function consumeInvitation(
  transaction: ShipperContext,
  accountId: string,
): Promise<Row<'invitations'>> {
  const { db, clock, userId } = transaction;
  // Waits for the user's deletion, which replaces her number, and for her other acceptances.
  const { phone } = await db
    .selectFrom('users')
    .select('phone')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  await publishUserAccountsChange(transaction, userId);
  return db
    .deleteFrom('invitations')
    .where((eb) => eb.and({ accountId, phone }))
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Account ${accountId} has no open invitation for the user`),
    );
}

export function acceptInvitation(
  context: ShipperContext,
  accountId: string,
): Promise<UserAccounts> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock, userId } = transaction;
    await lockAccountsById(transaction, [accountId]);
    if (await findMemberRow(transaction, { accountId, userId }))
      return listUserAccounts(transaction);

    const { name, role } = await consumeInvitation(transaction, accountId);
    if ((await listMemberships(transaction, userId)).length >= MAX_ACCOUNTS_PER_USER) {
      throw new ApiError('too_many_accounts', `The user is in ${MAX_ACCOUNTS_PER_USER} accounts`);
    }

    await db
      .insertInto('members')
      .values({ accountId, userId, name, role, joinedAt: clock.now() })
      .execute();
    await scheduleSmsRerouting(transaction, accountId);
    return listUserAccounts(transaction);
  });
}

export async function declineInvitation(context: ShipperContext, accountId: string): Promise<void> {
  await runInTransaction(context, (transaction) => consumeInvitation(transaction, accountId));
}
