import { formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { useAmountDue } from '../payments/queries';
import { usePaymentStrings } from '../payments/strings';
import { useWalletStrings } from './strings';

/** Renders nothing unless something is owed. */
export function AmountDueCard(): ReactNode {
  const t = useWalletStrings();
  const paymentStrings = usePaymentStrings();
  const navigation = useAppNavigation();
  const amountDue = useAmountDue();
  if (!amountDue) return null;

  const { orderCount, amountFen, pendingTransferFen, pendingTransfers } = amountDue;
  return (
    <Card role="group" aria-label={t('unpaid')}>
      <Column gap="xs">
        <Caption bold color="warning">
          {`${t('unpaid')} · ${paymentStrings('orderCount', { count: orderCount })}`}
        </Caption>
        <Text size="display">{formatYuan(amountFen)}</Text>
        {pendingTransferFen > 0 && (
          <Caption>{t('pendingTransfer', { amount: formatYuan(pendingTransferFen) })}</Caption>
        )}
      </Column>
      {pendingTransfers.map(({ paymentId, reference }) => (
        <LinkRow
          key={paymentId}
          label={`${paymentStrings('bank_transfer')} ${reference}`}
          onPress={() => navigation.navigate('PaymentDetail', { paymentId })}
        />
      ))}
      <Button
        variant={amountFen > pendingTransferFen ? 'filled' : 'tinted'}
        label={amountFen > pendingTransferFen ? paymentStrings('payNow') : t('viewOrders')}
        onPress={() => navigation.navigate('UnpaidOrders')}
      />
    </Card>
  );
}
