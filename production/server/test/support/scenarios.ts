/** Drives a server process through its HTTP API. */
import {
  buildAddress,
  buildOrderRequest,
  CITY_CODES,
  registerVehicle,
} from '@coldchain/dev-server';
import { vi } from 'vitest';

import { POLL_OPTIONS } from './server-process';
import { REQUIRED_VARIABLES } from './variables';

export const PHONE = '13912345678';

/** One degree of latitude apart, which is 111.2 km. */
const PICKUP_POINT = { lat: 31, lng: 121 };
const STOP_POINT = { lat: 30, lng: 121 };

export async function signInShipper(server, aliyun) {
  const guest = server.createClient();
  await guest.sendSignInCode({ body: { phone: PHONE } });

  const { code } = aliyun.sentMessages.at(-1).params;
  const session = await guest.signIn({ body: { phone: PHONE, code, privacyConsent: true } });
  return { ...session, api: server.createClient(session.token) };
}

export async function createCarrierWithVehicle(server) {
  const operations = server.createClient(REQUIRED_VARIABLES.OPERATIONS_KEY);
  const { id } = await operations.createCarrier({ body: { name: 'Test carrier' } });
  const { key } = await operations.createCarrierKey({ params: { carrierId: id } });

  const carrier = { key, api: server.createClient(key) };
  await registerVehicle(carrier, { location: { ...PICKUP_POINT, datum: 'bd09' } });
  return carrier;
}

/** Both addresses are exact, so the distance is an estimate only if the distance provider fails. */
export async function bookOrder(shipper) {
  const clock = { now: () => new Date().toISOString() };
  const body = await buildOrderRequest({ clock }, shipper, {
    pickup: buildAddress(CITY_CODES.shanghai, { ...PICKUP_POINT, approximate: false }),
    stops: [buildAddress(CITY_CODES.hangzhou, { ...STOP_POINT, approximate: false })],
  });
  return shipper.api.bookOrder({ body });
}

export async function deliverOrder({ api }, order) {
  const offer = await vi.waitUntil(
    async () => (await api.listOffers({ query: {} })).items[0],
    POLL_OPTIONS,
  );
  await api.acceptOffer({ params: { offerId: offer.id } });

  const params = { orderId: order.id };
  await api.recordPickup({ params });
  await api.recordDeparture({ params });
  await api.recordUnloading({ params: { ...params, seq: 1 } });
}
