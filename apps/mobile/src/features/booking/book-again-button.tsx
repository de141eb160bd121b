import type { Order } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { useBookAgain } from './book-again';
import { useBookingStrings } from './strings';

export function BookAgainButton({ order }: { order: Order }): ReactNode {
  const t = useBookingStrings();
  const { bookAgain, confirmDialog } = useBookAgain();

  return (
    <>
      <Button variant="plain" label={t('bookAgain')} onPress={() => bookAgain(order)} />
      {confirmDialog}
    </>
  );
}
