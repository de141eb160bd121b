import type { Instant } from '@coldchain/domain';
import mapValues from 'lodash/mapValues';

import type { Endpoint, EndpointInput, EndpointReply } from './endpoint';
import { ENDPOINTS, type Endpoints } from './endpoints';
import { ApiError, NetworkError, type ErrorBody } from './errors';

/** Set on every API response. A response without it comes from a proxy or a captive portal. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Names the account in which a shipper's request acts. Defaults to the session's `accountId`. */
export const ACCOUNT_HEADER = 'x-account-id';

const REQUEST_TIMEOUT_MS = 20_000;
/** The server processes files one at a time, so a request can wait behind others. */
const FILE_REQUEST_TIMEOUT_MS = 60_000;

type ClientMethod<Target extends Endpoint> =
  unknown extends EndpointInput<Target>
    ? () => Promise<EndpointReply<Target, Response>>
    : (input: EndpointInput<Target>) => Promise<EndpointReply<Target, Response>>;

export type ApiClient = { [Name in keyof Endpoints]: ClientMethod<Endpoints[Name]> };

export interface ClientOptions {
  baseUrl: string;
  /** Replaces the global `fetch` for endpoints that respond with a file. */
  fetchFile?: (url: string, request: RequestInit) => Promise<Response>;
  getToken?: () => string | undefined;
  getAccountId?: () => string | undefined;
  onServerTime?: (now: Instant) => void;
  onUnauthorized?: (rejectedToken: string) => void;
}

interface RequestInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  contentType?: string;
}

export function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.append(name, String(value));
  }

  const queryString = search.toString();
  return queryString ? `${path}?${queryString}` : path;
}

function buildRequest(
  endpoint: Endpoint,
  input: RequestInput,
  { token, accountId }: { token?: string; accountId?: string },
): RequestInit {
  const { body, contentType = 'application/json' } = input;

  return {
    method: endpoint.method,
    headers: {
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...(accountId !== undefined && { [ACCOUNT_HEADER]: accountId }),
      ...(body !== undefined && { 'content-type': contentType }),
    },
    body: endpoint.consumes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
  };
}

async function readResponse(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { error } = (await response.json()) as ErrorBody;
    throw new ApiError(error.code, error.message, error.details);
  }
  if (endpoint.produces) return response;
  return endpoint.reply ? response.json() : undefined;
}

async function sendRequest(
  options: ClientOptions,
  endpoint: Endpoint,
  input: RequestInput = {},
): Promise<unknown> {
  const sendsToken = endpoint.access !== 'guest' || endpoint.acceptsShipperToken;
  const token = sendsToken ? options.getToken?.() : undefined;
  const accountId = sendsToken ? options.getAccountId?.() : undefined;
  const { fetchFile = fetch } = options;
  const fetchResponse = endpoint.produces ? fetchFile : fetch;
  const controller = new AbortController();
  const timeoutMs =
    endpoint.produces || endpoint.consumes ? FILE_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeoutMs);

  try {
    const response = await fetchResponse(options.baseUrl + buildPath(endpoint, input), {
      ...buildRequest(endpoint, input, { token, accountId }),
      signal: controller.signal,
    });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (!serverTime) throw new Error(`HTTP ${response.status} without ${SERVER_TIME_HEADER}`);

    options.onServerTime?.(serverTime);
    if (token && response.status === 401) options.onUnauthorized?.(token);
    return await readResponse(endpoint, response);
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    throw new NetworkError(`${endpoint.method} ${endpoint.path} got no API response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** One typed method per endpoint. Each rejects with an `ApiError` or a `NetworkError`. */
export function createApiClient(options: ClientOptions): ApiClient {
  return mapValues<Endpoints, unknown>(
    ENDPOINTS,
    (endpoint) => (input?: RequestInput) => sendRequest(options, endpoint, input),
  ) as ApiClient;
}
