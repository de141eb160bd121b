import type { Order } from '@coldchain/contract';
import { canChangeAddress, canEditContact } from '@coldchain/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/theme';
import { useChangeText } from './change-text';
import { ContactDialog } from './contact-dialog';
import { useChangeStrings } from './strings';

/** Buttons for a row: what can still be changed at the stop `stopSeq`, or at the pickup if that is null. */
export function AddressActions({
  order,
  stopSeq,
}: {
  order: Order;
  stopSeq: number | null;
}): ReactNode {
  const t = useChangeStrings();
  const navigation = useAppNavigation();
  const target = useChangeText().formatTarget(order, stopSeq);
  const [isEditingContact, setIsEditingContact] = useState(false);
  if (!canEditContact(order, stopSeq)) return null;

  function renderButton(action: string, onPress: () => void): ReactNode {
    return (
      <Button
        variant="plain"
        label={action}
        aria-label={t('actionOn', { action, target })}
        style={styles.button}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      {renderButton(t('editContact'), () => setIsEditingContact(true))}
      {canChangeAddress(order, stopSeq) &&
        !order.pendingChangeKind &&
        renderButton(t('changeAddress'), () =>
          navigation.navigate('ChangeAddress', {
            orderId: order.id,
            slot: String(stopSeq ?? 'pickup'),
          }),
        )}
      {isEditingContact && (
        <ContactDialog order={order} stopSeq={stopSeq} onClose={() => setIsEditingContact(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0, marginRight: SPACING.lg } });
