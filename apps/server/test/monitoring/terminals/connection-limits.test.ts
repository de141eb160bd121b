import { Duplex } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { SECOND } from '@coldchain/domain';
import noop from 'lodash/noop';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  AUTHENTICATION_TIMEOUT,
  Connection,
  IDLE_TIMEOUT,
  MAX_FRAMES_PER_SECOND,
  MAX_UNAUTHENTICATED_FRAMES,
} from '../../../src/modules/monitoring/terminals/gateway/connection';
import { UnauthenticatedConnections } from '../../../src/modules/monitoring/terminals/gateway/unauthenticated-connections';
import { encodeFrame } from '../../../src/modules/monitoring/terminals/protocol/frames';
import { buildGeneralReply } from '../../../src/modules/monitoring/terminals/protocol/messages';
import { HEARTBEAT } from '../../support/terminals';

const HEARTBEAT_BYTES = encodeFrame({ ...HEARTBEAT, terminalId: '013912345678', serial: 0 });

/** A connection on an in-memory socket, which answers each frame once `beforeReply` has resolved. */
function openConnection({ isAuthenticated = true, isPeerReading = true, beforeReply } = {}) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());

  const problems = [];
  const replies = [];
  const socket = new Duplex({
    read: noop,
    write(reply, _encoding, onWritten) {
      replies.push(reply);
      if (isPeerReading) onWritten();
    },
  });
  const connection = new Connection(socket, {
    async handleFrame(frame) {
      await beforeReply;
      connection.sendReply(frame, buildGeneralReply(frame, 'success'));
    },
    reportProblem: (problem) => problems.push(problem),
  });
  if (isAuthenticated) connection.markAuthenticated();

  async function receiveBytes(bytes) {
    socket.push(bytes);
    await yieldToEventLoop();
  }
  const receiveFrames = (count) => receiveBytes(Buffer.concat(Array(count).fill(HEARTBEAT_BYTES)));

  return { connection, socket, problems, replies, receiveBytes, receiveFrames };
}

test('frames do not extend the time to authenticate', async () => {
  const { socket, problems, receiveFrames } = openConnection({ isAuthenticated: false });
  await vi.advanceTimersByTimeAsync(AUTHENTICATION_TIMEOUT - 1);
  await receiveFrames(1);
  expect(socket.destroyed).toBe(false);

  await vi.advanceTimersByTimeAsync(1);

  expect([socket.destroyed, problems]).toEqual([true, ['authentication_timeout']]);
});

test('an unauthenticated connection is closed after its last allowed frame', async () => {
  const { problems, replies, receiveFrames } = openConnection({ isAuthenticated: false });

  await receiveFrames(100);

  expect([replies.length, problems]).toEqual([MAX_UNAUTHENTICATED_FRAMES, ['too_many_attempts']]);
});

test('a frame restarts the idle timeout', async () => {
  const { problems, receiveFrames } = openConnection();
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT - 1);
  await receiveFrames(1);

  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT - 1);

  expect(problems).toEqual([]);
});

test('an incomplete frame does not restart the idle timeout', async () => {
  const { problems, receiveBytes } = openConnection();
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT - 1);
  await receiveBytes(HEARTBEAT_BYTES.subarray(0, 5));

  await vi.advanceTimersByTimeAsync(1);

  expect(problems).toEqual(['idle_timeout']);
});

test('a frame that never ends closes the connection', async () => {
  const { problems, receiveBytes } = openConnection();

  await receiveBytes(Buffer.concat([Buffer.of(0x7e), Buffer.alloc(5000)]));

  expect(problems).toEqual(['invalid_bytes']);
});

test('frames above the rate limit are delayed, not dropped', async () => {
  const { replies, receiveFrames } = openConnection();

  await receiveFrames(MAX_FRAMES_PER_SECOND + 10);
  await receiveFrames(10);
  await receiveFrames(10);
  expect(replies).toHaveLength(MAX_FRAMES_PER_SECOND);

  await vi.advanceTimersByTimeAsync(SECOND);
  await yieldToEventLoop();
  expect(replies).toHaveLength(MAX_FRAMES_PER_SECOND + 30);
});

test('the socket is not read while earlier frames wait', async () => {
  const { socket, receiveFrames } = openConnection({ beforeReply: new Promise(noop) });

  await receiveFrames(1);
  await receiveFrames(1);

  expect(socket.isPaused()).toBe(true);
});

test('a terminal that never reads its replies is disconnected', async () => {
  const { problems, receiveFrames } = openConnection({ isPeerReading: false });

  await receiveFrames(1000);
  await vi.advanceTimersByTimeAsync(5 * SECOND);

  expect(problems).toEqual(['unread_replies']);
});

test('close answers only the frame in progress', async () => {
  let allowReply;
  const beforeReply = new Promise((resolve) => (allowReply = resolve));
  const { connection, socket, replies, receiveFrames } = openConnection({ beforeReply });
  await receiveFrames(2);

  connection.close();
  allowReply();
  await yieldToEventLoop();

  expect([replies.length, socket.destroyed]).toEqual([1, true]);
});

test('past the total, the oldest unauthenticated connection of the busiest address is evicted', () => {
  const connections = new UnauthenticatedConnections(3);

  const evicted = ['a1', 'b1', 'b2', 'c1'].map((name) => connections.addConnection(name, name[0]));

  expect(evicted).toEqual([undefined, undefined, undefined, 'b1']);
});

test('a removed connection does not count toward the total', () => {
  const connections = new UnauthenticatedConnections(1);
  connections.addConnection('first', 'a');

  connections.removeConnection('first');

  expect(connections.addConnection('second', 'a')).toBeUndefined();
});
