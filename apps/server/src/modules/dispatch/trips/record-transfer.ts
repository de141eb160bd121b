import { ApiError, type TransferRequest } from '@coldchain/contract';
import {
  canShareVehicle,
  findTransferProblem,
  hasTripEnded,
  MAX_TRANSFERS_PER_ORDER,
  type Instant,
  type TransferProblem,
} from '@coldchain/domain';
import find from 'lodash/find';

import type { CarrierContext } from '../../../platform/context';
import { scheduleVacancyJobs, updateOrder, type OrderRow } from '../../booking';
import { sendMessage } from '../../notifications';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';
import type { VehicleRow } from '../carriers/tables';
import { getOwnVehicleId } from '../carriers/vehicles';
import { lockVehicles, updateVacancies } from '../matching/vacancies';
import { rematchOrdersOfferedTo } from '../matching/write-offers';
import { endOpenAssignment, insertAssignment } from './assignments';
import { scheduleDriverSms } from './driver-sms-job';
import { appendLateStep } from './handling-events';
import { listTripAssignments } from './read-assignments';
import { assertAssignmentCanEndAt } from './step-times';
import { SHARING_COLUMNS, type AssignmentRow } from './tables';

const PROBLEM_MESSAGES: Record<TransferProblem, string> = {
  band: "its coldestBand cannot hold the order's tempBand",
  length: "its lengthM is below the order's vehicleLengthM",
  booked: 'it is booked for an order that cannot share it',
  weight: "it has too little payloadKg left for the order's weightKg",
  volume: "it has too little volumeM3 left for the order's volumeM3",
};

/** Throws `conflict` if the order is on the vehicle since another time. */
function isRepeatedTransfer(
  order: OrderRow,
  assignments: AssignmentRow[],
  { vehicleId, at }: TransferRequest,
): boolean {
  if (at && find(assignments.slice(1), { vehicleId, startedAt: at })) return true;
  if (order.vehicleId !== vehicleId) return false;
  if (at === undefined || at === order.transferredAt) return true;

  throw new ApiError(
    'conflict',
    `The order is already on vehicle ${vehicleId}; at (${at}) cannot change since when`,
  );
}

/** Keeps a backdated transfer from overlapping a load that the vehicle has unloaded since `at`. */
async function assertVehicleWasFree(
  { db }: CarrierContext,
  order: OrderRow,
  vehicleId: string,
  at: Instant,
): Promise<void> {
  const earlierLoads = await db
    .selectFrom('assignments')
    .innerJoin('orders', 'orders.id', 'assignments.orderId')
    .select(['endedAt', ...SHARING_COLUMNS])
    .where('assignments.vehicleId', '=', vehicleId)
    .where('assignments.endedAt', '>', at)
    .whereRef('orders.pickedUpAt', '<=', 'assignments.endedAt')
    .execute();

  const conflictingLoad = earlierLoads.find((load) => !canShareVehicle(order, load));
  if (conflictingLoad) {
    throw new ApiError(
      'conflict',
      `Vehicle ${vehicleId} carried another order until ${conflictingLoad.endedAt}, after at (${at})`,
    );
  }
}

/** Also locks the vehicle of `assignment`, because a transaction locks its vehicles in one call. */
async function lockSuitableVehicle(
  transaction: CarrierContext,
  order: OrderRow,
  assignment: AssignmentRow,
  { vehicleId, at }: TransferRequest,
): Promise<VehicleRow> {
  const vehicles = await lockVehicles(transaction, [assignment.vehicleId, vehicleId]);
  const vehicle = find(vehicles, { id: vehicleId });
  if (!vehicle) throw new Error(`Vehicle ${vehicleId} does not exist`);

  const departedAt = find(order.timeline, { status: 'in_transit' })?.at;
  const problem = findTransferProblem(vehicle, { ...order, departedAt }, transaction.clock.now());
  if (problem) {
    const message = `Vehicle ${vehicleId} cannot take the order: ${PROBLEM_MESSAGES[problem]}`;
    throw new ApiError('conflict', message);
  }
  if (at) await assertVehicleWasFree(transaction, order, vehicleId, at);
  return vehicle;
}

/** The new assignment starts at the instant when the open one ends. */
async function replaceAssignment(
  transaction: CarrierContext,
  order: OrderRow,
  vehicle: VehicleRow,
  { reason, at }: TransferRequest,
): Promise<OrderRow> {
  const recordedAt = transaction.clock.now();
  const occurredAt = at ?? recordedAt;

  await endOpenAssignment(transaction, order, {
    endedAt: occurredAt,
    endReason: 'transferred',
    endNote: reason,
    transferReportedAt: recordedAt,
  });
  return updateOrder(transaction, order, {
    ...(await insertAssignment(transaction, order, vehicle, occurredAt)),
    transferredAt: occurredAt,
    lateSteps: appendLateStep(order, { kind: 'transfer', stopSeq: null, occurredAt, recordedAt }),
  });
}

/** The shipper was promised another vehicle than one that did not come, or that operations removed. */
async function assertVehicleNotRemoved(
  { db }: CarrierContext,
  orderId: string,
  vehicleId: string,
): Promise<void> {
  const assignment = await db
    .selectFrom('assignments')
    .select('endReason')
    .where((eb) => eb.and({ orderId, vehicleId }))
    .where('endReason', 'in', ['no_show', 'rematched'])
    .executeTakeFirst();
  if (assignment) {
    const message = `Vehicle ${vehicleId} was removed from this order (${assignment.endReason})`;
    throw new ApiError('conflict', message);
  }
}

/**
 * Returns the updated order, or null if `body` repeats a recorded transfer. `order` must be locked in
 * `transaction`.
 */
export async function recordTransfer(
  transaction: CarrierContext,
  order: OrderRow,
  body: TransferRequest,
): Promise<OrderRow | null> {
  const vehicleId = await getOwnVehicleId(transaction, body.vehicleId);
  const request = { ...body, vehicleId };
  const assignments = await listTripAssignments(transaction, order);
  if (isRepeatedTransfer(order, assignments, request)) return null;

  const assignment = assignments.at(-1);
  if (!assignment || hasTripEnded(order.status)) {
    throw new ApiError('conflict', `An order with status ${order.status} cannot be transferred`);
  }
  if (assignments.length > MAX_TRANSFERS_PER_ORDER) {
    const message = `An order can be transferred at most ${MAX_TRANSFERS_PER_ORDER} times`;
    throw new ApiError('limit_reached', message);
  }
  await assertAssignmentCanEndAt(transaction, assignment, request.at);
  await assertVehicleNotRemoved(transaction, order.id, vehicleId);
  const vehicle = await lockSuitableVehicle(transaction, order, assignment, request);

  const movedOrder = await replaceAssignment(transaction, order, vehicle, request);
  await updateVacancies(transaction, [assignment.vehicleId, vehicleId]);
  await scheduleVacancyJobs(transaction, order, [assignment.vehicleId, vehicleId]);
  await rematchOrdersOfferedTo(transaction, 'vehicleId', vehicleId);
  await publishCarrierEvents(transaction, [
    { type: 'order_transferred', orderId: order.id, details: { vehicleId } },
  ]);
  await scheduleDriverSms(transaction, [order.id]);
  await sendMessage(transaction, order, 'transferred', {
    vehicle: { plate: vehicle.plate, driverName: vehicle.driverName },
  });
  return movedOrder;
}
