import { ApiError } from '@coldchain/contract';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 40;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(?:08|53|57)/;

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

function rethrowQueryError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (isStatementError) throw error;
  return throwUnavailable(error);
}

class PipelinedConnection implements DatabaseConnection {
  private isInTransaction = false;

  constructor(
    readonly client: pg.PoolClient,
    private readonly transactionSetupSql = '',
  ) {}

  async beginTransaction(): Promise<void> {
    this.isInTransaction = true;
    await this.sendQuery({ text: `begin; ${this.transactionSetupSql}` });
  }

  async endTransaction(command: 'commit' | 'rollback'): Promise<void> {
    this.isInTransaction = false;
    await this.sendQuery({ text: command });
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const needsTransaction = this.transactionSetupSql !== '' && !this.isInTransaction;

    // In pipeline mode all three are written before any reply is read: one round trip.
    const [, { rows, rowCount }] = await Promise.all([
      needsTransaction && this.beginTransaction(),
      this.sendQuery({
        name: getStatementName(query),
        text: query.sql,
        values: [...query.parameters],
      }),
      needsTransaction && this.endTransaction('commit'),
    ]);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Cursors are not supported in pipeline mode; use keyset pagination');
  }

  private sendQuery(query: pg.QueryConfig): Promise<pg.QueryResult> {
    return this.client.query(query).catch(rethrowQueryError);
  }
}

/**
 * A Kysely driver that prepares statements and reports a lost connection as `unavailable`. With
 * `transactionSetupSql`, every query runs in a transaction that starts with that SQL.
 */
export function createPipelinedDriver(pool: pg.Pool, transactionSetupSql?: string): Driver {
  return {
    init: () => Promise.resolve(),
    destroy: () => pool.end(),
    acquireConnection: async () =>
      new PipelinedConnection(await pool.connect().catch(throwUnavailable), transactionSetupSql),
    releaseConnection: ({ client }: PipelinedConnection) => Promise.resolve(client.release()),
    beginTransaction: (connection: PipelinedConnection) => connection.beginTransaction(),
    commitTransaction: (connection: PipelinedConnection) => connection.endTransaction('commit'),
    rollbackTransaction: (connection: PipelinedConnection) => connection.endTransaction('rollback'),
  };
}
