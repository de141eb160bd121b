import { PDFDocument } from '@cantoo/pdf-lib';

/** Resolves with 0 for an unreadable file. The empty password opens a file that restricts only editing. */
export function countPdfPages(pdf: Buffer): Promise<number> {
  return PDFDocument.load(pdf, { password: '' })
    .then((document) => document.getPageCount())
    .catch(() => 0);
}
