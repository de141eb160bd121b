import { hasSilenceEnded, type Instant } from '@coldchain/domain';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';

import type { Context } from '../../../platform/context';
import { listRecordSensors } from '../telemetry/record-sensors';

export interface SilenceAlert {
  id: string;
  since: Instant;
  orderId: string;
  pickedUpAt: Instant;
  unloadedAt: Instant | null;
  transferredAt: Instant | null;
}

export async function listEndedSilenceIds(
  context: Context,
  alerts: SilenceAlert[],
): Promise<string[]> {
  if (alerts.length === 0) return [];

  const orders = uniqBy(alerts, 'orderId').map((alert) => ({ ...alert, id: alert.orderId }));
  const sensorsByOrderId = groupBy(await listRecordSensors(context, orders), 'orderId');
  const endedAlerts = alerts.filter(({ since, orderId, ...trip }) =>
    hasSilenceEnded({ ...trip, sensors: sensorsByOrderId[orderId] ?? [] }, since),
  );
  return map(endedAlerts, 'id');
}
