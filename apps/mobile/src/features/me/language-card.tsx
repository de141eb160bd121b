import type { Language } from '@coldchain/domain';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { languageChoiceAtom } from '../../i18n/language';
import { Card } from '../../ui/card';
import { ChipGrid } from '../../ui/chip-grid';
import { useMeStrings } from './strings';

export function LanguageCard(): ReactNode {
  const t = useMeStrings();
  const [languageChoice, setLanguageChoice] = useAtom(languageChoiceAtom);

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
        onChange={setLanguageChoice}
      />
    </Card>
  );
}
