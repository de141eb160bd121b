import {
  createCarrier,
  createShipmentInTransit,
  generatePhone,
  registerVehicle,
  reportReadings,
} from '@coldchain/dev-server';
import { getElapsedMs, MINUTE } from '@coldchain/domain';

import { bookOrders, listOffers, toOfferParams } from './offers';

export const listAlerts = ({ shipper, params }) => shipper.api.listOrderAlerts({ params });

/** Reports an excursion that starts now and has recovered 12 minutes later, when it alerts. */
export function reportExcursion(stack, shipment, celsius = -12) {
  const startMinute = getElapsedMs(shipment.order.pickedUpAt, stack.clock.now()) / MINUTE + 0.5;

  return reportReadings(stack, shipment, [
    [startMinute, celsius],
    [startMinute + 11, celsius],
    [startMinute + 11.5, -20],
  ]);
}

export async function createAlertedShipment(stack, options) {
  const shipment = await createShipmentInTransit(stack, options);
  await reportExcursion(stack, shipment);
  return shipment;
}

export async function acknowledgeAllAlerts({ shipper, params }, note) {
  const alertIds = (await shipper.api.listOrderAlerts({ params })).map(({ id }) => id);
  return shipper.api.acknowledgeAlerts({ params, body: { alertIds, note } });
}

export async function addSecondContact(stack, shipper, phone = generatePhone()) {
  await shipper.api.sendSecondContactCode({ body: { phone } });
  const code = stack.smsSender.getLatestCode(phone);
  await shipper.api.confirmSecondContact({ body: { phone, code } });
  return phone;
}

export function listAlertSms(stack) {
  return stack.smsSender.outbox.filter(({ template }) => template === 'temperature_alert');
}

export async function advanceMinutes(stack, ...steps) {
  for (const minutes of steps) await stack.advanceTime(minutes * MINUTE);
}

export const listNotifications = ({ shipper, params }) =>
  shipper.api.listAlertNotifications({ params });

/** One truck in transit with an order of each of `shippers`. */
export async function createSharedTruck(stack, shippers) {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  const load = { serviceType: 'consolidated', vehicleLengthM: null, weightKg: 100, volumeM3: 0.5 };
  const bookings = [];

  for (const shipper of shippers) {
    const [order] = await bookOrders(stack, shipper, 1, load);
    await stack.server.worker.drain();
    const [offer] = await listOffers(carrier);
    await carrier.api.acceptOffer(toOfferParams(offer));
    bookings.push({ shipper, carrier, params: { orderId: order.id } });
  }
  return Promise.all(
    bookings.map(async (booking) => {
      const { shipper, params } = booking;
      await carrier.api.recordPickup({ params });
      return { ...booking, order: await shipper.api.getOrder({ params }) };
    }),
  );
}

/** Reports an excursion that alerts 11 minutes after the pickup, and continues. */
export function reportOngoingExcursion(stack, shipment) {
  return reportReadings(stack, shipment, [
    [0, -12],
    [11, -12],
  ]);
}
