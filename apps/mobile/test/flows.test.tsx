/** Each feature's main flow. They share a file because Jest loads the app once per file. */
import { formatYuan } from '@coldchain/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchCameraAsync } from 'expo-image-picker';
import { Image, Platform } from 'react-native';

import {
  launchApp,
  launchWithOrder,
  listConsoleErrors,
  startApp,
  terminateApp,
  waitUntilSynced,
} from './support/app';
import {
  fillField,
  findControl,
  findHeading,
  findText,
  pressButton,
  pressControl,
  pullToRefresh,
} from './support/controls';
import {
  findNotification,
  findOpenedUrl,
  findSharedFile,
  listNotifications,
  pressNotification,
} from './support/device';
import { openLink, setAppState } from './support/native-events';
import { stallLiveSockets } from './support/network-proxy';
import { enterDedicatedOrder, openCheckout, submitSignIn } from './support/steps';
import { createShipperClient, runScenario } from './support/test-server';

const ALERT_TITLE = 'Temperature alert';
const INVOICE_TITLE = { title: '示例冷链食品有限公司', taxId: '91310112087994932F' };

afterEach(() => expect(listConsoleErrors()).toEqual([]));

describe('sign-in', () => {
  test('at first run, a new user agrees, signs in and is offered the gift', async () => {
    startApp({ url: 'coldchain://orders' });

    await pressButton('Agree and continue');
    await pressButton('Sign in');
    await submitSignIn(await runScenario('generatePhone'));

    expect(await findControl('button', 'Claim')).toBeOnTheScreen();
  });

  test('the session survives a restart', async () => {
    launchApp('sign-in', { isSignedIn: false });
    await submitSignIn(await runScenario('generatePhone'));
    await waitUntilSynced();

    await terminateApp();
    startApp({ url: 'coldchain://me' });

    expect(await findControl('button', 'Sign out')).toBeOnTheScreen();
  });
});

describe('booking', () => {
  test('a dedicated order reaches the server as entered', async () => {
    const session = await runScenario('signInShipper');
    launchApp('', { session });
    await enterDedicatedOrder({ from: 'Shanghai', to: 'Hangzhou', weightKg: '8,000' });

    await pressButton(/^Submit/);

    await findHeading('Finding a truck');
    const api = createShipperClient(session);
    const { items } = await api.listOrders({ query: {} });
    expect(items).toHaveLength(1);
    expect(await api.getOrder({ params: { orderId: items[0].id } })).toMatchObject({
      pickup: { cityCode: '310100' },
      stops: [{ address: { cityCode: '330100' } }],
      tempBand: 'frozen',
      weightKg: 8000,
    });
  });
});

describe('alerts', () => {
  test('an alert shows a notification with the order number and the temperature', async () => {
    const { order } = await launchWithOrder('createShipmentInTransit');

    await runScenario('raiseAlert', order.id);

    expect((await findNotification(ALERT_TITLE)).body).toMatch(
      new RegExp(`^${order.number}.*−12.0°C`),
    );
  });

  test("an acknowledgement stores the shipper's note", async () => {
    const { order } = await launchWithOrder('createShipmentInTransit');
    await runScenario('raiseAlert', order.id);

    await pressButton('Acknowledge');
    await fillField(/^Action taken/, 'Called the driver');
    await pressButton('Acknowledge');

    await findHeading('1 alert acknowledged');
    expect(await findText('Called the driver')).toBeOnTheScreen();
  });

  describe('with a notification shown on Home', () => {
    let notification;

    beforeEach(async () => {
      const { session, order } = await runScenario('createShipmentInTransit');
      launchApp('', { session });
      await runScenario('raiseAlert', order.id);
      notification = await findNotification(ALERT_TITLE);
    });

    test('a press opens the order', async () => {
      await pressNotification(notification);

      expect(await findHeading('1 alert needs you')).toBeOnTheScreen();
    });

    test('a press at cold start opens the order', async () => {
      await terminateApp();

      startApp({ notification });

      expect(await findHeading('1 alert needs you')).toBeOnTheScreen();
    });

    test('a restart does not repeat it', async () => {
      await terminateApp();

      startApp();

      await waitUntilSynced();
      expect(listNotifications(ALERT_TITLE)).toHaveLength(1);
    });
  });
});

