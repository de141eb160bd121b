/** The real server on a scratch database. It sends its address and seeded data to its parent. */
import {
  createScratchStack,
  createSettledShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  reportReadings,
  signInShipper,
} from '@coldchain/dev-server';

const stack = await createScratchStack();
process.once('disconnect', () => stack.close());
await stack.listen();
stack.server.worker.start();

const shipper = await signInShipper(stack);
await shipper.api.claimGift();
const settled = await createSettledShipment(stack, { shipper });
const unloaded = await createUnloadedShipment(stack, { shipper });
const inTransit = await createShipmentInTransit(stack, { shipper });
await reportReadings(stack, inTransit, [
  [0, -12],
  [11, -12],
]);

process.send({
  apiUrl: stack.getUrl(),
  session: { token: shipper.token, expiresAt: shipper.expiresAt, userId: shipper.user.id },
  orderIds: {
    settled: settled.order.id,
    unloaded: unloaded.order.id,
    inTransit: inTransit.order.id,
  },
});
