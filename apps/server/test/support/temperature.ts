import { buildReadings, createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { addMs, getRecordVerdict, MINUTE } from '@coldchain/domain';

import { listAlerts } from './alerts';
import { START_TIME } from './fixtures';

export const ELEVEN_WARM_MINUTES = [0, 11].map((minute) => [minute, -12]);

export const listExcursions = ({ shipper, params }) => shipper.api.listExcursions({ params });

export const listAlertKinds = async (shipment) =>
  (await listAlerts(shipment)).map(({ kind }) => kind);

export const getTimeAtMinute = (minute) => addMs(START_TIME, minute * MINUTE);

export const getRecord = ({ shipper, params }, query = {}) =>
  shipper.api.getTemperatureRecord({ params, query });

export const getVerdict = async (shipment) => getRecordVerdict(await getRecord(shipment));

export const getConditions = ({ shipper, params }) => shipper.api.getConditions({ params });

export const getHistory = ({ shipper, params }) => shipper.api.getExcursionHistory({ params });

/** Uploads `tuples` without moving the clock or running detection. */
export function ingestReadings(shipment, tuples) {
  return shipment.carrier.api.ingestReadings({
    body: { readings: buildReadings(shipment, tuples) },
  });
}

/** Starts a frozen shipment and uploads each batch in turn. */
export async function createShipmentWithReadings(stack, ...batches) {
  const shipment = await createShipmentInTransit(stack);
  for (const batch of batches) await reportReadings(stack, shipment, batch);
  return shipment;
}
