import { bookOrder, signInShipper } from '@coldchain/dev-server';
import { DAY } from '@coldchain/domain';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { START_TIME, test } from '../support/fixtures';

function listEntries(stack, tableName, rowKey) {
  return queryRows(
    stack,
    'select * from audit_entries where table_name = $1 and row_key = $2 order by seq',
    [tableName, rowKey],
  );
}

test('an entry names the updated columns and holds none of their values', async ({ stack }) => {
  const { api, user } = await signInShipper(stack);

  await api.updateProfile({ body: { companyName: '鲜达冷链' } });

  expect((await listEntries(stack, 'accounts', user.id)).at(-1)).toEqual({
    seq: expect.any(Number),
    at: START_TIME,
    actorKind: 'member',
    actorId: user.id,
    accountId: user.id,
    tableName: 'accounts',
    rowKey: user.id,
    operation: 'update',
    updatedColumns: ['company_name'],
  });
});

test("a job's change is attributed to the system", async ({ stack }) => {
  const order = await bookOrder(stack, await signInShipper(stack));

  await stack.advanceTime(DAY);

  expect((await listEntries(stack, 'orders', order.id)).at(-1)).toMatchObject({
    actorKind: 'system',
    actorId: null,
  });
});

test('a change that is rolled back leaves no entry', async ({ stack }) => {
  const transaction = await stack.server.context.db.startTransaction().execute();
  await transaction.insertInto('carriers').values({ name: 'Test carrier' }).execute();
  const pendingEntries = await transaction.selectFrom('auditEntries').select('tableName').execute();

  await transaction.rollback().execute();

  expect(pendingEntries).toEqual([{ tableName: 'carriers' }]);
  expect(await queryRows(stack, 'select from audit_entries')).toEqual([]);
});
