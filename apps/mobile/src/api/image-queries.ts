import { RECEIPT_CONTENT_TYPE } from '@coldchain/contract';
import { MINUTE } from '@coldchain/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import noop from 'lodash/noop';

import { readStoredImage, storeImage } from '../platform/image-store';
import { useServices } from './services';

const IMAGE_QUERY_OPTIONS = {
  staleTime: 'static',
  gcTime: 10 * MINUTE,
  meta: { isTransient: true },
} as const;

/** Goes through the API client, so that the token stays in a header. */
type FetchImage = () => Promise<Response>;

async function downloadImage(fetchImage: FetchImage): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetchImage()).arrayBuffer());
}

function toDataUri(bytes: Uint8Array): string {
  return `data:${RECEIPT_CONTENT_TYPE};base64,${fromByteArray(bytes)}`;
}

/** An image as a data URI, stored on the device as `name`. A storage failure does not fail the query. */
export function useStoredImage(name: string, fetchImage: FetchImage): UseQueryResult<string> {
  const { namespace } = useServices();

  return useQuery({
    ...IMAGE_QUERY_OPTIONS,
    queryKey: ['image', name],
    networkMode: 'offlineFirst',
    async queryFn({ signal }) {
      const storedBytes = await readStoredImage(namespace, name).catch(noop);
      if (storedBytes) return toDataUri(storedBytes);

      const bytes = await downloadImage(fetchImage);
      // A sign-out or a removal during the download aborts the query.
      if (!signal.aborted) await storeImage(namespace, name, bytes).catch(noop);
      return toDataUri(bytes);
    },
  });
}

/** A consignee's link can be revoked, so its image is not stored. */
export function useTrackedImage(token: string, fetchImage: FetchImage): UseQueryResult<string> {
  return useQuery({
    ...IMAGE_QUERY_OPTIONS,
    queryKey: ['image', token],
    queryFn: async () => toDataUri(await downloadImage(fetchImage)),
  });
}
