import { REJECTED_ROW_TOPIC, TERMINAL_PROBLEM_TOPIC, type Server } from '@coldchain/server';
import fastify, { type FastifyInstance } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import { checkDependencies } from './http/readiness';
import { getRouteLabel } from './http/routes';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

interface QueueGauge {
  name: string;
  help: string;
  labelNames: string[];
  /** Returns one row per series: `value`, and a column for each label. */
  query: RawBuilder<{ value: number }>;
}

const QUEUE_GAUGES: QueueGauge[] = [
  {
    name: 'coldchain_overdue_jobs',
    help: 'Jobs that have been due for more than 10 seconds',
    labelNames: ['kind'],
    query: sql`
      select kind, count(*) filter (where run_at < now() - interval '10 seconds') as value
      from jobs group by kind
    `,
  },
  {
    name: 'coldchain_failing_jobs',
    help: 'Jobs whose last attempt failed',
    labelNames: ['kind'],
    query: sql`
      select kind, count(*) filter (where failure_count > 0) as value from jobs group by kind
    `,
  },
  {
    name: 'coldchain_abandoned_jobs',
    help: 'Jobs that are no longer retried',
    labelNames: ['kind'],
    query: sql`select kind, count(*) as value from abandoned_jobs group by kind`,
  },
  {
    name: 'coldchain_detection_queue_readings',
    help: 'Stored readings that excursion detection has not processed yet',
    labelNames: [],
    query: sql`select coalesce(sum(reading_count), 0) as value from detection_queue`,
  },
  {
    name: 'coldchain_recent_alert_sms',
    help: 'Alert SMS of the last hour, by delivery status',
    labelNames: ['status'],
    query: sql`
      select status, count(*) as value from alert_sms
      where sent_at > now() - interval '1 hour' group by status
    `,
  },
  {
    name: 'coldchain_recent_alert_calls',
    help: 'Alert calls of the last hour, by status',
    labelNames: ['status'],
    query: sql`
      select status, count(*) as value from alert_calls
      where sent_at > now() - interval '1 hour' group by status
    `,
  },
  {
    name: 'coldchain_overdue_sensor_checks',
    help: 'Checks for silent and suspect sensors that have been due for more than 10 seconds',
    labelNames: [],
    query: sql`select count(*) as value from sensor_checks where due_at < now() - interval '10 seconds'`,
  },
  {
    name: 'coldchain_sms_codes_today',
    help: 'Verification codes sent since midnight in China',
    labelNames: [],
    query: sql`
      select coalesce(sum(hit_count), 0) as value from daily_counts
      where key = 'sms-codes' and expires_at > now()
    `,
  },
];

function registerRequestMetrics(http: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'coldchain_http_request_duration_seconds',
    help: 'Time from receiving a request to sending its response',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  http.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const labels = { method: request.method, route: getRouteLabel(request), status: statusCode };
    durations.observe(labels, elapsedTime / 1000);
    done();
  });
}

function registerIngestMetrics({ context }: Server, registry: Registry): void {
  const rejectedRows = new Counter({
    name: 'coldchain_rejected_rows_total',
    help: 'Readings and positions that were not stored',
    labelNames: ['code'],
    registers: [registry],
  });
  context.bus.subscribe(REJECTED_ROW_TOPIC, (code) => rejectedRows.inc({ code }));
}

function registerTerminalMetrics({ context, terminalGateway }: Server, registry: Registry): void {
  new Gauge({
    name: 'coldchain_terminal_connections',
    help: 'Open JT/T 808 connections',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      for (const [state, count] of Object.entries(terminalGateway.countConnections())) {
        this.set({ state }, count);
      }
    },
  });

  const problems = new Counter({
    name: 'coldchain_terminal_problems_total',
    help: 'JT/T 808 messages that were refused, and connections that the gateway closed',
    labelNames: ['kind'],
    registers: [registry],
  });
  context.bus.subscribe(TERMINAL_PROBLEM_TOPIC, (kind) => problems.inc({ kind }));
}

function registerConnectionMetrics(server: Server, registry: Registry): void {
  new Gauge({
    name: 'coldchain_live_sockets',
    help: 'Open WebSocket connections',
    registers: [registry],
    collect() {
      this.set(server.http.websocketServer.clients.size);
    },
  });

  new Gauge({
    name: 'coldchain_dependency_up',
    help: 'The checks of /ready: 1 if passing, otherwise 0',
    labelNames: ['dependency'],
    registers: [registry],
    async collect() {
      for (const [dependency, isUp] of Object.entries(await checkDependencies(server))) {
        this.set({ dependency }, Number(isUp));
      }
    },
  });
}

/** If `query` fails, the gauge has no series and the scrape still returns the other metrics. */
function registerQueueGauge(
  { context }: Server,
  registry: Registry,
  { query, ...definition }: QueueGauge,
): void {
  new Gauge({
    ...definition,
    registers: [registry],
    async collect() {
      const { rows } = await query.execute(context.db).catch((error: unknown) => {
        context.log.warn({ err: error, metric: definition.name }, 'Metric query failed');
        return { rows: [] };
      });

      this.reset();
      // `reset` leaves a gauge without labels at 0, which would read as an empty queue.
      this.remove({});
      for (const { value, ...labels } of rows) this.set(labels, value);
    },
  });
}

/** Instruments `server`. Returns a separate HTTP server, so that /metrics is not on the public port. */
export function createMetricsServer(server: Server): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerRequestMetrics(server.http, registry);
  registerIngestMetrics(server, registry);
  registerTerminalMetrics(server, registry);
  registerConnectionMetrics(server, registry);
  for (const gauge of QUEUE_GAUGES) registerQueueGauge(server, registry, gauge);

  const metricsServer = fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return metricsServer;
}
