import type { Context } from '../../../platform/context';
import { hashToken } from '../../../platform/credentials';
import type { Authenticators } from '../../../platform/http/authentication';

/** `db` is restricted to the rows of the link's account, which it reads as any one of its members. */
export interface TrackingContext extends Context {
  orderId: string;
  stopSeq: number;
}

declare module '../../../platform/http/authentication' {
  interface ContextByAccess {
    tracking: TrackingContext;
  }
}

export function createLinkAuthenticator(context: Context): Authenticators['tracking'] {
  return async (token) => {
    const link = await context.db
      .selectFrom('trackingLinks')
      .innerJoin('members', 'members.accountId', 'trackingLinks.accountId')
      .select(['members.accountId', 'members.userId', 'orderId', 'stopSeq'])
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', context.clock.now())
      .executeTakeFirst();
    if (!link) return undefined;

    const { accountId, userId, orderId, stopSeq } = link;
    return { ...context, db: context.getShipperDb(userId, accountId), orderId, stopSeq };
  };
}
