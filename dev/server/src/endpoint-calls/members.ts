import { signInShipper } from '../scenarios';
import type { Stack } from '../stack';

export async function callMemberEndpoints(stack: Stack): Promise<void> {
  const { api: owner, accountId } = await signInShipper(stack);
  const { api: invitee, user } = await signInShipper(stack);
  const invitation = { body: { phone: user.phone, name: '早班调度', role: 'dispatcher' } } as const;
  const account = { params: { accountId } };

  const { id: invitationId } = await owner.inviteMember(invitation);
  await owner.listInvitations();
  await owner.revokeInvitation({ params: { invitationId } });

  await owner.inviteMember(invitation);
  await invitee.listUserAccounts();
  await invitee.declineInvitation(account);

  await owner.inviteMember(invitation);
  await invitee.acceptInvitation(account);
  await invitee.leaveAccount(account);

  await owner.inviteMember(invitation);
  await invitee.acceptInvitation(account);
  await owner.listMembers();
  await owner.updateMember({ params: { userId: user.id }, body: { role: 'finance' } });
  await owner.removeMember({ params: { userId: user.id } });
}
