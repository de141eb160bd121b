import { formatYuan } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { useCouponStrings } from './strings';

/** Invites a guest to sign in. Renders nothing unless the campaign is enabled. */
export function GuestGiftLink(): ReactNode {
  const t = useCouponStrings();
  const navigation = useAppNavigation();
  const { enabled, coupons } = useConfig().campaign;
  if (!enabled || coupons.length === 0) return null;

  return (
    <Card>
      <LinkRow
        icon={Gift}
        label={t('gift')}
        detail={t('giftOffer', { amount: formatYuan(sumBy(coupons, 'valueFen')) })}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}
