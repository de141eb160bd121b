/** A handling event is one step of a trip. It is never changed, and the order keeps a copy. */
import { ApiError, type Stop } from '@coldchain/contract';
import {
  isReportedLate,
  type HandlingEvent,
  type HandlingStep,
  type Instant,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import {
  assertOrderStatus,
  getStop,
  transitionOrder,
  updateOrder,
  type OrderRow,
} from '../../booking';
import { moveVehicle } from '../carriers/vehicles';
import { assertVehicleCanLoad, endAssignment } from './assignments';
import { listTripAssignments } from './read-assignments';
import { assertNotBefore, assertNotInFuture } from './step-times';
import type { AssignmentRow } from './tables';

export interface StepReport extends HandlingStep {
  /** When the step occurred. Defaults to now. */
  at?: Instant;
}

function listHandlingEvents({ db }: Context, orderId: string): Promise<HandlingEvent[]> {
  return db
    .selectFrom('handlingEvents')
    .select(['kind', 'stopSeq', 'occurredAt', 'recordedAt'])
    .where('orderId', '=', orderId)
    .orderBy('id')
    .execute();
}

/** Throws `conflict` if the step is recorded with another time. An unloading implies its arrival. */
function isRepeatedReport(events: HandlingEvent[], { kind, stopSeq, at }: StepReport): boolean {
  const recorded = events.find(
    (event) => event.stopSeq === stopSeq && (event.kind === kind || event.kind === 'unloading'),
  );
  if (!recorded) return false;
  if (at === undefined || at === recorded.occurredAt) return true;

  throw new ApiError(
    'conflict',
    `The ${kind} is already recorded at ${recorded.occurredAt}; at (${at}) cannot change it`,
  );
}

/** Returns the order's `lateSteps`, with `event` if it is one. */
export function appendLateStep({ lateSteps }: OrderRow, event: HandlingEvent): HandlingEvent[] {
  return isReportedLate(event) ? [...lateSteps, event] : lateSteps;
}

/** A step that is reported after a transfer can have occurred before it, unless it ends the trip. */
async function getStepAssignment(
  transaction: Context,
  updatedOrder: OrderRow,
  at: Instant | undefined,
): Promise<AssignmentRow> {
  const assignments = await listTripAssignments(transaction, updatedOrder);
  assertNotBefore(at, assignments[0]?.startedAt, 'acceptance');
  if (updatedOrder.unloadedAt) assertNotBefore(at, assignments.at(-1)?.startedAt, 'transfer');

  const assignment = assignments.findLast(({ startedAt }) => !at || startedAt <= at);
  if (!assignment) throw new Error(`Order ${updatedOrder.id} has no open assignment`);
  return assignment;
}

/** Stops are served in sequence, and only while the order is in transit. */
function applyStopEvent(order: OrderRow, seq: number, { kind, occurredAt }: HandlingEvent): Stop[] {
  const stop = getStop(order, seq);
  assertOrderStatus(order, 'in_transit');
  const nextStop = order.stops.find(({ unloadedAt }) => unloadedAt === null);
  if (nextStop && nextStop.seq !== seq) {
    throw new ApiError('conflict', `Stop ${nextStop.seq} must be unloaded before stop ${seq}`);
  }

  return order.stops.with(seq - 1, {
    ...stop,
    arrivedAt: stop.arrivedAt ?? occurredAt,
    unloadedAt: kind === 'unloading' ? occurredAt : null,
  });
}

/** Throws `conflict` unless `event` is the next step of `order`. */
function copyEventToOrder(
  transaction: Context,
  order: OrderRow,
  event: HandlingEvent,
): Promise<OrderRow> {
  const { kind, stopSeq, occurredAt: at } = event;
  const lateSteps = appendLateStep(order, event);

  if (stopSeq === null) {
    return kind === 'pickup'
      ? transitionOrder(transaction, order, 'picked_up', { lateSteps, pickedUpAt: at }, at)
      : transitionOrder(transaction, order, 'in_transit', { lateSteps }, at);
  }

  const stops = applyStopEvent(order, stopSeq, event);
  return stops.every(({ unloadedAt }) => unloadedAt !== null)
    ? transitionOrder(transaction, order, 'unloaded', { lateSteps, stops, unloadedAt: at }, at)
    : updateOrder(transaction, order, { lateSteps, stops });
}

/**
 * Returns the updated order, or null if `report` repeats a recorded step. `order` must be locked in
 * `transaction`.
 */
export async function recordHandlingEvent(
  transaction: Context,
  order: OrderRow,
  report: StepReport,
): Promise<OrderRow | null> {
  const events = await listHandlingEvents(transaction, order.id);
  if (isRepeatedReport(events, report)) return null;

  const { kind, stopSeq, at } = report;
  const recordedAt = transaction.clock.now();
  assertNotInFuture(at, recordedAt);

  const event = { kind, stopSeq, occurredAt: at ?? recordedAt, recordedAt };
  const updatedOrder = await copyEventToOrder(transaction, order, event);
  const previousEvent = events.at(-1);
  if (previousEvent) assertNotBefore(at, previousEvent.occurredAt, previousEvent.kind);
  const assignment = await getStepAssignment(transaction, updatedOrder, at);

  // A pickup with `at` can arrive before the unloading that preceded it, and must be monitored.
  if (kind === 'pickup' && !at) await assertVehicleCanLoad(transaction, order, assignment);

  await transaction.db
    .insertInto('handlingEvents')
    .values({
      ...event,
      accountId: order.accountId,
      orderId: order.id,
      assignmentId: assignment.id,
    })
    .execute();

  if (updatedOrder.unloadedAt) await endAssignment(transaction, updatedOrder, 'unloaded');
  if (kind === 'unloading' && stopSeq !== null) {
    await moveVehicle(transaction, assignment.vehicleId, getStop(order, stopSeq).address);
  }
  return updatedOrder;
}
