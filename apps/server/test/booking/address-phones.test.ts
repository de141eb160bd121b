import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { listAllRows } from '../support/database';
import { expectErrorCode, test } from '../support/fixtures';
import { RELEASED_STATE, upgradeTest } from '../support/released-database';

const PHONES = { contactExtension: '5276', otherPhones: '0571-80001234转8' };

function buildEntry(overrides = {}) {
  return { ...buildAddress(CITY_CODES.hangzhou), label: '', ...overrides };
}

test('the address book keeps the extension and the other phones', async ({ stack }) => {
  const { api } = await signInShipper(stack);

  await api.createAddress({ body: buildEntry(PHONES) });

  expect(await api.listAddresses()).toMatchObject([PHONES]);
});

test('an entry that lacks only the extension is no duplicate', async ({ stack }) => {
  const { api } = await signInShipper(stack);
  await api.createAddress({ body: buildEntry({ contactExtension: '5276' }) });

  await api.createAddress({ body: buildEntry() });

  expect(await api.listAddresses()).toHaveLength(2);
});

test.for([undefined, null, ''])(
  'replacing an entry with the extension %j removes its extension',
  async (contactExtension, { stack }) => {
    const { api } = await signInShipper(stack);
    const { id: addressId } = await api.createAddress({ body: buildEntry(PHONES) });

    const body = buildEntry({ contactExtension });
    const address = await api.updateAddress({ params: { addressId }, body });

    expect(address).not.toHaveProperty('contactExtension');
  },
);

test('an extension with other characters than digits is refused', async ({ stack }) => {
  const { api } = await signInShipper(stack);

  const body = buildEntry({ contactExtension: '*21#' });

  await expectErrorCode(api.createAddress({ body }), 'invalid_request');
});

test("the carrier's trip has the extension and the other phones", async ({ stack }) => {
  const { carrier, params } = await createMatchedShipment(stack, { stops: [buildEntry(PHONES)] });

  expect((await carrier.api.getTrip({ params })).stops).toMatchObject([{ address: PHONES }]);
});

test.for(Object.entries(PHONES))(
  "deleting an account erases its orders' %s",
  async ([, value], { stack }) => {
    const shipper = await signInShipper(stack);
    const order = await bookOrder(stack, shipper, { stops: [buildEntry(PHONES)] });
    await shipper.api.cancelOrder({ params: { orderId: order.id } });
    expect((await listAllRows(stack)).join()).toContain(`"${value}"`);

    await shipper.api.deleteAccount();

    expect((await listAllRows(stack)).join()).not.toContain(`"${value}"`);
  },
);

upgradeTest('an entry that the release saved takes an extension', async ({ stack }) => {
  const api = stack.createClient(RELEASED_STATE.tokens.shipper);
  const [entry] = await api.listAddresses();

  const body = { ...entry, ...PHONES };

  expect(await api.updateAddress({ params: { addressId: entry.id }, body })).toMatchObject(body);
});
