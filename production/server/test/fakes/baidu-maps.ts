import { createHash } from 'node:crypto';

import { startLoopbackServer } from './loopback-server';

export const BAIDU_CREDENTIALS = { accessKey: 'fake-baidu-ak', secretKey: 'fake-baidu-sk' };

export const SEARCH_PATH = '/place/v3/suggestion';
export const REVERSE_PATH = '/reverse_geocoding/v3/';
export const DRIVING_PATH = '/direction/v2/driving';

const LAT_LNG_PATTERN = /^\d{1,2}\.\d{1,6},\d{2,3}\.\d{1,6}$/;

const REQUIRED_PARAMETERS = {
  [SEARCH_PATH]: { query: /^.{1,45}$/, region: /./ },
  [REVERSE_PATH]: { location: LAT_LNG_PATTERN, output: /^json$/ },
  [DRIVING_PATH]: { origin: LAT_LNG_PATTERN, destination: LAT_LNG_PATTERN },
};

function hasValidSignature({ pathname, search, searchParams }) {
  if (pathname === DRIVING_PATH && !searchParams.has('timestamp')) return false;

  const [signedQuery, signature] = search.split('&sn=');
  const encodedText = encodeURIComponent(pathname + signedQuery + BAIDU_CREDENTIALS.secretKey);
  return signature === createHash('md5').update(encodedText).digest('hex');
}

function hasValidParameters({ pathname, searchParams }) {
  return Object.entries(REQUIRED_PARAMETERS[pathname]).every(([name, pattern]) =>
    pattern.test(searchParams.get(name) ?? ''),
  );
}

export function buildDrivingReply(distance) {
  return { status: 0, result: { routes: [{ distance, duration: 9000 }] } };
}

export async function startFakeBaiduMaps() {
  const receivedQueries = [];
  const replies = { [DRIVING_PATH]: { body: buildDrivingReply(176_340) } };
  const nextStatuses = [];
  let requiresSignature = true;

  const server = await startLoopbackServer(({ url }) => {
    receivedQueries.push(Object.fromEntries(url.searchParams));

    if (url.searchParams.get('ak') !== BAIDU_CREDENTIALS.accessKey) {
      return { body: { status: 200, message: 'APP不存在，AK有误请检查再重试' } };
    }
    if (requiresSignature && !hasValidSignature(url)) {
      return { body: { status: 211, message: 'APP SN校验失败' } };
    }
    if (!hasValidParameters(url)) return { body: { status: 2, message: 'Parameter Invalid' } };
    if (nextStatuses.length > 0) return { body: { status: nextStatuses.shift() } };
    return replies[url.pathname];
  });

  return {
    ...server,
    receivedQueries,
    setReply(path, body, status = 200) {
      replies[path] = { body, status };
    },
    /** Answers the next requests with `statuses` in their bodies, one each. */
    failNextRequests(statuses) {
      nextStatuses.push(...statuses);
    },
    disableSignatureCheck() {
      requiresSignature = false;
    },
  };
}
