import { MAX_RECEIPT_IMAGE_BYTES } from '@coldchain/contract';
import { createUnloadedShipment } from '@coldchain/dev-server';
import sharp from 'sharp';
import { expect } from 'vitest';

import {
  assertWithinImageLimits,
  MAX_SIDE_PIXELS,
} from '../../src/modules/dispatch/receipts/image-limits';
import { expectErrorCode, test } from '../support/fixtures';
import { createImage, uploadImage } from '../support/paperwork';

const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);

const ENCODINGS = [
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
  ['webp', { effort: 0 }],
];

/** Some phones write 0 where a baseline JPEG must have 63. */
function clearSpectralSelectionEnd(jpeg) {
  return jpeg.with(jpeg.indexOf(START_OF_SCAN_MARKER) + 12, 0);
}

function padBeforeMarker(jpeg) {
  const offset = jpeg.indexOf(START_OF_SCAN_MARKER);
  return Buffer.concat([jpeg.subarray(0, offset), Buffer.alloc(2), jpeg.subarray(offset)]);
}

const removeSecondHalf = (image) => image.subarray(0, image.length / 2);

async function getStoredMetadata({ shipper, params }) {
  const response = await shipper.api.getReceiptImage({ params: { ...params, seq: 1 } });
  return sharp(await response.arrayBuffer()).metadata();
}

test('a body that does not decode is rejected', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);

  for (const body of [Buffer.alloc(0), Buffer.from('<html></html>')]) {
    await expectErrorCode(uploadImage(shipment, body), 'invalid_request');
  }
});

test('an image whose format differs from its Content-Type is rejected', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  const gif = await createImage().gif().toBuffer();

  await expectErrorCode(uploadImage(shipment, gif, 'image/png'), 'unsupported_media_type');
});

test.for([
  ['a scan header whose spectral selection ends at 0', clearSpectralSelectionEnd],
  ['padding before a marker', padBeforeMarker],
])('a JPEG with %s is accepted', async ([, alterJpeg], { stack }) => {
  const jpeg = alterJpeg(await createImage(300, 200).jpeg().toBuffer());

  expect(await uploadImage(await createUnloadedShipment(stack), jpeg)).toMatchObject({
    imageWidth: 300,
  });
});

test.for(ENCODINGS)(
  'a truncated %s with options %j is rejected',
  async ([format, options], { stack }) => {
    const image = removeSecondHalf(
      await createImage(2000, 2000).toFormat(format, options).toBuffer(),
    );
    const shipment = await createUnloadedShipment(stack);

    await expectErrorCode(uploadImage(shipment, image, `image/${format}`), 'invalid_request');
  },
);

test('a truncated JPEG is rejected even if it has an end marker', async ({ stack }) => {
  const truncatedJpeg = removeSecondHalf(await createImage(2000, 2000).jpeg().toBuffer());
  const body = Buffer.concat([truncatedJpeg, END_OF_IMAGE_MARKER]);

  await expectErrorCode(uploadImage(await createUnloadedShipment(stack), body), 'invalid_request');
});

test.for(ENCODINGS)(
  'a 48-megapixel %s with options %j is scaled down',
  async ([format, options], { stack }) => {
    const photo = await createImage(8000, 6000).toFormat(format, options).toBuffer();

    const receipt = await uploadImage(
      await createUnloadedShipment(stack),
      photo,
      `image/${format}`,
    );

    expect(receipt).toMatchObject({ imageWidth: 2400, imageHeight: 1800 });
  },
);

test.for([
  [MAX_SIDE_PIXELS + 1, 1, {}],
  [8000, 7000, { progressive: true }],
  [8000, 6000, { progressive: true, chromaSubsampling: '4:4:4' }],
])(
  'a JPEG that declares %i × %i with options %j is too large',
  async ([width, height, options], { stack }) => {
    const jpeg = await createImage().jpeg(options).toBuffer();
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, options.progressive ? 0xc2 : 0xc0]));
    jpeg.writeUInt16BE(height, frameOffset + 5);
    jpeg.writeUInt16BE(width, frameOffset + 7);

    await expectErrorCode(
      uploadImage(await createUnloadedShipment(stack), jpeg),
      'payload_too_large',
    );
  },
);

test.for([
  { format: 'png', width: 8000, height: 7000, channels: 4 },
  { format: 'png', width: 8000, height: 6000, channels: 4, isProgressive: true },
  { format: 'png', width: 6000, height: 5000, channels: 3, depth: 'ushort', isProgressive: true },
  { format: 'webp', width: 8000, height: 7000, channels: 3 },
])('an image with metadata %j is too large to decode', (metadata) => {
  expect(() => assertWithinImageLimits(metadata)).toThrow(
    expect.objectContaining({ code: 'payload_too_large' }),
  );
});

test('a body over the byte limit is rejected', async ({ stack }) => {
  const { carrier, order } = await createUnloadedShipment(stack);

  const response = await stack.server.http.inject({
    method: 'PUT',
    url: `/v1/carrier/orders/${order.id}/stops/1/receipt?signer=receiver`,
    headers: { authorization: `Bearer ${carrier.key}`, 'content-type': 'image/jpeg' },
    body: Buffer.alloc(MAX_RECEIPT_IMAGE_BYTES + 1),
  });

  expect(response.json().error.code).toBe('payload_too_large');
});

test.for(['png', 'webp'])('a %s upload is stored as a baseline JPEG', async (format, { stack }) => {
  const shipment = await createUnloadedShipment(stack);
  const image = await createImage().ensureAlpha(0.5).toFormat(format).toBuffer();

  await uploadImage(shipment, image, `image/${format}`);

  expect(await getStoredMetadata(shipment)).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    isProgressive: false,
  });
});

test('a rotated photo is stored upright, without its EXIF data', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  const photo = await createImage(300, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  await uploadImage(shipment, photo);

  const { width, height, exif } = await getStoredMetadata(shipment);
  expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
});
