import { createScratchDatabase } from '../../../../dev/server/src/databases';
import { migrateDatabase } from '../../src/platform/database/migrate';

/** Global setup for Vitest and Playwright: migrates once per run. Returns the teardown function. */
export default async function createTemplateDatabase() {
  const database = await createScratchDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }

  process.env.SCRATCH_DATABASE_TEMPLATE = database.name;
  return database.drop;
}
