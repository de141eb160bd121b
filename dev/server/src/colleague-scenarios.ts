import type { Role } from '@coldchain/domain';

import { signInShipper, type Shipper } from './scenarios';
import type { Stack } from './stack';

const NAMES_BY_ROLE = { owner: '合伙人', dispatcher: '早班调度', finance: '公司会计' };

/** Returns a new user whose `api` and `accountId` are those of the account of `owner`. */
export async function addColleague(
  stack: Stack,
  owner: Shipper,
  role: Role,
  name = NAMES_BY_ROLE[role],
): Promise<Shipper> {
  const { accountId } = owner;
  const invitee = await signInShipper(stack);
  await owner.api.inviteMember({ body: { phone: invitee.user.phone, name, role } });
  await invitee.api.acceptInvitation({ params: { accountId } });
  return { ...invitee, accountId, api: stack.createClient(invitee.token, accountId) };
}
