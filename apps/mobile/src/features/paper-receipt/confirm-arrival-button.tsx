import type { Order } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { useOrderMutation } from '../orders/queries';
import { usePaperReceiptStrings } from './strings';

function ConfirmArrivalDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const t = usePaperReceiptStrings();
  const api = useApi();
  const confirmArrival = useOrderMutation(order.id, {
    sendRequest: () => api.confirmPaperReceipt({ params: { orderId: order.id } }),
    isApplied: ({ paperReceipt }) => paperReceipt?.state === 'received',
    describeSuccess: () => t('confirmed'),
    describeConflict: () => t('confirmTooEarly'),
  });

  return (
    <Dialog title={t('confirmTitle')} onClose={onClose}>
      <Text color="neutral">{t('confirmMessage', { number: order.number })}</Text>
      <SubmitButton
        label={t('confirmLabel')}
        mutation={confirmArrival}
        onPress={() => confirmArrival.mutate()}
      />
    </Dialog>
  );
}

export function ConfirmArrivalButton({ order }: { order: Order }): ReactNode {
  const t = usePaperReceiptStrings();
  const [isOpen, setIsOpen] = useState(false);
  const variant = order.paperReceipt?.state === 'mailed' ? 'tinted' : 'plain';

  return (
    <>
      <Button variant={variant} label={t('confirm')} onPress={() => setIsOpen(true)} />
      {isOpen && <ConfirmArrivalDialog order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
