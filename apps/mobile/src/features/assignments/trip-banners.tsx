import type { Order } from '@coldchain/contract';
import { hasTripEnded } from '@coldchain/domain';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { useAssignments } from './queries';
import { useAssignmentStrings } from './strings';

/** Renders nothing unless the trip is under way on a vehicle that it was transferred to. */
export function TransferBanner({ order }: { order: Order }): ReactNode {
  const t = useAssignmentStrings();
  const { formatDateTime } = useFormat();
  const [previous, current] = useAssignments(order.id).slice(-2);
  const isTransferred = previous?.endReason === 'transferred' && current?.endedAt === null;
  if (!isTransferred || hasTripEnded(order.status)) return null;

  return (
    <Banner
      tone="primary"
      icon={Truck}
      title={t('transferred', { plate: current.plate })}
      detail={t('transferDetail', {
        plate: previous.plate,
        time: formatDateTime(current.startedAt),
        reason: previous.endNote ?? '',
      })}
    />
  );
}

/** Renders nothing unless operations closed the trip. */
export function ClosureBanner({ order }: { order: Order }): ReactNode {
  const t = useAssignmentStrings();
  const { formatDateTime } = useFormat();
  const { closeOutcome, closedAt, closeReason } = order;
  if (!closeOutcome || !closedAt) return null;

  return (
    <Banner
      tone={closeOutcome === 'lost' ? 'danger' : 'primary'}
      title={t([closeOutcome, 'unknownOutcome'])}
      detail={t('closureDetail', { time: formatDateTime(closedAt), reason: closeReason ?? '' })}
    />
  );
}
