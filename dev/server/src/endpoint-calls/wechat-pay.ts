import { createUnloadedShipment, sendGatewayCallback, type Shipper } from '../scenarios';
import type { Stack } from '../stack';

export async function callWechatPayEndpoints(stack: Stack, shipper: Shipper): Promise<void> {
  const { params } = await createUnloadedShipment(stack, { shipper });
  const { id, providerRef } = await shipper.api.startPayment({
    params,
    body: { provider: 'wechat_pay' },
  });

  await shipper.api.getWechatPayPage({ params: { providerRef }, query: { returnTo: 'app' } });
  await stack.paymentGateways.wechat_pay.approvePayment(providerRef);
  await sendGatewayCallback(stack, 'wechat_pay', providerRef);
  await shipper.api.confirmPayment({ params: { paymentId: id } });
}
