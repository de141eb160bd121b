import { formatYuan } from '@coldchain/domain';
import compact from 'lodash/compact';

import type { Context } from '../../../../platform/context';
import type { Email } from '../../../../ports';
import { listPublishedFiles } from '../invoice-files';
import type { InvoiceRow } from '../invoice-rows';

/** In both languages, because the recipient need not be a user. */
const TEXTS_BY_DOCUMENT = {
  original: {
    subject: '运费发票 Freight invoice',
    opening: '您申请的发票已开具，请查收附件。\nYour invoice is attached.',
  },
  red_letter: {
    subject: '红字发票 Red-letter invoice',
    opening:
      '以下发票已红冲，红字发票见附件。\nThe invoice below is reversed. Its red-letter invoice is attached.',
  },
};

/** Attaches the invoice's latest document. */
export async function composeInvoiceEmail(context: Context, invoice: InvoiceRow): Promise<Email> {
  const { title, taxId, number, redLetterNumber, amountFen, taxFen } = invoice;
  const document = invoice.state === 'reversed' ? 'red_letter' : 'original';
  const { subject, opening } = TEXTS_BY_DOCUMENT[document];

  const details = compact([
    `发票抬头 Title: ${title}`,
    taxId && `税号 Tax ID: ${taxId}`,
    number && `发票号码 Number: ${number}`,
    `价税合计 Total: ${formatYuan(amountFen)}`,
    taxFen !== null && `其中税额 Tax included: ${formatYuan(taxFen)}`,
    redLetterNumber && `红字发票号码 Red-letter number: ${redLetterNumber}`,
  ]);

  return {
    to: invoice.email,
    subject: [subject, title, formatYuan(amountFen)].join(' · '),
    text: [opening, '', ...details].join('\n'),
    attachments: await listPublishedFiles(context, invoice, { document }),
  };
}
