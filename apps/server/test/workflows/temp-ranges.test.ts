import {
  bookOrder,
  buildOrderRequest,
  createCarrier,
  createOperationsClient,
  createShipmentInTransit,
  fileClaim,
  registerVehicle,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import range from 'lodash/range';
import { describe, expect } from 'vitest';

import { listAlertSms } from '../support/alerts';
import { readCompactText } from '../support/files';
import { expectErrorCode, test } from '../support/fixtures';
import { listOffers, toOfferParams } from '../support/offers';
import { buildTempTarget } from '../support/temp-targets';
import { getRecord, getVerdict, listAlertKinds } from '../support/temperature';
import { getVehicleId, transferShipment } from '../support/transfers';

const BANANAS = buildTempTarget(12, 15);
const SHARED_LOAD = { serviceType: 'consolidated', weightKg: 1000, volumeM3: 3 };

/** One reading every 11 minutes, each in its own upload. */
async function createTripWithTemperatures(stack, target, temperatures) {
  const shipment = await createShipmentInTransit(stack, target);
  for (const [index, celsius] of temperatures.entries())
    await reportReadings(stack, shipment, [[index * 11, celsius]]);
  return shipment;
}

describe('booking', () => {
  test('a range costs the same as the band that holds it', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const { quoteFen } = await bookOrder(stack, shipper, { tempBand: 'chilled' });

    expect(await bookOrder(stack, shipper, buildTempTarget(2, 8))).toMatchObject({ quoteFen });
  });

  test.for([
    ['tempBand must be fresh', { ...BANANAS, tempBand: 'frozen' }],
    ['tempRange.maxCelsius must be from -30 to 25', buildTempTarget(null, -60)],
    ['tempRange.maxCelsius must be at least 1 above minCelsius', buildTempTarget(-22, -25)],
  ])('is refused with "%s"', async ([message, target], { stack }) => {
    const shipper = await signInShipper(stack);
    const body = { ...(await buildOrderRequest(stack, shipper)), ...target };

    await expect(shipper.api.bookOrder({ body })).rejects.toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(message),
    });
  });

  test('the shipper, carrier, consignee and operations all get the range', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, BANANAS);
    const { shipper, carrier, params } = shipment;
    const operations = createOperationsClient(stack);
    const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq: 1 } });

    const replies = [
      shipment.order,
      await getRecord(shipment),
      (await shipper.api.listOrders({ query: {} })).items[0],
      (await shipper.api.getOrderOverview()).activeOrders[0],
      await carrier.api.getTrip({ params }),
      await stack.createClient(token).getTrackedDelivery(),
      await stack.createClient(token).getTrackedTemperature(),
      (await operations.listOrdersForOperations({ query: {} })).items[0],
      await operations.getOrderForOperations({ params }),
    ];

    expect(replies).toMatchObject(replies.map(() => BANANAS));
  });
});

describe('matching', () => {
  test('a range is offered only to vehicles that reach its minimum', async ({ stack }) => {
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier, { coldestBand: 'fresh' });
    const { id: vehicleId } = await registerVehicle(carrier, { coldestBand: 'chilled' });
    const target = buildTempTarget(2, 8);

    await bookOrder(stack, await signInShipper(stack), target);

    expect(await listOffers(carrier)).toMatchObject([{ vehicleId, ...target }]);
  });

  test.for([
    ['the fresh band', 0, { tempBand: 'fresh' }],
    ['14.1 to 18 °C', 0, buildTempTarget(14.1, 18)],
    ['14 to 18 °C', 1, buildTempTarget(14, 18)],
  ])('beside bananas, a load of %s gets %d offers', async ([, offerCount, target], { stack }) => {
    const shipper = await signInShipper(stack);
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    await bookOrder(stack, shipper, { ...SHARED_LOAD, ...BANANAS });
    await carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));

    await bookOrder(stack, shipper, { ...SHARED_LOAD, ...target });

    expect(await listOffers(carrier)).toHaveLength(offerCount);
  });

  test('a vehicle cannot accept two open offers without a common setpoint', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    await bookOrder(stack, shipper, { ...SHARED_LOAD, ...BANANAS });
    await bookOrder(stack, shipper, { ...SHARED_LOAD, tempBand: 'fresh' });
    const [firstOffer, secondOffer] = map(await listOffers(carrier), toOfferParams);

    await carrier.api.acceptOffer(firstOffer);

    await expectErrorCode(carrier.api.acceptOffer(secondOffer), 'offer_closed');
  });

  test('bananas cannot be transferred to a vehicle with a load of the fresh band', async ({
    stack,
  }) => {
    const shipper = await signInShipper(stack);
    const shipment = await createShipmentInTransit(stack, { ...SHARED_LOAD, ...BANANAS });
    const { carrier } = shipment;
    await registerVehicle(carrier);
    const { id: orderId } = await bookOrder(stack, shipper, { ...SHARED_LOAD, tempBand: 'fresh' });
    await carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));
    const vehicleId = await getVehicleId({ carrier, params: { orderId } });

    await expect(transferShipment(shipment, vehicleId)).rejects.toThrow('cannot share it');
  });
});

