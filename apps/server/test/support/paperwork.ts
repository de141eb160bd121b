import { buffer } from 'node:stream/consumers';

import {
  createOperationsClient,
  createUnloadedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export function createImage(width = 300, height = 200) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function uploadImage({ carrier, params }, body, contentType = 'image/jpeg') {
  return carrier.api.uploadReceipt({
    params: { ...params, seq: 1 },
    query: { signer: '收货员' },
    body,
    contentType,
  });
}

export function createPdf(text = 'Invoice', options = {}) {
  const document = new PDFDocument(options).text(text);
  document.end();
  return buffer(document);
}

/** A shipment whose coupon covers its whole price, so that it settles at unloading. */
export async function createFreeShipment(stack, createShipment = createUnloadedShipment) {
  const coupons = [{ valueFen: 10_000_000, minOrderFen: 0, validDays: 1 }];
  await createOperationsClient(stack).setConfigOverride({
    body: { campaign: { enabled: true, coupons } },
  });

  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  return createShipment(stack, { shipper, couponId: coupon.id });
}
