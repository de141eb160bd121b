import { buffer } from 'node:stream/consumers';

import { ApiError } from '@coldchain/contract';
import { zipSync } from 'fflate';
import { fromBufferPromise } from 'yauzl';

import { createEncryptedError, createUnreadableError } from './sheet';

const MAX_XML_BYTES = 10 * 1024 * 1024;
const MAX_ENTRIES = 2000;

const DATA_PART_PATTERN = /^\[Content_Types]\.xml$|^xl\/(?!pivotCache\/).+\.(?:xml|rels)$/i;
/** SheetJS allocates an object for every cell or column in the range of these elements. */
const RANGE_ELEMENT_PATTERN = /<(?:\w+:)?(?:hyperlink|col)\s[^<>]*>/g;

function createTooLargeError(): ApiError {
  const message = `The workbook unpacks to over ${MAX_XML_BYTES} bytes or ${MAX_ENTRIES} parts. Copy the rows to book into a new one.`;
  return new ApiError('workbook_too_large', message);
}

/**
 * Returns the XML parts of `file` as an uncompressed archive of bounded size, because SheetJS inflates
 * without a limit. yauzl fails as soon as an entry exceeds its declared size.
 */
export async function repackWorkbook(file: Buffer): Promise<Buffer> {
  const archive = await fromBufferPromise(file);
  if (archive.entryCount > MAX_ENTRIES) throw createTooLargeError();

  const parts: Record<string, Uint8Array> = {};
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (entry.isEncrypted()) throw createEncryptedError();
    if (!DATA_PART_PATTERN.test(entry.fileName)) continue;

    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_XML_BYTES) throw createTooLargeError();

    const xml = await buffer(await archive.openReadStreamPromise(entry));
    parts[entry.fileName] = Buffer.from(xml.toString().replace(RANGE_ELEMENT_PATTERN, ''));
  }

  if (!parts['xl/workbook.xml']) throw createUnreadableError();
  return Buffer.from(zipSync(parts, { level: 0 }));
}
