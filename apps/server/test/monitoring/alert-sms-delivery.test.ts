import {
  buildReadings,
  copyRows,
  copyShipper,
  createOperationsClient,
  createShipmentInTransit,
  createStack,
  unloadShipment,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR, MINUTE } from '@coldchain/domain';
import { describe, expect, vi } from 'vitest';

import { PermanentError, UnknownOutcomeError } from '../../src';
import {
  acknowledgeAllAlerts,
  addSecondContact,
  advanceMinutes,
  createAlertedShipment,
  listAlerts,
  listAlertSms,
} from '../support/alerts';
import { queryRows } from '../support/database';
import { test as stackTest, waitUntil } from '../support/fixtures';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const test = stackTest.extend({
  /** The provider's methods as spies, and a finished trip whose SMS is due within five minutes. */
  async delivery({ stack }, use) {
    const shipment = await unloadShipment(await createAlertedShipment(stack));
    // Completes the delivery check of the driver's SMS.
    await advanceMinutes(stack, 1);
    const operations = createOperationsClient(stack);
    stack.server.http.log.level = 'silent';

    await use({
      shipment,
      sendSms: stack.smsSender.send,
      send: vi.spyOn(stack.smsSender, 'send'),
      getDeliveryStatus: vi.spyOn(stack.smsSender, 'getDeliveryStatus'),
      listAbandonedJobs: async () => (await operations.listAbandonedJobs({ query: {} })).items,
    });
  },

  /** Moves the clock and starts the worker. The provider gets each SMS, but replies after the test. */
  async startWithStalledProvider({ stack }, use) {
    const { send } = stack.smsSender;
    let releaseReplies;
    const release = new Promise((resolve) => (releaseReplies = resolve));

    await use(async (skippedMs) => {
      vi.spyOn(stack.smsSender, 'send').mockImplementation((...args) =>
        send(...args).finally(() => release),
      );
      await skipTime(stack, skippedMs);
      stack.server.worker.start();
    });
    releaseReplies();
  },
});

const listRecipients = (stack) => listAlertSms(stack).map(({ phone }) => phone);
const skipTime = ({ clock }, durationMs) => clock.setTime(addMs(clock.now(), durationMs));
const waitForSmsCount = (stack, count) =>
  waitUntil(() => expect(listAlertSms(stack)).toHaveLength(count));

describe('an SMS that the provider accepted', () => {
  test('is not resent if it arrived', async ({ stack, delivery }) => {
    await advanceMinutes(stack, 5, 1, 60);

    expect(delivery.send).toHaveBeenCalledOnce();
  });

  test('is resent if it did not arrive', async ({ stack, delivery }) => {
    delivery.getDeliveryStatus.mockResolvedValueOnce('failed');

    await advanceMinutes(stack, 5, 1);

    const [firstSms, secondSms] = listAlertSms(stack);
    expect(secondSms).toMatchObject(firstSms);
  });

  test('is resent at most twice', async ({ stack, delivery }) => {
    delivery.getDeliveryStatus.mockResolvedValue('failed');
    await advanceMinutes(stack, 5, 60, 60, 60, 24 * 60);

    await delivery.shipment.shipper.api.updateAlertSettings({ body: { smsEnabled: true } });
    await advanceMinutes(stack, 1);

    expect(listAlertSms(stack)).toHaveLength(3);
  });

  test('is not resent once its alert is acknowledged', async ({ stack, delivery }) => {
    delivery.getDeliveryStatus.mockResolvedValue('failed');
    await advanceMinutes(stack, 5);

    await acknowledgeAllAlerts(delivery.shipment);
    await advanceMinutes(stack, 1);

    expect(listAlertSms(stack)).toHaveLength(1);
  });

  test('is resent after ten minutes without a receipt, not before', async ({ stack, delivery }) => {
    delivery.getDeliveryStatus.mockResolvedValue('pending');

    await advanceMinutes(stack, 5, 9);
    expect(listAlertSms(stack)).toHaveLength(1);

    await advanceMinutes(stack, 1);
    expect(listAlertSms(stack)).toHaveLength(2);
  });

  test.for([new Error('Service down'), new PermanentError('Permission denied')])(
    'is not resent if the status query fails with "$message"',
    async (error, { stack, delivery }) => {
      delivery.getDeliveryStatus.mockRejectedValue(error);

      await advanceMinutes(stack, 5, 1, 10, 60);

      expect(listAlertSms(stack)).toHaveLength(1);
    },
  );

  test('is not queried again after an hour of failed queries', async ({ stack, delivery }) => {
    delivery.getDeliveryStatus.mockRejectedValue(new Error('Service down'));

    await advanceMinutes(stack, 5, 1, 59, 60);

    expect(delivery.getDeliveryStatus).toHaveBeenCalledTimes(2);
  });
});

