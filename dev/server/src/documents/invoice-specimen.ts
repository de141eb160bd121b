import { createHash } from 'node:crypto';

import type { Invoice, InvoiceFile } from '@coldchain/contract';
import { toYuanDecimal, type Fen } from '@coldchain/domain';
import { zipSync } from 'fflate';

const TAX_PERCENT = 9;

/** What the tax system would put on a document. A red-letter one has negative amounts. */
export interface InvoiceSpecimen {
  document: InvoiceFile['document'];
  number: string;
  amountFen: Fen;
  taxFen: Fen;
}

export function buildSpecimen(
  { id, amountFen }: Invoice,
  document: InvoiceFile['document'],
): InvoiceSpecimen {
  const sign = document === 'original' ? 1 : -1;
  const hash = createHash('sha256')
    .update(id + document)
    .digest();

  return {
    document,
    number: String(hash.readBigUInt64BE()).padStart(20, '0'),
    amountFen: sign * amountFen,
    taxFen: sign * Math.round((amountFen * TAX_PERCENT) / (100 + TAX_PERCENT)),
  };
}

export function writeSpecimenXml({
  number,
  amountFen,
  taxFen,
}: InvoiceSpecimen): Uint8Array<ArrayBuffer> {
  return Buffer.from(
    `<Specimen number="${number}" total="${toYuanDecimal(amountFen)}" tax="${toYuanDecimal(taxFen)}"/>`,
  );
}

/** Has the container of an OFD file, but no page. */
export function writeSpecimenOfd(specimen: InvoiceSpecimen): Uint8Array<ArrayBuffer> {
  return Buffer.from(zipSync({ 'OFD.xml': writeSpecimenXml(specimen) }));
}
