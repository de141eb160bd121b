import { once } from 'node:events';
import { dirname, join } from 'node:path';

import { createApiClient, LIVE_PATH } from '@coldchain/contract';
import { connectTerminal } from '@coldchain/dev-server';
import { describe, expect } from 'vitest';
import WebSocket from 'ws';

import { createPorts } from '../src/create-ports';
import { parseEnvironment } from '../src/environment/environment';
import { createLoggerOptions } from '../src/logging/logger-options';
import { startServer } from '../src/start-server';
import { DRIVING_PATH, SEARCH_PATH } from './fakes/baidu-maps';
import { connectClient, runDuringOutage, runWhileReadOnly } from './support/database';
import { test as baseTest } from './support/fixtures';
import { INDEX_HTML, SCRIPT_PATH, SCRIPT_TEXT } from './support/release';
import { bookOrder, createCarrierWithVehicle, PHONE, signInShipper } from './support/scenarios';
import { POLL_OPTIONS } from './support/server-process';

/** Runs the server in the test's process, which starts faster than a new one. */
const test = baseTest.extend({
  async startInProcess({ variables, bundlePath }, use) {
    let server;
    await use(async (overrides) => {
      const logEntries = [];
      const environment = parseEnvironment({ ...variables, ...overrides });
      server = await startServer(environment, {
        ports: createPorts(environment),
        logger: {
          ...createLoggerOptions('info', []),
          stream: { write: (line) => logEntries.push(JSON.parse(line)) },
        },
        webDirectory: join(dirname(bundlePath), 'web'),
      });
      const createClient = (token) =>
        createApiClient({ baseUrl: server.url, getToken: () => token });
      return { ...server, logEntries, createClient };
    });
    await server?.close();
  },
  server: async ({ startInProcess }, use) => use(await startInProcess({ METRICS_PORT: '0' })),
});

