import { once } from 'node:events';

import { LIVE_PATH } from '@coldchain/contract';
import isMatch from 'lodash/isMatch';
import { WebSocket } from 'ws';

/** Opens an authenticated socket that records every event in `events`. */
export async function connectLiveClient(stack, token, accountId) {
  const socket = new WebSocket(stack.getUrl() + LIVE_PATH);
  const events = [];
  const closeCode = once(socket, 'close').then(([code]) => code);
  socket.on('message', (frame) => events.push(JSON.parse(frame)));

  const sendCommand = (command) => socket.send(JSON.stringify(command));

  async function waitForEvent(pattern) {
    while (!events.some((event) => isMatch(event, pattern))) await once(socket, 'message');
    return events.find((event) => isMatch(event, pattern));
  }

  async function subscribeToOrder(orderId) {
    sendCommand({ type: 'subscribe', orderId });
    await waitForEvent({ type: 'subscribed', orderId });
  }

  await once(socket, 'open');
  sendCommand({ type: 'authenticate', token, accountId });
  await Promise.race([waitForEvent({ type: 'ready' }), closeCode]);
  return { socket, events, closeCode, sendCommand, waitForEvent, subscribeToOrder };
}
