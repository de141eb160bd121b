import type { Context } from '../../platform/context';
import { eraseClaimData } from './claims/erase-claims';

export async function eraseBillingData(transaction: Context, accountId: string): Promise<void> {
  const { db } = transaction;
  await eraseClaimData(transaction, accountId);
  await db.deleteFrom('invoiceTitles').where('accountId', '=', accountId).execute();
  // Operations still have to deliver a submitted invoice.
  await db
    .updateTable('invoices')
    .set({ email: '' })
    .where('accountId', '=', accountId)
    .where('state', '!=', 'submitted')
    .execute();
}
