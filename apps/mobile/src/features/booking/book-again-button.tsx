import type { Order } from '@coldchain/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { SPACING } from '../../ui/theme';
import { useBookAgain } from './book-again';
import { useBookingStrings } from './strings';

export function BookAgainButton({ order }: { order: Order }): ReactNode {
  const t = useBookingStrings();
  const { bookAgain, confirmDialog } = useBookAgain();

  return (
    <>
      <Button
        variant="plain"
        label={t('bookAgain')}
        style={styles.button}
        onPress={() => bookAgain(order)}
      />
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.xs } });
