import {
  createShipmentInTransit,
  registerVehicle,
  reportReadings,
  signInShipper,
  transferToSpareVehicle,
  unloadShipment,
} from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import times from 'lodash/times';
import { describe, expect, vi } from 'vitest';

import {
  acknowledgeAllAlerts,
  advanceMinutes,
  createAlertedShipment,
  createSharedTruck,
  listAlerts,
  listAlertSms,
  listNotifications,
  reportOngoingExcursion,
} from '../support/alerts';
import { queryRows } from '../support/database';
import { test } from '../support/fixtures';
import { sendReports } from '../support/reports';
import { getTimeAtMinute } from '../support/temperature';

const DRIVER_PHONE = '10000000001';
const NEXT_DRIVER_PHONE = '10000000002';

const listDriverSms = (stack) =>
  stack.smsSender.outbox.filter(({ template }) => template === 'driver_alert');
const listTextedDrivers = (stack) => map(listDriverSms(stack), 'phone');

function changeDriver({ carrier, order }, driverPhone = NEXT_DRIVER_PHONE) {
  const { plate, weightKg: payloadKg, volumeM3 } = order;
  return registerVehicle(carrier, { plate, payloadKg, volumeM3, available: false, driverPhone });
}

test('an excursion texts the driver at once, with nothing about the shipper', async ({ stack }) => {
  const { order } = await createAlertedShipment(stack);

  expect(listDriverSms(stack)).toEqual([
    {
      phone: DRIVER_PHONE,
      template: 'driver_alert',
      params: { plate: order.plate, orderNumber: order.number, alertCount: '1' },
    },
  ]);
});

test('a number whose quota is used up is texted once it has room', async ({ stack }) => {
  await createAlertedShipment(stack);
  await queryRows(
    stack,
    `insert into alert_sms (phone, is_out_of_band, status, sent_at, expires_at)
     select phone, true, 'delivered', sent_at, expires_at from alert_sms, generate_series(1, 26)`,
  );
  await createAlertedShipment(stack);
  const deferredCount = listDriverSms(stack).length;

  await advanceMinutes(stack, 60);

  expect([deferredCount, listDriverSms(stack).length]).toEqual([1, 2]);
});

test('a silence does not text the driver', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);

  await advanceMinutes(stack, 61);

  expect(await listAlerts(shipment)).toMatchObject([{ kind: 'silence' }]);
  expect(listDriverSms(stack)).toEqual([]);
});

test('an excursion that is found after unloading does not text the driver', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await advanceMinutes(stack, 12);
  await unloadShipment(shipment);

  await reportOngoingExcursion(stack, shipment);

  expect(await listAlerts(shipment)).toMatchObject([{ kind: 'excursion' }]);
  expect(listDriverSms(stack)).toEqual([]);
});

test('a worsening soon after the SMS texts the driver again', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportOngoingExcursion(stack, shipment);

  await reportReadings(stack, shipment, [[15, 5]]);

  expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE, DRIVER_PHONE]);
});

test('a change of driver during an excursion texts the new driver at once', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportOngoingExcursion(stack, shipment);

  await changeDriver(shipment);
  await stack.server.worker.drain();

  expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE, NEXT_DRIVER_PHONE]);
});

describe.for([
  ['a transfer', (shipment) => transferToSpareVehicle(shipment)],
  ['a change of driver', changeDriver],
])('after %s', ([, replaceDriver]) => {
  test('an excursion texts only the new driver', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await replaceDriver(shipment);

    await reportOngoingExcursion(stack, shipment);

    expect(listTextedDrivers(stack)).toEqual([NEXT_DRIVER_PHONE]);
  });

  test('the new driver is texted about an excursion that continues', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportOngoingExcursion(stack, shipment);

    await replaceDriver(shipment);
    await reportReadings(stack, shipment, [[12, -12]]);

    expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE, NEXT_DRIVER_PHONE]);
  });

  test('the new driver is texted about an excursion that shares an earlier alert', async ({
    stack,
  }) => {
    const shipment = await createAlertedShipment(stack);
    await replaceDriver(shipment);
    await stack.server.worker.drain();

    await reportReadings(stack, shipment, [
      [13, -12],
      [24, -12],
    ]);

    expect(await listAlerts(shipment)).toHaveLength(1);
    expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE, NEXT_DRIVER_PHONE]);
  });

  test('the new driver is not texted about an excursion that has ended', async ({ stack }) => {
    await replaceDriver(await createAlertedShipment(stack));
    await stack.server.worker.drain();

    expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE]);
  });
});

