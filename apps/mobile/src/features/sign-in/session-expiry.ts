import { atom } from 'jotai';
import { RESET } from 'jotai/utils';

import { sessionAtom, userIdAtom } from '../../api/session';
import { draftAtom, hasUserInput } from '../booking/draft';
import { sheetAtom } from '../order-import/import-state';
import { deleteSuspendedInputAtom, suspendInputAtom } from './suspended-input';

/** Set from a session's expiry until the user has been told. */
export const expiryNoticeAtom = atom<{ hasInput: boolean } | null>(null);

/** Ends a session that the user did not end, and keeps her input for her next sign-in. */
export const expireSessionAtom = atom(null, (get, set) => {
  const userId = get(userIdAtom);
  if (userId === undefined) return;

  set(expiryNoticeAtom, { hasInput: hasUserInput(get(draftAtom)) || get(sheetAtom) !== null });
  set(suspendInputAtom, userId);
  set(sessionAtom, RESET);
});

/** The server can reject the token before it confirms the deletion, so this also undoes an expiry. */
export const endDeletedSessionAtom = atom(null, (_get, set, userId: string) => {
  set(sessionAtom, RESET);
  set(expiryNoticeAtom, null);
  set(deleteSuspendedInputAtom, userId);
});
