import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonStrings } from '../i18n/common-strings';
import { Button, IconButton } from './button';
import { Column, Row } from './layout';
import { CONTENT_STYLE } from './screen';
import { PendingRequestContext, SubmitButton, type MutationState } from './submit-button';
import { Heading, Text } from './text';
import { MAX_CONTENT_WIDTH, RADII, SPACING, useTheme } from './theme';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that shows while it is mounted and its screen is on top. It cannot be closed while
 * its request is on its way.
 */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const t = useCommonStrings();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const [isPending, setIsPending] = useState(false);

  function requestClose(): void {
    if (!isPending) onClose();
  }

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Column style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
          <Row spread style={styles.header}>
            <Heading size="title">{title}</Heading>
            <IconButton label={t('close')} icon={X} disabled={isPending} onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={CONTENT_STYLE} keyboardShouldPersistTaps="handled">
            <PendingRequestContext value={setIsPending}>{children}</PendingRequestContext>
          </ScrollView>
        </Column>
      </KeyboardAvoidingView>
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

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(4, 10, 20, 0.6)',
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  header: { padding: SPACING.sm, paddingBottom: 0, paddingLeft: SPACING.lg },
});
