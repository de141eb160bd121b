import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

import { UsageError } from './command';

/** Where Debian and Homebrew builds of PostgreSQL put their Unix socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Applies the defaults of libpq, which `pg` lacks: the Unix socket and the login name. */
function getDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL)
    return Object.assign(new URL(DATABASE_URL), { pathname: `/${databaseName}` }).href;

  const socketDirectory = SOCKET_DIRECTORIES.find((path) =>
    existsSync(`${path}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  const parameters = new URLSearchParams({ host, port: PGPORT, user: PGUSER });
  return `postgresql:///${databaseName}?${parameters.toString()}`;
}

function getMaintenanceUrl(): string {
  return process.env.DATABASE_URL || getDatabaseUrl(process.env.PGDATABASE ?? 'postgres');
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new UsageError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${message || code}\n` +
        'Start PostgreSQL 15 or later, then set PGHOST, PGPORT, PGUSER and PGPASSWORD (or ' +
        'DATABASE_URL) for a role with CREATEDB and CREATEROLE.',
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Returns `DATABASE_URL` if it is set. Otherwise creates `coldchain_dev` on first use. */
export async function openDevDatabase(): Promise<string> {
  const name = 'coldchain_dev';
  const { rowCount } = await runStatement(
    getMaintenanceUrl(),
    `select from pg_database where datname = '${name}'`,
  );
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  if (rowCount === 0) await runStatement(getMaintenanceUrl(), buildCreateStatement(name));
  return getDatabaseUrl(name);
}

function buildCreateStatement(name: string, templateName = 'template0'): string {
  return `create database ${name} template ${templateName} encoding 'UTF8'`;
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** The database is empty, unless it is a copy of `templateName`. */
export async function createScratchDatabase(templateName?: string): Promise<ScratchDatabase> {
  const name = `coldchain_scratch_${randomUUID().replaceAll('-', '')}`;
  await runStatement(getMaintenanceUrl(), buildCreateStatement(name, templateName));

  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runStatement(getMaintenanceUrl(), `drop database ${name} with (force)`);
    },
  };
}

/** Restores the rows and sequences of a newly migrated database. */
export async function resetScratchDatabase({ url }: ScratchDatabase): Promise<void> {
  // One statement deletes from all tables, so that no foreign key is checked in between.
  await runStatement(
    url,
    `do $$ begin
      execute (
        select 'with ' || string_agg(format('"deleted %1$s" as (delete from %1$I)', tablename), ',') || ' select'
        from pg_tables
        where schemaname = current_schema() and tablename !~ '^kysely_migration'
      );
      delete from audit_entries; -- Those of the deletions above.
      perform setval(seqrelid, seqstart, false) from pg_sequence;
    end $$`,
  );
}
