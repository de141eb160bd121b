import { PDFDocument } from '@cantoo/pdf-lib';
import type { InvoiceFile } from '@coldchain/contract';
import { unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

/** PDF readers look for the end-of-file marker within this many final bytes. */
const PDF_TRAILER_BYTES = 1024;

async function isCompletePdf(content: Buffer): Promise<boolean> {
  // The parser accepts some truncated files, so truncation is checked separately.
  if (!content.subarray(-PDF_TRAILER_BYTES).includes('%%EOF')) return false;

  // The empty password opens a file that restricts only editing.
  const document = await PDFDocument.load(content, { password: '' });
  return document.getPageCount() > 0;
}

/** Decompresses nothing. */
function listZipEntries(content: Buffer): string[] {
  const names: string[] = [];
  unzipSync(content, {
    filter({ name }) {
      names.push(name);
      return false;
    },
  });
  return names;
}

export async function isReadableFile(
  format: InvoiceFile['format'],
  content: Buffer,
): Promise<boolean> {
  try {
    if (format === 'pdf') return await isCompletePdf(content);
    if (format === 'ofd') return listZipEntries(content).includes('OFD.xml');

    new SaxesParser().write(content.toString()).close();
    return true;
  } catch {
    return false;
  }
}
