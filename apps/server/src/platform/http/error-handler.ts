import { ApiError, HTTP_STATUS_BY_ERROR, type ErrorBody } from '@coldchain/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

type HttpError = Error & { statusCode?: number };

function toApiError(error: HttpError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError(
      'payload_too_large',
      `Body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return new ApiError('internal', 'Internal server error');
}

export function sendError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toApiError(error, request);
  if (code === 'internal') request.log.error({ err: error }, 'Request failed');
  if (code === 'unavailable') request.log.warn({ err: error }, 'Dependency unavailable');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);

  const body: ErrorBody = { error: { code, message, details } };
  reply.code(HTTP_STATUS_BY_ERROR[code]).type('application/json').send(body);
}
