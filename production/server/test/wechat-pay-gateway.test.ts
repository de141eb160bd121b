import { MINUTE } from '@coldchain/domain';
import { PermanentError } from '@coldchain/server';
import { describe, expect } from 'vitest';

import { WechatPayGateway } from '../src/adapters/wechat-pay-gateway';
import { createReturnUrls } from '../src/return-urls';
import {
  buildErrorReply,
  buildNotification,
  MERCHANT_KEYS,
  SUCCESS_TIME,
  WECHAT_KEYS,
  WECHAT_PAY_ACCOUNT,
} from './fakes/wechat-pay';
import { test as baseTest } from './support/fixtures';

const NOW = '2027-01-31T15:45:00.000Z';
const AMOUNT_FEN = 1_019_813;
const PAYER = { ip: '203.0.113.7', returnTo: 'web' };
const SUCCESS_INSTANT = new Date(SUCCESS_TIME).toISOString();
const PAID_STATUS = { state: 'paid', amountFen: AMOUNT_FEN, paidAt: SUCCESS_INSTANT };

function createGateway(wechatPay, overrides = {}) {
  return new WechatPayGateway({
    ...WECHAT_PAY_ACCOUNT,
    ...createReturnUrls('https://freight.example'),
    merchantPrivateKey: MERCHANT_KEYS.privateKey,
    wechatPublicKey: WECHAT_KEYS.publicKey,
    callbackUrl: 'https://freight.example/callbacks',
    getPayUrl: (providerRef, returnTo) => `https://freight.example/${returnTo}/${providerRef}`,
    clock: { now: () => NOW },
    ...overrides,
    baseUrl: wechatPay.url,
  });
}

const test = baseTest.extend({
  gateway: ({ wechatPay }, use) => use(createGateway(wechatPay)),
  checkout: async ({ gateway }, use) =>
    use({ ...(await gateway.createPayment()), orderId: 'order-1', amountFen: AMOUNT_FEN }),
  /** That of `checkout`, after the payer has opened it. */
  async providerRef({ gateway, checkout }, use) {
    await gateway.createProviderUrl(checkout, PAYER);
    await use(checkout.providerRef);
  },
});

describe('createProviderUrl', () => {
  test('orders the exact amount until the checkout expires', ({ wechatPay, providerRef }) => {
    expect(wechatPay.orders).toMatchObject([
      {
        out_trade_no: providerRef,
        amount: { total: AMOUNT_FEN },
        time_expire: '2027-02-01T00:15:00+08:00',
      },
    ]);
  });

  test('gives a new URL each time', async ({ gateway, checkout }) => {
    const firstUrl = await gateway.createProviderUrl(checkout, PAYER);

    expect(await gateway.createProviderUrl(checkout, PAYER)).not.toBe(firstUrl);
  });

  test('sends an IPv4-mapped address as IPv4', async ({ wechatPay, gateway, checkout }) => {
    await gateway.createProviderUrl(checkout, { ...PAYER, ip: '::ffff:203.0.113.7' });

    expect(wechatPay.orders[0].scene_info.payer_client_ip).toBe('203.0.113.7');
  });

  test.for([
    ['web', undefined, '/orders/order-1'],
    ['app', undefined, '/v1/orders/order-1/payment-return'],
    ['app', 'batch-1', '/v1/payments/batch-1/payment-return'],
  ])(
    'returns a payer from the %s with batchId %s to %s',
    async ([returnTo, batchId, path], { gateway, checkout }) => {
      const url = await gateway.createProviderUrl({ ...checkout, batchId }, { ...PAYER, returnTo });

      expect(new URL(url).searchParams.get('redirect_url')).toBe(`https://freight.example${path}`);
    },
  );

  test('rejects for a paid checkout', async ({ wechatPay, gateway, checkout, providerRef }) => {
    wechatPay.payOrder(providerRef);

    await expect(gateway.createProviderUrl(checkout, PAYER)).rejects.toThrow('OUT_TRADE_NO_USED');
  });
});

