import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { useAppNavigation } from '../navigation/routes';
import { Dialog } from './dialog';
import { DiscardActions, useDiscardStrings } from './discard-actions';

interface DiscardGuard {
  /** Must be rendered by the screen. */
  discardDialog: ReactNode;
  /** Call after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen closes while `hasChanges` is true, by any button or gesture. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const t = useDiscardStrings();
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
      <DiscardActions onDiscard={() => discardChanges(blockedAction)} onKeepEditing={closeDialog} />
    </Dialog>
  );
  return { discardDialog, allowLeaving };
}
