import {
  createOperationsClient,
  createSettledShipment,
  DEFAULT_INVOICE_TITLE,
  issueInvoice,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { listAllRows } from '../support/database';
import { expectErrorCode, test } from '../support/fixtures';

const PERSON_TITLE = { title: '个人', taxId: null };
const DETAILS = {
  address: '上海市闵行区示例路 1 号',
  phone: '021-60000000',
  bankName: '示例银行闵行支行',
  bankAccount: '310066000000000001',
};
const FULL_TITLE = { ...DEFAULT_INVOICE_TITLE, ...DETAILS };

async function prepareRequest(stack, title) {
  const {
    shipper: { api },
    order,
  } = await createSettledShipment(stack);
  const { id: titleId } = await api.createInvoiceTitle({ body: title });
  const body = { titleId, email: 'finance@example.com', orderIds: [order.id] };
  return { api, sendRequest: (fields) => api.requestInvoice({ body: { ...body, ...fields } }) };
}

test("a special invoice has a copy of its title's address and bank", async ({ stack }) => {
  const { sendRequest } = await prepareRequest(stack, FULL_TITLE);

  const invoice = await sendRequest({ kind: 'special', expectedTitle: DEFAULT_INVOICE_TITLE });

  expect(invoice).toMatchObject({ kind: 'special', ...FULL_TITLE });
});

test('a person gets an ordinary invoice', async ({ stack }) => {
  const { sendRequest } = await prepareRequest(stack, PERSON_TITLE);

  expect(await sendRequest()).toMatchObject({ kind: 'ordinary', ...PERSON_TITLE });
});

test('a person cannot get a special invoice', async ({ stack }) => {
  const { sendRequest } = await prepareRequest(stack, PERSON_TITLE);

  await expectErrorCode(sendRequest({ kind: 'special' }), 'invalid_request');
});

test('a request of another kind is not taken for a retry', async ({ stack }) => {
  const { sendRequest } = await prepareRequest(stack, FULL_TITLE);
  await sendRequest();

  await expectErrorCode(sendRequest({ kind: 'special' }), 'order_not_invoiceable');
});

test('an edit keeps the fields that it leaves out, and clears those that are null', async ({
  stack,
}) => {
  const { api } = await signInShipper(stack);
  const { id: titleId } = await api.createInvoiceTitle({ body: FULL_TITLE });

  const title = await api.updateInvoiceTitle({
    params: { titleId },
    body: { ...DEFAULT_INVOICE_TITLE, phone: null },
  });

  expect(title).toMatchObject({ ...DETAILS, phone: null });
});

test("deleting the account erases an issued invoice's address and bank", async ({ stack }) => {
  const { api, sendRequest } = await prepareRequest(stack, FULL_TITLE);
  await issueInvoice(createOperationsClient(stack), await sendRequest());

  await api.deleteAccount();
  await stack.server.worker.drain();

  const storedText = (await listAllRows(stack)).join();
  expect(Object.values(DETAILS).filter((value) => storedText.includes(value))).toEqual([]);
});
