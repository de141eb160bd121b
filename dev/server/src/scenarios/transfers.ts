import type { CloseRequest, Trip, TransferRequest, Vehicle } from '@coldchain/contract';

import type { Stack } from '../stack';
import { registerVehicle } from './carriers';
import { createOperationsClient } from './operations';
import type { Shipment } from './shipments';

/** Registers an off-duty vehicle, transfers the order to it, and returns it. */
export async function transferToSpareVehicle(
  { carrier, params }: Shipment,
  overrides: Partial<TransferRequest> = {},
): Promise<Vehicle> {
  const vehicle = await registerVehicle(carrier, {
    available: false,
    driverName: '备用车司机',
    driverPhone: '10000000002',
  });
  const body = { vehicleId: vehicle.id, reason: '冷机故障', ...overrides };
  await carrier.api.transferOrder({ params, body });
  return vehicle;
}

export function closeShipment(
  stack: Stack,
  { params }: Shipment,
  request: Omit<CloseRequest, 'reason'>,
): Promise<Trip> {
  const body = { reason: '承运方失联', ...request };
  return createOperationsClient(stack).closeOrder({ params, body });
}
