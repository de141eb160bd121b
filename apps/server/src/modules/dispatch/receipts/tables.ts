import type { Receipt } from '@coldchain/contract';

export interface ReceiptWithImage extends Receipt {
  /** A baseline sRGB JPEG without metadata. */
  image: Buffer;
}
