import type { Order } from '@coldchain/contract';
import {
  planPickup,
  suggestEarliestWindow,
  type PickupPlan,
  type PickupWindow,
} from '@coldchain/domain';
import isMatch from 'lodash/isMatch';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { useApi } from '../../api/services';
import { ChoiceCard } from '../../ui/choice-card';
import { Dialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import { getOrderLane, useOrderText } from '../orders/order-text';
import { useOrderMutation } from '../orders/queries';
import { PickupPicker } from '../timetable/pickup-picker';
import { useMatchStrings } from './match-strings';
import { useNoShowStrings } from './no-show-strings';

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
  const { timetable } = useConfig();
  const lane = getOrderLane(order);
  const { formatWindow } = useOrderText();
  const earliestWindow = suggestEarliestWindow(useServerTime());
  const [isEarliest, setIsEarliest] = useState(!lane);
  const [pickedWindow, setPickedWindow] = useState<PickupWindow | null>(null);
  const pickupWindow = isEarliest ? earliestWindow : pickedWindow;
  const plan = pickupWindow && planPickup(timetable, lane, pickupWindow);

  const sendWindow = action === 'reschedule' ? api.rescheduleOrder : api.replaceVehicle;
  const changeWindow = useOrderMutation(order.id, {
    sendRequest: (body: PickupPlan) => sendWindow({ params: { orderId: order.id }, body }),
    isApplied: isMatch,
    describeSuccess({ plate }) {
      if (action === 'replaceVehicle') return t('searchStarted');
      return plate && plate === order.plate ? t('vehicleKept', { plate }) : t('vehicleReplaced');
    },
    describeConflict: () => matchStrings('changeTooLate', { number: order.number }),
  });

  return (
    <Dialog title={t(action)} onClose={onClose}>
      <Text color="neutral">{t(`${action}Detail`, { plate: order.plate ?? '' })}</Text>
      {!lane && (
        <Column role="radiogroup" aria-label={t('window')} gap="sm">
          <Caption bold>{t('window')}</Caption>
          <ChoiceCard isSelected={isEarliest} onPress={() => setIsEarliest(true)}>
            <Column fill>
              <Text bold>{t('earliest')}</Text>
              <Caption>{formatWindow(earliestWindow)}</Caption>
            </Column>
          </ChoiceCard>
          <ChoiceCard isSelected={!isEarliest} onPress={() => setIsEarliest(false)}>
            <Column fill>
              <Text bold>{t('later')}</Text>
            </Column>
          </ChoiceCard>
        </Column>
      )}
      {!isEarliest && <PickupPicker lane={lane} value={pickedWindow} onChange={setPickedWindow} />}
      <SubmitButton
        label={t(`${action}Confirm`)}
        mutation={changeWindow}
        disabled={!plan}
        onPress={() => plan && changeWindow.mutate(plan)}
      />
    </Dialog>
  );
}
