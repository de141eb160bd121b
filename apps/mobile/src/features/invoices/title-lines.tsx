import type { InvoiceTitle } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useInvoiceStrings } from './strings';

export function TitleLines({ title }: { title: InvoiceTitle }): ReactNode {
  const t = useInvoiceStrings();

  return (
    <Column fill>
      <Text bold>{title.title}</Text>
      <Caption>{title.taxId ?? t('person')}</Caption>
      {title.bankName ? <Caption>{title.bankName}</Caption> : null}
    </Column>
  );
}
