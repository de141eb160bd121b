import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { usePrivacyStrings } from './strings';

const SECTIONS = ['collected', 'shared', 'retained'] as const;

export function PrivacyScreen(): ReactNode {
  const t = usePrivacyStrings();

  return (
    <Screen title={t('title')}>
      {SECTIONS.map((section) => (
        <Card key={section} title={t(section)}>
          <Text color="neutral">{t(`${section}Text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
