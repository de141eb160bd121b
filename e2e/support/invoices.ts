import { DEFAULT_INVOICE_TITLE } from '@coldchain/dev-server';

import { getButton, getField, openSignedIn } from './app';

export const getCheckbox = (page, name) => page.getByRole('checkbox', { name });

/** Returns the title that the form has selected. */
export async function fillRequestForMonth(page, shipper) {
  const title = await shipper.api.createInvoiceTitle({ body: DEFAULT_INVOICE_TITLE });
  await openSignedIn(page, shipper, '/invoices/new');
  await getField(page, 'Receiving email').fill('finance@example.com');
  await getCheckbox(page, 'Select all of this month').click();
  return title;
}

export async function submitRequest(page) {
  await getButton(page, 'Submit request').click();
  await getButton(page, 'Confirm and submit').click();
}
