/** Sequences of user input that span several screens. */
import { waitUntilSynced } from './app';
import { fillField, findHeading, findText, pressButton, pressControl } from './controls';
import { findOpenedUrl } from './device';
import { setAppState } from './native-events';
import { runScenario } from './test-server';

/** Completes the sign-in screen, which must be open. */
export async function submitSignIn(phone) {
  await fillField('Phone number', phone);
  await pressControl('checkbox', /^I have read and agree/);
  await pressButton('Send code');
  await findText('Code sent');
  await fillField('SMS code', await runScenario('getLatestSmsCode', phone));
  await pressButton('Sign in');
}

async function goToNextStep(expectedTitle) {
  await pressButton('Next');
  await findHeading(expectedTitle);
}

async function addAddress(buttonName, city) {
  await pressButton(buttonName);
  await fillField(/^City or market/, city);
  await pressButton(city);
  await fillField(/^Street address/, '1 Cold Store Road');
  await fillField('Contact name', 'Dock office');
  await fillField('Contact phone', '100 0000 0000');
  await pressButton('Save');
}

/** Starts on Home and ends on the quote summary of a frozen load. */
export async function enterDedicatedOrder({ from, to, weightKg }) {
  await pressButton(/^Dedicated vehicle/);
  await goToNextStep('Pickup and drop-off');
  await addAddress('Add pickup address', from);
  await addAddress(/^Add drop-off stop/, to);
  await goToNextStep('Goods');
  await pressControl('radio', 'Aquatic products');
  await pressControl('radio', /^Frozen ≤/);
  await fillField(/^Weight/, weightKg);
  await fillField(/^Volume/, '30');
  await fillField(/^Pieces/, '400');
  await goToNextStep('Vehicle length');
  await goToNextStep('Pickup time');
  await pressControl('radio', /^Tomorrow/);
  await pressControl('radio', '09:00–12:00');
  await goToNextStep('Extra services');
  await goToNextStep('Coupon');
  await goToNextStep('Quote summary');
}

/** Starts on an unloaded order and leaves the app for the browser. Returns the `providerRef`. */
export async function openCheckout() {
  await pressButton(/^Pay ¥/);
  await pressButton('Continue to payment');
  const payUrl = new URL(await findOpenedUrl());
  await findHeading('Unloaded');
  await waitUntilSynced();
  await setAppState('background');
  return payUrl.searchParams.get('providerRef');
}
