import type { Instant } from '@coldchain/domain';
import type { FastifyBaseLogger } from 'fastify';
import {
  CamelCasePlugin,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import pg from 'pg';

import type { Clock } from '../../ports';
import type { Actor } from '../actor';
import { watchConnection } from './errors';
import { buildBeginSql, RESTRICT_SESSION_SQL, type Scope } from './scope';
import { createScopedDriver } from './scoped-driver';
import type { Database } from './tables';

const DEFAULT_MAX_POOL_SIZE = 16;
export const CONNECTION_TIMEOUT_MS = 5000;
/** Enforced by PostgreSQL, which cancels the statement and keeps the connection usable. */
const STATEMENT_TIMEOUT_MS = 12_000;
/** Enforced by the client, for a database that has stopped answering. */
const QUERY_TIMEOUT_MS = 15_000;
/** Releases the locks of a process that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** The pool awaits `onConnect`, which its declared type does not show. */
type PoolConfig = Omit<pg.PoolConfig, 'onConnect'> & { onConnect: typeof initializeSession };

/** Compilation is synchronous, so all database handles can share one compiler. */
const queryCompiler = new PostgresQueryCompiler();
/** Converts column names only. The keys of a JSON value are data. */
const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

/** In a UTC session, `2027-01-08 02:00:00.5+00` only needs reformatting, which is much faster. */
function parseInstant(text: string): Instant {
  if (!text.endsWith('+00')) return new Date(text).toISOString();

  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(INT8, 'text', Number);
  parsers.setTypeParser(TIMESTAMPTZ, 'text', parseInstant);
  return parsers;
}

/**
 * Uses statements, because PgBouncer refuses these settings as startup parameters. The planner
 * overestimates lateral index lookups, and JIT would spend 100 ms compiling a query that runs in 2 ms.
 */
async function initializeSession(client: pg.ClientBase): Promise<void> {
  await client.query(`
    set statement_timeout = ${STATEMENT_TIMEOUT_MS};
    set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS};
    set jit = off;
    ${RESTRICT_SESSION_SQL}
  `);
}

function createDatabase(pool: pg.Pool, clock: Clock, scope: Scope): Database {
  return new Kysely({
    plugins: [camelCasePlugin],
    dialect: {
      createDriver: () => createScopedDriver(pool, () => buildBeginSql(scope, clock.now())),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => queryCompiler,
    },
  });
}

export function createPool(
  databaseUrl: string,
  log: FastifyBaseLogger,
  maxPoolSize = DEFAULT_MAX_POOL_SIZE,
): pg.Pool {
  const config: PoolConfig = {
    connectionString: databaseUrl,
    max: maxPoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    types: createTypeParsers(),
    onConnect: initializeSession,
  };
  const pool = new pg.Pool(config);
  // An `error` event with no listener would end the process. The pool discards the client itself.
  pool.on('error', (error) => log.warn({ err: error }, 'Idle database connection lost'));
  pool.on('connect', watchConnection);
  return pool;
}

export interface DatabaseHandles {
  /** Returns a handle that reaches every row, and whose changes are attributed to `actor`. */
  getOwnerDb: (actor: Actor) => Database;
  /**
   * Returns a handle that reaches the rows of `accountId` if `userId` is its member, and otherwise
   * none of them. `accountId` defaults to the user's first account.
   */
  getShipperDb: (userId: string, accountId?: string) => Database;
}

export function createDatabaseHandles(pool: pg.Pool, clock: Clock): DatabaseHandles {
  return {
    getOwnerDb: (actor) => createDatabase(pool, clock, { access: 'owner', actor }),
    getShipperDb: (userId, accountId = userId) =>
      createDatabase(pool, clock, {
        access: { userId, accountId },
        actor: { kind: 'member', id: userId },
      }),
  };
}
