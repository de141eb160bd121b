import type { Order } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ActionGuard } from '../colleagues/action-guard';
import { CallDriverButton } from '../orders/call-driver-button';
import { CancelOrderButton } from './cancel-order-button';
import { NoShowDialog, type NoShowAction } from './no-show-dialog';
import { useNoShowStrings } from './no-show-strings';

export function NoShowBanner({ order }: { order: Order }): ReactNode {
  const t = useNoShowStrings();
  const { formatDateTime } = useFormat();
  const [action, setAction] = useState<NoShowAction | null>(null);

  return (
    <Banner
      tone="warning"
      title={t('title')}
      detail={t('detail', { time: formatDateTime(order.windowEnd) })}
    >
      <ActionGuard action="decide">
        <Column gap="sm">
          <Button label={t('replaceVehicle')} onPress={() => setAction('replaceVehicle')} />
          <Button
            variant="tinted"
            label={t('reschedule')}
            onPress={() => setAction('reschedule')}
          />
          <Row spread wrap>
            <CallDriverButton variant="plain" order={order} />
            <CancelOrderButton order={order} />
          </Row>
        </Column>
      </ActionGuard>
      {action && <NoShowDialog order={order} action={action} onClose={() => setAction(null)} />}
    </Banner>
  );
}
