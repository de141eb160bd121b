import { describe, expect } from 'vitest';

import { refundOrderCredit } from '../../src/modules/billing';
import { queryRows } from '../support/database';
import { expectErrorCode } from '../support/fixtures';
import { adjustShipment, listPaymentStates } from '../support/payments';
import { getReleasedShipment, RELEASED_STATE, upgradeTest } from '../support/released-database';

const { paying: payingOrderId, invoiced: invoicedOrderId } = RELEASED_STATE.orderIds;

const getGatewayEntry = (stack, orderId) =>
  stack.paymentGateway.listEntries().find((entry) => entry.orderId === orderId);

upgradeTest('an order that the release settled can be partly refunded', async ({ stack }) => {
  await adjustShipment(stack, await getReleasedShipment(stack, 'invoiced'), -500);
  await stack.server.worker.drain();

  expect(getGatewayEntry(stack, invoicedOrderId).refundedFen).toBe(500);
});

describe('a refund that the release had begun', () => {
  const test = upgradeTest.extend({
    setupSql: `
      update public.payments set state = 'failed', failure = 'wrong_amount', paid_fen = 100, paid_at = created_at
      where order_id = '${payingOrderId}';`,
  });

  test.for([true, false])(
    'completes with one payout (already paid out: %s)',
    async (isPaidOut, { stack }) => {
      const entry = getGatewayEntry(stack, payingOrderId);
      const { providerRef } = entry;
      await stack.paymentGateway.approvePayment(providerRef, 100);
      if (isPaidOut) await stack.paymentGateway.refund(providerRef, 100, `${providerRef}_refund`);

      await stack.server.worker.drain();

      expect(Object.keys(entry.refundTimesByKey)).toEqual([`${providerRef}_refund`]);
      expect(await listPaymentStates(await getReleasedShipment(stack, 'paying'))).toEqual([
        'refunded',
      ]);
    },
  );
});

describe('an order that the release settled for ¥0', () => {
  const test = upgradeTest.extend({
    setupSql: `
      delete from public.payments where order_id = '${payingOrderId}';
      update public.orders set status = 'settled', quote_fen = 0, final_fen = 0 where id = '${payingOrderId}';`,
  });

  test('has nothing refundable', async ({ stack }) => {
    await expectErrorCode(
      adjustShipment(stack, await getReleasedShipment(stack, 'paying'), -1),
      'conflict',
    );
    await refundOrderCredit(stack.server.context, payingOrderId);

    expect(
      await queryRows(stack, `select id from refunds where order_id = '${payingOrderId}'`),
    ).toEqual([]);
  });
});
