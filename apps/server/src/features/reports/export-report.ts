import { ApiError, getReportFileName } from '@coldchain/contract';
import { createFormatter, type Language } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import type { FileReply } from '../../platform/http/routes';
import { getOrderRow } from '../orders/read-order';
import { listReceiptsWithImages } from '../receipts/read-receipts';
import { getExcursionHistory } from '../temperature/excursion-history';
import { getTemperatureRecord } from '../temperature/temperature-record';
import { renderReport } from './pdf/render-report';
import { createTranslator } from './strings';

export async function exportReport(
  context: Context,
  orderId: string,
  language: Language,
): Promise<FileReply> {
  const order = await getOrderRow(context, orderId);
  if (!order.pickedUpAt) throw new ApiError('conflict', `Order ${orderId} has not been picked up`);

  const [record, excursions, receipts] = await Promise.all([
    getTemperatureRecord(context, order),
    getExcursionHistory(context, order),
    listReceiptsWithImages(context, orderId),
  ]);
  const content = await renderReport({
    order,
    record,
    excursions,
    receipts,
    generatedAt: context.clock.now(),
    language,
    t: createTranslator(language),
    formatter: createFormatter(language),
  });

  return {
    contentType: 'application/pdf',
    fileName: getReportFileName(order.number, 'pdf'),
    content,
  };
}
