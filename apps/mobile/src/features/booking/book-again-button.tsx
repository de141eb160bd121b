import type { Order } from '@coldchain/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, IconButton } from '../../ui/button';
import { SPACING } from '../../ui/theme';
import { useBookAgain } from './book-again';
import { useBookingStrings } from './strings';

/** In a narrower header, the label would wrap the title. */
const MIN_WIDTH_FOR_LABEL = 360;

export function BookAgainButton({ order }: { order: Order }): ReactNode {
  const t = useBookingStrings();
  const { bookAgain, confirmDialog } = useBookAgain();
  const { width, fontScale } = useWindowDimensions();
  const props = { label: t('bookAgain'), onPress: (): void => bookAgain(order) };

  return (
    <>
      {width / fontScale < MIN_WIDTH_FOR_LABEL ? (
        <IconButton {...props} icon={Repeat} color="primary" />
      ) : (
        <Button {...props} variant="plain" style={styles.button} />
      )}
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.xs } });
