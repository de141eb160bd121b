/** These use cases read other users' rows, so their `db` must reach every row. */
import { ApiError, type Member, type MemberChanges } from '@coldchain/contract';
import type { SelectQueryBuilder } from 'kysely';

import { runInTransaction, type Context, type ShipperContext } from '../../platform/context';
import type { Row, Tables } from '../../platform/database/tables';
import { assertPermission, createNotAMemberError } from '../../platform/permissions';
import { lockAccountsById } from './account-directory';
import { replaceOwnAccount } from './accounts';
import { saveFormerMember } from './member-names';
import { revokeRole, type MemberKey } from './member-roles';

function selectMembers({
  db,
  accountId,
}: ShipperContext): SelectQueryBuilder<Tables, 'members' | 'users', Member> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'members.name', 'users.phone', 'members.role', 'members.joinedAt'])
    .where('members.accountId', '=', accountId);
}

export function listMembers(context: ShipperContext): Promise<Member[]> {
  return selectMembers(context)
    .orderBy('joinedAt')
    .orderBy('isOwn', 'desc')
    .orderBy('phone')
    .execute();
}

export function findMemberRow(
  { db }: Context,
  { accountId, userId }: MemberKey,
): Promise<Row<'members'> | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where((eb) => eb.and({ accountId, userId }))
    .executeTakeFirst();
}

/** Every change to an account's members and invitations holds the account's lock. */
async function lockMember(
  transaction: Context,
  key: MemberKey,
): Promise<Row<'members'> | undefined> {
  await lockAccountsById(transaction, [key.accountId]);
  return findMemberRow(transaction, key);
}

/** Runs `work` under the account's lock, unless another owner has demoted the caller meanwhile. */
export function runAsAccountOwner<Result>(
  context: ShipperContext,
  work: (transaction: ShipperContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    const caller = await lockMember(transaction, context);
    if (!caller) throw createNotAMemberError();
    assertPermission(caller, 'manage');
    return work(transaction);
  });
}

function createMemberNotFoundError({ accountId, userId }: MemberKey): ApiError {
  return new ApiError('not_found', `User ${userId} is not a member of account ${accountId}`);
}

/** Her invitations end too, because one to a second phone would let her back in. */
async function endOwnership(transaction: Context, member: Row<'members'>): Promise<void> {
  const { db } = transaction;
  const { accountId, userId, role, isOwn } = member;
  if (role !== 'owner') return;

  await db
    .selectFrom('members')
    .select('userId')
    .where((eb) => eb.and({ accountId, role }))
    .where('userId', '!=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('last_owner', `User ${userId} is the last owner of account ${accountId}`),
    );
  await db
    .deleteFrom('invitations')
    .where((eb) => eb.and({ accountId, invitedBy: userId }))
    .execute();
  if (isOwn) await replaceOwnAccount(transaction, member);
}

export function updateMember(
  context: ShipperContext,
  userId: string,
  changes: MemberChanges,
): Promise<Member> {
  return runAsAccountOwner(context, async (transaction) => {
    const key = { accountId: context.accountId, userId };
    const member = await findMemberRow(transaction, key);
    if (!member) throw createMemberNotFoundError(key);

    const hasNewRole = (changes.role ?? member.role) !== member.role;
    if (hasNewRole) await endOwnership(transaction, member);
    await transaction.db
      .updateTable('members')
      .set(changes)
      .where((eb) => eb.and(key))
      .execute();
    if (hasNewRole) await revokeRole(transaction, key);

    return selectMembers(transaction).where('users.id', '=', userId).executeTakeFirstOrThrow();
  });
}

export function endMembership(context: Context, { accountId, userId }: MemberKey): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const key = { accountId, userId };
    const member = await lockMember(transaction, key);
    if (!member) throw createMemberNotFoundError(key);

    await endOwnership(transaction, member);
    await saveFormerMember(transaction, key);
    await transaction.db
      .deleteFrom('members')
      .where((eb) => eb.and(key))
      .execute();
    await revokeRole(transaction, key);
  });
}

export function removeMember(context: ShipperContext, userId: string): Promise<void> {
  return runAsAccountOwner(context, (transaction) =>
    endMembership(transaction, { accountId: context.accountId, userId }),
  );
}
