import { randomUUID } from 'node:crypto';

import {
  createShipmentInTransit,
  createUnloadedShipment,
  fileClaim,
  reportReadings,
  unloadShipment,
  uploadClaimPhoto,
  uploadReceipt,
} from '@coldchain/dev-server';
import { DAY, DEFAULT_CONFIG } from '@coldchain/domain';
import map from 'lodash/map';
import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { claimTest as test, DECLARED_VALUE_FEN } from '../support/claims';
import { queryRows } from '../support/database';
import { readBytes } from '../support/files';
import { countOutcomes, expectErrorCode } from '../support/fixtures';
import { createImage } from '../support/paperwork';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const getPreview = ({ shipper, params }) => shipper.api.getClaimPreview({ params });

describe('the limit and the window', () => {
  test('a claim can be for the whole declared value', async ({ shipment }) => {
    expect(await fileClaim(shipment, { amountFen: DECLARED_VALUE_FEN })).toMatchObject({
      state: 'submitted',
      amountFen: DECLARED_VALUE_FEN,
    });
  });

  test('one fen more is refused', async ({ shipment }) => {
    const request = fileClaim(shipment, { amountFen: DECLARED_VALUE_FEN + 1 });

    await expectErrorCode(request, 'claim_too_large');
  });

  test('an order keeps the freight multiple of its booking', async ({ stack, operations }) => {
    const setMultiple = (freightMultiple) =>
      operations.setConfigOverride({
        body: { claims: { ...DEFAULT_CONFIG.claims, freightMultiple } },
      });
    await setMultiple(5);
    const shipment = await createUnloadedShipment(stack);

    await setMultiple(1);

    expect((await getPreview(shipment)).limitFen).toBe(5 * shipment.order.quoteFen);
  });

  upgradeTest('an order of the first release has the default multiple', async ({ stack }) => {
    const shipment = await getReleasedShipment(stack, 'paying');

    expect(await getPreview(shipment)).toMatchObject({ problem: null, freightMultiple: 3 });
  });

  test('approved compensation lowers the limit of the next claim', async ({ shipment, claim }) => {
    await claim.approve({ compensationFen: 70_000 });

    expect((await fileClaim(shipment)).limitFen).toBe(DECLARED_VALUE_FEN - 70_000);
  });

  test('a claim after seven days is refused', async ({ stack, shipment }) => {
    await stack.advanceTime(7 * DAY + 1);

    await expectErrorCode(fileClaim(shipment), 'conflict');
  });

  test.for([
    ['refused', null],
    ['intact', 'window_closed'],
  ])(
    'a week after a late %s receipt, the problem is %s',
    async ([outcome, problem], { stack, shipment }) => {
      await stack.advanceTime(8 * DAY);
      await uploadReceipt(shipment, { outcome });

      await stack.advanceTime(7 * DAY);

      expect((await getPreview(shipment)).problem).toBe(problem);
    },
  );

  test('a trip under way gets a claim only once it is overdue', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await expectErrorCode(fileClaim(shipment), 'conflict');

    await stack.advanceTime(2 * DAY);

    expect((await fileClaim(shipment, { kind: 'delay' })).state).toBe('submitted');
  });
});

describe('repeats', () => {
  test('a double tap files one claim', async ({ shipment }) => {
    const request = { requestId: randomUUID() };

    const [first, second] = await Promise.all([1, 2].map(() => fileClaim(shipment, request)));

    expect(second).toEqual(first);
  });

  test('a repeat returns its claim after the window has closed', async ({ stack, shipment }) => {
    const request = { requestId: randomUUID() };
    const claim = await fileClaim(shipment, request);

    await stack.advanceTime(8 * DAY);

    expect(await fileClaim(shipment, request)).toEqual(claim);
  });

  test('of two devices that file at once, one is refused', async ({ shipment }) => {
    const outcomes = await countOutcomes([fileClaim(shipment), fileClaim(shipment)]);

    expect(outcomes).toEqual({ ok: 1, conflict: 1 });
  });
});

