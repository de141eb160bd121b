import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { useOrderMutation } from '../orders/queries';
import { useOrderDetailStrings } from './strings';

export function CancelOrderButton({ orderId }: { orderId: string }): ReactNode {
  const t = useOrderDetailStrings();
  const cancelOrder = useOrderMutation(useApi().cancelOrder);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        label={t('cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('cancelTitle')}
          message={t('cancelMessage')}
          confirmLabel={t('cancel')}
          dismissLabel={t('keepOrder')}
          mutation={cancelOrder}
          onConfirm={() => cancelOrder.mutate({ params: { orderId } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
