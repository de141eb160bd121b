import type { Stop } from '@coldchain/contract';
import { findDeliveryException, findStopPieces, hasExceptionNotes } from '@coldchain/domain';
import {
  createFormatter,
  describeFindings,
  describeOutcome,
  formatNumber,
} from '@coldchain/presentation';
import compact from 'lodash/compact';

import type { ReceiptWithImage } from '../../../modules/dispatch';
import { createTranslator, type Translate } from '../strings';
import { CONTENT_WIDTH, drawHeading, drawNotice, MARGIN, type Pdf } from './document';
import { renderDocument } from './render-document';
import { formatMinute, MISSING_VALUE, type ReportData } from './report';
import { drawRow, layOutRow } from './table';

const MIN_PHOTO_HEIGHT = 300;

export interface ReceiptData extends Pick<ReportData, 'order' | 'generatedAt' | 'language'> {
  stop: Stop;
  receipt: ReceiptWithImage;
  /** A consignee's copy omits the street and the reference, as the tracking page does. */
  audience: 'shipper' | 'consignee';
}

function drawDetails(pdf: Pdf, data: ReceiptData, t: Translate): void {
  const { order, stop, receipt, audience, language } = data;
  const { formatRegion, formatStop } = createFormatter(language);
  const isForShipper = audience === 'shipper';
  const address = compact([formatRegion(stop.address), isForShipper && stop.address.text]);
  const pieces = findStopPieces(order, stop);
  const rows = compact([
    isForShipper && order.reference !== null && [t('reference'), order.reference],
    [formatStop(stop.seq, order.stops.length), address.join(' · ')],
    [t('goods'), order.goodsName ?? t(order.goodsCategory)],
    pieces !== null && [t('bookedPieces'), t('piecesValue', { pieces: formatNumber(pieces) })],
    [t('vehicle'), order.plate ?? MISSING_VALUE],
    [t('signer'), receipt.signer],
    [t('signedAt'), formatMinute(receipt.signedAt)],
    [t('outcome'), describeOutcome(receipt, language)],
    !hasExceptionNotes(receipt) && [t('receiptNotes'), t('noneRecorded')],
  ]);

  drawHeading(pdf, t('receiptDetails'), 0);
  for (const texts of rows) {
    drawRow(pdf, layOutRow(pdf, [{ weight: 1, style: 'caption' }, { weight: 5 }], texts));
  }
}

export function renderReceipt(data: ReceiptData): Promise<Buffer> {
  const { receipt, language } = data;
  const t = createTranslator(language);

  return renderDocument({ ...data, t, title: t('receiptTitle') }, (pdf) => {
    if (findDeliveryException(receipt)) {
      drawNotice(pdf, 'danger', t('deliveryException'), describeFindings(receipt, language));
    }
    drawDetails(pdf, data, t);
    drawHeading(pdf, t('receiptPhoto'), MIN_PHOTO_HEIGHT);
    pdf.image(receipt.image, MARGIN, pdf.y, {
      fit: [CONTENT_WIDTH, pdf.page.maxY() - pdf.y],
      align: 'center',
    });
  });
}
