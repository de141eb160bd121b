import { ApiError } from '@coldchain/contract';

/** PDF readers look for the end-of-file marker within this many final bytes. */
const TRAILER_BYTES = 1024;

/** Resolves with 0 for an unreadable file. The empty password opens a file that restricts only editing. */
async function countPages(pdf: Buffer): Promise<number> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');

  return PDFDocument.load(pdf, { password: '' })
    .then((document) => document.getPageCount())
    .catch(() => 0);
}

/** An issued invoice cannot be replaced, so a file that does not open must not be stored. */
export async function assertValidPdf(pdf: Buffer): Promise<void> {
  // The parser accepts some truncated files, so truncation is checked separately.
  const isComplete = pdf.subarray(-TRAILER_BYTES).includes('%%EOF');
  const pageCount = isComplete ? await countPages(pdf) : 0;

  if (pageCount === 0) {
    throw new ApiError('invalid_request', 'Invalid body: not a complete PDF without a password');
  }
}
