import type { Assignment, Order } from '@coldchain/contract';
import { describeAssignmentEnd } from '@coldchain/presentation';
import compact from 'lodash/compact';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useAssignments } from './queries';
import { useAssignmentStrings } from './strings';

function AssignmentItem({ assignment }: { assignment: Assignment }): ReactNode {
  const t = useAssignmentStrings();
  const { formatDateTime, language } = useFormat();
  const { plate, driverName, startedAt, endedAt, endReason, endNote } = assignment;
  const start = formatDateTime(startedAt);

  return (
    <Row role="listitem" style={styles.item}>
      <Icon icon={Truck} color={endedAt ? 'neutral' : 'primary'} />
      <Column fill gap="xs">
        <Text bold={endedAt === null}>{compact([plate, driverName]).join(' · ')}</Text>
        <Caption>
          {endedAt ? `${start} – ${formatDateTime(endedAt)}` : t('since', { time: start })}
        </Caption>
        {endReason && (
          <Caption color="text">{describeAssignmentEnd(endReason, endNote, language)}</Caption>
        )}
      </Column>
    </Row>
  );
}

/** Renders nothing unless the order has had a vehicle other than the one that it has. */
export function AssignmentList({ order }: { order: Order }): ReactNode {
  const t = useAssignmentStrings();
  const assignments = useAssignments(order.id);
  if (assignments.length <= (order.plate === null ? 0 : 1)) return null;

  return (
    <>
      <Divider />
      <Caption bold>{t('vehicles')}</Caption>
      <Column role="list" aria-label={t('vehicles')} gap="md">
        {assignments.map((assignment, index) => (
          <AssignmentItem key={index} assignment={assignment} />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' } });
