import { buffer } from 'node:stream/consumers';

import { ApiError } from '@coldchain/contract';
import { fromBufferPromise } from 'yauzl';

import { createEncryptedError } from './sheet';

const MAX_XML_BYTES = 10 * 1024 * 1024;
const MAX_ENTRIES = 2000;

const DATA_PART_PATTERN = /^\[Content_Types]\.xml$|^xl\/(?!pivotCache\/).+\.(?:xml|rels)$/i;

function createTooLargeError(): ApiError {
  const message = `The workbook unpacks to over ${MAX_XML_BYTES} bytes or ${MAX_ENTRIES} parts. Copy the rows to book into a new one.`;
  return new ApiError('workbook_too_large', message);
}

/** Returns the XML parts by lower-case path. yauzl fails as soon as an entry exceeds its declared size. */
export async function unzipWorkbook(file: Buffer): Promise<Map<string, string>> {
  const archive = await fromBufferPromise(file);
  if (archive.entryCount > MAX_ENTRIES) throw createTooLargeError();

  const parts = new Map<string, string>();
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (entry.isEncrypted()) throw createEncryptedError();
    if (!DATA_PART_PATTERN.test(entry.fileName)) continue;

    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_XML_BYTES) throw createTooLargeError();

    const xml = await buffer(await archive.openReadStreamPromise(entry));
    parts.set(`/${entry.fileName.toLowerCase()}`, xml.toString());
  }
  return parts;
}
