import { atom, type Getter } from 'jotai';
import omit from 'lodash/omit';

import { getNamespaceAccountId, namespacesAtom } from '../../api/account-storage';
import { membershipsAtom } from '../../api/memberships';
import { defaultAccountIdAtom } from '../../api/session';
import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';
import { getDraftAtom, hasUserInput, isDraftEmpty, type Draft } from './draft';

/** The drafts of expired sessions, by `getDraftKey`. No screen reads them. */
const suspendedDraftsAtom = createStoredAtom<Record<string, Draft>>(
  deviceStorage,
  'suspended-drafts-v1',
  {},
);

/** The first release had only the account with the id `userId`, and used that as the key. */
function getDraftKey(get: Getter, userId: string, namespace: string): string {
  const accountId = getNamespaceAccountId(namespace, get(defaultAccountIdAtom) ?? userId);
  return accountId === userId ? userId : `${userId} ${accountId}`;
}

export const suspendDraftsAtom = atom(null, (get, set, userId: string) => {
  for (const namespace of get(namespacesAtom)) {
    const draft = get(getDraftAtom(namespace));
    if (isDraftEmpty(draft) && draft.requestId === null) continue;

    set(suspendedDraftsAtom, (drafts) => ({
      ...drafts,
      [getDraftKey(get, userId, namespace)]: draft,
    }));
  }
});

export const deleteSuspendedDraftsAtom = atom(null, (get, set, userId: string) => {
  const keys = Object.keys(get(suspendedDraftsAtom)).filter((key) => key.startsWith(userId));
  if (keys.length > 0) set(suspendedDraftsAtom, (drafts) => omit(drafts, keys));
});

/** A draft that was entered since the expiry is the newer one, so it stays. */
export const restoreDraftsAtom = atom(null, (get, set, userId: string) => {
  for (const namespace of get(namespacesAtom)) {
    const key = getDraftKey(get, userId, namespace);
    const suspended = get(suspendedDraftsAtom)[key];
    if (!suspended) continue;

    set(getDraftAtom(namespace), (draft) =>
      hasUserInput(draft) ? { ...draft, requestId: suspended.requestId } : suspended,
    );
    set(suspendedDraftsAtom, (drafts) => omit(drafts, [key]));
  }
  // Any that remain belong to accounts that she has lost meanwhile.
  if (get(membershipsAtom).length > 0) set(deleteSuspendedDraftsAtom, userId);
});
