import { ApiError } from '@coldchain/contract';

import { runFileTask } from '../../../file-tasks/run-file-task';

/** PDF readers look for the end-of-file marker within this many final bytes. */
const TRAILER_BYTES = 1024;

/** An issued invoice cannot be replaced, so a file that does not open must not be stored. */
export async function assertValidPdf(pdf: Buffer): Promise<void> {
  // The parser accepts some truncated files, so truncation is checked separately.
  const isComplete = pdf.subarray(-TRAILER_BYTES).includes('%%EOF');
  const pageCount = isComplete ? await runFileTask('countPdfPages', pdf) : 0;

  if (pageCount === 0) {
    throw new ApiError('invalid_request', 'Invalid body: not a complete PDF without a password');
  }
}
