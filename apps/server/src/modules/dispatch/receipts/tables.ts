import type { Receipt } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';

export interface ReceiptWithImage extends Receipt {
  /** A baseline sRGB JPEG without metadata. */
  image: Buffer;
}

interface ReceiptsTable extends ReceiptWithImage {
  userId: string;
  orderId: string;
  uploadedAt: Instant;
  /** The hash of the request body, before it was converted to `image`. */
  uploadSha256: string;
}

declare module '../../../platform/database/tables' {
  interface Tables {
    receipts: ReceiptsTable;
  }
}
