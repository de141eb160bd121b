import type { ReactNode } from 'react';

import { defineStrings } from '../i18n/define-strings';
import { Button } from './button';
import { useIsWithinDoubleTap } from './double-tap';
import { Text } from './text';

export const useDiscardStrings = defineStrings({
  title: { en: 'Discard your changes?', zh: '放弃修改？' },
  message: { en: 'What you entered has not been saved.', zh: '已填写的内容尚未保存。' },
  discard: { en: 'Discard', zh: '放弃' },
  keepEditing: { en: 'Keep editing', zh: '继续编辑' },
});

interface DiscardActionsProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** The content of a dialog that asks before unsaved input is lost. */
export function DiscardActions({ onDiscard, onKeepEditing }: DiscardActionsProps): ReactNode {
  const t = useDiscardStrings();
  const isInert = useIsWithinDoubleTap();

  return (
    <>
      <Text color="neutral">{t('message')}</Text>
      <Button tone="danger" label={t('discard')} isInert={isInert} onPress={onDiscard} />
      <Button variant="plain" label={t('keepEditing')} onPress={onKeepEditing} />
    </>
  );
}
