import type { InvoiceTitle } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

export function TitleLines({ title }: { title: InvoiceTitle }): ReactNode {
  return (
    <Column fill>
      <Text bold>{title.title}</Text>
      <Caption>{title.taxId}</Caption>
    </Column>
  );
}
