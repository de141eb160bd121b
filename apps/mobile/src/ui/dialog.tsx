import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';

import { useCommonStrings } from '../i18n/common-strings';
import { Button } from './button';
import { DiscardActions, useDiscardStrings } from './discard-actions';
import { CONTENT_STYLE } from './screen';
import { Sheet } from './sheet';
import { PendingRequestContext, SubmitButton, type MutationState } from './submit-button';
import { Text } from './text';

interface DialogProps {
  title: string;
  /** Makes the dialog ask before it closes. */
  hasChanges?: boolean;
  /** Omit it for a question that only the dialog's own buttons may answer. */
  onClose?: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that shows while it is mounted and its screen is on top. It cannot be closed while
 * its request is pending.
 */
export function Dialog({ title, hasChanges, onClose, children }: DialogProps): ReactNode {
  const discardStrings = useDiscardStrings();
  const isScreenFocused = useIsFocused();
  const [isPending, setIsPending] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const currentTitle = isConfirmingDiscard ? discardStrings('title') : title;

  function requestClose(): void {
    if (isPending || !onClose) return;

    Keyboard.dismiss();
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={currentTitle}
      onRequestClose={requestClose}
    >
      <Sheet
        title={currentTitle}
        hasCloseControls={onClose !== undefined}
        isClosable={onClose !== undefined && !isPending}
        onRequestClose={requestClose}
      >
        {isConfirmingDiscard && onClose && (
          <ScrollView contentContainerStyle={CONTENT_STYLE}>
            <DiscardActions
              onDiscard={onClose}
              onKeepEditing={() => setIsConfirmingDiscard(false)}
            />
          </ScrollView>
        )}
        <ScrollView
          style={isConfirmingDiscard && styles.hidden}
          contentContainerStyle={CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
        >
          <PendingRequestContext value={setIsPending}>{children}</PendingRequestContext>
        </ScrollView>
      </Sheet>
    </Modal>
  );
}

interface ConfirmActionsProps {
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  mutation: MutationState;
  onConfirm: () => void;
  onClose: () => void;
}

/** The content of `ConfirmDialog`, for use in a dialog that is already open. */
export function ConfirmActions(props: ConfirmActionsProps): ReactNode {
  const t = useCommonStrings();
  const { message, confirmLabel, dismissLabel = t('cancel'), mutation, onConfirm, onClose } = props;

  return (
    <>
      <Text color="neutral">{message}</Text>
      <SubmitButton tone="danger" label={confirmLabel} mutation={mutation} onPress={onConfirm} />
      <Button
        variant="plain"
        label={dismissLabel}
        disabled={mutation.isPending}
        onPress={onClose}
      />
    </>
  );
}

/** Asks before a destructive request. */
export function ConfirmDialog({
  title,
  ...props
}: ConfirmActionsProps & { title: string }): ReactNode {
  return (
    <Dialog title={title} onClose={props.onClose}>
      <ConfirmActions {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
