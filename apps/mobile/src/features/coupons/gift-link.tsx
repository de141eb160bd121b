import { formatYuan } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { useGift } from './queries';
import { useCouponStrings } from './strings';

/** Renders nothing unless the welcome gift is still unclaimed. */
export function GiftLink(): ReactNode {
  const t = useCouponStrings();
  const navigation = useAppNavigation();
  const { data: gift = [] } = useGift();
  if (gift.length === 0) return null;

  return (
    <Card>
      <LinkRow
        icon={Gift}
        label={t('gift')}
        detail={t('giftWaiting', { amount: formatYuan(sumBy(gift, 'valueFen')) })}
        onPress={() => navigation.navigate('WelcomeGift', { returnTo: 'previous' })}
      />
    </Card>
  );
}
