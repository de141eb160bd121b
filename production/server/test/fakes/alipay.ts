import { generateKeyPairSync, randomUUID, sign, verify } from 'node:crypto';

import { formatChinaTime } from '@coldchain/domain';
import map from 'lodash/map';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';

import { startLoopbackServer } from './loopback-server';

export const ALIPAY_ACCOUNT = { appId: '2021000000000001', sellerId: '2088000000000001' };
export const APP_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const ALIPAY_KEYS = generateKeyPairSync('rsa', { modulusLength: 2048 });

function signAsAlipay(text) {
  return sign('sha256', Buffer.from(text), ALIPAY_KEYS.privateKey).toString('base64');
}

function isSignedByApp(text, signature) {
  return verify('sha256', Buffer.from(text), APP_KEYS.publicKey, Buffer.from(signature, 'base64'));
}

function joinSortedFields(fields) {
  return Object.keys(fields)
    .sort()
    .map((name) => `${name}=${fields[name]}`)
    .join('&');
}

/** Returns the URL's parameters merged with its `biz_content`. Throws if the signature is invalid. */
export function parsePayUrl(payUrl) {
  const { sign: signature, ...fields } = Object.fromEntries(new URL(payUrl).searchParams);
  if (!isSignedByApp(joinSortedFields(fields), signature)) throw new Error('invalid-signature');
  return { ...fields, ...JSON.parse(fields.biz_content) };
}

export function buildCallback(payUrl, overrides = {}) {
  const { out_trade_no, total_amount, subject } = parsePayUrl(payUrl);
  const fields = {
    app_id: ALIPAY_ACCOUNT.appId,
    seller_id: ALIPAY_ACCOUNT.sellerId,
    notify_type: 'trade_status_sync',
    trade_status: 'TRADE_SUCCESS',
    out_trade_no,
    total_amount,
    subject,
    ...overrides,
  };
  return { ...fields, sign_type: 'RSA2', sign: signAsAlipay(joinSortedFields(fields)) };
}

export function buildSignedReply(body) {
  const [timestamp, nonce] = [Date.now(), randomUUID()];
  const signature = signAsAlipay(`${timestamp}\n${nonce}\n${JSON.stringify(body)}\n`);
  return {
    headers: {
      'alipay-timestamp': timestamp,
      'alipay-nonce': nonce,
      'alipay-signature': signature,
    },
    body,
  };
}

export function buildErrorReply(code, status = 400) {
  return { status, body: { code, message: code } };
}

function hasValidSignature({ method, url, headers, body }) {
  const [, authString, signature] = /^ALIPAY-SHA256withRSA (.+),sign=(.+)$/.exec(
    headers.authorization,
  );
  return (
    authString.startsWith(`app_id=${ALIPAY_ACCOUNT.appId},`) &&
    isSignedByApp(`${authString}\n${method}\n${url.pathname}\n${body}\n`, signature)
  );
}

const toFen = (yuanDecimal) => Math.round(Number(yuanDecimal) * 100);

const HANDLERS_BY_OPERATION = {
  query: ({ refunds, ...trade }) => buildSignedReply(trade),

  close(trade) {
    if (trade.trade_status !== 'WAIT_BUYER_PAY') return buildErrorReply('ACQ.TRADE_STATUS_ERROR');

    trade.trade_status = 'TRADE_CLOSED';
    return buildSignedReply({ out_trade_no: trade.out_trade_no });
  },

  refund(trade, { out_request_no, refund_amount }, beijingTime) {
    if (trade.refunds.has(out_request_no)) return buildSignedReply({ fund_change: 'N' });
    if (trade.trade_status !== 'TRADE_SUCCESS') return buildErrorReply('ACQ.TRADE_STATUS_ERROR');
    const amounts = [refund_amount, ...map([...trade.refunds.values()], 'refund_amount')];
    const remainingFen = toFen(trade.total_amount) - sumBy(amounts, toFen);
    if (remainingFen < 0) {
      return buildErrorReply('ACQ.REFUND_AMT_NOT_EQUAL_TOTAL');
    }

    trade.refunds.set(out_request_no, { refund_amount, gmt_refund_pay: beijingTime });
    if (remainingFen === 0) trade.trade_status = 'TRADE_CLOSED';
    return buildSignedReply({ fund_change: 'Y', gmt_refund_pay: beijingTime });
  },

  'fastpay/refund/query'({ refunds }, { out_request_no, query_options = [] }) {
    const refund = refunds.get(out_request_no);
    return buildSignedReply(
      refund ? { refund_status: 'REFUND_SUCCESS', ...pick(refund, query_options) } : {},
    );
  },
};

export async function startFakeAlipay() {
  const trades = new Map();
  const interceptors = [];
  let fixedTime;
  const getBeijingTime = () => fixedTime ?? formatChinaTime(new Date().toISOString());

  function handleOperation({ url, body }) {
    const parameters = JSON.parse(body);
    const trade = trades.get(parameters.out_trade_no);
    if (!trade) return buildErrorReply('ACQ.TRADE_NOT_EXIST');
    const operation = url.pathname.replace('/v3/alipay/trade/', '');
    return HANDLERS_BY_OPERATION[operation](trade, parameters, getBeijingTime());
  }

  const server = await startLoopbackServer((request) => {
    if (!hasValidSignature(request)) return buildErrorReply('invalid-signature', 401);

    const interceptor = interceptors.shift();
    return interceptor ? interceptor(() => handleOperation(request)) : handleOperation(request);
  });

  return {
    ...server,
    /** Acts as the payer. By default the full amount is paid. */
    submitCheckout(payUrl, overrides = {}) {
      const { out_trade_no, total_amount } = parsePayUrl(payUrl);
      const trade = { out_trade_no, total_amount, trade_status: 'TRADE_SUCCESS', ...overrides };
      trades.set(out_trade_no, { send_pay_date: getBeijingTime(), ...trade, refunds: new Map() });
    },
    listRefundAmounts: (providerRef) =>
      map([...trades.get(providerRef).refunds.values()], 'refund_amount'),
    /** `beijingTime` is `yyyy-MM-dd HH:mm:ss`. */
    setTime: (beijingTime) => void (fixedTime = beijingTime),
    /** `interceptor` returns the reply. Its argument carries out the operation. */
    interceptNextRequest: (interceptor) => interceptors.push(interceptor),
  };
}
