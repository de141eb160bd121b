import { ApiError } from '@coldchain/contract';
import sharp, { type Metadata } from 'sharp';

import { assertMemoryAvailable } from '../../../platform/heavy-work/serve-tasks';
import { assertWithinImageLimits, estimateDecodedBytes } from './image-limits';
import type { ReceiptWithImage } from './tables';

/** An A4 page at about 200 dpi. */
const MAX_STORED_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 85;
/** The approximate memory for resizing and encoding, besides the decoder's. */
const PIPELINE_BYTES = 64 * 1024 * 1024;

/**
 * The warnings of libjpeg that mean lost pixels. Its others, such as extraneous bytes before a marker
 * or invalid scan parameters, are usual in photos from phones.
 */
const DATA_LOSS_WARNING_PATTERN = /Corrupt JPEG data: (?!\d+ extraneous bytes)/;

// No image is decoded twice, and each further thread would take a core from the server.
sharp.cache(false);
sharp.concurrency(1);

type StoredImage = Pick<ReceiptWithImage, 'image' | 'imageWidth' | 'imageHeight'>;

function throwDecodingError(): never {
  throw new ApiError('invalid_request', 'Invalid body: not a complete JPEG, PNG or WebP image');
}

/** Reads only the header, so an oversized image is rejected before its pixels are decoded. */
async function readValidHeader(upload: Uint8Array, contentType: string): Promise<Metadata> {
  const metadata = await sharp(upload, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);

  if (`image/${metadata.format}` !== contentType) {
    throw new ApiError(
      'unsupported_media_type',
      `Content-Type is ${contentType}, but the body's format is ${metadata.format}`,
    );
  }
  assertWithinImageLimits(metadata);
  return metadata;
}

/**
 * Decodes `upload` and encodes it as an upright JPEG that every phone and PDF writer can read.
 * Metadata, such as the camera's GPS position, is dropped.
 */
export async function normalizeImage(
  upload: Uint8Array,
  contentType: string,
  maxSidePixels = MAX_STORED_SIDE_PIXELS,
): Promise<StoredImage> {
  if (upload.length === 0) throwDecodingError();
  const metadata = await readValidHeader(upload, contentType);
  assertMemoryAvailable(estimateDecodedBytes(metadata) + PIPELINE_BYTES);

  const warnings: string[] = [];
  const { data, info } = await sharp(upload, { failOn: 'error', autoOrient: true })
    .on('warning', (warning: string) => warnings.push(warning))
    .resize(maxSidePixels, maxSidePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodingError);
  if (warnings.some((warning) => DATA_LOSS_WARNING_PATTERN.test(warning))) throwDecodingError();

  return { image: data, imageWidth: info.width, imageHeight: info.height };
}
