import { toYuanDecimal } from '@coldchain/domain';
import { PermanentError } from '@coldchain/server';
import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { AlipayGateway, parseYuanDecimal } from '../src/adapters/alipay-gateway';
import {
  ALIPAY_ACCOUNT,
  ALIPAY_KEYS,
  APP_KEYS,
  buildCallback,
  buildErrorReply,
  buildSignedReply,
  parsePayUrl,
} from './fakes/alipay';
import { test as baseTest } from './support/fixtures';

const AMOUNT_FEN = 1_019_813;
const PAID_STATUS = { state: 'paid', amountFen: AMOUNT_FEN, paidAt: '2027-01-31T15:57:00.000Z' };

function createGateway(alipay, overrides = {}) {
  return new AlipayGateway({
    ...ALIPAY_ACCOUNT,
    appPrivateKey: APP_KEYS.privateKey,
    alipayPublicKey: ALIPAY_KEYS.publicKey,
    callbackUrl: 'https://freight.example/v1/payment-callbacks',
    getReturnUrl: (orderId) => `https://freight.example/orders/${orderId}`,
    getAppReturnUrl: (orderId) => `https://freight.example/app/${orderId}`,
    clock: { now: () => '2027-01-31T15:45:00.000Z' },
    ...overrides,
    baseUrl: alipay.url,
  });
}

const test = baseTest.extend({
  gateway: ({ alipay }, use) => use(createGateway(alipay)),
  payment: async ({ gateway }, use) => use(await gateway.createPayment('order-1', AMOUNT_FEN)),
});

describe('parseYuanDecimal', () => {
  test('inverts toYuanDecimal for every amount that Alipay accepts', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000_000_000 }), (amountFen) => {
        expect(parseYuanDecimal(toYuanDecimal(amountFen))).toBe(amountFen);
      }),
    );
  });

  test('accepts fewer than two decimals', () => {
    expect(['88', '88.8'].map(parseYuanDecimal)).toEqual([8800, 8880]);
  });

  test.for(['', '1.005', '-1.00', '1e3', '1,000.00'])('rejects "%s"', (text) => {
    expect(() => parseYuanDecimal(text)).toThrow('is not a yuan decimal');
  });
});

test('the app URL of a checkout differs only in where it returns the payer', async ({
  gateway,
  payment,
}) => {
  const appPayUrl = await gateway.buildAppPayUrl({
    ...payment,
    orderId: 'order-1',
    amountFen: AMOUNT_FEN,
    createdAt: '2027-01-31T15:45:00.000Z',
  });

  expect({ ...parsePayUrl(appPayUrl), sign: null, biz_content: null }).toEqual({
    ...parsePayUrl(payment.payUrl),
    sign: null,
    biz_content: null,
    return_url: 'https://freight.example/app/order-1',
    quit_url: 'https://freight.example/app/order-1',
  });
});

describe('createPayment', () => {
  test('signs a checkout URL for the exact amount', ({ payment }) => {
    expect(parsePayUrl(payment.payUrl)).toMatchObject({
      method: 'alipay.trade.wap.pay',
      product_code: 'QUICK_WAP_WAY',
      app_id: ALIPAY_ACCOUNT.appId,
      out_trade_no: payment.providerRef,
      total_amount: '10198.13',
    });
  });

  test('states times in Beijing time', ({ payment }) => {
    expect(payment.expiresAt).toBe('2027-01-31T16:15:00.000Z');
    expect(parsePayUrl(payment.payUrl)).toMatchObject({
      timestamp: '2027-01-31 23:45:00',
      time_expire: '2027-02-01 00:15:00',
    });
  });

  test('gives each attempt for an order its own trade number', async ({ gateway, payment }) => {
    const { providerRef } = await gateway.createPayment('order-1', AMOUNT_FEN);

    expect(providerRef).toMatch(/^\w{1,64}$/);
    expect(providerRef).not.toBe(payment.providerRef);
  });
});

