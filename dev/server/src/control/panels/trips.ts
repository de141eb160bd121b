import type { Trip } from '@coldchain/contract';

import type { TripControls } from '../../fleet/measurements';
import { buildToggle, type Panel, type PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const CONTROL_LABELS: [keyof TripControls, string][] = [
  ['isHeld', 'Hold'],
  ['isWarm', 'Warm'],
  ['isFrontSilent', 'Silence front sensor'],
  ['isRearSilent', 'Silence rear sensor'],
];

function describeTrip({ number, status, pickup, stops }: Trip): string {
  const cities = stops.map(({ address, unloadedAt }) => address.city + (unloadedAt ? ' ✓' : ''));
  return `${number} · ${[pickup.city, ...cities].join(' → ')} · ${status}`;
}

function buildTripRow(trip: Trip & { controls: TripControls }): PanelRow {
  const { id: orderId, controls } = trip;
  const toggles = CONTROL_LABELS.map(([name, label]) => ({
    label,
    action: 'trip-controls',
    body: { orderId, controls: { [name]: !controls[name] } },
    isPressed: Boolean(controls[name]),
  }));

  return {
    text: describeTrip(trip),
    buttons: [{ label: 'Advance', action: 'advance-trip', body: { orderId } }, ...toggles],
  };
}

export function createTripsPanel({ fleet }: Simulation): Panel {
  return {
    title: 'Trips',
    hint: 'For a temperature alert, turn on Warm and skip 11 minutes.',
    listRows() {
      const { isAcceptingOffers, trips } = fleet.getState();
      const toggle = buildToggle(
        'Accept offers',
        'accept-offers',
        'isAcceptingOffers',
        isAcceptingOffers,
      );
      return [{ buttons: [toggle] }, ...trips.map(buildTripRow)];
    },
    actions: {
      'accept-offers': ({ isAcceptingOffers }: { isAcceptingOffers: boolean }) =>
        fleet.setAcceptingOffers(isAcceptingOffers),
      'advance-trip': ({ orderId }: { orderId: string }) => fleet.advanceTrip(orderId),
      'trip-controls': ({ orderId, controls }: { orderId: string; controls: TripControls }) =>
        fleet.updateControls(orderId, controls),
    },
    runTick: () => fleet.runTick(),
  };
}
