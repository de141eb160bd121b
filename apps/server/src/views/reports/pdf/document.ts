import { createRequire } from 'node:module';

import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

const A4_WIDTH = 595.28;
export const MARGIN = 44;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;

export const COLORS = {
  text: '#0F1B2D',
  brand: '#0A2F5C',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BCD3F0',
  border: '#DDE4ED',
  neutral: '#55637A',
  primary: '#0B4F9E',
  success: '#12703F',
  warning: '#8A5300',
  danger: '#B9231C',
};

export const TINTS = {
  neutral: '#F2F5F9',
  primary: '#E2EDFA',
  success: '#E2F5EA',
  warning: '#FFF1D6',
  danger: '#FDEAE9',
};
export type Tone = keyof typeof TINTS;

const TEXT_STYLES = {
  title: { font: 'bold', size: 20, color: COLORS.onBrand },
  heading: { font: 'bold', size: 11.5, color: COLORS.brand },
  strong: { font: 'bold', size: 9, color: COLORS.text },
  body: { font: 'regular', size: 9, color: COLORS.text },
  caption: { font: 'regular', size: 8, color: COLORS.neutral },
};
export type TextStyle = keyof typeof TEXT_STYLES;

const HEADING_HEIGHT = 36;
const NOTICE_PADDING = 8;

function resolveFontPath(weight: string): string {
  const specifier = `@expo-google-fonts/noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`;
  return createRequire(import.meta.url).resolve(specifier);
}

export function createPdf(options: PDFKit.PDFDocumentOptions): Pdf {
  const margins = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 8 };

  return new PDFDocument({ ...options, size: 'A4', margins, bufferPages: true })
    .registerFont('regular', resolveFontPath('400Regular'))
    .registerFont('bold', resolveFontPath('600SemiBold'));
}

export function setTextStyle(pdf: Pdf, style: TextStyle, color = TEXT_STYLES[style].color): Pdf {
  const { font, size } = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

export function hasSpace(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.maxY();
}

export function drawParagraph(pdf: Pdf, style: TextStyle, text: string): void {
  setTextStyle(pdf, style).text(text, MARGIN, pdf.y, { width: CONTENT_WIDTH });
}

/** Starts a new page unless `minContentHeight` fits below the heading. */
export function drawHeading(pdf: Pdf, text: string, minContentHeight: number): void {
  if (hasSpace(pdf, HEADING_HEIGHT + minContentHeight)) pdf.y += 14;
  else pdf.addPage();

  drawParagraph(pdf, 'heading', text);
  pdf.y += 5;
}

export function drawNotice(pdf: Pdf, tone: Tone, title: string, detail: string): void {
  const top = pdf.y + NOTICE_PADDING;
  const textX = MARGIN + 1.5 * NOTICE_PADDING;
  const options = { width: CONTENT_WIDTH - 3 * NOTICE_PADDING };
  const height =
    setTextStyle(pdf, 'heading').heightOfString(title, options) +
    setTextStyle(pdf, 'body').heightOfString(detail, options) +
    2 * NOTICE_PADDING;

  pdf.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 4).fill(TINTS[tone]);
  setTextStyle(pdf, 'heading', COLORS[tone]).text(title, textX, top + NOTICE_PADDING, options);
  setTextStyle(pdf, 'body').text(detail, options);
  pdf.y = top + height;
}
