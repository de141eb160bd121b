import { ApiError } from '@coldchain/contract';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 40;
/** SQLSTATE prefixes of the failures that a retry can resolve. */
const TRANSIENT_SQLSTATES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction: the primary became a standby
  '25P03', // idle_in_transaction_session_timeout
  '40', // transaction_rollback, which includes deadlock_detected
  '53', // insufficient_resources
  '57', // operator_intervention, which includes statement_timeout
];

const statementNames = new Map<string, string>();

/** Multi-row inserts vary in length and migrations have no parameters, so neither is prepared. */
function getStatementName({ sql, parameters }: CompiledQuery): string | undefined {
  const isReusable = parameters.length > 0 && parameters.length <= MAX_PREPARED_PARAMETERS;
  if (isReusable && !statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

function throwUnavailable(cause: unknown): never {
  throw Object.assign(new ApiError('unavailable', 'The database is unavailable'), { cause });
}

function isTransientError(error: unknown): boolean {
  if (!(error instanceof pg.DatabaseError)) return true;
  return TRANSIENT_SQLSTATES.some((prefix) => error.code?.startsWith(prefix));
}

class PipelinedConnection implements DatabaseConnection {
  private isInTransaction = false;
  private shouldDiscardClient = false;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly transactionSetupSql = '',
  ) {}

  async beginTransaction(): Promise<void> {
    this.isInTransaction = true;
    await this.sendQuery({ text: `begin; ${this.transactionSetupSql}` });
  }

  async endTransaction(command: 'commit' | 'rollback'): Promise<void> {
    this.isInTransaction = false;
    const result = await this.sendQuery({ text: command });

    // PostgreSQL answers COMMIT of an aborted transaction with ROLLBACK, not with an error.
    if (command === 'commit' && result.command === 'ROLLBACK') {
      throw new Error('The transaction was rolled back because one of its statements failed');
    }
  }

  release(): void {
    this.client.release(this.shouldDiscardClient);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const needsTransaction = this.transactionSetupSql !== '' && !this.isInTransaction;

    // All three leave in one write, before any reply is read.
    this.client.connection.stream.cork();
    const results = Promise.all([
      needsTransaction && this.beginTransaction(),
      this.sendQuery({
        name: getStatementName(query),
        text: query.sql,
        values: [...query.parameters],
      }),
      needsTransaction && this.endTransaction('commit'),
    ]);
    this.client.connection.stream.uncork();

    const [, { rows, rowCount }] = await results;
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Cursors are not supported in pipeline mode; use keyset pagination');
  }

  private async sendQuery(query: pg.QueryConfig): Promise<pg.QueryResult> {
    try {
      return await this.client.query(query);
    } catch (error) {
      if (!isTransientError(error)) throw error;
      this.shouldDiscardClient = true;
      return throwUnavailable(error);
    }
  }
}

/**
 * A Kysely driver that prepares statements and reports transient failures as `unavailable`. With
 * `transactionSetupSql`, every query runs in a transaction that starts with that SQL.
 */
export function createPipelinedDriver(pool: pg.Pool, transactionSetupSql?: string): Driver {
  return {
    init: () => Promise.resolve(),
    destroy: () => pool.end(),
    acquireConnection: async () =>
      new PipelinedConnection(await pool.connect().catch(throwUnavailable), transactionSetupSql),
    releaseConnection: (connection: PipelinedConnection) => Promise.resolve(connection.release()),
    beginTransaction: (connection: PipelinedConnection) => connection.beginTransaction(),
    commitTransaction: (connection: PipelinedConnection) => connection.endTransaction('commit'),
    rollbackTransaction: (connection: PipelinedConnection) => connection.endTransaction('rollback'),
  };
}
