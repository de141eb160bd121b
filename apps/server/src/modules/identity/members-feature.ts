import { memberEndpoints, memberNameEndpoints } from '@coldchain/contract';

import { bypassRowSecurity } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { defineRoutes } from '../../platform/http/routes';
import { defineExpiryTask } from '../../platform/jobs/expired-rows';
import { inviteMember, listInvitations, revokeInvitation } from './invitations';
import { listMemberNames } from './member-names';
import { endMembership, listMembers, removeMember, updateMember } from './members';
import { acceptInvitation, declineInvitation, listUserAccounts } from './user-accounts';

/** The shipper's database role can neither write `members` nor read another user. */
export function createMembersFeature(): Feature {
  return {
    routes: defineRoutes(
      { ...memberEndpoints, ...memberNameEndpoints },
      {
        listMemberNames: (context) => listMemberNames(context, context.accountId),
        listMembers: (context) => listMembers(bypassRowSecurity(context)),
        updateMember: (context, { params, body }) =>
          updateMember(bypassRowSecurity(context), params.userId, body),
        removeMember: (context, { params }) =>
          removeMember(bypassRowSecurity(context), params.userId),

        listInvitations,
        inviteMember: (context, { body }) => inviteMember(bypassRowSecurity(context), body),
        revokeInvitation: (context, { params }) =>
          revokeInvitation(bypassRowSecurity(context), params.invitationId),

        listUserAccounts: (context) => listUserAccounts(bypassRowSecurity(context)),
        acceptInvitation: (context, { params }) =>
          acceptInvitation(bypassRowSecurity(context), params.accountId),
        declineInvitation: (context, { params }) =>
          declineInvitation(bypassRowSecurity(context), params.accountId),
        leaveAccount: (context, { params }) =>
          endMembership(bypassRowSecurity(context), { ...params, userId: context.userId }),
      },
    ),
    tasks: [defineExpiryTask('invitations')],
  };
}