describe('an SMS whose call timed out', () => {
  test.for([
    ['delivered', 1],
    ['pending', 1],
    ['not_found', 2],
  ])('and whose status is %s takes %i calls', async ([status, callCount], { stack, delivery }) => {
    delivery.send.mockRejectedValueOnce(new UnknownOutcomeError('Timed out'));
    delivery.getDeliveryStatus.mockResolvedValueOnce(status);

    await advanceMinutes(stack, 5, 0.5, 0.5);

    expect(delivery.send).toHaveBeenCalledTimes(callCount);
  });

  test('is resent if the status query fails too', async ({ stack, delivery }) => {
    delivery.send.mockRejectedValueOnce(new UnknownOutcomeError('Timed out'));
    delivery.getDeliveryStatus.mockRejectedValueOnce(new Error('Service down'));

    await advanceMinutes(stack, 5, 1);

    expect(listAlertSms(stack)).toHaveLength(1);
  });
});

describe('an SMS that the provider refused', () => {
  test('is sent when a long throttle ends', async ({ stack, delivery }) => {
    delivery.send.mockRejectedValue(new Error('Throttled'));
    await advanceMinutes(stack, 5, ...Array(30).fill(2));

    delivery.send.mockRestore();
    await advanceMinutes(stack, 2);

    expect(listAlertSms(stack)).toHaveLength(1);
  });

  test("neither blocks nor repeats the other recipient's SMS", async ({ stack, delivery }) => {
    const { shipper } = delivery.shipment;
    const contactPhone = await addSecondContact(stack, shipper);

    await delivery.send.withImplementation(
      (phone, ...rest) =>
        phone === contactPhone
          ? Promise.reject(new Error('Throttled'))
          : delivery.sendSms(phone, ...rest),
      () => advanceMinutes(stack, 5),
    );
    expect(listRecipients(stack)).toEqual([shipper.user.phone]);

    await advanceMinutes(stack, 2);
    expect(listRecipients(stack).sort()).toEqual([shipper.user.phone, contactPhone]);
  });

  test('for good is abandoned after one call', async ({ stack, delivery }) => {
    delivery.send.mockRejectedValue(new PermanentError('Illegal number'));

    await advanceMinutes(stack, 5, 2, 60);

    expect(delivery.send).toHaveBeenCalledOnce();
    expect(await delivery.listAbandonedJobs()).toMatchObject([{ kind: 'send-alert-sms' }]);
  });

  test('for good is sent when operations retries it', async ({ stack, delivery }) => {
    delivery.send.mockRejectedValueOnce(new PermanentError('Illegal template'));
    await advanceMinutes(stack, 5);

    await createOperationsClient(stack).retryAbandonedJobs({ body: { kind: 'send-alert-sms' } });
    await advanceMinutes(stack, 0);

    expect(listAlertSms(stack)).toHaveLength(1);
  });

  test('for good keeps the phone number for only three days', async ({ stack, delivery }) => {
    delivery.send.mockRejectedValue(new PermanentError('Illegal number'));
    await advanceMinutes(stack, 5);

    await stack.advanceTime(3 * DAY + HOUR);

    expect(await delivery.listAbandonedJobs()).toEqual([]);
  });
});

