import { createRequire } from 'node:module';

import type * as SmsSdk from '@alicloud/dysmsapi20170525';
import { $OpenApiUtil } from '@alicloud/openapi-core';
import { addMs, formatChinaDate, MINUTE } from '@coldchain/domain';
import {
  PermanentError,
  UnknownOutcomeError,
  type Sms,
  type SmsDeliveryStatus,
  type SmsSender,
} from '@coldchain/server';
import uniq from 'lodash/uniq';

// The SDK is CommonJS with `exports.default`, which Node and TypeScript import differently.
const require = createRequire(import.meta.url);
const {
  default: SmsClient,
  QuerySendDetailsRequest,
  SendSmsRequest,
} = require('@alicloud/dysmsapi20170525') as typeof SmsSdk;

const CONNECT_TIMEOUT_MS = 3000;
const READ_TIMEOUT_MS = 4000;
const MAX_PAGE_SIZE = 50;

/** Any other refusal, such as a throttle or an empty balance, can end while the server waits. */
const PERMANENT_REFUSAL_CODES = [
  'isp.RAM_PERMISSION_DENY',
  'isv.BLACK_KEY_CONTROL_LIMIT',
  'isv.INVALID_JSON_PARAM',
  'isv.INVALID_PARAMETERS',
  'isv.MOBILE_NUMBER_ILLEGAL',
  'isv.PARAM_LENGTH_LIMIT',
  'isv.SMS_SIGNATURE_ILLEGAL',
  'isv.SMS_TEMPLATE_ILLEGAL',
  'isv.TEMPLATE_MISSING_PARAMETERS',
  'isv.TEMPLATE_PARAMS_ILLEGAL',
];

/** The remaining `SendStatus`, 1, means that Aliyun awaits the receipt. */
const FINAL_SEND_STATUSES: Record<number, SmsDeliveryStatus> = { 2: 'failed', 3: 'delivered' };

export interface AliyunSmsOptions {
  baseUrl: string;
  accessKeyId: string;
  accessKeySecret: string;
  templates: Record<Sms['template'], { signName: string; templateCode?: string }>;
}

/** A refusal arrives with HTTP 200, so the SDK does not throw. */
function assertAccepted(
  requestName: string,
  { code = '', message }: { code?: string; message?: string } = {},
): void {
  if (code === 'OK') return;

  const text = `Aliyun SMS refused ${requestName} with ${code}: ${message}`;
  throw PERMANENT_REFUSAL_CODES.includes(code) ? new PermanentError(text) : new Error(text);
}

function rethrowSendError(error: Error): never {
  if (error.name !== 'RequestTimeoutError') throw error;
  throw new UnknownOutcomeError('Aliyun SMS did not answer SendSms', { cause: error });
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
    hasIncidentTemplate: options.templates.order_incident.templateCode !== undefined,

    async send(phone, { template, params }, smsId) {
      const request = new SendSmsRequest({
        ...options.templates[template],
        phoneNumbers: phone,
        templateParam: JSON.stringify(params),
        outId: smsId?.toString(),
      });

      const { body } = await client.sendSms(request).catch(rethrowSendError);
      assertAccepted(template, body);
      return body?.bizId ?? null;
    },

    async getDeliveryStatus({ id, phone, providerRef, sentAt }) {
      // Aliyun files a message under its own date, which just before midnight can be the next day.
      for (const date of uniq([sentAt, addMs(sentAt, MINUTE)].map(formatChinaDate))) {
        const { body } = await client.querySendDetails(
          new QuerySendDetailsRequest({
            phoneNumber: phone,
            bizId: providerRef,
            sendDate: date.replaceAll('-', ''),
            currentPage: 1,
            pageSize: MAX_PAGE_SIZE,
          }),
        );
        assertAccepted('QuerySendDetails', body);

        const records = body?.smsSendDetailDTOs?.smsSendDetailDTO ?? [];
        const record = providerRef ? records[0] : records.find(({ outId }) => outId === String(id));
        if (record) return FINAL_SEND_STATUSES[Number(record.sendStatus)] ?? 'pending';
      }
      return 'not_found';
    },
  };
}
