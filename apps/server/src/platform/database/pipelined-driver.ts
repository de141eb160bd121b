import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import castArray from 'lodash/castArray';
import pg from 'pg';

import { toCamelCaseRows } from './camel-case';
import { isTransientError, throwUnavailable } from './errors';
import { buildShipperScopeSql, createScopedQuery } from './shipper-scope';

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 40;

type ArrayResult = pg.QueryArrayResult<unknown[]>;

const statementNames = new Map<string, string>();

/** Multi-row inserts vary in length and migrations have no parameters, so neither is prepared. */
function getStatementName({ sql, parameters }: CompiledQuery): string | undefined {
  const isReusable = parameters.length > 0 && parameters.length <= MAX_PREPARED_PARAMETERS;
  if (isReusable && !statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

class PipelinedConnection implements DatabaseConnection {
  private isInTransaction = false;
  private shouldDiscardClient = false;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly shipperId?: string,
  ) {}

  async beginTransaction(): Promise<void> {
    this.isInTransaction = true;
    const scopeSql = this.shipperId === undefined ? '' : buildShipperScopeSql(this.shipperId);
    await this.client.query(`begin; ${scopeSql}`).catch(this.rethrowError);
  }

  async endTransaction(command: 'commit' | 'rollback'): Promise<void> {
    this.isInTransaction = false;
    const result = await this.client.query(command).catch(this.rethrowError);

    // PostgreSQL answers COMMIT of an aborted transaction with ROLLBACK, not with an error.
    if (command === 'commit' && result.command === 'ROLLBACK') {
      throw new Error('The transaction was rolled back because one of its statements failed');
    }
  }

  release(): void {
    this.client.release(this.shouldDiscardClient);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const result = await this.sendQuery(query).catch(this.rethrowError);
    return {
      rows: toCamelCaseRows(result) as Row[],
      numAffectedRows: BigInt(result.rowCount ?? 0),
    };
  }

  streamQuery(): never {
    throw new Error('Cursors are not supported in pipeline mode; use keyset pagination');
  }

  private sendQuery(compiledQuery: CompiledQuery): Promise<ArrayResult> {
    const config: pg.QueryArrayConfig<unknown[]> = {
      name: getStatementName(compiledQuery),
      text: compiledQuery.sql,
      values: [...compiledQuery.parameters],
      rowMode: 'array',
    };

    return new Promise((resolve, reject) => {
      function settle(error: Error | undefined, results: ArrayResult | ArrayResult[]): void {
        if (error) reject(error);
        else resolve(castArray(results).at(-1) as ArrayResult);
      }
      const query =
        this.shipperId === undefined || this.isInTransaction
          ? new pg.Query(config, settle)
          : createScopedQuery(this.shipperId, config, settle);

      const { stream } = this.client.connection;
      stream.cork();
      this.client.query(query);
      stream.uncork();
    });
  }

  private readonly rethrowError = (error: Error): never => {
    // The driver's stack trace ends at the socket. This one leads to the caller.
    Error.captureStackTrace(error);
    if (!isTransientError(error)) throw error;

    this.shouldDiscardClient = true;
    return throwUnavailable(error);
  };
}

/**
 * A Kysely driver that prepares statements and reports transient failures as `unavailable`. With
 * `shipperId`, every query runs under that shipper's row-level security.
 */
export function createPipelinedDriver(pool: pg.Pool, shipperId?: string): Driver {
  return {
    init: () => Promise.resolve(),
    destroy: () => pool.end(),
    acquireConnection: async () =>
      new PipelinedConnection(await pool.connect().catch(throwUnavailable), shipperId),
    releaseConnection: (connection: PipelinedConnection) => Promise.resolve(connection.release()),
    beginTransaction: (connection: PipelinedConnection) => connection.beginTransaction(),
    commitTransaction: (connection: PipelinedConnection) => connection.endTransaction('commit'),
    rollbackTransaction: (connection: PipelinedConnection) => connection.endTransaction('rollback'),
  };
}