describe('confirm', () => {
  test('reports pending before the payer opens the checkout', async ({ gateway, payment }) => {
    expect(await gateway.confirm(payment.providerRef)).toEqual({ state: 'pending' });
  });

  test.for([
    [{ trade_status: 'WAIT_BUYER_PAY' }, { state: 'pending' }],
    [{ trade_status: 'TRADE_CLOSED' }, { state: 'declined' }],
    [{ trade_status: 'TRADE_SUCCESS' }, PAID_STATUS],
    [{ trade_status: 'TRADE_FINISHED' }, PAID_STATUS],
    [{ total_amount: '0.29' }, { ...PAID_STATUS, amountFen: 29 }],
    [{ send_pay_date: undefined }, { ...PAID_STATUS, paidAt: undefined }],
  ])('maps %j to %j', async ([trade, expected], { alipay, gateway, payment }) => {
    alipay.setTime('2027-01-31 23:57:00');
    alipay.submitCheckout(payment.payUrl, trade);

    expect(await gateway.confirm(payment.providerRef)).toEqual(expected);
  });

  test('rejects on a system error', async ({ alipay, gateway, payment }) => {
    alipay.interceptNextRequest(() => buildErrorReply('ACQ.SYSTEM_ERROR'));

    await expect(gateway.confirm(payment.providerRef)).rejects.toThrow('ACQ.SYSTEM_ERROR');
  });

  test('rejects a signed reply about another trade', async ({ alipay, gateway, payment }) => {
    alipay.submitCheckout(payment.payUrl, { out_trade_no: 'another_trade' });

    await expect(gateway.confirm(payment.providerRef)).rejects.toThrow('received another_trade');
  });

  test.for([
    ['invalid-signature', { appPrivateKey: ALIPAY_KEYS.privateKey }],
    ['response-signature-verify-error', { alipayPublicKey: APP_KEYS.publicKey }],
  ])('rejects with %s when a key is incorrect', async ([code, keys], { alipay, payment }) => {
    alipay.submitCheckout(payment.payUrl);

    const confirmation = createGateway(alipay, keys).confirm(payment.providerRef);

    await expect(confirmation).rejects.toMatchObject({ code });
  });
});

describe('close', () => {
  test('closes a trade that waits for its payer', async ({ alipay, gateway, payment }) => {
    alipay.submitCheckout(payment.payUrl, { trade_status: 'WAIT_BUYER_PAY' });

    expect(await gateway.close(payment.providerRef)).toBe(true);
    expect(await gateway.confirm(payment.providerRef)).toEqual({ state: 'declined' });
  });

  test('resolves with false before Alipay has the trade', async ({ gateway, payment }) => {
    expect(await gateway.close(payment.providerRef)).toBe(false);
  });

  test.for(['TRADE_SUCCESS', 'TRADE_CLOSED'])(
    'resolves with false for a trade in %s',
    async (tradeStatus, { alipay, gateway, payment }) => {
      alipay.submitCheckout(payment.payUrl, { trade_status: tradeStatus });

      expect(await gateway.close(payment.providerRef)).toBe(false);
    },
  );

  test('rejects on a system error', async ({ alipay, gateway, payment }) => {
    alipay.interceptNextRequest(() => buildErrorReply('ACQ.SYSTEM_ERROR'));

    await expect(gateway.close(payment.providerRef)).rejects.toThrow('ACQ.SYSTEM_ERROR');
  });
});

