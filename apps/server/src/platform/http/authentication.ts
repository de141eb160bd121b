import { ApiError, type Access } from '@coldchain/contract';

import type { CarrierContext, Context, ShipperContext } from '../context';

/** The context that a handler receives for each `access` value, where it extends `Context`. */
export interface ContextByAccess {
  shipper: ShipperContext;
  carrier: CarrierContext;
}

export type ContextFor<Kind extends Access> = Kind extends keyof ContextByAccess
  ? ContextByAccess[Kind]
  : Context;

/** As an `accountId`, selects the account that is the user's own now. */
export const OWN_ACCOUNT = 'own';

/** Each resolves with undefined if `token` is unknown, expired or revoked. Only shippers have an `accountId`. */
export type Authenticators = {
  [Kind in Access]?: (token: string, accountId?: string) => Promise<ContextFor<Kind> | undefined>;
};

export async function authenticateToken<Kind extends Access>(
  authenticators: Authenticators,
  access: Kind,
  token: string | undefined,
  accountId?: string,
): Promise<ContextFor<Kind>> {
  const context = token ? await authenticators[access]?.(token, accountId) : undefined;
  if (!context) throw new ApiError('unauthorized', `A valid ${access} bearer token is required`);
  return context;
}
