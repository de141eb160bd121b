import { createHash } from 'node:crypto';

import { SECOND, type Point } from '@coldchain/domain';
import type { Clock } from '@coldchain/server';

const DEFAULT_TIMEOUT_MS = 3000;

export interface BaiduOptions {
  baseUrl: string;
  accessKey: string;
  /** Set if Baidu verifies `accessKey` by signature instead of by IP address. */
  secretKey?: string;
  timeoutMs?: number;
  clock: Clock;
}

export interface BaiduClient {
  /** Rejects unless the reply's `status` is 0. No error contains the query, which holds the key. */
  sendRequest<Reply>(path: string, parameters: Record<string, string>): Promise<Reply>;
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
  const { baseUrl, accessKey, secretKey, timeoutMs = DEFAULT_TIMEOUT_MS, clock } = options;

  function buildUrl(path: string, parameters: Record<string, string>): string {
    const query = new URLSearchParams({ ...parameters, output: 'json', ak: accessKey });
    if (secretKey !== undefined) {
      query.append('timestamp', String(Math.floor(Date.parse(clock.now()) / SECOND)));
      query.append('sn', computeSignature(`${path}?${query.toString()}`, secretKey));
    }
    return `${baseUrl}${path}?${query.toString()}`;
  }

  return {
    async sendRequest<Reply>(path: string, parameters: Record<string, string>) {
      const response = await fetch(buildUrl(path, parameters), {
        signal: AbortSignal.timeout(timeoutMs),
        redirect: 'error',
      });
      const body = await response.text();
      if (!response.ok) throw new Error(`Baidu ${path} returned HTTP ${response.status}`);

      const reply = JSON.parse(body) as Reply & { status: number; message?: string };
      if (reply.status !== 0) {
        throw new Error(`Baidu ${path} returned status ${reply.status}: ${reply.message ?? ''}`);
      }
      return reply;
    },
  };
}
