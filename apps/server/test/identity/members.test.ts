import { bookOrder, signInShipper } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { test as stackTest } from '../support/fixtures';
import { upgradeTest } from '../support/released-database';

const test = stackTest.extend({
  /** An account with one order, and a database handle on it for a user who is not yet its member. */
  async company({ stack }, use) {
    const shipper = await signInShipper(stack);
    const colleague = await signInShipper(stack);
    const order = await bookOrder(stack, shipper);
    const ids = [colleague.user.id, shipper.user.id];
    const db = stack.server.context.getShipperDb(...ids);

    await use({
      colleague,
      order,
      listOrders: () => db.selectFrom('orders').select('id').execute(),
      addMember: () =>
        queryRows(
          stack,
          `insert into members (user_id, account_id, role, joined_at) values ($1, $2, 'finance', now())`,
          ids,
        ),
      removeMember: () =>
        queryRows(stack, 'delete from members where user_id = $1 and account_id = $2', ids),
    });
  },
});

test("a second member sees the account's rows, and none of her own account's", async ({
  stack,
  company,
}) => {
  await bookOrder(stack, company.colleague);
  await company.addMember();

  expect(await company.listOrders()).toEqual([{ id: company.order.id }]);
});

test('a user who is not a member sees no row of the account', async ({ company }) => {
  expect(await company.listOrders()).toEqual([]);
});

test('a removed member loses the rows with her next query', async ({ company }) => {
  await company.addMember();
  expect(await company.listOrders()).toHaveLength(1);

  await company.removeMember();

  expect(await company.listOrders()).toEqual([]);
});

upgradeTest(
  'each released user becomes the only member of an account with her id',
  async ({ stack }) => {
    const users = await queryRows(stack, 'select id, deleted_at from users order by id');
    const members = await queryRows(
      stack,
      'select account_id, user_id, deleted_at from accounts left join members on account_id = id order by id',
    );

    expect(users).not.toEqual([]);
    expect(members).toEqual(
      users.map(({ id, deletedAt }) => ({ accountId: id, userId: id, deletedAt })),
    );
  },
);

upgradeTest('only members and sessions refer to a user', async ({ stack }) => {
  const tables = await queryRows(
    stack,
    `select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass order by name`,
  );

  expect(tables).toEqual([{ name: 'members' }, { name: 'sessions' }]);
});
