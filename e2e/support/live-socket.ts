import { expect } from '@playwright/test';

import { waitUntilLoaded } from './app';
import { openSynced } from './notifications';

/** Withholds `ready`, which refetches every query, so that only a later event can cause a request. */
export async function openConnected(page, shipper, path) {
  let isReady = false;
  await page.routeWebSocket('**/v1/live', (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (JSON.parse(frame).type === 'ready') isReady = true;
      else socket.send(frame);
    });
  });
  await openSynced(page, shipper, path);
  await expect.poll(() => isReady).toBe(true);
  await waitUntilLoaded(page);
}
