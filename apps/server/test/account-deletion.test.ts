import {
  buildAddress,
  buildOrderRequest,
  CITY_CODES,
  createMatchedShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  payShipment,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { DAY, MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { listAllRows } from './support/database';
import { expectErrorCode, test } from './support/fixtures';

const CONTACT = { contactName: '收货专员', contactPhone: '10000007777', text: '望江路 77 号' };

/** Creates an account with personal data in its profile, address book, an order and an invoice. */
async function createUsedAccount(stack) {
  const shipper = await signInShipper(stack);
  const address = buildAddress(CITY_CODES.shanghai, CONTACT);
  await shipper.api.updateProfile({ body: { companyName: '海产批发部' } });
  await shipper.api.createAddress({ body: { ...address, label: 'Dock' } });

  const shipment = await createShipmentInTransit(stack, {
    shipper,
    pickup: address,
    stops: [address],
  });
  await reportReadings(stack, shipment, [
    [0, -12],
    [11, -12],
  ]);
  await stack.advanceTime(5 * MINUTE);
  await payShipment(stack, await unloadShipment(shipment));
  return shipper;
}

test.for([
  ['open', createMatchedShipment],
  ['unpaid', createUnloadedShipment],
])('deletion is refused while an order is %s', async ([, createShipment], { stack }) => {
  const { shipper } = await createShipment(stack);

  await expectErrorCode(shipper.api.deleteAccount(), 'account_has_open_orders');
});

test('no table holds personal data once the SMS limits of a deleted account expire', async ({
  stack,
}) => {
  const shipper = await createUsedAccount(stack);
  const personalValues = [shipper.user.phone, '海产批发部', ...Object.values(CONTACT)];
  const listStoredValues = (rows) => personalValues.filter((value) => rows.join().includes(value));
  expect(listStoredValues(await listAllRows(stack))).toEqual(personalValues);

  await shipper.api.deleteAccount();
  await stack.advanceTime(4 * DAY);

  expect(listStoredValues(await listAllRows(stack))).toEqual([]);
});

test('deletion keeps payments and the temperature record', async ({ stack }) => {
  const shipper = await createUsedAccount(stack);
  const readRecords = () =>
    Promise.all(
      ['payments', 'readings', 'alerts'].map((table) =>
        stack.server.context.db.selectFrom(table).selectAll().execute(),
      ),
    );
  const expectedRecords = await readRecords();

  await shipper.api.deleteAccount();

  expect(await readRecords()).toEqual(expectedRecords);
});

test('deletion ends the sessions on other devices', async ({ stack }) => {
  const firstDevice = await signInShipper(stack);
  await firstDevice.api.getProfile();
  await stack.advanceTime(MINUTE);

  await (await signInShipper(stack, firstDevice.user.phone)).api.deleteAccount();

  await expectErrorCode(firstDevice.api.getProfile(), 'unauthorized');
});

test('the phone of a deleted account gets a new account without a second gift', async ({
  stack,
}) => {
  const deleted = await signInShipper(stack);
  await deleted.api.claimGift();
  await deleted.api.deleteAccount();
  await stack.advanceTime(MINUTE);

  const recreated = await signInShipper(stack, deleted.user.phone);

  expect(recreated.user.id).not.toBe(deleted.user.id);
  await expectErrorCode(recreated.api.claimGift(), 'gift_unavailable');
});

test('of a concurrent booking and deletion, exactly one succeeds', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const body = await buildOrderRequest(stack, shipper);

  const results = await Promise.allSettled([
    shipper.api.bookOrder({ body }),
    shipper.api.deleteAccount(),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
