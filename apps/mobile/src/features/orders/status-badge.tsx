import type { Order } from '@coldchain/contract';
import type { OrderStatus } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useTerms } from '../../i18n/terms';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';
import { useOrderStrings } from './strings';

const FINAL_STATUS_TONES: Partial<Record<OrderStatus, Tone>> = {
  settled: 'success',
  cancelled: 'neutral',
};

export function StatusBadge({
  order,
}: {
  order: Pick<
    Order,
    | 'status'
    | 'arrivalRisk'
    | 'bankTransferStartedAt'
    | 'claimState'
    | 'deliveryException'
    | 'matchNotice'
    | 'closeOutcome'
    | 'pendingChangeKind'
  >;
}): ReactNode {
  const t = useOrderStrings();
  const terms = useTerms();

  if (order.status === 'unloaded' && order.deliveryException && !order.claimState)
    return <Badge tone="danger" label={terms('deliveryException')} />;
  if (order.bankTransferStartedAt) return <Badge tone="primary" label={t('awaitingTransfer')} />;
  if (order.status === 'unloaded') return <Badge tone="warning" label={t('toPay')} />;
  if (order.closeOutcome === 'lost') return <Badge tone="danger" label={terms('lost')} />;
  if (order.matchNotice === 'no_show') return <Badge tone="warning" label={t('noShow')} />;
  if (order.matchNotice || order.pendingChangeKind === 'weight')
    return <Badge tone="warning" label={t('needsAction')} />;
  if (order.arrivalRisk) return <Badge tone="warning" label={t('arrivalAtRisk')} />;
  return (
    <Badge
      tone={FINAL_STATUS_TONES[order.status] ?? 'primary'}
      label={terms([order.status, 'unknownStatus'])}
    />
  );
}
