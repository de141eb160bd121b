import type { Order, PickupChange } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import { Dialog } from '../../ui/dialog';
import { useOrderMutation } from '../orders/queries';
import { useMatchStrings } from './match-strings';
import { isPickupChangeApplied, PickupChangeForm } from './pickup-change-form';

export function RescheduleDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const t = useMatchStrings();
  const api = useApi();
  const rescheduleOrder = useOrderMutation(order.id, {
    sendRequest: (body: PickupChange) =>
      api.rescheduleOrder({ params: { orderId: order.id }, body }),
    isApplied: isPickupChangeApplied,
    describeSuccess: () => t('rescheduleDone'),
    describeConflict: () => t('changeTooLate', { number: order.number }),
  });

  return (
    <Dialog title={t('reschedule')} onClose={onClose}>
      <PickupChangeForm order={order} submitLabel={t('confirmWindow')} mutation={rescheduleOrder} />
    </Dialog>
  );
}
