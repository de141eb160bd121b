import { ApiError, getReportFileName } from '@coldchain/contract';
import type { Language } from '@coldchain/domain';

import { runFileTask } from '../../file-tasks/run-file-task';
import { getOrderRow } from '../../modules/booking';
import { listAssignments, listReceiptsWithImages } from '../../modules/dispatch';
import { listMemberNames } from '../../modules/identity';
import {
  getExcursionHistory,
  getTemperatureRecord,
  listOrderAlerts,
} from '../../modules/monitoring';
import type { Context } from '../../platform/context';
import type { FileReply } from '../../platform/http/routes';

export async function exportReport(
  context: Context,
  orderId: string,
  language: Language,
): Promise<FileReply & { content: Buffer }> {
  const order = await getOrderRow(context, orderId);
  if (!order.pickedUpAt) throw new ApiError('conflict', `Order ${orderId} has not been picked up`);

  const content = await runFileTask('renderReport', {
    order,
    assignments: await listAssignments(context, order),
    record: await getTemperatureRecord(context, order),
    excursions: await getExcursionHistory(context, order),
    alerts: await listOrderAlerts(context, orderId),
    memberNames: await listMemberNames(context, order.accountId),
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
