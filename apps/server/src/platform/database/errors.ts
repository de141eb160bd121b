import { ApiError } from '@coldchain/contract';
import pg from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';
const CHECK_VIOLATION_SQLSTATE = '23514';
/** SQLSTATE prefixes of the failures that a retry on another connection can resolve. */
const TRANSIENT_SQLSTATES = [
  '08', // connection_exception
  '0A000', // feature_not_supported: a migration changed the columns of a prepared statement
  '25006', // read_only_sql_transaction: the primary became a standby
  '25P03', // idle_in_transaction_session_timeout
  '40', // transaction_rollback, which includes deadlock_detected
  '53', // insufficient_resources
  '57', // operator_intervention, which includes statement_timeout
];

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_SQLSTATE;
}

/** Also raised for a row that fits no partition of its table. */
export function isCheckViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === CHECK_VIOLATION_SQLSTATE;
}

export function hasTransientSqlstate(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    TRANSIENT_SQLSTATES.some((prefix) => error.code?.startsWith(prefix))
  );
}

const failedClients = new WeakSet<pg.PoolClient>();

/** Call once for each new `client`. An `error` event with no listener would end the process. */
export function watchConnection(client: pg.PoolClient): void {
  client.on('error', () => failedClients.add(client));
}

/** On `query_timeout`, the driver destroys the socket and rejects before it emits `error`. */
export function isConnectionLost(client: pg.PoolClient): boolean {
  return failedClients.has(client) || client.connection.stream.destroyed;
}

export function throwUnavailable(cause: unknown): never {
  throw Object.assign(new ApiError('unavailable', 'The database is unavailable'), { cause });
}