describe('confirm', () => {
  test('reports pending before the payer opens the checkout', async ({ gateway, checkout }) => {
    expect(await gateway.confirm(checkout.providerRef)).toEqual({ state: 'pending' });
  });

  test.for([
    [{ trade_state: 'NOTPAY' }, { state: 'pending' }],
    [{ trade_state: 'CLOSED' }, { state: 'declined' }],
    [{ trade_state: 'SUCCESS' }, PAID_STATUS],
    [{ trade_state: 'REFUND' }, PAID_STATUS],
    [{ amount: { total: AMOUNT_FEN, payer_total: 1 } }, PAID_STATUS],
    [{ success_time: undefined }, { ...PAID_STATUS, paidAt: undefined }],
  ])('maps %j to %j', async ([transaction, expected], { wechatPay, gateway, providerRef }) => {
    wechatPay.payOrder(providerRef, transaction);

    expect(await gateway.confirm(providerRef)).toEqual(expected);
  });

  test('rejects on a system error', async ({ wechatPay, gateway, providerRef }) => {
    wechatPay.interceptOperation('queryOrder', () => buildErrorReply('SYSTEM_ERROR'));

    await expect(gateway.confirm(providerRef)).rejects.toThrow('SYSTEM_ERROR');
  });

  test('rejects an unsigned reply', async ({ wechatPay, gateway, providerRef }) => {
    wechatPay.interceptOperation('queryOrder', (runOperation) => ({ body: runOperation().body }));

    await expect(gateway.confirm(providerRef)).rejects.toThrow('Headers incomplete');
  });

  test('rejects a signed reply about another transaction', async ({
    wechatPay,
    gateway,
    providerRef,
  }) => {
    wechatPay.payOrder(providerRef, { out_trade_no: 'another_trade' });

    await expect(gateway.confirm(providerRef)).rejects.toThrow('received another_trade');
  });

  test.for([
    ['SIGN_ERROR', { merchantPrivateKey: WECHAT_KEYS.privateKey }],
    ['EV3_RES_HEADER_SIGNATURE_DIGEST', { wechatPublicKey: MERCHANT_KEYS.publicKey }],
  ])(
    'rejects with %s when a key is incorrect',
    async ([code, keys], { wechatPay, providerRef }) => {
      await expect(createGateway(wechatPay, keys).confirm(providerRef)).rejects.toMatchObject({
        code,
      });
    },
  );
});

describe('close', () => {
  test('closes an unpaid transaction', async ({ gateway, providerRef }) => {
    expect(await gateway.close(providerRef)).toBe(true);
    expect(await gateway.confirm(providerRef)).toEqual({ state: 'declined' });
  });

  test('resolves with false before the payer opens the checkout', async ({ gateway, checkout }) => {
    expect(await gateway.close(checkout.providerRef)).toBe(false);
  });

  test.for(['SUCCESS', 'CLOSED'])(
    'resolves with false for a transaction in %s',
    async (trade_state, { wechatPay, gateway, providerRef }) => {
      wechatPay.payOrder(providerRef, { trade_state });

      expect(await gateway.close(providerRef)).toBe(false);
    },
  );
});