describe('payment', () => {
  async function fetchReturnLink({ session, order }) {
    const params = { orderId: order.id };
    const response = await createShipperClient(session).getPaymentReturnPage({ params });
    return /href="(.+?)"/.exec(await response.text())[1];
  }

  test("the return page's link shows the paid order as settled", async () => {
    const url = await fetchReturnLink(await launchWithOrder('createUnloadedShipment'));
    await runScenario('approvePayment', await openCheckout());

    await openLink(url);
    await setAppState('active');

    expect(await findHeading('Settled')).toBeOnTheScreen();
  });

  test("the return page's link works after the system terminated the app", async () => {
    const url = await fetchReturnLink(await launchWithOrder('createUnloadedShipment'));
    await runScenario('approvePayment', await openCheckout());
    await terminateApp();

    startApp({ url });

    expect(await findHeading('Settled')).toBeOnTheScreen();
  });

  test('switching back from a declined checkout shows the failure', async () => {
    await launchWithOrder('createUnloadedShipment');
    await runScenario('declinePayment', await openCheckout());

    await setAppState('active');

    expect(await findText('The payment failed')).toBeOnTheScreen();
  });
});

describe('receipts', () => {
  let order;

  beforeEach(async () => {
    ({ order } = await launchWithOrder('createSettledShipment'));
    await runScenario('uploadReceipt', order.id);
    await pressButton('View E-Receipt');
  });

  test('the signed receipt is shown as a complete JPEG', async () => {
    const { uri } = (await screen.findByLabelText('Signed receipt')).props.source;

    expect(Buffer.from(uri.split(',')[1], 'base64').toString('hex')).toMatch(/^ffd8.+ffd9$/);
  });

  test('Share hands a complete PDF to the share sheet', async () => {
    await pressButton(/^Share/);

    const { content, ...file } = await findSharedFile();
    expect(file).toEqual({ name: `${order.number}-receipt-1.pdf`, mimeType: 'application/pdf' });
    expect(content.toString('latin1')).toMatch(/^%PDF.+%%EOF\s*$/s);
  });
});

describe('invoices', () => {
  test('a request for a settled order is submitted with its amount', async () => {
    const { order } = await launchWithOrder('createSettledShipment');
    await pressButton('Request Invoice');
    await pressButton('Add title');
    await fillField('Invoice title', INVOICE_TITLE.title);
    await fillField(/^Tax ID/, INVOICE_TITLE.taxId);
    await pressButton('Save');
    await fillField('Receiving email', 'finance@example.com');

    await pressButton('Submit request');
    await pressButton('Confirm and submit');

    await findText(/^Submitted$/);
    expect(await findText(formatYuan(order.finalFen))).toBeOnTheScreen();
  });

  test('pull to refresh shows a title that another device added', async () => {
    const session = await runScenario('signInShipper');
    launchApp('invoice-titles', { session });
    await waitUntilSynced();
    stallLiveSockets();
    await createShipperClient(session).createInvoiceTitle({ body: INVOICE_TITLE });

    pullToRefresh();

    expect(await findText(INVOICE_TITLE.title)).toBeOnTheScreen();
  });
});

test("Help opens the dialer with the operator's number", async () => {
  await runScenario('seedOperator');
  await launchWithOrder('createSettledShipment');

  await pressButton('Help and support');
  await pressButton('Call customer service');

  expect(await findOpenedUrl()).toBe('tel:4000000000');
});

test("Call driver opens the dialer with the driver's number", async () => {
  const { order } = await launchWithOrder('createShipmentInTransit');

  await pressButton('Call driver');

  expect(await findOpenedUrl()).toBe(`tel:${order.driverPhone}`);
});

test('a claim is filed with a photo from the camera', async () => {
  const assets = [{ uri: 'file:///photo.heic', base64: await runScenario('drawPhotoBase64') }];
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets });
  await launchWithOrder('createUnloadedShipment');
  await pressButton(/^Claim for damage or loss/);
  await pressControl('radio', 'Damaged');
  await fillField('Amount claimed', '1200');
  await fillField('Description', 'Crushed boxes');

  await pressButton('Take photo');
  // The iOS prompt states the purpose itself.
  if (Platform.OS === 'android') await pressButton('Continue');
  await findControl('button', 'Remove photo 1');
  await pressButton('Submit claim');

  const thumbnail = await findControl('button', 'Photo 1');
  await waitFor(() => expect(thumbnail.findByType(Image).props.source.uri).toMatch(/^data:image/));
});

test('a sheet that launches the app is imported after sign-in', async () => {
  const { session } = await runScenario('createSettledShipment');
  const { phone } = await createShipperClient(session).getProfile();
  const file = new File('file:///mock/document/Inbox/orders.xlsx');
  file.create({ intermediates: true });
  file.write(new Uint8Array(Buffer.from(await runScenario('buildWorkbookBase64', 2), 'base64')));
  await runScenario('skipCodeInterval');
  startApp({ url: file.uri });

  await pressButton('Sign in');
  await pressButton('Agree and continue');
  await submitSignIn(phone);
  await pressButton('See prices');
  await pressButton('Book 2 orders');

  expect(await findText('2 orders booked')).toBeOnTheScreen();
});
