import { addMs, HOUR } from '@coldchain/domain';

import {
  bookOrder,
  buildAddress,
  buildOrderRequest,
  CITY_CODES,
  createCarrierFor,
  createOperationsClient,
  createShipmentInTransit,
  payShipment,
  registerVehicle,
  reportReadings,
  sendGatewayCallback,
  unloadShipment,
  uploadReceipt,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';
import { callInvoiceEndpoints } from './invoices';

const MAX_MESSAGE_SEQ = 1_000_000;

/** Takes one order from booking to its invoice, and has another declined and cancelled. */
export async function callLifecycleEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const { api } = shipper;
  const shipment = await createShipmentInTransit(stack, { shipper });
  const { carrier, params } = shipment;

  await reportReadings(stack, shipment, [
    [0, -12],
    [11, -12],
  ]);
  const { lat, lng } = shipment.order.pickup;
  await carrier.api.ingestPositions({
    body: { positions: [{ ...params, at: stack.clock.now(), lat, lng, datum: 'bd09' }] },
  });
  const report = { plate: shipment.order.plate ?? '', at: stack.clock.now() };
  await carrier.api.ingestReports({
    body: {
      reports: [{ ...report, position: { lat, lng, datum: 'bd09' }, temperatures: { T1: -20 } }],
    },
  });
  const alerts = await api.listOrderAlerts({ params });
  await api.acknowledgeAlerts({
    params,
    body: { alertIds: alerts.map(({ id }) => id) },
  });
  await api.markMessagesRead({ body: { firstSeq: 0, lastSeq: MAX_MESSAGE_SEQ } });

  await carrier.api.recordArrival({ params: { ...params, seq: 1 } });
  await uploadReceipt(await unloadShipment(shipment));
  await api.getReceiptImage({ params: { ...params, seq: 1 } });
  const { token } = await api.createTrackingLink({ params: { ...params, seq: 1 } });
  await stack.createClient(token).getTrackedReceiptImage();
  await api.getReceiptPdf({ params: { ...params, seq: 1 }, query: {} });
  await stack.createClient(token).getTrackedReceiptPdf({ query: {} });
  const { providerRef } = await api.startPayment({ params });
  await stack.createClient().getPaymentReturnPage({ params });
  await sendGatewayCallback(stack, 'alipay', providerRef);
  await payShipment(stack, shipment);
  await callInvoiceEndpoints(stack, shipper, [params.orderId]);

  const { id: vehicleId } = await registerVehicle(carrier);
  const { id: orderId } = await bookOrder(stack, shipper);
  for (const offer of (await carrier.api.listOffers({ query: {} })).items) {
    await carrier.api.declineOffer({ params: { offerId: offer.id } });
  }
  await api.cancelOrder({ params: { orderId } });
  await carrier.api.setVehicleAvailability({ params: { vehicleId }, body: { available: false } });
  await createOperationsClient(stack).revokeCarrierKey({
    params: { carrierId: carrier.id, keyId: carrier.keyId },
  });
}

/** Leaves an order unanswered until it can be raised and then rescheduled. */
export async function callUnmatchedEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const { clock, server } = stack;
  const now = clock.now();

  async function runJobsAt(hoursAgo: number): Promise<void> {
    await clock.setTime(addMs(now, -hoursAgo * HOUR));
    await server.worker.drain();
  }

  await runJobsAt(9);
  const pickup = buildAddress(CITY_CODES.lhasa);
  await createCarrierFor(stack, await buildOrderRequest(stack, shipper, { pickup }));
  const params = { orderId: (await bookOrder(stack, shipper, { pickup })).id };

  await runJobsAt(6);
  await shipper.api.raiseOffer({ params, body: { amountFen: 100 } });

  await runJobsAt(0);
  const body = { windowStart: addMs(now, HOUR), windowEnd: addMs(now, 2 * HOUR) };
  await shipper.api.rescheduleOrder({ params, body });
  await shipper.api.cancelOrder({ params });
}
