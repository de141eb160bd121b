import map from 'lodash/map';

import releasedStorage from '../../../e2e/releases/027778d/storage.json';
import { migrateStoredCache } from '../src/api/cache-migration';

const releasedCache = JSON.parse(releasedStorage.entries['query-cache-v1']);

test("the migration keeps every query's state", () => {
  const { queries } = migrateStoredCache(releasedCache);

  expect(map(queries, 'state')).toEqual(map(releasedCache.queries, 'state'));
});

test('only the order lists stay under the orders key', () => {
  const queryKeys = map(migrateStoredCache(releasedCache).queries, 'queryKey');

  expect(queryKeys.filter(([scope]) => scope === 'orders')).toEqual([
    ['orders', 'overview'],
    ['orders', 'list', { filter: 'all' }],
  ]);
});

test('the migration is idempotent', () => {
  const migratedCache = migrateStoredCache(releasedCache);

  expect(migrateStoredCache(migratedCache)).toEqual(migratedCache);
});
