import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { defineStrings } from '../i18n/define-strings';
import { useAppNavigation } from '../navigation/routes';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

const useStrings = defineStrings({
  title: { en: 'Discard your changes?', zh: '放弃修改？' },
  message: { en: 'What you entered has not been saved.', zh: '已填写的内容尚未保存。' },
  discard: { en: 'Discard', zh: '放弃' },
  keepEditing: { en: 'Keep editing', zh: '继续编辑' },
});

interface DiscardGuard {
  /** Must be rendered by the screen. */
  discardDialog: ReactNode;
  /** Call after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen closes while `hasChanges` is true, by any button or gesture. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const t = useStrings();
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  function closeDialog(): void {
    setBlockedAction(null);
  }

  function discardChanges(action: NavigationAction): void {
    closeDialog();
    navigation.dispatch(action);
  }

  const discardDialog = blockedAction && (
    <Dialog title={t('title')} onClose={closeDialog}>
      <Text color="neutral">{t('message')}</Text>
      <Button tone="danger" label={t('discard')} onPress={() => discardChanges(blockedAction)} />
      <Button variant="plain" label={t('keepEditing')} onPress={closeDialog} />
    </Dialog>
  );
  return { discardDialog, allowLeaving };
}
