import type { PaymentRecord } from '@coldchain/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import type { ScreenProps } from '../../navigation/routes';
import { TouchableCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { PaymentSummary } from './payment-summary';
import { usePayments } from './queries';

const useStrings = defineStrings({
  title: { en: 'Payment history', zh: '支付记录' },
  empty: { en: 'No payments yet', zh: '暂无支付记录' },
  emptyHint: { en: 'You pay once the goods are unloaded.', zh: '货物卸货后再支付运费。' },
});

export function PaymentHistoryScreen({ navigation }: ScreenProps<'PaymentHistory'>): ReactNode {
  const t = useStrings();

  function openPayment({ id: paymentId, orderId, orderCount = 1, provider }: PaymentRecord): void {
    const hasOwnScreen = orderCount > 1 || provider === 'bank_transfer';
    if (hasOwnScreen) navigation.navigate('PaymentDetail', { paymentId });
    else navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <Screen scrollable={false} title={t('title')}>
      <PagedList
        query={usePayments()}
        renderItem={(payment) => (
          <TouchableCard onPress={() => openPayment(payment)}>
            <PaymentSummary payment={payment} />
          </TouchableCard>
        )}
        emptyState={<EmptyState icon={CreditCard} title={t('empty')} detail={t('emptyHint')} />}
      />
    </Screen>
  );
}
