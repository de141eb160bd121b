import type { ExcursionSummary } from '@coldchain/contract';
import { MINUTE, type TempBand } from '@coldchain/domain';
import min from 'lodash/min';

import { UsageError } from '../command';
import { createShipmentInTransit, signInShipper, uploadReadings } from '../scenarios';
import type { ScratchStack } from '../scratch-stack';
import type { LogReading } from './parse-log';

/** Plays `log` in order as one shipment, and reads its excursions back as the shipper. */
export async function replayLog(
  stack: ScratchStack,
  log: LogReading[],
  tempBand: TempBand,
): Promise<ExcursionSummary[]> {
  await stack.clock.setTime(min(log.map(({ at }) => at)) ?? stack.clock.now());
  const { shipper, carrier, params } = await createShipmentInTransit(stack, { tempBand });

  const readings = log.map(({ sensorId, at, celsius }) => ({ ...params, sensorId, at, celsius }));
  for (const { index, code } of await uploadReadings(stack, carrier, readings)) {
    const line = `Line ${log[index]?.lineNumber}`;
    if (code !== 'conflict') throw new UsageError(`${line}: the server rejected it with ${code}`);
    console.error(
      `${line}: an earlier line has another value for this sensor and time, and is kept`,
    );
  }

  // A long log outlasts the first session.
  await stack.advanceTime(MINUTE);
  const { api } = await signInShipper(stack, shipper.user.phone);
  return api.listExcursions({ params });
}