describe('refund', () => {
  test.beforeEach(({ alipay, payment }) => alipay.submitCheckout(payment.payUrl));

  test('pays out once when it is repeated', async ({ alipay, gateway, payment }) => {
    await gateway.refund(payment.providerRef, AMOUNT_FEN, 'key1');
    await gateway.refund(payment.providerRef, AMOUNT_FEN, 'key1');

    expect(alipay.listRefundAmounts(payment.providerRef)).toEqual(['10198.13']);
  });

  test('pays out once for each key', async ({ alipay, gateway, payment }) => {
    await gateway.refund(payment.providerRef, 100, 'key1');
    await gateway.refund(payment.providerRef, 100, 'key2');

    expect(alipay.listRefundAmounts(payment.providerRef)).toEqual(['1.00', '1.00']);
  });

  test('is refused permanently beyond the amount paid', async ({ gateway, payment }) => {
    await gateway.refund(payment.providerRef, 1, 'key1');

    await expect(gateway.refund(payment.providerRef, AMOUNT_FEN, 'key2')).rejects.toThrow(
      PermanentError,
    );
  });

  test('resolves when a completed refund is answered with an error', async ({
    alipay,
    gateway,
    payment,
  }) => {
    alipay.interceptNextRequest((executeRefund) => {
      executeRefund();
      return buildErrorReply('ACQ.SYSTEM_ERROR');
    });

    await expect(gateway.refund(payment.providerRef, AMOUNT_FEN, 'key1')).resolves.toMatchObject({
      state: 'succeeded',
    });
  });

  test('resolves with the time of the payout, also when it is repeated', async ({
    alipay,
    gateway,
    payment,
  }) => {
    alipay.setTime('2027-01-31 23:59:58');
    const firstResult = await gateway.refund(payment.providerRef, AMOUNT_FEN, 'key1');
    alipay.setTime('2027-02-01 00:02:00');
    const secondResult = await gateway.refund(payment.providerRef, AMOUNT_FEN, 'key1');

    expect(firstResult.refundedAt).toBe('2027-01-31T15:59:58.000Z');
    expect(secondResult).toEqual(firstResult);
  });

  test.for([
    ['ACQ.TRADE_HAS_FINISHED', true],
    ['ACQ.TRADE_NOT_ALLOW_REFUND', true],
    ['ACQ.BUYER_NOT_EXIST', true],
    ['ACQ.SELLER_BALANCE_NOT_ENOUGH', false],
    ['ACQ.SYSTEM_ERROR', false],
  ])('treats %s as permanent: %s', async ([code, isPermanent], { alipay, gateway, payment }) => {
    alipay.interceptNextRequest(() => buildErrorReply(code));

    await expect(gateway.refund(payment.providerRef, AMOUNT_FEN, 'key1')).rejects.toSatisfy(
      (error) => error instanceof PermanentError === isPermanent,
    );
  });

  test.for([
    ['ACQ.SELLER_BALANCE_NOT_ENOUGH', buildErrorReply('ACQ.SELLER_BALANCE_NOT_ENOUGH')],
    ['fund_change N', buildSignedReply({ fund_change: 'N' })],
  ])('rejects on %s if no money moved', async ([message, reply], { alipay, gateway, payment }) => {
    alipay.interceptNextRequest(() => reply);

    await expect(gateway.refund(payment.providerRef, AMOUNT_FEN, 'key1')).rejects.toThrow(message);
  });
});

describe('verifyCallback', () => {
  const verifyFields = (gateway, fields) =>
    gateway.verifyCallback({ headers: {}, body: new URLSearchParams(fields).toString() });

  test('accepts a signed callback that contains a percent sign', ({ gateway, payment }) => {
    const fields = buildCallback(payment.payUrl, { body: '100% 冷链' });

    expect(verifyFields(gateway, fields)).toBe(payment.providerRef);
  });

  test.for([{ total_amount: '0.01' }, { sign: '' }, { sign: '%%%' }, { sign_type: 'MD5' }])(
    'refuses a callback with %j set after signing',
    (change, { gateway, payment }) => {
      expect(verifyFields(gateway, { ...buildCallback(payment.payUrl), ...change })).toBeNull();
    },
  );

  test.for([{ app_id: '2021000000000002' }, { seller_id: '2088000000000002' }])(
    'refuses a signed callback for %j',
    (merchant, { gateway, payment }) => {
      expect(verifyFields(gateway, buildCallback(payment.payUrl, merchant))).toBeNull();
    },
  );
});
