import type { Language } from '@coldchain/domain';
import { getLocales } from 'expo-localization';
import { atom, useAtomValue } from 'jotai';

import { deviceStorage } from '../platform/storage';
import { createStoredAtom } from '../platform/stored-atom';

/** Null follows the device. */
export const languageChoiceAtom = createStoredAtom<Language | null>(
  deviceStorage,
  'language-v1',
  null,
);

/** Whether the profile still lacks the choice. Null if it was never compared with a profile. */
export const isLanguageUnsavedAtom = createStoredAtom<boolean | null>(
  deviceStorage,
  'language-unsaved-v1',
  null,
);

const languageAtom = atom(
  (get): Language =>
    get(languageChoiceAtom) ?? (getLocales()[0].languageCode === 'zh' ? 'zh' : 'en'),
);

export function useLanguage(): Language {
  return useAtomValue(languageAtom);
}
