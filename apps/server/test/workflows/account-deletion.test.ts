import {
  addColleague,
  buildAddress,
  buildOrderRequest,
  CITY_CODES,
  copyRows,
  createMatchedShipment,
  createOperationsClient,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  issueInvoice,
  payShipment,
  reportReadings,
  requestInvoice,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { DAY, MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { SEND_ALERT_SMS_JOB } from '../../src/modules/monitoring/alert-delivery/alert-sms-jobs';
import { addSecondContact, listAlerts, reportExcursion } from '../support/alerts';
import { holdLocks, listAllRows, queryRows, waitForBlockedQueries } from '../support/database';
import { expectErrorCode, getOutcome, test } from '../support/fixtures';
import { adjustShipment } from '../support/payments';

const CONTACT = { contactName: '收货专员', contactPhone: '10000007777', text: '望江路 77 号' };
const SECOND_CONTACT_PHONE = '13900008888';
const INVOICE_EMAIL = 'finance@example.com';

function rejectInvoice(operations, { id }) {
  return operations.rejectInvoice({
    params: { invoiceId: id },
    body: { reason: '抬头与税号不符' },
  });
}

/** Stores personal data in a profile, an address book, alert settings, an order and an invoice. */
async function createUsedAccount(stack) {
  const shipper = await signInShipper(stack);
  const address = buildAddress(CITY_CODES.shanghai, CONTACT);
  await shipper.api.updateProfile({ body: { companyName: '海产批发部' } });
  await shipper.api.createAddress({ body: { ...address, label: 'Dock' } });
  await addSecondContact(stack, shipper, SECOND_CONTACT_PHONE);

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
  await rejectInvoice(
    createOperationsClient(stack),
    await requestInvoice(shipper, [shipment.order.id]),
  );
  return shipper;
}

/** Calls `sendRequest` while the deletion holds its lock on the user, and resolves with its result. */
async function sendDuringDeletion(stack, shipper, sendRequest) {
  const releaseLocks = await holdLocks(stack, 'select from sessions for update');
  const deletion = shipper.api.deleteAccount();
  await waitForBlockedQueries(stack, 1);
  const request = sendRequest();
  await waitForBlockedQueries(stack, 2);

  const [result] = await Promise.all([request, deletion, releaseLocks()]);
  return result;
}

test.for([
  ['open', createMatchedShipment],
  ['unpaid', createUnloadedShipment],
])('deletion is refused while an order is %s', async ([, createShipment], { stack }) => {
  const { shipper } = await createShipment(stack);

  await expectErrorCode(shipper.api.deleteAccount(), 'account_has_open_orders');
});

test('deletion is refused until a failed refund is retried', async ({ stack }) => {
  stack.server.http.log.level = 'silent';
  const shipment = await createSettledShipment(stack);
  const { shipper, params } = shipment;
  await stack.paymentGateway.setRefusingRefunds(true);
  await adjustShipment(stack, shipment, -100);
  await stack.server.worker.drain();
  await stack.paymentGateway.setRefusingRefunds(false);
  await expectErrorCode(shipper.api.deleteAccount(), 'account_has_open_refunds');

  await createOperationsClient(stack).retryRefunds({ params, body: { reason: 'Another attempt' } });

  expect(await getOutcome(shipper.api.deleteAccount())).toBe('ok');
});

test("a member's deletion delays no alert of the shared account", async ({ stack }) => {
  const owner = await signInShipper(stack);
  const finance = await addColleague(stack, owner, 'finance');
  const shipper = await addColleague(stack, owner, 'dispatcher');
  const shipment = await createShipmentInTransit(stack, { shipper });
  const releaseLocks = await holdLocks(
    stack,
    `select from users where id = '${finance.user.id}' for share`,
  );
  const deletion = finance.api.deleteAccount();
  await waitForBlockedQueries(stack, 1);

  await reportExcursion(stack, shipment);

  expect(await listAlerts(shipment)).toMatchObject([{ kind: 'excursion' }]);
  await Promise.all([deletion, releaseLocks()]);
});

test('no table holds personal data once the SMS limits of a deleted account expire', async ({
  stack,
}) => {
  const shipper = await createUsedAccount(stack);
  const personalValues = [
    shipper.user.phone,
    SECOND_CONTACT_PHONE,
    INVOICE_EMAIL,
    '海产批发部',
    ...Object.values(CONTACT),
  ];
  const listStoredValues = (rows) => personalValues.filter((value) => rows.join().includes(value));
  expect(listStoredValues(await listAllRows(stack))).toEqual(personalValues);

  await shipper.api.deleteAccount();
  await stack.advanceTime(4 * DAY);

  expect(listStoredValues(await listAllRows(stack))).toEqual([]);
});

test('deletion removes the abandoned SMS jobs, which name phone numbers', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  await addSecondContact(stack, shipper, SECOND_CONTACT_PHONE);
  await queryRows(
    stack,
    `insert into abandoned_jobs (kind, subject_id, failure_count, abandoned_at)
     select $1, unnest($2::text[]), 1, now()`,
    [SEND_ALERT_SMS_JOB, [shipper.user.phone, SECOND_CONTACT_PHONE]],
  );

  await shipper.api.deleteAccount();

  expect(await queryRows(stack, 'table abandoned_jobs')).toEqual([]);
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

test('a sign-in during the deletion gets no second gift', async ({ stack }) => {
  const deleted = await signInShipper(stack);
  const { phone } = deleted.user;
  await deleted.api.claimGift();
  await stack.advanceTime(MINUTE);

  const recreated = await sendDuringDeletion(stack, deleted, () => signInShipper(stack, phone));

  await expectErrorCode(recreated.api.claimGift(), 'gift_unavailable');
});

test.for([
  ['updateProfile', { companyName: CONTACT.contactName }],
  ['createAddress', { ...buildAddress(CITY_CODES.shanghai, CONTACT), label: 'Dock' }],
])('data that %s stores during the deletion is erased too', async ([name, body], { stack }) => {
  const shipper = await signInShipper(stack);

  await sendDuringDeletion(stack, shipper, () => shipper.api[name]({ body }));
  await stack.advanceTime(5 * MINUTE);

  expect((await listAllRows(stack)).join()).not.toContain(CONTACT.contactName);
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

describe("a deleted account's submitted invoice", () => {
  async function submitInvoice(stack) {
    const { shipper, order } = await createSettledShipment(stack);
    const invoice = await requestInvoice(shipper, [order.id]);
    return { shipper, invoice, operations: createOperationsClient(stack) };
  }

  test('stays in the queue with its email', async ({ stack }) => {
    const { shipper, invoice, operations } = await submitInvoice(stack);

    await shipper.api.deleteAccount();
    await stack.advanceTime(DAY);

    const { items } = await operations.listInvoicesByState({ query: { state: 'submitted' } });
    expect(items).toEqual([invoice]);
  });

  test.for([
    ['issued', issueInvoice],
    ['rejected', rejectInvoice],
  ])('loses its email when it is %s', async ([state, answerInvoice], { stack }) => {
    const { shipper, invoice, operations } = await submitInvoice(stack);
    await shipper.api.deleteAccount();

    await answerInvoice(operations, invoice);
    await stack.server.worker.drain();

    const { items } = await operations.listInvoicesByState({ query: { state } });
    expect(items).toMatchObject([{ email: '' }]);
  });

  test('loses its email when it is answered during the deletion', async ({ stack }) => {
    const { shipper, invoice, operations } = await submitInvoice(stack);

    await sendDuringDeletion(stack, shipper, () => rejectInvoice(operations, invoice));

    expect((await listAllRows(stack)).join()).not.toContain(INVOICE_EMAIL);
  });
});

test('deletion erases the contacts of more orders than one statement updates', async ({
  stack,
}) => {
  const pickup = buildAddress(CITY_CODES.shanghai, CONTACT);
  const { shipper } = await createSettledShipment(stack, { pickup });
  await copyRows(
    stack,
    { table: 'orders', predicate: 'true', copyCount: 1000 },
    { id: 'gen_random_uuid()', request_id: 'gen_random_uuid()', number: "'COPY' || n" },
  );

  await shipper.api.deleteAccount();

  expect(
    await queryRows(
      stack,
      "select pickup ->> 'contactPhone' as phone, count(*) from orders group by 1",
    ),
  ).toEqual([{ phone: '', count: 1001 }]);
});
