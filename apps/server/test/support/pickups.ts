import { acceptWithNewVehicle, bookOrder, createNoShowShipment } from '@coldchain/dev-server';

export const REASON = '制冷机故障';

export function releaseShipment({ carrier, params }, overrides = {}) {
  return carrier.api.releaseOrder({ params, body: { reason: REASON, ...overrides } });
}

/** Makes the shipment's vehicle available again, and returns its id. */
export async function putVehicleOnDuty({ carrier, params }) {
  const { vehicleId } = await carrier.api.getTrip({ params });
  await carrier.api.setVehicleAvailability({ params: { vehicleId }, body: { available: true } });
  return vehicleId;
}

/** Returns request samples by endpoint name. */
export async function createPickupSamples(stack, shipper, carrier) {
  async function createMatchedSample() {
    const params = { orderId: (await bookOrder(stack, shipper)).id };
    const { vehicleId } = await acceptWithNewVehicle(stack, carrier, params);
    return { ...params, vehicleId };
  }

  return {
    replaceVehicle: (await createNoShowShipment(stack, { shipper })).params,
    releaseOrder: await createMatchedSample(),
    rematchOrder: await createMatchedSample(),
    cancelOrderForOperations: await createMatchedSample(),
  };
}
