import { ApiError, getReportFileName } from '@coldchain/contract';
import type { Language } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import type { FileReply } from '../../platform/http/routes';
import { listOrderAlerts } from '../alerts/list-alerts';
import { runFileTask } from '../file-tasks/run-file-task';
import { getOrderRow } from '../orders/read-order';
import { listReceiptsWithImages } from '../receipts/read-receipts';
import { getExcursionHistory } from '../temperature/excursion-history';
import { getTemperatureRecord } from '../temperature/temperature-record';

export async function exportReport(
  context: Context,
  orderId: string,
  language: Language,
): Promise<FileReply> {
  const order = await getOrderRow(context, orderId);
  if (!order.pickedUpAt) throw new ApiError('conflict', `Order ${orderId} has not been picked up`);

  const content = await runFileTask('renderReport', {
    order,
    record: await getTemperatureRecord(context, order),
    excursions: await getExcursionHistory(context, order),
    alerts: await listOrderAlerts(context, orderId),
    receipts: await listReceiptsWithImages(context, orderId),
    generatedAt: context.clock.now(),
    language,
  });

  return {
    contentType: 'application/pdf',
    fileName: getReportFileName(order.number, 'pdf'),
    content,
  };
}
