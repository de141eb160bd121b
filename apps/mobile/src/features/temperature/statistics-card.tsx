import {
  getTempLimits,
  isOutOfBand,
  type SensorStatistics,
  type TemperatureRecord,
  type TempLimits,
} from '@coldchain/domain';
import { formatCelsius, formatNumber } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { SensorSwatch, useSensorColors } from './sensor-color';
import { useTemperatureStrings } from './strings';

const MISSING_VALUE = '—';

interface TemperatureFigureProps {
  label: string;
  celsius: number | null;
  limits: TempLimits;
}

function TemperatureFigure({ label, celsius, limits }: TemperatureFigureProps): ReactNode {
  const isOutside = celsius !== null && isOutOfBand(celsius, limits);

  return (
    <Column>
      <Caption>{label}</Caption>
      <Text bold color={isOutside ? 'danger' : 'text'}>
        {celsius === null ? MISSING_VALUE : formatCelsius(celsius)}
      </Text>
    </Column>
  );
}

interface StatisticRowProps {
  label: string;
  value: string;
  /** Highlights a value that needs attention. */
  tone: Tone | false;
}

function StatisticRow({ label, value, tone }: StatisticRowProps): ReactNode {
  return (
    <Row spread>
      <Caption>{label}</Caption>
      <Caption bold={tone !== false} color={tone || 'text'}>
        {value}
      </Caption>
    </Row>
  );
}

function SensorFigures({
  statistics,
  limits,
}: {
  statistics: SensorStatistics;
  limits: TempLimits;
}): ReactNode {
  const t = useTemperatureStrings();
  const { formatDuration } = useFormat();
  const { readingCount, outOfBandCount, outOfBandSeconds, noDataSeconds, faultCount } = statistics;

  return (
    <>
      <Row spread wrap>
        <TemperatureFigure label={t('minimum')} celsius={statistics.minCelsius} limits={limits} />
        <TemperatureFigure label={t('mean')} celsius={statistics.meanCelsius} limits={limits} />
        <TemperatureFigure label={t('maximum')} celsius={statistics.maxCelsius} limits={limits} />
      </Row>
      <Column gap="xs">
        {readingCount > 0 && (
          <>
            <StatisticRow
              label={t('readingsOutOfRange')}
              value={t('partOfTotal', {
                part: formatNumber(outOfBandCount),
                total: formatNumber(readingCount),
              })}
              tone={outOfBandCount > 0 && 'danger'}
            />
            <StatisticRow
              label={t('timeOutOfRange')}
              value={formatDuration(outOfBandSeconds)}
              tone={outOfBandSeconds > 0 && 'danger'}
            />
          </>
        )}
        <StatisticRow
          label={t('timeWithNoData')}
          value={formatDuration(noDataSeconds)}
          tone={noDataSeconds > 0 && 'warning'}
        />
        {faultCount > 0 && (
          <StatisticRow label={t('probeFaults')} value={formatNumber(faultCount)} tone="warning" />
        )}
      </Column>
    </>
  );
}

interface StatisticsCardProps {
  record: TemperatureRecord;
  hiddenSensorIds?: readonly string[];
}

/** Each sensor has its own figures, because an average over sensors would hide a warm one. */
export function StatisticsCard({ record, hiddenSensorIds }: StatisticsCardProps): ReactNode {
  const t = useTemperatureStrings();
  const getColor = useSensorColors(record);
  const series = record.series.filter(({ sensorId }) => !hiddenSensorIds?.includes(sensorId));

  return (
    <Card title={t('statistics')}>
      {series.map(({ sensorId, statistics }, index) => (
        <Column key={sensorId} gap="sm" role="group" aria-label={sensorId}>
          {index > 0 && <Divider />}
          <Row>
            <SensorSwatch color={getColor(sensorId)} />
            <Text>{sensorId}</Text>
          </Row>
          <SensorFigures statistics={statistics} limits={getTempLimits(record)} />
        </Column>
      ))}
    </Card>
  );
}