describe('monitoring', () => {
  test('bananas at 13 °C get no alert, SMS or flag', async ({ stack }) => {
    const shipment = await createTripWithTemperatures(stack, BANANAS, [13, 13.2, 13]);

    await stack.advanceTime(6 * MINUTE);

    expect({
      alertKinds: await listAlertKinds(shipment),
      sms: listAlertSms(stack),
      verdict: await getVerdict(shipment),
      order: await shipment.shipper.api.getOrder({ params: shipment.params }),
    }).toMatchObject({
      alertKinds: [],
      sms: [],
      verdict: 'in_band',
      order: { hasException: false },
    });
  });

  test('bananas at 8 °C, which is inside their band, trigger an SMS', async ({ stack }) => {
    await createTripWithTemperatures(stack, BANANAS, [8, 8]);

    await stack.advanceTime(6 * MINUTE);

    expect(listAlertSms(stack)).toHaveLength(1);
  });

  test.for([
    ['3 °C colder', BANANAS, [11, 11, 8]],
    ['on the other side', BANANAS, [15.5, 15.5, 11.5]],
    ['on the other side of a frozen range', buildTempTarget(-25, -22), [-21, -21, -26]],
  ])(
    'an excursion worsens with a reading that is %s',
    async ([, target, temperatures], { stack }) => {
      const shipment = await createTripWithTemperatures(stack, target, temperatures);

      expect(await listAlertKinds(shipment)).toEqual(['excursion', 'worsening']);
    },
  );

  test.for([
    [13, []],
    [8, ['offline_out_of_band']],
  ])('a sensor that goes offline at %d °C raises %j', async ([celsius, kinds], { stack }) => {
    const shipment = await createTripWithTemperatures(stack, BANANAS, [celsius]);

    await stack.advanceTime(16 * MINUTE);

    expect(await listAlertKinds(shipment)).toEqual(kinds);
  });

  test('a probe that is stuck inside the range is suspect', async ({ stack }) => {
    const shipment = await createTripWithTemperatures(stack, BANANAS, [
      12.5,
      ...range(12).fill(15),
    ]);

    await stack.advanceTime(MINUTE);

    expect(await listAlertKinds(shipment)).toEqual(['suspect_probe']);
  });
});

describe('reports', () => {
  test('the CSV judges each reading by the range', async ({ stack }) => {
    const { shipper, params } = await createTripWithTemperatures(stack, BANANAS, [13, 8]);

    const response = await shipper.api.getTemperatureCsv({ params, query: { language: 'en' } });

    expect(await response.text()).toMatch(/,13,In range\r\n.*,8,Out of range/);
  });

  test("a claim's PDF report states the range", async ({ stack }) => {
    const shipment = await unloadShipment(
      await createTripWithTemperatures(stack, BANANAS, [13, 14]),
    );
    const { id: claimId } = await fileClaim(shipment);
    await stack.server.worker.drain();

    const text = await readCompactText(
      shipment.shipper.api.getClaimReport({ params: { claimId } }),
    );

    expect(text).toMatch(/自定义温区12–15°C/);
  });

  test('the mean of readings that are all on a limit is that limit', async ({ stack }) => {
    const shipment = await createTripWithTemperatures(
      stack,
      buildTempTarget(12, 13.3),
      [13.3, 13.3, 13.3],
    );

    expect((await getRecord(shipment)).series[0].statistics.meanCelsius).toBe(13.3);
  });
});
