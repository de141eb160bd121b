import { isIPv4 } from 'node:net';

import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/**
 * The address that rate limits are keyed on. An IPv6 subscriber controls a whole /64, so that counts
 * as one address. All values of X-Forwarded-For that are not addresses share one key.
 */
export function getClientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (isIPv4(ip)) return ip;
  if (!ipaddr.IPv6.isValid(ip)) return 'unknown';

  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString()}/64`;
}
