import type { Stack } from '../stack';
import { registerPage, SAME_ORIGIN_ONLY } from './pages';

/** The page that the stand-in gateway's `payUrl` opens, and the calls behind its buttons. */
export function registerCheckoutRoutes(stack: Stack): void {
  const { paymentGateway, server } = stack;
  registerPage(server.http, '/dev/checkout', 'checkout.html');
  registerPage(server.http, '/dev/style.css', 'style.css');

  server.http.get('/dev/payments', SAME_ORIGIN_ONLY, () => paymentGateway.listEntries());

  server.http.post<{ Body: { providerRef: string } }>('/dev/payers', SAME_ORIGIN_ONLY, ({ body }) =>
    paymentGateway.bindPayer(body.providerRef),
  );

  server.http.post<{ Body: { providerRef: string; isApproved: boolean } }>(
    '/dev/payments',
    SAME_ORIGIN_ONLY,
    async ({ body: { providerRef, isApproved } }) => {
      if (isApproved) await paymentGateway.approvePayment(providerRef);
      else await paymentGateway.declinePayment(providerRef);

      await stack.createClient().receivePaymentCallback({
        contentType: 'application/x-www-form-urlencoded',
        body: Buffer.from(new URLSearchParams({ providerRef }).toString()),
      });
    },
  );
}
