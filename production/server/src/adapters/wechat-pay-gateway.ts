import { addMs, formatChinaTime, type Fen, type GatewayStatus } from '@coldchain/domain';
import {
  PermanentError,
  type Checkout,
  type GatewayCallback,
  type GatewayPayment,
  type Payer,
  type PaymentGateway,
  type RefundStatus,
} from '@coldchain/server';

import type { ReturnUrls } from '../return-urls';
import {
  assertReplyField,
  generateProviderRef,
  parseGatewayTime,
  PAYMENT_LIFETIME,
  PAYMENT_SUBJECT,
} from './gateway-common';
import {
  hasWechatPayCode,
  WechatPayClient,
  type WechatPayClientOptions,
} from './wechat-pay-client';

const TRANSACTIONS_PATH = '/v3/pay/transactions';
const REFUNDS_PATH = '/v3/refund/domestic/refunds';
const IPV4_MAPPED_PREFIX = /^::ffff:/;
const NOT_FOUND_CODES = ['ORDER_NOT_EXIST', 'RESOURCE_NOT_EXISTS'];
/** Leaves out what the merchant can correct, such as a low balance or an incorrect key. */
const PERMANENT_REFUND_CODES = [
  ...NOT_FOUND_CODES,
  'INVALID_REQUEST',
  'PARAM_ERROR',
  'USER_ACCOUNT_ABNORMAL',
];

interface WechatPayOptions extends WechatPayClientOptions, ReturnUrls {
  appId: string;
  callbackUrl: string;
  /** The server's page that calls `createProviderUrl`. */
  getPayUrl: (providerRef: string, returnTo: Payer['returnTo']) => string;
}

interface Transaction {
  out_trade_no: string;
  trade_state: string;
  /** `total` includes what WeChat's coupons paid. */
  amount: { total: Fen };
  success_time?: string;
}

interface Refund {
  out_refund_no: string;
  status: string;
  success_time?: string;
}

function ignoreNotFound(error: unknown): undefined {
  if (!hasWechatPayCode(error, NOT_FOUND_CODES)) throw error;
}

function toGatewayStatus(transaction: Transaction): GatewayStatus {
  switch (transaction.trade_state) {
    case 'NOTPAY':
      return { state: 'pending' };
    case 'CLOSED':
      return { state: 'declined' };
    case 'SUCCESS':
    case 'REFUND':
      return {
        state: 'paid',
        amountFen: transaction.amount.total,
        paidAt: parseGatewayTime(transaction.success_time),
      };
    default:
      throw new Error(`Unknown trade_state ${transaction.trade_state}`);
  }
}

function toRefundStatus(refund: Refund): RefundStatus {
  const message = `Refund ${refund.out_refund_no} has status ${refund.status}`;

  switch (refund.status) {
    case 'PROCESSING':
      return { state: 'processing' };
    case 'SUCCESS':
      return { state: 'succeeded', refundedAt: parseGatewayTime(refund.success_time) };
    case 'CLOSED':
      throw new PermanentError(message);
    default:
      // ABNORMAL can still be paid out from WeChat's console, so a new refund could pay twice.
      throw new Error(message);
  }
}

/** WeChat Pay H5. A payment's `providerRef` is its `out_trade_no`. */
export class WechatPayGateway implements PaymentGateway {
  private readonly client: WechatPayClient;

  constructor(private readonly options: WechatPayOptions) {
    this.client = new WechatPayClient(options);
  }

  /** Sends nothing. WeChat gets the transaction when the payer opens `payUrl`. */
  createPayment(): Promise<GatewayPayment> {
    const { clock, getPayUrl } = this.options;
    const providerRef = generateProviderRef();
    const expiresAt = addMs(clock.now(), PAYMENT_LIFETIME);
    return Promise.resolve({ providerRef, payUrl: getPayUrl(providerRef, 'web'), expiresAt });
  }

