import { atom } from 'jotai';
import omit from 'lodash/omit';

import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';
import { draftAtom, hasUserInput, isDraftEmpty, type Draft } from './draft';

/** The drafts of expired sessions, by user id. No screen reads them. */
const suspendedDraftsAtom = createStoredAtom<Record<string, Draft>>(
  deviceStorage,
  'suspended-drafts-v1',
  {},
);

export const suspendDraftAtom = atom(null, (get, set, userId: string) => {
  const draft = get(draftAtom);
  if (isDraftEmpty(draft) && draft.requestId === null) return;

  set(suspendedDraftsAtom, (drafts) => ({ ...drafts, [userId]: draft }));
});

export const deleteSuspendedDraftAtom = atom(null, (_get, set, userId: string) =>
  set(suspendedDraftsAtom, (drafts) => omit(drafts, userId)),
);

/** A draft that was entered since the expiry is the newer one, so it stays. */
export const restoreDraftAtom = atom(null, (get, set, userId: string) => {
  const suspended = get(suspendedDraftsAtom)[userId];
  if (!suspended) return;

  set(draftAtom, (draft) =>
    hasUserInput(draft) ? { ...draft, requestId: suspended.requestId } : suspended,
  );
  set(deleteSuspendedDraftAtom, userId);
});
