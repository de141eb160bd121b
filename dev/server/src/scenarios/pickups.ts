import type { Offer } from '@coldchain/contract';
import { addMs, computeNoShowDeadline, MINUTE } from '@coldchain/domain';
import find from 'lodash/find';

import type { Stack } from '../stack';
import { registerVehicle, type Carrier } from './carriers';
import { createMatchedShipment, type Shipment, type ShipmentOptions } from './shipments';

/** Moves the clock 32 minutes forward. The vehicle is off duty, as after `createMatchedShipment`. */
export async function createNoShowShipment(
  stack: Stack,
  options: ShipmentOptions = {},
): Promise<Shipment> {
  const now = stack.clock.now();
  const window = { windowStart: addMs(now, MINUTE), windowEnd: addMs(now, 2 * MINUTE) };
  const { shipper, carrier, params } = await createMatchedShipment(stack, {
    ...options,
    ...window,
  });

  await stack.clock.setTime(computeNoShowDeadline(window));
  await stack.server.worker.drain();
  return { shipper, carrier, params, order: await shipper.api.getOrder({ params }) };
}

/** Moves the clock to the waiting order's next search, and returns the offer that was accepted. */
export async function acceptWithNewVehicle(
  { clock, server }: Stack,
  carrier: Carrier,
  { orderId }: Shipment['params'],
): Promise<Offer> {
  const { id: vehicleId } = await registerVehicle(carrier);
  // A search in progress would schedule the next one from the new time.
  await server.worker.drain();
  await clock.setTime(addMs(clock.now(), MINUTE));
  await server.worker.drain();

  const { items: offers } = await carrier.api.listOffers({ query: {} });
  const offer = find(offers, { orderId, vehicleId });
  if (!offer) throw new Error(`Order ${orderId} was not offered to vehicle ${vehicleId}`);

  await carrier.api.acceptOffer({ params: { offerId: offer.id } });
  await carrier.api.setVehicleAvailability({ params: { vehicleId }, body: { available: false } });
  return offer;
}
