import { CLOSE_OUTCOME_TERMS, describeAssignmentEnd } from '@coldchain/presentation';

import { drawNotice, type Pdf } from './document';
import { formatMinute, MISSING_VALUE, type Report } from './report';
import { drawTable } from './table';

/** Draws nothing unless operations closed the trip. */
export function drawClosure(pdf: Pdf, { order, language, t }: Report): void {
  const { closeOutcome, closeReason, closedAt } = order;
  if (!closeOutcome) return;

  drawNotice(
    pdf,
    closeOutcome === 'lost' ? 'danger' : 'primary',
    CLOSE_OUTCOME_TERMS[closeOutcome][language],
    t('closureDetail', { time: formatMinute(closedAt), reason: closeReason ?? MISSING_VALUE }),
  );
}

/** Draws nothing if the order has had one vehicle. */
export function drawAssignments(pdf: Pdf, report: Report): void {
  const { assignments, language, t } = report;
  if (assignments.length < 2) return;

  drawTable(pdf, report, {
    title: t('vehicles'),
    columns: [
      { header: t('vehicle'), weight: 15, style: 'strong' },
      { header: t('driver'), weight: 16 },
      { header: t('endReason'), weight: 33 },
      { header: t('from'), weight: 18 },
      { header: t('to'), weight: 18 },
    ],
    rows: assignments.map(({ plate, driverName, startedAt, endedAt, endReason, endNote }) => [
      plate,
      driverName ?? MISSING_VALUE,
      endReason ? describeAssignmentEnd(endReason, endNote, language) : MISSING_VALUE,
      formatMinute(startedAt),
      formatMinute(endedAt),
    ]),
  });
}
