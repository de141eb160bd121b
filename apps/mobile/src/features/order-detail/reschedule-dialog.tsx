import type { Order } from '@coldchain/contract';
import { planPickup, type PickupPlan, type PickupWindow } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useApi } from '../../api/services';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { getOrderLane } from '../orders/order-text';
import { useOrderMutation } from '../orders/queries';
import { PickupPicker } from '../timetable/pickup-picker';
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
  const { timetable } = useConfig();
  const lane = getOrderLane(order);
  const rescheduleOrder = useOrderMutation(order.id, {
    sendRequest: (body: PickupPlan) => api.rescheduleOrder({ params: { orderId: order.id }, body }),
    isApplied: isMatch,
    describeSuccess: () => t('rescheduleDone'),
    describeConflict: () => t('changeTooLate', { number: order.number }),
  });
  const [pickupWindow, setPickupWindow] = useState<PickupWindow | null>(null);
  const plan = pickupWindow && planPickup(timetable, lane, pickupWindow);

  return (
    <Dialog title={t('reschedule')} onClose={onClose}>
      <PickupPicker lane={lane} value={pickupWindow} onChange={setPickupWindow} />
      <SubmitButton
        label={t('confirmWindow')}
        mutation={rescheduleOrder}
        disabled={!plan}
        onPress={() => plan && rescheduleOrder.mutate(plan)}
      />
    </Dialog>
  );
}
