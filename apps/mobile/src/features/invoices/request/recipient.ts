import { emailField, parseValue, type Invoice, type InvoiceTitle } from '@coldchain/contract';
import { listInvoiceKinds, type InvoiceKind } from '@coldchain/domain';
import find from 'lodash/find';
import { useState } from 'react';

import { useInvoices } from '../queries';
import { useInvoiceTitles } from '../title-queries';

interface Recipient {
  /** Undefined if none is chosen, or if the chosen one was deleted. */
  title: InvoiceTitle | undefined;
  /** Always one that `title` can get. */
  kind: InvoiceKind;
  emailInput: string;
  /** Undefined if `emailInput` is invalid. */
  email: string | undefined;
  hasTypedEmail: boolean;
  setTitleId: (titleId: string) => void;
  setKind: (kind: InvoiceKind) => void;
  setEmailInput: (emailInput: string) => void;
}

/** `earlierInvoice` holds a copy of its title, whose name or tax ID may have been corrected since. */
function findDefaultTitle(
  titles: InvoiceTitle[],
  earlierInvoice: Invoice | undefined,
): InvoiceTitle | undefined {
  if (!earlierInvoice) return titles.length === 1 ? titles[0] : undefined;

  const { title, taxId } = earlierInvoice;
  return (
    find(titles, { title, taxId }) ??
    find(titles, { title }) ??
    (taxId ? find(titles, { taxId }) : undefined)
  );
}

/** The title, kind and email of a new request. They default to those of `repeatedInvoice`, or else of the latest request. */
export function useRecipient(repeatedInvoice: Invoice | undefined): Recipient {
  const [defaults, setDefaults] = useState<{
    titleId?: string;
    kind?: InvoiceKind;
    email?: string;
  }>();
  const [chosenTitleId, setTitleId] = useState<string>();
  const [chosenKind, setKind] = useState<InvoiceKind>();
  const [typedEmail, setEmailInput] = useState<string>();
  const { data: titles } = useInvoiceTitles();
  const invoicesQuery = useInvoices();

  // Set once, so that no later change to the titles or the invoices moves the selection.
  if (!defaults && titles && (repeatedInvoice || !invoicesQuery.isPending)) {
    const earlierInvoice = repeatedInvoice ?? invoicesQuery.data?.[0];
    setDefaults({
      titleId: findDefaultTitle(titles, earlierInvoice)?.id,
      kind: earlierInvoice?.kind,
      email: earlierInvoice?.email,
    });
  }

  const titleId = chosenTitleId ?? defaults?.titleId;
  const title = titles?.find(({ id }) => id === titleId);
  const kind = chosenKind ?? defaults?.kind ?? 'ordinary';
  const emailInput = typedEmail ?? defaults?.email ?? '';

  return {
    title,
    kind: !title || listInvoiceKinds(title).includes(kind) ? kind : 'ordinary',
    emailInput,
    email: parseValue(emailField, emailInput),
    hasTypedEmail: Boolean(typedEmail),
    setTitleId,
    setKind,
    setEmailInput,
  };
}
