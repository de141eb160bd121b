import { buildPath } from '@coldchain/contract';
import mapValues from 'lodash/mapValues';
import uniqueId from 'lodash/uniqueId';

export const JSON_TYPE = 'application/json';

/** Each address is in another /64, so that no rate limit keeps a request from its handler. */
function generateClientAddress() {
  const index = Number(uniqueId());
  return `2001:db8:${Math.floor(index / 10_000)}:${index % 10_000}::1`;
}

/** A URL cannot hold a lone surrogate. */
function toUrlText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

export function buildInjection(endpoint, token, input) {
  const { params, query, body, payload = JSON.stringify(body), contentType = JSON_TYPE } = input;

  return {
    method: endpoint.method,
    url: buildPath(endpoint, {
      params: mapValues(params, toUrlText),
      query: mapValues(query, toUrlText),
    }),
    headers: {
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...(payload !== undefined && { 'content-type': contentType }),
    },
    payload,
    remoteAddress: generateClientAddress(),
  };
}
