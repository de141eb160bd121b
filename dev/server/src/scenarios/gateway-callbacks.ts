import type { Stack } from '../stack';
import type { ManualPaymentGateways } from '../stand-ins/payment-gateway';

/** Sends the callback of a stand-in gateway to the route of its `provider`. */
export function sendGatewayCallback(
  stack: Stack,
  provider: keyof ManualPaymentGateways,
  providerRef: string,
): Promise<unknown> {
  const api = stack.createClient();

  if (provider === 'wechat_pay') {
    return api.receiveWechatPayCallback({
      contentType: 'application/json',
      body: Buffer.from(JSON.stringify({ providerRef })),
    });
  }
  return api.receivePaymentCallback({
    contentType: 'application/x-www-form-urlencoded',
    body: Buffer.from(new URLSearchParams({ providerRef }).toString()),
  });
}
