/** The user's accounts. They are stored outside the query cache, because each has a cache of its own. */
import type { Membership, ReceivedInvitation } from '@coldchain/contract';
import { hasPermission, type Permission } from '@coldchain/domain';
import { atom, useAtomValue } from 'jotai';

import { deviceStorage } from '../platform/storage';
import { createStoredAtom } from '../platform/stored-atom';
import { defaultAccountIdAtom, userIdAtom } from './session';

interface StoredAccounts {
  userId?: string;
  memberships: Membership[];
  invitations?: ReceivedInvitation[];
  selectedAccountId?: string;
  /** Set until the user has dismissed its notice. */
  endedMembership?: Membership;
}

const NO_ACCOUNTS: StoredAccounts = { memberships: [] };

export const storedAccountsAtom = createStoredAtom(deviceStorage, 'accounts-v1', NO_ACCOUNTS);

export const userAccountsAtom = atom(
  (get) => {
    const accounts = get(storedAccountsAtom);
    return accounts.userId === get(userIdAtom) ? accounts : NO_ACCOUNTS;
  },
  (get, set, changes: Partial<StoredAccounts>): void =>
    set(storedAccountsAtom, { ...get(userAccountsAtom), ...changes, userId: get(userIdAtom) }),
);

/** Empty until the server has listed them. */
export const membershipsAtom = atom((get) => get(userAccountsAtom).memberships);

/** Of the account on screen: the selected one while she is its member, and else her own. */
export const membershipAtom = atom((get) => {
  const { memberships, selectedAccountId = get(defaultAccountIdAtom) } = get(userAccountsAtom);
  return (
    memberships.find(({ accountId }) => accountId === selectedAccountId) ??
    memberships.find(({ isOwn }) => isOwn)
  );
});

/** A guest becomes the owner of the account that she signs in to. */
const roleAtom = atom((get) => get(membershipAtom)?.role ?? 'owner');

/** Whether her role in the account on screen has `permission`. */
export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useAtomValue(roleAtom), permission);
}
