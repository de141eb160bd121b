import { sendGatewayCallback } from '../scenarios';
import type { Stack } from '../stack';
import { listGatewayEntries, type ManualPaymentGateways } from '../stand-ins/payment-gateway';
import { registerPage, SAME_ORIGIN_ONLY } from './pages';

/** The page that a stand-in gateway's `payUrl` opens, and the calls behind its buttons. */
export function registerCheckoutRoutes(stack: Stack): void {
  const { paymentGateways, server } = stack;
  registerPage(server.http, '/dev/checkout', 'checkout.html');
  registerPage(server.http, '/dev/style.css', 'style.css');

  function getProvider(providerRef: string): keyof ManualPaymentGateways {
    const entries = listGatewayEntries(paymentGateways);
    const entry = entries.find((candidate) => candidate.providerRef === providerRef);
    if (!entry) throw new Error(`Unknown providerRef ${providerRef}`);
    return entry.provider;
  }

  server.http.get('/dev/payments', SAME_ORIGIN_ONLY, () => listGatewayEntries(paymentGateways));

  server.http.post<{ Body: { providerRef: string } }>('/dev/payers', SAME_ORIGIN_ONLY, ({ body }) =>
    paymentGateways[getProvider(body.providerRef)].bindPayer(body.providerRef),
  );

  server.http.post<{ Body: { providerRef: string; isApproved: boolean } }>(
    '/dev/payments',
    SAME_ORIGIN_ONLY,
    async ({ body: { providerRef, isApproved } }) => {
      const provider = getProvider(providerRef);
      if (isApproved) await paymentGateways[provider].approvePayment(providerRef);
      else await paymentGateways[provider].declinePayment(providerRef);
      await sendGatewayCallback(stack, provider, providerRef);
    },
  );
}
