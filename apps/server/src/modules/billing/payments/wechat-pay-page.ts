import noop from 'lodash/noop';

import type { Context } from '../../../platform/context';
import type { FileReply } from '../../../platform/http/routes';
import type { Payer } from '../../../ports';
import { callGateway } from './gateways';
import { renderLinkPage } from './link-page';
import { getBatchId, getPaymentByRef } from './payment-rows';

const OPENING_TEXTS = {
  title: { en: 'Opening WeChat Pay', zh: '正在打开微信支付' },
  hint: {
    en: "Use your phone's browser, outside WeChat.",
    zh: '请使用手机浏览器，不要在微信内打开。',
  },
  label: { en: 'Open WeChat Pay', zh: '打开微信支付' },
};
const ENDED_TEXTS = {
  title: { en: 'This payment has ended', zh: '本次支付已结束' },
  hint: { en: 'Go back to see its result, or to pay again.', zh: '请返回查看结果，或重新支付。' },
  label: { en: 'Go back', zh: '返回' },
};
const FAILURE_TEXTS = {
  ...ENDED_TEXTS,
  title: { en: 'WeChat Pay did not open', zh: '未能打开微信支付' },
  hint: {
    en: 'Go back to try again, or to pay another way.',
    zh: '请返回重试，或选择其他支付方式。',
  },
};

/**
 * WeChat's URL lasts five minutes, and opens only from the payer's address with this server's origin
 * as the Referer. So each load of this page requests a new one, and follows it.
 */
export async function renderWechatPayPage(
  context: Context,
  providerRef: string,
  payer: Payer,
): Promise<FileReply> {
  const payment = await getPaymentByRef(context, 'wechat_pay', providerRef);
  const batchId = getBatchId(payment);
  const backPath = batchId ? `payments/${batchId}` : `orders/${payment.orderId}`;
  const backUrl = payer.returnTo === 'app' ? `coldchain://${backPath}` : `/${backPath}`;
  if (payment.state !== 'created' || payment.expiresAt <= context.clock.now()) {
    return renderLinkPage({ ...ENDED_TEXTS, url: backUrl, isAutomatic: false });
  }

  const url = await callGateway(context, 'wechat_pay', async (gateway) =>
    gateway.createProviderUrl?.({ ...payment, batchId }, payer),
  ).catch(noop);
  return url
    ? renderLinkPage({ ...OPENING_TEXTS, url, isAutomatic: true })
    : renderLinkPage({ ...FAILURE_TEXTS, url: backUrl, isAutomatic: false });
}
