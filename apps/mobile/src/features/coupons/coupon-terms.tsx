import type { GiftCoupon } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useCouponStrings } from './strings';

interface CouponTermsProps {
  coupon: GiftCoupon;
  isUsable?: boolean;
  /** Why the coupon does not apply. */
  reason?: string;
}

export function CouponTerms({ coupon, isUsable = true, reason }: CouponTermsProps): ReactNode {
  const t = useCouponStrings();
  const { formatDay } = useFormat();
  const tone = isUsable ? 'primary' : 'neutral';

  return (
    <Row gap="md" style={{ flexGrow: 1, flexShrink: 1 }}>
      <IconTile icon={Ticket} tone={tone} />
      <Column fill>
        <Text size="title" color={tone}>
          {formatYuan(coupon.valueFen)}
        </Text>
        <Caption>{t('minimum', { amount: formatYuan(coupon.minOrderFen) })}</Caption>
        <Caption>{t('expiry', { date: formatDay(coupon.expiresAt) })}</Caption>
        {reason !== undefined && (
          <Caption bold color="warning">
            {reason}
          </Caption>
        )}
      </Column>
    </Row>
  );
}
