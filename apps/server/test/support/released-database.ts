/**
 * Each directory in `../releases` is named after a released commit. `database.sql` is a `pg_dump` of
 * what that release stored, `requests.jsonl` has its replies at that moment, and `state.json` has the
 * clock, the credentials and the payment gateway's entries. The files never change.
 */
import { readFileSync } from 'node:fs';

import {
  createMemoryStore,
  createScratchDatabase,
  createScratchStack,
  runStatement,
} from '@coldchain/dev-server';
import { test as baseTest } from 'vitest';

const readReleaseFile = (fileName) =>
  readFileSync(new URL(`../releases/027778d/${fileName}`, import.meta.url), 'utf8');

export const RELEASED_STATE = JSON.parse(readReleaseFile('state.json'));

export const RELEASED_REQUESTS = readReleaseFile('requests.jsonl')
  .trimEnd()
  .split('\n')
  .map((line) => JSON.parse(line));

/** `stack` is today's server, started on the released database. */
export const upgradeTest = baseTest.extend({
  /** Changes the released data before the migrations run. */
  setupSql: '',

  async stack({ setupSql }, use) {
    const database = await createScratchDatabase();
    await runStatement(database.url, readReleaseFile('database.sql') + setupSql);
    const stack = await createScratchStack({
      reusedDatabase: database,
      getBaseTimeMs: () => Date.parse(RELEASED_STATE.now),
      store: createMemoryStore([['payments', structuredClone(RELEASED_STATE.gatewayEntries)]]),
    });
    await stack.listen();

    await use(stack);

    await stack.server.close();
    await database.drop();
  },
});

/** `name` is a key of `orderIds` in `state.json`. */
export async function getReleasedShipment(stack, name) {
  const { tokens, orderIds } = RELEASED_STATE;
  const params = { orderId: orderIds[name] };
  const shipper = { api: stack.createClient(tokens.shipper) };
  const carrier = { api: stack.createClient(tokens[`${name}Carrier`]) };
  return { shipper, carrier, params, order: await shipper.api.getOrder({ params }) };
}
