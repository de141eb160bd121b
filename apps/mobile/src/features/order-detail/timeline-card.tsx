import type { Order } from '@coldchain/contract';
import { PROGRESS_STATUSES } from '@coldchain/domain';
import union from 'lodash/union';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { AssignmentList } from '../assignments/assignment-list';
import { LateStepsBanner } from '../temperature/late-steps-banner';
import { Milestone } from './milestone';
import { useOrderDetailStrings } from './strings';

export function TimelineCard({ order }: { order: Order }): ReactNode {
  const t = useOrderDetailStrings();
  const terms = useTerms();
  const { formatDateTime } = useFormat();
  const reachedStatuses = order.timeline.map(({ status }) => status);
  const statuses =
    order.status === 'cancelled' ? reachedStatuses : union(reachedStatuses, PROGRESS_STATUSES);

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
            </Milestone>
          );
        })}
      </Column>
      <AssignmentList order={order} />
      <LateStepsBanner lateSteps={order.lateSteps} stopCount={order.stops.length} />
    </Card>
  );
}
