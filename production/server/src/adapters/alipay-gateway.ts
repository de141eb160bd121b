import type { KeyObject } from 'node:crypto';

import {
  addMs,
  formatChinaTime,
  toYuanDecimal,
  type Fen,
  type GatewayStatus,
  type Instant,
} from '@coldchain/domain';
import type {
  Checkout,
  Clock,
  GatewayCallback,
  GatewayPayment,
  PaymentGateway,
  RefundStatus,
} from '@coldchain/server';
import { AlipaySdk } from 'alipay-sdk';

import type { ReturnUrls } from '../return-urls';
import {
  hasAlipayCode,
  NO_TRADE_CODE,
  rethrowAlipayError,
  WRONG_STATUS_CODES,
} from './alipay-errors';
import {
  assertReplyField,
  generateProviderRef,
  parseGatewayTime,
  PAYMENT_LIFETIME,
  PAYMENT_SUBJECT,
} from './gateway-common';

/** A refund makes two requests within the server's timeout of eight seconds for one call. */
const REQUEST_TIMEOUT_MS = 3500;

export interface AlipayOptions extends ReturnUrls {
  baseUrl: string;
  appId: string;
  sellerId: string;
  appPrivateKey: KeyObject;
  alipayPublicKey: KeyObject;
  callbackUrl: string;
  clock: Clock;
}

interface Trade {
  out_trade_no: string;
  trade_status: string;
  total_amount: string;
  send_pay_date?: string;
}

interface Refund {
  fund_change?: string;
  refund_status?: string;
  gmt_refund_pay?: string;
}

interface RefundKey {
  out_trade_no: string;
  out_request_no: string;
}

export function parseYuanDecimal(text: string): Fen {
  const [, yuan, fraction = ''] = /^(\d{1,9})(?:\.(\d{1,2}))?$/.exec(text) ?? [];
  if (yuan === undefined) throw new Error(`Amount "${text}" is not a yuan decimal`);
  return Number(yuan + fraction.padEnd(2, '0'));
}

/** Parses `yyyy-MM-dd HH:mm:ss` in Beijing time. Any other `text` counts as no time. */
function parseAlipayTime(text = ''): Instant | undefined {
  return parseGatewayTime(`${text.replace(' ', 'T')}+08:00`);
}

function toGatewayStatus(trade: Trade): GatewayStatus {
  switch (trade.trade_status) {
    case 'WAIT_BUYER_PAY':
      return { state: 'pending' };
    case 'TRADE_CLOSED':
      return { state: 'declined' };
    case 'TRADE_SUCCESS':
    case 'TRADE_FINISHED':
      return {
        state: 'paid',
        amountFen: parseYuanDecimal(trade.total_amount),
        paidAt: parseAlipayTime(trade.send_pay_date),
      };
    default:
      throw new Error(`Unknown trade_status ${trade.trade_status}`);
  }
}

/** Alipay mobile web pay. A payment's `providerRef` is its `out_trade_no`. */
export class AlipayGateway implements PaymentGateway {
  private readonly sdk: AlipaySdk;

  constructor(private readonly options: AlipayOptions) {
    const { baseUrl, appId, appPrivateKey, alipayPublicKey } = options;
    this.sdk = new AlipaySdk({
      appId,
      keyType: 'PKCS8',
      privateKey: appPrivateKey.export({ type: 'pkcs8', format: 'der' }).toString('base64'),
      alipayPublicKey: alipayPublicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
      gateway: `${baseUrl}/gateway.do`,
      endpoint: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
    });
  }

  /** Only signs a URL. Alipay creates the trade after the payer opens it. */
  createPayment(orderId: string, amountFen: Fen, batchId?: string): Promise<GatewayPayment> {
    const providerRef = generateProviderRef();
    const createdAt = this.options.clock.now();
    const expiresAt = addMs(createdAt, PAYMENT_LIFETIME);

    const checkout = { providerRef, orderId, amountFen, createdAt, expiresAt };
    const payUrl = this.signPayUrl(checkout, this.options.getReturnUrl(orderId, batchId));
    return Promise.resolve({ providerRef, payUrl, expiresAt });
  }

