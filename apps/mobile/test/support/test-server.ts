import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { createApiClient } from '@coldchain/contract';

/** Its seeded shipper is for tests that only read. A test that writes calls `runScenario`. */
export const testServer = JSON.parse(process.env.TEST_SERVER);

/** Calls the function `name` of `scenarios.mts`. It also works while the phone is offline. */
export async function runScenario(name, ...parameters) {
  const options = { method: 'POST', agent: false, headers: { 'content-type': 'application/json' } };
  const httpRequest = request(`${testServer.apiUrl}/test/scenarios/${name}`, options);
  const [response] = await once(httpRequest.end(JSON.stringify(parameters)), 'response');

  const body = await text(response);
  if (response.statusCode !== 200) throw new Error(`Scenario ${name} failed: ${body}`);
  return JSON.parse(body).result;
}

/** An API client that acts as the same shipper on another device. */
export function createShipperClient({ token }) {
  return createApiClient({ baseUrl: testServer.apiUrl, getToken: () => token });
}
