import type { KeyObject } from 'node:crypto';

import { MINUTE, SECOND } from '@coldchain/domain';
import type { Clock, GatewayCallback } from '@coldchain/server';
import { isAxiosError, type AxiosInstance } from 'axios';
import { Aes, Decorator, Formatter, Rsa } from 'wechatpay-axios-plugin';

/** A refund makes three requests within the server's timeout of eight seconds for one call. */
const REQUEST_TIMEOUT_MS = 2500;
const MAX_CLOCK_SKEW = 5 * MINUTE;

export interface WechatPayClientOptions {
  baseUrl: string;
  merchantId: string;
  certificateSerial: string;
  merchantPrivateKey: KeyObject;
  wechatPublicKeyId: string;
  wechatPublicKey: KeyObject;
  apiV3Key: string;
  clock: Clock;
}

interface Notification {
  resource: { ciphertext: string; nonce: string; associated_data?: string };
}

class WechatPayError extends Error {
  override readonly name = 'WechatPayError';

  constructor(
    readonly code: string,
    message: string,
  ) {
    super(`${code}: ${message}`);
  }
}

export function hasWechatPayCode(error: unknown, codes: readonly string[]): error is Error {
  return error instanceof WechatPayError && codes.includes(error.code);
}

/** Keeps no `cause`, because an axios error holds the request's config with the private key. */
function rethrowRequestError(error: Error): never {
  if (!isAxiosError<{ code?: string; message?: string } | null>(error)) throw error;

  const { code = error.code ?? error.name, message = error.message } = error.response?.data ?? {};
  throw new WechatPayError(code, message);
}

/** WeChat Pay API v3 in public key mode. The library signs each request and verifies its reply. */
export class WechatPayClient {
  private readonly http: AxiosInstance;

  constructor(private readonly options: WechatPayClientOptions) {
    const config = {
      baseURL: options.baseUrl,
      mchid: options.merchantId,
      serial: options.certificateSerial,
      privateKey: options.merchantPrivateKey,
      certs: { [options.wechatPublicKeyId]: options.wechatPublicKey },
      headers: { 'Wechatpay-Serial': options.wechatPublicKeyId },
      timeout: REQUEST_TIMEOUT_MS,
      maxRedirects: 0,
      proxy: false,
    };
    this.http = Decorator.jsonBased(config);
  }

  async sendRequest<Reply>(method: 'GET' | 'POST', path: string, body?: object): Promise<Reply> {
    const { data } = await this.http
      .request<Reply>({ method, url: path, data: body })
      .catch(rethrowRequestError);
    return data;
  }

  /** Returns the decrypted `resource` of a notification, or null if its signature is invalid. */
  decryptNotification(callback: GatewayCallback): Record<string, unknown> | null {
    if (!this.hasValidSignature(callback)) return null;

    const { resource } = JSON.parse(callback.body) as Notification;
    const plaintext = Aes.AesGcm.decrypt(
      resource.ciphertext,
      this.options.apiV3Key,
      resource.nonce,
      resource.associated_data,
    );
    return JSON.parse(plaintext) as Record<string, unknown>;
  }

  private hasValidSignature({ headers, body }: GatewayCallback): boolean {
    const { clock, wechatPublicKey, wechatPublicKeyId } = this.options;
    const getHeader = (name: string): string => String(headers[`wechatpay-${name}`]);
    const skewMs = Date.parse(clock.now()) - Number(getHeader('timestamp')) * SECOND;
    const signedText = Formatter.response(getHeader('timestamp'), getHeader('nonce'), body);

    return (
      getHeader('serial') === wechatPublicKeyId &&
      Math.abs(skewMs) <= MAX_CLOCK_SKEW &&
      Rsa.verify(signedText, getHeader('signature'), wechatPublicKey)
    );
  }
}
