/** Drives a stack through its HTTP API. Used by the replay command, tests and benchmarks. */
import { randomUUID } from 'node:crypto';

import type {
  ApiClient,
  Order,
  OrderRequest,
  Session,
  Vehicle,
  VehicleRequest,
} from '@coldchain/contract';
import { pricingFields } from '@coldchain/contract';
import {
  addMs,
  applyCoupon,
  getCenterPlace,
  HOUR,
  sumPriceLines,
  type Address,
} from '@coldchain/domain';
import pick from 'lodash/pick';
import uniqueId from 'lodash/uniqueId';

import { DEV_SETTINGS, type Stack } from './stack';

export const CITY_CODES = {
  beijing: '110100',
  shanghai: '310100',
  nanjing: '320100',
  suzhou: '320500',
  hangzhou: '330100',
  lhasa: '540100',
};

export interface Shipper extends Session {
  api: ApiClient;
}

export interface Carrier {
  id: string;
  key: string;
  keyId: string;
  api: ApiClient;
}

export interface Shipment {
  shipper: Shipper;
  carrier: Carrier;
  order: Order;
  /** The path parameters of the order's endpoints. */
  params: { orderId: string };
}

type ShipmentOptions = Partial<OrderRequest> & { shipper?: Shipper };

export function generatePhone(): string {
  return `139${uniqueId().padStart(8, '0')}`;
}

export function buildAddress(cityCode: string, overrides: Partial<Address> = {}): Address {
  const contact = { contactName: '仓库值班', contactPhone: '10000000000' };
  return { ...getCenterPlace(cityCode), text: '冷链物流园 1 号库', ...contact, ...overrides };
}

export async function signInShipper(stack: Stack, phone = generatePhone()): Promise<Shipper> {
  const guest = stack.createClient();
  await guest.sendSignInCode({ body: { phone } });

  const session = await guest.signIn({
    body: { phone, code: stack.smsSender.getLatestCode(phone), privacyConsent: true },
  });
  return { ...session, api: stack.createClient(session.token) };
}

export function createOperationsClient(stack: Stack): ApiClient {
  return stack.createClient(DEV_SETTINGS.operationsKey);
}

export async function createCarrier(stack: Stack, name = 'Test carrier'): Promise<Carrier> {
  const operations = createOperationsClient(stack);
  const { id } = await operations.createCarrier({ body: { name } });
  const { id: keyId, key } = await operations.createCarrierKey({ params: { carrierId: id } });
  return { id, key, keyId, api: stack.createClient(key) };
}

/** Defaults to a 6.8 m freezer truck in Shanghai. */
export function registerVehicle(
  carrier: Carrier,
  overrides: Partial<VehicleRequest> = {},
): Promise<Vehicle> {
  const { lat, lng } = getCenterPlace(CITY_CODES.shanghai);

  return carrier.api.registerVehicle({
    body: {
      plate: `沪D${uniqueId().padStart(5, '0')}`,
      lengthM: 6.8,
      coldestBand: 'frozen',
      payloadKg: 8000,
      volumeM3: 35,
      driverName: '测试司机',
      driverPhone: '10000000001',
      available: true,
      location: { lat, lng, datum: 'bd09' },
      ...overrides,
    },
  });
}

/** Defaults to a dedicated frozen load from Shanghai to Hangzhou, at the price the server quotes. */
export async function buildOrderRequest(
  stack: Stack,
  shipper: Shipper,
  overrides: Partial<OrderRequest> = {},
): Promise<OrderRequest> {
  const request: Omit<OrderRequest, 'expectedTotalFen'> = {
    requestId: randomUUID(),
    serviceType: 'dedicated',
    pickup: buildAddress(CITY_CODES.shanghai),
    stops: [buildAddress(CITY_CODES.hangzhou)],
    goodsCategory: 'frozen_food',
    tempBand: 'frozen',
    weightKg: 4000,
    volumeM3: 15,
    pieces: 200,
    vehicleLengthM: 6.8,
    windowStart: addMs(stack.clock.now(), HOUR),
    windowEnd: addMs(stack.clock.now(), 8 * HOUR),
    declaredValueFen: null,
    receiptReturn: false,
    warehouseDelivery: null,
    reference: null,
    couponId: null,
    ...overrides,
  };

  const pricingKeys = Object.keys(pricingFields) as (keyof typeof pricingFields)[];
  const quote = await shipper.api.createQuote({
    body: pick(request, 'pickup', 'stops', ...pricingKeys),
  });
  const coupon = (await shipper.api.listCoupons()).find(({ id }) => id === request.couponId);
  return {
    expectedTotalFen: sumPriceLines(applyCoupon(quote.priceLines, coupon ?? null)),
    ...request,
  };
}

export async function bookOrder(
  stack: Stack,
  shipper: Shipper,
  overrides: Partial<OrderRequest> = {},
): Promise<Order> {
  const order = await shipper.api.bookOrder({
    body: await buildOrderRequest(stack, shipper, overrides),
  });
  await stack.server.worker.drain();
  return order;
}

/** Registers a new carrier with a vehicle that fits `request` exactly, at its pickup address. */
export async function createCarrierFor(
  stack: Stack,
  request: Pick<OrderRequest, 'pickup' | 'vehicleLengthM' | 'tempBand' | 'weightKg' | 'volumeM3'>,
): Promise<Carrier> {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier, {
    lengthM: request.vehicleLengthM ?? 6.8,
    coldestBand: request.tempBand,
    payloadKg: request.weightKg,
    volumeM3: request.volumeM3,
    location: { lat: request.pickup.lat, lng: request.pickup.lng, datum: 'bd09' },
  });
  return carrier;
}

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
