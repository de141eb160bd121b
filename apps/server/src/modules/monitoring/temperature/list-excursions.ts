import { MAX_LISTED_EXCURSIONS, type ExcursionSummary } from '@coldchain/contract';
import { getDurationSeconds } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { getOrderRow } from '../../booking';

export async function listExcursions(
  context: Context,
  orderId: string,
): Promise<ExcursionSummary[]> {
  const order = await getOrderRow(context, orderId);
  const runs = await context.db
    .selectFrom('runs')
    .select([
      'sensorId',
      'startedAt',
      'lastAt',
      'recoveredAt',
      'peakCelsius',
      'oppositePeakCelsius',
    ])
    .where('orderId', '=', order.id)
    .where('confirmedAt', 'is not', null)
    .orderBy('startedAt')
    .orderBy('sensorId')
    .limit(MAX_LISTED_EXCURSIONS)
    .execute();

  return runs.map((run) => ({ ...run, seconds: getDurationSeconds(run) }));
}
