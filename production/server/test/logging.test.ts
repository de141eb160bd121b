import fastify from 'fastify';
import pino from 'pino';
import { describe, expect } from 'vitest';

import { createLoggerOptions } from '../src/logging/logger-options';
import { registerRequestLog } from '../src/logging/request-log';
import { connectClient } from './support/database';
import { test } from './support/fixtures';

function createRecordingLogger() {
  const entries = [];
  const log = pino(createLoggerOptions('info', ['configured-key']), {
    write: (line) => entries.push(JSON.parse(line)),
  });
  return { log, entries };
}

function writeLogEntry(...logArguments) {
  const { log, entries } = createRecordingLogger();
  log.error(...logArguments);
  return entries[0];
}

describe('redaction', () => {
  test.for([
    ['Sent to 13912345678.', 'Sent to 139****5678.'],
    ['手机号+8613912345678无效', '手机号+139****5678无效'],
    ['Sent to 139-1234-5678', 'Sent to 139****5678'],
    ['Params {"code":"042517"}', 'Params {"code":"[redacted]"}'],
    ['Signed %22code%22%3A%22042517%22', 'Signed "code":"[redacted]"'],
    ['Signed %252213912345678%2522', 'Signed "139****5678"'],
    ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln', 'Bearer [redacted]'],
    ['Key carrier_q3Zr8-LmX0aB_7cDe9FgH2iJk4LmN6oP', 'Key [redacted]'],
    ['Key configured-key refused', 'Key [redacted] refused'],
    ['GET /place?ak=abc&sn=def failed', 'GET /place?ak=[redacted]&sn=[redacted] failed'],
    ['postgresql://app:p@ss%2Fword@db/name', 'postgresql://[redacted]@db/name'],
  ])('logs "%s" as "%s"', ([message, expected]) => {
    expect(writeLogEntry(message).msg).toBe(expected);
  });

  test.for([
    'Order 3f2b8c1e-7a4d-4e9b-b6c5-0d1e2f3a4b5c not found',
    'violates constraint "alerted_excursions_account_id_order_id_fkey"',
    'Aliyun SMS refused verification_code with isv.BUSINESS_LIMIT_CONTROL',
  ])('leaves "%s" unchanged', (message) => {
    expect(writeLogEntry(message).msg).toBe(message);
  });

  test('redacts nested fields', () => {
    const entry = writeLogEntry({ input: { phones: ['13912345678'], sessionToken: 'abc' } });

    expect(entry.input).toEqual({ phones: ['139****5678'], sessionToken: '[redacted]' });
  });

  test("redacts the message and the stack of an error's cause", () => {
    const { err } = writeLogEntry({
      err: new Error('Failed', { cause: new Error('13912345678') }),
    });

    expect(err.cause.message).toBe('139****5678');
    expect(err.cause.stack).toMatch(/^Error: 139\*{4}5678\n/);
  });

  test('omits the row that a PostgreSQL error quotes', async ({ databaseUrl }) => {
    const client = await connectClient(databaseUrl);
    const error = await client
      .query(
        `create table contacts (name text unique); insert into contacts values ('张三'), ('张三')`,
      )
      .catch((caught) => caught);
    await client.end();
    expect(error.detail).toContain('张三');

    const entry = writeLogEntry({ err: error });

    expect(entry.err).toMatchObject({ code: '23505', constraint: 'contacts_name_key' });
    expect(JSON.stringify(entry)).not.toContain('张三');
  });
});

describe('request log', () => {
  const TELEMETRY_ROUTE = { route: '/v1/carrier/readings' };

  async function logRequest({ method = 'POST', route, url = route, statusCode }) {
    const { log, entries } = createRecordingLogger();
    const http = fastify({ loggerInstance: log });
    http.all(route, (_request, reply) => reply.code(statusCode).send());
    registerRequestLog(http);

    await http.inject({ method, url });
    return entries.filter(({ msg }) => msg === 'Request completed');
  }

  test.for([
    [200, 0],
    [404, 1],
  ])('a GET with status %i gives %i entries', async ([statusCode, expectedCount]) => {
    const entries = await logRequest({ method: 'GET', route: '/v1/orders', statusCode });

    expect(entries).toHaveLength(expectedCount);
  });

  test('records the route pattern instead of the URL', async () => {
    const entries = await logRequest({
      route: '/v1/links/:id',
      url: '/v1/links/private-id',
      statusCode: 200,
    });

    expect(entries).toMatchObject([{ method: 'POST', route: '/v1/links/:id', statusCode: 200 }]);
    expect(JSON.stringify(entries)).not.toContain('private-id');
  });

  test('omits an accepted telemetry request', async () => {
    expect(await logRequest({ ...TELEMETRY_ROUTE, statusCode: 200 })).toEqual([]);
  });

  test('records a refused telemetry request', async () => {
    expect(await logRequest({ ...TELEMETRY_ROUTE, statusCode: 401 })).toHaveLength(1);
  });
});
