import { createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';

import { START_TIME } from './fixtures';

export const getTimeAtMinute = (minute) => addMs(START_TIME, minute * MINUTE);

/** Starts a frozen shipment and uploads each batch in turn. */
export async function createShipmentWithReadings(stack, ...batches) {
  const shipment = await createShipmentInTransit(stack);
  for (const batch of batches) await reportReadings(stack, shipment, batch);
  return shipment;
}

export async function acknowledgeAllAlerts({ shipper, params }, note) {
  const alerts = await shipper.api.listOrderAlerts({ params });
  await shipper.api.acknowledgeAlerts({
    params,
    body: { alertIds: alerts.map(({ id }) => id), note },
  });
}
