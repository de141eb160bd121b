import type { Context } from '../../../platform/context';
import { hashToken } from '../../../platform/credentials';
import type { Authenticators } from '../../../platform/http/authentication';

/** `db` is restricted to the rows of the shipper who created the link. */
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
      .selectAll()
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', context.clock.now())
      .executeTakeFirst();
    if (!link) return undefined;

    const { accountId, orderId, stopSeq } = link;
    return { ...context, db: context.getShipperDb(accountId), orderId, stopSeq };
  };
}
