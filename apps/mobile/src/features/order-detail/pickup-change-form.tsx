import type { Order, PickupChange } from '@coldchain/contract';
import { isAppointmentBeforePickup, planPickup } from '@coldchain/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useServerTime } from '../../api/server-clock';
import { SubmitButton } from '../../ui/submit-button';
import { AppointmentField } from '../arrivals/appointment-field';
import { LateAppointmentBanner } from '../arrivals/late-appointment-banner';
import { LatestArrivalField } from '../arrivals/latest-arrival-field';
import { getOrderLane } from '../orders/order-text';
import { resolvePickupChoice, type PickupChoice } from '../orders/pickup-choice';
import { PickupPicker } from '../timetable/pickup-picker';

interface PickupChangeFormProps {
  order: Order;
  submitLabel: string;
  mutation: UseMutationResult<Order, Error, PickupChange>;
}

export function isPickupChangeApplied(order: Order, change: PickupChange): boolean {
  return order.windowStart === change.windowStart && order.windowEnd === change.windowEnd;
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
  const bookedAppointmentAt = order.warehouseDelivery?.appointmentAt;
  const [appointmentAt, setAppointmentAt] = useState(bookedAppointmentAt);
  const window = resolvePickupChoice(choice, lane, useServerTime());
  const plan = window ? planPickup(timetable, lane, window) : undefined;

  return (
    <>
      <PickupPicker
        lane={lane}
        legDurationsSec={order.legDurationsSec}
        value={choice}
        onChange={setChoice}
      />
      {Boolean(order.latestArrivalAt) && (
        <LatestArrivalField
          pickup={plan}
          legDurationsSec={order.legDurationsSec}
          value={latestArrivalAt}
          onChange={setLatestArrivalAt}
        />
      )}
      {bookedAppointmentAt !== undefined && (
        <AppointmentField
          pickup={plan}
          legDurationsSec={order.legDurationsSec}
          value={appointmentAt}
          onChange={setAppointmentAt}
        />
      )}
      <LateAppointmentBanner
        pickup={plan}
        legDurationsSec={order.legDurationsSec}
        appointmentAt={appointmentAt}
      />
      <SubmitButton
        label={submitLabel}
        mutation={mutation}
        disabled={!plan || isAppointmentBeforePickup(appointmentAt, plan)}
        onPress={() =>
          plan &&
          mutation.mutate({ ...plan, latestArrivalAt, appointmentAt: appointmentAt ?? null })
        }
      />
    </>
  );
}
