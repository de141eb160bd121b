import { emailField, parseValue, type Invoice, type InvoiceTitle } from '@coldchain/contract';
import find from 'lodash/find';
import { useState } from 'react';

import { useInvoices } from '../queries';
import { useInvoiceTitles } from '../title-queries';

interface Recipient {
  /** Undefined if none is chosen, or if the chosen one was deleted. */
  title: InvoiceTitle | undefined;
  emailInput: string;
  /** Undefined if `emailInput` is invalid. */
  email: string | undefined;
  hasTypedEmail: boolean;
  setTitleId: (titleId: string) => void;
  setEmailInput: (emailInput: string) => void;
}

/** `earlierInvoice` holds a copy of its title, whose name or tax ID may have been corrected since. */
function findDefaultTitle(
  titles: InvoiceTitle[],
  earlierInvoice: Invoice | undefined,
): InvoiceTitle | undefined {
  if (!earlierInvoice) return titles.length === 1 ? titles[0] : undefined;

  const { title, taxId } = earlierInvoice;
  return find(titles, { title, taxId }) ?? find(titles, { title }) ?? find(titles, { taxId });
}

/** The title and email of a new request. They default to those of `rejectedInvoice`, or else of the latest request. */
export function useRecipient(rejectedInvoice: Invoice | undefined): Recipient {
  const [defaults, setDefaults] = useState<{ titleId?: string; email?: string }>();
  const [chosenTitleId, setTitleId] = useState<string>();
  const [typedEmail, setEmailInput] = useState<string>();
  const { data: titles } = useInvoiceTitles();
  const invoicesQuery = useInvoices();

  // Set once, so that no later change to the titles or the invoices moves the selection.
  if (!defaults && titles && (rejectedInvoice || !invoicesQuery.isPending)) {
    const earlierInvoice = rejectedInvoice ?? invoicesQuery.data?.[0];
    setDefaults({
      titleId: findDefaultTitle(titles, earlierInvoice)?.id,
      email: earlierInvoice?.email,
    });
  }

  const titleId = chosenTitleId ?? defaults?.titleId;
  const emailInput = typedEmail ?? defaults?.email ?? '';

  return {
    title: titles?.find(({ id }) => id === titleId),
    emailInput,
    email: parseValue(emailField, emailInput),
    hasTypedEmail: Boolean(typedEmail),
    setTitleId,
    setEmailInput,
  };
}
