/** Codes and rate limits are outside a shipper's rows, so their use cases take `serverContext`. */
import { ApiError } from '@coldchain/contract';
import { DAY, HOUR } from '@coldchain/domain';

import type { Context, ShipperContext } from '../../../platform/context';
import type { RateLimit } from '../../../platform/rate-limit';
import { consumeSmsCode, getProfile, sendSmsCode } from '../../identity';

/** Below the limits per number, so that a shipper cannot exhaust a contact's sign-in codes. */
const CODE_LIMITS_PER_SHIPPER: RateLimit[] = [
  { maxCount: 4, windowMs: HOUR },
  { maxCount: 6, windowMs: DAY },
];

/** Includes `accountId`, so that a code is valid only for the shipper who requested it. */
function getCodePurpose({ accountId }: ShipperContext): string {
  return `second_contact ${accountId}`;
}

export async function sendSecondContactCode(
  context: ShipperContext,
  serverContext: Context,
  { phone, clientAddress }: { phone: string; clientAddress: string },
): Promise<{ resendAfterSeconds: number }> {
  const profile = await getProfile(context);
  if (phone === profile.phone) {
    throw new ApiError('invalid_request', "phone must differ from the shipper's own number");
  }

  const purpose = getCodePurpose(context);
  return sendSmsCode(serverContext, { phone, purpose }, clientAddress, {
    [`sms-code ${purpose}`]: CODE_LIMITS_PER_SHIPPER,
  });
}

export function consumeSecondContactCode(
  context: ShipperContext,
  serverContext: Context,
  { phone, code }: { phone: string; code: string },
): Promise<void> {
  return consumeSmsCode(serverContext, { phone, purpose: getCodePurpose(context) }, code);
}

export async function getSecondContactPhone(
  { db }: Context,
  accountId: string,
): Promise<string | null> {
  const contact = await db
    .selectFrom('secondContacts')
    .select('phone')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return contact?.phone ?? null;
}

export async function saveSecondContact(
  { db, accountId }: ShipperContext,
  phone: string,
): Promise<void> {
  await db
    .insertInto('secondContacts')
    .values({ accountId, phone })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ phone }))
    .execute();
}

export async function deleteSecondContact({ db }: Context, accountId: string): Promise<void> {
  await db.deleteFrom('secondContacts').where('accountId', '=', accountId).execute();
}
