import type { Endpoint } from '@coldchain/contract';
import type { FastifyReply } from 'fastify';
import type { KyselyPlugin } from 'kysely';

import type { Context } from '../context';
import { createEventLoopThrottle } from '../heavy-work/event-loop-throttle';
import { createFairQueue } from '../heavy-work/fair-queue';
import { getCallerKey } from './caller-key';
import { createCloseSignal } from './close-signal';

/** A caller runs one request at a time, so her slow query never blocks another caller's. */
const MAX_RUNNING_QUERY_REQUESTS = 2;
/** The subprocess runs one task at a time, so a second request would only hold its input in memory. */
const MAX_RUNNING_FILE_REQUESTS = 1;
const MAX_RUNNING_BATCH_REQUESTS = 2;

export interface EndpointsByWorkload {
  /** Endpoints that read many or large rows. */
  query: Endpoint[];
  /** Endpoints that decode or render a file in the subprocess. */
  file: Endpoint[];
  /** Endpoints that price or book many orders, and can wait long for the map provider. */
  batch: Endpoint[];
}

export interface WorkloadScheduler {
  /** Calls `handle` in the caller's turn, unless the client has disconnected by then. */
  scheduleHandler<Result>(
    reply: FastifyReply,
    handle: (context: Context) => Promise<Result>,
  ): Promise<Result>;
  /** Generates each chunk in a turn of its own, so a slow reader holds no capacity. */
  scheduleChunks(reply: FastifyReply, chunks: AsyncIterator<string>): AsyncIterable<string>;
}

/** Makes each query a point at which its request can be paused. */
function createThrottlePlugin(): KyselyPlugin {
  const throttleWork = createEventLoopThrottle();
  return {
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => throttleWork().then(() => result),
  };
}

function createScheduler(capacity: number, throttlePlugin: KyselyPlugin): WorkloadScheduler {
  const runInQueue = createFairQueue({ capacity, capacityPerCaller: 1 });

  return {
    scheduleHandler(reply, handle) {
      const { callerContext } = reply.request;
      const options = { callerKey: getCallerKey(reply.request), signal: createCloseSignal(reply) };
      const db = callerContext.db.withPlugin(throttlePlugin);
      return runInQueue(options, () => handle({ ...callerContext, db }));
    },

    async *scheduleChunks(reply, chunks) {
      const callerKey = getCallerKey(reply.request);
      const closeSignal = createCloseSignal(reply);

      while (!closeSignal.aborted) {
        const chunk = await runInQueue({ callerKey }, () => chunks.next());
        if (chunk.done) return;
        yield chunk.value;
      }
    },
  };
}

/** The endpoints of one workload share a scheduler. */
export function createWorkloadSchedulers(
  endpoints: EndpointsByWorkload,
): Map<Endpoint, WorkloadScheduler> {
  const throttlePlugin = createThrottlePlugin();
  const queryScheduler = createScheduler(MAX_RUNNING_QUERY_REQUESTS, throttlePlugin);
  const fileScheduler = createScheduler(MAX_RUNNING_FILE_REQUESTS, throttlePlugin);
  const batchScheduler = createScheduler(MAX_RUNNING_BATCH_REQUESTS, throttlePlugin);

  return new Map([
    ...endpoints.query.map((endpoint) => [endpoint, queryScheduler] as const),
    ...endpoints.file.map((endpoint) => [endpoint, fileScheduler] as const),
    ...endpoints.batch.map((endpoint) => [endpoint, batchScheduler] as const),
  ]);
}
