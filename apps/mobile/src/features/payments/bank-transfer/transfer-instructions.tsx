import type { PaymentDetail } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { CopyRow } from '../../../ui/copy-row';
import { Divider, Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { usePaymentStrings } from '../strings';
import { useBankTransferStrings } from './strings';
import { getTransferFen, useTransferFields } from './transfer-fields';

/** For a pending bank transfer. */
export function TransferInstructions({ payment }: { payment: PaymentDetail }): ReactNode {
  const t = useBankTransferStrings();
  const paymentStrings = usePaymentStrings();
  const fields = useTransferFields(payment);
  const dueFen = getTransferFen(payment.orders);
  if (!payment.payee)
    return <Banner tone="warning" title={t('withdrawn')} detail={t('withdrawnDetail')} />;

  return (
    <>
      {dueFen !== payment.amountFen && (
        <Banner
          tone="warning"
          title={t('changed', { amount: formatYuan(payment.amountFen) })}
          detail={t('changedDetail')}
        />
      )}
      <Card role="group" aria-label={t('details')}>
        <Row spread wrap>
          <Text size="title">{formatYuan(dueFen)}</Text>
          <Badge tone="primary" label={paymentStrings('awaitingTransfer')} />
        </Row>
        <Divider />
        {fields.map((field) => (
          <CopyRow key={field.label} {...field} />
        ))}
        <Caption>{t('hint')}</Caption>
      </Card>
    </>
  );
}

/** For a bank transfer that was closed before its money arrived. */
export function LateMoneyBanner(): ReactNode {
  const t = useBankTransferStrings();
  return <Banner tone="primary" title={t('alreadySent')} detail={t('alreadySentDetail')} />;
}
