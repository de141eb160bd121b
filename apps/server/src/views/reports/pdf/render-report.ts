import { createFormatter } from '@coldchain/presentation';

import { createTranslator } from '../strings';
import { drawExcursions, drawOtherAlerts } from './alert-sections';
import { drawAssignments, drawClosure } from './assignment-sections';
import { drawChart } from './chart-section';
import { CONTENT_WIDTH, drawHeading, drawParagraph, setTextStyle, type Pdf } from './document';
import { drawDeliveryExceptions, drawReceipts } from './receipts-section';
import { drawFaults, drawGaps, drawStatistics, drawSuspectPeriods } from './record-sections';
import { renderDocument } from './render-document';
import type { Report, ReportData } from './report';
import { drawLateSteps, drawRoute, drawShipment, drawVerdict } from './summary-sections';

function drawDefinitions(pdf: Pdf, { record, t }: Report): void {
  const transferText = record.transferTimes?.length ? `\n${t('transferDefinition')}` : '';
  const text = t('definitionsText') + transferText;
  const height = setTextStyle(pdf, 'caption').heightOfString(text, { width: CONTENT_WIDTH });
  drawHeading(pdf, t('definitions'), height);
  drawParagraph(pdf, 'caption', text);
}

const SECTIONS: ((pdf: Pdf, report: Report) => void)[] = [
  drawClosure,
  drawDeliveryExceptions,
  drawVerdict,
  drawLateSteps,
  drawShipment,
  drawAssignments,
  drawRoute,
  drawChart,
  drawStatistics,
  drawExcursions,
  drawOtherAlerts,
  drawGaps,
  drawFaults,
  drawSuspectPeriods,
  drawDefinitions,
  drawReceipts,
];

export function renderReport(data: ReportData): Promise<Buffer> {
  const t = createTranslator(data.language);
  const report = { ...data, t, formatter: createFormatter(data.language) };

  return renderDocument({ ...report, title: t('title') }, (pdf) => {
    for (const drawSection of SECTIONS) drawSection(pdf, report);
  });
}
