import type { Invoice } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useInvoiceStrings } from './strings';

export function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column>
      <Caption>{label}</Caption>
      <Text selectable>{value}</Text>
    </Column>
  );
}

export function RecipientLines({
  title,
  taxId,
  email,
}: Pick<Invoice, 'title' | 'taxId' | 'email'>): ReactNode {
  const t = useInvoiceStrings();

  return (
    <>
      <LabeledValue label={t('title')} value={title} />
      <LabeledValue label={t('taxId')} value={taxId} />
      <LabeledValue label={t('email')} value={email} />
    </>
  );
}
