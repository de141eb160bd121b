import { ApiError } from '@coldchain/contract';
import type { Metadata } from 'sharp';

/** Admits a 200-megapixel photo. Resizing buffers rows, so its memory grows with the width. */
export const MAX_SIDE_PIXELS = 16_384;

/** A 50-megapixel photo. A baseline JPEG is exempt, because its decoder scales it as it streams. */
const MAX_PIXELS = 8192 * 6144;
/** For a progressive JPEG or an interlaced PNG. */
const MAX_PROGRESSIVE_BYTES = 3 * MAX_PIXELS;

/** The approximate number of rows of a streamed PNG that resizing holds. */
const BUFFERED_ROW_COUNT = 2048;

/** The approximate size of the pixel data that decoding holds at one time. */
export function estimateDecodedBytes(metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = metadata;

  // The metadata does not tell whether a WebP is lossless, which is decoded whole, as ARGB.
  if (format === 'webp') return width * height * 4;

  if (format === 'png') {
    const rowCount = isProgressive ? height : Math.min(height, BUFFERED_ROW_COUNT);
    return width * rowCount * channels * (depth === 'ushort' ? 2 : 1);
  }

  // A progressive JPEG holds 16 bits a sample. libvips reports 4:2:2, a third larger, as 4:2:0 too.
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return isProgressive ? width * height * samplesPerPixel * 2 : 0;
}

function findExceededLimit(metadata: Metadata): string | undefined {
  const { format, width, height, isProgressive } = metadata;
  const isBaselineJpeg = format === 'jpeg' && !isProgressive;

  if (Math.max(width, height) > MAX_SIDE_PIXELS) return `${MAX_SIDE_PIXELS} pixels a side`;
  if (!isBaselineJpeg && width * height > MAX_PIXELS) {
    return `${MAX_PIXELS} pixels, and is not a baseline JPEG`;
  }
  if (isProgressive && estimateDecodedBytes(metadata) > MAX_PROGRESSIVE_BYTES) {
    return `${MAX_PROGRESSIVE_BYTES} decoded bytes, and is progressive or interlaced`;
  }
  return undefined;
}

export function assertWithinImageLimits(metadata: Metadata): void {
  const { width, height } = metadata;
  const limit = findExceededLimit(metadata);
  if (limit)
    throw new ApiError('payload_too_large', `Image of ${width} × ${height} exceeds ${limit}`);
}
