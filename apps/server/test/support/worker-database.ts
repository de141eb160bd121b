import { copyTemplateDatabase } from '@coldchain/dev-server';

/** A fixture for Vitest and Playwright: the database that the tests of one worker use in turn. */
export const reusedDatabase = [
  async ({}, provide) => {
    const database = await copyTemplateDatabase();
    await provide(database);
    await database.drop();
  },
  { scope: 'worker' },
];
