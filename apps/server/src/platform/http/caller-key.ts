import type { FastifyRequest } from 'fastify';

import type { CarrierContext, ShipperContext } from '../context';
import { getClientAddress } from './client-address';

/** The shipper or carrier that an authenticated request counts against, or else its client address. */
export function getCallerKey(request: FastifyRequest): string {
  const { accountId, carrierId }: Partial<ShipperContext & CarrierContext> = request.callerContext;
  return accountId ?? carrierId ?? getClientAddress(request);
}
