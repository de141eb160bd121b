import { arrayBuffer } from 'node:stream/consumers';

import type { Invoice, TransportRow } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import PDFDocument from 'pdfkit';

import { FONT_PATH } from './font';
import type { InvoiceSpecimen } from './invoice-specimen';

const FORM_COLOR = '#8B3A1E';
const TABLE = { left: 40, top: 110, width: 515, labelWidth: 125, rowHeight: 38 };

/** Draws a specimen invoice as a PDF. It says that it is no tax document. */
export async function drawInvoice(
  invoice: Invoice,
  specimen: InvoiceSpecimen,
  transportRows: TransportRow[],
): Promise<Uint8Array<ArrayBuffer>> {
  const routes = transportRows.map(
    ({ origin, destination, plate }) => `${plate} ${origin}至${destination}`,
  );
  const rows: [label: string, value: string][] = [
    [specimen.document === 'original' ? '发票号码' : '红字发票号码', specimen.number],
    ['发票类型', invoice.kind === 'special' ? '增值税专用发票' : '普通发票'],
    ['购买方名称', invoice.title],
    ['纳税人识别号', invoice.taxId ?? ''],
    [`运输明细（${routes.length} 行）`, routes[0] ?? ''],
    ['价税合计', formatYuan(specimen.amountFen)],
    ['税额', formatYuan(specimen.taxFen)],
  ];

  const document = new PDFDocument({
    size: 'A5',
    layout: 'landscape',
    margin: 40,
    font: FONT_PATH,
  });
  document.fillColor(FORM_COLOR).fontSize(22).text('电子发票（模拟样张）', { align: 'center' });
  document.fontSize(11).text('Specimen, not a tax invoice', { align: 'center' });

  for (const [index, [label, value]] of rows.entries()) {
    const top = TABLE.top + index * TABLE.rowHeight;
    document.rect(TABLE.left, top, TABLE.width, TABLE.rowHeight).stroke(FORM_COLOR);
    document.fillColor(FORM_COLOR).text(label, TABLE.left + 14, top + 10);
    document.fillColor('black').text(value, TABLE.left + TABLE.labelWidth, top + 10);
  }

  document.end();
  return new Uint8Array(await arrayBuffer(document));
}
