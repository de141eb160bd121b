import { buffer } from 'node:stream/consumers';

import { createFormatter } from '@coldchain/domain';

import { createTranslator } from '../strings';
import { drawExcursions, drawOtherAlerts } from './alert-sections';
import { drawChart } from './chart-section';
import {
  CONTENT_WIDTH,
  createPdf,
  drawHeading,
  drawParagraph,
  MARGIN,
  setTextStyle,
  type Pdf,
} from './document';
import { drawReceipts } from './receipts-section';
import { drawFaults, drawGaps, drawStatistics, drawSuspectPeriods } from './record-sections';
import type { Report, ReportData } from './report';
import { drawRoute, drawShipment, drawTitleBar, drawVerdict } from './summary-sections';

function drawDefinitions(pdf: Pdf, { t }: Report): void {
  const text = t('definitionsText');
  const height = setTextStyle(pdf, 'caption').heightOfString(text, { width: CONTENT_WIDTH });
  drawHeading(pdf, t('definitions'), height);
  drawParagraph(pdf, 'caption', text);
}

function drawFooters(pdf: Pdf, { order, t }: Report): void {
  const { count } = pdf.bufferedPageRange();
  const note = `${t('order', { number: order.number })} · ${t('timeZone')}`;

  for (let index = 0; index < count; index += 1) {
    const y = pdf.switchToPage(index).height - MARGIN + 6;
    const pageLabel = t('page', { page: index + 1, count });
    setTextStyle(pdf, 'caption').text(note, MARGIN, y, { lineBreak: false });
    pdf.text(pageLabel, MARGIN + CONTENT_WIDTH - pdf.widthOfString(pageLabel), y, {
      lineBreak: false,
    });
  }
}

const SECTIONS: ((pdf: Pdf, report: Report) => void)[] = [
  drawTitleBar,
  drawVerdict,
  drawShipment,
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
  drawFooters,
];

export async function renderReport(data: ReportData): Promise<Buffer> {
  const { order, generatedAt, language } = data;
  const t = createTranslator(language);
  const report = { ...data, t, formatter: createFormatter(language) };
  const pdf = createPdf({
    lang: language,
    info: {
      Title: `${t('title')} ${order.number}`,
      Author: t('appName'),
      CreationDate: new Date(generatedAt),
    },
  });

  for (const drawSection of SECTIONS) drawSection(pdf, report);
  pdf.end();
  return buffer(pdf);
}
