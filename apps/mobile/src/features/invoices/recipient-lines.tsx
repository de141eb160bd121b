import type { Invoice } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useInvoiceStrings } from './strings';
import { TITLE_DETAIL_KEYS, type TitleKey } from './title-form';

/** Renders nothing without a `value`. */
export function LabeledValue({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) return null;

  return (
    <Column>
      <Caption>{label}</Caption>
      <Text selectable>{value}</Text>
    </Column>
  );
}

/** An invoice that the first release cached has no `kind`. */
type Recipient = Pick<Invoice, TitleKey | 'email'> & Partial<Pick<Invoice, 'kind'>>;

export function RecipientLines({ recipient }: { recipient: Recipient }): ReactNode {
  const t = useInvoiceStrings();

  return (
    <>
      <LabeledValue label={t('kind')} value={t(recipient.kind ?? 'ordinary')} />
      {(['title', 'taxId', ...TITLE_DETAIL_KEYS, 'email'] as const).map((key) => (
        <LabeledValue key={key} label={t(key)} value={recipient[key]} />
      ))}
    </>
  );
}
