import type { FastifyRequest } from 'fastify';
import pick from 'lodash/pick';
import pino, { type LoggerOptions } from 'pino';

import { redactLogLine } from './redact';

/** An allowlist: PostgreSQL's `detail` and `where` quote rows, and SDK errors carry raw replies. */
const LOGGED_ERROR_FIELDS = ['message', 'stack', 'code', 'table', 'column', 'constraint'];
const MAX_CAUSE_DEPTH = 4;

function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { message: String(error) };

  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.name,
    ...pick(error, LOGGED_ERROR_FIELDS),
    ...(hasCause && { cause: serializeError(error.cause, depth + 1) }),
  };
}

/** One JSON object per line, without `secrets`, tokens, SMS codes or whole phone numbers. */
export function createLoggerOptions(level: string, secrets: readonly string[]): LoggerOptions {
  return {
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: {
      err: (error: unknown) => serializeError(error),
      // Fastify's default logs the URL, which can hold a token or search text.
      req: ({ method }: FastifyRequest) => ({ method }),
    },
    hooks: { streamWrite: (line) => redactLogLine(line, secrets) },
  };
}
