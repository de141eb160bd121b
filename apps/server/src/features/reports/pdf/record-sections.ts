import type { ExcursionEntry } from '@coldchain/contract';
import {
  formatCelsius,
  formatChinaTime,
  formatNumber,
  getRangeSeconds,
  type TimeRange,
} from '@coldchain/domain';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import type { Pdf } from './document';
import { formatMinute, MISSING_VALUE, type Report } from './report';
import { drawTable } from './table';

export function drawStatistics(pdf: Pdf, report: Report): Promise<void> {
  const { record, t, formatter } = report;
  const formatTemperature = (celsius: number | null): string =>
    celsius === null ? MISSING_VALUE : formatCelsius(celsius);

  return drawTable(pdf, report, {
    title: t('statistics'),
    columns: [
      { header: t('sensor'), weight: 18 },
      { header: t('readings'), weight: 11, align: 'right' },
      { header: t('minimum'), weight: 12, align: 'right' },
      { header: t('maximum'), weight: 12, align: 'right' },
      { header: t('mean'), weight: 12, align: 'right' },
      { header: t('timeOutOfRange'), weight: 17, align: 'right' },
      { header: t('timeWithNoData'), weight: 18, align: 'right' },
    ],
    rows: record.series.map(({ sensorId, statistics }) => [
      sensorId,
      formatNumber(statistics.readingCount),
      formatTemperature(statistics.minCelsius),
      formatTemperature(statistics.maxCelsius),
      formatTemperature(statistics.meanCelsius),
      statistics.readingCount > 0
        ? formatter.formatDuration(statistics.outOfBandSeconds)
        : MISSING_VALUE,
      formatter.formatDuration(statistics.noDataSeconds),
    ]),
  });
}

function formatRemarks(entry: ExcursionEntry, { order, t }: Report): string {
  const { acknowledgedAt, recoveredAt, revisedAt } = entry;

  return compact([
    revisedAt && t('revised', { time: formatMinute(revisedAt) }),
    !revisedAt && !recoveredAt && t(order.unloadedAt ? 'notRecovered' : 'ongoing'),
    entry.late && t('foundLate'),
    acknowledgedAt
      ? t('acknowledged', { time: formatMinute(acknowledgedAt) })
      : t('notAcknowledged'),
    entry.acknowledgementNote,
  ]).join('\n');
}

export function drawExcursions(pdf: Pdf, report: Report): Promise<void> {
  const { excursions, t, formatter } = report;

  return drawTable(pdf, report, {
    title: t('excursions'),
    columns: [
      { header: t('sensor'), weight: 18 },
      { header: t('period'), weight: 21 },
      { header: t('duration'), weight: 15 },
      { header: t('peak'), weight: 11 },
      { header: t('remarks'), weight: 35 },
    ],
    rows: excursions.entries.map((entry) => [
      entry.sensorId,
      [entry.startedAt, entry.lastAt].map(formatChinaTime).join('\n'),
      formatter.formatDuration(entry.seconds),
      formatCelsius(entry.peakCelsius),
      formatRemarks(entry, report),
    ]),
    totalRowCount: excursions.currentCount + excursions.revisedCount,
  });
}

export function drawGaps(pdf: Pdf, report: Report): Promise<void> {
  const { record, t, formatter } = report;
  const formatRow = (sensorName: string, gap: TimeRange): string[] => [
    sensorName,
    formatChinaTime(gap.from),
    formatChinaTime(gap.to),
    formatter.formatDuration(getRangeSeconds(gap)),
  ];

  return drawTable(pdf, report, {
    title: t('gaps'),
    columns: [
      { header: t('sensor'), weight: 18 },
      { header: t('from'), weight: 21 },
      { header: t('to'), weight: 26 },
      { header: t('duration'), weight: 35 },
    ],
    rows:
      record.series.length === 0
        ? [formatRow(t('allSensors'), record.range)]
        : record.series.flatMap(({ sensorId, gaps }) =>
            gaps.map((gap) => formatRow(sensorId, gap)),
          ),
    totalRowCount: sumBy(record.series, ({ statistics }) => statistics.gapCount),
  });
}

export function drawFaults(pdf: Pdf, report: Report): Promise<void> {
  const { record, t } = report;

  return drawTable(pdf, report, {
    title: t('probeFaults'),
    columns: [
      { header: t('sensor'), weight: 18 },
      { header: t('from'), weight: 21 },
      { header: t('to'), weight: 26 },
      { header: t('readings'), weight: 14 },
      { header: t('reportedValue'), weight: 21 },
    ],
    rows: record.series.flatMap(({ sensorId, faultPeriods }) =>
      faultPeriods.map(({ from, to, readingCount, reportedValue }) => [
        sensorId,
        formatChinaTime(from),
        formatChinaTime(to),
        formatNumber(readingCount),
        String(reportedValue),
      ]),
    ),
    totalRowCount: sumBy(record.series, ({ statistics }) => statistics.faultPeriodCount),
  });
}