  /** Both URLs have one `out_trade_no`, which Alipay collects at most once. */
  buildAppPayUrl(checkout: Checkout): Promise<string> {
    const returnUrl = this.options.getAppReturnUrl(checkout.orderId, checkout.batchId);
    return Promise.resolve(this.signPayUrl(checkout, returnUrl));
  }

  async confirm(providerRef: string): Promise<GatewayStatus> {
    const trade = await this.findTrade(providerRef);
    if (!trade) return { state: 'pending' };

    assertReplyField(trade, 'out_trade_no', providerRef);
    return toGatewayStatus(trade);
  }

  async close(providerRef: string): Promise<boolean> {
    try {
      await this.sendRequest('close', { out_trade_no: providerRef });
      return true;
    } catch (error) {
      if (hasAlipayCode(error, [NO_TRADE_CODE, ...WRONG_STATUS_CODES])) return false;
      throw error;
    }
  }

  async refund(providerRef: string, amountFen: Fen, refundKey: string): Promise<RefundStatus> {
    // Alipay pays out once per out_request_no, however often the request is repeated.
    const key: RefundKey = { out_trade_no: providerRef, out_request_no: refundKey };

    const refund = await this.requestRefund(key, amountFen).catch(async (error: unknown) => {
      // This attempt or an earlier one may have succeeded without a reply that says so.
      const completedRefund = await this.findCompletedRefund(key);
      if (!completedRefund) throw error;
      return completedRefund;
    });
    return { state: 'succeeded', refundedAt: parseAlipayTime(refund.gmt_refund_pay) };
  }

  /** The amount and the state in a callback are ignored: the server reads them with `confirm`. */
  verifyCallback({ body }: GatewayCallback): string | null {
    const fields = Object.fromEntries(new URLSearchParams(body));
    const isValid =
      fields.app_id === this.options.appId &&
      fields.seller_id === this.options.sellerId &&
      fields.sign_type === 'RSA2' &&
      this.sdk.checkNotifySignV2(fields);
    return isValid ? (fields.out_trade_no ?? null) : null;
  }

  private signPayUrl(checkout: Checkout, returnUrl: string): string {
    return this.sdk.pageExecute('alipay.trade.wap.pay', 'GET', {
      // The SDK's default timestamp is in the time zone of the process.
      timestamp: formatChinaTime(checkout.createdAt),
      notifyUrl: this.options.callbackUrl,
      returnUrl,
      bizContent: {
        out_trade_no: checkout.providerRef,
        total_amount: toYuanDecimal(checkout.amountFen),
        subject: PAYMENT_SUBJECT,
        product_code: 'QUICK_WAP_WAY',
        quit_url: returnUrl,
        time_expire: formatChinaTime(checkout.expiresAt),
      },
    });
  }

  private async findTrade(providerRef: string): Promise<Trade | undefined> {
    try {
      return await this.sendRequest<Trade>('query', { out_trade_no: providerRef });
    } catch (error) {
      if (hasAlipayCode(error, [NO_TRADE_CODE])) return undefined;
      throw error;
    }
  }

  private async requestRefund(key: RefundKey, amountFen: Fen): Promise<Refund> {
    const reply = await this.sendRequest<Refund>('refund', {
      ...key,
      refund_amount: toYuanDecimal(amountFen),
    });
    if (reply.fund_change !== 'Y') {
      throw new Error(`Refund ${key.out_request_no} has fund_change ${reply.fund_change}`);
    }
    return reply;
  }

  private async findCompletedRefund(key: RefundKey): Promise<Refund | undefined> {
    const reply = await this.sendRequest<Refund>('fastpay/refund/query', {
      ...key,
      query_options: ['gmt_refund_pay'],
    });
    return reply.refund_status === 'REFUND_SUCCESS' ? reply : undefined;
  }

  private async sendRequest<Reply>(operation: string, body: object): Promise<Reply> {
    const { data } = await this.sdk
      .curl<Reply>('POST', `/v3/alipay/trade/${operation}`, { body })
      .catch(rethrowAlipayError);
    return data;
  }
}
