import { createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';

import { START_TIME } from './fixtures';

export const ELEVEN_WARM_MINUTES = [0, 11].map((minute) => [minute, -12]);

export const listExcursions = ({ shipper, params }) => shipper.api.listExcursions({ params });

export const getTimeAtMinute = (minute) => addMs(START_TIME, minute * MINUTE);

/** Starts a frozen shipment and uploads each batch in turn. */
export async function createShipmentWithReadings(stack, ...batches) {
  const shipment = await createShipmentInTransit(stack);
  for (const batch of batches) await reportReadings(stack, shipment, batch);
  return shipment;
}
