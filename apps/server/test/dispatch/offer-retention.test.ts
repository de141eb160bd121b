import {
  bookOrder,
  copyRows,
  createCarrier,
  createSettledShipment,
  createUnloadedShipment,
  fileClaim,
  payShipment,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR } from '@coldchain/domain';
import map from 'lodash/map';
import { expect } from 'vitest';

import { createOfferRetentionFeature } from '../../src/modules/dispatch';
import { RETENTION_BATCH_SIZE } from '../../src/platform/jobs/retention';
import { queryRows } from '../support/database';
import { isolatedTest, test } from '../support/fixtures';
import { listOffers, toOfferParams } from '../support/offers';

const listOfferStates = async (stack) =>
  map(await queryRows(stack, 'select state from offers order by state'), 'state');

/** Its vehicle is offered the next order too. */
async function createRivalCarrier(stack) {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  return carrier;
}

test("a settled order's unaccepted offers are deleted after 90 days, not before", async ({
  stack,
}) => {
  await createRivalCarrier(stack);
  await createSettledShipment(stack);

  await stack.advanceTime(90 * DAY);
  expect(await listOfferStates(stack)).toEqual(['accepted', 'withdrawn']);

  await stack.advanceTime(HOUR);
  expect(await listOfferStates(stack)).toEqual(['accepted']);
});

test('an acceptance can still be repeated a year later', async ({ stack }) => {
  const { carrier, order } = await createSettledShipment(stack);
  const [offer] = await queryRows(stack, 'select id from offers');

  await stack.advanceTime(365 * DAY);

  expect(await carrier.api.acceptOffer(toOfferParams(offer))).toMatchObject({ id: order.id });
});

test('a waiting order keeps the offers that were declined', async ({ stack }) => {
  const carrier = await createRivalCarrier(stack);
  await bookOrder(stack, await signInShipper(stack));
  await stack.server.worker.drain();
  await carrier.api.declineOffer(toOfferParams((await listOffers(carrier))[0]));

  await stack.advanceTime(91 * DAY);

  expect(await listOfferStates(stack)).toEqual(['declined']);
});

test('an unpaid order keeps its offers until it is paid', async ({ stack }) => {
  await createRivalCarrier(stack);
  const shipment = await createUnloadedShipment(stack);

  await stack.advanceTime(91 * DAY);
  expect(await listOfferStates(stack)).toEqual(['accepted', 'withdrawn']);

  const shipper = await signInShipper(stack, shipment.shipper.user.phone);
  await payShipment(stack, { ...shipment, shipper });
  await stack.advanceTime(HOUR);
  expect(await listOfferStates(stack)).toEqual(['accepted']);
});

test('an order under claim keeps its offers', async ({ stack }) => {
  await createRivalCarrier(stack);
  await fileClaim(await createSettledShipment(stack));

  await stack.advanceTime(91 * DAY);

  expect(await listOfferStates(stack)).toEqual(['accepted', 'withdrawn']);
});

test('deleting an offer adds no audit entry', async ({ stack }) => {
  await createRivalCarrier(stack);
  await createSettledShipment(stack);

  await stack.advanceTime(91 * DAY);

  const entries = await queryRows(
    stack,
    `select distinct operation from audit_entries where table_name = 'offers' order by 1`,
  );
  expect(map(entries, 'operation')).toEqual(['insert', 'update']);
});

isolatedTest('offers with the same expiry are deleted one batch at a time', async ({ stack }) => {
  await createRivalCarrier(stack);
  await createSettledShipment(stack);
  await copyRows(
    stack,
    { table: 'offers', predicate: `state = 'withdrawn'`, copyCount: RETENTION_BATCH_SIZE },
    { id: 'gen_random_uuid()' },
  );
  await stack.clock.setTime(addMs(stack.clock.now(), 91 * DAY));
  const [task] = createOfferRetentionFeature().tasks;

  expect(await task.runNext(stack.server.context)).toBe(true);
  expect(await listOfferStates(stack)).toEqual(['accepted', 'withdrawn']);

  expect(await task.runNext(stack.server.context)).toBe(false);
  expect(await listOfferStates(stack)).toEqual(['accepted']);
});
