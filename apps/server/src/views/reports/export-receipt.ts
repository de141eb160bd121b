import { getReceiptFileName } from '@coldchain/contract';

import { runFileTask } from '../../file-tasks/run-file-task';
import { getOrderRow, getStop } from '../../modules/booking';
import { getReceiptWithImage, getStopPlate } from '../../modules/dispatch';
import type { Context } from '../../platform/context';
import type { FileReply } from '../../platform/http/routes';
import type { ReceiptData } from './pdf/render-receipt';

export async function exportReceipt(
  context: Context,
  { orderId, seq }: { orderId: string; seq: number },
  options: Pick<ReceiptData, 'audience' | 'language'>,
): Promise<FileReply> {
  const order = await getOrderRow(context, orderId);
  const content = await runFileTask('renderReceipt', {
    ...options,
    order: { ...order, plate: await getStopPlate(context, order, seq) },
    stop: getStop(order, seq),
    receipt: await getReceiptWithImage(context, orderId, seq),
    generatedAt: context.clock.now(),
  });

  return {
    contentType: 'application/pdf',
    fileName: getReceiptFileName(order.number, seq),
    content,
  };
}
