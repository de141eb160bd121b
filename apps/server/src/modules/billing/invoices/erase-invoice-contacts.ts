import { sql } from 'kysely';

import type { Context } from '../../../platform/context';

const AWAITS_DELIVERY = sql<boolean>`(
  state = 'submitted' or exists (
    select from invoice_emails
    where invoice_id = invoices.id and invoice_emails.state in ('pending', 'sending')
  )
)`;

/** For a deleted account. Skips an invoice that still has to be issued or emailed. */
export async function eraseInvoiceContacts(
  { db }: Context,
  filter: { accountId: string } | { id: string },
): Promise<void> {
  await db
    .updateTable('invoices')
    .set({
      email: '',
      address: null,
      phone: null,
      bankName: null,
      bankAccount: null,
      reversalReason: null,
    })
    .where((eb) => eb.and(filter))
    .where((eb) => eb.not(AWAITS_DELIVERY))
    .execute();
}
