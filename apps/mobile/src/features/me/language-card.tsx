import type { Language } from '@coldchain/domain';
import { useAtom, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { isLanguageUnsavedAtom, languageChoiceAtom } from '../../i18n/language';
import { Card } from '../../ui/card';
import { ChipGrid } from '../../ui/chip-grid';
import { useMeStrings } from './strings';

export function LanguageCard(): ReactNode {
  const t = useMeStrings();
  const [languageChoice, setLanguageChoice] = useAtom(languageChoiceAtom);
  const setIsLanguageUnsaved = useSetAtom(isLanguageUnsavedAtom);

  function chooseLanguage(choice: Language | null): void {
    setIsLanguageUnsaved(true);
    setLanguageChoice(choice);
  }

  return (
    <Card title={t('language')}>
      <ChipGrid<Language | null>
        label={t('language')}
        options={[
          { value: null, label: t('followDevice') },
          { value: 'zh', label: '简体中文' },
          { value: 'en', label: 'English' },
        ]}
        value={languageChoice}
        onChange={chooseLanguage}
      />
    </Card>
  );
}
