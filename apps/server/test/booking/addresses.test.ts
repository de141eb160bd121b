import { bookOrder, buildAddress, CITY_CODES, signInShipper } from '@coldchain/dev-server';
import { MAX_PASTED_TEXT_LENGTH, MAX_SAVED_ADDRESSES } from '@coldchain/domain';
import range from 'lodash/range';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';

function buildEntry(overrides = {}) {
  return { ...buildAddress(CITY_CODES.suzhou), label: 'Main store', ...overrides };
}

async function signInWithAddress(stack) {
  const shipper = await signInShipper(stack);
  const address = await shipper.api.createAddress({ body: buildEntry() });
  return { shipper, api: shipper.api, address, params: { addressId: address.id } };
}

function parseAsGuest(stack, text) {
  return stack.createClient().parseAddress({ body: { text } });
}

test('a guest parses an address, with null for absent fields', async ({ stack }) => {
  expect(await parseAsGuest(stack, '新疆伊宁市北京路上海花园3栋')).toEqual({
    contactName: null,
    contactPhone: null,
    contactExtension: null,
    otherPhones: null,
    province: '新疆维吾尔自治区',
    city: '伊犁哈萨克自治州',
    district: '伊宁市',
    text: '北京路上海花园3栋',
    unplaced: [],
  });
});

test('pasted text above the length limit is refused', async ({ stack }) => {
  await expectErrorCode(
    parseAsGuest(stack, '路'.repeat(MAX_PASTED_TEXT_LENGTH + 1)),
    'invalid_request',
  );
});

test('a common town name repeated up to the length limit gives no city', async ({ stack }) => {
  const text = ''.padEnd(MAX_PASTED_TEXT_LENGTH, '城关镇');

  expect((await parseAsGuest(stack, text)).city).toBeNull();
});

test('a saved address is listed with the names of its city and province', async ({ stack }) => {
  const { api, address } = await signInWithAddress(stack);

  expect(await api.listAddresses()).toEqual([
    { ...buildEntry(), id: address.id, city: '苏州市', province: '江苏省' },
  ]);
});

test('saving the same address concurrently creates one entry', async ({ stack }) => {
  const { api } = await signInShipper(stack);

  await Promise.all(range(5).map(() => api.createAddress({ body: buildEntry() })));

  expect(await api.listAddresses()).toHaveLength(1);
});

test('updating an address replaces its fields', async ({ stack }) => {
  const { api, params } = await signInWithAddress(stack);

  await api.updateAddress({ params, body: { ...buildAddress(CITY_CODES.shanghai), label: '' } });

  expect(await api.listAddresses()).toMatchObject([{ label: '', city: '上海市' }]);
});

test('a deleted address is no longer listed', async ({ stack }) => {
  const { api, params } = await signInWithAddress(stack);

  await api.deleteAddress({ params });

  expect(await api.listAddresses()).toEqual([]);
});

test('editing and deleting a saved address leaves its order unchanged', async ({ stack }) => {
  const { shipper, api, address, params } = await signInWithAddress(stack);
  const order = await bookOrder(stack, shipper, { pickup: address });

  await api.updateAddress({ params, body: buildEntry({ text: '2 Harbor Road' }) });
  await api.deleteAddress({ params });

  expect((await api.getOrder({ params: { orderId: order.id } })).pickup).toEqual(order.pickup);
});

test('a shipper cannot declare a market', async ({ stack }) => {
  const { api } = await signInShipper(stack);

  const address = await api.createAddress({ body: buildEntry({ marketId: 'unlisted' }) });

  expect(address.marketId).toBeNull();
});

test('concurrent saves cannot exceed the limit', async ({ stack }) => {
  const { api, user } = await signInShipper(stack);
  const saveAddress = (label) => api.createAddress({ body: buildEntry({ label }) });
  const rows = range(MAX_SAVED_ADDRESSES - 1).map(() => buildEntry({ accountId: user.id }));
  await stack.server.context.db.insertInto('addresses').values(rows).execute();

  const results = await Promise.allSettled(['A', 'B', 'C'].map(saveAddress));

  const errorCodes = results.flatMap(({ reason }) => reason?.code ?? []);
  expect(errorCodes).toEqual(['limit_reached', 'limit_reached']);
});

test("another shipper's addresses are not listed", async ({ stack }) => {
  await signInWithAddress(stack);

  expect(await (await signInShipper(stack)).api.listAddresses()).toEqual([]);
});

test.for([
  ['updateAddress', buildEntry()],
  ['deleteAddress', undefined],
])("%s on another shipper's address is not_found", async ([endpointName, body], { stack }) => {
  const { params } = await signInWithAddress(stack);
  const otherShipper = await signInShipper(stack);

  await expectErrorCode(otherShipper.api[endpointName]({ params, body }), 'not_found');
});

test('an entry keeps its ten latest previous versions, newest first', async ({ stack }) => {
  const { api, params } = await signInWithAddress(stack);

  for (const door of range(12)) {
    await api.updateAddress({ params, body: buildEntry({ text: `Door ${door}` }) });
  }

  const [{ previousVersions }] = await api.listAddresses();
  expect(previousVersions).toMatchObject(range(10, 0).map((door) => ({ text: `Door ${door}` })));
});

test('a new label adds no previous version', async ({ stack }) => {
  const { api, params } = await signInWithAddress(stack);

  const entry = await api.updateAddress({ params, body: buildEntry({ label: 'Old store' }) });

  expect(entry).not.toHaveProperty('previousVersions');
});
