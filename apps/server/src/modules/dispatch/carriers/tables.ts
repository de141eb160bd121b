import { sql, type RawBuilder } from 'kysely';

import type { Row } from '../../../platform/database/tables';

export type VehicleRow = Row<'vehicles'>;

export const IS_UNMERGED = sql<boolean>`merged_into_id is null`;

/** Whether the carrier whose id is in `idColumn` is suspended or has no key. */
export function isCarrierInactive(idColumn: string): RawBuilder<boolean> {
  return sql`not exists (
    select from carriers join carrier_keys on carrier_keys.carrier_id = carriers.id
    where carriers.id = ${sql.ref(idColumn)} and carriers.suspension is null
  )`;
}

/** This advisory lock guards the set of a carrier's vehicles, and whether the carrier is active. */
export function getFleetLockName(carrierId: string): string {
  return `vehicles of ${carrierId}`;
}
