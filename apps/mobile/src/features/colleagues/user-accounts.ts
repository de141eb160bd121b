import type { Membership, UserAccounts } from '@coldchain/contract';
import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import isEqual from 'lodash/isEqual';

import { getNamespaceAccountId } from '../../api/account-storage';
import { membershipsAtom, userAccountsAtom } from '../../api/memberships';
import { USER_ACCOUNTS_KEY } from '../../api/query-cache';
import { useApi, useServices } from '../../api/services';
import { defaultAccountIdAtom, useIsSignedIn, userIdAtom } from '../../api/session';

export const applyUserAccountsAtom = atom(null, (get, set, accounts: UserAccounts) => {
  const { memberships, invitations, endedMembership } = get(userAccountsAtom);
  if (get(userIdAtom) === undefined || isEqual(accounts, { memberships, invitations })) return;

  const accountIds = accounts.memberships.map(({ accountId }) => accountId);
  set(userAccountsAtom, {
    ...accounts,
    // A later invitation to the same account must not switch to it.
    selectedAccountId: accountIds.find((id) => id === get(userAccountsAtom).selectedAccountId),
    endedMembership: [...memberships, endedMembership].find(
      (membership) => membership && !accountIds.includes(membership.accountId),
    ),
  });
});

/** Keeps `userAccountsAtom` current. Call it once, at the app's root. */
export function useSyncUserAccounts(): void {
  const api = useApi();
  const applyUserAccounts = useSetAtom(applyUserAccountsAtom);

  useQuery({
    queryKey: USER_ACCOUNTS_KEY,
    // Only a fresh reply is applied, because an outdated one would erase an account that she has just joined.
    async queryFn({ signal }) {
      const accounts = await api.listUserAccounts();
      if (!signal.aborted) applyUserAccounts(accounts);
      return null;
    },
    enabled: useIsSignedIn(),
    notifyOnChangeProps: [],
    meta: { isTransient: true },
  });
}

/** Of the account that the caller's requests act in, which need not be on screen. */
export function useScopeMembership(): Membership | undefined {
  const scopeAccountId = getNamespaceAccountId(
    useServices().namespace,
    useAtomValue(defaultAccountIdAtom),
  );
  return useAtomValue(membershipsAtom).find(({ accountId }) => accountId === scopeAccountId);
}

/** Like `useScopeMembership`, but undefined for a user with one account, which needs no label. */
export function useLabeledMembership(): Membership | undefined {
  const membership = useScopeMembership();
  return useAtomValue(membershipsAtom).length > 1 ? membership : undefined;
}
