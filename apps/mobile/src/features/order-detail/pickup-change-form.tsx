import type { Order, PickupChange } from '@coldchain/contract';
import { planPickup } from '@coldchain/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { SubmitButton } from '../../ui/submit-button';
import { LatestArrivalField } from '../arrivals/latest-arrival-field';
import { getOrderLane } from '../orders/order-text';
import { resolvePickupChoice, type PickupChoice } from '../orders/pickup-choice';
import { PickupPicker } from '../timetable/pickup-picker';

interface PickupChangeFormProps {
  order: Order;
  submitLabel: string;
  mutation: UseMutationResult<Order, Error, PickupChange>;
}

export function PickupChangeForm({
  order,
  submitLabel,
  mutation,
}: PickupChangeFormProps): ReactNode {
  const { timetable } = useConfig();
  const lane = getOrderLane(order);
  const [choice, setChoice] = useState<PickupChoice>('now');
  const [latestArrivalAt, setLatestArrivalAt] = useState(order.latestArrivalAt ?? null);
  const window = resolvePickupChoice(choice, lane, useServerTime());
  const plan = window ? planPickup(timetable, lane, window) : undefined;

  return (
    <>
      <PickupPicker lane={lane} value={choice} onChange={setChoice} />
      {Boolean(order.latestArrivalAt) && (
        <LatestArrivalField
          pickup={plan}
          legDurationsSec={order.legDurationsSec}
          value={latestArrivalAt}
          onChange={setLatestArrivalAt}
        />
      )}
      <SubmitButton
        label={submitLabel}
        mutation={mutation}
        disabled={!plan}
        onPress={() => plan && mutation.mutate({ ...plan, latestArrivalAt })}
      />
    </>
  );
}
