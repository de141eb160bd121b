import { ApiError, RECEIPT_CONTENT_TYPE, type Receipt } from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import type { FileReply } from '../../../platform/http/routes';
import { getOrderRow } from '../../booking';
import type { ReceiptWithImage } from './tables';

export const RECEIPT_COLUMNS = [
  'stopSeq',
  'signer',
  'signedAt',
  'outcome',
  'pieces',
  'notes',
  'imageWidth',
  'imageHeight',
] as const;

/** Throws `not_found` if `context` cannot see the order. */
export async function listReceipts(context: Context, orderId: string): Promise<Receipt[]> {
  const order = await getOrderRow(context, orderId);

  return context.db
    .selectFrom('receipts')
    .select(RECEIPT_COLUMNS)
    .where('orderId', '=', order.id)
    .orderBy('stopSeq')
    .execute();
}

export function listReceiptsWithImages(
  { db }: Context,
  orderId: string,
): Promise<ReceiptWithImage[]> {
  return db
    .selectFrom('receipts')
    .select([...RECEIPT_COLUMNS, 'image'])
    .where('orderId', '=', orderId)
    .orderBy('stopSeq')
    .execute();
}

export function getReceiptWithImage(
  { db }: Context,
  orderId: string,
  stopSeq: number,
): Promise<ReceiptWithImage> {
  return db
    .selectFrom('receipts')
    .select([...RECEIPT_COLUMNS, 'image'])
    .where((eb) => eb.and({ orderId, stopSeq }))
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `No receipt found for stop ${stopSeq} of order ${orderId}`),
    );
}

export async function getReceiptImage(
  context: Context,
  orderId: string,
  stopSeq: number,
): Promise<FileReply> {
  const { image } = await getReceiptWithImage(context, orderId, stopSeq);
  return { contentType: RECEIPT_CONTENT_TYPE, content: image };
}
