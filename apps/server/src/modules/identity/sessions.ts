import { randomUUID } from 'node:crypto';

import { addMs, DAY, getElapsedMs, MINUTE, type Instant } from '@coldchain/domain';
import { decodeJwt, jwtVerify, SignJWT } from 'jose';

import { runInTransaction, type Context } from '../../platform/context';
import {
  cacheCredentials,
  hashToken,
  hashWithSecret,
  publishRevocation,
} from '../../platform/credentials';
import type { Row } from '../../platform/database/tables';
import { publishUserEvent } from '../../platform/events/publish';
import { OWN_ACCOUNT, type Authenticators } from '../../platform/http/authentication';
import { createNotAMemberError } from '../../platform/permissions';
import { getOwnAccountId } from './accounts';
import { createRoleLookup, type MemberKey } from './member-roles';

const SESSION_LIFETIME = 90 * DAY;
const JWT_ALGORITHM = 'HS256';
const MIN_ACTIVITY_WRITE_INTERVAL = 5 * MINUTE;

export function publishDevicesChange({ db }: Context, userId: string): Promise<void> {
  return publishUserEvent(db, userId, { type: 'change', resource: 'devices' });
}

/** The token names `accountId`, so that a request without an account never moves to another one. */
export async function createSession(
  context: Context,
  { userId, accountId }: MemberKey,
): Promise<{ token: string; expiresAt: Instant }> {
  const { db, clock, settings } = context;
  const now = clock.now();
  const expiresAt = addMs(now, SESSION_LIFETIME);
  const token = await new SignJWT({ accountId })
    .setProtectedHeader({ alg: JWT_ALGORITHM })
    .setSubject(userId)
    .setJti(randomUUID())
    .setExpirationTime(new Date(expiresAt))
    .sign(Buffer.from(settings.secret));

  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt, signedInAt: now, lastActiveAt: now })
    .execute();
  await publishDevicesChange(context, userId);
  return { token, expiresAt };
}

export function revokeSession(context: Context, tokenHash: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const session = await transaction.db
      .deleteFrom('sessions')
      .where('tokenHash', '=', tokenHash)
      .returning('userId')
      .executeTakeFirst();
    if (!session) return;

    await publishDevicesChange(transaction, session.userId);
    await publishRevocation(transaction, tokenHash);
  });
}

/** Only a holder of the token knows `unsignedToken`, because its `jti` is random and not stored. */
export function revokeUnsignedToken(context: Context, unsignedToken: string): Promise<void> {
  // An HS256 signature is the HMAC-SHA-256 of the text before it.
  const signature = hashWithSecret(context, unsignedToken);
  return revokeSession(context, hashToken(`${unsignedToken}.${signature}`));
}

async function findSession(
  { db, clock, settings }: Context,
  tokenHash: string,
  token: string,
): Promise<Row<'sessions'> | undefined> {
  const verified = await jwtVerify(token, Buffer.from(settings.secret), {
    algorithms: [JWT_ALGORITHM],
    currentDate: new Date(clock.now()),
  }).catch(() => undefined);
  if (!verified?.payload.sub) return undefined;

  return db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('userId', '=', verified.payload.sub)
    .executeTakeFirst();
}

async function recordActivity(
  { db, clock }: Context,
  { tokenHash, lastActiveAt }: Row<'sessions'>,
): Promise<void> {
  const now = clock.now();
  if (lastActiveAt && getElapsedMs(lastActiveAt, now) < MIN_ACTIVITY_WRITE_INTERVAL) return;

  await db
    .updateTable('sessions')
    .set({ lastActiveAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

/** The first release's tokens name no account, because it had the user's id. */
function getDefaultAccountId(token: string, userId: string): string {
  return decodeJwt<{ accountId?: string }>(token).accountId ?? userId;
}

export function createSessionAuthenticator(context: Context): Authenticators['shipper'] {
  const findCachedSession = cacheCredentials(context.bus, async (tokenHash, token) => {
    const session = await findSession(context, tokenHash, token);
    if (!session) return undefined;

    await recordActivity(context, session);
    return { defaultAccountId: getDefaultAccountId(token, session.userId), ...session };
  });

  const findRole = createRoleLookup(context);

  return async (token, selectedAccountId) => {
    const session = await findCachedSession(token);
    if (!session || session.expiresAt <= context.clock.now()) return undefined;

    const { userId } = session;
    const accountId =
      selectedAccountId === OWN_ACCOUNT
        ? await getOwnAccountId(context, userId)
        : (selectedAccountId ?? session.defaultAccountId);
    const role = await findRole({ accountId, userId });
    // A client that never selects an account can recover only by signing in again.
    if (!role && selectedAccountId === undefined) return undefined;
    if (!role) throw createNotAMemberError();

    // V8 builds a new hidden class on every call if a property is added after the spread.
    return {
      accountId,
      userId,
      role,
      session,
      ...context,
      actor: { kind: 'member', id: userId },
      db: context.getShipperDb(userId, accountId),
    };
  };
}

export async function revokeAllSessions(transaction: Context, userId: string): Promise<void> {
  const sessions = await transaction.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('tokenHash')
    .execute();
  for (const { tokenHash } of sessions) await publishRevocation(transaction, tokenHash);
}
