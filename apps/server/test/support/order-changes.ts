import {
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  proposeWeight,
  registerVehicle,
} from '@coldchain/dev-server';

import { getOrder } from './orders';

export const NANJING = buildAddress(CITY_CODES.nanjing, { text: '江宁冷库 5 号门' });
export const SUZHOU = buildAddress(CITY_CODES.suzhou);

/** Costs ¥230.00 over 200 km. The default dedicated load costs ¥5.98 per km. */
export const SHARED_LOAD = { serviceType: 'consolidated', weightKg: 1000, volumeM3: 2 };

/** A leg is 300 km to Nanjing, 100 km to Suzhou, and otherwise 200 km, at 60 km/h. */
export function setLegDistances(stack) {
  stack.distanceProvider.measureLeg = async (_from, to) => {
    const distanceKm = { [NANJING.lat]: 300, [SUZHOU.lat]: 100 }[to.lat] ?? 200;
    return { distanceKm, durationSec: distanceKm * 60, estimated: false };
  };
}

/** A matched order over 200 km. Its vehicle is available, and defaults to 6.8 m and 8,000 kg. */
export async function createChangeableShipment(stack, orderOverrides = {}, vehicleOverrides = {}) {
  setLegDistances(stack);
  const shipment = await createMatchedShipment(stack, orderOverrides);
  await registerVehicle(shipment.carrier, { plate: shipment.order.plate, ...vehicleOverrides });
  return shipment;
}

export async function changeWeight(shipment, weightKg) {
  await shipment.shipper.api.acceptWeightChange(await proposeWeight(shipment, weightKg));
  return getOrder(shipment);
}

export const getLatestChange = async ({ shipper, params }) =>
  (await shipper.api.listOrderChanges({ params }))[0];
