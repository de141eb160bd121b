import { Kysely, PostgresDialect } from 'kysely';
import codegen from 'kysely-codegen';
import noop from 'lodash/noop';
import pg from 'pg';

import { migrateDatabase } from '../../../../apps/server/src/platform/database/migrate';
import { createScratchDatabase } from '../databases';
import { COLUMN_TYPES, TYPE_NAMES_BY_PACKAGE } from './column-types';

const CUSTOM_IMPORTS = Object.fromEntries(
  Object.entries(TYPE_NAMES_BY_PACKAGE).flatMap(([packageName, typeNames]) =>
    typeNames.map((typeName) => [typeName, packageName]),
  ),
);

/** Migrates a scratch database, and returns the TypeScript source that describes its tables. */
export async function generateTableTypes(): Promise<string> {
  const database = await createScratchDatabase();
  const pool = new pg.Pool({ connectionString: database.url });
  // `pool.end` resolves before its connection has closed, so `database.drop` can terminate that.
  pool.on('error', noop);
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  try {
    await migrateDatabase(database.url);
    return await codegen.generate({
      db,
      dialect: new codegen.PostgresDialect(),
      outFile: null,
      camelCase: true,
      typeMapping: { int8: 'number', timestamptz: 'Instant' },
      overrides: { columns: COLUMN_TYPES },
      customImports: CUSTOM_IMPORTS,
    });
  } finally {
    await db.destroy();
    await database.drop();
  }
}
