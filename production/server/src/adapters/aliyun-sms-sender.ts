import { createRequire } from 'node:module';

import type * as SmsSdk from '@alicloud/dysmsapi20170525';
import { $OpenApiUtil } from '@alicloud/openapi-core';
import type { Sms, SmsSender } from '@coldchain/server';

// The SDK is CommonJS with `exports.default`, which Node and TypeScript import differently.
const require = createRequire(import.meta.url);
const { default: SmsClient, SendSmsRequest } =
  require('@alicloud/dysmsapi20170525') as typeof SmsSdk;

const CONNECT_TIMEOUT_MS = 3000;
const READ_TIMEOUT_MS = 4000;

export interface AliyunSmsOptions {
  baseUrl: string;
  accessKeyId: string;
  accessKeySecret: string;
  templates: Record<Sms['template'], { signName: string; templateCode: string }>;
}

/** Never retries, because SendSms is not idempotent. */
export function createAliyunSmsSender(options: AliyunSmsOptions): SmsSender {
  const { host, protocol } = new URL(options.baseUrl);
  const client = new SmsClient(
    new $OpenApiUtil.Config({
      accessKeyId: options.accessKeyId,
      accessKeySecret: options.accessKeySecret,
      endpoint: host,
      protocol: protocol.replace(':', ''),
      connectTimeout: CONNECT_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
    }),
  );

  return {
    async send(phone, { template, params }) {
      const { body } = await client.sendSms(
        new SendSmsRequest({
          ...options.templates[template],
          phoneNumbers: phone,
          templateParam: JSON.stringify(params),
        }),
      );
      // A refusal arrives with HTTP 200, so the SDK does not throw.
      if (body?.code !== 'OK') {
        throw new Error(`Aliyun SMS refused ${template} with ${body?.code}: ${body?.message}`);
      }
    },
  };
}
