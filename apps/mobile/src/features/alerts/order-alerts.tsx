import { MAX_ALERTS_PER_ACKNOWLEDGEMENT, type AlertRecord, type Order } from '@coldchain/contract';
import { isOnBoard } from '@coldchain/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ActionGuard } from '../colleagues/action-guard';
import { CallDriverButton } from '../orders/call-driver-button';
import { AcknowledgeDialog } from './acknowledge-dialog';
import { AlertList } from './alert-list';
import { isAlertOpen, useOrderAlerts } from './queries';
import { useAlertStrings } from './strings';

function OpenAlertsCard({ order, alerts }: { order: Order; alerts: AlertRecord[] }): ReactNode {
  const t = useAlertStrings();
  const { tints } = useTheme();
  const title = t('openCount', { count: alerts.length });
  // Fixed when the dialog opens, so an alert that arrives meanwhile is not acknowledged unseen.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const [draftNote, setDraftNote] = useState('');

  function openDialog(): void {
    setSelectedIds(alerts.slice(0, MAX_ALERTS_PER_ACKNOWLEDGEMENT).map(({ id }) => id));
  }

  function closeDialog(unsavedNote: string): void {
    setDraftNote(unsavedNote);
    setSelectedIds(undefined);
  }

  return (
    <>
      {alerts.length > 0 && (
        <Card role="group" aria-label={title} style={{ backgroundColor: tints.danger }}>
          <Row>
            <Icon icon={TriangleAlert} color="danger" />
            <Heading color="danger">{title}</Heading>
          </Row>
          <AlertList alerts={alerts} unloadedAt={order.unloadedAt} collapsedCount={3} />
          <Column>
            {isOnBoard(order.status) && <CallDriverButton tone="danger" order={order} />}
            <ActionGuard action="acknowledge">
              <Button variant="plain" tone="danger" label={t('acknowledge')} onPress={openDialog} />
            </ActionGuard>
          </Column>
        </Card>
      )}
      {selectedIds && (
        <AcknowledgeDialog
          orderId={order.id}
          alertIds={selectedIds}
          initialNote={draftNote}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

/** Newest first. Renders nothing if there is none. */
export function AcknowledgedAlerts({
  order,
  collapsedCount,
}: {
  order: Order;
  collapsedCount: number;
}): ReactNode {
  const t = useAlertStrings();
  const { data = [] } = useOrderAlerts(order.id);
  const alerts = data.filter((alert) => !isAlertOpen(alert)).reverse();
  const title = t('acknowledgedCount', { count: alerts.length });
  if (alerts.length === 0) return null;

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Icon icon={CircleCheck} />
        <Heading>{title}</Heading>
      </Row>
      <AlertList alerts={alerts} unloadedAt={order.unloadedAt} collapsedCount={collapsedCount} />
    </Card>
  );
}

/** Newest first. Renders nothing if there is none. */
export function OpenAlerts({ order }: { order: Order }): ReactNode {
  const t = useAlertStrings();
  const common = useCommonStrings();
  const { data: alerts = [], isLoadingError, refetch } = useOrderAlerts(order.id);

  if (isLoadingError) {
    return (
      <Banner tone="warning" title={t('loadFailed')}>
        <Button variant="plain" label={common('retry')} onPress={() => void refetch()} />
      </Banner>
    );
  }

  return (
    <OpenAlertsCard key={order.id} order={order} alerts={alerts.filter(isAlertOpen).reverse()} />
  );
}
