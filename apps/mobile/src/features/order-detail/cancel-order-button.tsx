import type { Order } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { listCityCodes } from '../orders/order-text';
import { useOrderMutation } from '../orders/queries';
import { useOrderDetailStrings } from './strings';

/** Owns its mutation, so that it never reopens with an earlier refusal. */
function CancelOrderDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const t = useOrderDetailStrings();
  const api = useApi();
  const { formatRoute } = useFormat();
  const { id: orderId, number } = order;
  const route = formatRoute(listCityCodes(order));

  const cancelOrder = useOrderMutation(orderId, {
    sendRequest: () => api.cancelOrder({ params: { orderId } }),
    isApplied: ({ status }) => status === 'cancelled',
    describeSuccess: () => t('cancelDone', { number }),
    describeConflict: () => t('cancelTooLate', { number }),
  });

  return (
    <ConfirmDialog
      title={t('cancelTitle', { number })}
      message={t('cancelMessage', { route })}
      confirmLabel={t('cancel')}
      dismissLabel={t('keepOrder')}
      mutation={cancelOrder}
      onConfirm={() => cancelOrder.mutate()}
      onClose={onClose}
    />
  );
}

export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        label={t('cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CancelOrderDialog order={order} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
