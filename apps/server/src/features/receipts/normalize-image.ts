import { ApiError, MAX_RECEIPT_IMAGE_PIXELS } from '@coldchain/contract';
import sharp from 'sharp';

import type { ReceiptWithImage } from './tables';

/** An A4 page at about 200 dpi. */
const MAX_STORED_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 85;

type StoredImage = Pick<ReceiptWithImage, 'image' | 'imageWidth' | 'imageHeight'>;

function throwDecodingError(): never {
  throw new ApiError('invalid_request', 'Invalid body: not a complete JPEG, PNG or WebP image');
}

/** Reads only the header, so an oversized image is rejected before its pixels are decoded. */
async function assertValidHeader(upload: Uint8Array, contentType: string): Promise<void> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);

  if (`image/${format}` !== contentType) {
    throw new ApiError(
      'unsupported_media_type',
      `Content-Type is ${contentType}, but the body's format is ${format}`,
    );
  }
  if (width * height > MAX_RECEIPT_IMAGE_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `Image of ${width} × ${height} exceeds ${MAX_RECEIPT_IMAGE_PIXELS} pixels`,
    );
  }
}

/**
 * Decodes `upload` and encodes it as an upright JPEG that every phone and PDF writer can read.
 * Metadata, such as the camera's GPS position, is dropped.
 */
export async function normalizeImage(
  upload: Uint8Array,
  contentType: string,
): Promise<StoredImage> {
  if (upload.length === 0) throwDecodingError();
  await assertValidHeader(upload, contentType);

  const { data, info } = await sharp(upload, { autoOrient: true })
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodingError);
  return { image: data, imageWidth: info.width, imageHeight: info.height };
}
