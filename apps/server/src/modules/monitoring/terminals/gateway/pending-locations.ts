/** The locations that are acknowledged, and wait until their terminal's time zone is known. */
import { DAY, toInstant } from '@coldchain/domain';
import map from 'lodash/map';

import type { Context } from '../../../../platform/context';
import { isAnyOf } from '../../../../platform/database/rows';
import type { TerminalLocation } from '../protocol/locations';
import type { ClockSample } from '../time-zones';

const RETENTION = 30 * DAY;
/** Covers two minutes of a terminal that reports every second. */
const MAX_CLOCK_SAMPLES = 120;
const MESSAGES_PER_PAGE = 30;

export async function addPendingLocations(
  { db }: Context,
  terminalKey: string,
  { receivedAtMs, lagMs }: ClockSample,
  locations: TerminalLocation[],
): Promise<void> {
  await db
    .insertInto('pendingLocations')
    .values({
      terminalKey,
      receivedAtMs,
      lagMs,
      locations: JSON.stringify(locations),
      expiresAt: toInstant(receivedAtMs + RETENTION),
    })
    .execute();
}

/** Newest first. */
export function listClockSamples({ db }: Context, terminalKey: string): Promise<ClockSample[]> {
  return db
    .selectFrom('pendingLocations')
    .select(['receivedAtMs', 'lagMs'])
    .where('terminalKey', '=', terminalKey)
    .orderBy('seq', 'desc')
    .limit(MAX_CLOCK_SAMPLES)
    .execute();
}

/** Deletes a location only after `storeLocations` has resolved, so that must be idempotent. */
export async function drainPendingLocations(
  { db }: Context,
  terminalKey: string,
  storeLocations: (locations: TerminalLocation[]) => Promise<void>,
): Promise<void> {
  const pageQuery = db
    .selectFrom('pendingLocations')
    .select(['seq', 'locations'])
    .where('terminalKey', '=', terminalKey)
    .orderBy('seq')
    .limit(MESSAGES_PER_PAGE);

  for (let rows = await pageQuery.execute(); rows.length > 0; rows = await pageQuery.execute()) {
    await storeLocations(rows.flatMap(({ locations }) => locations as TerminalLocation[]));
    await db
      .deleteFrom('pendingLocations')
      .where('terminalKey', '=', terminalKey)
      .where(isAnyOf('seq', map(rows, 'seq')))
      .execute();
  }
}
