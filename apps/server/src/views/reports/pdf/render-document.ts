import { buffer } from 'node:stream/consumers';

import { COLORS, CONTENT_WIDTH, createPdf, MARGIN, setTextStyle, type Pdf } from './document';
import { formatMinute, type Report } from './report';

const TITLE_BAR_HEIGHT = 88;
const TITLE_BAR_SPACING = 8;

type DocumentHeader = Pick<Report, 'order' | 'generatedAt' | 'language' | 't'> & { title: string };

function drawTitleBar(pdf: Pdf, { order, generatedAt, title, t }: DocumentHeader): void {
  const rightAligned = { width: CONTENT_WIDTH, align: 'right' } as const;

  pdf.rect(0, 0, pdf.page.width, TITLE_BAR_HEIGHT).fill(COLORS.brand);
  setTextStyle(pdf, 'title').text(title, MARGIN, 40);
  setTextStyle(pdf, 'heading', COLORS.onBrand).text(
    t('order', { number: order.number }),
    MARGIN,
    49,
    rightAligned,
  );
  setTextStyle(pdf, 'body', COLORS.onBrandMuted)
    .text(t('appName'), MARGIN, 26)
    .text(t('generatedAt', { time: formatMinute(generatedAt) }), MARGIN, 26, rightAligned);
  pdf.y = TITLE_BAR_HEIGHT + TITLE_BAR_SPACING;
}

function drawFooters(pdf: Pdf, { order, t }: DocumentHeader): void {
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

/** Renders a document about one order: a title bar, the body, and a footer on each page. */
export function renderDocument(
  header: DocumentHeader,
  drawBody: (pdf: Pdf) => void,
): Promise<Buffer> {
  const { order, generatedAt, language, title, t } = header;
  const pdf = createPdf({
    lang: language,
    info: {
      Title: `${title} ${order.number}`,
      Author: t('appName'),
      CreationDate: new Date(generatedAt),
    },
  });

  drawTitleBar(pdf, header);
  drawBody(pdf);
  drawFooters(pdf, header);
  pdf.end();
  return buffer(pdf);
}
