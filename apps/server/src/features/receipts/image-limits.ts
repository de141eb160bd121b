import { ApiError } from '@coldchain/contract';
import type { Metadata } from 'sharp';

/** Admits a 200-megapixel photo. Resizing buffers rows, so its memory grows with the width. */
export const MAX_SIDE_PIXELS = 16_384;

/** Admits 50 megapixels at four bytes each, and 25 megapixels in any pixel format. */
const MAX_DECODED_BYTES = 192 * 1024 * 1024;

/** An upper bound on the pixel data that the decoder holds at one time. */
export function estimateDecodedBytes(metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = metadata;
  const pixelCount = width * height;

  // The metadata does not tell whether a WebP is lossless, which is decoded whole, as ARGB.
  if (format === 'webp') return pixelCount * 4;
  if (format === 'png') return pixelCount * channels * (depth === 'ushort' ? 2 : 1);

  // A baseline JPEG is scaled as it streams. A progressive one keeps 16 bits for each sample.
  if (!isProgressive) return 0;
  // libvips also reports 4:2:2, which has two samples for each pixel, as 4:2:0.
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 2 : channels;
  return pixelCount * samplesPerPixel * 2;
}

export function assertWithinImageLimits(metadata: Metadata): void {
  const { width, height } = metadata;

  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `Image of ${width} × ${height} exceeds ${MAX_SIDE_PIXELS} pixels a side`,
    );
  }
  if (estimateDecodedBytes(metadata) > MAX_DECODED_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `Image of ${width} × ${height} exceeds ${MAX_DECODED_BYTES} bytes when decoded; ` +
        'send it as a baseline JPEG',
    );
  }
}
