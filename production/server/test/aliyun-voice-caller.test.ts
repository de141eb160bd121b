import { toInstant } from '@coldchain/domain';
import { expect } from 'vitest';

import { createPorts } from '../src/create-ports';
import { parseEnvironment } from '../src/environment/environment';
import { VOICE_TEMPLATE_CODE } from './fakes/aliyun-voice';
import { test } from './support/fixtures';
import { REQUIRED_VARIABLES } from './support/variables';

const PHONE = '13912345678';
const MESSAGE = { template: 'temperature_alert', params: { orderNumber: 'A1', alertCount: '2' } };
const NOON = '2027-03-01T12:00:00+08:00';

function createCaller(aliyunVoice, overrides = {}) {
  const variables = {
    ...REQUIRED_VARIABLES,
    ALIYUN_VOICE_URL: aliyunVoice.url,
    ALIYUN_VOICE_ALERT_TEMPLATE: VOICE_TEMPLATE_CODE,
    ...overrides,
  };
  return createPorts(parseEnvironment(variables)).voiceCaller;
}

/** The server stored the call at `sentAt`, and Aliyun at `receivedAt`. */
async function getStatusOfCall(aliyunVoice, { duration, sentAt = NOON, receivedAt = sentAt }) {
  const caller = createCaller(aliyunVoice);
  const providerRef = await caller.placeCall(PHONE, MESSAGE, 7);
  Object.assign(aliyunVoice.calls[0], { duration, timeMs: Date.parse(receivedAt) });
  return caller.getCallStatus({ providerRef, sentAt: toInstant(Date.parse(sentAt)) });
}

test('without a template, the server has no VoiceCaller', ({ aliyunVoice }) => {
  expect(createCaller(aliyunVoice, { ALIYUN_VOICE_ALERT_TEMPLATE: '' })).toBeUndefined();
});

test('calls the number with the template and its values', async ({ aliyunVoice }) => {
  await createCaller(aliyunVoice).placeCall(PHONE, MESSAGE, 7);

  expect(aliyunVoice.calls[0].query).toEqual({
    CalledNumber: PHONE,
    TtsCode: VOICE_TEMPLATE_CODE,
    TtsParam: '{"orderNumber":"A1","alertCount":"2"}',
    PlayTimes: '2',
    OutId: '7',
  });
});

test('calls from ALIYUN_VOICE_CALLER_NUMBER', async ({ aliyunVoice }) => {
  const caller = createCaller(aliyunVoice, { ALIYUN_VOICE_CALLER_NUMBER: '057100000000' });

  await caller.placeCall(PHONE, MESSAGE, 7);

  expect(aliyunVoice.calls[0].query.CalledShowNumber).toBe('057100000000');
});

test('an unknown template is a permanent error', async ({ aliyunVoice }) => {
  const caller = createCaller(aliyunVoice, { ALIYUN_VOICE_ALERT_TEMPLATE: 'TTS_9' });

  await expect(caller.placeCall(PHONE, MESSAGE, 7)).rejects.toMatchObject({
    name: 'PermanentError',
  });
});

test('a throttle is a transient error', async ({ aliyunVoice }) => {
  const caller = createCaller(aliyunVoice);
  await caller.placeCall(PHONE, MESSAGE, 7);

  await expect(caller.placeCall(PHONE, MESSAGE, 8)).rejects.toMatchObject({
    name: 'Error',
    message: expect.stringContaining('isv.BUSINESS_LIMIT_CONTROL'),
  });
});

test('a lost reply is an unknown outcome', async ({ aliyunVoice }) => {
  aliyunVoice.dropReplies();

  const result = createCaller(aliyunVoice).placeCall(PHONE, MESSAGE, 7);

  await expect(result).rejects.toMatchObject({ name: 'UnknownOutcomeError' });
});

test.for([
  [undefined, 'pending'],
  [0, 'unanswered'],
  [12, 'answered'],
])('a call with duration %s is %s', async ([duration, status], { aliyunVoice }) => {
  expect(await getStatusOfCall(aliyunVoice, { duration })).toBe(status);
});

test('finds a call that Aliyun received after midnight', async ({ aliyunVoice }) => {
  const times = { sentAt: '2027-03-01T23:59:59+08:00', receivedAt: '2027-03-02T00:00:01+08:00' };

  expect(await getStatusOfCall(aliyunVoice, { ...times, duration: 12 })).toBe('answered');
});
