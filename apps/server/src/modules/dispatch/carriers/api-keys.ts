import { ApiError } from '@coldchain/contract';

import { createOwnerContext, type CarrierContext, type Context } from '../../../platform/context';
import {
  cacheCredentials,
  generateToken,
  hashToken,
  publishRevocation,
} from '../../../platform/credentials';
import { publishEvents } from '../../../platform/events/publish';
import type { Authenticators } from '../../../platform/http/authentication';
import { changeCarrierActivity } from './carrier-activity';

/** The payload is the carrier's id. */
export const CARRIER_KEY_REVOCATION_TOPIC = 'carrier-key-revocation';

export function createCarrierKey(
  context: Context,
  carrierId: string,
): Promise<{ id: string; key: string }> {
  return changeCarrierActivity(context, carrierId, async ({ db }) => {
    const key = `carrier_${generateToken()}`;
    const { id } = await db
      .insertInto('carrierKeys')
      .values({ carrierId, keyHash: hashToken(key) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { id, key };
  });
}

export function revokeCarrierKey(
  context: Context,
  { carrierId, keyId }: { carrierId: string; keyId: string },
): Promise<void> {
  return changeCarrierActivity(context, carrierId, async (transaction) => {
    const { keyHash } = await transaction.db
      .deleteFrom('carrierKeys')
      .where((eb) => eb.and({ id: keyId, carrierId }))
      .returning('keyHash')
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `Key ${keyId} not found`));
    await publishRevocation(transaction, keyHash);
    await publishEvents(transaction.db, [
      { topic: CARRIER_KEY_REVOCATION_TOPIC, payload: carrierId },
    ]);
  });
}

export function createCarrierAuthenticator(context: Context): Authenticators['carrier'] {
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

  return cacheCredentials(context.bus, findCarrierContext);
}
