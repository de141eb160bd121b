import type { AlertRecord } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Column, Divider } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useAlertText } from './alert-text';
import { useAlertStrings } from './strings';

function AlertItem({ alert }: { alert: AlertRecord }): ReactNode {
  const t = useAlertStrings();
  const describeAlert = useAlertText();
  const { formatDateTime } = useFormat();
  if (alert.acknowledgedAt === null) return <Text>{describeAlert(alert)}</Text>;

  return (
    <Column gap="xs">
      <Caption color="text">{describeAlert(alert)}</Caption>
      <Caption>
        {t('acknowledgedAt', { time: formatDateTime(alert.acknowledgedAt) })}
        {alert.acknowledgementNote !== null && ` · ${alert.acknowledgementNote}`}
      </Caption>
    </Column>
  );
}

interface AlertListProps {
  alerts: AlertRecord[];
  /** How many alerts are visible until the user expands the list. */
  collapsedCount: number;
}

export function AlertList({ alerts, collapsedCount }: AlertListProps): ReactNode {
  const t = useAlertStrings();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, collapsedCount);

  return (
    <Column>
      <Column role="list" gap="sm">
        {visibleAlerts.map((alert, index) => (
          <Column key={alert.id} role="listitem" gap="sm">
            {index > 0 && <Divider />}
            <AlertItem alert={alert} />
          </Column>
        ))}
      </Column>
      {alerts.length > collapsedCount && (
        <Button
          variant="plain"
          label={isExpanded ? t('showFewer') : t('showAll', { count: alerts.length })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
