import { randomUUID } from 'node:crypto';

import { MAX_INVOICE_RESENDS_PER_DAY } from '@coldchain/contract';
import {
  createOperationsClient,
  createSettledShipment,
  issueInvoice,
  requestInvoice,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import times from 'lodash/times';
import { expect, onTestFinished, vi } from 'vitest';

import { UnknownOutcomeError } from '../../src';
import { sendInvoiceEmailTask } from '../../src/modules/billing/invoices/emails/send-email';
import { listAllRows } from '../support/database';
import { countOutcomes, expectErrorCode, startStack } from '../support/fixtures';
import { INVOICE_NUMBER, invoiceTest, RED_LETTER_NUMBER } from '../support/invoices';

const test = invoiceTest.extend({
  send({ stack }, use) {
    stack.server.http.log.level = 'silent';
    return use(vi.spyOn(stack.emailSender, 'send'));
  },
});

async function sendDueEmails(stack, delayMs = 0) {
  await stack.advanceTime(delayMs);
  return stack.emailSender.outbox;
}

test('an invoice that is issued twice is emailed once, with its files', async ({
  stack,
  invoice,
}) => {
  await invoice.uploadFile('xml', '<Invoice/>');

  await Promise.all([invoice.issueInvoice(), invoice.issueInvoice()]);

  expect(await sendDueEmails(stack)).toMatchObject([
    {
      to: 'finance@example.com',
      text: expect.stringContaining(INVOICE_NUMBER),
      attachments: [
        { fileName: `invoice-${INVOICE_NUMBER}.pdf` },
        { content: Buffer.from('<Invoice/>') },
      ],
    },
  ]);
  expect((await invoice.getInvoice()).emailState).toBe('sent');
});

test('a reversal emails the red-letter invoice', async ({ stack, invoice }) => {
  await invoice.issueInvoice();
  await sendDueEmails(stack);

  await invoice.reverseInvoice();

  const [, email] = await sendDueEmails(stack);
  expect(map(email.attachments, 'fileName')).toEqual([
    `red-letter-invoice-${RED_LETTER_NUMBER}.pdf`,
  ]);
});

test('a transient failure is retried', async ({ stack, invoice, send }) => {
  send.mockRejectedValueOnce(new Error('451'));
  await invoice.issueInvoice();

  expect(await sendDueEmails(stack)).toHaveLength(0);
  expect(await sendDueEmails(stack, MINUTE)).toHaveLength(1);
});

test('after an hour of failures the shipper is told', async ({ stack, invoice, send }) => {
  send.mockRejectedValue(new Error('451'));
  await invoice.issueInvoice();
  await sendDueEmails(stack);

  await sendDueEmails(stack, HOUR);

  expect(await invoice.listMessageTypes()).toEqual(['invoice_issued', 'invoice_email_failed']);
});

test('a refused address fails at once', async ({ stack, invoice }) => {
  await invoice.issueInvoice();

  await invoice.resendEmail('finance@example.invalid');
  await sendDueEmails(stack);

  expect((await invoice.getInvoice()).emailState).toBe('failed');
});

test('an email with an unknown outcome is not sent again', async ({ stack, invoice, send }) => {
  send.mockRejectedValueOnce(new UnknownOutcomeError('Timeout'));
  await invoice.issueInvoice();
  await sendDueEmails(stack);

  await sendDueEmails(stack, MINUTE);

  expect(send).toHaveBeenCalledOnce();
  expect((await invoice.getInvoice()).emailState).toBe('unconfirmed');
});

test("a transfer that outlasts the job's lease is sent once", async ({ stack, invoice, send }) => {
  send.mockImplementationOnce(async () => {
    await stack.clock.setTime(addMs(stack.clock.now(), MINUTE));
    await sendInvoiceEmailTask.runNext(stack.server.context);
  });
  await invoice.issueInvoice();

  await sendDueEmails(stack);

  expect(send).toHaveBeenCalledOnce();
  expect((await invoice.getInvoice()).emailState).toBe('sent');
});

test('a corrected address replaces an email that is still being retried', async ({
  stack,
  invoice,
  send,
}) => {
  send.mockRejectedValueOnce(new Error('450'));
  await invoice.issueInvoice();
  await sendDueEmails(stack);

  await invoice.resendEmail('accounts@example.com');

  expect(map(await sendDueEmails(stack, MINUTE), 'to')).toEqual(['accounts@example.com']);
});

test('a repeated resend sends nothing', async ({ stack, invoice }) => {
  const requestId = randomUUID();
  await invoice.issueInvoice();
  await invoice.resendEmail('accounts@example.com', requestId);
  await sendDueEmails(stack);

  await invoice.resendEmail('accounts@example.com', requestId);

  expect(await sendDueEmails(stack)).toHaveLength(1);
});

test('resends are limited for 24 hours', async ({ stack, invoice }) => {
  await invoice.issueInvoice();
  const resendConcurrently = () =>
    countOutcomes(times(MAX_INVOICE_RESENDS_PER_DAY + 2, () => invoice.resendEmail()));
  const expectedCounts = { ok: MAX_INVOICE_RESENDS_PER_DAY, rate_limited: 2 };

  expect(await resendConcurrently()).toEqual(expectedCounts);
  await stack.advanceTime(DAY);
  expect(await resendConcurrently()).toEqual(expectedCounts);
});

test('a request that is not issued cannot be emailed', async ({ invoice }) => {
  await expectErrorCode(invoice.resendEmail(), 'conflict');
});

test("a deleted account's invoice is emailed before its address is erased", async ({
  stack,
  invoice,
}) => {
  await invoice.shipper.api.deleteAccount();

  await invoice.issueInvoice();

  expect(map(await sendDueEmails(stack), 'to')).toEqual(['finance@example.com']);
  expect((await listAllRows(stack)).join()).not.toContain('finance@example.com');
});

test('a server without an EmailSender issues an invoice and promises no email', async () => {
  const stack = await startStack({ isEmailDisabled: true });
  onTestFinished(stack.close);
  const { shipper, order } = await createSettledShipment(stack);

  const invoice = await issueInvoice(
    createOperationsClient(stack),
    await requestInvoice(shipper, [order.id]),
  );

  expect(invoice).toMatchObject({ state: 'issued', emailState: null });
  expect(await shipper.api.getInvoiceOptions()).toEqual({ isEmailEnabled: false });
});
