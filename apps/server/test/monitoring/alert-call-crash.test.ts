import { addMs, MINUTE } from '@coldchain/domain';
import { expect, vi } from 'vitest';

import { advanceMinutes, createAlertedShipment } from '../support/alerts';
import { test } from '../support/cluster';
import { waitUntil } from '../support/fixtures';

test('a call whose process was killed is repeated after five minutes, not before', async ({
  cluster,
  stack,
}) => {
  await createAlertedShipment(stack);
  await advanceMinutes(stack, 5);
  await stack.clock.setTime(addMs(stack.clock.now(), 10 * MINUTE));
  const placeCall = vi
    .spyOn(stack.voiceCaller, 'placeCall')
    .mockReturnValueOnce(new Promise(() => {}));
  const server = await cluster.startServer();
  await server.startWorker();
  await waitUntil(() => expect(placeCall).toHaveBeenCalledOnce());

  await server.kill();

  await advanceMinutes(stack, 4);
  expect(placeCall).toHaveBeenCalledOnce();
  await advanceMinutes(stack, 1);
  expect(placeCall).toHaveBeenCalledTimes(2);
});
