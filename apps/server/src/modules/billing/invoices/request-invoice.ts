import {
  ApiError,
  invoiceTitleFields,
  type Invoice,
  type InvoiceRequest,
  type InvoiceTitleInput,
} from '@coldchain/contract';
import { listInvoiceKinds } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { pickFields } from '../../../platform/database/rows';
import { setOrdersInvoice } from '../../booking';
import { lockActiveAccount } from '../../identity';
import { sumCharges } from '../charges/sum-charges';
import { lockInvoiceOrders, type LockedOrder } from './lock-orders';
import { getInvoiceTitle } from './invoice-titles';
import { publishInvoiceChange } from './publish-invoice-change';
import { getInvoice } from './read-invoices';

type Recipient = InvoiceTitleInput & Pick<Invoice, 'kind' | 'email'>;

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

async function copyTitle(transaction: ShipperContext, titleId: string): Promise<InvoiceTitleInput> {
  return pickFields(await getInvoiceTitle(transaction, titleId), invoiceTitleFields);
}

export function requestInvoice(
  context: ShipperContext,
  { titleId, expectedTitle, kind = 'ordinary', email, orderIds }: InvoiceRequest,
): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveAccount(transaction);
    const recipient = {
      ...(expectedTitle ?? (await copyTitle(transaction, titleId))),
      kind,
      email,
    };

    const orders = await lockInvoiceOrders(transaction, orderIds);
    if (orders.length < orderIds.length) {
      throw new ApiError('not_found', `${orderIds.length - orders.length} of orderIds not found`);
    }

    const repeatedInvoice = await findRepeatedInvoice(transaction, orders, recipient);
    if (repeatedInvoice) return repeatedInvoice;

    const title = await copyTitle(transaction, titleId);
    if (expectedTitle && !isMatch(title, expectedTitle)) {
      throw new ApiError('conflict', `Invoice title ${titleId} differs from expectedTitle`);
    }
    if (!listInvoiceKinds(title).includes(kind)) {
      throw new ApiError('invalid_request', `kind ${kind} needs a title with a taxId`);
    }
    for (const order of orders) assertInvoiceable(order);

    const invoice = await transaction.db
      .insertInto('invoices')
      .values({
        ...title,
        kind,
        email,
        accountId: transaction.accountId,
        state: 'submitted',
        orderIds,
        ...(await sumCharges(transaction, orderIds)),
        createdAt: transaction.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    await setOrdersInvoice(transaction, orderIds, invoice.id);
    await publishInvoiceChange(transaction, invoice);
    return getInvoice(transaction, invoice.id);
  });
}
