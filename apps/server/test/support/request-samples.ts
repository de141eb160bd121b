import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { ENDPOINTS, toJsonSchema, XLSX_CONTENT_TYPE } from '@coldchain/contract';
import {
  addColleague,
  bookOrder,
  buildClaimTransfer,
  buildInvoiceRequest,
  buildOrderRequest,
  callChangeEndpoints,
  confirmBankTransfer,
  createOperationsClient,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  DEFAULT_INVOICE_TITLE,
  DEV_SETTINGS,
  fileClaim,
  generatePhone,
  issueInvoice,
  registerVehicle,
  reportReadings,
  requestInvoice,
  SAMPLE_MAILING,
  signInShipper,
  uploadClaimPhoto,
  uploadReceipt,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG, formatChinaDate, HOUR, listDepartures } from '@coldchain/domain';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { createPickupSamples } from './pickups';
import { buildOrderRows, buildWorkbook } from './workbooks';

const SAMPLE_LANE = { serviceType: 'consolidated', from: '310100', to: '110100' };

/** The JSON Schema of `{ params, query, body }`. */
export function getInputSchema(endpoint) {
  const properties = mapValues(pick(endpoint, 'params', 'query', 'body'), toJsonSchema);
  return { type: 'object', properties };
}

/** Fills in every field of `schema`, with the entry of `samples` that has its name if there is one. */
function buildValidValue(schema, samples, name) {
  const [type] = [schema.type].flat();

  if (name in samples) return samples[name];
  if (schema.properties) {
    return mapValues(schema.properties, (field, key) => buildValidValue(field, samples, key));
  }
  if (schema.enum) return schema.enum[0];
  if (type === 'array') return [buildValidValue(schema.items, samples)];
  if (type === 'boolean') return true;
  if (type === 'number' || type === 'integer') return Math.max(schema.minimum ?? 1, 1);
  return name?.endsWith('Id') ? randomUUID() : '1';
}

/** A bank transfer's surplus is refunded by hand. */
async function createManualRefund(stack, shipper) {
  const operations = createOperationsClient(stack);
  const { params } = await createUnloadedShipment(stack, { shipper });
  const payment = await shipper.api.startPayment({ params, body: { provider: 'bank_transfer' } });
  await confirmBankTransfer(operations, payment, { amountFen: payment.amountFen + 100 });
  return (await operations.listManualRefunds({ query: {} })).items[0];
}

async function createOrderSamples(stack, shipper, carrier) {
  const manualRefund = await createManualRefund(stack, shipper);
  const pickupSamples = await createPickupSamples(stack, shipper, carrier);
  const { params: closableParams } = await createShipmentInTransit(stack, { shipper });
  const lapsedOrder = await bookOrder(stack, shipper);
  await stack.advanceTime(6 * HOUR);
  const unmatchedOrder = await bookOrder(stack, shipper);
  await stack.advanceTime(2 * HOUR);
  const { params: unloadedParams } = await createUnloadedShipment(stack, { shipper });
  const payment = await shipper.api.startPayment({ params: unloadedParams });
  const cancellableOrder = await bookOrder(stack, shipper);
  const vehicle = await registerVehicle(carrier);
  const terminal = { terminalId: '13800000001', probes: [1] };
  await carrier.api.enrollTerminal({ params: { vehicleId: vehicle.id }, body: terminal });
  await bookOrder(stack, shipper);
  const { items: offers } = await carrier.api.listOffers({ query: {} });

  return {
    common: { ...terminal, paymentId: payment.id, vehicleId: vehicle.id, offerId: offers[0].id },
    byEndpoint: {
      ...pickupSamples,
      cancelOrder: { orderId: cancellableOrder.id },
      closeOrder: closableParams,
      getCityDistance: SAMPLE_LANE,
      listBankTransfers: { reference: 'YF100000016' },
      listDepartures: SAMPLE_LANE,
      lookUpReference: { reference: 'PO-1' },
      raiseOffer: { orderId: unmatchedOrder.id },
      recordManualRefund: { refundId: manualRefund.id },
      rescheduleOrder: { orderId: lapsedOrder.id },
      startPayment: unloadedParams,
    },
  };
}

async function createInvoiceSamples(stack, shipper) {
  const { order: invoicedOrder } = await createSettledShipment(stack, { shipper });
  const { order: invoiceableOrder } = await createSettledShipment(stack, { shipper });

  return {
    bankAccount: '1'.repeat(12),
    ...DEFAULT_INVOICE_TITLE,
    ...(await buildInvoiceRequest(shipper, [invoiceableOrder.id])),
    invoiceId: (await requestInvoice(shipper, [invoicedOrder.id])).id,
  };
}

async function createSamplesByInvoiceEndpoint(stack, shipper) {
  const { order } = await createSettledShipment(stack, { shipper });
  const request = await requestInvoice(shipper, [order.id]);
  const { id: invoiceId } = await issueInvoice(createOperationsClient(stack), request);

  return {
    getInvoiceFile: { invoiceId },
    issueInvoice: { number: '1'.repeat(20) },
    refuseInvoiceReversal: { invoiceId, expectedReducedFen: 0 },
    requestInvoiceReversal: { invoiceId },
    resendInvoice: { invoiceId },
    reverseInvoice: { invoiceId, number: '2'.repeat(20) },
  };
}

