import { createHash, createHmac } from 'node:crypto';

import { startLoopbackServer } from './loopback-server';

export const ALIYUN_CREDENTIALS = {
  accessKeyId: 'fake-aliyun-key-id',
  accessKeySecret: 'fake-aliyun-key-secret',
};

export const SMS_TEMPLATES = {
  verification_code: { signName: '冷链登录', templateCode: 'SMS_1001' },
  temperature_alert: { signName: '冷链告警', templateCode: 'SMS_1002' },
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

/** Aliyun allows one message a minute per number and signature. The fake allows one in total. */
function getResultCode({ phone, signName, templateCode }, sentMessages) {
  const approved = Object.values(SMS_TEMPLATES);
  if (!/^1\d{10}$/.test(phone)) return 'isv.MOBILE_NUMBER_ILLEGAL';
  if (!approved.some((entry) => entry.signName === signName)) return 'isv.SMS_SIGNATURE_ILLEGAL';
  if (!approved.some((entry) => entry.templateCode === templateCode)) {
    return 'isv.SMS_TEMPLATE_ILLEGAL';
  }
  if (sentMessages.some((sent) => sent.phone === phone && sent.signName === signName)) {
    return 'isv.BUSINESS_LIMIT_CONTROL';
  }
  return 'OK';
}

export async function startFakeAliyunSms() {
  const sentMessages = [];

  const server = await startLoopbackServer((request) => {
    if (request.headers['x-acs-action'] !== 'SendSms') {
      return { status: 404, body: { Code: 'InvalidAction.NotFound', Message: 'Unknown action' } };
    }
    // Error messages quote the request, which is the worst case for the server's logs.
    if (!hasValidSignature(request)) {
      const Message = `Signature mismatch for /${request.url.search}`;
      return { status: 400, body: { Code: 'SignatureDoesNotMatch', Message } };
    }

    const query = Object.fromEntries(request.url.searchParams);
    const message = {
      phone: query.PhoneNumbers,
      signName: query.SignName,
      templateCode: query.TemplateCode,
      params: JSON.parse(query.TemplateParam),
    };
    const Code = getResultCode(message, sentMessages);
    if (Code === 'OK') sentMessages.push(message);
    return { body: { Code, Message: `${message.phone} ${query.TemplateParam}` } };
  });

  return { ...server, sentMessages };
}
