import { createHash, createHmac } from 'node:crypto';

import { startLoopbackServer } from './loopback-server';

export const ALIYUN_CREDENTIALS = {
  accessKeyId: 'fake-aliyun-key-id',
  accessKeySecret: 'fake-aliyun-key-secret',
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

/** `actions` maps an action's name to a function from its query to its reply. */
export async function startFakeAliyunApi(actions) {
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

  return { ...server, refuseAction };
}
