import { atom } from 'jotai';
import { RESET } from 'jotai/utils';

import { getDraftAtom, hasUserInput, isDraftEmpty, type Draft } from './draft';

/** Removes and returns the draft of `namespace`. Returns null if there is nothing to keep. */
export const takeDraftAtom = atom(null, (get, set, namespace: string): Draft | null => {
  const draft = get(getDraftAtom(namespace));
  set(getDraftAtom(namespace), RESET);
  return isDraftEmpty(draft) && draft.requestId === null ? null : draft;
});

/** A draft that was entered since the expiry is the newer one, so it stays. */
export const restoreDraftAtom = atom(null, (_get, set, namespace: string, suspended: Draft) =>
  set(getDraftAtom(namespace), (draft) =>
    hasUserInput(draft) ? { ...draft, requestId: suspended.requestId } : suspended,
  ),
);
