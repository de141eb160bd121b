import { registerVehicle } from '@coldchain/dev-server';

import { getTimeAtMinute } from './temperature';

export const listAssignments = ({ shipper, params }) => shipper.api.listAssignments({ params });

export const getVehicleId = async ({ carrier, params }) =>
  (await carrier.api.getTrip({ params })).vehicleId;

export const registerSpareVehicle = ({ carrier }, overrides = {}) =>
  registerVehicle(carrier, { available: false, ...overrides });

/** Without `minute`, the request has no `at`. */
export function transferShipment({ carrier, params }, vehicleId, minute) {
  const at = minute === undefined ? undefined : getTimeAtMinute(minute);
  return carrier.api.transferOrder({ params, body: { vehicleId, reason: '冷机故障', at } });
}
