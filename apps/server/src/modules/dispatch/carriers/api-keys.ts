import { ApiError } from '@coldchain/contract';

import {
  createOwnerContext,
  runInTransaction,
  type CarrierContext,
  type Context,
} from '../../../platform/context';
import {
  cacheCredentials,
  generateToken,
  hashToken,
  publishRevocation,
} from '../../../platform/credentials';
import type { Authenticators } from '../../../platform/http/authentication';

export async function createCarrierKey(
  { db }: Context,
  carrierId: string,
): Promise<{ id: string; key: string }> {
  await db
    .selectFrom('carriers')
    .select('id')
    .where('id', '=', carrierId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Carrier ${carrierId} not found`));

  const key = `carrier_${generateToken()}`;
  const { id } = await db
    .insertInto('carrierKeys')
    .values({ carrierId, keyHash: hashToken(key) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, key };
}

export function revokeCarrierKey(
  context: Context,
  { carrierId, keyId }: { carrierId: string; keyId: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { keyHash } = await transaction.db
      .deleteFrom('carrierKeys')
      .where((eb) => eb.and({ id: keyId, carrierId }))
      .returning('keyHash')
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `Key ${keyId} not found`));
    await publishRevocation(transaction, keyHash);
  });
}

export function createKeyAuthenticators(context: Context): Authenticators {
  const operationsKeyHash = hashToken(context.settings.operationsKey);
  const operationsContext = createOwnerContext(context, { kind: 'operations' });

  async function findCarrierContext(keyHash: string): Promise<CarrierContext | undefined> {
    const key = await context.db
      .selectFrom('carrierKeys')
      .select('carrierId')
      .where('keyHash', '=', keyHash)
      .executeTakeFirst();
    return (
      key && {
        ...createOwnerContext(context, { kind: 'carrier', id: key.carrierId }),
        carrierId: key.carrierId,
      }
    );
  }

  return {
    carrier: cacheCredentials(context.bus, findCarrierContext),
    // Comparing hashes keeps the comparison time independent of the key.
    operations: (token) =>
      Promise.resolve(hashToken(token) === operationsKeyHash ? operationsContext : undefined),
  };
}
