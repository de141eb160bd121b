import { LANGUAGES, type Language } from '@coldchain/domain';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import uniqueId from 'lodash/uniqueId';
import { useMemo } from 'react';

import { useLanguage } from './language';

/** A `key_one` entry is the singular of `key`, chosen by the `count` value. */
type Strings = Record<string, Record<Language, string>>;

/** A newer server can send a value that has no string. `[key, fallbackKey]` names the text for it. */
export type Translate<Key> = (
  key: Key | [key: Key, fallbackKey: Key],
  values?: Record<string, string | number>,
) => string;

/** The text of an unknown key that has no fallback key. */
const UNKNOWN_KEY_TEXT = { en: 'Other', zh: '其他' };

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Registers a group of strings, and returns the hook that translates them. */
export function defineStrings<Group extends Strings>(
  strings: Group,
): () => Translate<keyof Group & string> {
  const ns = uniqueId('strings');
  for (const language of LANGUAGES)
    i18n.addResourceBundle(language, ns, mapValues(strings, language));

  return function useStrings() {
    const lng = useLanguage();
    return useMemo(
      () => (key: string | string[], values) => {
        // Chinese has no plural rule that would select `key_one`.
        const context = values?.count === 1 ? 'one' : undefined;
        return i18n.t(key, { ...values, context, lng, ns, defaultValue: UNKNOWN_KEY_TEXT[lng] });
      },
      [lng],
    );
  };
}
