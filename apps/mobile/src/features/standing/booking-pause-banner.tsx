import type { AccountStanding } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ActionGuard } from '../colleagues/action-guard';

const useStrings = defineStrings({
  title: { en: 'Booking is paused', zh: '下单已暂停' },
  detail: {
    en: '{{amount}} is overdue on {{count}} orders. You can book again as soon as it is paid.',
    zh: '{{count}} 个运单共 {{amount}} 逾期未付，付清后立即恢复下单。',
  },
  detail_one: {
    en: '{{amount}} is overdue. You can book again as soon as it is paid.',
    zh: '1 个运单共 {{amount}} 逾期未付，付清后立即恢复下单。',
  },
  pay: { en: 'Pay the orders', zh: '去支付' },
  pay_one: { en: 'Pay order {{number}}', zh: '支付运单 {{number}}' },
});

export function BookingPauseBanner({
  orderCount,
  amountFen,
  oldestOrder,
}: NonNullable<AccountStanding['bookingPause']>): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();

  return (
    <Banner
      tone="warning"
      icon={CirclePause}
      title={t('title')}
      detail={t('detail', { count: orderCount, amount: formatYuan(amountFen) })}
    >
      <ActionGuard action="pay">
        <Button
          label={t('pay', { count: orderCount, number: oldestOrder.number })}
          onPress={() =>
            orderCount > 1
              ? navigation.navigate('UnpaidOrders')
              : navigation.navigate('Payment', { orderId: oldestOrder.id })
          }
        />
      </ActionGuard>
    </Banner>
  );
}
