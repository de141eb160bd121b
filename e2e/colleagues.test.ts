import {
  addColleague,
  bookOrder,
  createShipmentInTransit,
  createUnloadedShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { buildDeliveryWorkbook } from '../apps/server/test/support/delivery-sheets';
import { shiftDeviceClock } from '../apps/server/test/support/start-time';
import {
  expectHeading,
  getButton,
  getCard,
  getChoice,
  getField,
  getText,
  openSignedIn,
  openTab,
  seedStorage,
} from './support/app';
import { listOrders, openDraft } from './support/booking';
import { test as baseTest } from './support/fixtures';
import { FAILED_REQUEST_PATTERN } from './support/network';
import { getAlertBanner, reportExcursion } from './support/notifications';
import { importWorkbook } from './support/order-import';

const COMPANY = 'Harbor Foods';

const test = baseTest.extend({
  async owner({ stack }, provide) {
    const owner = await signInShipper(stack);
    await owner.api.updateProfile({ body: { companyName: COMPANY } });
    await provide(owner);
  },
  async secondPage({ browser, baseURL, viewport, clockOffsetMs }, provide) {
    const page = await browser.newPage({ baseURL, viewport });
    await page.addInitScript(shiftDeviceClock, clockOffsetMs);
    await seedStorage(page, { 'privacy-consent-v1': 'agreed' });
    await provide(page);
    await page.close();
  },
});

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function switchAccount(page, name) {
  await getButton(page, /^Switch account/).click();
  await getChoice(page, name).click();
  await expect(getButton(page, `Switch account: ${name}`)).toBeVisible();
}

test('an owner invites a colleague, who accepts on her own device', async ({
  page,
  secondPage,
  stack,
  owner,
}) => {
  const invitee = await signInShipper(stack);
  await bookOrder(stack, owner);
  await openSignedIn(page, invitee);
  await openSignedIn(secondPage, owner, '/me');

  await getButton(secondPage, 'Colleagues').click();
  await getButton(secondPage, 'Invite a colleague').click();
  await getField(secondPage, 'Phone number').fill(invitee.user.phone);
  await getField(secondPage, 'Name').fill('Early shift');
  await getButton(secondPage, /^Invite$/).click();
  await getButton(page, 'Invitation to join').click();
  await getButton(page, 'Accept').click();

  await expect(getButton(page, `Switch account: ${COMPANY}, Dispatcher`)).toBeVisible();
  await expect(getButton(page, 'Shanghai → Hangzhou').first()).toBeVisible();
  await expect(getCard(secondPage, 'Members')).toContainText('Early shift');
  await expect(getButton(secondPage, /^Switch account/)).toHaveCount(0);
});

test("a removed member returns to her own account, without the company's data", async ({
  page,
  secondPage,
  stack,
  owner,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const dispatcher = await addColleague(stack, owner, 'dispatcher', 'Early shift');
  const shipment = await createShipmentInTransit(stack, { shipper: dispatcher });
  await reportExcursion(stack, shipment);
  await openSignedIn(page, dispatcher, `/orders/${shipment.order.id}`);
  await getButton(page, /^Book again$/).click();
  await expect(getAlertBanner(page)).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain(shipment.order.number);
  await openSignedIn(secondPage, owner, '/colleagues');

  await getButton(secondPage, 'Early shift').click();
  await getButton(secondPage, 'Remove member').click();
  await expect(getText(secondPage, 'loses access')).toBeVisible();
  await getButton(secondPage, 'Remove member').click();

  await expect(getText(page, `You are no longer a member of ${COMPANY}`)).toBeVisible();
  await expect(getAlertBanner(page)).toBeHidden();
  await expect.poll(() => readStorage(page)).toContain('"query-cache-v1"');
  expect(await readStorage(page)).not.toMatch(
    new RegExp(`${shipment.order.number}|${owner.accountId}-`),
  );
});

test('an alert in the other account notifies, and opens its order there', async ({
  page,
  stack,
  owner,
}) => {
  const dispatcher = await addColleague(stack, owner, 'dispatcher');
  const shipment = await createShipmentInTransit(stack, { shipper: dispatcher });
  await openSignedIn(page, dispatcher);
  await switchAccount(page, 'My own account');

  await reportExcursion(stack, shipment);
  await getButton(getAlertBanner(page), COMPANY).click();

  await expect(page).toHaveURL(`/orders/${shipment.order.id}`);
  await expect(getButton(page, 'Acknowledge')).toBeVisible();
});

test("the account bar counts the other account's unread messages", async ({
  page,
  stack,
  owner,
}) => {
  const dispatcher = await addColleague(stack, owner, 'dispatcher');
  await dispatcher.api.updateAlertSettings({ body: { temperatureEnabled: false } });
  const shipment = await createShipmentInTransit(stack, { shipper: dispatcher });
  await openSignedIn(page, dispatcher);
  await switchAccount(page, 'My own account');
  await expect(getButton(page, '1 unread in other accounts')).toBeVisible();

  await reportExcursion(stack, shipment);
  await getButton(page, '2 unread in other accounts').click();

  await expect(getChoice(page, COMPANY)).toContainText('2 unread');
});

test('an import names the account that will owe the freight', async ({ page, stack, owner }) => {
  await bookOrder(stack, owner);
  await openSignedIn(page, await addColleague(stack, owner, 'dispatcher'));

  await importWorkbook(page, await buildDeliveryWorkbook(1));
  await getButton(page, 'See prices').click();

  await expect(getText(page, `Booking in ${COMPANY}`)).toBeVisible();
});

test('a submission whose reply is lost during a switch stays in its account', async ({
  page,
  stack,
  owner,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const member = await addColleague(stack, owner, 'dispatcher');
  const shipper = { ...member, accountId: member.user.id, api: stack.createClient(member.token) };
  const submission = new Promise((resolve) => page.route('**/v1/orders', resolve));
  await openDraft(page, { shipper });
  await expect(getText(page, 'Booking in My own account')).toBeVisible();
  await getButton(page, 'Submit').click();
  const route = await submission;
  await page.evaluate(() => {
    history.pushState(null, '', '/');
    dispatchEvent(new PopStateEvent('popstate'));
  });
  await switchAccount(page, COMPANY);

  const lookup = page.waitForResponse('**/v1/order-lookup*');
  await route.fetch();
  await route.abort();
  const { order } = await (await lookup).json();
  await getButton(page, /^Switch account/).click();
  await getChoice(page, 'My own account').click();

  await expect(page.getByRole('dialog')).toContainText(order.number);
  expect(await listOrders(owner)).toEqual([]);
});

test('a dispatcher is told who pays, and sends no forbidden request', async ({
  page,
  stack,
  owner,
}) => {
  const { order } = await createUnloadedShipment(stack, { shipper: owner });
  await openSignedIn(page, await addColleague(stack, owner, 'dispatcher'), `/orders/${order.id}`);

  await expect(getText(page, 'An owner or finance')).toBeVisible();
  await expect(getButton(page, /^Pay/)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await openTab(page, 'Wallet');
  await expect(getButton(page, 'Claims')).toBeVisible();
  await expect(getButton(page, 'Invoices')).toHaveCount(0);
});

test('a new role changes what the open app offers', async ({
  page,
  stack,
  owner,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  const member = await addColleague(stack, owner, 'dispatcher');
  await openSignedIn(page, member);
  await expect(getButton(page, /^Dedicated vehicle/)).toBeVisible();

  await owner.api.updateMember({ params: { userId: member.user.id }, body: { role: 'finance' } });

  await expect(getText(page, 'An owner or a dispatcher books the orders')).toBeVisible();
  await expect(getButton(page, /^Dedicated vehicle/)).toHaveCount(0);
});

test('a founder who leaves stays signed in, with an empty account', async ({
  page,
  stack,
  owner,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await addColleague(stack, owner, 'owner');
  await bookOrder(stack, owner);
  await openSignedIn(page, owner, '/colleagues');

  await getButton(page, 'Leave this account').click();
  await getButton(page.getByRole('dialog'), 'Leave this account').click();

  await expect(getText(page, `You are no longer a member of ${COMPANY}`)).toBeVisible();
  await openTab(page, 'Orders');
  await expectHeading(page, 'Orders');
  await expect(getText(page, 'No shipments yet')).toBeVisible();
});
