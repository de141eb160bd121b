import { formatYuan, type UnpaidTotals } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider, Row } from '../../ui/layout';
import { ValueRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { usePaymentStrings } from '../payments/strings';
import { useWalletStrings } from './strings';

/** A statement's unpaid orders. */
export function UnpaidCard({ unpaid }: { unpaid: UnpaidTotals }): ReactNode {
  const t = useWalletStrings();
  const paymentStrings = usePaymentStrings();
  const navigation = useAppNavigation();
  const { formatDay } = useFormat();
  const { orderCount, amountFen, oldestOrders } = unpaid;

  return (
    <Card title={t('unpaid')}>
      {oldestOrders.map(({ number, chargedAt, chargedFen }) => (
        <ValueRow
          key={number}
          label={`${number} · ${formatDay(chargedAt)}`}
          value={formatYuan(chargedFen)}
        />
      ))}
      {orderCount > oldestOrders.length && (
        <ValueRow
          label={t('moreOrders', { count: orderCount - oldestOrders.length })}
          value={formatYuan(amountFen - sumBy(oldestOrders, 'chargedFen'))}
        />
      )}
      <Divider />
      <Row spread wrap>
        <Text bold>{paymentStrings('orderCount', { count: orderCount })}</Text>
        <Text size="title">{formatYuan(amountFen)}</Text>
      </Row>
      <Caption>{t('unpaidHint')}</Caption>
      <Button
        variant="tinted"
        label={paymentStrings('payNow')}
        onPress={() => navigation.navigate('UnpaidOrders')}
      />
    </Card>
  );
}
