import type { Order, PickupChange } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useApi } from '../../api/services';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { useOrderMutation } from '../orders/queries';
import { useMatchStrings } from './match-strings';
import { useNoShowStrings } from './no-show-strings';
import { isPickupChangeApplied, PickupChangeForm } from './pickup-change-form';

export type NoShowAction = 'replaceVehicle' | 'reschedule';

interface NoShowDialogProps {
  order: Order;
  action: NoShowAction;
  onClose: () => void;
}

export function NoShowDialog({ order, action, onClose }: NoShowDialogProps): ReactNode {
  const t = useNoShowStrings();
  const matchStrings = useMatchStrings();
  const api = useApi();

  const sendWindow = action === 'reschedule' ? api.rescheduleOrder : api.replaceVehicle;
  const changeWindow = useOrderMutation(order.id, {
    sendRequest: (body: PickupChange) => sendWindow({ params: { orderId: order.id }, body }),
    isApplied: isPickupChangeApplied,
    describeSuccess({ plate }) {
      if (action === 'replaceVehicle') return t('searchStarted');
      return plate && plate === order.plate ? t('vehicleKept', { plate }) : t('vehicleReplaced');
    },
    describeConflict: () => matchStrings('changeTooLate', { number: order.number }),
  });

  return (
    <Dialog title={t(action)} onClose={onClose}>
      <Text color="neutral">{t(`${action}Detail`, { plate: order.plate ?? '' })}</Text>
      <PickupChangeForm order={order} submitLabel={t(`${action}Confirm`)} mutation={changeWindow} />
    </Dialog>
  );
}
