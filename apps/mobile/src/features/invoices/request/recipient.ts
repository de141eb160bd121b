import { emailField, parseValue } from '@coldchain/contract';
import { useState } from 'react';

import { useInvoices } from '../queries';
import { useInvoiceTitles } from '../title-queries';

interface Recipient {
  titleId: string | undefined;
  emailInput: string;
  /** Undefined if `emailInput` is invalid. */
  email: string | undefined;
  hasTypedEmail: boolean;
  setTitleId: (titleId: string) => void;
  setEmailInput: (emailInput: string) => void;
}

/** The title and email of a new request. Both default to those of the latest request. */
export function useRecipient(): Recipient {
  const [chosenTitleId, setTitleId] = useState<string>();
  const [typedEmail, setEmailInput] = useState<string>();
  const { data: titles = [] } = useInvoiceTitles();
  const latestInvoice = useInvoices().data?.[0];

  const title =
    titles.find(({ id }) => id === chosenTitleId) ??
    titles.find(({ taxId }) => taxId === latestInvoice?.taxId) ??
    titles[0];
  const emailInput = typedEmail ?? latestInvoice?.email ?? '';

  return {
    titleId: title?.id,
    emailInput,
    email: parseValue(emailField, emailInput),
    hasTypedEmail: Boolean(typedEmail),
    setTitleId,
    setEmailInput,
  };
}
