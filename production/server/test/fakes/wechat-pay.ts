import { createCipheriv, generateKeyPairSync, randomUUID, sign, verify } from 'node:crypto';
import { isIP } from 'node:net';

import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sum from 'lodash/sum';

import { startLoopbackServer } from './loopback-server';

export const WECHAT_PAY_ACCOUNT = {
  appId: 'wx0000000000000001',
  merchantId: '1900000001',
  certificateSerial: '1A2B3C4D5E6F708192A3B4C5D6E7F8091A2B3C4D',
  wechatPublicKeyId: 'PUB_KEY_ID_0119000000012027010100000000000001',
  apiV3Key: '7c1e90a4d3f85b62e0a9c47d18b3f526',
};
export const MERCHANT_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const WECHAT_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const SUCCESS_TIME = '2027-01-31T23:57:00+08:00';

function signAsWechat(text, epochMs = Date.now()) {
  const [timestamp, nonce] = [Math.floor(epochMs / 1000), randomUUID()];
  const message = Buffer.from(`${timestamp}\n${nonce}\n${text}\n`);
  return {
    'wechatpay-timestamp': String(timestamp),
    'wechatpay-nonce': nonce,
    'wechatpay-serial': WECHAT_PAY_ACCOUNT.wechatPublicKeyId,
    'wechatpay-signature': sign('sha256', message, WECHAT_KEYS.privateKey).toString('base64'),
  };
}

function buildSignedReply(body) {
  return { status: body ? 200 : 204, headers: signAsWechat(JSON.stringify(body) ?? ''), body };
}

const STATUS_BY_CODE = {
  SIGN_ERROR: 401,
  NOT_ENOUGH: 403,
  OUT_TRADE_NO_USED: 403,
  USER_ACCOUNT_ABNORMAL: 403,
  ORDER_NOT_EXIST: 404,
  RESOURCE_NOT_EXISTS: 404,
  FREQUENCY_LIMITED: 429,
  SYSTEM_ERROR: 500,
};

export function buildErrorReply(code) {
  return { status: STATUS_BY_CODE[code] ?? 400, body: { code, message: '请求失败' } };
}

function encryptResource(resource) {
  const [nonce, associated_data] = [randomUUID().slice(-12), 'transaction'];
  const cipher = createCipheriv('aes-256-gcm', WECHAT_PAY_ACCOUNT.apiV3Key, nonce);
  cipher.setAAD(Buffer.from(associated_data));
  const bytes = [cipher.update(JSON.stringify(resource)), cipher.final(), cipher.getAuthTag()];
  return { ciphertext: Buffer.concat(bytes).toString('base64'), nonce, associated_data };
}

/** The body is indented, so its signature does not survive parsing and serializing it again. */
export function buildNotification(transaction, epochMs) {
  const { appId: appid, merchantId: mchid } = WECHAT_PAY_ACCOUNT;
  const resource = encryptResource({ appid, mchid, trade_state: 'SUCCESS', ...transaction });
  const event = { event_type: 'TRANSACTION.SUCCESS', summary: '支付成功', resource };
  const body = JSON.stringify(event, null, 1);
  return { headers: { 'content-type': 'application/json', ...signAsWechat(body, epochMs) }, body };
}

function hasValidSignature({ method, url, headers, body }) {
  const [scheme, parameters] = headers.authorization.split(' ');
  const { mchid, serial_no, timestamp, nonce_str, signature } = Object.fromEntries(
    [...parameters.matchAll(/(\w+)="([^"]*)"/g)].map((match) => match.slice(1)),
  );
  const text = `${method}\n${url.pathname}${url.search}\n${timestamp}\n${nonce_str}\n${body}\n`;

  return (
    scheme === 'WECHATPAY2-SHA256-RSA2048' &&
    mchid === WECHAT_PAY_ACCOUNT.merchantId &&
    serial_no === WECHAT_PAY_ACCOUNT.certificateSerial &&
    verify('sha256', Buffer.from(text), MERCHANT_KEYS.publicKey, Buffer.from(signature, 'base64'))
  );
}

function isValidOrder({ description, out_trade_no, time_expire, notify_url, amount, scene_info }) {
  return (
    description &&
    /^[\w|*-]{6,32}$/.test(out_trade_no) &&
    /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+08:00$/.test(time_expire) &&
    /^https:[^?]+$/.test(notify_url) &&
    Number.isInteger(amount.total) &&
    isIP(scene_info.payer_client_ip) &&
    scene_info.h5_info.type === 'Wap'
  );
}

function listRefundAmounts({ refunds }, tradeNo) {
  return [...refunds.values()]
    .filter(({ out_trade_no, status }) => out_trade_no === tradeNo && status !== 'CLOSED')
    .map(({ amount }) => amount.refund);
}

