import max from 'lodash/max';

import { getTimeAtMinute } from './temperature';

export const toTuples = (minutes, temperatures) => minutes.map((minute) => [minute, temperatures]);

/** Each of `tuples` is a minute, the temperatures and optionally a BD-09 point. */
export function buildReports(plate, tuples) {
  return tuples.map(([minute, temperatures, point]) => ({
    plate,
    at: getTimeAtMinute(minute),
    temperatures,
    position: point && { lat: point.lat, lng: point.lng, datum: 'bd09' },
  }));
}

/** Moves the clock forward to the newest report, uploads them, and runs detection. */
export async function sendReports(stack, { carrier, order }, tuples, plate = order.plate) {
  const reports = buildReports(plate, tuples);
  await stack.clock.setTime(max([stack.clock.now(), ...reports.map(({ at }) => at)]));

  const result = await carrier.api.ingestReports({ body: { reports } });
  await stack.server.worker.drain();
  return result;
}

export async function getCsvText({ shipper, params }) {
  return (await shipper.api.getTemperatureCsv({ params, query: { language: 'en' } })).text();
}

/** The CSV's rows, each as its sensor and temperature. */
export async function listCsvValues(shipment) {
  const [, ...lines] = (await getCsvText(shipment)).trim().split('\r\n');
  return lines.map((line) => line.split(',').slice(1, 3).join(' '));
}
