import { useSetAtom } from 'jotai';
import { RESET } from 'jotai/utils';
import noop from 'lodash/noop';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import { sessionAtom, useIsSignedIn } from '../../api/session';
import { defineStrings } from '../../i18n/define-strings';
import { languageChoiceAtom, useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { Screen } from '../../ui/screen';
import { SignInPrompt } from '../sign-in/require-sign-in';

const LANGUAGE_OPTIONS = [
  { value: 'zh', label: '简体中文' },
  { value: 'en', label: 'English' },
] as const;

const useStrings = defineStrings({
  title: { en: 'Me', zh: '我的' },
  language: { en: 'Language', zh: '语言' },
  signOut: { en: 'Sign out', zh: '退出登录' },
});

export function MeScreen(): ReactNode {
  const t = useStrings();
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const setSession = useSetAtom(sessionAtom);
  const setLanguage = useSetAtom(languageChoiceAtom);

  function signOut(): void {
    // The device is cleared even if the server cannot be reached.
    api.signOut().catch(noop);
    setSession(RESET);
  }

  return (
    <Screen isRoot title={t('title')}>
      {!isSignedIn && <SignInPrompt />}
      <Card title={t('language')}>
        <ChipGroup
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={useLanguage()}
          onChange={setLanguage}
        />
      </Card>
      {isSignedIn && (
        <Button variant="tinted" tone="danger" label={t('signOut')} onPress={signOut} />
      )}
    </Screen>
  );
}
