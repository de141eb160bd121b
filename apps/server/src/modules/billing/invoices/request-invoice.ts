import {
  ApiError,
  type Invoice,
  type InvoiceRequest,
  type InvoiceTitleInput,
} from '@coldchain/contract';
import isMatch from 'lodash/isMatch';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { setOrdersInvoice } from '../../booking';
import { lockActiveAccount } from '../../identity';
import { sumCharges } from '../charges/sum-charges';
import { lockOrders, type LockedOrder } from './lock-orders';
import { getInvoiceTitle } from './invoice-titles';
import { publishInvoiceChange } from './publish-invoice-change';
import { getInvoice, toInvoice } from './read-invoices';

type Recipient = Pick<Invoice, 'title' | 'taxId' | 'email'>;

/** The invoice that already holds exactly `orders` for `recipient`, if there is one. */
async function findRepeatedInvoice(
  transaction: ShipperContext,
  orders: LockedOrder[],
  recipient: Recipient,
): Promise<Invoice | undefined> {
  const invoiceId = orders[0]?.invoiceId;
  if (!invoiceId || orders.some((order) => order.invoiceId !== invoiceId)) return undefined;

  const invoice = await getInvoice(transaction, invoiceId);
  return isMatch(invoice, { ...recipient, orderCount: orders.length }) ? invoice : undefined;
}

function assertInvoiceable(order: LockedOrder): void {
  if (!order.isInvoiceable) {
    throw new ApiError(
      'order_not_invoiceable',
      `Order ${order.number} must be settled, above ¥0, and in no submitted or issued invoice`,
    );
  }
}

async function assertTitleUnchanged(
  transaction: ShipperContext,
  titleId: string,
  expectedTitle: InvoiceTitleInput,
): Promise<void> {
  if (!isMatch(await getInvoiceTitle(transaction, titleId), expectedTitle)) {
    throw new ApiError('conflict', `Invoice title ${titleId} differs from expectedTitle`);
  }
}

export function requestInvoice(
  context: ShipperContext,
  { titleId, expectedTitle, email, orderIds }: InvoiceRequest,
): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveAccount(transaction);
    const { title, taxId } = expectedTitle ?? (await getInvoiceTitle(transaction, titleId));
    const recipient = { title, taxId, email };

    const orders = await lockOrders(transaction, orderIds);
    const [firstOrder] = orders;
    if (!firstOrder || orders.length < orderIds.length) {
      throw new ApiError('not_found', `${orderIds.length - orders.length} of orderIds not found`);
    }

    const repeatedInvoice = await findRepeatedInvoice(transaction, orders, recipient);
    if (repeatedInvoice) return repeatedInvoice;
    if (expectedTitle) await assertTitleUnchanged(transaction, titleId, expectedTitle);
    for (const order of orders) assertInvoiceable(order);

    const invoice = await transaction.db
      .insertInto('invoices')
      .values({
        ...recipient,
        accountId: transaction.accountId,
        state: 'submitted',
        orderIds,
        ...(await sumCharges(transaction, orderIds)),
        createdAt: transaction.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    await setOrdersInvoice(transaction, orderIds, invoice.id);
    await publishInvoiceChange(transaction, invoice.id, firstOrder);
    return toInvoice(invoice);
  });
}
