import { createHash, createHmac } from 'node:crypto';

import { formatChinaDate, toInstant } from '@coldchain/domain';

import { startLoopbackServer } from './loopback-server';

export const ALIYUN_CREDENTIALS = {
  accessKeyId: 'fake-aliyun-key-id',
  accessKeySecret: 'fake-aliyun-key-secret',
};

export const SMS_TEMPLATES = {
  verification_code: { signName: '冷链登录', templateCode: 'SMS_1001' },
  temperature_alert: { signName: '冷链告警', templateCode: 'SMS_1002' },
  order_incident: { signName: '冷链告警', templateCode: 'SMS_1003' },
};

const AUTHORIZATION_PATTERN =
  /^ACS3-HMAC-SHA256 Credential=(?<keyId>.+),SignedHeaders=(?<headerNames>.+),Signature=(?<signature>.+)$/;

const hashText = (text) => createHash('sha256').update(text).digest('hex');

function computeSignature({ method, url, headers, body }, headerNames) {
  const query = [...url.searchParams]
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .sort();
  const headerLines = headerNames.split(';').map((name) => `${name}:${headers[name]}\n`);
  const canonicalRequest = [
    method,
    url.pathname,
    query.join('&'),
    headerLines.join(''),
    headerNames,
    hashText(body),
  ].join('\n');

  return createHmac('sha256', ALIYUN_CREDENTIALS.accessKeySecret)
    .update(`ACS3-HMAC-SHA256\n${hashText(canonicalRequest)}`)
    .digest('hex');
}

function hasValidSignature(request) {
  const authorization = AUTHORIZATION_PATTERN.exec(request.headers.authorization)?.groups;
  return (
    authorization?.keyId === ALIYUN_CREDENTIALS.accessKeyId &&
    authorization.signature === computeSignature(request, authorization.headerNames)
  );
}

/** Aliyun allows one code a minute and 50 notifications a day. The fake allows as many in total. */
function isThrottled({ phone, templateCode }, sentMessages) {
  const maxCount = templateCode === SMS_TEMPLATES.verification_code.templateCode ? 1 : 50;
  const counted = sentMessages.filter(
    (sent) => sent.phone === phone && sent.templateCode === templateCode,
  );
  return counted.length >= maxCount;
}

function getResultCode(message, sentMessages) {
  const { phone, signName, templateCode, params } = message;
  const approved = Object.values(SMS_TEMPLATES);
  if (!/^1\d{10}$/.test(phone)) return 'isv.MOBILE_NUMBER_ILLEGAL';
  if (!approved.some((entry) => entry.signName === signName)) return 'isv.SMS_SIGNATURE_ILLEGAL';
  if (!approved.some((entry) => entry.templateCode === templateCode)) {
    return 'isv.SMS_TEMPLATE_ILLEGAL';
  }
  if (!Object.values(params).every((value) => /^[A-Za-z\d]+$/.test(value))) {
    return 'isv.TEMPLATE_PARAMS_ILLEGAL';
  }
  return isThrottled(message, sentMessages) ? 'isv.BUSINESS_LIMIT_CONTROL' : 'OK';
}

export async function startFakeAliyunSms() {
  const sentMessages = [];
  /** One for each of `sentMessages`. A test can change its `SendStatus` or `date`. */
  const sendRecords = [];

  function sendSms(query) {
    const message = {
      phone: query.PhoneNumbers,
      signName: query.SignName,
      templateCode: query.TemplateCode,
      params: JSON.parse(query.TemplateParam),
    };
    const Code = getResultCode(message, sentMessages);
    const Message = `${message.phone} ${query.TemplateParam}`;
    if (Code !== 'OK') return { Code, Message };

    sentMessages.push(message);
    const BizId = `90061974693649840${sentMessages.length}^0`;
    const date = formatChinaDate(toInstant(Date.now())).replaceAll('-', '');
    sendRecords.push({ BizId, date, PhoneNum: message.phone, OutId: query.OutId, SendStatus: 3 });
    return { Code, Message, BizId };
  }

  function querySendDetails({ PhoneNumber, SendDate, BizId, CurrentPage, PageSize }) {
    const isValid = /^\d{8}$/.test(SendDate) && CurrentPage >= 1 && PageSize <= 50;
    if (!isValid) return { Code: 'isv.INVALID_PARAMETERS', Message: 'Invalid parameters' };

    const SmsSendDetailDTO = sendRecords
      .filter(({ PhoneNum, date }) => PhoneNum === PhoneNumber && date === SendDate)
      .filter((record) => BizId === undefined || record.BizId === BizId)
      .map(({ PhoneNum, OutId, SendStatus }) => ({ PhoneNum, OutId, SendStatus }));
    return { Code: 'OK', Message: 'OK', SmsSendDetailDTOs: { SmsSendDetailDTO } };
  }

  const actions = { SendSms: sendSms, QuerySendDetails: querySendDetails };

  const server = await startLoopbackServer((request) => {
    const runAction = actions[request.headers['x-acs-action']];
    if (!runAction) {
      return { status: 404, body: { Code: 'InvalidAction.NotFound', Message: 'Unknown action' } };
    }
    // Error messages quote the request, which is the worst case for the server's logs.
    if (!hasValidSignature(request)) {
      const Message = `Signature mismatch for /${request.url.search}`;
      return { status: 400, body: { Code: 'SignatureDoesNotMatch', Message } };
    }
    return { body: runAction(Object.fromEntries(request.url.searchParams)) };
  });

  function refuseAction(name, Code) {
    actions[name] = () => ({ Code, Message: 'Refused' });
  }

  return { ...server, sentMessages, sendRecords, refuseAction };
}
