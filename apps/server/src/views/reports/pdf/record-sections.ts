import { formatChinaTime, getRangeSeconds, type TimeRange } from '@coldchain/domain';
import { formatCelsius, formatNumber } from '@coldchain/presentation';
import sumBy from 'lodash/sumBy';

import type { Pdf } from './document';
import { MISSING_VALUE, type Report } from './report';
import { drawTable } from './table';

export function drawStatistics(pdf: Pdf, report: Report): void {
  const { record, t, formatter } = report;
  const formatTemperature = (celsius: number | null): string =>
    celsius === null ? MISSING_VALUE : formatCelsius(celsius);

  drawTable(pdf, report, {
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

export function drawGaps(pdf: Pdf, report: Report): void {
  const { record, t, formatter } = report;
  const formatRow = (sensorName: string, gap: TimeRange): string[] => [
    sensorName,
    formatChinaTime(gap.from),
    formatChinaTime(gap.to),
    formatter.formatDuration(getRangeSeconds(gap)),
  ];

  drawTable(pdf, report, {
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

export function drawFaults(pdf: Pdf, report: Report): void {
  const { record, t } = report;

  drawTable(pdf, report, {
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

/** Draws nothing if no probe is suspect. */
export function drawSuspectPeriods(pdf: Pdf, report: Report): void {
  const { record, t, formatter } = report;
  const rows = record.series.flatMap(({ sensorId, suspectPeriods = [] }) =>
    suspectPeriods.map((period) => [
      sensorId,
      formatChinaTime(period.from),
      formatChinaTime(period.to),
      formatter.formatDuration(getRangeSeconds(period)),
      formatCelsius(period.celsius),
    ]),
  );
  if (rows.length === 0) return;

  drawTable(pdf, report, {
    title: t('suspectProbe'),
    columns: [
      { header: t('sensor'), weight: 18 },
      { header: t('from'), weight: 21 },
      { header: t('to'), weight: 26 },
      { header: t('duration'), weight: 18 },
      { header: t('reportedValue'), weight: 17 },
    ],
    rows,
  });
}
