import type { Payment } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { usePaymentStrings } from './strings';

/** For the screen of one of the payment's orders. */
export function PendingPaymentBanner({ payment }: { payment: Payment }): ReactNode {
  const t = usePaymentStrings();
  const navigation = useAppNavigation();
  const { id: paymentId, orderCount = 1, provider = 'alipay' } = payment;
  const isTransfer = provider === 'bank_transfer';

  if (orderCount === 1 && !isTransfer) {
    const detail = t('pendingHint', { provider: t(provider) });
    return <Banner tone="warning" title={t('pending')} detail={detail} />;
  }
  return (
    <Banner
      tone="warning"
      title={isTransfer ? t('pendingTransfer') : t('pendingBatch', { count: orderCount })}
    >
      <Button
        variant="plain"
        label={t('viewPayment')}
        onPress={() => navigation.push('PaymentDetail', { paymentId })}
      />
    </Banner>
  );
}
