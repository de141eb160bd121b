import { createRequire } from 'node:module';

import type * as SmsSdk from '@alicloud/dysmsapi20170525';
import { addMs, formatChinaDate, MINUTE } from '@coldchain/domain';
import type { Sms, SmsDeliveryStatus, SmsSender } from '@coldchain/server';
import uniq from 'lodash/uniq';

import {
  assertAccepted,
  buildClientConfig,
  rethrowRequestError,
  type AliyunOptions,
} from './aliyun-common';

// The SDK is CommonJS with `exports.default`, which Node and TypeScript import differently.
const require = createRequire(import.meta.url);
const {
  default: SmsClient,
  QuerySendDetailsRequest,
  SendSmsRequest,
} = require('@alicloud/dysmsapi20170525') as typeof SmsSdk;

const SERVICE_NAME = 'Aliyun SMS';
const MAX_PAGE_SIZE = 50;

/** The remaining `SendStatus`, 1, means that Aliyun awaits the receipt. */
const FINAL_SEND_STATUSES: Record<number, SmsDeliveryStatus> = { 2: 'failed', 3: 'delivered' };

export interface AliyunSmsOptions extends AliyunOptions {
  templates: Record<Sms['template'], { signName: string; templateCode?: string }>;
}

/** Without a template of his own, the driver gets the shippers'. */
function applyTemplateFallback(sms: Sms, { templates }: AliyunSmsOptions): Sms {
  if (sms.template !== 'driver_alert' || templates.driver_alert.templateCode) return sms;

  const { orderNumber, alertCount } = sms.params;
  return { template: 'temperature_alert', params: { orderNumbers: orderNumber, alertCount } };
}

/** Never retries, because SendSms is not idempotent. */
export function createAliyunSmsSender(options: AliyunSmsOptions): SmsSender {
  const client = new SmsClient(buildClientConfig(options));

  return {
    hasIncidentTemplate: options.templates.order_incident.templateCode !== undefined,

    async send(phone, sms, smsId) {
      const { template, params } = applyTemplateFallback(sms, options);
      const request = new SendSmsRequest({
        ...options.templates[template],
        phoneNumbers: phone,
        templateParam: JSON.stringify(params),
        outId: smsId?.toString(),
      });

      const { body } = await client.sendSms(request).catch(rethrowRequestError);
      assertAccepted(SERVICE_NAME, template, body);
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
        assertAccepted(SERVICE_NAME, 'QuerySendDetails', body);

        const records = body?.smsSendDetailDTOs?.smsSendDetailDTO ?? [];
        const record = providerRef ? records[0] : records.find(({ outId }) => outId === String(id));
        if (record) return FINAL_SEND_STATUSES[Number(record.sendStatus)] ?? 'pending';
      }
      return 'not_found';
    },
  };
}
