import { payShipment, unloadShipment } from '@coldchain/dev-server';
import { expect } from 'vitest';

import {
  getReleasedShipment,
  RELEASED_REQUESTS,
  RELEASED_STATE,
  upgradeTest as test,
} from './support/released-database';

/** The release left out the rest of its one trip over four hours. */
function addRest(reply) {
  const json = JSON.stringify(reply)
    .replace('"durationSec":15861', '"durationSec":17061')
    .replace('"arrivalAt":"2027-01-08T07:28:37', '"arrivalAt":"2027-01-08T07:48:37');
  return JSON.parse(json);
}

test('every reply has the values that the release gave', async ({ stack }) => {
  for (const { caller, endpointName, input, reply } of RELEASED_REQUESTS) {
    const api = stack.createClient(RELEASED_STATE.tokens[caller]);

    expect.soft(await api[endpointName](input), endpointName).toMatchObject(addRest(reply));
  }
});

test('a trip that was under way is unloaded and paid', async ({ stack }) => {
  const shipment = await getReleasedShipment(stack, 'underWay');

  const { order } = await payShipment(stack, await unloadShipment(shipment));

  expect(order).toMatchObject({ status: 'settled', finalFen: shipment.order.quoteFen });
});

test('a payment that was pending settles its order', async ({ stack }) => {
  const { shipper, params } = await getReleasedShipment(stack, 'paying');
  const [payment] = (await shipper.api.listPayments({ query: params })).items;

  await stack.paymentGateway.approvePayment(payment.providerRef);
  await shipper.api.confirmPayment({ params: { paymentId: payment.id } });

  expect((await shipper.api.getOrder({ params })).status).toBe('settled');
});

test('an offer that was open is accepted', async ({ stack }) => {
  const { carrier } = await getReleasedShipment(stack, 'offered');
  const [offer] = (await carrier.api.listOffers({ query: {} })).items;

  expect((await carrier.api.acceptOffer({ params: { offerId: offer.id } })).status).toBe('matched');
});
