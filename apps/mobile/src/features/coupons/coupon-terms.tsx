import type { GiftCoupon } from '@coldchain/contract';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useCouponText } from './coupon-text';

interface CouponTermsProps {
  coupon: GiftCoupon;
  isUsable?: boolean;
  /** Why the coupon does not apply. */
  reason?: string;
}

export function CouponTerms({ coupon, isUsable = true, reason }: CouponTermsProps): ReactNode {
  const describeCoupon = useCouponText();
  const { amount, minimum, expiry } = describeCoupon(coupon);
  const tone = isUsable ? 'primary' : 'neutral';

  return (
    <Row gap="md" style={{ flexGrow: 1, flexShrink: 1 }}>
      <IconTile icon={Ticket} tone={tone} />
      <Column fill>
        <Text size="title" color={tone}>
          {amount}
        </Text>
        <Caption>{minimum}</Caption>
        <Caption>{expiry}</Caption>
        {reason !== undefined && (
          <Caption bold color="warning">
            {reason}
          </Caption>
        )}
      </Column>
    </Row>
  );
}
