import type { Order, PaperReceipt } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CopyRow } from '../../ui/copy-row';
import { Row } from '../../ui/layout';
import { Caption, Heading } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { IfPermitted } from '../colleagues/permission-guards';
import { AddressLines } from '../orders/address-lines';
import { ConfirmArrivalButton } from './confirm-arrival-button';
import { usePaperReceiptStrings } from './strings';

const TONES: Partial<Record<PaperReceipt['state'], Tone>> = {
  mailed: 'primary',
  received: 'success',
};

/** Renders nothing if `order` has no paper receipt, or its mailing is untracked. */
export function PaperReceiptCard({ order }: { order: Order }): ReactNode {
  const t = usePaperReceiptStrings();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  if (!order.paperReceipt) return null;

  const { state, address, courier, trackingNumber, mailedAt, receivedAt } = order.paperReceipt;
  if (state === 'untracked') return null;

  return (
    <Card role="group" aria-label={t('title')}>
      <Row spread wrap>
        <Heading>{t('title')}</Heading>
        <Badge tone={TONES[state] ?? 'neutral'} label={t([state, 'unknownState'])} />
      </Row>
      {state === 'awaiting' && <Caption>{t('awaitingHint')}</Caption>}
      {courier !== null && trackingNumber !== null && (
        <CopyRow label={courier} value={trackingNumber} />
      )}
      {mailedAt !== null && <Caption>{t('mailedAt', { time: formatDateTime(mailedAt) })}</Caption>}
      {receivedAt !== null && (
        <Caption>{t('receivedAt', { time: formatDateTime(receivedAt) })}</Caption>
      )}
      <AddressLines label={t('address')} address={address} />
      <IfPermitted permission="dispatch">
        {state === 'awaiting' && (
          <Button
            variant="tinted"
            label={t('changeAddress')}
            onPress={() => navigation.navigate('MailingAddress', { orderId: order.id })}
          />
        )}
        {order.unloadedAt !== null && receivedAt === null && <ConfirmArrivalButton order={order} />}
      </IfPermitted>
    </Card>
  );
}
