import { createHash } from 'node:crypto';

import { addMs, MINUTE, SECOND, type Point } from '@coldchain/domain';
import { ProviderBusyError, type Clock, type MapCallerKind } from '@coldchain/server';
import memoize from 'lodash/memoize';
import PQueue from 'p-queue';
import pRetry from 'p-retry';

const DEFAULT_TIMINGS = {
  /** For one attempt. */
  timeoutMs: 3000,
  /** For all attempts and the waits before them. The server abandons a call after 8 s. */
  deadlineMs: 7500,
  /** The shortest wait before the first retry. It doubles with each one. */
  retryDelayMs: 200,
};

const INTERNAL_ERROR_STATUS = 1;
const RATE_LIMIT_STATUS = 401;
const MAX_RATE_LIMIT_RETRIES = 4;
const SMALLEST_PLAN_REQUESTS_PER_SECOND = 3;
const QUEUE_PRIORITIES: Record<MapCallerKind, number> = { shipper: 2, guest: 1, arrival: 0 };

export interface BaiduOptions extends Partial<typeof DEFAULT_TIMINGS> {
  baseUrl: string;
  accessKey: string;
  /** Set if Baidu verifies `accessKey` by signature instead of by IP address. */
  secretKey?: string;
  /** For each path. If absent, a rate limit error starts a minute at the smallest plan's rate. */
  requestsPerSecond?: number;
  clock: Clock;
}

export interface BaiduClient {
  /** Rejects unless the reply's `status` is 0. No error contains the query, which holds the key. */
  sendRequest<Reply>(
    path: string,
    parameters: Record<string, string>,
    callerKind: MapCallerKind,
  ): Promise<Reply>;
}

class BaiduStatusError extends Error {
  constructor(
    path: string,
    readonly status: number,
    message = '',
  ) {
    super(`Baidu ${path} returned status ${status}: ${message}`);
  }
}

function shouldRetry({ error, attemptNumber }: { error: Error; attemptNumber: number }): boolean {
  const status = error instanceof BaiduStatusError && error.status;
  return status === RATE_LIMIT_STATUS || (status === INTERNAL_ERROR_STATUS && attemptNumber === 1);
}

/** Baidu takes the latitude first, and at most six decimals. */
export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function encodeFormValue(value: string): string {
  return new URLSearchParams({ value }).toString().slice('value='.length);
}

/** Computes the `sn` parameter from the path and the encoded query, in sending order. */
export function computeSignature(pathAndQuery: string, secretKey: string): string {
  return createHash('md5')
    .update(encodeFormValue(pathAndQuery + secretKey))
    .digest('hex');
}

export function createBaiduClient(options: BaiduOptions): BaiduClient {
  const { baseUrl, accessKey, secretKey, requestsPerSecond, clock } = options;
  const { timeoutMs, deadlineMs, retryDelayMs } = { ...DEFAULT_TIMINGS, ...options };
  const intervalCap = requestsPerSecond ?? SMALLEST_PLAN_REQUESTS_PER_SECOND;
  const getQueue = memoize<(path: string) => PQueue>(
    () => new PQueue({ intervalCap, interval: SECOND, strict: true }),
  );
  let throttledUntil = '';

  const isThrottled = (): boolean =>
    requestsPerSecond !== undefined || clock.now() < throttledUntil;

  function buildUrl(path: string, parameters: Record<string, string>): string {
    const query = new URLSearchParams({ ...parameters, output: 'json', ak: accessKey });
    if (secretKey !== undefined) {
      query.append('timestamp', String(Math.floor(Date.parse(clock.now()) / SECOND)));
      query.append('sn', computeSignature(`${path}?${query.toString()}`, secretKey));
    }
    return `${baseUrl}${path}?${query.toString()}`;
  }

  async function fetchReply<Reply>(
    path: string,
    parameters: Record<string, string>,
  ): Promise<Reply> {
    const response = await fetch(buildUrl(path, parameters), {
      signal: AbortSignal.timeout(timeoutMs),
      redirect: 'error',
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Baidu ${path} returned HTTP ${response.status}`);

    const reply = JSON.parse(body) as Reply & { status: number; message?: string };
    if (reply.status === RATE_LIMIT_STATUS) throttledUntil = addMs(clock.now(), MINUTE);
    if (reply.status !== 0) throw new BaiduStatusError(path, reply.status, reply.message);
    return reply;
  }

  return {
    async sendRequest<Reply>(
      path: string,
      parameters: Record<string, string>,
      callerKind: MapCallerKind,
    ) {
      const signal = AbortSignal.timeout(deadlineMs);
      const priority = QUEUE_PRIORITIES[callerKind];
      const send = (): Promise<Reply> => fetchReply(path, parameters);
      const sendAttempt = (): Promise<Reply> =>
        isThrottled() ? getQueue(path).add(send, { priority, signal }) : send();

      try {
        return await pRetry(sendAttempt, {
          retries: MAX_RATE_LIMIT_RETRIES,
          minTimeout: retryDelayMs,
          randomize: true,
          shouldRetry,
          signal,
        });
      } catch (error) {
        if (!signal.aborted) throw error;
        throw new ProviderBusyError(`Baidu ${path} was rate limited for ${deadlineMs} ms`);
      }
    },
  };
}
