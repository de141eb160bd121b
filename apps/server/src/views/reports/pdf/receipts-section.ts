import type { Stop } from '@coldchain/contract';
import { findDeliveryException } from '@coldchain/domain';
import { describeFindings, describeOutcome } from '@coldchain/presentation';
import truncate from 'lodash/truncate';

import type { ReceiptWithImage } from '../../../modules/dispatch';
import {
  COLORS,
  CONTENT_WIDTH,
  drawHeading,
  drawNotice,
  drawParagraph,
  hasSpace,
  MARGIN,
  setTextStyle,
  type Pdf,
} from './document';
import { formatMinute, MISSING_VALUE, type Report } from './report';

const IMAGE_BOX = { width: 300, height: 320 };
const DETAILS_WIDTH = CONTENT_WIDTH - IMAGE_BOX.width - 16;
const MISSING_RECEIPT_HEIGHT = 30;
const STOP_SPACING = 12;
/** Keeps the notice for five stops on the first page. `drawReceipt` prints the whole notes. */
const MAX_SUMMARY_LENGTH = 100;

function fitImage({ imageWidth, imageHeight }: ReceiptWithImage): typeof IMAGE_BOX {
  const scale = Math.min(IMAGE_BOX.width / imageWidth, IMAGE_BOX.height / imageHeight);
  return { width: imageWidth * scale, height: imageHeight * scale };
}

/** Draws the details on the left and the image on the right. */
function drawReceipt(
  pdf: Pdf,
  { t, language }: Report,
  title: string,
  receipt: ReceiptWithImage,
): void {
  const { page, y: top } = pdf;
  const size = fitImage(receipt);
  const imageX = MARGIN + CONTENT_WIDTH - IMAGE_BOX.width;
  pdf.image(receipt.image, imageX, top, size);
  pdf.rect(imageX, top, size.width, size.height).lineWidth(0.5).stroke(COLORS.border);

  const options = { width: DETAILS_WIDTH };
  const details = [
    { label: t('outcome'), value: describeOutcome(receipt, language) },
    { label: t('signer'), value: receipt.signer },
    { label: t('signedAt'), value: formatMinute(receipt.signedAt) },
    { label: t('receiptNotes'), value: receipt.notes ?? MISSING_VALUE },
  ];
  setTextStyle(pdf, 'strong').text(title, MARGIN, top, options);
  for (const { label, value } of details) {
    setTextStyle(pdf, 'caption').moveDown(0.5).text(label, options);
    setTextStyle(pdf, 'body').text(value, options);
  }

  // Long notes can continue on the next page, where the image takes no space.
  if (pdf.page === page) pdf.y = Math.max(pdf.y, top + size.height);
}

function drawStop(pdf: Pdf, report: Report, { seq, address }: Stop): void {
  const { order, receipts, t, formatter } = report;
  const title = `${formatter.formatStop(seq, order.stops.length)} · ${formatter.formatCity(address.cityCode)}`;
  const receipt = receipts.find(({ stopSeq }) => stopSeq === seq);
  const height = receipt ? fitImage(receipt).height : MISSING_RECEIPT_HEIGHT;

  if (seq === 1) drawHeading(pdf, t('receipts'), height);
  else if (hasSpace(pdf, STOP_SPACING + height)) pdf.y += STOP_SPACING;
  else pdf.addPage();

  if (receipt) return drawReceipt(pdf, report, title, receipt);
  drawParagraph(pdf, 'strong', title);
  drawParagraph(pdf, 'body', t('noReceipt'));
}

export function drawReceipts(pdf: Pdf, report: Report): void {
  for (const stop of report.order.stops) drawStop(pdf, report, stop);
}

/** Draws nothing if no receipt has an exception. */
export function drawDeliveryExceptions(pdf: Pdf, report: Report): void {
  const { order, receipts, language, t, formatter } = report;
  const lines = receipts.filter(findDeliveryException).map((receipt) => {
    const summary = truncate(describeFindings(receipt, language), { length: MAX_SUMMARY_LENGTH });
    return `${formatter.formatStop(receipt.stopSeq, order.stops.length)} · ${summary}`;
  });
  if (lines.length > 0) drawNotice(pdf, 'danger', t('deliveryException'), lines.join('\n'));
}
