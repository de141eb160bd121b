/** The real server on a scratch database. It sends its address and seeded data to its parent. */
import {
  createScratchStack,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  signInShipper,
} from '@coldchain/dev-server';

import { defineScenarios, raiseAlert, toStoredSession } from './scenarios.mjs';

// Each test signs in a new shipper from the same address.
const stack = await createScratchStack({ settings: { smsCodesPerAddressHour: 1000 } });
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
  session: toStoredSession(shipper),
  orderIds: {
    settled: settled.order.id,
    unloaded: unloaded.order.id,
    inTransit: inTransit.order.id,
  },
});