/** Leaves the shipment at its stop, with an alert and a receipt. */
async function createTripSamples(stack, shipment) {
  const { shipper, carrier, order, params } = shipment;
  await reportReadings(
    stack,
    shipment,
    [0, 11].map((minute) => [minute, -12]),
  );
  await carrier.api.recordArrival({ params: { ...params, seq: 1 } });
  await uploadReceipt(shipment);
  const [alert] = await shipper.api.listOrderAlerts({ params });
  const spareKey = await createOperationsClient(stack).createCarrierKey({
    params: { carrierId: carrier.id },
  });

  return {
    ...params,
    sensorId: alert.sensorId,
    alertIds: [alert.id],
    from: order.pickedUpAt,
    carrierId: carrier.id,
    keyId: spareKey.id,
    driverPhone: order.driverPhone,
  };
}

async function createClaimSamples(shipment) {
  const photoId = await uploadClaimPhoto(shipment);
  const claim = await fileClaim(shipment, { photoIds: [photoId] });
  const { payee, transferredAt } = buildClaimTransfer(claim.createdAt);

  return { ...payee, transferredAt, claimId: claim.id, photoId, photoIds: [photoId] };
}

async function createMemberSamples(stack, shipper) {
  const { user } = await addColleague(stack, shipper, 'finance');
  const invitation = await shipper.api.inviteMember({
    body: { phone: generatePhone(), name: '夜班调度', role: 'dispatcher' },
  });
  return { userId: user.id, role: 'finance', invitationId: invitation.id };
}

function getTimeSamples(now) {
  const date = formatChinaDate(now);
  return { at: now, to: now, signedAt: now, fromDate: date, toDate: date, month: date.slice(0, 7) };
}

async function createPayloadsByContentType() {
  const blankImage = sharp({
    create: { width: 600, height: 800, channels: 3, background: 'white' },
  });
  const blankDocument = new PDFDocument();
  blankDocument.end();

  return {
    'image/jpeg': await blankImage.jpeg().toBuffer(),
    'application/xml': Buffer.from('<Invoice/>'),
    [XLSX_CONTENT_TYPE]: await buildWorkbook({ Orders: buildOrderRows(1) }),
    'application/pdf': await buffer(blankDocument),
  };
}

/**
 * Stores one of everything for a shipper and a carrier. Returns their tokens by `access`, and a
 * function that builds an endpoint's valid input. A field with a custom format needs a sample here.
 */
export async function createRequestSamples(stack) {
  const shipper = await signInShipper(stack);
  const shipment = await createShipmentInTransit(stack, { shipper });
  const { changeId } = await callChangeEndpoints(shipment);
  const tripSamples = await createTripSamples(stack, shipment);
  const invoiceSamples = await createInvoiceSamples(stack, shipper);
  const byInvoiceEndpoint = await createSamplesByInvoiceEndpoint(stack, shipper);
  const { common, byEndpoint } = await createOrderSamples(stack, shipper, shipment.carrier);
  const orderRequest = await buildOrderRequest(stack, shipper);
  const address = await shipper.api.createAddress({ body: { ...orderRequest.pickup, label: '' } });
  const otherSession = await signInShipper(stack, shipper.user.phone);
  const [otherDevice] = await otherSession.api.listDevices();

  const samples = {
    ...DEFAULT_CONFIG.rates,
    ...SAMPLE_MAILING,
    pickupCities: [orderRequest.pickup.cityCode],
    deliveryCities: [orderRequest.pickup.cityCode],
    ...orderRequest,
    ...orderRequest.pickup,
    ...tripSamples,
    ...invoiceSamples,
    ...(await createClaimSamples(shipment)),
    ...(await createMemberSamples(stack, shipper)),
    ...common,
    ...getTimeSamples(stack.clock.now()),
    timetable: { ...DEFAULT_CONFIG.timetable, lanes: [{ ...SAMPLE_LANE, weekdays: [1] }] },
    departure: listDepartures(DEFAULT_CONFIG, SAMPLE_LANE, stack.clock.now())[0],
    latestArrivalAt: orderRequest.windowEnd,
    appointmentAt: orderRequest.windowEnd,
    columns: 'A:reference',
    sheetName: 'Orders',
    pickupDate: formatChinaDate(orderRequest.windowEnd),
    pickupHours: { startTime: '08:00', endTime: '11:00' },
    changeId,
    temperatures: { T1: -20 },
    tempRange: { minCelsius: -25, maxCelsius: -22 },
    accountId: shipper.user.id,
    accountIds: [shipper.user.id],
    addressId: address.id,
    deviceId: otherDevice.id,
    phone: generatePhone(),
    code: '000000',
  };

  const payloads = await createPayloadsByContentType();
  const inputSchemas = mapValues(ENDPOINTS, getInputSchema);

  function buildValidInput(endpointName) {
    const endpointSamples = {
      ...samples,
      requestId: randomUUID(),
      ...byInvoiceEndpoint[endpointName],
      ...byEndpoint[endpointName],
    };
    const input = structuredClone(buildValidValue(inputSchemas[endpointName], endpointSamples));
    const contentType = ENDPOINTS[endpointName].consumes?.[0];
    return { ...input, contentType, payload: payloads[contentType] };
  }

  const link = await shipper.api.createTrackingLink({ params: { ...shipment.params, seq: 1 } });

  return {
    ownerIds: [shipper.user.id, shipment.carrier.id],
    tokens: {
      tracking: link.token,
      shipper: shipper.token,
      carrier: shipment.carrier.key,
      operations: DEV_SETTINGS.operationsKey,
    },
    buildValidInput,
  };
}
