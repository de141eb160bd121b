import type { Order } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { SubmitButton } from '../../ui/submit-button';
import { useLatestPayment } from './queries';
import { usePaymentStrings } from './strings';

/** The result of the order's latest payment, and the button that starts the next. */
export function PayAction({ order }: { order: Order }): ReactNode {
  const t = usePaymentStrings();
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const payment = useLatestPayment(order.id);
  const amount = formatYuan(order.finalFen ?? order.quoteFen);

  return (
    <>
      {payment?.state === 'created' && (
        <Banner tone="warning" title={t('pending')} detail={t('pendingHint')} />
      )}
      {payment?.failure && <Banner tone="danger" title={t([payment.failure, 'declined'])} />}
      <SubmitButton
        label={payment?.failure ? `${common('retry')} · ${amount}` : t('pay', { amount })}
        onPress={() => navigation.navigate('Payment', { orderId: order.id })}
      />
    </>
  );
}
