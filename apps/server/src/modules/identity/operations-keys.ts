import {
  ApiError,
  operationsKeyFields,
  SETTINGS_KEY_NAME,
  type OperationsKey,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import { sql } from 'kysely';

import { createOwnerContext, runInTransaction, type Context } from '../../platform/context';
import {
  cacheCredentials,
  generateToken,
  hashToken,
  publishRevocation,
} from '../../platform/credentials';
import { fetchPage, mapPage, pickFields } from '../../platform/database/rows';
import type { Authenticators } from '../../platform/http/authentication';

/** A named key that could issue keys would let its holder outlast its revocation. */
function assertSettingsKey({ actor }: Context): void {
  if (actor.id === undefined) return;
  throw new ApiError('forbidden', 'Only the key in OPERATIONS_KEY can issue or revoke other keys');
}

function createNameConflictError(name: string): ApiError {
  return new ApiError('conflict', `A valid key already has the name ${name}`);
}

export async function createOperationsKey(
  context: Context,
  name: string,
): Promise<OperationsKey & { key: string }> {
  assertSettingsKey(context);
  if (name.toLowerCase() === SETTINGS_KEY_NAME) throw createNameConflictError(name);

  const key = `operations_${generateToken()}`;
  const row = await context.db
    .insertInto('operationsKeys')
    .values({ name, keyHash: hashToken(key), createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createNameConflictError(name));
  return { ...pickFields(row, operationsKeyFields), key };
}

export async function listOperationsKeys(
  { db }: Context,
  pageQuery: PageQuery,
): Promise<Page<OperationsKey>> {
  const query = db.selectFrom('operationsKeys').selectAll();
  const page = await fetchPage(query, { table: 'operationsKeys', direction: 'desc' }, pageQuery);
  return mapPage(page, (row) => pickFields(row, operationsKeyFields));
}

/** Idempotent: a repeat keeps the first `revokedAt`. */
export function revokeOperationsKey(context: Context, keyId: string): Promise<OperationsKey> {
  return runInTransaction(context, async (transaction) => {
    const { db, clock, actor } = transaction;
    if (actor.id !== keyId) assertSettingsKey(transaction);

    const row = await db
      .updateTable('operationsKeys')
      .set({ revokedAt: sql`coalesce(revoked_at, ${clock.now()})` })
      .where('id', '=', keyId)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `Key ${keyId} not found`));
    await publishRevocation(transaction, row.keyHash);
    return pickFields(row, operationsKeyFields);
  });
}

export function createOperationsAuthenticator(context: Context): Authenticators['operations'] {
  const settingsKeyHash = hashToken(context.settings.operationsKey);
  const settingsKeyContext = createOwnerContext(context, { kind: 'operations' });

  const findNamedKeyContext = cacheCredentials(context.bus, async (keyHash) => {
    const key = await context.db
      .selectFrom('operationsKeys')
      .select('id')
      .where('keyHash', '=', keyHash)
      .where('revokedAt', 'is', null)
      .executeTakeFirst();
    return key && createOwnerContext(context, { kind: 'operations', id: key.id });
  });

  // Comparing hashes keeps the comparison time independent of the key.
  return async (token) =>
    hashToken(token) === settingsKeyHash ? settingsKeyContext : findNamedKeyContext(token);
}