describe('refund', () => {
  test.beforeEach(({ wechatPay, providerRef }) => wechatPay.payOrder(providerRef));

  const expectRejection = (refund, isPermanent) =>
    expect(refund).rejects.toSatisfy((error) => error instanceof PermanentError === isPermanent);

  test('is processing once WeChat has accepted it', async ({ gateway, providerRef }) => {
    expect(await gateway.refund(providerRef, 100, 'key1')).toEqual({ state: 'processing' });
  });

  test('succeeds with the time of the payout', async ({ wechatPay, gateway, providerRef }) => {
    await gateway.refund(providerRef, 100, 'key1');
    wechatPay.finishRefund('key1', 'SUCCESS');

    expect(await gateway.refund(providerRef, 100, 'key1')).toEqual({
      state: 'succeeded',
      refundedAt: SUCCESS_INSTANT,
    });
  });

  test('pays out once for each key', async ({ wechatPay, gateway, providerRef }) => {
    for (const key of ['key1', 'key1', 'key2']) await gateway.refund(providerRef, 100, key);

    expect(wechatPay.listRefundAmounts(providerRef)).toEqual([100, 100]);
  });

  test('finds an accepted refund that was answered with an error', async ({
    wechatPay,
    gateway,
    providerRef,
  }) => {
    wechatPay.interceptOperation('createRefund', (runOperation) => {
      runOperation();
      return buildErrorReply('SYSTEM_ERROR');
    });
    await expect(gateway.refund(providerRef, AMOUNT_FEN, 'key1')).rejects.toThrow('SYSTEM_ERROR');

    expect(await gateway.refund(providerRef, AMOUNT_FEN, 'key1')).toEqual({ state: 'processing' });
  });

  test('is refused permanently beyond the amount paid', async ({ gateway, providerRef }) => {
    await gateway.refund(providerRef, 1, 'key1');

    await expectRejection(gateway.refund(providerRef, AMOUNT_FEN, 'key2'), true);
  });

  test.for([
    ['CLOSED', true],
    ['ABNORMAL', false],
  ])(
    'treats the status %s as permanent: %s',
    async ([status, isPermanent], { wechatPay, gateway, providerRef }) => {
      await gateway.refund(providerRef, 100, 'key1');
      wechatPay.finishRefund('key1', status);

      await expectRejection(gateway.refund(providerRef, 100, 'key1'), isPermanent);
    },
  );

  test.for([
    ['USER_ACCOUNT_ABNORMAL', true],
    ['RESOURCE_NOT_EXISTS', true],
    ['NOT_ENOUGH', false],
    ['FREQUENCY_LIMITED', false],
    ['SYSTEM_ERROR', false],
  ])(
    'treats the error %s as permanent: %s',
    async ([code, isPermanent], { wechatPay, gateway, providerRef }) => {
      wechatPay.interceptOperation('createRefund', () => buildErrorReply(code));

      await expectRejection(gateway.refund(providerRef, 100, 'key1'), isPermanent);
    },
  );
});

describe('verifyCallback', () => {
  const buildCallback = (transaction, ageMs = 0) =>
    buildNotification({ out_trade_no: 'trade1', ...transaction }, Date.parse(NOW) - ageMs);

  test('accepts a signed notification', ({ gateway }) => {
    expect(gateway.verifyCallback(buildCallback({}, 5 * MINUTE))).toBe('trade1');
  });

  test('refuses a body that was serialized again', ({ gateway }) => {
    const { headers, body } = buildCallback();

    expect(gateway.verifyCallback({ headers, body: JSON.stringify(JSON.parse(body)) })).toBeNull();
  });

  test.for([
    { 'wechatpay-signature': 'WECHATPAY/SIGNTEST/AAAA' },
    { 'wechatpay-signature': undefined },
    { 'wechatpay-serial': 'PUB_KEY_ID_2' },
    { 'wechatpay-nonce': 'another' },
  ])('refuses a notification with the header %o', (header, { gateway }) => {
    const { headers, body } = buildCallback();

    expect(gateway.verifyCallback({ headers: { ...headers, ...header }, body })).toBeNull();
  });

  test.for([6, -6])('refuses a notification that is %i minutes old', (minutes, { gateway }) => {
    expect(gateway.verifyCallback(buildCallback({}, minutes * MINUTE))).toBeNull();
  });

  test.for([{ appid: 'wx0000000000000002' }, { mchid: '1900000002' }])(
    'refuses a signed notification for %j',
    (merchant, { gateway }) => {
      expect(gateway.verifyCallback(buildCallback(merchant))).toBeNull();
    },
  );
});
