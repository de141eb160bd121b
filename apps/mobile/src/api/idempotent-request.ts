import { NetworkError } from '@coldchain/contract';

import { UnknownOutcomeError } from './outcome';

/** Calls `sendRequest` a second time if the first call gets no reply. */
export async function retryAfterLostReply<Reply>(
  sendRequest: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await sendRequest();
  } catch (error) {
    if (error instanceof NetworkError) return sendRequest();
    throw error;
  }
}

/** Like `resolveOutcome`, for a request whose repeat returns the result of the first. */
export async function sendIdempotentRequest<Reply>(
  sendRequest: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await retryAfterLostReply(sendRequest);
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    throw new UnknownOutcomeError('sendRequest got no reply twice', { cause: error });
  }
}
