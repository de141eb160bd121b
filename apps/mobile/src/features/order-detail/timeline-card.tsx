import type { Order } from '@coldchain/contract';
import { PROGRESS_STATUSES, type OrderStatus } from '@coldchain/domain';
import some from 'lodash/some';
import takeRightWhile from 'lodash/takeRightWhile';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { AssignmentList } from '../assignments/assignment-list';
import { useMemberName } from '../colleagues/member-names';
import { LateStepsBanner } from '../temperature/late-steps-banner';
import { Milestone } from './milestone';
import { useOrderDetailStrings } from './strings';

/** Omits a status that the order has skipped, as a trip that is closed before its departure does. */
function listRemainingStatuses({ status, timeline }: Order): OrderStatus[] {
  if (status === 'cancelled') return [];
  return takeRightWhile(PROGRESS_STATUSES, (next) => !some(timeline, { status: next }));
}

export function TimelineCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const terms = useTerms();
  const { formatDateTime } = useFormat();
  const bookerName = useMemberName(order.bookedBy);
  const cancellerName = useMemberName(order.cancelledBy);
  const statuses = [...order.timeline.map(({ status }) => status), ...listRemainingStatuses(order)];

  return (
    <Card title={t('timeline')}>
      <Column role="list">
        {statuses.map((status, index) => {
          const entry = order.timeline[index];
          const isLoss = status === 'unloaded' && order.closeOutcome === 'lost';
          return (
            <Milestone
              key={status}
              isReached={entry !== undefined}
              isLast={index === statuses.length - 1}
            >
              <Row spread>
                <Text bold={status === order.status} color={entry ? 'text' : 'neutral'}>
                  {terms([isLoss ? 'lost' : status, 'unknownStatus'])}
                </Text>
                {entry && <Caption>{formatDateTime(entry.at)}</Caption>}
              </Row>
              {status === 'pending_match' && bookerName !== undefined && (
                <Caption>{t('bookedBy', { name: bookerName })}</Caption>
              )}
              {status === 'cancelled' && cancellerName !== undefined && (
                <Caption>{t('cancelledBy', { name: cancellerName })}</Caption>
              )}
            </Milestone>
          );
        })}
      </Column>
      <AssignmentList order={order} />
      <LateStepsBanner lateSteps={order.lateSteps} stopCount={order.stops.length} />
    </Card>
  );
}
