import type { Order } from '@coldchain/contract';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';

import { useTerms } from '../../i18n/terms';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/rows';
import { useReceiptStrings } from './strings';

export function ReceiptButton({ order }: { order: Order }): ReactNode {
  const t = useReceiptStrings();
  const terms = useTerms();
  const navigation = useAppNavigation();
  const { deliveryException, receiptCount, stops } = order;
  const detail = deliveryException
    ? terms([deliveryException, 'deliveryException'])
    : t(stops.length > 1 ? 'signedCount' : 'signed', { signed: receiptCount, count: stops.length });

  return (
    <Card>
      <LinkRow
        icon={Signature}
        label={t('view')}
        detail={detail}
        onPress={() => navigation.navigate('Receipts', { orderId: order.id })}
      />
    </Card>
  );
}
