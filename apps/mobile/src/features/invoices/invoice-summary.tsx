import type { Invoice } from '@coldchain/contract';
import { formatYuan, type InvoiceState } from '@coldchain/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useInvoiceStrings } from './strings';

const BADGES: Record<InvoiceState, Omit<BadgeProps, 'label'>> = {
  submitted: { tone: 'primary', icon: Clock },
  issued: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleX },
  withdrawn: { tone: 'neutral', icon: Undo2 },
  reversed: { tone: 'neutral', icon: Undo2 },
};

/** The amount and the state. */
export function InvoiceSummary({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useInvoiceStrings();
  const badge = invoice.state in BADGES ? BADGES[invoice.state] : ({ tone: 'neutral' } as const);

  return (
    <Row spread wrap>
      <Text size="title">{formatYuan(invoice.amountFen)}</Text>
      <Badge {...badge} label={t([invoice.state, 'unknownStatus'])} />
    </Row>
  );
}
