import { createHmac, hash, randomBytes } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { Context } from './context';
import type { EventBus } from './events/event-bus';
import { publishEvents } from './events/publish';

/** The payload is the hash of the revoked token. */
export const REVOCATION_TOPIC = 'revocation';

const MAX_CACHED_CREDENTIALS = 100_000;
const CREDENTIAL_TTL_MS = 10 * 60_000;

export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** Tokens and keys are stored only as this hash. They are random, so no salt is needed. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For a `value` that could be guessed from a plain hash. Prefix it with its purpose. */
export function hashWithKey(key: string, value: string): string {
  return createHmac('sha256', key).update(value).digest('base64url');
}

/** For a hash that ends when `settings.secret` changes. Any other needs a key from `hashKeys`. */
export function hashWithSecret({ settings }: Context, value: string): string {
  return hashWithKey(settings.secret, value);
}

/**
 * Caches a token lookup. `publishRevocation` evicts an entry in every process. The cache is
 * bypassed while `bus` is disconnected, because a revocation could be missed.
 */
export function cacheCredentials<Credential>(
  bus: EventBus,
  findCredential: (tokenHash: string, token: string) => Promise<Credential | undefined>,
): (token: string) => Promise<Credential | undefined> {
  const lookups = new LRUCache<string, Promise<Credential | undefined>>({
    // Unlike `max`, this allocates nothing in advance.
    maxSize: MAX_CACHED_CREDENTIALS,
    sizeCalculation: () => 1,
    ttl: CREDENTIAL_TTL_MS,
  });
  bus.subscribe(REVOCATION_TOPIC, (tokenHash) => lookups.delete(tokenHash));
  bus.onDisconnect(() => lookups.clear());

  return async (token) => {
    const tokenHash = hashToken(token);
    const cachedLookup = lookups.get(tokenHash);
    if (cachedLookup) return cachedLookup;

    const lookup = findCredential(tokenHash, token);
    if (bus.isConnected()) lookups.set(tokenHash, lookup);

    const credential = await lookup.catch(() => undefined);
    if (credential === undefined) lookups.delete(tokenHash);
    return lookup;
  };
}

/** Call this in the transaction that deletes the credential, so that neither happens alone. */
export async function publishRevocation({ db, bus }: Context, tokenHash: string): Promise<void> {
  const event = { topic: REVOCATION_TOPIC, payload: tokenHash };
  await publishEvents(db, [event]);
  // The caller's next request can reach this process before the notification does.
  bus.dispatch(event);
}
