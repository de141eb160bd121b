import type { Order } from '@coldchain/contract';
import { formatYuan, getOrderPriceFen } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import type { ButtonProps } from '../../ui/button';
import { SubmitButton } from '../../ui/submit-button';
import { PendingPaymentBanner } from './pending-payment-banner';
import { useLatestPayment } from './queries';
import { usePaymentStrings } from './strings';

interface PayActionProps extends Pick<ButtonProps, 'variant'> {
  order: Order;
}

/** The result of the order's latest payment, and the button that starts the next. */
export function PayAction({ order, variant }: PayActionProps): ReactNode {
  const t = usePaymentStrings();
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const payment = useLatestPayment(order.id);
  const amount = formatYuan(getOrderPriceFen(order));
  const isClosed = payment?.failure === 'superseded' || payment?.failure === 'cancelled';
  const failure = isClosed ? null : payment?.failure;
  const label = failure ? `${common('retry')} · ${amount}` : t('pay', { amount });

  return (
    <>
      {payment?.state === 'created' && <PendingPaymentBanner payment={payment} />}
      {failure && (
        <Banner
          tone="danger"
          title={t([failure, 'declined'], { reason: payment?.rejectionReason ?? '' })}
        />
      )}
      <SubmitButton
        variant={order.bankTransferStartedAt ? 'tinted' : variant}
        label={order.bankTransferStartedAt ? t('payOtherwise') : label}
        onPress={() => navigation.navigate('Payment', { orderId: order.id })}
      />
    </>
  );
}
