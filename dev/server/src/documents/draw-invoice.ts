import { arrayBuffer } from 'node:stream/consumers';

import type { Invoice } from '@coldchain/contract';
import { formatChinaDate, formatYuan } from '@coldchain/domain';
import PDFDocument from 'pdfkit';

import { FONT_PATH } from './font';

const FORM_COLOR = '#8B3A1E';
const TABLE = { left: 40, top: 110, width: 515, labelWidth: 125, rowHeight: 46 };

/** Draws a specimen invoice as a PDF. It says that it is no tax document. */
export async function drawInvoice(invoice: Invoice): Promise<Uint8Array<ArrayBuffer>> {
  const rows: [label: string, value: string][] = [
    ['购买方名称', invoice.title],
    ['纳税人识别号', invoice.taxId],
    ['项目名称', `冷链运输服务（${invoice.orderCount} 单）`],
    ['价税合计', formatYuan(invoice.amountFen)],
    ['申请日期', formatChinaDate(invoice.createdAt)],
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
    document.fillColor(FORM_COLOR).text(label, TABLE.left + 14, top + 14);
    document.fillColor('black').text(value, TABLE.left + TABLE.labelWidth, top + 14);
  }

  document.end();
  return new Uint8Array(await arrayBuffer(document));
}
