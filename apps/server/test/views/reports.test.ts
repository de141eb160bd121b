import {
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  reportReadings,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { formatYuan, HOUR } from '@coldchain/domain';
import times from 'lodash/times';
import { extractText } from 'unpdf';
import { describe, expect } from 'vitest';

import { acknowledgeAllAlerts, listAlerts } from '../support/alerts';
import { readBytes } from '../support/files';
import { expectErrorCode, test } from '../support/fixtures';
import { createShipmentWithReadings } from '../support/temperature';

async function getCsvLines({ shipper, params }, language = 'en') {
  const response = await shipper.api.getTemperatureCsv({ params, query: { language } });
  return (await readBytes(response)).toString().split('\r\n').slice(0, -1);
}

async function getReport({ shipper, params }, language = 'en') {
  return readBytes(await shipper.api.getTemperatureReport({ params, query: { language } }));
}

async function readPdfText(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.join(' ').replace(/\s+/g, ' ');
}

const getReportText = async (shipment, language) =>
  readPdfText(await getReport(shipment, language));

const createFinishedTrip = async (stack, ...batches) =>
  unloadShipment(await createShipmentWithReadings(stack, ...batches));

describe('the CSV', () => {
  test('has each reading with its status, in China Standard Time', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      [0, -18],
      [1, -17.96],
      [2, -127],
    ]);

    expect((await getCsvLines(shipment)).slice(1)).toEqual([
      '2027-01-08 10:00:00,front,-18,In range',
      '2027-01-08 10:01:00,front,-17.96,Out of range',
      '2027-01-08 10:02:00,front,-127,Probe fault',
    ]);
  });

  test('starts with a byte order mark and headers in the requested language', async ({ stack }) => {
    expect(await getCsvLines(await createShipmentInTransit(stack), 'zh')).toEqual([
      '\uFEFF时间（北京时间）,探头,温度（°C）,状态',
    ]);
  });

  test('escapes a sensor id that a spreadsheet would evaluate', async ({ stack }) => {
    const formulas = ['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1'];
    const shipment = await createShipmentWithReadings(
      stack,
      formulas.map((sensorId) => [0, -20, sensorId]),
    );

    expect(await getCsvLines(shipment)).toEqual(
      expect.arrayContaining(
        formulas.map((formula) => `2027-01-08 10:00:00,'${formula},-20,In range`),
      ),
    );
  });

  test('holds every reading once across pages and sensors', async ({ stack }) => {
    const readings = times(2500, (index) => [index / 60, -20, index % 2 ? 'front' : 'rear']);

    const [, ...rows] = await getCsvLines(await createShipmentWithReadings(stack, readings));

    expect(rows).toHaveLength(2500);
    expect(new Set(rows).size).toBe(2500);
  });
});

describe('the PDF report', () => {
  test('states the route, vehicle and goods', async ({ stack }) => {
    const shipment = await createFinishedTrip(stack, [[10, -20]]);

    const text = await getReportText(shipment);

    expect(text).toContain('Delivery Hangzhou · 冷链物流园 1 号库 2027-01-08 10:10');
    expect(text).toContain(shipment.order.plate);
    expect(text).toContain('Quick-frozen food');
  });

  test("names the sensor of a gap in the chart's legend", async ({ stack }) => {
    const frontReadings = [0, 10, 20].map((minute) => [minute, -20]);
    const rearReadings = [0, 20].map((minute) => [minute, -21, 'rear']);

    const text = await getReportText(
      await createFinishedTrip(stack, [...frontReadings, ...rearReadings]),
    );

    expect(text.match(/No data · \w+/g)).toEqual(['No data · rear']);
  });

  test('shows no price or phone number', async ({ stack }) => {
    const shipment = await createFinishedTrip(stack, [[10, -20]]);

    const text = await getReportText(shipment);

    expect(text).not.toContain(formatYuan(shipment.order.finalFen).slice(1));
    expect(text).not.toMatch(/¥|\d{11}/);
  });

  test('reports a complete in-band record as in range', async ({ stack }) => {
    const text = await getReportText(
      await createFinishedTrip(stack, [
        [0, -21],
        [10, -19],
      ]),
    );

    expect(text).toContain('In range throughout');
    expect(text).toContain('front 2 −21.0°C −19.0°C −20.0°C');
  });

  test.for([
    [
      'a gap',
      [
        [0, -20],
        [40, -20],
      ],
      'front 2027-01-08 10:00:00 2027-01-08 10:40:00 40 min',
    ],
    [
      'a probe fault',
      [
        [0, -20],
        [1, 85],
      ],
      'front 2027-01-08 10:01:00 2027-01-08 10:01:00 1 85',
    ],
  ])('reports a record with %s as incomplete', async ([, readings, expectedRow], { stack }) => {
    const text = await getReportText(await createFinishedTrip(stack, readings));

    expect(text).toContain('The temperature record is incomplete');
    expect(text).toContain(expectedRow);
    expect(text).not.toMatch(/in range/i);
  });

  test('reports a trip without readings as one gap', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await stack.advanceTime(2 * HOUR);

    const text = await getReportText(await unloadShipment(shipment));

    expect(text).toContain('All sensors 2027-01-08 10:00:00 2027-01-08 12:00:00 2 h');
    expect(text).not.toMatch(/in range/i);
  });

  test('says that a trip is under way until it is unloaded', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [[0, -20]]);

    expect(await getReportText(shipment)).toContain('still under way');
    expect(await getReportText(await unloadShipment(shipment))).not.toContain('still under way');
  });

  test('lists an excursion with its acknowledgement, in Chinese', async ({ stack }) => {
    const shipment = await createShipmentWithReadings(stack, [
      [0, -12],
      [11, -12],
      [12, -20],
    ]);
    await acknowledgeAllAlerts(shipment, '已联系司机');

    expect(await getReportText(shipment, 'zh')).toContain(
      '11 分钟 −12.0°C 已于 2027-01-08 10:12 确认 已联系司机',
    );
  });

  test('says when an excursion was revised', async ({ stack }) => {
    const shipment = await createFinishedTrip(
      stack,
      [
        [0, -12],
        [11, -12],
      ],
      [
        [5, -20],
        [14, -20],
      ],
    );

    expect(await getReportText(shipment)).toContain('Revised 2027-01-08 10:14');
  });

  test("has each stop's receipt, or says that it is missing", async ({ stack }) => {
    const stops = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];
    const shipment = await createUnloadedShipment(stack, { stops });
    await uploadReceipt(shipment, { seq: 2, signer: '收货仓管', notes: 'Two cartons damaged' });

    const text = await getReportText(shipment);

    expect(text).toContain('Stop 1 · Suzhou No signed receipt');
    expect(text).toMatch(/Stop 2 · Nanjing .* Signed by 收货仓管 .* Two cartons damaged/);
    expect((await getReport(shipment)).includes('/Subtype /Image')).toBe(true);
  });

  test('is refused before pickup', async ({ stack }) => {
    await expectErrorCode(getReport(await createMatchedShipment(stack)), 'conflict');
  });
});

