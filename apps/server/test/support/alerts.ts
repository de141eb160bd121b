import { createShipmentInTransit, generatePhone, reportReadings } from '@coldchain/dev-server';
import { getElapsedMs, MINUTE } from '@coldchain/domain';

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
