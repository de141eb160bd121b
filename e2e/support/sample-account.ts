import {
  buildAddress,
  CITY_CODES,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  fileClaim,
  reportPosition,
  reportReadings,
  requestInvoice,
  signInShipper,
  uploadReceipt,
} from '@coldchain/dev-server';
import { addMs, formatChinaDate, HOUR, parseChinaDate } from '@coldchain/domain';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import round from 'lodash/round';

const HEFEI_CODE = '340100';
const SAMPLE_MINUTES = range(0, 241, 2);
/** Few enough that no upload counts as late data, and no sensor as offline. */
const SAMPLES_PER_UPLOAD = 6;

/** Two sensors. In the third hour, an open door warms the rear by `peakWarmingCelsius`. */
function buildTripReadings(minutes, peakWarmingCelsius) {
  return minutes.flatMap((minute) => {
    const compressorCycle = 0.5 * Math.sin(minute / 6);
    const doorWarming = peakWarmingCelsius * Math.exp(-(((minute - 150) / 12) ** 2));
    return [
      [minute, round(-21.6 + compressorCycle + doorWarming / 4, 1), 'front'],
      [minute, round(-20.2 + compressorCycle + doorWarming, 1), 'rear'],
    ];
  });
}

async function createShipmentWithReceipts(stack, shipper) {
  const stops = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];
  const shipment = await createSettledShipment(stack, { shipper, stops, receiptReturn: true });
  await uploadReceipt(shipment, { seq: 1, notes: '2 件外箱破损' });
  await uploadReceipt(shipment, { seq: 2 });
  return shipment;
}

/** Two shipments in transit: one that stayed in its band, and one with an unacknowledged alert. */
async function createTrips(stack, shipper) {
  const stops = [buildAddress(CITY_CODES.nanjing), buildAddress(HEFEI_CODE)];
  const inBandTrip = await createShipmentInTransit(stack, { shipper, stops });
  const alertedTrip = await createShipmentInTransit(stack, { shipper });

  for (const minutes of chunk(SAMPLE_MINUTES, SAMPLES_PER_UPLOAD)) {
    await reportReadings(stack, inBandTrip, buildTripReadings(minutes, 0));
    await reportReadings(stack, alertedTrip, buildTripReadings(minutes, 6));
  }
  await reportPosition(stack, inBandTrip, { lat: 31.86, lng: 119.47 });
  return { inBandTrip, alertedTrip };
}

/** A shipper with something to show on every screen. Returns each screen's path by name. */
export async function createSampleAccount(stack) {
  const todayStart = parseChinaDate(formatChinaDate(stack.clock.now()));
  await stack.clock.setTime(addMs(todayStart, 6 * HOUR));
  const shipper = await signInShipper(stack);
  const { api } = shipper;
  await api.claimGift();
  await api.createAddress({ body: { ...buildAddress(CITY_CODES.shanghai), label: '总仓' } });

  const settled = await createShipmentWithReceipts(stack, shipper);
  const invoice = await requestInvoice(shipper, [settled.order.id]);
  const claim = await fileClaim(await createSettledShipment(stack, { shipper }));
  const unloaded = await createUnloadedShipment(stack, { shipper });

  const { inBandTrip, alertedTrip } = await createTrips(stack, shipper);
  const { token } = await api.createTrackingLink({ params: { ...inBandTrip.params, seq: 1 } });

  const steps = ['service', 'route', 'goods', 'vehicle', 'window', 'extras', 'coupon', 'summary'];
  const plainScreens = [
    'orders',
    'wallet',
    'me',
    'sign-in',
    'privacy',
    'user-agreement',
    'help',
    'coverage',
    'quick-price',
    'quick-price/from',
    'inbox',
    'coupons',
    'colleagues',
    'devices',
    'import',
    'addresses',
    'invoices',
    'invoice-titles',
    'claims',
    'payments',
    'unpaid-orders',
    'statement',
  ];

  const paths = {
    home: '/',
    ...Object.fromEntries(plainScreens.map((name) => [name, `/${name}`])),
    ...Object.fromEntries(steps.map((step) => [step, `/book/${step}`])),
    address: '/book/route/pickup',
    order: `/orders/${inBandTrip.order.id}`,
    'change-address': `/orders/${inBandTrip.order.id}/address/1`,
    temperature: `/orders/${alertedTrip.order.id}/temperature`,
    payment: `/orders/${unloaded.order.id}/pay`,
    'delivered-order': `/orders/${settled.order.id}`,
    receipt: `/orders/${settled.order.id}/receipts`,
    'mailing-address': `/orders/${settled.order.id}/mailing-address`,
    invoice: `/invoices/${invoice.id}`,
    'new-invoice': '/invoices/new',
    claim: `/claims/${claim.id}`,
    'claim-answer': `/claims/${claim.id}/answer`,
    'new-claim': `/orders/${settled.order.id}/claim`,
    tracking: `/track/${token}`,
  };
  return { shipper, paths };
}
