import { ApiError } from '@coldchain/contract';
import type { FastifyReply } from 'fastify';

/**
 * Aborts when the response has been sent or its client has disconnected. Fastify's `request.signal`
 * also aborts when a body has been read.
 */
export function createCloseSignal({
  raw: response,
  request: { socket },
}: FastifyReply): AbortSignal {
  const controller = new AbortController();

  function abortSignal(): void {
    socket.off('close', abortSignal);
    controller.abort(new ApiError('invalid_request', 'The client closed the connection'));
  }

  response.once('close', abortSignal);
  // A pipelined response that waits for the socket gets no `close` event of its own.
  socket.once('close', abortSignal);
  if (socket.destroyed) abortSignal();
  return controller.signal;
}
