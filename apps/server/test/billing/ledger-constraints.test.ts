import { createSettledShipment } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { sharedStackTest } from '../support/fixtures';
import { adjustShipment } from '../support/payments';

const test = sharedStackTest.extend({
  partlyRefundedShipment: [
    async ({ stack }, use) => {
      const shipment = await createSettledShipment(stack);
      await adjustShipment(stack, shipment, -500);
      await stack.server.worker.drain();
      await use(shipment);
    },
    { scope: 'file', auto: true },
  ],
});

test.for([
  'update charges set amount_fen = 1',
  'update payments set amount_fen = 1',
  'update payments set paid_fen = 1',
  'update payment_items set amount_fen = 1',
  'update allocations set amount_fen = 1',
  'update refunds set amount_fen = 1',
  "update refunds set state = 'failed', refunded_at = null",
])('"%s" is refused', async (statement, { stack }) => {
  await expect(queryRows(stack, statement)).rejects.toThrow('would change recorded money');
});

test('a refund of one fen more than is owed is refused', async ({ stack }) => {
  const statement = `
    insert into refunds (account_id, payment_id, order_id, amount_fen, reason, state, created_at)
    select account_id, payment_id, order_id, 1, 'adjustment', 'pending', now() from allocations`;

  await expect(queryRows(stack, statement)).rejects.toThrow('exceed its refundable amount');
});

test.for([
  ['charges', 'amount_fen', 'insert, update'],
  ['refunds', 'amount_fen', 'insert, update'],
  ['refunds', 'state', 'update'],
  ['allocations', 'amount_fen', 'update'],
  ['payment_items', 'amount_fen', 'update'],
  ['payments', 'amount_fen', 'update'],
  ['payments', 'paid_fen', 'insert'],
])('on %s.%s, the shipper role lacks %s', async ([table, column, privileges], { stack }) => {
  const rows = await queryRows(
    stack,
    `select has_column_privilege('coldchain_shipper', '${table}', '${column}', '${privileges}') as granted`,
  );

  expect(rows).toEqual([{ granted: false }]);
});
