import { MAX_INVOICE_TITLES } from '@coldchain/contract';
import {
  buildInvoiceRequest,
  createSettledShipment,
  DEFAULT_INVOICE_TITLE,
  signInShipper,
} from '@coldchain/dev-server';
import times from 'lodash/times';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';

function createTitle({ api }, overrides) {
  return api.createInvoiceTitle({ body: { ...DEFAULT_INVOICE_TITLE, ...overrides } });
}

test('a typed tax ID is normalized', async ({ stack }) => {
  const title = await createTitle(await signInShipper(stack), {
    taxId: '９１31 0112-0879 9493 2f ',
  });

  expect(title.taxId).toBe('91310112087994932F');
});

test('a tax ID that fails the checksum is saved', async ({ stack }) => {
  const taxId = '91350203M0001QKT19';

  expect(await createTitle(await signInShipper(stack), { taxId })).toMatchObject({ taxId });
});

test('a tax ID of 17 characters is rejected', async ({ stack }) => {
  const shipper = await signInShipper(stack);

  await expectErrorCode(createTitle(shipper, { taxId: '91310112087994932' }), 'invalid_request');
});

test('concurrent repeats save one title', async ({ stack }) => {
  const shipper = await signInShipper(stack);

  await Promise.all(times(5, () => createTitle(shipper)));

  expect(await shipper.api.listInvoiceTitles()).toHaveLength(1);
});

test('concurrent requests cannot exceed the title limit', async ({ stack }) => {
  const shipper = await signInShipper(stack);

  await Promise.allSettled(
    times(MAX_INVOICE_TITLES + 5, (index) => createTitle(shipper, { title: `Title ${index}` })),
  );

  expect(await shipper.api.listInvoiceTitles()).toHaveLength(MAX_INVOICE_TITLES);
});

test('an invoice keeps its title after the saved one is edited and deleted', async ({ stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  const request = await buildInvoiceRequest(shipper, [order.id]);
  const { id: invoiceId } = await shipper.api.requestInvoice({ body: request });
  const params = { titleId: request.titleId };

  await shipper.api.updateInvoiceTitle({
    params,
    body: { title: 'New', taxId: '911522010783762860' },
  });
  await shipper.api.deleteInvoiceTitle({ params });

  expect(await shipper.api.getInvoice({ params: { invoiceId } })).toMatchObject(
    DEFAULT_INVOICE_TITLE,
  );
});

test("a shipper cannot edit, delete or use another shipper's title", async ({ stack }) => {
  const params = { titleId: (await createTitle(await signInShipper(stack))).id };
  const { shipper, order } = await createSettledShipment(stack);
  const { api } = shipper;
  const request = { ...params, email: 'finance@example.com', orderIds: [order.id] };

  await expectErrorCode(
    api.updateInvoiceTitle({ params, body: DEFAULT_INVOICE_TITLE }),
    'not_found',
  );
  await expectErrorCode(api.deleteInvoiceTitle({ params }), 'not_found');
  await expectErrorCode(api.requestInvoice({ body: request }), 'not_found');
});
