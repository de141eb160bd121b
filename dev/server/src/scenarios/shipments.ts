import type { Order, OrderRequest } from '@coldchain/contract';

import type { Stack } from '../stack';
import { createCarrierFor, type Carrier } from './carriers';
import { buildOrderRequest } from './orders';
import { signInShipper, type Shipper } from './shippers';

export interface Shipment {
  shipper: Shipper;
  carrier: Carrier;
  order: Order;
  /** The path parameters of the order's endpoints. */
  params: { orderId: string };
}

export type ShipmentOptions = Partial<OrderRequest> & { shipper?: Shipper };

export async function createMatchedShipment(
  stack: Stack,
  { shipper: existingShipper, ...overrides }: ShipmentOptions = {},
): Promise<Shipment> {
  const shipper = existingShipper ?? (await signInShipper(stack));
  const request = await buildOrderRequest(stack, shipper, overrides);
  const carrier = await createCarrierFor(stack, request);
  const params = { orderId: (await shipper.api.bookOrder({ body: request })).id };
  await stack.server.worker.drain();

  const { items: offers } = await carrier.api.listOffers({ query: {} });
  const offer = offers.find(({ orderId }) => orderId === params.orderId);
  if (!offer) throw new Error(`Order ${params.orderId} was not offered to carrier ${carrier.id}`);

  await carrier.api.acceptOffer({ params: { offerId: offer.id } });
  // Keeps this vehicle from taking the offers of later shipments.
  await carrier.api.setVehicleAvailability({
    params: { vehicleId: offer.vehicleId },
    body: { available: false },
  });
  return { shipper, carrier, params, order: await shipper.api.getOrder({ params }) };
}

export async function createShipmentInTransit(
  stack: Stack,
  options?: ShipmentOptions,
): Promise<Shipment> {
  const { shipper, carrier, params } = await createMatchedShipment(stack, options);
  await carrier.api.recordPickup({ params });
  await carrier.api.recordDeparture({ params });
  return { shipper, carrier, params, order: await shipper.api.getOrder({ params }) };
}

export async function unloadShipment({
  shipper,
  carrier,
  order,
  params,
}: Shipment): Promise<Shipment> {
  for (const { seq } of order.stops)
    await carrier.api.recordUnloading({ params: { ...params, seq } });
  return { shipper, carrier, params, order: await shipper.api.getOrder({ params }) };
}

export async function createUnloadedShipment(
  stack: Stack,
  options?: ShipmentOptions,
): Promise<Shipment> {
  return unloadShipment(await createShipmentInTransit(stack, options));
}

export async function payShipment(
  stack: Stack,
  { shipper, carrier, params }: Shipment,
): Promise<Shipment> {
  const payment = await shipper.api.startPayment({ params });
  await stack.paymentGateway.approvePayment(payment.providerRef);
  await shipper.api.confirmPayment({ params: { paymentId: payment.id } });
  return { shipper, carrier, params, order: await shipper.api.getOrder({ params }) };
}

export async function createSettledShipment(
  stack: Stack,
  options?: ShipmentOptions,
): Promise<Shipment> {
  return payShipment(stack, await createUnloadedShipment(stack, options));
}
