import { useAtom } from 'jotai';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useIsSignedIn } from '../../api/session';
import { isLanguageUnsavedAtom, languageChoiceAtom, useLanguage } from '../../i18n/language';
import { useProfile, useUpdateProfile } from './queries';

/**
 * Saves a language chosen on this device to the profile, and applies one chosen on another.
 * A choice made offline is saved on reconnect. Call it once, in a component that stays mounted.
 */
export function useSyncProfileLanguage(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const [languageChoice, setLanguageChoice] = useAtom(languageChoiceAtom);
  const [isMarkedUnsaved, setIsUnsaved] = useAtom(isLanguageUnsavedAtom);
  const { data: profile, isFetchedAfterMount, isSuccess } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();

  const isLanguageChosen = languageChoice !== null;
  const isUnsaved = isMarkedUnsaved ?? isLanguageChosen;
  // The profile in the stored cache can be older than the last choice.
  const isProfileCurrent = isFetchedAfterMount && isSuccess;
  const savedChoice = isProfileCurrent && profile.isLanguageChosen ? profile.language : null;

  useEffect(() => {
    if (!isUnsaved || !isSignedIn || !isOnline) return;
    updateProfile({ language, isLanguageChosen }, { onSuccess: () => setIsUnsaved(false) });
  }, [isUnsaved, isSignedIn, isOnline, language, isLanguageChosen, updateProfile, setIsUnsaved]);

  useEffect(() => {
    if (isUnsaved || !savedChoice) return;
    setIsUnsaved(false);
    setLanguageChoice(savedChoice);
  }, [isUnsaved, savedChoice, setIsUnsaved, setLanguageChoice]);
}
