import { useAtomValue } from 'jotai';

import { useIsSignedIn } from '../../api/session';
import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';

/** The answer to the privacy prompt on this device. Null until the user gives one. */
export const consentAtom = createStoredAtom<'agreed' | 'declined' | null>(
  deviceStorage,
  'privacy-consent-v1',
  null,
);

/** A session implies consent, because the server refuses a sign-in without it. */
export function useHasConsent(): boolean {
  const isSignedIn = useIsSignedIn();
  return useAtomValue(consentAtom) === 'agreed' || isSignedIn;
}
