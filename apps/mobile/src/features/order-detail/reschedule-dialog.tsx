import type { Order } from '@coldchain/contract';
import type { PickupWindow } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { useOrderMutation } from '../orders/queries';
import { WindowPicker } from '../orders/window-picker';
import { useMatchStrings } from './match-strings';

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
    sendRequest: (body: PickupWindow) =>
      api.rescheduleOrder({ params: { orderId: order.id }, body }),
    isApplied: isMatch,
    describeSuccess: () => t('rescheduleDone'),
    describeConflict: () => t('changeTooLate', { number: order.number }),
  });
  const [pickupWindow, setPickupWindow] = useState<PickupWindow | null>(null);

  return (
    <Dialog title={t('reschedule')} onClose={onClose}>
      <WindowPicker value={pickupWindow} onChange={setPickupWindow} />
      <SubmitButton
        label={t('confirmWindow')}
        mutation={rescheduleOrder}
        disabled={!pickupWindow}
        onPress={() => pickupWindow && rescheduleOrder.mutate(pickupWindow)}
      />
    </Dialog>
  );
}
