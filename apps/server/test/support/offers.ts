import { randomUUID } from 'node:crypto';

import { buildOrderRequest, signInShipper } from '@coldchain/dev-server';
import { MAX_OFFERS_PER_VEHICLE, MAX_OFFERS_PER_VEHICLE_AND_SHIPPER } from '@coldchain/domain';
import times from 'lodash/times';

import { matchingTasks } from '../../src/modules/dispatch/matching/tasks';

export const listOffers = async ({ api }) =>
  (await api.listOffers({ query: { limit: 100 } })).items;

/** Lists all events, or those of `type`. */
export async function listCarrierEvents({ api }, type) {
  const { items } = await api.listCarrierEvents({ query: { limit: 100 } });
  return items.filter((event) => !type || event.type === type);
}

export const toOfferParams = (offer) => ({ params: { offerId: offer.id } });

export function runMatchingJob(stack, kind) {
  return matchingTasks.find(({ name }) => name === kind).runNext(stack.server.context);
}

/** Runs no job. */
export async function bookOrders(stack, shipper, orderCount, overrides = {}) {
  const request = await buildOrderRequest(stack, shipper, overrides);
  return Promise.all(
    times(orderCount, () =>
      shipper.api.bookOrder({ body: { ...request, requestId: randomUUID() } }),
    ),
  );
}

/** New shippers book as many orders as one vehicle can be offered. */
export async function fillOfferSlots(stack, overrides = {}) {
  await Promise.all(
    times(MAX_OFFERS_PER_VEHICLE / MAX_OFFERS_PER_VEHICLE_AND_SHIPPER, async () =>
      bookOrders(stack, await signInShipper(stack), MAX_OFFERS_PER_VEHICLE_AND_SHIPPER, overrides),
    ),
  );
  await stack.server.worker.drain();
}
