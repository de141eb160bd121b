import type { ApiClient, Trip, Vehicle, VehicleRequest } from '@coldchain/contract';
import { CLOSE_OUTCOMES, isOnBoard, type CloseOutcome } from '@coldchain/domain';
import omit from 'lodash/omit';
import random from 'lodash/random';

import { findVehicle } from '../../fleet/find-vehicle';
import type { Panel, PanelRow } from '../panel';
import type { Simulation } from '../simulation';

const RESCUE_TICKS = 30;
const TRANSFER_REASON = '冷机故障。The refrigeration unit failed.';
const CLOSE_REASONS: Record<CloseOutcome, string> = {
  delivered: '收货人确认已收货。The consignee confirmed the delivery.',
  lost: '车辆发生事故，货物全损。The load was destroyed in an accident.',
};

/** Registers the order's vehicle again, with a new driver and with `overrides`. */
async function registerWithNewDriver(
  api: ApiClient,
  orderId: string,
  overrides: Partial<VehicleRequest> = {},
): Promise<Vehicle> {
  const { lat, lng, ...vehicle } = await findVehicle(
    api,
    await api.getTrip({ params: { orderId } }),
  );
  const serial = random(10_000, 99_999);

  return api.registerVehicle({
    body: {
      ...omit(vehicle, 'id'),
      driverName: `模拟司机 ${serial}`,
      driverPhone: `100000${serial}`,
      location: { lat, lng, datum: 'bd09' },
      ...overrides,
    },
  });
}

function buildTripRow({ id: orderId, number, status }: Trip, isBrokenDown: boolean): PanelRow {
  const closeButtons = CLOSE_OUTCOMES.map((outcome) => ({
    label: `Close as ${outcome}`,
    action: 'close-order',
    body: { orderId, outcome },
  }));

  return {
    text: number,
    buttons: [
      isBrokenDown
        ? { label: 'Send spare truck', action: 'send-spare-truck', body: { orderId } }
        : { label: 'Break down', action: 'break-down', body: { orderId } },
      { label: 'Change driver', action: 'change-driver', body: { orderId } },
      ...(isOnBoard(status) ? closeButtons : []),
    ],
  };
}

export function createBreakdownsPanel({ fleet, carrierApi, operationsApi }: Simulation): Panel {
  const remainingTicksByOrderId = new Map<string, number>();

  async function transferToSpareVehicle(orderId: string): Promise<void> {
    remainingTicksByOrderId.delete(orderId);
    const serial = random(10_000, 99_999);
    const { id: vehicleId } = await registerWithNewDriver(carrierApi, orderId, {
      plate: `试S${serial}`,
      available: false,
    });
    const body = { vehicleId, reason: TRANSFER_REASON };

    fleet.updateTrip(await carrierApi.transferOrder({ params: { orderId }, body }));
    await fleet.updateControls(orderId, {
      isHeld: false,
      isWarm: false,
      sensorPrefix: `S${serial}-`,
    });
  }

  return {
    title: 'Breakdowns',
    hint: 'A truck that breaks down stops and warms up. Its carrier sends a spare truck after 30 seconds.',
    listRows: () =>
      fleet
        .getState()
        .trips.map((trip) => buildTripRow(trip, remainingTicksByOrderId.has(trip.id))),
    actions: {
      'break-down'({ orderId }: { orderId: string }) {
        remainingTicksByOrderId.set(orderId, RESCUE_TICKS);
        return fleet.updateControls(orderId, { isHeld: true, isWarm: true });
      },
      'send-spare-truck': ({ orderId }: { orderId: string }) => transferToSpareVehicle(orderId),
      'change-driver': ({ orderId }: { orderId: string }) =>
        registerWithNewDriver(carrierApi, orderId),
      'close-order': ({ orderId, outcome }: { orderId: string; outcome: CloseOutcome }) =>
        operationsApi.closeOrder({
          params: { orderId },
          body: { outcome, reason: CLOSE_REASONS[outcome] },
        }),
    },
    async runTick() {
      for (const [orderId, remainingTicks] of remainingTicksByOrderId) {
        if (remainingTicks > 0) remainingTicksByOrderId.set(orderId, remainingTicks - 1);
        else await transferToSpareVehicle(orderId);
      }
    },
  };
}
