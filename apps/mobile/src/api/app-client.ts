import { createApiClient, type ApiClient, type ClientOptions } from '@coldchain/contract';

import { fetchFile } from '../platform/fetch-file';

/** An API client that resolves with a file only if all of it has arrived. */
export function createAppClient(options: Omit<ClientOptions, 'fetchFile'>): ApiClient {
  return createApiClient({ ...options, fetchFile });
}
