import type { Context } from '../../platform/context';
import { eraseClaimData } from './claims/erase-claims';
import { eraseInvoiceContacts } from './invoices/erase-invoice-contacts';

export async function eraseBillingData(transaction: Context, accountId: string): Promise<void> {
  const { db } = transaction;
  await eraseClaimData(transaction, accountId);
  await db.deleteFrom('invoiceTitles').where('accountId', '=', accountId).execute();
  await eraseInvoiceContacts(transaction, { accountId });
}
