import {
  buildChartGeometry,
  CHART_FONT_SIZE,
  getSensorColor,
  type ChartGeometry,
} from '@coldchain/presentation';
import findIndex from 'lodash/findIndex';

import {
  COLORS,
  CONTENT_WIDTH,
  drawHeading,
  hasSpace,
  MARGIN,
  setTextStyle,
  TINTS,
  type Pdf,
} from './document';
import type { Report } from './report';

const CHART_HEIGHT = 190;
/** Points per unit of the chart's geometry, which is sized for a screen. */
const CHART_SCALE = 0.7;

const LEGEND_LINE_HEIGHT = 14;
const SWATCH_WIDTH = 14;
const SWATCH_PATHS = {
  area: 'M0,2h10v8h-10Z',
  underline: 'M0,8h10v2h-10Z',
  line: 'M0,5h10v2h-10Z',
  dot: 'M3,6a2.5,2.5 0 1 0 5,0a2.5,2.5 0 1 0 -5,0Z',
  dashes: 'M5,1h1v2.5h-1ZM5,5h1v2.5h-1ZM5,9h1v2.5h-1Z',
};

interface LegendItem {
  label: string;
  path: string;
  color: string;
  underlineColor?: string;
}

function getLineColor({ lines }: ChartGeometry, sensorId: string): string {
  return getSensorColor(findIndex(lines, { sensorId }), 'light');
}

function drawGeometry(pdf: Pdf, geometry: ChartGeometry): void {
  pdf.path(geometry.bandPath).fill(TINTS.success);
  for (const { sensorId, shadePath, barPath } of geometry.gapMarks) {
    pdf.save().fillOpacity(geometry.gapOpacity).path(shadePath).fill(COLORS.neutral).restore();
    pdf.path(barPath).fill(getLineColor(geometry, sensorId));
  }
  pdf
    .save()
    .lineWidth(0.5)
    .strokeOpacity(0.3)
    .path(geometry.gridPath)
    .stroke(COLORS.neutral)
    .restore();
  if (geometry.stopPath) pdf.dash(3, {}).path(geometry.stopPath).stroke(COLORS.neutral).undash();

  pdf.lineWidth(1.5).lineJoin('round').lineCap('round');
  for (const { sensorId, path } of geometry.lines) {
    if (path) pdf.path(path).stroke(getLineColor(geometry, sensorId));
  }
  if (geometry.outOfBandPath) pdf.path(geometry.outOfBandPath).fill(COLORS.danger);

  setTextStyle(pdf, 'caption').fontSize(CHART_FONT_SIZE);
  for (const { text, x, y, anchor } of geometry.labels) {
    const left = x - pdf.widthOfString(text) / (anchor === 'middle' ? 2 : 1);
    pdf.text(text, left, y, { baseline: 'alphabetic', lineBreak: false });
  }
}

function drawLegend(pdf: Pdf, { record, t }: Report, geometry: ChartGeometry): void {
  const items: LegendItem[] = [
    { label: t('targetRange'), path: SWATCH_PATHS.area, color: TINTS.success },
    { label: t('outOfRange'), path: SWATCH_PATHS.dot, color: COLORS.danger },
    ...geometry.gapMarks.map(({ sensorId }) => ({
      label: `${t('noData')} · ${sensorId}`,
      path: SWATCH_PATHS.area,
      color: COLORS.border,
      underlineColor: getLineColor(geometry, sensorId),
    })),
    {
      label: t(record.transferTimes?.length ? 'stopOrTransfer' : 'stop'),
      path: SWATCH_PATHS.dashes,
      color: COLORS.neutral,
    },
    ...geometry.lines.map(({ sensorId }) => ({
      label: sensorId,
      path: SWATCH_PATHS.line,
      color: getLineColor(geometry, sensorId),
    })),
  ];

  let x = MARGIN;
  for (const { label, path, color, underlineColor } of items) {
    const width = SWATCH_WIDTH + setTextStyle(pdf, 'caption').widthOfString(label);
    if (x + width > MARGIN + CONTENT_WIDTH) {
      x = MARGIN;
      pdf.y += LEGEND_LINE_HEIGHT;
      if (!hasSpace(pdf, LEGEND_LINE_HEIGHT)) pdf.addPage();
    }

    pdf.save().translate(x, pdf.y).path(path).fill(color);
    if (underlineColor) pdf.path(SWATCH_PATHS.underline).fill(underlineColor);
    pdf.restore();
    setTextStyle(pdf, 'caption').text(label, x + SWATCH_WIDTH, pdf.y, { lineBreak: false });
    x += width + SWATCH_WIDTH;
  }
  pdf.y += LEGEND_LINE_HEIGHT;
}

export function drawChart(pdf: Pdf, report: Report): void {
  const { order, record, language, t } = report;
  const geometry = buildChartGeometry(record, {
    width: CONTENT_WIDTH / CHART_SCALE,
    height: CHART_HEIGHT / CHART_SCALE,
    stops: order.stops,
    language,
  });
  if (geometry.points.length === 0) return;

  drawHeading(pdf, t('chart'), CHART_HEIGHT + LEGEND_LINE_HEIGHT);
  const top = pdf.y;
  pdf.save().translate(MARGIN, top).scale(CHART_SCALE);
  drawGeometry(pdf, geometry);
  pdf.restore();

  pdf.y = top + CHART_HEIGHT;
  drawLegend(pdf, report, geometry);
}
