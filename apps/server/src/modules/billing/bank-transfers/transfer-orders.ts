import type { BankTransfer } from '@coldchain/contract';
import filter from 'lodash/filter';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { lockOrderRows, setOrdersBankTransferTime } from '../../booking';
import { schedulePaymentReminder } from '../overdue/send-reminder';
import { listPaymentItems } from '../payments/payment-items';
import { getBankTransfer } from './read-bank-transfers';

/** The locks of a bank transfer's orders guard its state. */
export async function lockBankTransfer(
  transaction: Context,
  paymentId: string,
): Promise<BankTransfer> {
  const items = await listPaymentItems(transaction, paymentId);
  await lockOrderRows(transaction, map(items, 'orderId'));
  return getBankTransfer(transaction, paymentId);
}

/** Ends the orders' wait for the locked `transfer`, and with it their grace period. */
export async function releaseTransferOrders(
  transaction: Context,
  transfer: BankTransfer,
): Promise<void> {
  const pendingItems = filter(await listPaymentItems(transaction, transfer.id), 'isPending');
  await setOrdersBankTransferTime(transaction, map(pendingItems, 'orderId'), null);
  await schedulePaymentReminder(transaction, transfer.accountId);
}
