import type { Order } from '@coldchain/contract';
import { listOrderActions, type MatchNotice } from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ActionGuard } from '../colleagues/action-guard';
import { CancelOrderButton } from './cancel-order-button';
import { useMatchStrings } from './match-strings';
import { RaiseDialog } from './raise-dialog';
import { RescheduleDialog } from './reschedule-dialog';

export function MatchNoticeBanner({
  order,
  notice,
}: {
  order: Order;
  notice: Exclude<MatchNotice, 'no_show'>;
}): ReactNode {
  const t = useMatchStrings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const action = listOrderActions(order).find((name) => name === 'raise' || name === 'reschedule');
  const ActionDialog = action === 'raise' ? RaiseDialog : RescheduleDialog;

  return (
    <Banner
      tone="warning"
      title={t([notice, 'unknownNotice'])}
      detail={t([`${notice}Detail`, 'unknownNoticeDetail'])}
    >
      <ActionGuard action="decide">
        <Column>
          {action && <Button label={t(action)} onPress={() => setIsDialogOpen(true)} />}
          <CancelOrderButton order={order} />
        </Column>
      </ActionGuard>
      {isDialogOpen && <ActionDialog order={order} onClose={() => setIsDialogOpen(false)} />}
    </Banner>
  );
}
