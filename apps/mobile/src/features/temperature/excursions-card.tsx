import type { ExcursionEntry, ExcursionHistory } from '@coldchain/contract';
import { formatPeaks } from '@coldchain/presentation';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { Fragment, useState, type ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useMemberName } from '../colleagues/member-names';
import { useOrderText } from '../orders/order-text';
import { useTemperatureStrings } from './strings';

const COLLAPSED_ENTRY_COUNT = 3;

function getRevisionHintKey({
  revisionCause,
}: ExcursionEntry): 'revisedHint' | 'revisedByUnloadingHint' | 'revisedByTransferHint' {
  if (revisionCause === 'unloading') return 'revisedByUnloadingHint';
  return revisionCause === 'transfer' ? 'revisedByTransferHint' : 'revisedHint';
}

function ExcursionDetails({
  entry,
  isUnloaded,
}: {
  entry: ExcursionEntry;
  isUnloaded: boolean;
}): ReactNode {
  const t = useTemperatureStrings();
  const { formatDateTime, formatDuration } = useFormat();
  const { formatWindow } = useOrderText();
  const { acknowledgedAt, acknowledgementNote, recoveredAt, revisedAt } = entry;
  const name = useMemberName(entry.acknowledgedBy) ?? '';
  const period = formatWindow({ windowStart: entry.startedAt, windowEnd: entry.lastAt });

  return (
    <Column fill gap="xs">
      <Text bold color={revisedAt ? 'neutral' : 'danger'}>
        {t('excursionTitle', {
          peak: formatPeaks(entry),
          duration: formatDuration(entry.seconds),
        })}
      </Text>
      <Caption>{`${period} · ${entry.sensorId}`}</Caption>
      <Row wrap gap="xs">
        {revisedAt !== null && (
          <Badge tone="neutral" label={t('revised', { time: formatDateTime(revisedAt) })} />
        )}
        {!revisedAt && !recoveredAt && (
          <Badge
            tone="danger"
            label={t(isUnloaded || entry.isSensorReplaced ? 'notRecovered' : 'ongoing')}
          />
        )}
        {entry.late && <Badge tone="neutral" label={t('foundLate')} />}
        {acknowledgedAt ? (
          <Badge
            tone="primary"
            label={t(name ? 'acknowledgedBy' : 'acknowledged', {
              name,
              time: formatDateTime(acknowledgedAt),
            })}
          />
        ) : (
          <Badge tone="warning" label={t('notAcknowledged')} />
        )}
      </Row>
      {acknowledgementNote !== null && <Caption color="text">{acknowledgementNote}</Caption>}
      {revisedAt !== null && <Caption>{t(getRevisionHintKey(entry))}</Caption>}
    </Column>
  );
}

interface ExcursionsCardProps {
  history: ExcursionHistory;
  isUnloaded: boolean;
  onSelect: (excursion: ExcursionEntry) => void;
}

/** Lists the excursions, newest first. */
export function ExcursionsCard({ history, isUnloaded, onSelect }: ExcursionsCardProps): ReactNode {
  const t = useTemperatureStrings();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = [...history.entries].reverse();
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const omittedCount = history.currentCount + history.revisedCount - entries.length;

  return (
    <Card title={t('excursions')}>
      {entries.length === 0 && <Caption>{t('noExcursions')}</Caption>}
      {visibleEntries.map((entry, index) => (
        <Fragment key={[entry.sensorId, entry.startedAt, entry.revisedAt].join()}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => onSelect(entry)}>
            <Row>
              <ExcursionDetails entry={entry} isUnloaded={isUnloaded} />
              <Icon icon={ZoomIn} color="primary" />
            </Row>
          </Touchable>
        </Fragment>
      ))}
      {visibleEntries.length < entries.length && (
        <Button
          variant="plain"
          label={t('showAll', { count: entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {omittedCount > 0 && <Caption>{t('omitted', { count: omittedCount })}</Caption>}
    </Card>
  );
}
