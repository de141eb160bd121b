import times from 'lodash/times';
import { expect } from 'vitest';

import { runInExclusiveTransaction } from '../../src/platform/exclusive-transaction';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { test } from '../support/fixtures';

test('fifty callers that wait for one lock occupy one connection', async ({ stack }) => {
  const releaseLocks = await holdLocks(stack, 'lock table carriers');
  const transactions = times(50, () =>
    runInExclusiveTransaction(stack.server.context, 'example', ({ db }) =>
      db.selectFrom('carriers').selectAll().execute(),
    ),
  );
  await waitForBlockedQueries(stack, 1);

  const blockedQueries = await queryRows(
    stack,
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  await Promise.all([releaseLocks(), ...transactions]);

  expect(blockedQueries).toHaveLength(1);
});
