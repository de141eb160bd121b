import range from 'lodash/range';
import { expect } from 'vitest';

import { SEARCH_PATH } from './fakes/baidu-maps';
import { test } from './support/fixtures';
import { bookOrder, signInShipper } from './support/scenarios';

test("Baidu's rate limit does not turn a leg into an estimate", async ({
  server,
  aliyun,
  baidu,
}) => {
  baidu.failNextRequests([401]);

  const order = await bookOrder(await signInShipper(server, aliyun));

  expect(order).toMatchObject({ distanceKm: 176.3, distanceEstimated: false });
});

test('by default, one guest sends at most 20 searches a day to Baidu', async ({
  server,
  baidu,
}) => {
  baidu.setReply(SEARCH_PATH, { status: 0, results: [] });
  const searchPlaces = (index) =>
    server.createClient().searchPlaces({ query: { text: `冷库${index}` } });

  await Promise.allSettled(range(25).map(searchPlaces));

  expect(baidu.receivedQueries).toHaveLength(20);
});
