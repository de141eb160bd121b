import { describe, expect } from 'vitest';

import { createAliyunSmsSender } from '../src/adapters/aliyun-sms-sender';
import { ALIYUN_CREDENTIALS } from './fakes/aliyun-api';
import { SMS_TEMPLATES } from './fakes/aliyun-sms';
import { test } from './support/fixtures';

const PHONE = '13912345678';
const CODE_SMS = { template: 'verification_code', params: { code: '042517' } };
const ALERT_SMS = {
  template: 'temperature_alert',
  params: { orderNumbers: 'A1', alertCount: '2' },
};
const DRIVER_SMS = {
  template: 'driver_alert',
  params: { plate: '沪D00001', orderNumber: 'A1', alertCount: '2' },
};
const INCIDENT_SMS = { template: 'order_incident', params: { orderNumber: 'A1' } };

function createSender(aliyun, overrides = {}) {
  const options = { ...ALIYUN_CREDENTIALS, templates: SMS_TEMPLATES, ...overrides };
  return createAliyunSmsSender({ ...options, baseUrl: aliyun.url });
}

test.for([CODE_SMS, ALERT_SMS, DRIVER_SMS, INCIDENT_SMS])(
  'sends $template with its own signature and template code',
  async (sms, { aliyun }) => {
    await createSender(aliyun).send(PHONE, sms);

    expect(aliyun.sentMessages).toEqual([
      { phone: PHONE, ...SMS_TEMPLATES[sms.template], params: sms.params },
    ]);
  },
);

test.for([
  ['SMS_1003', true],
  [undefined, false],
])(
  'with the incident template %s, hasIncidentTemplate is %s',
  ([templateCode, expected], { aliyun }) => {
    const templates = { ...SMS_TEMPLATES, order_incident: { templateCode } };

    expect(createSender(aliyun, { templates }).hasIncidentTemplate).toBe(expected);
  },
);

test('sends a code to a number whose alert quota is exhausted', async ({ aliyun }) => {
  const sender = createSender(aliyun);
  for (let count = 0; count < 50; count += 1) await sender.send(PHONE, ALERT_SMS);
  await expect(sender.send(PHONE, ALERT_SMS)).rejects.toThrow('isv.BUSINESS_LIMIT_CONTROL');

  await sender.send(PHONE, CODE_SMS);

  expect(aliyun.sentMessages.at(-1).params).toEqual(CODE_SMS.params);
});

test.for([
  ['isv.MOBILE_NUMBER_ILLEGAL', '2391234', {}],
  ['isv.SMS_SIGNATURE_ILLEGAL', PHONE, { signName: '未审核' }],
  ['isv.SMS_TEMPLATE_ILLEGAL', PHONE, { templateCode: 'SMS_9999' }],
])(
  'rejects for good on %s although the HTTP status is 200',
  async ([code, phone, change], { aliyun }) => {
    const templates = {
      ...SMS_TEMPLATES,
      verification_code: { ...SMS_TEMPLATES.verification_code, ...change },
    };

    await expect(createSender(aliyun, { templates }).send(phone, CODE_SMS)).rejects.toMatchObject({
      name: 'PermanentError',
      message: expect.stringContaining(code),
    });
  },
);

test.for(['isv.BUSINESS_LIMIT_CONTROL', 'isv.OUT_OF_SERVICE', 'isp.SYSTEM_ERROR'])(
  'rejects with a retryable error on %s',
  async (code, { aliyun }) => {
    aliyun.refuseAction('SendSms', code);

    await expect(createSender(aliyun).send(PHONE, ALERT_SMS)).rejects.toMatchObject({
      name: 'Error',
    });
  },
);

test('reports an unknown outcome when SendSms times out', async ({ aliyun }) => {
  void aliyun.holdNextRequest();

  await expect(createSender(aliyun).send(PHONE, ALERT_SMS)).rejects.toMatchObject({
    name: 'UnknownOutcomeError',
  });
});

test('rejects when the request is signed with an incorrect secret', async ({ aliyun }) => {
  const sender = createSender(aliyun, { accessKeySecret: 'incorrect' });

  await expect(sender.send(PHONE, CODE_SMS)).rejects.toThrow('SignatureDoesNotMatch');
});

describe('getDeliveryStatus', () => {
  async function sendAlert(aliyun, id) {
    const sentAt = new Date().toISOString();
    const providerRef = await createSender(aliyun).send(PHONE, ALERT_SMS, id);
    return { id, phone: PHONE, providerRef, sentAt };
  }

  test.for([
    [1, 'pending'],
    [2, 'failed'],
    [3, 'delivered'],
  ])('reads SendStatus %i as %s', async ([sendStatus, expected], { aliyun }) => {
    await sendAlert(aliyun, 1);
    const sms = await sendAlert(aliyun, 2);
    aliyun.sendRecords[1].SendStatus = sendStatus;

    expect(await createSender(aliyun).getDeliveryStatus(sms)).toBe(expected);
  });

  test.for([
    [1, 'delivered'],
    [2, 'not_found'],
  ])('without providerRef, reports id %i as %s', async ([id, expected], { aliyun }) => {
    const sms = { ...(await sendAlert(aliyun, 1)), id, providerRef: null };

    expect(await createSender(aliyun).getDeliveryStatus(sms)).toBe(expected);
  });

  test('finds a message that reached Aliyun after midnight in China', async ({ aliyun }) => {
    const sms = { ...(await sendAlert(aliyun, 1)), sentAt: '2027-01-31T15:59:59.900Z' };
    aliyun.sendRecords[0].date = '20270201';

    expect(await createSender(aliyun).getDeliveryStatus(sms)).toBe('delivered');
  });

  test('rejects for good if the RAM user lacks the permission', async ({ aliyun }) => {
    const sms = await sendAlert(aliyun, 1);
    aliyun.refuseAction('QuerySendDetails', 'isp.RAM_PERMISSION_DENY');

    await expect(createSender(aliyun).getDeliveryStatus(sms)).rejects.toMatchObject({
      name: 'PermanentError',
    });
  });
});

test('without a driver template, sends the driver the alert template', async ({ aliyun }) => {
  const templates = { ...SMS_TEMPLATES, driver_alert: {} };

  await createSender(aliyun, { templates }).send(PHONE, DRIVER_SMS);

  expect(aliyun.sentMessages).toEqual([
    { phone: PHONE, ...SMS_TEMPLATES.temperature_alert, params: ALERT_SMS.params },
  ]);
});
