import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import mapValues from 'lodash/mapValues';
import pg from 'pg';

import { MIGRATIONS } from '../../migrations';
import { CONNECTION_TIMEOUT_MS } from './connect';

function toMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

/** Kysely's migrator holds an advisory lock, so processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: () => Promise.resolve(mapValues(MIGRATIONS, toMigration)) };

  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  if (error) throw new Error('Database migration failed', { cause: error });
}
