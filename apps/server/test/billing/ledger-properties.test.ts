import { createUnloadedShipment, payShipment, signInShipper } from '@coldchain/dev-server';
import { MINUTE, sumPriceLines } from '@coldchain/domain';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { expect, vi } from 'vitest';

import { PermanentError } from '../../src';
import { getOutcome, test } from '../support/fixtures';
import {
  adjustShipment,
  GATEWAY_ERROR,
  sendPaymentCallback,
  startPayment,
} from '../support/payments';

const defineStep = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

/** `checkoutAge` counts back from the newest checkout, so an older one is paid late or as a duplicate. */
const steps = fc.oneof(
  { weight: 1, arbitrary: defineStep('start') },
  { weight: 2, arbitrary: defineStep('settle') },
  {
    weight: 3,
    arbitrary: defineStep('pay', {
      checkoutAge: fc.nat(2),
      differenceFen: fc.constantFrom(0, 0, 0, -1, 1),
    }),
  },
  { weight: 2, arbitrary: defineStep('declineAndRestart') },
  {
    weight: 5,
    arbitrary: defineStep('adjust', {
      percent: fc.oneof(fc.integer({ min: -40, max: 10 }), fc.constantFrom(-1, -100, -101)),
    }),
  },
  { weight: 3, arbitrary: defineStep('advanceTime', { minutes: fc.constantFrom(1, 31) }) },
);
const refundFaults = fc.constantFrom('none', 'lostRequest', 'lostReply', 'refusal');

const listCheckouts = ({ stack, shipment }) =>
  stack.paymentGateway.listEntries().filter(({ orderId }) => orderId === shipment.order.id);

const STEP_HANDLERS = {
  start: ({ shipment }) => getOutcome(startPayment(shipment)),
  settle: ({ stack, shipment }) => getOutcome(payShipment(stack, shipment)),
  advanceTime: ({ stack }, { minutes }) => stack.advanceTime(minutes * MINUTE),

  async pay(run, { checkoutAge, differenceFen }) {
    const checkouts = listCheckouts(run).filter(({ status }) => status.state !== 'paid');
    if (checkouts.length === 0) return;

    const { providerRef, amountFen } = checkouts.at(-1 - (checkoutAge % checkouts.length));
    await run.stack.paymentGateway.approvePayment(providerRef, amountFen + differenceFen);
  },

  async declineAndRestart(run) {
    const { providerRef, status } = listCheckouts(run).at(-1);
    if (status.state === 'pending') await run.stack.paymentGateway.declinePayment(providerRef);
    await getOutcome(startPayment(run.shipment));
  },

  async adjust(run, { percent }) {
    const amountFen = Math.trunc((run.chargedFen * percent) / 100);
    const outcome = await getOutcome(adjustShipment(run.stack, run.shipment, amountFen));
    if (outcome === 'ok') run.chargedFen += amountFen;
  },
};

/** Each refund call takes one fault from the returned queue. */
function injectRefundFaults(gateway) {
  const faultQueue = [];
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
  return faultQueue;
}

test("after any payments, adjustments and refunds, every balance equals the gateway's", async ({
  stack,
}) => {
  stack.server.http.log.level = 'silent';
  const faultQueue = injectRefundFaults(stack.paymentGateway);

  async function checkHistory(history, faults) {
    const shipment = await createUnloadedShipment(stack, { shipper: await signInShipper(stack) });
    const { shipper, params } = shipment;
    const run = { stack, shipment, chargedFen: (await startPayment(shipment)).amountFen };

    faultQueue.push(...faults);
    for (const step of history) await STEP_HANDLERS[step.kind](run, step);
    faultQueue.length = 0;
    for (const checkout of listCheckouts(run)) await sendPaymentCallback(stack, checkout);
    await stack.advanceTime(5 * MINUTE);

    const paidFen = sumBy(listCheckouts(run), ({ status }) => status.amountFen ?? 0);
    const refundedFen = sumBy(listCheckouts(run), 'refundedFen');
    const { status } = await shipper.api.getOrder({ params });
    const netFen = status === 'settled' ? run.chargedFen : 0;
    const totals = await shipper.api.getStatementTotals({ params: { month: '2027-01' } });

    expect(paidFen - refundedFen).toBe(netFen);
    expect(totals).toMatchObject({ paidFen, refundedFen, netFen, uninvoicedFen: netFen });
    expect(sumPriceLines(totals.priceLines) + totals.adjustmentFen).toBe(netFen);
    expect(sumBy(await shipper.api.listInvoiceableMonths(), 'amountFen')).toBe(netFen);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { minLength: 8, maxLength: 14 }),
      fc.array(refundFaults, { maxLength: 4 }),
      checkHistory,
    ),
    { seed: 20270108, numRuns: 25 },
  );
});