describe("after an excursion of the old vehicle's probe from minute 3 to 14", () => {
  async function createWarmShipment(stack) {
    const shipment = await createShipmentInTransit(stack);
    await sendReports(stack, shipment, [
      [3, { T1: -12 }],
      [14, { T1: -12 }],
    ]);
    return shipment;
  }

  test.for([2, 13.5, 14])(
    'a transfer at minute %d does not text the new driver',
    async (minute, { stack }) => {
      const shipment = await createWarmShipment(stack);

      await transferToSpareVehicle(shipment, { at: getTimeAtMinute(minute) });
      await advanceMinutes(stack, 0, 1);

      expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE]);
    },
  );

  test('a backdated transfer does not pass a deferred SMS to the new driver', async ({ stack }) => {
    const shipment = await createWarmShipment(stack);
    await sendReports(stack, shipment, [[15, { T1: -5 }]]);
    await sendReports(stack, shipment, [[16, { T1: 5 }]]);
    await advanceMinutes(stack, 1);

    await transferToSpareVehicle(shipment, { at: getTimeAtMinute(2) });
    await advanceMinutes(stack, 0, 10);

    expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE, DRIVER_PHONE]);
  });

  test('a backdated transfer to a vehicle that is also out of band texts its driver', async ({
    stack,
  }) => {
    const shipment = await createWarmShipment(stack);
    const { id, plate } = await registerVehicle(shipment.carrier, {
      available: false,
      driverPhone: NEXT_DRIVER_PHONE,
    });
    await sendReports(stack, shipment, [[16, { T1: -12 }]]);
    await sendReports(stack, shipment, [[16, { T1: -12 }]], plate);

    const body = { vehicleId: id, reason: '冷机故障', at: getTimeAtMinute(15) };
    await shipment.carrier.api.transferOrder({ params: shipment.params, body });
    await stack.server.worker.drain();

    expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE, NEXT_DRIVER_PHONE]);
  });

  test('a later driver of a vehicle that is in band is not texted', async ({ stack }) => {
    const shipment = await createWarmShipment(stack);
    const { plate } = await transferToSpareVehicle(shipment);
    await sendReports(stack, shipment, [[20, { rear: -20 }]], plate);

    await registerVehicle(shipment.carrier, {
      plate,
      available: false,
      driverPhone: '10000000003',
    });
    await stack.server.worker.drain();

    expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE]);
  });
});

test('thirty orders of one truck that alert in turn share one SMS, which each of them lists', async ({
  stack,
}) => {
  const shippers = [await signInShipper(stack), await signInShipper(stack)];
  const shipments = await createSharedTruck(
    stack,
    times(30, (index) => shippers[index % 2]),
  );

  for (const shipment of shipments) await reportOngoingExcursion(stack, shipment);
  await advanceMinutes(stack, 1, 10);

  expect(listDriverSms(stack)).toHaveLength(1);
  for (const shipment of shipments) {
    expect(await listNotifications(shipment)).toContainEqual(
      expect.objectContaining({ recipient: 'driver', status: 'delivered' }),
    );
  }
});

test('a number that several trucks share gets an SMS for each', async ({ stack }) => {
  const shipments = [await createShipmentInTransit(stack), await createShipmentInTransit(stack)];

  for (const shipment of shipments) await reportOngoingExcursion(stack, shipment);

  expect(map(listDriverSms(stack), 'params.plate')).toEqual(map(shipments, 'order.plate'));
});

test('an SMS that did not arrive is resent, even after an acknowledgement', async ({ stack }) => {
  vi.spyOn(stack.smsSender, 'getDeliveryStatus').mockResolvedValueOnce('failed');
  await acknowledgeAllAlerts(await createAlertedShipment(stack));

  await advanceMinutes(stack, 1);

  expect(listTextedDrivers(stack)).toEqual([DRIVER_PHONE, DRIVER_PHONE]);
});

test("a shipper who drives the truck herself still gets the shipper's SMS", async ({ stack }) => {
  await createAlertedShipment(stack, { shipper: await signInShipper(stack, DRIVER_PHONE) });

  await advanceMinutes(stack, 5);

  expect(listAlertSms(stack)).toMatchObject([{ phone: DRIVER_PHONE }]);
});

test("one shipper's many drivers do not delay another's", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const shipments = [];
  for (const index of times(6)) {
    shipments.push(await createShipmentInTransit(stack, { shipper }));
    await changeDriver(shipments.at(-1), `1000000010${index}`);
  }
  const otherShipment = await createShipmentInTransit(stack);
  // The outage leaves the first shipper's jobs queued, and older than the other's.
  stack.server.http.log.level = 'silent';
  const send = vi.spyOn(stack.smsSender, 'send').mockRejectedValue(new Error('Service down'));
  for (const shipment of shipments) await reportOngoingExcursion(stack, shipment);
  send.mockRestore();
  await stack.clock.setTime(addMs(stack.clock.now(), MINUTE));

  await reportOngoingExcursion(stack, otherShipment);

  expect(listTextedDrivers(stack)).toHaveLength(7);
  expect(listTextedDrivers(stack).slice(0, 3)).toContain(DRIVER_PHONE);
});
