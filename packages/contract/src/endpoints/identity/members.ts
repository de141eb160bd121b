import { ROLES } from '@coldchain/domain';

import type { EndpointTable } from '../../endpoint';
import {
  booleanField,
  countField,
  defineText,
  idField,
  instantField,
  mobilePhoneField,
  stringField,
} from '../../fields';
import {
  allowMissing,
  allowNull,
  defineEnum,
  defineList,
  defineObject,
  type Infer,
} from '../../schema';
import { companyNameField } from './accounts';

export const INVITATION_VALID_DAYS = 7;
/** Includes the open invitations. */
export const MAX_MEMBERS_PER_ACCOUNT = 50;
export const MAX_ACCOUNTS_PER_USER = 10;
export const MAX_MEMBER_NAME_LENGTH = 20;

const roleField = defineEnum(ROLES);
export const memberNameField = defineText(MAX_MEMBER_NAME_LENGTH);

const memberSchema = defineObject({
  id: idField.description("The user's id"),
  name: allowNull(memberNameField),
  phone: stringField,
  role: roleField,
  joinedAt: instantField,
});
export type Member = Infer<typeof memberSchema>;

const memberChangesSchema = defineObject({
  name: allowMissing(memberNameField),
  role: allowMissing(roleField),
}).min(1);
export type MemberChanges = Infer<typeof memberChangesSchema>;

const inviteeFields = { phone: mobilePhoneField, name: memberNameField, role: roleField };
const inviteeSchema = defineObject(inviteeFields);
export type Invitee = Infer<typeof inviteeSchema>;

const invitationSchema = defineObject({ id: idField, ...inviteeFields, expiresAt: instantField });
export type Invitation = Infer<typeof invitationSchema>;

const accountLabelFields = {
  accountId: idField,
  companyName: companyNameField,
  ownerPhone: stringField,
};

const membershipSchema = defineObject({
  ...accountLabelFields,
  role: roleField,
  isOwn: booleanField.description('True for exactly one account, in which a new session starts'),
  memberCount: countField,
});
export type Membership = Infer<typeof membershipSchema>;

const receivedInvitationSchema = defineObject({
  ...accountLabelFields,
  ownerName: allowNull(memberNameField).description('Of the owner who invited'),
  role: roleField,
  expiresAt: instantField,
});
export type ReceivedInvitation = Infer<typeof receivedInvitationSchema>;

const userAccountsSchema = defineObject({
  memberships: defineList(membershipSchema),
  invitations: defineList(receivedInvitationSchema),
});
export type UserAccounts = Infer<typeof userAccountsSchema>;

const memberParamsSchema = defineObject({ userId: idField });
export const accountParamsSchema = defineObject({ accountId: idField });

export const memberEndpoints = {
  listMembers: {
    summary: "List the account's members, in the order in which they joined",
    method: 'GET',
    path: '/v1/members',
    access: 'shipper',
    permission: 'view',
    reply: defineList(memberSchema),
  },
  updateMember: {
    summary: "Change a member's name or role",
    method: 'PATCH',
    path: '/v1/members/:userId',
    access: 'shipper',
    permission: 'manage',
    params: memberParamsSchema,
    body: memberChangesSchema,
    reply: memberSchema,
  },
  removeMember: {
    summary: 'Remove a member from the account',
    method: 'DELETE',
    path: '/v1/members/:userId',
    access: 'shipper',
    permission: 'manage',
    params: memberParamsSchema,
  },
  listInvitations: {
    summary: "List the account's open invitations, newest first",
    method: 'GET',
    path: '/v1/invitations',
    access: 'shipper',
    permission: 'manage',
    reply: defineList(invitationSchema),
  },
  inviteMember: {
    summary: 'Invite a phone number, or renew its invitation. No SMS is sent.',
    method: 'POST',
    path: '/v1/invitations',
    access: 'shipper',
    permission: 'manage',
    body: inviteeSchema,
    reply: invitationSchema,
  },
  revokeInvitation: {
    summary: 'Revoke an open invitation',
    method: 'DELETE',
    path: '/v1/invitations/:invitationId',
    access: 'shipper',
    permission: 'manage',
    params: defineObject({ invitationId: idField }),
  },
  listUserAccounts: {
    summary: 'List the accounts that the user is a member of, and those that invite her',
    method: 'GET',
    path: '/v1/me/accounts',
    access: 'shipper',
    permission: 'self',
    reply: userAccountsSchema,
  },
  acceptInvitation: {
    summary: "Join an account that invited the user's number. A repeat is harmless.",
    method: 'PUT',
    path: '/v1/me/accounts/:accountId',
    access: 'shipper',
    permission: 'self',
    params: accountParamsSchema,
    reply: userAccountsSchema,
  },
  declineInvitation: {
    summary: "Decline an account's invitation",
    method: 'DELETE',
    path: '/v1/me/accounts/:accountId/invitation',
    access: 'shipper',
    permission: 'self',
    params: accountParamsSchema,
  },
  leaveAccount: {
    summary: 'Leave an account',
    method: 'DELETE',
    path: '/v1/me/accounts/:accountId',
    access: 'shipper',
    permission: 'self',
    params: accountParamsSchema,
  },
} as const satisfies EndpointTable;
