/** What a carrier does with the terminal of its vehicle. */
import { randomUUID } from 'node:crypto';

import { ApiError, type Terminal, type TerminalRequest } from '@coldchain/contract';
import sortBy from 'lodash/sortBy';

import { runInTransaction, type CarrierContext, type Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { publishEvents } from '../../../platform/events/publish';
import { getOwnVehicleId } from '../../dispatch';
import { endEnrollment, findMoveTime } from './past-enrollments';

/** The payload is the id of a vehicle whose terminal may have changed. */
export const ENROLLMENT_TOPIC = 'terminal-enrollment';

/** A terminal's id has 12 or 20 digits in a frame, and usually 11 on its label. */
export function toTerminalKey(terminalId: string): string {
  return terminalId.replace(/^0+/, '').toLowerCase();
}

/** Runs `change` in a transaction, and then has every process reload the vehicle's enrollment. */
export async function changeEnrollment<Scope extends Context, Result>(
  context: Scope,
  vehicleId: string,
  change: (transaction: Scope) => Promise<Result>,
): Promise<Result> {
  const event = { topic: ENROLLMENT_TOPIC, payload: vehicleId };
  const result = await runInTransaction(context, async (transaction) => {
    await lockUntilCommit(transaction.db, `terminal of ${vehicleId}`);
    await publishEvents(transaction.db, [event]);
    return change(transaction);
  });
  // The terminal's next message can reach this process before the notification does.
  context.bus.dispatch(event);
  return result;
}

function readTerminal({ db }: Context, vehicleId: string): Promise<Terminal> {
  return db
    .selectFrom('terminals')
    .select([
      'vehicleId',
      'terminalId',
      'probes',
      'registeredAt',
      'firstAuthenticatedAt',
      'timeZone',
      'device',
    ])
    .where('vehicleId', '=', vehicleId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Vehicle ${vehicleId} has no terminal`),
    );
}

export async function getTerminal(context: CarrierContext, vehicleId: string): Promise<Terminal> {
  return readTerminal(context, await getOwnVehicleId(context, vehicleId));
}

/** No other vehicle can take `terminalId` until the transaction ends. */
async function reserveTerminalId(
  { db, carrierId }: CarrierContext,
  vehicleId: string,
  terminalId: string,
): Promise<void> {
  const terminalKey = toTerminalKey(terminalId);
  await lockUntilCommit(db, `terminal id ${terminalKey}`);
  const otherVehicle = await db
    .selectFrom('terminals')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['id', 'plate', 'carrierId'])
    .where('terminalKey', '=', terminalKey)
    .where('vehicleId', '<>', vehicleId)
    .executeTakeFirst();
  if (!otherVehicle) return;

  throw new ApiError(
    'conflict',
    otherVehicle.carrierId === carrierId
      ? `Terminal ${terminalId} is enrolled for ${otherVehicle.plate}; first remove it from vehicle ${otherVehicle.id}`
      : `Terminal ${terminalId} is enrolled by another carrier`,
  );
}

export async function enrollTerminal(
  context: CarrierContext,
  requestedVehicleId: string,
  request: TerminalRequest,
): Promise<Terminal> {
  const vehicleId = await getOwnVehicleId(context, requestedVehicleId);
  const terminalKey = toTerminalKey(request.terminalId);
  const fields = { ...request, probes: sortBy(request.probes) };

  return changeEnrollment(context, vehicleId, async (transaction) => {
    await reserveTerminalId(transaction, vehicleId, request.terminalId);
    await endEnrollment(transaction, (eb) =>
      eb('vehicleId', '=', vehicleId).and('terminalKey', '<>', terminalKey),
    );
    const movedAt = await findMoveTime(transaction, terminalKey, vehicleId);
    await transaction.db
      .insertInto('terminals')
      .values({ ...fields, vehicleId, terminalKey, movedAt, registrationId: randomUUID() })
      .onConflict((conflict) => conflict.column('vehicleId').doUpdateSet(fields))
      .execute();
    return readTerminal(transaction, vehicleId);
  });
}

export async function resetTerminal(
  context: CarrierContext,
  requestedVehicleId: string,
  requestId: string,
): Promise<Terminal> {
  const vehicleId = await getOwnVehicleId(context, requestedVehicleId);

  return changeEnrollment(context, vehicleId, async (transaction) => {
    await transaction.db
      .updateTable('terminals')
      .set({
        registrationId: requestId,
        authCodeHash: null,
        device: null,
        registeredAt: null,
        firstAuthenticatedAt: null,
        timeZone: null,
      })
      .where('vehicleId', '=', vehicleId)
      .where('registrationId', '<>', requestId)
      .execute();
    return readTerminal(transaction, vehicleId);
  });
}

export async function removeTerminal(
  context: CarrierContext,
  requestedVehicleId: string,
): Promise<void> {
  const vehicleId = await getOwnVehicleId(context, requestedVehicleId);
  await changeEnrollment(context, vehicleId, (transaction) =>
    endEnrollment(transaction, (eb) => eb('vehicleId', '=', vehicleId)),
  );
}
