import { ApiError } from '@coldchain/contract';
import type { FastifyRequest } from 'fastify';

/** Per endpoint and process. */
export const MAX_BACKLOG_BYTES = 32 * 1024 * 1024;
/** The approximate memory of a request besides its body. */
const REQUEST_OVERHEAD_BYTES = 8 * 1024;

type BacklogLimit = <Result>(
  request: FastifyRequest,
  handle: () => Promise<Result>,
) => Promise<Result>;

/** A chunked body declares no length, so it counts as the largest that its route allows. */
export function getBodyBytes(request: FastifyRequest): number {
  if (request.headers['transfer-encoding']) return request.routeOptions.bodyLimit;
  return Number(request.headers['content-length'] ?? 0);
}

/**
 * Returns a function that runs `handle`, or throws `unavailable` while the requests in progress hold
 * `MAX_BACKLOG_BYTES`. A request counts until `handle` settles, even if its client has disconnected.
 */
export function createBacklogLimit(): BacklogLimit {
  let backlogBytes = 0;

  return async (request, handle) => {
    if (backlogBytes >= MAX_BACKLOG_BYTES) {
      throw new ApiError('unavailable', 'Too many requests to this endpoint are in progress', {
        retryAfterSeconds: 1,
      });
    }

    const requestBytes = getBodyBytes(request) + REQUEST_OVERHEAD_BYTES;
    backlogBytes += requestBytes;
    try {
      return await handle();
    } finally {
      backlogBytes -= requestBytes;
    }
  };
}
