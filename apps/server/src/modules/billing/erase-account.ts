import type { Context } from '../../platform/context';

export async function eraseBillingData({ db }: Context, accountId: string): Promise<void> {
  await db.deleteFrom('invoiceTitles').where('accountId', '=', accountId).execute();
  // Operations still have to deliver a submitted invoice.
  await db
    .updateTable('invoices')
    .set({ email: '' })
    .where('accountId', '=', accountId)
    .where('state', '!=', 'submitted')
    .execute();
}
