/** An owner's side of an invitation. No reply depends on whether the number has an account. */
import {
  ApiError,
  INVITATION_VALID_DAYS,
  MAX_MEMBERS_PER_ACCOUNT,
  type Invitation,
  type Invitee,
} from '@coldchain/contract';
import { addMs, DAY } from '@coldchain/domain';

import type { Context, ShipperContext } from '../../platform/context';
import { consumeRateLimits } from '../../platform/rate-limit';
import { publishUserAccountsChange } from './member-roles';
import { listMembers, runAsAccountOwner } from './members';

const INVITATION_COLUMNS = ['id', 'phone', 'name', 'role', 'expiresAt'] as const;

const LIMITS_PER_ACCOUNT = [{ maxCount: MAX_MEMBERS_PER_ACCOUNT, windowMs: DAY }];
/** Counted per account, because a shared count would reveal the invitations of others. */
const LIMITS_PER_PHONE = [{ maxCount: 5, windowMs: DAY }];

export function listInvitations({ db, clock, accountId }: ShipperContext): Promise<Invitation[]> {
  return db
    .selectFrom('invitations')
    .select(INVITATION_COLUMNS)
    .where('accountId', '=', accountId)
    .where('expiresAt', '>', clock.now())
    .orderBy('expiresAt', 'desc')
    .orderBy('phone')
    .execute();
}

async function notifyInvitee(transaction: Context, phone: string): Promise<void> {
  const user = await transaction.db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (user) await publishUserAccountsChange(transaction, user.id);
}

async function assertInvitable(transaction: ShipperContext, phone: string): Promise<void> {
  const members = await listMembers(transaction);
  if (members.some((member) => member.phone === phone)) {
    throw new ApiError('already_member', 'phone belongs to a member of the account');
  }

  const invitations = await listInvitations(transaction);
  const otherInvitations = invitations.filter((invitation) => invitation.phone !== phone);
  if (members.length + otherInvitations.length >= MAX_MEMBERS_PER_ACCOUNT) {
    const message = `The account has ${MAX_MEMBERS_PER_ACCOUNT} members and open invitations`;
    throw new ApiError('too_many_members', message);
  }
}

export function inviteMember(context: ShipperContext, invitee: Invitee): Promise<Invitation> {
  return runAsAccountOwner(context, async (transaction) => {
    const { db, clock, accountId, userId } = transaction;
    const now = clock.now();
    await assertInvitable(transaction, invitee.phone);
    const limitsByKey = {
      [`invitation ${accountId}`]: LIMITS_PER_ACCOUNT,
      [`invitation ${accountId} ${invitee.phone}`]: LIMITS_PER_PHONE,
    };
    await consumeRateLimits(transaction, limitsByKey, now);
    await notifyInvitee(transaction, invitee.phone);

    const expiresAt = addMs(now, INVITATION_VALID_DAYS * DAY);
    const fields = { ...invitee, accountId, invitedBy: userId, expiresAt };
    return db
      .insertInto('invitations')
      .values(fields)
      .onConflict((conflict) => conflict.columns(['accountId', 'phone']).doUpdateSet(fields))
      .returning(INVITATION_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function revokeInvitation(context: ShipperContext, invitationId: string): Promise<void> {
  return runAsAccountOwner(context, async (transaction) => {
    const { phone } = await transaction.db
      .deleteFrom('invitations')
      .where((eb) => eb.and({ id: invitationId, accountId: context.accountId }))
      .returning('phone')
      .executeTakeFirstOrThrow(
        () => new ApiError('not_found', `Invitation ${invitationId} not found`),
      );
    await notifyInvitee(transaction, phone);
  });
}
