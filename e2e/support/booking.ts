import { buildAddress, CITY_CODES } from '@coldchain/dev-server';
import { addMs, DAY, formatChinaDate, HOUR, parseChinaDate } from '@coldchain/domain';

import { START_TIME } from '../../apps/server/test/support/start-time';
import { expectHeading, getButton, getChoice, getField, openSignedIn, seedStorage } from './app';

export async function goToNextStep(page, expectedTitle) {
  await getButton(page, 'Next').click();
  await expectHeading(page, expectedTitle);
}

async function addAddress(page, buttonName, city) {
  await getButton(page, buttonName).click();
  await getField(page, 'City or market').fill(city);
  await getButton(page, new RegExp(`^${city}`))
    .first()
    .click();
  await getField(page, 'Street address').fill('1 Cold Store Road');
  await getField(page, 'Contact name').fill('Dock office');
  await getField(page, 'Contact phone').fill('100 0000 0000');
  await getButton(page, /^Save$/).click();
}

/** Starts on Home and ends on the route step, with a pickup and one stop per further city. */
export async function enterRoute(page, serviceName, [pickupCity, ...stopCities]) {
  await getButton(page, new RegExp(`^${serviceName}`)).click();
  await goToNextStep(page, 'Pickup and drop-off');
  await addAddress(page, 'Add pickup address', pickupCity);
  for (const city of stopCities) await addAddress(page, 'Add drop-off stop', city);
}

export async function enterFrozenGoods(page, weight) {
  await goToNextStep(page, 'Goods');
  await getChoice(page, 'Aquatic products').click();
  await getChoice(page, /^Frozen/).click();
  await getField(page, 'Weight').fill(weight);
  await getField(page, 'Volume').fill('30');
  await getField(page, 'Pieces').fill('400');
}

/** Starts on Home and ends on the quote summary of a dedicated 8,000 kg frozen load. */
export async function enterDedicatedOrder(page, cities) {
  await enterRoute(page, 'Dedicated vehicle', cities);
  await enterFrozenGoods(page, '8,000');
  await goToNextStep(page, 'Vehicle length');
  await goToNextStep(page, 'Pickup time');
  await getChoice(page, 'Tomorrow').click();
  await getChoice(page, '09:00–12:00').click();
  await goToNextStep(page, 'Extra services');
  await goToNextStep(page, 'Coupon');
  await goToNextStep(page, 'Quote summary');
}

export function buildStops(...cityNames) {
  return cityNames.map((name) => ({ ...buildAddress(CITY_CODES[name]), key: name }));
}

/** Opens the app with a complete draft: 4,000 kg frozen, dedicated, from Shanghai to Hangzhou. */
export async function openDraft(page, { shipper, path = '/book/summary', ...overrides } = {}) {
  const todayStart = parseChinaDate(formatChinaDate(START_TIME));
  const windowStart = addMs(todayStart, DAY + 9 * HOUR);
  const draft = {
    requestId: null,
    isUneditedCopy: false,
    serviceType: 'dedicated',
    pickup: buildAddress(CITY_CODES.shanghai),
    stops: buildStops('hangzhou'),
    goodsCategory: 'frozen_food',
    tempBand: 'frozen',
    weightKg: '4000',
    volumeM3: '15',
    pieces: '200',
    reference: '',
    vehicleLengthM: null,
    window: { windowStart, windowEnd: addMs(windowStart, 3 * HOUR) },
    receiptReturn: false,
    declaredValueYuan: '',
    hasWarehouseDelivery: false,
    warehouseName: '',
    appointmentNo: '',
    couponChoice: null,
    ...overrides,
  };

  await seedStorage(page, { 'draft-v1': draft });
  await (shipper ? openSignedIn(page, shipper, path) : page.goto(path));
}

export async function listOrders(shipper) {
  return (await shipper.api.listOrders({ query: {} })).items;
}

/** Presses Submit, waits for Order Detail, and returns the shipper's newest order. */
export async function submitOrder(page, shipper) {
  await getButton(page, 'Submit').click();
  await expectHeading(page, 'Finding a truck');

  const [{ id: orderId }] = await listOrders(shipper);
  return shipper.api.getOrder({ params: { orderId } });
}

/** With 200 km, the default draft costs 200 × ¥5.20 × 1.15 = ¥1,196.00. */
export function setLegDistance(stack, distanceKm) {
  stack.distanceProvider.measureLeg = async () => ({
    distanceKm,
    durationSec: 3600,
    estimated: false,
  });
}
