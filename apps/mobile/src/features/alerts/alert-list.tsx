import type { AlertRecord } from '@coldchain/contract';
import { isRevisedByUnloading, type Instant } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useMemberName } from '../colleagues/member-names';
import { useAlertText } from './alert-text';
import { CollapsibleList } from './collapsible-list';
import { useAlertStrings } from './strings';

interface AlertItemProps {
  alert: AlertRecord;
  unloadedAt: Instant | null;
}

function AlertItem({ alert, unloadedAt }: AlertItemProps): ReactNode {
  const t = useAlertStrings();
  const describeAlert = useAlertText();
  const { formatDateTime } = useFormat();
  const name = useMemberName(alert.acknowledgedBy) ?? '';

  return (
    <Column gap="xs">
      {alert.acknowledgedAt === null ? (
        <Text>{describeAlert(alert)}</Text>
      ) : (
        <Caption color="text">{describeAlert(alert)}</Caption>
      )}
      {unloadedAt !== null && isRevisedByUnloading(alert, unloadedAt) && (
        <Caption color="text">{t('revised', { time: formatDateTime(unloadedAt) })}</Caption>
      )}
      {alert.acknowledgedAt !== null && (
        <Caption>
          {t(name ? 'acknowledgedBy' : 'acknowledgedAt', {
            name,
            time: formatDateTime(alert.acknowledgedAt),
          })}
          {alert.acknowledgementNote !== null && ` · ${alert.acknowledgementNote}`}
        </Caption>
      )}
    </Column>
  );
}

interface AlertListProps {
  alerts: AlertRecord[];
  /** The time of the order's last unloading. */
  unloadedAt: Instant | null;
  /** How many alerts are visible until the user expands the list. */
  collapsedCount: number;
}

export function AlertList({ alerts, unloadedAt, collapsedCount }: AlertListProps): ReactNode {
  return (
    <CollapsibleList
      items={alerts}
      collapsedCount={collapsedCount}
      renderItem={(alert) => <AlertItem alert={alert} unloadedAt={unloadedAt} />}
    />
  );
}
