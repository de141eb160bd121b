import { expectHeading, getButton, getChoice, getField } from './app';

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