describe('the report', () => {
  test.for([
    [
      'Getting worse',
      [
        [
          [0, -15],
          [11, -15],
        ],
        [[12, -5]],
      ],
    ],
    ['Offline while out of range', [[[1, -12]], [[17, -20, 'rear']]]],
    ['No reading for an hour', [[[1, -20]], [[62, -20, 'rear']]]],
  ])('has the note of the alert "%s"', async ([label, batches], { stack }) => {
    const shipment = await createShipmentWithReadings(stack, ...batches);
    const { id } = (await listAlerts(shipment)).at(-1);
    await shipment.shipper.api.acknowledgeAlerts({
      params: shipment.params,
      body: { alertIds: [id], note: 'Called the driver' },
    });

    expect(await getReportText(shipment)).toMatch(new RegExp(`${label}.*Called the driver`));
  });

  test('has both extremes of an excursion that crossed the band', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, { tempBand: 'chilled' });
    await reportReadings(stack, shipment, [
      [0, 10],
      [11, 10],
      [12, -4],
    ]);

    expect(await getReportText(shipment)).toContain('10.0°C / −4.0°C');
  });

  test('names a suspect probe in its verdict', async ({ stack }) => {
    const stuckReadings = times(14, (index) => [1 + 10 * index, -25]);

    const text = await getReportText(await createFinishedTrip(stack, [[0, -19], ...stuckReadings]));

    expect(text).toMatch(/record is incomplete.*Suspect probe: front/);
  });
});

test('the report states a delivery exception before its temperature verdict', async ({ stack }) => {
  const shipment = await createFinishedTrip(stack, [[0, -20]]);
  await uploadReceipt(shipment, { outcome: 'refused', pieces: 40, notes: 'Thawed' });

  expect(await getReportText(shipment)).toMatch(
    /Goods refused · 40 pieces: Thawed.*In range throughout/,
  );
});

describe('the receipt PDF', () => {
  const query = { language: 'en' };

  async function signSecondStop(stack) {
    const stops = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];
    const shipment = await createUnloadedShipment(stack, { stops, reference: 'PO-12' });
    await uploadReceipt(shipment, { seq: 2, signer: '收货仓管', notes: '12 cartons damaged' });
    return {
      api: shipment.shipper.api,
      order: shipment.order,
      params: { ...shipment.params, seq: 2 },
    };
  }

  test('has the order, stop, signer, time, notes and photo', async ({ stack }) => {
    const { api, order, params } = await signSecondStop(stack);

    const pdf = await readBytes(await api.getReceiptPdf({ params, query }));

    const text = await readPdfText(pdf);
    expect(text).toContain(`Order ${order.number}`);
    expect(text).toContain('Exception noted: 12 cartons damaged');
    expect(text).toContain('Reference PO-12 Stop 2 Nanjing · 冷链物流园 1 号库');
    expect(text).toContain('Signed by 收货仓管 Signed at 2027-01-08 10:00');
    expect(pdf.includes('/DCTDecode')).toBe(true);
  });

  test("omits the street, the reference and other stops from a consignee's copy", async ({
    stack,
  }) => {
    const { api, params } = await signSecondStop(stack);
    const consignee = stack.createClient((await api.createTrackingLink({ params })).token);

    const text = await readPdfText(
      await readBytes(await consignee.getTrackedReceiptPdf({ query })),
    );

    expect(text).toContain('12 cartons damaged');
    expect(text).not.toMatch(/冷链物流园|PO-12|Suzhou/);
  });

  test('is not found for a stop without a receipt', async ({ stack }) => {
    const { api, params } = await signSecondStop(stack);

    await expectErrorCode(api.getReceiptPdf({ params: { ...params, seq: 1 }, query }), 'not_found');
  });
});
