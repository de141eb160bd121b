import type { Claim, ClaimRequest } from '@coldchain/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import memoize from 'lodash/memoize';
import { useState } from 'react';

import { sendIdempotentRequest } from '../../../api/idempotent-request';
import { useClaimMutation } from '../queries';
import type { PhotoUploads } from './photo-uploads';

/**
 * Sends a form's `Fields` once its photos are uploaded. Equal content has the same `requestId`, so a
 * repeat is harmless, and an edit after a lost reply does not count as a repeat.
 */
export function useFormSubmission<Fields extends object>(
  { getPhotoIds }: PhotoUploads,
  sendRequest: (body: Fields & Pick<ClaimRequest, 'requestId' | 'photoIds'>) => Promise<Claim>,
): UseMutationResult<Claim, Error, Fields> {
  const [getRequestId] = useState(() => memoize<(json: string) => string>(() => randomUUID()));

  return useClaimMutation(async (fields: Fields) => {
    const content = { ...fields, photoIds: await getPhotoIds() };
    const body = { ...content, requestId: getRequestId(JSON.stringify(content)) };
    return sendIdempotentRequest(() => sendRequest(body));
  });
}
