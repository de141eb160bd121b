import {
  buildAddress,
  CITY_CODES,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  reportPosition,
  reportReadings,
  requestInvoice,
  signInShipper,
  uploadReceipt,
} from '@coldchain/dev-server';
import range from 'lodash/range';
import round from 'lodash/round';

/** Four hours on two sensors, with a door left open in the third. */
function buildReadingsWithExcursion() {
  return range(0, 241, 2).flatMap((minute) => {
    const compressorCycle = 0.5 * Math.sin(minute / 6);
    const doorWarming = 8 * Math.exp(-(((minute - 150) / 12) ** 2));
    return [
      [minute, round(-21.6 + compressorCycle + doorWarming / 4, 1), 'front'],
      [minute, round(-20.2 + compressorCycle + doorWarming, 1), 'rear'],
    ];
  });
}

/** A shipper with something to show on every screen. Returns each screen's path by name. */
export async function createSampleAccount(stack) {
  const shipper = await signInShipper(stack);
  const { api } = shipper;
  await api.claimGift();
  await api.createAddress({ body: { ...buildAddress(CITY_CODES.shanghai), label: '总仓' } });

  const settled = await createSettledShipment(stack, { shipper });
  await uploadReceipt(settled);
  const invoice = await requestInvoice(shipper, [settled.order.id]);
  await createSettledShipment(stack, { shipper });
  const unloaded = await createUnloadedShipment(stack, { shipper });

  const stops = [buildAddress(CITY_CODES.nanjing), buildAddress('340100')];
  const trip = await createShipmentInTransit(stack, { shipper, stops });
  const { params } = trip;
  await reportReadings(stack, trip, buildReadingsWithExcursion());
  await reportPosition(stack, trip, { lat: 31.72, lng: 119.9 });
  const alertIds = (await api.listOrderAlerts({ params })).map(({ id }) => id);
  await api.acknowledgeAlerts({ params, body: { alertIds } });
  const { token } = await api.createTrackingLink({ params: { ...params, seq: 1 } });

  const steps = ['service', 'route', 'goods', 'vehicle', 'window', 'extras', 'coupon', 'summary'];
  const plainScreens = [
    'orders',
    'wallet',
    'me',
    'sign-in',
    'privacy',
    'coverage',
    'inbox',
    'addresses',
    'invoices',
    'invoice-titles',
    'payments',
    'statement',
  ];

  const paths = {
    home: '/',
    ...Object.fromEntries(plainScreens.map((name) => [name, `/${name}`])),
    ...Object.fromEntries(steps.map((step) => [step, `/book/${step}`])),
    address: '/book/route/pickup',
    order: `/orders/${trip.order.id}`,
    temperature: `/orders/${trip.order.id}/temperature`,
    payment: `/orders/${unloaded.order.id}/pay`,
    receipt: `/orders/${settled.order.id}/receipts`,
    invoice: `/invoices/${invoice.id}`,
    'new-invoice': '/invoices/new',
    tracking: `/track/${token}`,
  };
  return { shipper, paths };
}
