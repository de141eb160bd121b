import { createUnloadedShipment, fileClaim, payShipment } from '@coldchain/dev-server';
import { DAY } from '@coldchain/domain';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { expect } from 'vitest';

import { claimTest as test, createClaimClient } from '../support/claims';
import { holdLocks, waitForBlockedQueries } from '../support/database';
import { getOutcome } from '../support/fixtures';
import { confirmPayment, startPayment } from '../support/payments';
import { getStatementTotals, readStatementSheets } from '../support/statements';

/** Pays what is still due, sends the refunds, and expects `expectedFen` wherever freight is shown. */
async function expectNetFreight(stack, shipment, expectedFen) {
  const { shipper, params } = shipment;
  if ((await shipper.api.getOrder({ params })).status === 'unloaded') {
    await payShipment(stack, shipment);
  }
  await stack.server.worker.drain();

  expect(await getStatementTotals(shipment.shipper)).toMatchObject({
    netFen: expectedFen,
    uninvoicedFen: expectedFen,
  });
  expect(sumBy(await shipper.api.listInvoiceableMonths(), 'amountFen')).toBe(expectedFen);
}

/** Queues `requests` in their order behind the order's lock, and resolves with their outcomes. */
async function raceRequests(stack, { order }, requests) {
  const releaseLock = await holdLocks(stack, 'select from orders where id = $1 for update', [
    order.id,
  ]);
  const outcomes = [];
  for (const sendRequest of requests) {
    outcomes.push(getOutcome(sendRequest()));
    await waitForBlockedQueries(stack, outcomes.length);
  }
  await releaseLock();
  return Promise.all(outcomes);
}

test('any award leaves the statement and the invoiceable amount equal', async ({ stack }) => {
  const percent = fc.oneof(fc.constantFrom(0, 100), fc.integer({ min: 1, max: 99 }));
  const compensation = fc.integer({ min: 1, max: 100_000 });

  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      percent,
      compensation,
      async (isPaid, reductionPercent, compensationFen) => {
        const shipment = await createUnloadedShipment(stack);
        const { finalFen } = shipment.order;
        const freightReductionFen = Math.floor((finalFen * reductionPercent) / 100);
        const claim = createClaimClient(stack, shipment, await fileClaim(shipment));
        if (isPaid) await payShipment(stack, shipment);

        await claim.approve({ freightReductionFen, compensationFen });
        await claim.transfer();

        await expectNetFreight(stack, shipment, finalFen - freightReductionFen);
        expect(await getStatementTotals(shipment.shipper)).toMatchObject({
          compensationFen,
          refundedFen: isPaid ? freightReductionFen : 0,
        });
      },
    ),
    {
      numRuns: 5,
      examples: [
        [true, 100, 1],
        [false, 100, 1],
      ],
    },
  );
});

test("an approval's reply has the reduced charge", async ({ shipment, claim }) => {
  const { chargedFen } = await claim.approve({ freightReductionFen: 1 });

  expect(chargedFen).toBe(shipment.order.finalFen - 1);
});

test('compensation counts in the month of its transfer', async ({ stack, shipment, claim }) => {
  await claim.approve({ compensationFen: 80_003 });
  await stack.advanceTime(30 * DAY);

  await claim.transfer({ transferredAt: '2027-01-31T16:00:00Z' });

  expect((await getStatementTotals(shipment.shipper, '2027-01')).compensationFen).toBe(0);
  expect(await getStatementTotals(shipment.shipper, '2027-02')).toMatchObject({
    compensationFen: 80_003,
    netFen: 0,
  });
});

test('the workbook lists compensation on a sheet of its own', async ({ shipment, claim }) => {
  await claim.approve({ compensationFen: 80_003 });
  await claim.transfer({ transferReference: '=1+1' });

  const sheets = await readStatementSheets(shipment.shipper);

  expect(sheets[2]).toMatchObject([
    { Claim: claim.number, 'Transfer reference': '=1+1', Compensation: 800.03 },
    { Order: 'Total', Compensation: 800.03 },
  ]);
});

test.for([
  ['approve', 'withdraw', 'pay'],
  ['pay', 'approve', 'withdraw'],
  ['withdraw', 'pay', 'approve'],
])(
  'a race of %s, %s and %s charges the right freight once',
  async (names, { stack, shipment, claim }) => {
    const payment = await startPayment(shipment);
    await stack.paymentGateway.approvePayment(payment.providerRef);
    const requests = {
      approve: () => claim.approve({ freightReductionFen: 500 }),
      withdraw: claim.withdraw,
      pay: () => confirmPayment(shipment, payment),
    };

    const outcomes = await raceRequests(
      stack,
      shipment,
      names.map((name) => requests[name]),
    );

    const isApproved = outcomes[names.indexOf('approve')] === 'ok';
    expect(outcomes.toSorted()).toEqual(['conflict', 'ok', 'ok']);
    expect((await claim.get()).state).toBe(isApproved ? 'approved' : 'withdrawn');
    await expectNetFreight(stack, shipment, shipment.order.finalFen - (isApproved ? 500 : 0));
  },
);
