import uniq from 'lodash/uniq';

import type { EventBus } from './event-bus';

const MAX_CACHED_VALUES = 100_000;

/** Resolves with the value of each of `keys` that has one, at the index of its key. */
export type BatchLookup<Key, Value> = (keys: (Key | undefined)[]) => Promise<(Value | undefined)[]>;

interface CacheOptions<Key, Value> {
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>;
  /** An event on `topic` evicts the key that its payload names. Omit it for values that never change. */
  eviction?: { topic: string; parseKey: (payload: string) => Key };
  isCacheable?: (value: Value) => boolean;
}

/** A per-process cache that any process can evict from. Nothing is cached while that could be missed. */
export function createEvictingCache<Key, Value>(
  bus: EventBus,
  { loadValues, eviction, isCacheable = () => true }: CacheOptions<Key, Value>,
): BatchLookup<Key, Value> {
  const cache = new Map<Key | undefined, Value>();
  /** For each load in progress, the keys whose result it may still cache. */
  const activeLoads = new Set<Set<Key>>();

  if (eviction) {
    bus.subscribe(eviction.topic, (payload) => {
      for (const keys of [cache, ...activeLoads]) keys.delete(eviction.parseKey(payload));
    });
  }
  bus.onDisconnect(() => {
    for (const keys of [cache, ...activeLoads]) keys.clear();
  });

  async function loadAndCache(keys: Key[]): Promise<Map<Key | undefined, Value>> {
    const cacheableKeys = new Set(bus.isConnected() ? keys : []);
    activeLoads.add(cacheableKeys);
    const values = await loadValues(keys).finally(() => activeLoads.delete(cacheableKeys));

    // Evicts the oldest entries. Tracking recency would cost a write on every lookup.
    for (const key of cache.keys()) {
      if (cache.size < MAX_CACHED_VALUES) break;
      cache.delete(key);
    }
    for (const [key, value] of values) {
      if (cacheableKeys.has(key) && isCacheable(value)) cache.set(key, value);
    }
    return values;
  }

  return async (keys) => {
    const values = keys.map((key) => cache.get(key));
    const missingKeys = keys.filter(
      (key, index): key is Key => key !== undefined && !values[index],
    );
    if (missingKeys.length === 0) return values;

    const loadedValues = await loadAndCache(uniq(missingKeys));
    return keys.map((key, index) => values[index] ?? loadedValues.get(key));
  };
}
