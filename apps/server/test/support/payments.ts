/** Sends the gateway's callback for `payment` to `server`. */
export function sendPaymentCallback(server, { providerRef }) {
  return server.createClient().receivePaymentCallback({
    contentType: 'application/x-www-form-urlencoded',
    body: Buffer.from(new URLSearchParams({ providerRef }).toString()),
  });
}

/** Oldest first. */
export async function listPaymentStates({ shipper, params }) {
  const { items } = await shipper.api.listPayments({ query: params });
  return items.map(({ state }) => state).reverse();
}

export async function countSettlements({ shipper, params }) {
  const { timeline } = await shipper.api.getOrder({ params });
  return timeline.filter(({ status }) => status === 'settled').length;
}
