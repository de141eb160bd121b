import { createShipmentInTransit } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, getText, openOrder } from './support/app';
import {
  BAIDU_SCRIPT_PATTERN,
  countViewportChanges,
  enableBaiduMap,
  getMapElement,
  listMarkerPositions,
  serveStandInScript,
} from './support/baidu';
import { test } from './support/fixtures';

const SUZHOU = { lat: 31.3, lng: 120.6 };
const WUXI = { lat: 31.57, lng: 120.3 };

const serveScript = (body) => (route) => route.fulfill({ contentType: 'text/javascript', body });
const rejectKey = serveScript('alert("The key is not valid")');

function reportPosition(stack, { carrier, params }, point) {
  const position = { ...params, ...point, at: stack.clock.now(), datum: 'bd09' };
  return carrier.api.ingestPositions({ body: { positions: [position] } });
}

async function openShipmentNearSuzhou(page, stack, mapOptions) {
  const shipment = await createShipmentInTransit(stack);
  await reportPosition(stack, shipment, SUZHOU);
  await enableBaiduMap(page, mapOptions);
  await openOrder(page, shipment);
  return shipment;
}

async function moveVehicle(page, stack, shipment, point) {
  await stack.advanceTime(30 * MINUTE);
  await reportPosition(stack, shipment, point);
  await expectMarker(page, point);
}

function expectMarker(page, point) {
  return expect.poll(() => listMarkerPositions(page)).toContainEqual(point);
}

/** The load timeout also shows the fallback, so this checks that the page reported the error. */
async function expectFallback(page) {
  await expect(getText(page, 'The map is unavailable')).toBeVisible();
  expect(await page.evaluate(() => window.receivedMessages)).toContain('{"type":"error"}');
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.receivedMessages = [];
    window.addEventListener('message', ({ data }) => window.receivedMessages.push(data));
  }),
);

test('the Baidu map marks the pickup, the stop and the truck', async ({ page, stack }) => {
  const { order } = await openShipmentNearSuzhou(page, stack);

  const points = [order.pickup, order.stops[0].address, SUZHOU];
  await expect
    .poll(() => listMarkerPositions(page))
    .toEqual(points.map(({ lat, lng }) => ({ lat, lng })));
});

test('a new position moves the marker without reloading the page', async ({ page, stack }) => {
  const shipment = await openShipmentNearSuzhou(page, stack);
  await expectMarker(page, SUZHOU);
  await page.route(BAIDU_SCRIPT_PATTERN, (route) => route.abort());

  await moveVehicle(page, stack, shipment, WUXI);

  expect(await listMarkerPositions(page)).not.toContainEqual(SUZHOU);
});

test('a new position keeps the viewport after the user touches the map', async ({
  page,
  stack,
}) => {
  const shipment = await openShipmentNearSuzhou(page, stack);
  await expectMarker(page, SUZHOU);
  await getMapElement(page).dblclick();
  const changeCount = await countViewportChanges(page);

  await moveVehicle(page, stack, shipment, WUXI);

  expect(await countViewportChanges(page)).toBe(changeCount);
});

test("the script request has the exact key, and only the map's origin as Referer", async ({
  page,
  stack,
}) => {
  const apiKey = `a&b="c"</script>`;
  const requestPromise = page.waitForRequest(BAIDU_SCRIPT_PATTERN);

  await openShipmentNearSuzhou(page, stack, { apiKey });

  const request = await requestPromise;
  expect(new URL(request.url()).searchParams.get('ak')).toBe(apiKey);
  expect(request.headers().referer).toBe(`http://localhost:${new URL(stack.getUrl()).port}/`);
});

test("Baidu's script cannot read the session", async ({ page, stack }) => {
  await openShipmentNearSuzhou(page, stack);
  const map = getMapElement(page);

  expect(await map.evaluate(() => localStorage.length)).toBe(0);
  await expect(map.evaluate(() => window.parent.localStorage)).rejects.toThrow('SecurityError');
});

test("the map is not shown from the app's own origin", async ({ page, stack }) => {
  await openShipmentNearSuzhou(page, stack, { pageHostname: '127.0.0.1' });

  await expect(getText(page, 'Last seen near Suzhou')).toBeVisible();
  await expect(page.getByTitle('Baidu map')).toHaveCount(0);
});

test('a script error falls back to text and an estimated distance', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);

  const { order } = await openShipmentNearSuzhou(page, stack, {
    handleScriptRequest: (route) => route.abort(),
  });

  await expectFallback(page);
  await expect(getText(page, 'Last seen near Suzhou')).toBeVisible();
  await expect(getCard(page, 'Route')).toContainText(order.pickup.text);
  await expect(getText(page, 'km (estimated)')).toBeVisible();
});

test('a map that failed on a rejected key can be reloaded', async ({ page, stack }) => {
  await openShipmentNearSuzhou(page, stack, { handleScriptRequest: rejectKey });
  await expectFallback(page);
  await page.route(BAIDU_SCRIPT_PATTERN, serveStandInScript);

  await getButton(page, 'Reload map').click();

  await expectMarker(page, SUZHOU);
});

test('a map that throws when it is created falls back to text', async ({ page, stack }) => {
  await openShipmentNearSuzhou(page, stack, {
    handleScriptRequest: serveScript('window.BMapGL = {}; handleApiLoad()'),
  });

  await expectFallback(page);
});