describe('while the provider has not replied', () => {
  const MAX_CONCURRENT_CALLS = 20;

  /** In five minutes, SMS about silence are due for 51 numbers. The shipper's is the first. */
  async function createSilenceBacklog(stack) {
    const shipment = await createShipmentInTransit(stack);
    await stack.advanceTime(HOUR);

    const id = 'md5(n::text)::uuid';
    const phone = `'137' || lpad(n::text, 8, '0')`;
    const copyTable = (table, overrides, predicate = 'true') =>
      copyRows(stack, { table, predicate, copyCount: 50 }, overrides);
    await copyShipper(stack, { userId: shipment.shipper.user.id, copyCount: 50 }, { id, phone });
    await copyTable('orders', { id, account_id: id, vehicle_id: 'null' });
    await copyTable('alerts', { id, account_id: id, order_id: id });
    await copyTable(
      'jobs',
      { subject_id: phone, run_at: `run_at + interval '1 second'` },
      `subject_id = '${shipment.shipper.user.phone}'`,
    );
    return shipment;
  }

  test.for(['the same', 'another'])(
    'to a backlog of SMS about silence, an excursion is sent to %s number',
    async (recipient, { stack, startWithStalledProvider }) => {
      const { shipper } = await createSilenceBacklog(stack);
      const shipment = await createShipmentInTransit(
        stack,
        recipient === 'another' ? {} : { shipper },
      );
      await startWithStalledProvider(11 * MINUTE);
      await waitForSmsCount(stack, MAX_CONCURRENT_CALLS);

      const readings = buildReadings(shipment, [
        [0, -12],
        [11, -12],
      ]);
      await shipment.carrier.api.ingestReadings({ body: { readings } });
      await waitUntil(async () => expect(await listAlerts(shipment)).toHaveLength(1));
      await skipTime(stack, 5 * MINUTE);

      await waitForSmsCount(stack, MAX_CONCURRENT_CALLS + 1);
      expect(listAlertSms(stack).at(-1).params.orderNumbers).toBe(shipment.order.number);
    },
  );

  test('no database connection is in use', async ({ stack, startWithStalledProvider }) => {
    await createSilenceBacklog(stack);

    await startWithStalledProvider(6 * MINUTE);
    await waitForSmsCount(stack, MAX_CONCURRENT_CALLS);

    const listTransactions = () =>
      queryRows(
        stack,
        `select pid from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
      );
    await expect.poll(listTransactions, { timeout: 5000 }).toEqual([]);
  });

  test('the other recipient gets the SMS', async ({ stack, startWithStalledProvider }) => {
    await addSecondContact(stack, (await createAlertedShipment(stack)).shipper);

    await startWithStalledProvider(5 * MINUTE);

    await expect.poll(() => listAlertSms(stack), { timeout: 5000 }).toHaveLength(2);
  });

  test.for([
    ['does not repeat the SMS', 0, 0],
    ['resends an SMS that the provider has no record of after a minute', MINUTE, 1],
  ])('another server %s', async ([, elapsedMs, smsCount], { stack, startWithStalledProvider }) => {
    const { shipper } = await createAlertedShipment(stack);
    await startWithStalledProvider(5 * MINUTE);
    await waitForSmsCount(stack, 1);
    void stack.server.worker.stop();
    const otherStack = await createStack({
      databaseUrl: stack.server.context.settings.databaseUrl,
      getBaseTimeMs: () => Date.parse(stack.clock.now()) + elapsedMs,
    });

    await shipper.api.updateAlertSettings({ body: { smsEnabled: true } });
    await otherStack.server.worker.drain();
    await otherStack.server.close();

    expect(listAlertSms(otherStack)).toHaveLength(smsCount);
  });
});

upgradeTest('an alert that the release sent is not sent again', async ({ stack }) => {
  const { shipper } = await getReleasedShipment(stack, 'underWay');

  const newPhone = await addSecondContact(stack, shipper);
  await stack.advanceTime(MINUTE);

  expect(listRecipients(stack)).toEqual([newPhone]);
});
