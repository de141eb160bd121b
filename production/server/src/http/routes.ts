import type { FastifyRequest } from 'fastify';

export const READINESS_ROUTE = '/ready';
/** Registered by @fastify/static. */
export const STATIC_FILES_ROUTE = '/*';

/** The route's pattern. Unlike the URL, it holds no user data and has few distinct values. */
export function getRouteLabel(request: FastifyRequest): string {
  return request.routeOptions.url ?? 'unmatched';
}
