/** The real server on a scratch database. It sends its address and seeded data to its parent. */
import {
  createScratchStack,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  signInShipper,
} from '@coldchain/dev-server';

import { computeClockOffsetMs } from '../../../server/test/support/start-time';
import { defineScenarios, raiseAlert, toStoredSession } from './scenarios.mjs';

const clockOffsetMs = computeClockOffsetMs();
const stack = await createScratchStack({
  getBaseTimeMs: () => Date.now() + clockOffsetMs,
  // Each test signs in a new shipper from the same address.
  settings: { smsCodesPerAddressHour: 1000 },
});
process.once('disconnect', () => stack.close());

const scenarios = defineScenarios(stack);
stack.server.http.post('/test/scenarios/:name', async ({ params, body }) => ({
  result: await scenarios[params.name](...body),
}));
await stack.listen();
stack.server.worker.start();

const shipper = await signInShipper(stack);
await shipper.api.claimGift();
const settled = await createSettledShipment(stack, { shipper });
const unloaded = await createUnloadedShipment(stack, { shipper });
const inTransit = await createShipmentInTransit(stack, { shipper });
await raiseAlert(stack, inTransit);

process.send({
  apiUrl: stack.getUrl(),
  clockOffsetMs,
  session: toStoredSession(shipper),
  orderIds: {
    settled: settled.order.id,
    unloaded: unloaded.order.id,
    inTransit: inTransit.order.id,
  },
});
