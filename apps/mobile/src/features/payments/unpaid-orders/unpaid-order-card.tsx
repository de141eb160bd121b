import type { PayableOrder } from '@coldchain/contract';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { Badge } from '../../../ui/badge';
import { ChoiceCard } from '../../../ui/choice-card';
import { Row } from '../../../ui/layout';
import { OrderAmountLines } from '../../orders/order-amount-list';
import { useUnpaidOrderStrings } from './strings';

const TONES_BY_MARK = {
  deliveryException: 'danger',
  openClaim: 'primary',
  pendingTransfer: 'warning',
} as const;

/** The reasons not to pay `order` unless the shipper selects it. */
export function listOrderMarks(order: PayableOrder): (keyof typeof TONES_BY_MARK)[] {
  return compact([
    order.deliveryException && 'deliveryException',
    order.hasOpenClaim && 'openClaim',
    order.hasPendingTransfer && 'pendingTransfer',
  ]);
}

interface UnpaidOrderCardProps {
  order: PayableOrder;
  isSelected: boolean;
  onPress: () => void;
}

export function UnpaidOrderCard({ order, ...props }: UnpaidOrderCardProps): ReactNode {
  const t = useUnpaidOrderStrings();
  const marks = listOrderMarks(order);

  return (
    <ChoiceCard role="checkbox" {...props}>
      <OrderAmountLines order={order} amountFen={order.chargedFen} at={order.chargedAt}>
        {marks.length > 0 && (
          <Row wrap gap="xs">
            {marks.map((mark) => (
              <Badge key={mark} tone={TONES_BY_MARK[mark]} label={t(mark)} />
            ))}
          </Row>
        )}
      </OrderAmountLines>
    </ChoiceCard>
  );
}
