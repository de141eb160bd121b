import { expect } from 'vitest';

import { createAliyunSmsSender } from '../src/adapters/aliyun-sms-sender';
import { ALIYUN_CREDENTIALS, SMS_TEMPLATES } from './fakes/aliyun-sms';
import { test } from './support/fixtures';

const PHONE = '13912345678';
const CODE_SMS = { template: 'verification_code', params: { code: '042517' } };
const ALERT_SMS = {
  template: 'temperature_alert',
  params: { orderNumbers: 'A1', alertCount: '2' },
};

function createSender(aliyun, overrides = {}) {
  const options = { ...ALIYUN_CREDENTIALS, templates: SMS_TEMPLATES, ...overrides };
  return createAliyunSmsSender({ ...options, baseUrl: aliyun.url });
}

test.for([CODE_SMS, ALERT_SMS])(
  'sends $template with its own signature and template code',
  async (sms, { aliyun }) => {
    await createSender(aliyun).send(PHONE, sms);

    expect(aliyun.sentMessages).toEqual([
      { phone: PHONE, ...SMS_TEMPLATES[sms.template], params: sms.params },
    ]);
  },
);

test('sends a code to a number whose alert quota is exhausted', async ({ aliyun }) => {
  const sender = createSender(aliyun);
  await sender.send(PHONE, ALERT_SMS);
  await expect(sender.send(PHONE, ALERT_SMS)).rejects.toThrow('isv.BUSINESS_LIMIT_CONTROL');

  await sender.send(PHONE, CODE_SMS);

  expect(aliyun.sentMessages.at(-1).params).toEqual(CODE_SMS.params);
});

test.for([
  ['isv.MOBILE_NUMBER_ILLEGAL', '2391234', {}],
  ['isv.SMS_SIGNATURE_ILLEGAL', PHONE, { signName: '未审核' }],
  ['isv.SMS_TEMPLATE_ILLEGAL', PHONE, { templateCode: 'SMS_9999' }],
])('rejects on %s although the HTTP status is 200', async ([code, phone, change], { aliyun }) => {
  const templates = { verification_code: { ...SMS_TEMPLATES.verification_code, ...change } };

  await expect(createSender(aliyun, { templates }).send(phone, CODE_SMS)).rejects.toThrow(code);
});

test('rejects when the request is signed with an incorrect secret', async ({ aliyun }) => {
  const sender = createSender(aliyun, { accessKeySecret: 'incorrect' });

  await expect(sender.send(PHONE, CODE_SMS)).rejects.toThrow('SignatureDoesNotMatch');
});
