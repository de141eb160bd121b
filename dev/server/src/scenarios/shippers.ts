import type { ApiClient, Session } from '@coldchain/contract';
import type { Role } from '@coldchain/domain';
import uniqueId from 'lodash/uniqueId';

import type { Stack } from '../stack';

export interface Shipper extends Session {
  api: ApiClient;
}

export function generatePhone(): string {
  return `139${uniqueId().padStart(8, '0')}`;
}

export async function signInShipper(stack: Stack, phone = generatePhone()): Promise<Shipper> {
  const guest = stack.createClient();
  await guest.sendSignInCode({ body: { phone } });

  const session = await guest.signIn({
    body: { phone, code: stack.smsSender.getLatestCode(phone), privacyConsent: true },
  });
  return { ...session, api: stack.createClient(session.token) };
}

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
