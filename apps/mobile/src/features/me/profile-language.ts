import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useApi } from '../../api/services';
import { useLanguage } from '../../i18n/language';
import { useAccountMutation, useProfile } from './queries';

/** Saves the app's language to the profile. A change made offline is saved on reconnect. */
export function useSyncProfileLanguage(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const savedLanguage = useProfile().data?.language;
  const { mutate: updateProfile } = useAccountMutation('profile', useApi().updateProfile);

  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language)
      updateProfile({ body: { language } });
  }, [isOnline, language, savedLanguage, updateProfile]);
}
