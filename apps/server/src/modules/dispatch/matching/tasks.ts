/** Each cause of a search is its own job kind, so that no kind waits for another's backlog. */
import { addMs, MINUTE, SECOND, type Instant } from '@coldchain/domain';
import difference from 'lodash/difference';

import type { Context } from '../../../platform/context';
import type { Task } from '../../../platform/jobs/task';
import { defineTenantJob } from '../../../platform/jobs/tenant-jobs';
import {
  FILL_VACANCY_JOB,
  lockOrder,
  MATCH_ORDER_JOB,
  scheduleOrderJobs,
  START_MATCHING_JOB,
} from '../../booking';
import { matchOrder } from './match-order';
import { loadVehicles, updateVacancies } from './vacancies';
import { findWaitingOrderId } from './vehicle-searches';

const REPEAT_SEARCH_JOB = 'repeat-search';
/** How often an unmatched order looks for vehicles that have become available. */
const SEARCH_INTERVAL = MINUTE;
/** Bounds the CPU time of the jobs whose work grows with the number of waiting orders. */
const BACKGROUND_DUTY_CYCLE = 0.25;

async function startMatching(transaction: Context, orderId: string): Promise<null> {
  const order = await lockOrder(transaction, orderId);
  const deadline = await matchOrder(transaction, order);
  if (!deadline) return null;

  const nextSearchAt = addMs(transaction.clock.now(), SEARCH_INTERVAL);
  await scheduleOrderJobs(transaction, MATCH_ORDER_JOB, [order], deadline);
  await scheduleOrderJobs(transaction, REPEAT_SEARCH_JOB, [order], nextSearchAt);
  return null;
}

async function handleOrderEvent(transaction: Context, orderId: string): Promise<Instant | null> {
  return matchOrder(transaction, await lockOrder(transaction, orderId));
}

async function repeatSearch(transaction: Context, orderId: string): Promise<Instant | null> {
  const deadline = await matchOrder(transaction, await lockOrder(transaction, orderId));
  return deadline && addMs(transaction.clock.now(), SEARCH_INTERVAL);
}

/** Offers the vehicle one waiting order per run, because an order is locked before a vehicle. */
async function fillVacancy(transaction: Context, vehicleId: string): Promise<Instant | null> {
  const [vehicle] = await loadVehicles(transaction, [vehicleId]);
  const orderId = vehicle && (await findWaitingOrderId(transaction, vehicle));
  if (!orderId) {
    const hasNewVacancy = await updateVacancies(transaction, [vehicleId]);
    // This run and a concurrent search miss each other's uncommitted rows, so the job runs again.
    return hasNewVacancy ? addMs(transaction.clock.now(), SECOND) : null;
  }

  const order = await lockOrder(transaction, orderId);
  await matchOrder(transaction, order, (_, { excludedVehicleIds }) =>
    difference([vehicleId], excludedVehicleIds),
  );
  return transaction.clock.now();
}

export const matchingTasks: Task[] = [
  defineTenantJob(MATCH_ORDER_JOB, handleOrderEvent),
  defineTenantJob(FILL_VACANCY_JOB, fillVacancy, { maxDutyCycle: BACKGROUND_DUTY_CYCLE }),
  defineTenantJob(START_MATCHING_JOB, startMatching, { concurrency: 2 }),
  defineTenantJob(REPEAT_SEARCH_JOB, repeatSearch, { maxDutyCycle: BACKGROUND_DUTY_CYCLE }),
];
