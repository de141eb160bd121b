import { findMemberName, type AlertRecord, type ExcursionEntry } from '@coldchain/contract';
import { formatChinaTime } from '@coldchain/domain';
import { formatCelsius, formatPeaks } from '@coldchain/presentation';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { Pdf } from './document';
import { formatMinute, MISSING_VALUE, type Report } from './report';
import { drawTable } from './table';

const MAX_LISTED_ALERTS = 200;

const REVISION_KEYS = {
  late_readings: 'revised',
  unloading: 'revisedByUnloading',
  transfer: 'revisedByTransfer',
} as const;

function formatAcknowledgement(
  { late, acknowledgedAt, acknowledgedBy, acknowledgementNote }: AlertRecord | ExcursionEntry,
  { memberNames, t }: Report,
): string {
  const name = findMemberName(memberNames, acknowledgedBy);

  return compact([
    late && t('foundLate'),
    acknowledgedAt
      ? t('acknowledged', { time: formatMinute(acknowledgedAt) })
      : t('notAcknowledged'),
    name && t('acknowledgedBy', { name }),
    acknowledgementNote,
  ]).join('\n');
}

function formatRemarks(entry: ExcursionEntry, report: Report): string {
  const { order, t } = report;
  const { recoveredAt, revisedAt } = entry;
  const revisionKey = REVISION_KEYS[entry.revisionCause ?? 'late_readings'];
  const openKey = order.unloadedAt || entry.isSensorReplaced ? 'notRecovered' : 'ongoing';

  return compact([
    revisedAt && t(revisionKey, { time: formatMinute(revisedAt) }),
    !revisedAt && !recoveredAt && t(openKey),
    formatAcknowledgement(entry, report),
  ]).join('\n');
}

export function drawExcursions(pdf: Pdf, report: Report): void {
  const { excursions, t, formatter } = report;

  drawTable(pdf, report, {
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
      formatPeaks(entry),
      formatRemarks(entry, report),
    ]),
    totalRowCount: excursions.currentCount + excursions.revisedCount,
  });
}

/** An `excursion` alert is listed with its excursion. Draws nothing if there is no other kind. */
export function drawOtherAlerts(pdf: Pdf, report: Report): void {
  const { t } = report;
  const alerts = report.alerts.flatMap(({ kind, ...alert }) =>
    kind === 'excursion' ? [] : [{ kind, ...alert }],
  );
  if (alerts.length === 0) return;

  const listedAlerts = sortBy(
    alerts,
    ({ acknowledgementNote }) => acknowledgementNote === null,
  ).slice(0, MAX_LISTED_ALERTS);

  drawTable(pdf, report, {
    title: t('otherAlerts'),
    columns: [
      { header: t('sensor'), weight: 18 },
      { header: t('from'), weight: 21 },
      { header: t('alertKind'), weight: 15 },
      { header: t('reading'), weight: 11 },
      { header: t('remarks'), weight: 35 },
    ],
    rows: sortBy(listedAlerts, 'since').map((alert) => [
      alert.sensorId ?? t('allSensors'),
      formatChinaTime(alert.since),
      t(alert.kind),
      alert.celsius === null ? MISSING_VALUE : formatCelsius(alert.celsius),
      formatAcknowledgement(alert, report),
    ]),
    totalRowCount: alerts.length,
  });
}