describe('the evidence', () => {
  async function createThawedShipment(stack) {
    const shipment = await createShipmentInTransit(stack);
    await reportReadings(stack, shipment, [
      [0, -12],
      [11, -9],
    ]);
    return unloadShipment(shipment);
  }

  async function addNoteAndReceipt(shipment) {
    const { shipper, params } = shipment;
    const alertIds = map(await shipper.api.listOrderAlerts({ params }), 'id');
    await shipper.api.acknowledgeAlerts({ params, body: { alertIds, note: '已联系司机' } });
    await uploadReceipt(shipment, { outcome: 'refused', notes: '全部化冻' });
  }

  test('has the excursion, the note and the receipt', async ({ stack }) => {
    const shipment = await createThawedShipment(stack);
    await addNoteAndReceipt(shipment);

    expect((await fileClaim(shipment)).evidence).toMatchObject({
      excursionCount: 1,
      longestExcursion: { seconds: 660, peakCelsius: -9 },
      alerts: [{ kind: 'excursion', acknowledgementNote: '已联系司机' }],
      receipts: [{ outcome: 'refused', notes: '全部化冻' }],
    });
  });

  test('is not changed by later readings, notes or receipts', async ({ stack, operations }) => {
    const shipment = await createThawedShipment(stack);
    const claim = await fileClaim(shipment);
    const params = { claimId: claim.id };
    const report = await readBytes(shipment.shipper.api.getClaimReport({ params }));

    await reportReadings(stack, shipment, [[5, -20]]);
    await addNoteAndReceipt(shipment);

    expect((await getPreview(shipment)).evidence.excursionCount).toBe(0);
    expect((await operations.getClaimForOperations({ params })).evidence).toEqual(claim.evidence);
    expect(report.equals(await readBytes(operations.getClaimReportForOperations({ params })))).toBe(
      true,
    );
  });

  test("gives operations the receipt's image", async ({ shipment, operations }) => {
    const { imageWidth } = await uploadReceipt(shipment);
    const params = { claimId: (await fileClaim(shipment)).id, seq: 1 };

    const image = await readBytes(operations.getClaimReceiptImage({ params }));

    expect((await sharp(image).metadata()).width).toBe(imageWidth);
  });
});

describe('photos', () => {
  test.for([
    ['full', 2400],
    ['thumbnail', 320],
  ])('the size %s is %s pixels wide, without GPS data', async ([size, width], { shipment }) => {
    const { shipper, params } = shipment;
    const body = await createImage(3000, 300)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1' } })
      .jpeg()
      .toBuffer();
    const photo = await shipper.api.uploadClaimPhoto({ params, body, contentType: 'image/jpeg' });
    const claim = await fileClaim(shipment, { photoIds: [photo.id] });

    const image = await readBytes(
      shipper.api.getClaimPhoto({
        params: { claimId: claim.id, photoId: photo.id },
        query: { size },
      }),
    );

    const metadata = await sharp(image).metadata();
    expect([metadata.width, metadata.exif]).toEqual([width, undefined]);
  });

  test("another order's photo is refused, and no claim is filed", async ({ stack, shipment }) => {
    const { shipper } = shipment;
    const photoId = await uploadClaimPhoto(await createUnloadedShipment(stack, { shipper }));

    await expectErrorCode(fileClaim(shipment, { photoIds: [photoId] }), 'not_found');

    expect((await shipper.api.listClaims({ query: {} })).items).toEqual([]);
  });

  test('an order that cannot get a claim takes no photo', async ({ stack }) => {
    await expectErrorCode(uploadClaimPhoto(await createShipmentInTransit(stack)), 'conflict');
  });

  test('only an attached photo outlasts a week', async ({ stack, shipment }) => {
    await uploadClaimPhoto(shipment);
    const id = await uploadClaimPhoto(shipment);
    await fileClaim(shipment, { photoIds: [id] });

    await stack.advanceTime(8 * DAY);

    expect(await queryRows(stack, 'select id from claim_photos')).toEqual([{ id }]);
  });
});
