import {
  bookOrder,
  createCarrier,
  createMatchedShipment,
  createUnloadedShipment,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { DAY, OFFER_TIMEOUT } from '@coldchain/domain';
import map from 'lodash/map';
import range from 'lodash/range';
import { describe, expect } from 'vitest';

import { publishCarrierEvents } from '../../src/modules/dispatch';
import { createAlertedShipment, listAlerts } from '../support/alerts';
import { test } from '../support/fixtures';
import { listCarrierEvents, listOffers } from '../support/offers';

const readFeed = ({ api }, query = {}) => api.listCarrierEvents({ query });

async function createOffer(stack) {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  await bookOrder(stack, await signInShipper(stack));
  const [offer] = await listOffers(carrier);
  return { carrier, offer };
}

describe('the feed has', () => {
  test('a new offer', async ({ stack }) => {
    const { carrier, offer } = await createOffer(stack);

    expect(await listCarrierEvents(carrier)).toMatchObject([
      {
        type: 'offer_created',
        orderId: offer.orderId,
        details: { offerId: offer.id, vehicleId: offer.vehicleId },
      },
    ]);
  });

  test('an offer that expired', async ({ stack }) => {
    const { carrier, offer } = await createOffer(stack);

    await stack.advanceTime(OFFER_TIMEOUT);

    expect(await listCarrierEvents(carrier, 'offer_closed')).toMatchObject([
      { details: { offerId: offer.id } },
    ]);
  });

  test('a cancellation, once', async ({ stack }) => {
    const { shipper, carrier, params } = await createMatchedShipment(stack);

    await shipper.api.cancelOrder({ params });
    await stack.server.worker.drain();
    await stack.advanceTime(DAY);

    expect(await listCarrierEvents(carrier, 'order_cancelled')).toMatchObject([params]);
  });

  test('a temperature alert', async ({ stack }) => {
    const shipment = await createAlertedShipment(stack);

    const [{ id }] = await listAlerts(shipment);
    expect(await listCarrierEvents(shipment.carrier, 'temperature_alert')).toMatchObject([
      { details: { alert: { id, kind: 'excursion', celsius: -12 } } },
    ]);
  });

  test('no event older than 30 days', async ({ stack }) => {
    const { carrier } = await createUnloadedShipment(stack);

    await stack.advanceTime(31 * DAY);

    expect(await listCarrierEvents(carrier, 'offer_created')).toEqual([]);
  });
});

describe('a cursor', () => {
  test('reaches each event once, in order', async ({ stack }) => {
    const { carrier, params } = await createMatchedShipment(stack);
    const types = range(7).map((index) => (index % 3 ? 'offer_closed' : 'order_cancelled'));
    await publishCarrierEvents(
      stack.server.context,
      types.map((type) => ({ ...params, type })),
    );

    const pages = [await readFeed(carrier, { limit: 3 })];
    while (pages.at(-1).hasMore) {
      pages.push(await readFeed(carrier, { limit: 3, cursor: pages.at(-1).nextCursor }));
    }

    expect(pages.flatMap(({ items }) => map(items, 'type'))).toEqual(['offer_created', ...types]);
  });

  test('gives the same events again after a lost reply', async ({ stack }) => {
    const { carrier } = await createOffer(stack);

    expect(await readFeed(carrier)).toEqual(await readFeed(carrier));
  });

  test('stays at the end of the feed', async ({ stack }) => {
    const { carrier } = await createOffer(stack);
    const { nextCursor } = await readFeed(carrier);

    expect(await readFeed(carrier, { cursor: nextCursor })).toEqual({
      items: [],
      nextCursor,
      hasMore: false,
    });
  });

  test('reaches an event that commits after a later one was read', async ({ stack }) => {
    const { carrier, params } = await createMatchedShipment(stack);
    const { context } = stack.server;

    const { nextCursor } = await context.db.transaction().execute(async (db) => {
      await publishCarrierEvents({ ...context, db }, [{ ...params, type: 'order_cancelled' }]);
      await publishCarrierEvents(context, [{ ...params, type: 'offer_closed' }]);
      return readFeed(carrier);
    });

    const { items } = await readFeed(carrier, { cursor: nextCursor });
    expect(map(items, 'type')).toEqual(['order_cancelled']);
  });
});

test.for([
  ['an unloaded', createUnloadedShipment, { active: 0, finished: 1 }],
  ['a matched', createMatchedShipment, { active: 1, finished: 0 }],
])('%s trip is listed under its state only', async ([, createShipment, counts], { stack }) => {
  const { carrier } = await createShipment(stack);

  for (const [state, count] of Object.entries(counts)) {
    expect((await carrier.api.listTrips({ query: { state } })).items).toHaveLength(count);
  }
});
