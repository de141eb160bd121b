import {
  createScratchDatabase,
  createShipmentInTransit,
  createStack,
  reportReadings,
} from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { test as baseTest } from './support/fixtures';
import { getAlertBanner, openSynced } from './support/notifications';

const test = baseTest.extend({
  /** `restart` replaces the server. Only the database, the port and `allSms` carry over. */
  async stack({ stackOptions }, provide) {
    const database = await createScratchDatabase();
    const allSms = [];
    const options = {
      ...stackOptions,
      databaseUrl: database.url,
      onSms: (sms) => allSms.push(sms),
    };
    const stack = { ...(await createStack(options)), allSms, restart };
    const port = Number(new URL(await stack.listen()).port);

    async function restart({ downtimeMs }) {
      const startTime = addMs(stack.clock.now(), downtimeMs);
      await stack.server.close();

      Object.assign(stack, await createStack(options));
      await stack.clock.setTime(startTime);
      await stack.listen({ host: '127.0.0.1', port });
      await stack.server.worker.drain();
    }

    await provide(stack);

    await stack.server.close();
    await database.drop();
  },
});

test('with the app closed and the server restarting mid-excursion, the SMS goes out once', async ({
  page,
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack);
  await openSynced(page, shipment.shipper);
  await page.goto('about:blank');

  // One restart each: before the alert, between the alert and the SMS, and after the SMS.
  await reportReadings(stack, shipment, [
    [0, -12],
    [6, -12],
  ]);
  await stack.restart({ downtimeMs: 2 * MINUTE });
  await reportReadings(stack, shipment, [[11, -12]]);
  await stack.restart({ downtimeMs: 6 * MINUTE });
  await stack.restart({ downtimeMs: 6 * MINUTE });

  expect(stack.allSms.filter(({ template }) => template === 'temperature_alert')).toMatchObject([
    { phone: shipment.shipper.user.phone, params: { orderNumbers: shipment.order.number } },
  ]);
  await page.goto('/');
  await expect(getAlertBanner(page)).toContainText(shipment.order.number);
});