  buildAppPayUrl({ providerRef }: Checkout): Promise<string> {
    return Promise.resolve(this.options.getPayUrl(providerRef, 'app'));
  }

  /** Every URL of a checkout has one `out_trade_no`, which WeChat collects at most once. */
  async createProviderUrl(checkout: Checkout, { ip, returnTo }: Payer): Promise<string> {
    const { appId, merchantId, callbackUrl, getAppReturnUrl, getReturnUrl } = this.options;
    const reply = await this.client.sendRequest<{ h5_url: string }>(
      'POST',
      `${TRANSACTIONS_PATH}/h5`,
      {
        appid: appId,
        mchid: merchantId,
        description: PAYMENT_SUBJECT,
        out_trade_no: checkout.providerRef,
        time_expire: `${formatChinaTime(checkout.expiresAt).replace(' ', 'T')}+08:00`,
        notify_url: callbackUrl,
        amount: { total: checkout.amountFen, currency: 'CNY' },
        scene_info: {
          payer_client_ip: ip.replace(IPV4_MAPPED_PREFIX, ''),
          h5_info: { type: 'Wap' },
        },
      },
    );

    const getUrl = returnTo === 'app' ? getAppReturnUrl : getReturnUrl;
    const returnUrl = getUrl(checkout.orderId, checkout.batchId);
    return `${reply.h5_url}&redirect_url=${encodeURIComponent(returnUrl)}`;
  }

  async confirm(providerRef: string): Promise<GatewayStatus> {
    const transaction = await this.getTransaction(providerRef).catch(ignoreNotFound);
    return transaction ? toGatewayStatus(transaction) : { state: 'pending' };
  }

  async close(providerRef: string): Promise<boolean> {
    const transaction = await this.getTransaction(providerRef).catch(ignoreNotFound);
    if (transaction?.trade_state !== 'NOTPAY') return false;

    await this.client.sendRequest(
      'POST',
      `${TRANSACTIONS_PATH}/out-trade-no/${providerRef}/close`,
      {
        mchid: this.options.merchantId,
      },
    );
    return true;
  }

  async refund(providerRef: string, amountFen: Fen, refundKey: string): Promise<RefundStatus> {
    const earlierRefund = await this.client
      .sendRequest<Refund>('GET', `${REFUNDS_PATH}/${refundKey}`)
      .catch(ignoreNotFound);
    const refund = earlierRefund ?? (await this.createRefund(providerRef, amountFen, refundKey));

    assertReplyField(refund, 'out_refund_no', refundKey);
    return toRefundStatus(refund);
  }

  /** The amount and the state in a callback are ignored: the server reads them with `confirm`. */
  verifyCallback(callback: GatewayCallback): string | null {
    const { appid, mchid, out_trade_no } = this.client.decryptNotification(callback) ?? {};
    const isValid = appid === this.options.appId && mchid === this.options.merchantId;
    return isValid ? String(out_trade_no) : null;
  }

  private async getTransaction(providerRef: string): Promise<Transaction> {
    const path = `${TRANSACTIONS_PATH}/out-trade-no/${providerRef}?mchid=${this.options.merchantId}`;
    const transaction = await this.client.sendRequest<Transaction>('GET', path);
    assertReplyField(transaction, 'out_trade_no', providerRef);
    return transaction;
  }

  private async createRefund(
    providerRef: string,
    amountFen: Fen,
    refundKey: string,
  ): Promise<Refund> {
    try {
      const { amount } = await this.getTransaction(providerRef);
      return await this.client.sendRequest<Refund>('POST', REFUNDS_PATH, {
        out_trade_no: providerRef,
        out_refund_no: refundKey,
        amount: { refund: amountFen, total: amount.total, currency: 'CNY' },
      });
    } catch (error) {
      if (!hasWechatPayCode(error, PERMANENT_REFUND_CODES)) throw error;
      throw new PermanentError(error.message, { cause: error });
    }
  }
}
