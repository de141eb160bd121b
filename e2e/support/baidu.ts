import { fileURLToPath } from 'node:url';

export const BAIDU_SCRIPT_PATTERN = /^https:\/\/api\.map\.baidu\.com\//;

export function serveStandInScript(route) {
  return route.fulfill({ path: fileURLToPath(new URL('baidu-api.js', import.meta.url)) });
}

/** Makes the app, which is at 127.0.0.1, use the Baidu map. `handleScriptRequest` answers in place of Baidu. */
export async function enableBaiduMap(
  page,
  {
    apiKey = 'test-key',
    pageHostname = 'localhost',
    handleScriptRequest = serveStandInScript,
  } = {},
) {
  await page.addInitScript(
    ({ apiKey, pageHostname }) => {
      window.baiduMap = { apiKey, pageOrigin: `http://${pageHostname}:${location.port}` };
    },
    { apiKey, pageHostname },
  );
  await page.route(BAIDU_SCRIPT_PATTERN, handleScriptRequest);
}

export const getMapElement = (page) => page.getByTitle('Baidu map').contentFrame().locator('#map');

export function listMarkerPositions(page) {
  return getMapElement(page).evaluate(() =>
    window.standInMap?.overlays.flatMap(({ position }) => position ?? []),
  );
}

export function countViewportChanges(page) {
  return getMapElement(page).evaluate(() => window.standInMap.viewportChangeCount);
}