function createOrder({ orders, transactions }, order) {
  const { appid, mchid, out_trade_no } = order;
  if (appid !== WECHAT_PAY_ACCOUNT.appId || mchid !== WECHAT_PAY_ACCOUNT.merchantId) {
    return buildErrorReply('APPID_MCHID_NOT_MATCH');
  }
  if (!isValidOrder(order)) return buildErrorReply('PARAM_ERROR');

  const transaction = { ...pick(order, 'out_trade_no', 'amount'), trade_state: 'NOTPAY' };
  if (!isEqual(transactions.get(out_trade_no) ?? transaction, transaction)) {
    return buildErrorReply('OUT_TRADE_NO_USED');
  }
  orders.push(order);
  transactions.set(out_trade_no, transaction);
  return buildSignedReply({ h5_url: `https://wechat.example/pay?prepay_id=${randomUUID()}` });
}

function queryOrder({ transactions }, { mchid }, tradeNo) {
  if (mchid !== WECHAT_PAY_ACCOUNT.merchantId) return buildErrorReply('PARAM_ERROR');
  const transaction = transactions.get(tradeNo);
  return transaction ? buildSignedReply(transaction) : buildErrorReply('ORDER_NOT_EXIST');
}

function closeOrder({ transactions }, { mchid }, tradeNo) {
  const transaction = transactions.get(tradeNo);
  if (mchid !== WECHAT_PAY_ACCOUNT.merchantId) return buildErrorReply('PARAM_ERROR');
  if (transaction?.trade_state === 'SUCCESS') return buildErrorReply('INVALID_REQUEST');

  if (transaction) transaction.trade_state = 'CLOSED';
  return buildSignedReply();
}

function createRefund(state, request) {
  const { out_trade_no, out_refund_no, amount } = request;
  const transaction = state.transactions.get(out_trade_no);
  if (state.refunds.has(out_refund_no)) return queryRefund(state, {}, out_refund_no);
  if (!transaction?.success_time) return buildErrorReply('RESOURCE_NOT_EXISTS');

  const refundedFen = sum([amount.refund, ...listRefundAmounts(state, out_trade_no)]);
  if (amount.currency !== 'CNY') return buildErrorReply('PARAM_ERROR');
  if (amount.total !== transaction.amount.total || refundedFen > amount.total) {
    return buildErrorReply('INVALID_REQUEST');
  }

  transaction.trade_state = 'REFUND';
  state.refunds.set(out_refund_no, { ...request, status: 'PROCESSING' });
  return queryRefund(state, {}, out_refund_no);
}

function queryRefund({ refunds }, _, refundNo) {
  const refund = refunds.get(refundNo);
  return refund ? buildSignedReply(refund) : buildErrorReply('RESOURCE_NOT_EXISTS');
}

const ROUTES = [
  [/^POST \/v3\/pay\/transactions\/h5$/, createOrder],
  [/^GET \/v3\/pay\/transactions\/out-trade-no\/(\w+)$/, queryOrder],
  [/^POST \/v3\/pay\/transactions\/out-trade-no\/(\w+)\/close$/, closeOrder],
  [/^POST \/v3\/refund\/domestic\/refunds$/, createRefund],
  [/^GET \/v3\/refund\/domestic\/refunds\/(\w+)$/, queryRefund],
];

export async function startFakeWechatPay() {
  const state = { orders: [], transactions: new Map(), refunds: new Map() };
  const interceptors = new Map();

  const server = await startLoopbackServer((request) => {
    if (!hasValidSignature(request)) return buildErrorReply('SIGN_ERROR');

    const { method, url, body } = request;
    const requestLine = `${method} ${url.pathname}`;
    const [pattern, operation] = ROUTES.find(([candidate]) => candidate.test(requestLine));
    const parameters = body ? JSON.parse(body) : Object.fromEntries(url.searchParams);
    const runOperation = () => operation(state, parameters, pattern.exec(requestLine)[1]);

    const interceptor = interceptors.get(operation.name);
    interceptors.delete(operation.name);
    return interceptor ? interceptor(runOperation) : runOperation();
  });

  return {
    ...server,
    orders: state.orders,
    /** Acts as the payer. By default the full amount is paid. */
    payOrder(tradeNo, overrides) {
      const changes = { trade_state: 'SUCCESS', success_time: SUCCESS_TIME, ...overrides };
      Object.assign(state.transactions.get(tradeNo), changes);
    },
    finishRefund(refundNo, status) {
      const success_time = status === 'SUCCESS' ? SUCCESS_TIME : undefined;
      Object.assign(state.refunds.get(refundNo), { status, success_time });
    },
    listRefundAmounts: (tradeNo) => listRefundAmounts(state, tradeNo),
    /** `interceptor` returns the reply. Its argument carries out the operation. */
    interceptOperation: (operationName, interceptor) =>
      interceptors.set(operationName, interceptor),
  };
}
