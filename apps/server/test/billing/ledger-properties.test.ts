import { payShipment } from '@coldchain/dev-server';
import { MINUTE, sumPriceLines } from '@coldchain/domain';
import fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { expect, vi } from 'vitest';

import { PermanentError } from '../../src';
import { refundOrderCredit } from '../../src/modules/billing';
import { approveAtGateway, createBatch, startBatch } from '../support/batches';
import { getOutcome, test } from '../support/fixtures';
import { adjustShipment, GATEWAY_ERROR } from '../support/payments';

const PROVIDERS = ['alipay', 'wechat_pay'];

const defineStep = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const orderIndex = fc.nat(2);

/** `checkoutAge` counts back from the newest checkout, so an older one is paid late or as a duplicate. */
const steps = fc.oneof(
  {
    weight: 4,
    arbitrary: defineStep('start', {
      orderIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
      provider: fc.constantFrom(...PROVIDERS),
    }),
  },
  { weight: 1, arbitrary: defineStep('settle', { orderIndex }) },
  {
    weight: 4,
    arbitrary: defineStep('pay', {
      checkoutAge: fc.nat(2),
      differenceFen: fc.constantFrom(0, 0, 0, -1, 1),
    }),
  },
  { weight: 1, arbitrary: defineStep('decline') },
  {
    weight: 4,
    arbitrary: defineStep('adjust', {
      orderIndex,
      percent: fc.oneof(fc.integer({ min: -40, max: 10 }), fc.constantFrom(-1, -100, -101)),
    }),
  },
  { weight: 2, arbitrary: defineStep('advanceTime', { minutes: fc.constantFrom(1, 31) }) },
);
const refundFaults = fc.constantFrom('none', 'lostRequest', 'lostReply', 'refusal');

function listCheckouts({ stack, orderIds }) {
  return PROVIDERS.flatMap((provider) =>
    stack.paymentGateways[provider].listEntries().map((entry) => ({ ...entry, provider })),
  ).filter(({ orderId }) => orderIds.includes(orderId));
}

const STEP_HANDLERS = {
  settle: ({ stack, shipments }, step) =>
    getOutcome(payShipment(stack, shipments[step.orderIndex])),
  advanceTime: ({ stack }, { minutes }) => stack.advanceTime(minutes * MINUTE),

  start(run, { orderIndexes, provider }) {
    const orderIds = orderIndexes.map((index) => run.orderIds[index]);
    return getOutcome(startBatch(run, { orderIds, provider }));
  },

  async pay(run, { checkoutAge, differenceFen }) {
    const checkouts = listCheckouts(run).filter(
      ({ status, isClosed }) => status.state !== 'paid' && !isClosed,
    );
    if (checkouts.length === 0) return;

    const checkout = checkouts.at(-1 - (checkoutAge % checkouts.length));
    await approveAtGateway(run.stack, checkout, checkout.amountFen + differenceFen);
  },

  async decline(run) {
    const { provider, providerRef, status } = listCheckouts(run).at(-1);
    if (status.state === 'pending')
      await run.stack.paymentGateways[provider].declinePayment(providerRef);
  },

  async adjust({ stack, shipments, pricesFen }, step) {
    const amountFen = Math.trunc((pricesFen[step.orderIndex] * step.percent) / 100);
    const outcome = await getOutcome(adjustShipment(stack, shipments[step.orderIndex], amountFen));
    if (outcome === 'ok') pricesFen[step.orderIndex] += amountFen;
  },
};

/** Each refund call takes one fault from `faultQueue`. */
function injectRefundFaults(gateway, faultQueue) {
  const { refund } = gateway;

  vi.spyOn(gateway, 'refund').mockImplementation(async (providerRef, amountFen, key) => {
    const fault = faultQueue.shift();
    const isPaidOut = gateway.listEntries().some((entry) => entry.refundTimesByKey?.[key]);
    if (fault === 'refusal' && !isPaidOut) throw new PermanentError('Refused');
    if (fault === 'lostRequest') throw GATEWAY_ERROR;

    const refundedAt = await refund(providerRef, amountFen, key);
    if (fault === 'lostReply') throw GATEWAY_ERROR;
    return refundedAt;
  });
}

/** Resolves with the total price of the settled orders. */
async function expectBalancedOrders({ shipper: { api }, shipments, pricesFen }) {
  let netFen = 0;
  for (const [index, { params }] of shipments.entries()) {
    const { status } = await api.getOrder({ params });
    const { paidFen, refundedFen } = await api.getLedger({ params });
    const settledFen = status === 'settled' ? pricesFen[index] : 0;

    expect(paidFen - refundedFen).toBe(settledFen);
    netFen += settledFen;
  }
  return netFen;
}

test("after any payments, adjustments and refunds, every balance equals the gateways'", async ({
  stack,
}) => {
  stack.server.http.log.level = 'silent';
  const faultQueue = [];
  for (const provider of PROVIDERS) injectRefundFaults(stack.paymentGateways[provider], faultQueue);

  async function checkHistory(history, faults) {
    const batch = await createBatch(stack);
    const { api } = batch.shipper;
    const run = { ...batch, stack, pricesFen: batch.shipments.map(({ order }) => order.finalFen) };
    await startBatch(batch);

    faultQueue.push(...faults);
    for (const step of history) await STEP_HANDLERS[step.kind](run, step);
    for (const { id } of (await api.listPayments({ query: {} })).items) {
      await api.confirmPayment({ params: { paymentId: id } });
    }
    await stack.server.worker.drain();
    faultQueue.length = 0;
    for (const orderId of batch.orderIds) await refundOrderCredit(stack.server.context, orderId);
    await stack.advanceTime(5 * MINUTE);

    const paidFen = sumBy(listCheckouts(run), ({ status }) => status.amountFen ?? 0);
    const refundedFen = sumBy(listCheckouts(run), 'refundedFen');
    const netFen = await expectBalancedOrders(run);
    const totals = await api.getStatementTotals({ params: { month: '2027-01' } });

    expect(paidFen - refundedFen).toBe(netFen);
    expect(totals).toMatchObject({ paidFen, refundedFen, netFen, uninvoicedFen: netFen });
    expect(sumPriceLines(totals.priceLines) + totals.adjustmentFen).toBe(netFen);
    expect(sumBy(await api.listInvoiceableMonths(), 'amountFen')).toBe(netFen);
    expect((await api.getAmountDue()).amountFen).toBe(sum(run.pricesFen) - netFen);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { minLength: 8, maxLength: 14 }),
      fc.array(refundFaults, { maxLength: 4 }),
      checkHistory,
    ),
    { seed: 20270108, numRuns: 20 },
  );
});
