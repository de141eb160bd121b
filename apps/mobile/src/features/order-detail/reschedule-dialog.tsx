import type { Order } from '@coldchain/contract';
import type { PickupWindow } from '@coldchain/domain';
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
  const rescheduleOrder = useOrderMutation(useApi().rescheduleOrder);
  const [pickupWindow, setPickupWindow] = useState<PickupWindow | null>(null);

  return (
    <Dialog title={t('reschedule')} onClose={onClose}>
      <WindowPicker value={pickupWindow} onChange={setPickupWindow} />
      <SubmitButton
        label={t('confirmWindow')}
        mutation={rescheduleOrder}
        disabled={!pickupWindow}
        onPress={() =>
          pickupWindow &&
          rescheduleOrder.mutate({ params: { orderId: order.id }, body: pickupWindow })
        }
      />
    </Dialog>
  );
}