async function fetchPath(server, path, headers = {}) {
  const response = await fetch(server.url + path, { headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: await response.text(),
  };
}

async function fetchMetrics({ metricsUrl }) {
  return (await fetchPath({ url: metricsUrl }, '/metrics')).body;
}

describe('web app', () => {
  test('serves a hashed file precompressed and cacheable for a year', async ({ server }) => {
    for (const encoding of ['br', 'gzip']) {
      expect(await fetchPath(server, SCRIPT_PATH, { 'accept-encoding': encoding })).toMatchObject({
        body: SCRIPT_TEXT,
        headers: {
          'content-encoding': encoding,
          'cache-control': 'public, max-age=31536000, immutable',
          vary: 'accept-encoding',
        },
      });
    }
  });

  test('requires revalidation of index.html at every URL that serves it', async ({ server }) => {
    for (const path of ['/', '/index.html', '/orders/1', SCRIPT_PATH.replace('index', 'missing')]) {
      expect(await fetchPath(server, path, { accept: 'text/html' })).toMatchObject({
        body: INDEX_HTML,
        headers: { 'cache-control': 'no-cache', 'content-type': 'text/html; charset=utf-8' },
      });
    }
  });

  test('sets security headers that keep the origin in the Referer', async ({ server }) => {
    expect((await fetchPath(server, '/')).headers).toMatchObject({
      'referrer-policy': 'strict-origin',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("base-uri 'self'"),
    });
  });

  test('serves the map page, which only the app can frame', async ({ server }) => {
    const { body, headers } = await fetchPath(server, '/map.html');

    expect(body).toContain('api.map.baidu.com');
    expect(headers['content-security-policy']).toContain(
      'frame-ancestors https://freight.example;',
    );
  });
});

test.for([
  ['', '203.0.113.7'],
  ['none', '127.0.0.1'],
  ['10.0.0.0/8', '127.0.0.1'],
  ['10.0.0.0/8, 127.0.0.1', '203.0.113.7'],
])(
  'with TRUSTED_PROXIES "%s" the client address is %s',
  async ([proxies, expected], { startInProcess }) => {
    const server = await startInProcess({ TRUSTED_PROXIES: proxies });

    await fetchPath(server, '/v1/me', { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' });

    await expect
      .poll(() => server.logEntries.find(({ route }) => route === '/v1/me'))
      .toMatchObject({ clientAddress: expected });
  },
);

test.for(['SMS_CODES_PER_DAY', 'SMS_CODES_PER_ADDRESS_HOUR'])(
  'with %s=1 a second code is refused',
  async (name, { startInProcess, aliyun }) => {
    const server = await startInProcess({ [name]: '1' });
    await signInShipper(server, aliyun);

    const request = server.createClient().sendSignInCode({ body: { phone: '13900000002' } });

    await expect(request).rejects.toMatchObject({ code: 'rate_limited' });
  },
);

test('books on an estimated distance when Baidu fails', async ({ server, aliyun, baidu }) => {
  const quotaExceeded = { status: 302, message: '天配额超限，限制访问' };
  baidu.setReply(SEARCH_PATH, quotaExceeded);
  baidu.setReply(DRIVING_PATH, quotaExceeded);
  const shipper = await signInShipper(server, aliyun);

  const search = shipper.api.searchPlaces({ query: { text: '冷库' } });
  await expect(search).rejects.toMatchObject({ code: 'unavailable' });

  expect(await bookOrder(shipper)).toMatchObject({
    status: 'pending_match',
    // 111.2 km × 1.3
    distanceKm: 144.6,
    distanceEstimated: true,
  });
});

test('redacts the request that an SDK error quotes', async ({ startInProcess }) => {
  const server = await startInProcess({ ALIYUN_ACCESS_KEY_SECRET: 'incorrect' });

  const request = server.createClient().sendSignInCode({ body: { phone: PHONE } });
  await expect(request).rejects.toMatchObject({ code: 'unavailable' });

  const { err } = server.logEntries.find(({ msg }) => msg === 'External service call failed');
  expect(err.code).toBe('SignatureDoesNotMatch');
  expect(err.message).toContain('TemplateParam=[redacted]');
  expect(JSON.stringify(server.logEntries)).not.toContain(PHONE);
});

test.for([
  ['down', runDuringOutage, '{"database":false,"listener":false}'],
  ['read-only', runWhileReadOnly, '{"database":false,"listener":true}'],
])(
  '/ready fails only while the database is %s',
  async ([, runWithFault, body], { server, databaseUrl }) => {
    const pollReadiness = () => expect.poll(() => fetchPath(server, '/ready'), POLL_OPTIONS);

    await runWithFault(databaseUrl, async () => {
      await pollReadiness().toMatchObject({ status: 503, body });
    });

    await pollReadiness().toMatchObject({ status: 200, body: '{"database":true,"listener":true}' });
  },
);

describe('metrics', () => {
  test('are not served on the public port', async ({ server }) => {
    expect((await fetchPath(server, '/metrics')).status).toBe(404);
  });

  test('label request durations with the route pattern', async ({ server }) => {
    await fetchPath(server, '/v1/orders/1');
    await fetchPath(server, '/v1/orders/2');

    expect(await fetchMetrics(server)).toContain(
      'coldchain_http_request_duration_seconds_count{method="GET",route="/v1/orders/:orderId",status="401"} 2\n',
    );
  });

  test("count the day's codes", async ({ server, aliyun }) => {
    await signInShipper(server, aliyun);

    expect(await fetchMetrics(server)).toContain('coldchain_sms_codes_today 1\n');
  });

  test("count the last hour's alert SMS by status", async ({ server, databaseUrl }) => {
    const client = await connectClient(databaseUrl);
    await client.query(`
      insert into alert_sms (phone, is_out_of_band, status, sent_at, expires_at)
      select '${PHONE}', true, 'failed', sent_at, now() + interval '1 day'
      from unnest(array[now(), now() - interval '2 hours']) as sent_at
    `);
    await client.end();

    expect(await fetchMetrics(server)).toContain('coldchain_recent_alert_sms{status="failed"} 1\n');
  });

  test('count rejected rows by code', async ({ server }) => {
    const { api } = await createCarrierWithVehicle(server);

    await api.ingestReadings({ body: { readings: [null, {}] } });

    expect(await fetchMetrics(server)).toContain(
      'coldchain_rejected_rows_total{code="invalid_row"} 2\n',
    );
  });

  test('count open sockets', async ({ server }) => {
    await once(new WebSocket(server.url + LIVE_PATH), 'open');

    expect(await fetchMetrics(server)).toContain('coldchain_live_sockets 1\n');
  });

  test('report the backlog while background work is blocked', async ({ server, databaseUrl }) => {
    const client = await connectClient(databaseUrl);
    await client.query(`
      create function refuse_write() returns trigger language plpgsql as 'begin raise ''blocked''; end';
      create trigger blocked before delete on detection_queue execute function refuse_write();

      insert into jobs (kind, subject_id, run_at, failure_count) values
        ('example', 'overdue', now() - interval '1 hour', 0),
        ('example', 'overdue and failing', now() - interval '1 hour', 3),
        ('example', 'scheduled', now() + interval '1 hour', 0);
      insert into abandoned_jobs (kind, subject_id, failure_count, abandoned_at)
        values ('example', 'abandoned', 1, now());
      insert into detection_queue (sensor_keys, times_ms, may_start_run)
        values ('{1,2,3}', '{0,0,0}', '{t,t,t}');
    `);
    await client.end();

    const metrics = await fetchMetrics(server);

    expect(metrics).toContain('coldchain_overdue_jobs{kind="example"} 2\n');
    expect(metrics).toContain('coldchain_failing_jobs{kind="example"} 1\n');
    expect(metrics).toContain('coldchain_abandoned_jobs{kind="example"} 1\n');
    expect(metrics).toContain('coldchain_detection_queue_readings 3\n');
  });

  test('report an outage instead of an empty queue', async ({ server, databaseUrl }) => {
    const metrics = await runDuringOutage(databaseUrl, () => fetchMetrics(server));

    expect(metrics).toContain('coldchain_dependency_up{dependency="database"} 0\n');
    expect(metrics).not.toMatch(/^coldchain_detection_queue_readings/m);
  });
});

describe('terminal gateway', () => {
  test('does not listen without JT808_PORT', ({ server }) => {
    expect(server.gatewayAddress).toBeUndefined();
  });

  test('counts its connections and refusals', async ({ startInProcess }) => {
    const server = await startInProcess({ METRICS_PORT: '0', JT808_PORT: '0' });
    const client = await connectTerminal(server.gatewayAddress, { terminalId: PHONE });

    await expect(client.sendRegistration()).rejects.toThrow('result 4');

    const metrics = await fetchMetrics(server);
    expect(metrics).toContain('coldchain_terminal_connections{state="unauthenticated"} 1\n');
    expect(metrics).toContain('coldchain_terminal_problems_total{kind="unknown_terminal"} 1\n');
  });
});
