/** A terminal can upload, in one vehicle, what it measured in another. */
import type { Instant } from '@coldchain/domain';
import type { ExpressionOrFactory, SqlBool } from 'kysely';

import type { Context } from '../../../platform/context';
import type { Row, Tables } from '../../../platform/database/tables';

export interface PastEnrollment extends Pick<
  Row<'pastEnrollments'>,
  'probes' | 'movedAt' | 'removedAt'
> {
  plate: string;
}

/** Moves the row of `terminals` that matches `filter`, if there is one, to `past_enrollments`. */
export async function endEnrollment(
  { db, clock }: Context,
  filter: ExpressionOrFactory<Tables, 'terminals', SqlBool>,
): Promise<void> {
  const row = await db
    .deleteFrom('terminals')
    .where(filter)
    .returning(['terminalKey', 'vehicleId', 'probes', 'movedAt', 'hasConnected'])
    .executeTakeFirst();
  if (!row) return;

  await db
    .insertInto('pastEnrollments')
    .values({ ...row, removedAt: clock.now() })
    .execute();
}

/** The `movedAt` of a new enrollment: null unless another vehicle has had the terminal. */
export async function findMoveTime(
  { db, clock }: Context,
  terminalKey: string,
  vehicleId: string,
): Promise<Instant | null> {
  const previous = await db
    .selectFrom('pastEnrollments')
    .select(['vehicleId', 'movedAt'])
    .where('terminalKey', '=', terminalKey)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!previous) return null;
  return previous.vehicleId === vehicleId ? previous.movedAt : clock.now();
}

/**
 * Newest first. One that never connected may have named the wrong vehicle, and a terminal must not
 * report for the vehicle of a carrier that no longer has it.
 */
export function listPastEnrollments(
  { db }: Context,
  { terminalKey, carrierId }: { terminalKey: string; carrierId: string },
): Promise<PastEnrollment[]> {
  return db
    .selectFrom('pastEnrollments')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['plate', 'probes', 'movedAt', 'removedAt'])
    .where((eb) => eb.and({ terminalKey, carrierId, hasConnected: true }))
    .orderBy('pastEnrollments.seq', 'desc')
    .execute();
}
